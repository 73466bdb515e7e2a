import { quat, vec3 } from 'gl-matrix';

import type { Vector3 } from '../../src/services/types';
import { toRadians } from '../../src/utils/math';

/** A unit quaternion. The simulator shares no rotation code with the app, so it can check it. */
export type Rotation = readonly [x: number, y: number, z: number, w: number];

const ROTATE_BY_AXIS = { x: quat.rotateX, y: quat.rotateY, z: quat.rotateZ };

/** Composes intrinsic rotations: each turns about an axis that the earlier ones have moved. */
export function composeRotation(...steps: [axis: 'x' | 'y' | 'z', angleDeg: number][]): Rotation {
  const rotation: [...Rotation] = [0, 0, 0, 1];
  for (const [axis, angleDeg] of steps)
    ROTATE_BY_AXIS[axis](rotation, rotation, toRadians(angleDeg));
  return rotation;
}

export function multiplyRotations(outer: Rotation, inner: Rotation): Rotation {
  const product: [...Rotation] = [0, 0, 0, 1];
  quat.multiply(product, outer, inner);
  return product;
}

export function invertRotation([x, y, z, w]: Rotation): Rotation {
  return [-x, -y, -z, w];
}

export function rotateVector(rotation: Rotation, vector: Vector3): Vector3 {
  const rotatedVector: [...Vector3] = [0, 0, 0];
  vec3.transformQuat(rotatedVector, vector, rotation);
  return rotatedVector;
}

/** Returns the constant body-frame angular velocity, in rad/s, that turns `start` into `end`. */
export function computeAngularVelocity(
  start: Rotation,
  end: Rotation,
  durationSec: number,
): Vector3 {
  const [x, y, z, w] = multiplyRotations(invertRotation(start), end);
  const halfAngleSine = Math.hypot(x, y, z);
  if (halfAngleSine === 0) return [0, 0, 0];
  const scale = (2 * Math.atan(halfAngleSine / w)) / (halfAngleSine * durationSec);
  return [x * scale, y * scale, z * scale];
}
