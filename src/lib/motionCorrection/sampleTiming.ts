import type { VectorSample } from '../../services/MotionSource';
import { isFiniteVector } from '../../utils/vectors';

/** In a longer gap between samples, the vehicle can tilt by degrees without the filter knowing. */
const MAX_SENSOR_GAP_SEC = 0.25;

/** The newest sample of each sensor. */
export type NewestSamples = Record<'accelerometer' | 'gyroscope' | 'fusedUp', VectorSample>;

/** Returns false for a non-finite sample, and for a repeat of `previous`. */
export function isUsableSample(sample: VectorSample, previous: VectorSample | undefined): boolean {
  const { timestampSec, vector } = sample;
  return (
    Number.isFinite(timestampSec) &&
    isFiniteVector(vector) &&
    timestampSec !== previous?.timestampSec
  );
}

/** A sensor clock that jumps back leaves the elapsed time unknown, so it is a gap too. */
export function hasGap(previous: VectorSample, sample: VectorSample): boolean {
  const stepSec = sample.timestampSec - previous.timestampSec;
  return stepSec < 0 || stepSec > MAX_SENSOR_GAP_SEC;
}

/** Returns whether every sensor has delivered, and none has fallen behind the others. */
export function areSensorsCurrent(samples: Partial<NewestSamples>): samples is NewestSamples {
  const { accelerometer, gyroscope, fusedUp } = samples;
  if (!accelerometer || !gyroscope || !fusedUp) return false;
  const timestampsSec = [accelerometer.timestampSec, gyroscope.timestampSec, fusedUp.timestampSec];
  return Math.max(...timestampsSec) - Math.min(...timestampsSec) <= MAX_SENSOR_GAP_SEC;
}
