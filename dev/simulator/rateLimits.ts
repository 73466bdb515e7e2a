import { quat } from 'gl-matrix';

import { clampNumber, toRadians, wrapSignedDeg } from '../../src/utils/math';
import { computeAngularVelocity, type Rotation } from './rotations';
import type { VehiclePose } from './vehicleMotion';

/** A control can jump, but the vehicle and the phone move at rates that sensors can follow. */
const MAX_TURN_RATE_DEG_PER_SEC = 120;
const MAX_ACCELERATION_MPS2 = 8;

export function movePoseToward(
  pose: VehiclePose,
  target: VehiclePose,
  stepSec: number,
): VehiclePose {
  const maxTurnDeg = MAX_TURN_RATE_DEG_PER_SEC * stepSec;
  const maxSpeedChangeMps = MAX_ACCELERATION_MPS2 * stepSec;
  const moveAngle = (key: 'pitchDeg' | 'rollDeg' | 'headingDeg'): number =>
    pose[key] + clampNumber(wrapSignedDeg(target[key] - pose[key]), -maxTurnDeg, maxTurnDeg);
  return {
    pitchDeg: moveAngle('pitchDeg'),
    rollDeg: moveAngle('rollDeg'),
    headingDeg: moveAngle('headingDeg'),
    speedMps:
      pose.speedMps +
      clampNumber(target.speedMps - pose.speedMps, -maxSpeedChangeMps, maxSpeedChangeMps),
  };
}

export function moveRotationToward(
  rotation: Rotation,
  target: Rotation,
  stepSec: number,
): Rotation {
  const requiredRate = Math.hypot(...computeAngularVelocity(rotation, target, stepSec));
  const fraction = toRadians(MAX_TURN_RATE_DEG_PER_SEC) / requiredRate;
  if (fraction >= 1) return target;
  const nextRotation: [...Rotation] = [0, 0, 0, 1];
  quat.slerp(nextRotation, rotation, target, fraction);
  return nextRotation;
}
