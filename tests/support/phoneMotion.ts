import { randomLcg, randomNormal } from 'd3-random';

import type { DriveSample } from '../../dev/drives/Drive';
import { feedMotionCorrection } from '../../dev/drives/feedMotionCorrection';
import { createMadgwickFusion } from '../../dev/replay/madgwickFusion';
import { invertRotation, rotateVector } from '../../dev/simulator/rotations';
import {
  computeInertialSample,
  computeVehicleBodyState,
  type BodyState,
  type VehiclePose,
} from '../../dev/simulator/vehicleMotion';
import {
  createMotionCorrection,
  type MotionCorrection,
} from '../../src/lib/motionCorrection/createMotionCorrection';
import type { Vector3 } from '../../src/services/types';
import { clampNumber, toRadians } from '../../src/utils/math';
import { computeAngleBetweenDeg } from '../../src/utils/vectors';

const SAMPLE_RATE_HZ = 50;

export type Motion = (timeSec: number) => BodyState;

export interface MotionSample extends DriveSample {
  fusedUp: Vector3;
  trueUp: Vector3;
}

/** Rises smoothly from 0 at `startSec` to 1 at `endSec`. */
export function computeRamp(timeSec: number, startSec: number, endSec: number) {
  const fraction = clampNumber((timeSec - startSec) / (endSec - startSec), 0, 1);
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

export function createBodyState(pose: Partial<VehiclePose>) {
  return computeVehicleBodyState({ pitchDeg: 0, rollDeg: 0, headingDeg: 0, speedMps: 0, ...pose });
}

/** A level road with bends of up to 0.4 g, driven at 6 to 14 m/s. */
export const driveWindingRoad: Motion = (timeSec) =>
  createBodyState({
    speedMps: 10 + 4 * Math.sin(timeSec / 3),
    headingDeg: 35 * Math.cos(timeSec / 2),
  });

/** Returns what a phone with noisy, biased sensors records during `motion`, with GPS at 1 Hz. */
export function recordMotion(motion: Motion, durationSec: number): MotionSample[] {
  const getNormal = randomNormal.source(randomLcg(1))();
  const addError = (vector: Vector3, sigma: number, bias: number) =>
    vector.map((value) => value + bias + sigma * getNormal()) as [...Vector3];
  const fuseSample = createMadgwickFusion();

  return Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const body = motion(timeSec);
    const ideal = computeInertialSample(
      motion(timeSec - 1 / SAMPLE_RATE_HZ),
      body,
      1 / SAMPLE_RATE_HZ,
    );
    const [northMps, westMps] = body.velocityMps;
    const sample = {
      timeSec,
      specificForce: addError(ideal.specificForce, 0.1, 0),
      angularVelocity: addError(ideal.angularVelocity, toRadians(0.1), toRadians(0.05)),
      speedMps: Number.isInteger(timeSec) ? Math.hypot(northMps, westMps) : null,
    };
    const trueUp = rotateVector(invertRotation(body.bodyToWorld), [0, 0, 1]);
    return { ...sample, fusedUp: fuseSample(sample), trueUp };
  });
}

/** Replaces the speed of each fix from `startSec` up to `endSec`. Null removes the fixes. */
export function replaceSpeeds(
  samples: MotionSample[],
  speedMps: number | null,
  startSec = 0,
  endSec = Infinity,
) {
  return samples.map((sample) =>
    sample.speedMps !== null && sample.timeSec >= startSec && sample.timeSec < endSec
      ? { ...sample, speedMps }
      : sample,
  );
}

export function createLearningCorrection() {
  return createMotionCorrection({ mountYawDeg: 0, shouldLearnMountYaw: true });
}

export function feedSamples(correction: MotionCorrection, samples: MotionSample[]) {
  for (const sample of samples) feedMotionCorrection(correction, sample, sample.fusedUp);
}

/** Feeds `samples` to `correction`, and returns its largest tilt error from `startSec` on. */
export function measurePeakErrorDeg(
  samples: MotionSample[],
  startSec: number,
  correction = createLearningCorrection(),
) {
  const errorsDeg = samples.flatMap((sample) => {
    feedMotionCorrection(correction, sample, sample.fusedUp);
    if (sample.timeSec < startSec) return [];
    return [computeAngleBetweenDeg(correction.getUp(0) as Vector3, sample.trueUp)];
  });
  return errorsDeg.reduce((peakDeg, errorDeg) => Math.max(peakDeg, errorDeg));
}
