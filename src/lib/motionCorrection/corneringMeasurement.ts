import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { computeDotProduct } from '../../utils/vectors';
import { applyMountYaw, type FilterState } from './filterState';
import type { Measurement } from './kalmanUpdate';
import { computeWindowMean, type SensorWindows } from './sensorWindow';

/** Bumps, body roll and steering add about this much sideways force to one window. */
const SIDEWAYS_FORCE_SIGMA_G = 0.08;

/**
 * Sideways force is gravity's share plus speed times yaw rate. This gives a rough roll at once,
 * where the axle measurements need seconds, so a filter that starts in a bend uses it first.
 */
export function createCorneringMeasurement(
  { mountYawDeg }: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): Measurement {
  const leftAxis = applyMountYaw([0, 1, 0], -mountYawDeg);
  const [, , yawRate] = computeWindowMean(gyroscope);
  return {
    value: computeDotProduct(computeWindowMean(accelerometer), leftAxis) / STANDARD_GRAVITY_MPS2,
    sigma: SIDEWAYS_FORCE_SIGMA_G,
    weights: { upX: leftAxis[0], upY: leftAxis[1], forwardMps: yawRate / STANDARD_GRAVITY_MPS2 },
  };
}
