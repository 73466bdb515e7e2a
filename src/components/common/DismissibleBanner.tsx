import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import type { Notice } from '../../lib/notices/notices';
import { IconButton } from './IconButton';
import { NoticeBanner } from './NoticeBanner';

interface DismissibleBannerProps extends Omit<Notice, 'id'> {
  onDismiss: () => void;
}

export function DismissibleBanner({ onDismiss, ...notice }: DismissibleBannerProps): ReactElement {
  return (
    <NoticeBanner
      {...notice}
      accessory={
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss message"
          color={colors.textSecondary}
          onPress={onDismiss}
        />
      }
    />
  );
}
