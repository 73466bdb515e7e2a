// The `integrate` functions run on every sample, so they modify `state` instead of copying it.
import type { Vector3 } from '../../services/types';
import { interpolateNumber, STANDARD_GRAVITY_MPS2, toDegrees } from '../../utils/math';
import {
  addVectors,
  computeDotProduct,
  normalizeVector,
  rotateAboutAxis,
  scaleVector,
  subtractVectors,
} from '../../utils/vectors';
import {
  applyMountYaw,
  getGyroscopeBias,
  getUpVector,
  getVelocityMps,
  setUpVector,
  setVelocityMps,
  type FilterState,
} from './filterState';

/** Less acceleration than this may be vibration or a small tilt error. */
export const MIN_MANEUVER_MPS2 = 0.25;

/** Up and velocity keep their direction in the world, so the phone sees them turn against it. */
export function integrateRotation(
  state: FilterState,
  angularVelocity: Vector3,
  durationSec: number,
): void {
  const rate = subtractVectors(angularVelocity, getGyroscopeBias(state));
  const axis = normalizeVector(rate);
  const angleDeg = -toDegrees(computeDotProduct(rate, axis) * durationSec);
  const vehicleAxis = applyMountYaw(axis, state.mountYawDeg);
  setUpVector(state, normalizeVector(rotateAboutAxis(getUpVector(state), axis, angleDeg)));
  setVelocityMps(state, rotateAboutAxis(getVelocityMps(state), vehicleAxis, angleDeg));
}

/** Returns the up vector `durationSec` later, or earlier if it is negative. */
export function extrapolateUp(
  state: FilterState,
  angularVelocity: Vector3,
  durationSec: number,
): Vector3 {
  const rotatedState = { ...state };
  integrateRotation(rotatedState, angularVelocity, durationSec);
  return getUpVector(rotatedState);
}

/** An error of the up vector leaves some gravity in the acceleration, and so builds up velocity. */
export function integrateAcceleration(
  state: FilterState,
  specificForce: Vector3,
  durationSec: number,
): void {
  const changeMps = scaleVector(computeAccelerationMps2(state, specificForce), durationSec);
  setVelocityMps(state, addVectors(getVelocityMps(state), changeMps));
  // The estimate of a latency near 0 can be negative, which would make the lag unstable.
  const smoothingFactor = 1 - Math.exp(-durationSec / Math.abs(state.speedLatencySec));
  state.laggedSpeedMps = interpolateNumber(state.laggedSpeedMps, state.forwardMps, smoothingFactor);
}

/** Returns whether `specificForce` shows the vehicle speeding up, braking or cornering. */
export function isManeuvering(state: FilterState, specificForce: Vector3): boolean {
  const [forwardMps2, leftwardMps2] = computeAccelerationMps2(state, specificForce);
  return Math.hypot(forwardMps2, leftwardMps2) >= MIN_MANEUVER_MPS2;
}

/** Returns `specificForce` without gravity and bias, in the vehicle frame. */
function computeAccelerationMps2(state: FilterState, specificForce: Vector3): Vector3 {
  return applyMountYaw(subtractVectors(specificForce, computeRestForce(state)), state.mountYawDeg);
}

/** Returns what the accelerometer reads while the vehicle does not accelerate. */
export function computeRestForce(state: FilterState): Vector3 {
  return [
    STANDARD_GRAVITY_MPS2 * state.upX,
    STANDARD_GRAVITY_MPS2 * state.upY,
    STANDARD_GRAVITY_MPS2 * state.upZ + state.accelerometerBiasMps2,
  ];
}
