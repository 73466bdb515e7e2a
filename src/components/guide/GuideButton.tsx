import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { GuidePageId } from '../../constants/guide/guidePage';
import { colors } from '../../constants/theme';
import { IconButton } from '../common/IconButton';

interface GuideButtonProps {
  pageId: GuidePageId;
}

/** A header action that opens the user guide's page about the current screen. */
export function GuideButton({ pageId }: GuideButtonProps): ReactElement {
  return (
    <IconButton
      icon="help-circle-outline"
      color={colors.textSecondary}
      accessibilityLabel="Help for this screen"
      onPress={() => router.navigate(`/guide/${pageId}`)}
    />
  );
}
