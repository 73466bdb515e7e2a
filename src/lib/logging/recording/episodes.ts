import { getAxisAngleDeg } from '../../tilt/tiltState';
import type { LogEpisode } from '../logTypes';
import type { Measurement } from './measurement';

/** A vehicle that rocks across a limit is in one episode while it returns within this time. */
const MAX_INTERRUPTION_MS = 2000;

type EpisodeIdentity = Pick<LogEpisode, 'id' | 'axis' | 'level'>;
type EpisodePeak = Omit<LogEpisode, keyof EpisodeIdentity | 'startedAtMs' | 'endedAtMs'>;

function toPeak({ timeMs, pitchDeg, rollDeg, lat, lon, elevationM }: Measurement): EpisodePeak {
  return { peakAtMs: timeMs, pitchDeg, rollDeg, lat, lon, elevationM };
}

export function startEpisode(identity: EpisodeIdentity, measurement: Measurement): LogEpisode {
  const { timeMs } = measurement;
  return { ...identity, startedAtMs: timeMs, endedAtMs: timeMs, ...toPeak(measurement) };
}

/** Whether `measurement`, which is beyond a limit of the episode's axis, belongs to `episode`. */
export function isSameEpisode(episode: LogEpisode, measurement: Measurement): boolean {
  const isSameDirection =
    Math.sign(getAxisAngleDeg(measurement, episode.axis)) ===
    Math.sign(getAxisAngleDeg(episode, episode.axis));
  return isSameDirection && measurement.timeMs - episode.endedAtMs <= MAX_INTERRUPTION_MS;
}

export function extendEpisode(
  episode: LogEpisode,
  level: LogEpisode['level'],
  measurement: Measurement,
): LogEpisode {
  const isNewPeak =
    Math.abs(getAxisAngleDeg(measurement, episode.axis)) >
    Math.abs(getAxisAngleDeg(episode, episode.axis));
  return {
    ...episode,
    ...(isNewPeak ? toPeak(measurement) : {}),
    level: level === 'danger' ? level : episode.level,
    endedAtMs: measurement.timeMs,
  };
}
