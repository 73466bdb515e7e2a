import type { MotionSource, VectorSample } from '../../services/MotionSource';
import type { Unsubscribe, Vector3 } from '../../services/types';
import { computeDotProduct, computeMeanVector, normalizeVector } from '../../utils/vectors';
import { createStepCounter } from './stepCounter';
import { isAccelerometerMode } from './tiltModes';
import { SENSOR_INTERVAL_MS, TILT_STEP_MS, type TiltMode } from './tiltState';

/** Receives the unit up vector in device axes, and the number of steps since the previous call. */
export type UpVectorListener = (up: Vector3, stepCount: number) => void;

/** A zero vector has no direction, and would otherwise read as level. */
export function isValidUpSample({ timestampSec, vector }: VectorSample): boolean {
  const squaredLength = computeDotProduct(vector, vector);
  return Number.isFinite(timestampSec) && Number.isFinite(squaredLength) && squaredLength > 0;
}

/** Subscribes to the sensor of `mode`, and reports the mean direction of each step's samples. */
export function subscribeUpVector(
  motion: MotionSource,
  mode: TiltMode,
  listener: UpVectorListener,
): Unsubscribe {
  const countDueSteps = createStepCounter();
  let stepSamples: VectorSample[] = [];
  return subscribeModeSensor(motion, mode, (sample) => {
    if (!isValidUpSample(sample)) return;
    stepSamples.push(sample);
    const stepCount = countDueSteps(sample.timestampSec);
    if (stepCount === 0) return;
    const recentSamples = stepSamples.filter((earlier) => isWithinStep(earlier, sample));
    const up = normalizeVector(computeMeanVector(recentSamples.map(({ vector }) => vector)));
    stepSamples = [];
    listener(up, stepCount);
  });
}

/** Keeps a sample from before a sensor gap out of the first reading after it. */
function isWithinStep(earlier: VectorSample, later: VectorSample): boolean {
  return Math.abs(later.timestampSec - earlier.timestampSec) * 1000 <= TILT_STEP_MS;
}

function subscribeModeSensor(
  motion: MotionSource,
  mode: TiltMode,
  listener: (sample: VectorSample) => void,
): Unsubscribe {
  if (isAccelerometerMode(mode)) {
    return motion.subscribeAccelerometer(SENSOR_INTERVAL_MS, listener);
  }
  return motion.subscribeDeviceMotion(
    SENSOR_INTERVAL_MS,
    ({ timestampSec, gravityUp, attitudeUp }) =>
      listener({ timestampSec, vector: mode === 'noGravity' ? gravityUp : attitudeUp }),
  );
}
