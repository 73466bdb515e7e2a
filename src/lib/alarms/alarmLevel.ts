import { roundToDecimals } from '../../utils/math';
import type { TiltAngles, TiltAxis } from '../tilt/tiltState';
import { getEnabledAlarmConfig, getTiltDirection, type AlarmSettings } from './alarmSettings';
import type { AlarmLevel, AlarmState } from './alarmState';

/** Angles are compared at the precision of the gauge, so "25.0°" has always reached a 25° limit. */
export const LIMIT_DECIMAL_COUNT = 1;

/** Returns the highest limit that `angleDeg` has reached. A disabled direction is always `ok`. */
export function computeAlarmLevel(
  settings: AlarmSettings,
  axis: TiltAxis,
  angleDeg: number,
): AlarmLevel {
  const config = getEnabledAlarmConfig(settings, axis, getTiltDirection(angleDeg));
  if (config === null) return 'ok';
  const magnitudeDeg = roundToDecimals(Math.abs(angleDeg), LIMIT_DECIMAL_COUNT);
  if (magnitudeDeg >= config.dangerDeg) return 'danger';
  return magnitudeDeg >= config.warningDeg ? 'warning' : 'ok';
}

export function computeAlarmLevels(
  settings: AlarmSettings,
  { pitchDeg, rollDeg }: TiltAngles,
): AlarmState['levels'] {
  return {
    roll: computeAlarmLevel(settings, 'roll', rollDeg),
    pitch: computeAlarmLevel(settings, 'pitch', pitchDeg),
  };
}
