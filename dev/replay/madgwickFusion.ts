import AHRS from 'ahrs';
import { quat } from 'gl-matrix';

import type { Vector3 } from '../../src/services/types';
import { addVectors, normalizeVector } from '../../src/utils/vectors';
import type { DriveSample } from '../drives/Drive';
import { invertRotation, rotateVector, type Rotation } from '../simulator/rotations';

/** The gain β, in rad/s: how fast the accelerometer pulls the attitude toward itself. */
const MADGWICK_GAIN = 0.033;
/** After a longer pause the sensors were off, and fusion starts again from the accelerometer. */
const MAX_STEP_SEC = 0.25;
/** `ahrs` divides by zero when a reading matches its attitude exactly. This offset prevents that. */
const SINGULARITY_OFFSET_MPS2: Vector3 = [1e-6, 0, 0];
const WORLD_UP: Vector3 = [0, 0, 1];
const NO_MAGNETIC_FIELD: Vector3 = [0, 0, 0];

/** Stands in for a phone's sensor fusion. The result returns up in the axes of its sample. */
export function createMadgwickFusion(): (sample: DriveSample) => Vector3 {
  // `ahrs` starts level, so it works in axes in which the first reading points up.
  const sensorToStartAxes: [...Rotation] = [0, 0, 0, 1];
  let ahrs: AHRS | null = null;
  let previousTimeSec = -Infinity;

  return ({ timeSec, angularVelocity, specificForce }) => {
    const stepSec = timeSec - previousTimeSec;
    previousTimeSec = timeSec;
    if (ahrs === null || stepSec > MAX_STEP_SEC) {
      ahrs = new AHRS({ algorithm: 'Madgwick', beta: MADGWICK_GAIN });
      quat.rotationTo(sensorToStartAxes, normalizeVector(specificForce), WORLD_UP);
    } else {
      const rate = rotateVector(sensorToStartAxes, angularVelocity);
      const force = addVectors(
        rotateVector(sensorToStartAxes, specificForce),
        SINGULARITY_OFFSET_MPS2,
      );
      ahrs.update(...rate, ...force, ...NO_MAGNETIC_FIELD, stepSec);
    }
    const { x, y, z, w } = ahrs.getQuaternion();
    const upInStartAxes = rotateVector(invertRotation([x, y, z, w]), WORLD_UP);
    return rotateVector(invertRotation(sensorToStartAxes), upInStartAxes);
  };
}
