import type { VectorSample } from '../../services/MotionSource';
import { correctWindow } from './correctWindow';
import { integrateAcceleration, integrateRotation } from './motionModel';
import { addWindowSample, computeStepSec } from './sensorWindow';
import type { TiltFilter } from './tiltFilter';

/**
 * Every sample advances the state, but errors grow slowly, so the costly matrix steps run only on
 * the first sample after this time: every tenth sample at 50 Hz.
 */
const MIN_WINDOW_SEC = 0.19;

/** Each sensor is integrated over its own timestamps, so the two need not be synchronised. */
export function applyGyroscopeSample(filter: TiltFilter, sample: VectorSample): TiltFilter {
  const { estimate, gyroscope } = filter;
  const state = integrateRotation(estimate.state, sample.vector, computeStepSec(gyroscope, sample));
  return {
    ...filter,
    estimate: { ...estimate, state },
    gyroscope: addWindowSample(gyroscope, sample),
  };
}

export function applyAccelerometerSample(filter: TiltFilter, sample: VectorSample): TiltFilter {
  const stepSec = computeStepSec(filter.accelerometer, sample);
  const state = integrateAcceleration(filter.estimate.state, sample.vector, stepSec);
  const accelerometer = addWindowSample(filter.accelerometer, sample);
  const advanced = { ...filter, estimate: { ...filter.estimate, state }, accelerometer };
  return accelerometer.durationSec < MIN_WINDOW_SEC ? advanced : correctWindow(advanced);
}
