import { vec3 } from 'gl-matrix';

import type { Vector3 } from '../../services/types';
import { toRadians } from '../../utils/math';

/** A vehicle seldom turns faster than this, and a hand that moves the phone usually does. */
const MAX_VEHICLE_RATE_RAD_PER_SEC = toRadians(45);

export function isHandTurn(angularVelocity: Vector3): boolean {
  return vec3.length(angularVelocity) > MAX_VEHICLE_RATE_RAD_PER_SEC;
}
