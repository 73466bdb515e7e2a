import type { MotionCorrection } from '../../src/lib/motionCorrection/createMotionCorrection';
import type { Vector3 } from '../../src/services/types';
import type { DriveSample } from './Drive';

/** Passes one sample of each sensor directly to `correction`, without the app around it. */
export function feedMotionCorrection(
  correction: MotionCorrection,
  { timeSec: timestampSec, angularVelocity, specificForce, speedMps }: DriveSample,
  fusedUp: Vector3,
): void {
  correction.addFusedUp({ timestampSec, vector: fusedUp });
  correction.addGyroscopeSample({ timestampSec, vector: angularVelocity });
  correction.addAccelerometerSample({ timestampSec, vector: specificForce });
  if (speedMps !== null) correction.addSpeed(speedMps);
}
