import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton, type PillButtonProps } from './PillButton';

const ICON_SIZE = 48;
const ICON_CIRCLE_SIZE = 80;
const MAX_TEXT_WIDTH = 360;

export interface EmptyPanelProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message?: string;
  action?: PillButtonProps;
}

export function EmptyPanel({
  icon,
  iconColor = colors.accent,
  title,
  message,
  action,
}: EmptyPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      </View>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      {action !== undefined && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: 'center' },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
