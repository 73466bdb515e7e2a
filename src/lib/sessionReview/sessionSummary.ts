import type { LogEpisode, LogSession, SessionExtremes } from '../logging/logTypes';
import { getAxisAngleDeg, type TiltAxis } from '../tilt/tiltState';

type SessionSpan = Pick<LogSession, 'startedAtMs' | 'endedAtMs'>;

export function computeDurationMs({ startedAtMs, endedAtMs }: SessionSpan): number {
  return endedAtMs - startedAtMs;
}

/** Returns the largest magnitude that `axis` reached in either direction, or null without readings. */
export function computeMaxMagnitudeDeg(extremes: SessionExtremes, axis: TiltAxis): number | null {
  const anglesDeg =
    axis === 'roll'
      ? [extremes.maxRollDeg, extremes.minRollDeg]
      : [extremes.maxPitchDeg, extremes.minPitchDeg];
  const magnitudesDeg = anglesDeg.filter((angleDeg) => angleDeg !== null).map(Math.abs);
  return magnitudesDeg.length > 0 ? Math.max(...magnitudesDeg) : null;
}

interface LogTotals {
  durationMs: number;
  /** Null if no session had a position. */
  distanceM: number | null;
}

export function computeLogTotals(
  sessions: readonly (SessionSpan & Pick<LogSession, 'distanceM'>)[],
): LogTotals {
  const totals: LogTotals = { durationMs: 0, distanceM: null };
  for (const session of sessions) {
    totals.durationMs += computeDurationMs(session);
    if (session.distanceM !== null) totals.distanceM = (totals.distanceM ?? 0) + session.distanceM;
  }
  return totals;
}

type EpisodePeak = Pick<LogEpisode, 'level' | 'axis' | 'rollDeg' | 'pitchDeg'>;

/** Orders dangers before warnings, and within a level the larger peak first. */
export function compareEpisodeSeverity(first: EpisodePeak, second: EpisodePeak): number {
  if (first.level !== second.level) return first.level === 'danger' ? -1 : 1;
  return (
    Math.abs(getAxisAngleDeg(second, second.axis)) - Math.abs(getAxisAngleDeg(first, first.axis))
  );
}
