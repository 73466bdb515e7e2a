import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';

const VARIANT_COLORS = {
  filled: { backgroundColor: colors.accent, borderColor: colors.accent, color: colors.textOnFill },
  outlined: { backgroundColor: colors.card, borderColor: colors.border, color: colors.textMain },
  text: {
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
    color: colors.accent,
  },
  destructive: {
    backgroundColor: colors.dangerSurface,
    borderColor: colors.dangerSurface,
    color: colors.textError,
  },
};

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const { color, ...surfaceColors } = VARIANT_COLORS[variant];
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, surfaceColors, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
