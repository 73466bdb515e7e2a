import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { computeDotProduct } from '../../utils/vectors';
import { applyMountYaw, type FilterState } from './filterState';
import type { Measurement } from './kalmanUpdate';
import { computeWindowMean, type SensorWindows } from './sensorWindow';

/** Vibration and steering add about this much sideways force to one window. */
const SIDEWAYS_FORCE_SIGMA_G = 0.08;
/** Rocking at 1.5 Hz adds this much for each rad/s, on a phone 1 m above the axle. */
const ROCKING_SIGMA_G_PER_RAD_PER_SEC = 1;

/**
 * Sideways force is gravity's share plus speed times yaw rate. This gives a rough roll at once,
 * where the axle measurements need seconds, so a filter that starts in a bend uses it first.
 */
export function createCorneringMeasurement(
  { mountYawDeg }: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): Measurement {
  const leftAxis = applyMountYaw([0, 1, 0], -mountYawDeg);
  const [rateX, rateY, yawRate] = computeWindowMean(gyroscope);
  const rockingSigmaG = ROCKING_SIGMA_G_PER_RAD_PER_SEC * Math.hypot(rateX, rateY);
  return {
    value: computeDotProduct(computeWindowMean(accelerometer), leftAxis) / STANDARD_GRAVITY_MPS2,
    sigma: Math.hypot(SIDEWAYS_FORCE_SIGMA_G, rockingSigmaG),
    weights: { upX: leftAxis[0], upY: leftAxis[1], forwardMps: yawRate / STANDARD_GRAVITY_MPS2 },
  };
}
