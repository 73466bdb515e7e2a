import type { Vector3 } from '../../src/services/types';
import { STANDARD_GRAVITY_MPS2 } from '../../src/utils/math';
import {
  composeRotation,
  computeAngularVelocity,
  invertRotation,
  rotateVector,
  type Rotation,
} from './rotations';

export interface VehiclePose {
  /** Positive is nose up. */
  pitchDeg: number;
  /** Positive is left side down. */
  rollDeg: number;
  /** Clockwise from true north. */
  headingDeg: number;
  /** Along the forward axis. Negative is reversing. */
  speedMps: number;
}

/** A rigid body in the world frame: x north, y west, z up. */
export interface BodyState {
  bodyToWorld: Rotation;
  velocityMps: Vector3;
}

/** What an ideal accelerometer and gyroscope read, in body axes. */
export interface InertialSample {
  specificForce: Vector3;
  angularVelocity: Vector3;
}

export function computeVehicleBodyState(pose: VehiclePose): BodyState {
  const bodyToWorld = composeRotation(
    ['z', -pose.headingDeg],
    ['y', -pose.pitchDeg],
    ['x', -pose.rollDeg],
  );
  return { bodyToWorld, velocityMps: rotateVector(bodyToWorld, [pose.speedMps, 0, 0]) };
}

/** Differentiates the motion from `previous` to `current`, so that all sensors agree with it. */
export function computeInertialSample(
  previous: BodyState,
  current: BodyState,
  stepSec: number,
): InertialSample {
  const getAcceleration = (axisIndex: 0 | 1 | 2): number =>
    (current.velocityMps[axisIndex] - previous.velocityMps[axisIndex]) / stepSec;
  const worldForce: Vector3 = [
    getAcceleration(0),
    getAcceleration(1),
    getAcceleration(2) + STANDARD_GRAVITY_MPS2,
  ];
  return {
    specificForce: rotateVector(invertRotation(current.bodyToWorld), worldForce),
    angularVelocity: computeAngularVelocity(previous.bodyToWorld, current.bodyToWorld, stepSec),
  };
}
