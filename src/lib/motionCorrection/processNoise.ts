import { toDegrees } from '../../utils/math';
import type { Estimate } from './estimate';
import type { StateName, StateValues } from './filterState';
import { isHandTurn } from './handTurn';
import { isEstimatingMountYaw } from './mountYawLearning';
import { computeWindowMean, type SensorWindow, type SensorWindows } from './sensorWindow';

/** The gyroscope's errors of scale and alignment, which its sample noise does not show. */
const TILT_DRIFT_RAD = 0.001;
/** The same errors of the accelerometer. */
const VELOCITY_DRIFT_MPS = 0.02;
/** The bias moves by about 0.1°/s in an hour as the phone warms up. */
const GYROSCOPE_BIAS_DRIFT_RAD_PER_SEC = 3e-5;

/** How far each field drifts from the model in 1 s. It grows with √time. */
const DRIFT_SIGMAS: StateValues = {
  upX: TILT_DRIFT_RAD,
  upY: TILT_DRIFT_RAD,
  upZ: TILT_DRIFT_RAD,
  forwardMps: VELOCITY_DRIFT_MPS,
  leftwardMps: VELOCITY_DRIFT_MPS,
  upwardMps: VELOCITY_DRIFT_MPS,
  gyroscopeBiasX: GYROSCOPE_BIAS_DRIFT_RAD_PER_SEC,
  gyroscopeBiasY: GYROSCOPE_BIAS_DRIFT_RAD_PER_SEC,
  gyroscopeBiasZ: GYROSCOPE_BIAS_DRIFT_RAD_PER_SEC,
  // This outweighs what noise seems to reveal, so only real manoeuvres make learning converge.
  mountYawDeg: 0.1,
  // These let the filter follow temperature, load and ground, and recover from a poor estimate.
  accelerometerBiasMps2: 0.0005,
  travelSlope: 0.0002,
  slipPerG: 0.003,
  leverArmForwardM: 0.005,
  leverArmLeftwardM: 0.005,
  leverArmUpwardM: 0.005,
  speedLatencySec: 0.003,
};

/** The slow start and end of a hand movement turn the phone about as far as its fast middle. */
const HAND_TURN_FACTOR = 2;

/** The result returns Q: the variance that a field gains over the time that the windows cover. */
export function createProcessNoise(
  estimate: Estimate,
  { accelerometer, gyroscope }: SensorWindows,
): (name: StateName) => number {
  const windowVariances: StateValues = {
    upX: gyroscope.integralVariance,
    upY: gyroscope.integralVariance,
    upZ: gyroscope.integralVariance,
    forwardMps: accelerometer.integralVariance,
    leftwardMps: accelerometer.integralVariance,
    upwardMps: accelerometer.integralVariance,
    // A hand can leave the phone at another angle in its mount.
    mountYawDeg: computeHandTurnDeg(gyroscope) ** 2,
  };
  return (name) => {
    if (name === 'mountYawDeg' && !isEstimatingMountYaw(estimate)) return 0;
    const driftVariance = (DRIFT_SIGMAS[name] ?? 0) ** 2 * accelerometer.durationSec;
    return driftVariance + (windowVariances[name] ?? 0);
  };
}

/** Returns how far a hand may have turned the phone in the window. */
function computeHandTurnDeg(gyroscope: SensorWindow): number {
  if (!isHandTurn(computeWindowMean(gyroscope))) return 0;
  return HAND_TURN_FACTOR * toDegrees(Math.hypot(...gyroscope.integral));
}
