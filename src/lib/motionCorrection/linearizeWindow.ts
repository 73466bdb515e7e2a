import type { Matrix } from 'ml-matrix';

import type { Vector3 } from '../../services/types';
import { setUpVector, type FilterState } from './filterState';
import { computeGradients } from './kalmanPredict';
import {
  computeRestForce,
  extrapolateUp,
  integrateAcceleration,
  integrateRotation,
  isManeuvering,
} from './motionModel';
import { computeWindowMean, type SensorWindow, type SensorWindows } from './sensorWindow';

/** Returns the gradients of the motion model over the time that the windows cover. */
export function linearizeWindow(
  endState: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): Matrix {
  const angularVelocity = computeWindowMean(gyroscope);
  // The mean force belongs to the middle of the window. With the up vector of any other moment,
  // rocking would leave some gravity in it, which would count as evidence of the mount yaw.
  const state = { ...endState };
  setUpVector(state, extrapolateUp(endState, angularVelocity, -gyroscope.durationSec / 2));
  const specificForce = computeManeuverForce(state, accelerometer);
  return computeGradients(state, (trialState) => {
    integrateAcceleration(trialState, specificForce, accelerometer.durationSec);
    integrateRotation(trialState, angularVelocity, gyroscope.durationSec);
  });
}

/** The direction of acceleration reveals the mount yaw. The direction of noise must not count. */
function computeManeuverForce(state: FilterState, accelerometer: SensorWindow): Vector3 {
  return isManeuvering(state, accelerometer.smoothed)
    ? computeWindowMean(accelerometer)
    : computeRestForce(state);
}
