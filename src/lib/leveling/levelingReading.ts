import { interpolateNumber, roundToDecimals } from '../../utils/math';

/** The vehicle is level at this slope or less. */
export const LEVEL_TOLERANCE_DEG = 0.5;

/** The weight of each 50 ms step, for a time constant of 0.6 s. It removes the shake of idling. */
const SMOOTHING_FACTOR = 0.08;
/** Wider than half the displayed 0.1°, so that a value on a rounding boundary does not flicker. */
const DEADBAND_DEG = 0.08;

/** The physical tilt of the vehicle, independent of driver side and invert roll. */
export interface VehicleSlope {
  noseUpDeg: number;
  leftDownDeg: number;
}

export interface LevelingReading extends VehicleSlope {
  /** The slope in its steepest direction. */
  totalDeg: number;
  isLevel: boolean;
}

export function smoothSlope(previous: VehicleSlope | null, measured: VehicleSlope): VehicleSlope {
  if (previous === null) return measured;
  const smoothAngle = (key: keyof VehicleSlope): number =>
    interpolateNumber(previous[key], measured[key], SMOOTHING_FACTOR);
  return { noseUpDeg: smoothAngle('noseUpDeg'), leftDownDeg: smoothAngle('leftDownDeg') };
}

/** Rounds `slope` to 0.1°. Returns `previous` itself while `slope` stays within its deadband. */
export function updateLevelingReading(
  previous: LevelingReading | null,
  slope: VehicleSlope,
): LevelingReading {
  const applyDeadband = (key: keyof VehicleSlope): number =>
    previous !== null && Math.abs(slope[key] - previous[key]) <= DEADBAND_DEG
      ? previous[key]
      : roundToDecimals(slope[key], 1);
  const noseUpDeg = applyDeadband('noseUpDeg');
  const leftDownDeg = applyDeadband('leftDownDeg');
  if (previous?.noseUpDeg === noseUpDeg && previous.leftDownDeg === leftDownDeg) return previous;

  const totalDeg = roundToDecimals(Math.hypot(noseUpDeg, leftDownDeg), 1);
  return { noseUpDeg, leftDownDeg, totalDeg, isLevel: totalDeg <= LEVEL_TOLERANCE_DEG };
}
