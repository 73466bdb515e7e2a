import type { Vector3 } from '../../services/types';
import { toDegrees, wrapSignedDeg } from '../../utils/math';
import type { Calibration } from '../calibration/calibrationSchema';
import type { Settings } from '../settings/settingsSchema';
import type { TiltAngles } from './tiltState';

/**
 * Converts `up` in the vehicle frame (x forward, y left, z up) to angles. Positive roll is left side
 * down here; multiply it by `getRollSign` for the roll that the driver sees.
 */
export function computeTiltAngles(
  [upX, upY, upZ]: Vector3,
  { pitchOffset, rollOffset }: Pick<Calibration, 'pitchOffset' | 'rollOffset'>,
): TiltAngles {
  return {
    pitchDeg: toDegrees(Math.atan2(upX, Math.hypot(upY, upZ))) - pitchOffset,
    rollDeg: wrapSignedDeg(toDegrees(Math.atan2(-upY, upZ)) - rollOffset),
  };
}

/** Returns 1 if displayed roll is positive with the left side down, and -1 if it is negative. */
export function getRollSign(settings: Pick<Settings, 'driverSide' | 'invertRoll'>): number {
  const driverSideSign = settings.driverSide === 'left' ? 1 : -1;
  return settings.invertRoll ? -driverSideSign : driverSideSign;
}
