import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';

const DOT_SIZE = 8;

const TONE_COLORS = {
  neutral: { color: colors.textSecondary, backgroundColor: colors.raised },
  active: { color: colors.accent, backgroundColor: colors.accentSurface },
  warning: { color: colors.warning, backgroundColor: colors.warningSurface },
};

export interface StatusChipProps {
  label: string;
  tone: keyof typeof TONE_COLORS;
}

export function StatusChip({ label, tone }: StatusChipProps): ReactElement {
  const { color, backgroundColor } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="controlSmall" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
