import type { TiltAxis } from '../tilt/tiltState';
import { getTiltDirection, type TiltDirection } from './alarmSettings';
import type { AlarmLevel, AlarmState } from './alarmState';

/** Beyond this angle a change of sign is the wrap at ±180°, not a swing to the other side. */
const INVERTED_ANGLE_DEG = 90;

/** One excursion of roll or pitch, from reaching a danger limit until it falls below warning. */
type AlarmEpisode =
  | { phase: 'idle' }
  | { phase: 'delayed'; dangerStartMs: number }
  | { phase: 'sounding'; direction: TiltDirection }
  | { phase: 'muted'; direction: TiltDirection };

type AlarmEpisodes = Record<TiltAxis, AlarmEpisode>;

const IDLE_EPISODE: AlarmEpisode = { phase: 'idle' };
export const IDLE_EPISODES: AlarmEpisodes = { roll: IDLE_EPISODE, pitch: IDLE_EPISODE };

interface EpisodeConditions {
  isMonitoring: boolean;
  nowMs: number;
  delayMs: number;
}

function hasChangedSide(direction: TiltDirection, angleDeg: number): boolean {
  return getTiltDirection(angleDeg) !== direction && Math.abs(angleDeg) <= INVERTED_ANGLE_DEG;
}

export function updateEpisode(
  episode: AlarmEpisode,
  level: AlarmLevel,
  angleDeg: number,
  { isMonitoring, nowMs, delayMs }: EpisodeConditions,
): AlarmEpisode {
  if (level === 'ok') return IDLE_EPISODE;
  // Mute outlasts a visit to a screen without monitoring, but the other side is a new danger.
  if (episode.phase === 'muted' && !hasChangedSide(episode.direction, angleDeg)) return episode;
  if (!isMonitoring) return IDLE_EPISODE;

  const soundingEpisode = { phase: 'sounding', direction: getTiltDirection(angleDeg) } as const;
  if (episode.phase === 'sounding') return soundingEpisode;
  if (level === 'warning') return IDLE_EPISODE;

  const dangerStartMs = episode.phase === 'delayed' ? episode.dangerStartMs : nowMs;
  return nowMs >= dangerStartMs + delayMs ? soundingEpisode : { phase: 'delayed', dangerStartMs };
}

/** An episode that is still in its delay has not been heard, so it is not muted. */
export function muteEpisode(episode: AlarmEpisode): AlarmEpisode {
  return episode.phase === 'sounding' ? { ...episode, phase: 'muted' } : episode;
}

export function getSoundState({ roll, pitch }: AlarmEpisodes): AlarmState['sound'] {
  if (roll.phase === 'sounding' || pitch.phase === 'sounding') return 'playing';
  return roll.phase === 'muted' || pitch.phase === 'muted' ? 'muted' : 'silent';
}

function getDelayStartMs(episode: AlarmEpisode): number {
  return episode.phase === 'delayed' ? episode.dangerStartMs : Infinity;
}

/** Returns the time at which the first delay ends, or null if no episode is in its delay. */
export function findDelayEndMs({ roll, pitch }: AlarmEpisodes, delayMs: number): number | null {
  const startMs = Math.min(getDelayStartMs(roll), getDelayStartMs(pitch));
  return startMs === Infinity ? null : startMs + delayMs;
}
