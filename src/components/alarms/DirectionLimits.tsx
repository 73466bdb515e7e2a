import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { AlarmLimitsForm } from '../../hooks/useAlarmLimitsForm';
import type { AlarmAxis, AlarmLimits } from '../../lib/alarms/alarmSettings';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { InlineError } from '../common/InlineError';
import { SwitchRow } from '../common/SwitchRow';
import { LimitField } from './LimitField';

const LIMIT_FIELDS = ['warningDeg', 'dangerDeg'] as const;
/** The width of a stepper's text at the default text size, as for "25°" and "22.5°". */
const VALUE_WIDTHS = { integer: 36, decimal: 52 };

/** Where two fields of this width do not fit side by side, they stack. */
function computeMinFieldWidth(limits: AlarmLimits, fontScale: number): number {
  const hasDecimals = LIMIT_FIELDS.some((field) => !Number.isInteger(limits[field]));
  return 2 * sizes.touchTarget + VALUE_WIDTHS[hasDecimals ? 'decimal' : 'integer'] * fontScale;
}

interface DirectionLimitsProps {
  label: string;
  alarmAxis: AlarmAxis;
  form: AlarmLimitsForm;
}

/** The switch and the two limits for one direction of tilt. */
export function DirectionLimits({ label, alarmAxis, form }: DirectionLimitsProps): ReactElement {
  const savedConfig = form.savedConfigs[alarmAxis];
  const draft = form.drafts[alarmAxis];
  const limits = draft?.limits ?? savedConfig;
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <Divider />
      <SwitchRow
        label={label}
        value={savedConfig.enabled}
        onChange={(isEnabled) => form.setIsEnabled(alarmAxis, isEnabled)}
      />
      {savedConfig.enabled && (
        <View style={styles.fields}>
          {LIMIT_FIELDS.map((field) => (
            <LimitField
              key={field}
              directionLabel={label}
              field={field}
              limitDeg={limits[field]}
              minWidth={computeMinFieldWidth(limits, fontScale)}
              hasError={draft?.error.field === field}
              onChange={(limitDeg) => form.changeLimit(alarmAxis, field, limitDeg)}
            />
          ))}
          {draft !== undefined && (
            <View style={styles.error}>
              <InlineError message={draft.error.message} />
              <AppText variant="hint" color={colors.textSecondary}>
                {`Not saved. The alarm still uses ${savedConfig.warningDeg}° and ${savedConfig.dangerDeg}°.`}
              </AppText>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
  error: { width: '100%', gap: spacing.xs },
});
