import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { MAX_LIMIT_DEG, MIN_LIMIT_DEG, type AlarmLimits } from '../../lib/alarms/alarmSettings';
import { LIMIT_LABELS } from '../../lib/alarms/limitValidation';
import { AppText } from '../common/AppText';
import { NumberStepper } from '../common/NumberStepper';

const DOT_COLORS = { warningDeg: colors.warning, dangerDeg: colors.danger };

interface LimitFieldProps {
  directionLabel: string;
  field: keyof AlarmLimits;
  limitDeg: number;
  hasError: boolean;
  minWidth: number;
  onChange: (limitDeg: number | null) => void;
}

export function LimitField({
  directionLabel,
  field,
  limitDeg,
  hasError,
  minWidth,
  onChange,
}: LimitFieldProps): ReactElement {
  return (
    <View style={[styles.field, { flexBasis: minWidth }]}>
      <View aria-hidden style={styles.labelRow}>
        <View style={[styles.dot, { backgroundColor: DOT_COLORS[field] }]} />
        <AppText variant="label" color={colors.textSecondary}>
          {LIMIT_LABELS[field]}
        </AppText>
      </View>
      <NumberStepper
        accessibilityLabel={`${directionLabel} ${LIMIT_LABELS[field].toLowerCase()}`}
        value={limitDeg}
        unitSuffix="°"
        min={MIN_LIMIT_DEG}
        max={MAX_LIMIT_DEG}
        hasError={hasError}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
