import { TILT_STEP_MS } from '../../tilt/tiltState';
import type { LogSession } from '../logTypes';

/** A reading at most this late is logged under its scheduled time, which keeps times evenly spaced. */
const MAX_JITTER_MS = 3 * TILT_STEP_MS;

/**
 * Returns the timestamp under which to log a reading taken at `timeMs`, or null if its interval
 * already has a sample. Intervals count from the start of the session, so lateness never adds up.
 */
export function getDueSampleTimeMs(
  { startedAtMs, intervalSec }: Pick<LogSession, 'startedAtMs' | 'intervalSec'>,
  lastSampleTimeMs: number | null,
  timeMs: number,
): number | null {
  const delayMs = (timeMs - startedAtMs) % (intervalSec * 1000);
  const scheduledTimeMs = timeMs - delayMs;
  if (lastSampleTimeMs !== null && lastSampleTimeMs >= scheduledTimeMs) return null;
  return delayMs <= MAX_JITTER_MS ? scheduledTimeMs : timeMs;
}
