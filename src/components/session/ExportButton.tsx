import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppStore } from '../../hooks/useAppStore';
import type { LogJob } from '../../hooks/useLogJob';
import type { ExportFormat } from '../../lib/logging/jobTypes';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { ExportSheet } from './ExportSheet';

/** The narrowest window, at the default text size, whose header fits the title and the label. */
const MIN_LABELED_WIDTH = 360;
const RECORDING_BADGE_WIDTH = 80;

interface ExportButtonProps {
  detail: SessionDetail;
  job: LogJob;
}

export function ExportButton({ detail, job }: ExportButtonProps): ReactElement {
  const { logging } = useAppRuntime().controllers;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const badgeWidth = useAppStore('logging', ({ recording }) =>
    recording ? RECORDING_BADGE_WIDTH : 0,
  );
  const buttonProps = {
    icon: 'share-outline',
    disabled: job.state.status === 'running',
    onPress: () => setIsSheetVisible(true),
  } as const;

  function exportSession(format: ExportFormat): void {
    void job.runJob('export', (options) =>
      logging.exportSession(detail.session.id, format, options),
    );
  }

  return (
    <>
      {width / fontScale >= MIN_LABELED_WIDTH + badgeWidth ? (
        <PillButton {...buttonProps} label="Export" />
      ) : (
        <IconButton {...buttonProps} accessibilityLabel="Export" color={colors.accent} />
      )}
      <ExportSheet
        isVisible={isSheetVisible}
        hasRoute={detail.routeSegments.length > 0}
        onSelect={exportSession}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
