import type { LogEpisode, LoggedPosition, SessionDetail } from '../logging/logTypes';
import type { TiltAngles } from '../tilt/tiltState';

/** A screen reader crosses the whole graph in at most this many steps. */
const MAX_STEP_COUNT = 50;

/** An instant that the cursor can select: a graph point or the peak of an episode. */
export interface Moment extends TiltAngles, LoggedPosition {
  timeMs: number;
  episodeId?: number;
}

export function getEpisodeMoment(episode: LogEpisode): Moment {
  const { id, peakAtMs, pitchDeg, rollDeg, lat, lon } = episode;
  return { episodeId: id, timeMs: peakAtMs, pitchDeg, rollDeg, lat, lon };
}

/** Returns the moments of a session in time order. A peak precedes a sample of the same time. */
export function listMoments({
  graphSegments,
  episodes,
}: Pick<SessionDetail, 'graphSegments' | 'episodes'>): Moment[] {
  return [...episodes.map(getEpisodeMoment), ...graphSegments.flat()].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
}

/** Returns the first of `moments` with the highest score. */
function findBestMoment(
  moments: readonly Moment[],
  computeScore: (moment: Moment) => number,
): Moment | undefined {
  let bestMoment: Moment | undefined;
  let bestScore = -Infinity;
  for (const moment of moments) {
    const score = computeScore(moment);
    if (score > bestScore) {
      bestMoment = moment;
      bestScore = score;
    }
  }
  return bestMoment;
}

/** Returns the larger of the magnitudes of roll and pitch. */
export function computeSteepestAngleDeg({ rollDeg, pitchDeg }: TiltAngles): number {
  return Math.max(Math.abs(rollDeg), Math.abs(pitchDeg));
}

export function findSteepestMoment(moments: readonly Moment[]): Moment | undefined {
  return findBestMoment(moments, computeSteepestAngleDeg);
}

/**
 * Returns the steepest moment within `toleranceMs` of `timeMs`, or else the nearest one. One point
 * of the graph's width covers several moments, so the nearest alone would skip over narrow peaks.
 */
export function snapToMoment(
  moments: readonly Moment[],
  timeMs: number,
  toleranceMs: number,
): Moment | undefined {
  const computeOffsetMs = (moment: Moment): number => Math.abs(moment.timeMs - timeMs);
  return (
    findSteepestMoment(moments.filter((moment) => computeOffsetMs(moment) <= toleranceMs)) ??
    findBestMoment(moments, (moment) => -computeOffsetMs(moment))
  );
}

/** Returns the moment one screen reader step from `timeMs`. Undefined if none lies in `direction`. */
export function findAdjacentMoment(
  moments: readonly Moment[],
  timeMs: number,
  direction: 'earlier' | 'later',
): Moment | undefined {
  const candidates =
    direction === 'later'
      ? moments.filter((moment) => moment.timeMs > timeMs)
      : moments.filter((moment) => moment.timeMs < timeMs).reverse();
  return candidates.slice(0, Math.ceil(moments.length / MAX_STEP_COUNT)).at(-1);
}
