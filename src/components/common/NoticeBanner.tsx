import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { NoticeTone } from '../../lib/notices/notices';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';

export const NOTICE_TONE_STYLES: Record<
  NoticeTone,
  { icon: IconName; color: string; backgroundColor: string }
> = {
  info: {
    icon: 'information-circle-outline',
    color: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  warning: {
    icon: 'warning-outline',
    color: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  error: {
    icon: 'alert-circle-outline',
    color: colors.textError,
    backgroundColor: colors.dangerSurface,
  },
};

interface NoticeBannerProps {
  tone: NoticeTone;
  title: string;
  message?: string;
  /** A control at the end of the banner, such as a dismiss button. */
  accessory?: ReactNode;
}

export function NoticeBanner({ tone, title, message, accessory }: NoticeBannerProps): ReactElement {
  const { icon, color, backgroundColor } = NOTICE_TONE_STYLES[tone];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View role="alert" accessible style={styles.content}>
        <Icon name={icon} color={color} />
        <RowLabel label={title} hint={message} labelVariant="controlSmall" />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
