import type { Vector3 } from '../../services/types';
import { toRadians } from '../../utils/math';
import { normalizeVector, subtractVectors } from '../../utils/vectors';
import { getGyroscopeBias, type FilterState } from './filterState';
import type { Measurement } from './kalmanUpdate';
import { isManeuvering } from './motionModel';
import { computeWindowMean, type SensorWindows } from './sensorWindow';

/** Even on a motorway, the body rocks faster than this several times in `MIN_STANDSTILL_SEC`. */
const MAX_STILL_RATE_RAD_PER_SEC = toRadians(0.4);
export const MIN_STANDSTILL_SEC = 2;
/** The direction of one window's mean force with the engine idling: about 1°. */
const GRAVITY_DIRECTION_SIGMA_RAD = 0.015;

export function isWindowStill(
  state: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): boolean {
  const rate = subtractVectors(computeWindowMean(gyroscope), getGyroscopeBias(state));
  return (
    Math.hypot(...rate) < MAX_STILL_RATE_RAD_PER_SEC &&
    !isManeuvering(state, accelerometer.smoothed)
  );
}

/** At a standstill the accelerometer reads gravity alone, so it measures the up vector directly. */
export function createStandstillMeasurements(specificForce: Vector3): Measurement[] {
  const [x, y] = normalizeVector(specificForce);
  return [
    { value: x, sigma: GRAVITY_DIRECTION_SIGMA_RAD, weights: { upX: 1 } },
    { value: y, sigma: GRAVITY_DIRECTION_SIGMA_RAD, weights: { upY: 1 } },
  ];
}
