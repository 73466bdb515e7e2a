import { toDegrees, toRadians } from '../../utils/math';
import type { Estimate } from './estimate';
import { getVelocityMps, type StateName, type StateValues } from './filterState';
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
  leverArmUpwardM: 0.005,
  speedLatencySec: 0.003,
};

/** A vehicle seldom turns faster than this, and a hand that moves the phone usually does. */
const MAX_VEHICLE_RATE_RAD_PER_SEC = toRadians(45);
/** The slow start and end of a hand movement turn the phone about as far as its fast middle. */
const HAND_TURN_FACTOR = 2;

/** The result returns Q: the variance that a field gains over the time that the windows cover. */
export function createProcessNoise(
  estimate: Estimate,
  { accelerometer, gyroscope }: SensorWindows,
): (name: StateName) => number {
  // A phone that has turned in the cab still knows its tilt, but not which way it is travelling.
  const handTurnRad = computeHandTurnRad(gyroscope);
  const handTurnMps = handTurnRad * Math.hypot(...getVelocityMps(estimate.state));
  const velocityVariance = accelerometer.integralVariance + handTurnMps ** 2;
  const windowVariances: StateValues = {
    upX: gyroscope.integralVariance,
    upY: gyroscope.integralVariance,
    upZ: gyroscope.integralVariance,
    forwardMps: velocityVariance,
    leftwardMps: velocityVariance,
    upwardMps: velocityVariance,
    laggedSpeedMps: handTurnMps ** 2,
    mountYawDeg: toDegrees(handTurnRad) ** 2,
  };
  return (name) => {
    if (name === 'mountYawDeg' && !isEstimatingMountYaw(estimate)) return 0;
    const driftVariance = (DRIFT_SIGMAS[name] ?? 0) ** 2 * accelerometer.durationSec;
    return driftVariance + (windowVariances[name] ?? 0);
  };
}

/** Returns how far a hand may have turned the phone in the window. */
function computeHandTurnRad(gyroscope: SensorWindow): number {
  const rate = Math.hypot(...computeWindowMean(gyroscope));
  return rate > MAX_VEHICLE_RATE_RAD_PER_SEC ? HAND_TURN_FACTOR * rate * gyroscope.durationSec : 0;
}
