import { vec3 } from 'gl-matrix';

import type { VectorSample } from '../../services/MotionSource';
import type { Vector3 } from '../../services/types';
import { scaleVector } from '../../utils/vectors';

/** Long enough to average vibration out, and shorter than a bend or a braking manoeuvre. */
const SMOOTHING_TIME_CONSTANT_SEC = 0.3;

/** A summary of one sensor's samples since the filter's last correction. */
export interface SensorWindow {
  newestSample: VectorSample;
  /** The low-pass filtered reading. It carries over from one window to the next. */
  smoothed: [...Vector3];
  durationSec: number;
  integral: [...Vector3];
  /** The variance of the error of `integral`, per axis. */
  integralVariance: number;
}

export type InertialSensor = 'accelerometer' | 'gyroscope';

export type SensorWindows = Record<InertialSensor, SensorWindow>;

export function createSensorWindow(newestSample: VectorSample): SensorWindow {
  return {
    newestSample,
    smoothed: [...newestSample.vector],
    durationSec: 0,
    integral: [0, 0, 0],
    integralVariance: 0,
  };
}

export function computeStepSec({ newestSample }: SensorWindow, sample: VectorSample): number {
  return sample.timestampSec - newestSample.timestampSec;
}

/**
 * The signal between two samples is unknown by about as much as they differ. Counting that as error
 * makes the filter trust a sensor less on a rough track, and across dropped samples.
 */
export function addWindowSample(sensorWindow: SensorWindow, sample: VectorSample): void {
  const { newestSample, smoothed, integral } = sensorWindow;
  const stepSec = computeStepSec(sensorWindow, sample);
  const stepError = vec3.distance(sample.vector, newestSample.vector) * stepSec;
  vec3.lerp(smoothed, smoothed, sample.vector, stepSec / (stepSec + SMOOTHING_TIME_CONSTANT_SEC));
  vec3.scaleAndAdd(integral, integral, sample.vector, stepSec);
  sensorWindow.integralVariance += stepError ** 2 / integral.length;
  sensorWindow.durationSec += stepSec;
  sensorWindow.newestSample = sample;
}

export function computeWindowMean({ newestSample, durationSec, integral }: SensorWindow): Vector3 {
  return durationSec > 0 ? scaleVector(integral, 1 / durationSec) : newestSample.vector;
}

/** Returns a copy of `sensorWindow`, and empties the original for the samples that follow. */
export function closeSensorWindow(sensorWindow: SensorWindow): SensorWindow {
  const closedWindow: SensorWindow = { ...sensorWindow, smoothed: [...sensorWindow.smoothed] };
  sensorWindow.durationSec = 0;
  sensorWindow.integral = [0, 0, 0];
  sensorWindow.integralVariance = 0;
  return closedWindow;
}
