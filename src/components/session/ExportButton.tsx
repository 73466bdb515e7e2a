import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { ExportSheet } from './ExportSheet';

/** The narrowest window, at the default text size, whose header fits the title and the label. */
const MIN_LABELED_WIDTH = 360;
const RECORDING_BADGE_WIDTH = 80;

interface ExportButtonProps {
  detail: SessionDetail;
}

export function ExportButton({ detail }: ExportButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const badgeWidth = useAppStore('logging', ({ recording }) =>
    recording ? RECORDING_BADGE_WIDTH : 0,
  );
  const openSheet = (): void => setIsSheetVisible(true);

  return (
    <>
      {width / fontScale >= MIN_LABELED_WIDTH + badgeWidth ? (
        <PillButton icon="share-outline" label="Export" onPress={openSheet} />
      ) : (
        <IconButton
          icon="share-outline"
          accessibilityLabel="Export"
          color={colors.accent}
          onPress={openSheet}
        />
      )}
      <ExportSheet
        detail={detail}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
