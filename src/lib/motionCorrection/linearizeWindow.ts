import type { Matrix } from 'ml-matrix';

import type { Vector3 } from '../../services/types';
import type { FilterState } from './filterState';
import { computeGradients } from './kalmanPredict';
import {
  computeRestForce,
  integrateAcceleration,
  integrateRotation,
  isManeuvering,
} from './motionModel';
import { computeWindowMean, type SensorWindow, type SensorWindows } from './sensorWindow';

/** Returns the gradients of the motion model over the time that the windows cover. */
export function linearizeWindow(
  state: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): Matrix {
  const angularVelocity = computeWindowMean(gyroscope);
  const specificForce = computeManeuverForce(state, accelerometer);
  return computeGradients(state, (trialState) => {
    integrateRotation(trialState, angularVelocity, gyroscope.durationSec);
    integrateAcceleration(trialState, specificForce, accelerometer.durationSec);
  });
}

/** The direction of acceleration reveals the mount yaw. The direction of noise must not count. */
function computeManeuverForce(state: FilterState, accelerometer: SensorWindow): Vector3 {
  return isManeuvering(state, accelerometer.smoothed)
    ? computeWindowMean(accelerometer)
    : computeRestForce(state);
}
