import type { Vector3 } from '../../services/types';
import type { FilterState } from './filterState';
import { predictCovariance, type Estimate } from './kalmanFilter';
import {
  computeRestForce,
  integrateAcceleration,
  integrateRotation,
  isManeuvering,
} from './motionModel';
import { createProcessNoise } from './processNoise';
import { computeWindowMean, type SensorWindow } from './sensorWindow';

/** Grows the covariance over the time that the windows cover. The state has already advanced. */
export function predictWindow(
  estimate: Estimate,
  gyroscope: SensorWindow,
  accelerometer: SensorWindow,
): Estimate {
  const { durationSec } = accelerometer;
  const angularVelocity = computeWindowMean(gyroscope);
  const specificForce = computeManeuverForce(estimate.state, accelerometer);
  const advanceState = (state: FilterState): FilterState => {
    const rotatedState = integrateRotation(state, angularVelocity, gyroscope.durationSec);
    return integrateAcceleration(rotatedState, specificForce, durationSec);
  };

  const getNoiseVariance = createProcessNoise(estimate, gyroscope, accelerometer);
  return predictCovariance(estimate, advanceState, getNoiseVariance);
}

/** The direction of acceleration reveals the mount yaw. The direction of noise must not count. */
function computeManeuverForce(state: FilterState, accelerometer: SensorWindow): Vector3 {
  return isManeuvering(state, accelerometer.smoothed)
    ? computeWindowMean(accelerometer)
    : computeRestForce(state);
}
