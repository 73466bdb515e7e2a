import type { VectorSample } from '../../services/MotionSource';
import { correctWindow } from './correctWindow';
import { integrateAcceleration, integrateRotation } from './motionModel';
import { addWindowSample, computeStepSec } from './sensorWindow';
import type { TiltFilter } from './tiltFilter';

/**
 * Every sample advances the state, but errors grow slowly, so the costly matrix steps start only on
 * the first sample after this time: every tenth sample at 50 Hz.
 */
const MIN_WINDOW_SEC = 0.19;

/** Each sensor is integrated over its own timestamps, so the two need not be synchronised. */
export function applyGyroscopeSample(filter: TiltFilter, sample: VectorSample): void {
  const { estimate, gyroscope } = filter;
  integrateRotation(estimate.state, sample.vector, computeStepSec(gyroscope, sample));
  addWindowSample(gyroscope, sample);
}

export function applyAccelerometerSample(filter: TiltFilter, sample: VectorSample): void {
  const { accelerometer, estimate } = filter;
  integrateAcceleration(estimate.state, sample.vector, computeStepSec(accelerometer, sample));
  addWindowSample(accelerometer, sample);
  if (accelerometer.durationSec >= MIN_WINDOW_SEC) filter.pendingSteps ??= correctWindow(filter);
  if (filter.pendingSteps?.next().done) filter.pendingSteps = null;
}
