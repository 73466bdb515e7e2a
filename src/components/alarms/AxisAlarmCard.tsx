import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { AlarmLimitsForm } from '../../hooks/useAlarmLimitsForm';
import { useAlarmSetting } from '../../hooks/useAlarmSetting';
import { ALARM_GROUPS } from '../../lib/alarms/alarmSettings';
import { AXIS_LABELS, describeTiltDirection } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { DirectionLimits } from './DirectionLimits';

interface AxisAlarmCardProps {
  axis: TiltAxis;
  form: AlarmLimitsForm;
}

export function AxisAlarmCard({ axis, form }: AxisAlarmCardProps): ReactElement {
  const { positive, negative, masterToggle } = ALARM_GROUPS[axis];
  const [isEnabled, setIsEnabled] = useAlarmSetting(masterToggle);
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={`${AXIS_LABELS[axis]} alarm`}
        labelVariant="heading"
        hint={isEnabled ? undefined : `No colour, sound or vibration for ${axis}.`}
        value={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && (
        <>
          <DirectionLimits
            label={describeTiltDirection(axis, 1)}
            alarmAxis={positive}
            form={form}
          />
          <DirectionLimits
            label={describeTiltDirection(axis, -1)}
            alarmAxis={negative}
            form={form}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the switch rows already provide vertical space.
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
});
