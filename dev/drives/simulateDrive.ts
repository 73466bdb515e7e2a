import { randomLcg, randomNormal } from 'd3-random';

import type { Vector3 } from '../../src/services/types';
import { interpolateNumber, toRadians } from '../../src/utils/math';
import { addVectors, computeCrossProduct } from '../../src/utils/vectors';
import { computeAngularVelocity, rotateVector } from '../simulator/rotations';
import { computeInertialSample, type BodyState } from '../simulator/vehicleMotion';
import type { Drive } from './Drive';
import type { DriveProfile } from './driveProfiles';
import { simulateAxleMotion } from './simulateAxleMotion';

const SAMPLE_RATE_HZ = 50;
const STEP_SEC = 1 / SAMPLE_RATE_HZ;

/** From the middle of the rear axle to a phone on the dashboard. */
const PHONE_OFFSET_M: Vector3 = [1.9, 0.2, 0.9];

/** Standard deviations of the errors of a phone's sensors. */
const ACCELEROMETER_NOISE_MPS2 = 0.3;
const ACCELEROMETER_BIAS_MPS2 = 0.02;
const GYROSCOPE_NOISE_RAD_PER_SEC = toRadians(0.3);
const GYROSCOPE_BIAS_RAD_PER_SEC = toRadians(0.05);
const SPEED_NOISE_MPS = 0.15;
/** A cradle that shakes also twists: rad/s on the gyroscope per m/s² of vibration. */
const CRADLE_TWIST_RATIO = 0.01;

const SPEED_LATENCY_RANGE_SEC = { min: 0.2, max: 1 };
/** Receivers report a walking pace as standing still. */
const MIN_REPORTED_SPEED_MPS = 0.7;
const SPEED_OUTLIER = { timeSec: 70, errorMps: 8 };

/** Returns a drive as a phone would record it. The same `seed` gives the same drive. */
export function simulateDrive(profile: DriveProfile, seed: number): Drive {
  const getRandom = randomLcg(seed);
  const getNormal = randomNormal.source(getRandom)();
  const addNoise = ([x, y, z]: Vector3, sigma: number): Vector3 => [
    x + sigma * getNormal(),
    y + sigma * getNormal(),
    z + sigma * getNormal(),
  ];
  const accelerometerBias = addNoise([0, 0, 0], ACCELEROMETER_BIAS_MPS2);
  const gyroscopeBias = addNoise([0, 0, 0], GYROSCOPE_BIAS_RAD_PER_SEC);
  const { min, max } = SPEED_LATENCY_RANGE_SEC;
  const latencyFrameCount = Math.round(interpolateNumber(min, max, getRandom()) * SAMPLE_RATE_HZ);

  const frames = mapPairs(simulateAxleMotion(profile, STEP_SEC, getRandom), (previous, next) => ({
    pose: next.pose,
    body: computePhoneBodyState(previous.body, next.body),
  }));
  const samples = mapPairs(frames, (previous, next, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const ideal = computeInertialSample(previous.body, next.body, STEP_SEC);
    const fixFrame = hasFix(profile, timeSec) ? frames[sampleIndex - latencyFrameCount] : undefined;
    return {
      timeSec,
      specificForce: addNoise(
        addVectors(ideal.specificForce, accelerometerBias),
        Math.hypot(ACCELEROMETER_NOISE_MPS2, profile.vibrationMps2),
      ),
      angularVelocity: addNoise(
        addVectors(ideal.angularVelocity, gyroscopeBias),
        Math.hypot(GYROSCOPE_NOISE_RAD_PER_SEC, CRADLE_TWIST_RATIO * profile.vibrationMps2),
      ),
      speedMps: fixFrame
        ? computeReportedSpeedMps(fixFrame.body, timeSec, SPEED_NOISE_MPS * getNormal())
        : null,
    };
  });
  const reference = frames.slice(1).map(({ pose }, sampleIndex) => ({
    timeSec: sampleIndex / SAMPLE_RATE_HZ,
    pitchDeg: pose.pitchDeg,
    rollDeg: pose.rollDeg,
  }));
  return { name: profile.name, samples, reference };
}

function computePhoneBodyState(previousAxle: BodyState, axle: BodyState): BodyState {
  const { bodyToWorld } = axle;
  const angularVelocity = computeAngularVelocity(previousAxle.bodyToWorld, bodyToWorld, STEP_SEC);
  const swingMps = rotateVector(bodyToWorld, computeCrossProduct(angularVelocity, PHONE_OFFSET_M));
  return { bodyToWorld, velocityMps: addVectors(axle.velocityMps, swingMps) };
}

function hasFix({ gpsOutage }: DriveProfile, timeSec: number): boolean {
  const isInOutage = gpsOutage && timeSec >= gpsOutage.startSec && timeSec < gpsOutage.endSec;
  return Number.isInteger(timeSec) && !isInOutage;
}

function computeReportedSpeedMps(
  { velocityMps }: BodyState,
  timeSec: number,
  noiseMps: number,
): number {
  const [northMps, westMps] = velocityMps;
  const errorMps = timeSec === SPEED_OUTLIER.timeSec ? SPEED_OUTLIER.errorMps : noiseMps;
  const speedMps = Math.hypot(northMps, westMps) + errorMps;
  return speedMps < MIN_REPORTED_SPEED_MPS ? 0 : speedMps;
}

/** Maps each item but the last together with the item after it. */
function mapPairs<Item, Result>(
  items: readonly Item[],
  mapPair: (previous: Item, next: Item, pairIndex: number) => Result,
): Result[] {
  return items.flatMap((previous, pairIndex) => {
    const next = items[pairIndex + 1];
    return next === undefined ? [] : [mapPair(previous, next, pairIndex)];
  });
}
