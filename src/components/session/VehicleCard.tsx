import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { computeAlarmLevel } from '../../lib/alarms/alarmLevel';
import type { LogSession } from '../../lib/logging/logTypes';
import type { Moment } from '../../lib/sessionReview/moments';
import type { ReviewLayout } from '../../lib/sessionReview/reviewLayout';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { Card } from '../common/Card';
import { TiltDial } from '../gauge/TiltDial';

interface VehicleCardProps {
  session: LogSession;
  cursor: Moment;
  layout: ReviewLayout;
}

export function VehicleCard({
  session,
  cursor,
  layout: { dialSize, dialDirection },
}: VehicleCardProps): ReactElement {
  // TiltDial applies the current driver side, but logged roll refers to the side at recording time.
  const rollSign = useSettings(({ driverSide }) =>
    (session.driverSide ?? driverSide) === driverSide ? 1 : -1,
  );
  return (
    <Card style={[styles.card, { flexDirection: dialDirection }]}>
      <CursorDial axis="roll" size={dialSize} angleDeg={rollSign * cursor.rollDeg} />
      <CursorDial axis="pitch" size={dialSize} angleDeg={cursor.pitchDeg} />
    </Card>
  );
}

interface CursorDialProps {
  axis: TiltAxis;
  size: number;
  angleDeg: number;
}

function CursorDial({ axis, size, angleDeg }: CursorDialProps): ReactElement {
  const level = useSettings(({ alarms }) => computeAlarmLevel(alarms, axis, angleDeg));
  const sharedAngleDeg = useSharedValue<number | null>(angleDeg);
  useEffect(() => sharedAngleDeg.set(angleDeg), [sharedAngleDeg, angleDeg]);
  return <TiltDial axis={axis} size={size} angleDeg={sharedAngleDeg} level={level} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
