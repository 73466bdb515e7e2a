import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { PressableArea } from '../common/PressableArea';

interface HeaderPillProps {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control of the gauge's header. Its height is fixed, so the dials below it never move. */
export function HeaderPill({
  accessibilityLabel,
  onPress,
  style,
  children,
}: HeaderPillProps): ReactElement {
  return (
    <PressableArea aria-label={accessibilityLabel} onPress={onPress} style={[styles.pill, style]}>
      {children}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
