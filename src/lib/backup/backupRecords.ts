import type { z } from 'zod';

import { formatIsoTime } from '../export/exportFile';
import type { LogEpisode, LogSample, LogSession } from '../logging/logTypes';
import type { episodeSchema, sampleSchema, sessionSchema } from './recordSchemas';

// The inverse of recordSchemas.ts: from the app's types to the records of a backup file.

export function toSessionRecord(
  session: LogSession,
  isRecording: boolean,
): z.input<typeof sessionSchema> {
  return {
    id: session.id,
    startedAt: formatIsoTime(session.startedAtMs),
    endedAt: isRecording ? null : formatIsoTime(session.endedAtMs),
    intervalSec: session.intervalSec,
    sampleCount: session.sampleCount,
    mode: session.mode,
    driverSide: session.driverSide,
    distanceM: session.distanceM,
    maxPitch: session.maxPitchDeg,
    minPitch: session.minPitchDeg,
    maxRoll: session.maxRollDeg,
    minRoll: session.minRollDeg,
  };
}

export function toSampleRecord(sample: LogSample, sessionId: string): z.input<typeof sampleSchema> {
  return {
    id: sample.id,
    sessionId,
    t: formatIsoTime(sample.timeMs),
    pitch: sample.pitchDeg,
    roll: sample.rollDeg,
    grade: sample.gradePct,
    lat: sample.lat,
    lon: sample.lon,
    elevation: sample.elevationM,
    heading: sample.headingDeg,
  };
}

export function toEpisodeRecord(
  episode: LogEpisode,
  sessionId: string,
): z.input<typeof episodeSchema> {
  return {
    id: episode.id,
    sessionId,
    axis: episode.axis,
    level: episode.level,
    startedAt: formatIsoTime(episode.startedAtMs),
    endedAt: formatIsoTime(episode.endedAtMs),
    peakAt: formatIsoTime(episode.peakAtMs),
    pitch: episode.pitchDeg,
    roll: episode.rollDeg,
    lat: episode.lat,
    lon: episode.lon,
    elevation: episode.elevationM,
  };
}
