import type { LocationFix } from '../../../services/LocationSource';
import { roundToDecimals } from '../../../utils/math';
import type { AlarmLevel, AlarmState } from '../../alarms/alarmState';
import type { TiltAxis } from '../../tilt/tiltState';
import { addTripSegment, type Odometer } from '../../trip/addTripSegment';
import type {
  LogEpisode,
  LogSample,
  LogSession,
  SessionExtremes,
  SessionRecords,
} from '../logTypes';
import { includeAngles, NO_EXTREMES } from '../sessionExtremes';
import { extendEpisode, isSameEpisode, startEpisode } from './episodes';
import type { Measurement } from './measurement';
import { getDueSampleTimeMs } from './sampleSchedule';

type SessionHeader = Pick<LogSession, 'id' | 'startedAtMs' | 'intervalSec' | 'mode' | 'driverSide'>;

/** Everything that the buffer derives from every reading, as it stood at one time. */
interface SessionPeaks {
  extremes: SessionExtremes;
  episodeCount: number;
  lastEpisodes: Partial<Record<TiltAxis, LogEpisode>>;
}

/** Turns readings into the records of one session, and holds them until they are saved. */
export interface SessionBuffer {
  addMeasurement: (measurement: Measurement, levels: AlarmState['levels']) => void;
  addFix: (fix: LocationFix, timeMs: number) => void;
  getPeaks: () => SessionPeaks;
  /** Returns the extremes and the episodes to the earlier `peaks`. No sample is ever removed. */
  restorePeaks: (peaks: SessionPeaks) => void;
  /** Returns the session as it stands, with its unsaved samples and episodes. */
  getBatch: () => SessionRecords;
  /** Releases the records of `batch`. Call it only after they have been committed. */
  releaseBatch: (batch: SessionRecords) => void;
}

export function createSessionBuffer(header: SessionHeader): SessionBuffer {
  const unsavedSamples = new Set<LogSample>();
  const unsavedEpisodes = new Map<LogEpisode['id'], LogEpisode>();
  let lastEpisodes: SessionPeaks['lastEpisodes'] = {};
  let lastSampleTimeMs: number | null = null;
  let sampleCount = 0;
  let episodeCount = 0;
  let extremes = NO_EXTREMES;
  let odometer: Odometer = { distanceM: 0, lastFix: null };

  function addSampleIfDue(measurement: Measurement): void {
    const timeMs = getDueSampleTimeMs(header, lastSampleTimeMs, measurement.timeMs);
    if (timeMs === null) return;
    lastSampleTimeMs = timeMs;
    sampleCount += 1;
    unsavedSamples.add({ ...measurement, timeMs, id: sampleCount });
  }

  function updateEpisode(axis: TiltAxis, level: AlarmLevel, measurement: Measurement): void {
    if (level === 'ok') return;
    let episode = lastEpisodes[axis];
    if (episode && isSameEpisode(episode, measurement)) {
      episode = extendEpisode(episode, level, measurement);
    } else {
      episodeCount += 1;
      episode = startEpisode({ id: episodeCount, axis, level }, measurement);
    }
    setLastEpisode(episode);
  }

  function setLastEpisode(episode: LogEpisode): void {
    lastEpisodes = { ...lastEpisodes, [episode.axis]: episode };
    unsavedEpisodes.set(episode.id, episode);
  }

  function restorePeaks(peaks: SessionPeaks): void {
    ({ extremes, episodeCount, lastEpisodes } = peaks);
    for (const id of unsavedEpisodes.keys()) {
      if (id > episodeCount) unsavedEpisodes.delete(id);
    }
    // A copy, so that the release of an older batch does not mark the restored episode as saved.
    for (const episode of Object.values(peaks.lastEpisodes)) setLastEpisode({ ...episode });
  }

  return {
    getPeaks: () => ({ extremes, episodeCount, lastEpisodes }),
    restorePeaks,
    addMeasurement(measurement, levels) {
      extremes = includeAngles(extremes, measurement);
      updateEpisode('roll', levels.roll, measurement);
      updateEpisode('pitch', levels.pitch, measurement);
      addSampleIfDue(measurement);
    },
    addFix(fix, timeMs) {
      odometer = addTripSegment(odometer, fix, timeMs);
    },
    getBatch: () => ({
      session: {
        ...header,
        ...extremes,
        endedAtMs: lastSampleTimeMs ?? header.startedAtMs,
        sampleCount,
        distanceM: odometer.lastFix && roundToDecimals(odometer.distanceM, 1),
      },
      samples: [...unsavedSamples],
      episodes: [...unsavedEpisodes.values()],
    }),
    releaseBatch({ samples, episodes }) {
      for (const sample of samples) unsavedSamples.delete(sample);
      for (const episode of episodes) {
        if (unsavedEpisodes.get(episode.id) === episode) unsavedEpisodes.delete(episode.id);
      }
    },
  };
}
