import { STALL_TIMEOUT_MS, TILT_STEP_MS } from './tiltState';

/** Returns how many steps of `TILT_STEP_MS` the sample taken at `timestampSec` completes. */
type CountDueSteps = (timestampSec: number) => number;

/** Divides sensor time into steps on a fixed grid, so the step rate is the same at any sensor rate. */
export function createStepCounter(): CountDueSteps {
  let nextStepMs = -Infinity;
  return (timestampSec) => {
    const timestampMs = Math.round(timestampSec * 1000);
    const isDiscontinuous = Math.abs(timestampMs - nextStepMs) > STALL_TIMEOUT_MS;
    if (isDiscontinuous) nextStepMs = timestampMs;
    const stepCount = Math.max(0, Math.floor((timestampMs - nextStepMs) / TILT_STEP_MS) + 1);
    nextStepMs += stepCount * TILT_STEP_MS;
    return stepCount;
  };
}
