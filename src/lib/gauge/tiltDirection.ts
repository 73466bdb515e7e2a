import { roundToDecimals } from '../../utils/math';
import { getTiltDirection } from '../alarms/alarmSettings';
import type { Settings } from '../settings/settingsSchema';
import type { TiltAxis } from '../tilt/tiltState';

export const AXIS_LABELS: Record<TiltAxis, string> = { roll: 'Roll', pitch: 'Pitch' };

const DIRECTION_LABELS = {
  roll: { positive: 'Driver side down', negative: 'Passenger side down' },
  pitch: { positive: 'Nose up', negative: 'Nose down' },
};

export function describeTiltDirection(axis: TiltAxis, angleDeg: number): string {
  if (roundToDecimals(angleDeg, 1) === 0) return 'Level';
  return DIRECTION_LABELS[axis][getTiltDirection(angleDeg)];
}

/**
 * Returns 1 if a positive angle turns the drawn vehicle clockwise, and -1 if counter-clockwise.
 * The side view faces right, and the rear view leans as the real vehicle does.
 */
export function getClockwiseSign(axis: TiltAxis, driverSide: Settings['driverSide']): 1 | -1 {
  return axis === 'roll' && driverSide === 'right' ? 1 : -1;
}
