import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALARM_LEVEL_STYLES } from '../../constants/alarmLevelStyles';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { getEnabledAlarmConfig } from '../../lib/alarms/alarmSettings';
import type { AlarmLevel } from '../../lib/alarms/alarmState';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { AXIS_LABELS } from '../../lib/gauge/tiltDirection';
import { Icon } from '../common/Icon';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';

interface AxisLabelProps extends CardPartProps {
  level: AlarmLevel;
}

/** The axis name, after the alarm level in words and a mark if either of its alarms is off. */
export function AxisLabel({ axis, level, palette, scale }: AxisLabelProps): ReactElement {
  const hasDisabledAlarm = useSettings(
    ({ alarms }) =>
      !getEnabledAlarmConfig(alarms, axis, 'positive') ||
      !getEnabledAlarmConfig(alarms, axis, 'negative'),
  );
  const fontSize = typography.label.fontSize * scale;
  return (
    <View style={[styles.row, { height: CARD_METRICS.labelHeight * scale, gap: 6 * scale }]}>
      {level !== 'ok' && (
        <View
          style={[
            styles.chip,
            {
              backgroundColor: ALARM_LEVEL_STYLES[level].color,
              paddingHorizontal: spacing.sm * scale,
            },
          ]}
        >
          <GaugeText
            testID={`${axis}-level`}
            variant="labelSmall"
            color={colors.textOnFill}
            fontSize={fontSize}
          >
            {ALARM_LEVEL_STYLES[level].label}
          </GaugeText>
        </View>
      )}
      {hasDisabledAlarm && level === 'ok' && (
        <View
          testID={`${axis}-alarm-off`}
          accessible
          role="img"
          aria-label={`A ${axis} alarm is off`}
        >
          <Icon name="notifications-off-outline" size={16 * scale} color={palette.secondaryText} />
        </View>
      )}
      <GaugeText variant="label" color={palette.secondaryText} fontSize={fontSize}>
        {AXIS_LABELS[axis]}
      </GaugeText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  chip: { alignSelf: 'stretch', justifyContent: 'center', borderRadius: radii.pill },
});
