import type { MotionAvailability } from '../../services/MotionSource';
import type { Settings } from '../settings/settingsSchema';
import type { TiltMode } from './tiltState';

const SENSOR_BY_MODE: Record<TiltMode, keyof MotionAvailability> = {
  accel: 'accelerometer',
  flat: 'accelerometer',
  noGravity: 'deviceMotion',
  fusion: 'deviceMotion',
};

export function isAccelerometerMode(mode: TiltMode): boolean {
  return SENSOR_BY_MODE[mode] === 'accelerometer';
}

export function isModeAvailable(mode: TiltMode, availability: MotionAvailability): boolean {
  return availability[SENSOR_BY_MODE[mode]];
}

/** Returns `chosenMode`, or `accel` if the phone lacks its sensor. */
export function resolveActiveMode(
  chosenMode: TiltMode,
  availability: MotionAvailability,
): TiltMode {
  return isModeAvailable(chosenMode, availability) ? chosenMode : 'accel';
}

export function isMotionCorrectionActive(
  { mode, motionCorrection }: Pick<Settings, 'mode' | 'motionCorrection'>,
  availability: MotionAvailability,
): boolean {
  const { accelerometer, gyroscope, deviceMotion } = availability;
  return mode === 'fusion' && motionCorrection && accelerometer && gyroscope && deviceMotion;
}
