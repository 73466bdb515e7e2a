import { quat, vec3 } from 'gl-matrix';

import type { Vector3 } from '../services/types';
import { toDegrees, toRadians } from './math';

/** gl-matrix writes into an output argument. A plain array keeps the result in double precision. */
function createOutputVector(): [...Vector3] {
  return [0, 0, 0];
}

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  const output = createOutputVector();
  vec3.add(output, first, second);
  return output;
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  const output = createOutputVector();
  vec3.subtract(output, first, second);
  return output;
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  const output = createOutputVector();
  vec3.scale(output, vector, factor);
  return output;
}

/** Returns the unit vector along `vector`, or the zero vector if `vector` has no length. */
export function normalizeVector(vector: Vector3): Vector3 {
  const output = createOutputVector();
  vec3.normalize(output, vector);
  return output;
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return vec3.dot(first, second);
}

export function computeCrossProduct(first: Vector3, second: Vector3): Vector3 {
  const output = createOutputVector();
  vec3.cross(output, first, second);
  return output;
}

export function computeMeanVector(vectors: readonly Vector3[]): Vector3 {
  return scaleVector(vectors.reduce(addVectors, [0, 0, 0]), 1 / vectors.length);
}

export function computeAngleBetweenDeg(first: Vector3, second: Vector3): number {
  return toDegrees(vec3.angle(first, second));
}

/** Rotates `vector` counter-clockwise, as seen from the tip of `unitAxis`. */
export function rotateAboutAxis(vector: Vector3, unitAxis: Vector3, angleDeg: number): Vector3 {
  const rotation = quat.setAxisAngle([0, 0, 0, 1], unitAxis, toRadians(angleDeg));
  const output = createOutputVector();
  vec3.transformQuat(output, vector, rotation);
  return output;
}

export function isFiniteVector(vector: Vector3): boolean {
  return vector.every(Number.isFinite);
}
