import type { VectorSample } from '../../services/MotionSource';
import type { Vector3 } from '../../services/types';
import { addVectors, computeDotProduct, scaleVector, subtractVectors } from '../../utils/vectors';

/** Long enough to average vibration out, and shorter than a bend or a braking manoeuvre. */
const SMOOTHING_TIME_CONSTANT_SEC = 0.3;

/** A summary of one sensor's samples since the filter's last correction. */
export interface SensorWindow {
  newestSample: VectorSample;
  /** The low-pass filtered reading. It carries over from one window to the next. */
  smoothed: Vector3;
  durationSec: number;
  integral: Vector3;
  /** The variance of the error of `integral`, per axis. */
  integralVariance: number;
}

export function createSensorWindow(
  newestSample: VectorSample,
  smoothed = newestSample.vector,
): SensorWindow {
  return { newestSample, smoothed, durationSec: 0, integral: [0, 0, 0], integralVariance: 0 };
}

export function computeStepSec({ newestSample }: SensorWindow, sample: VectorSample): number {
  return sample.timestampSec - newestSample.timestampSec;
}

/**
 * The signal between two samples is unknown by about as much as they differ. Counting that as error
 * makes the filter trust a sensor less on a rough track, and across dropped samples.
 */
export function addWindowSample(sensorWindow: SensorWindow, sample: VectorSample): SensorWindow {
  const { newestSample, smoothed, durationSec, integral, integralVariance } = sensorWindow;
  const stepSec = computeStepSec(sensorWindow, sample);
  const stepError = scaleVector(subtractVectors(sample.vector, newestSample.vector), stepSec);
  const smoothingWeight = stepSec / (stepSec + SMOOTHING_TIME_CONSTANT_SEC);
  const deviation = subtractVectors(sample.vector, smoothed);
  return {
    newestSample: sample,
    smoothed: addVectors(smoothed, scaleVector(deviation, smoothingWeight)),
    durationSec: durationSec + stepSec,
    integral: addVectors(integral, scaleVector(sample.vector, stepSec)),
    integralVariance: integralVariance + computeDotProduct(stepError, stepError) / stepError.length,
  };
}

export function computeWindowMean({ newestSample, durationSec, integral }: SensorWindow): Vector3 {
  return durationSec > 0 ? scaleVector(integral, 1 / durationSec) : newestSample.vector;
}

export function clearSensorWindow({ newestSample, smoothed }: SensorWindow): SensorWindow {
  return createSensorWindow(newestSample, smoothed);
}
