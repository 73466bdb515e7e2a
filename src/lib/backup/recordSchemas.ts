import { z } from 'zod';

import { MAX_GRADE_PCT } from '../../utils/grade';
import type { LogEpisode, LoggedPosition, LogSample, LogSession } from '../logging/logTypes';
import { MAX_ELEVATION_M, MAX_PITCH_DEG, MAX_ROLL_DEG } from '../logging/valueLimits';

export type WithSessionId<Record> = Record & { sessionId: string };

export interface BackupSession extends LogSession {
  /** The record has no `distanceM` key. An explicit null means that no fix was accurate enough. */
  isDistanceOmitted: boolean;
}

const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59.999Z');

function createSignedSchema(maxMagnitude: number): z.ZodNumber {
  return z.number().min(-maxMagnitude).max(maxMagnitude);
}

/** A missing key means the same as null. */
function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

function hasCompletePosition({ lat, lon }: LoggedPosition): boolean {
  return (lat === null) === (lon === null);
}

// The messages of refinements are shown to the user, after "Sample 12 in this backup".
const INCOMPLETE_POSITION_MESSAGE = 'has only one of latitude and longitude';
const REVERSED_TIMES_MESSAGE = 'ends before it starts';

const textIdSchema = z.string().min(1).max(200);
const timeSchema = z
  .string()
  // Other tools write a space for the T, or an offset without its colon.
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(0).max(MAX_TIME_MS));
const pitchSchema = createSignedSchema(MAX_PITCH_DEG);
const rollSchema = createSignedSchema(MAX_ROLL_DEG);

const measurementShape = {
  sessionId: textIdSchema,
  pitch: pitchSchema,
  roll: rollSchema,
  lat: createOptionalSchema(createSignedSchema(90)),
  lon: createOptionalSchema(createSignedSchema(180)),
  elevation: createOptionalSchema(createSignedSchema(MAX_ELEVATION_M)),
};

export const sessionSchema = z
  .object({
    id: textIdSchema,
    startedAt: timeSchema,
    endedAt: createOptionalSchema(timeSchema),
    intervalSec: z.int().positive(),
    sampleCount: z.int().nonnegative(),
    mode: z.string().max(200),
    driverSide: createOptionalSchema(z.enum(['left', 'right'])),
    distanceM: z.number().nonnegative().nullish(),
    maxPitch: createOptionalSchema(pitchSchema),
    minPitch: createOptionalSchema(pitchSchema),
    maxRoll: createOptionalSchema(rollSchema),
    minRoll: createOptionalSchema(rollSchema),
  })
  .refine(
    ({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt,
    REVERSED_TIMES_MESSAGE,
  )
  .transform((record): BackupSession => ({
    id: record.id,
    startedAtMs: record.startedAt,
    endedAtMs: record.endedAt ?? record.startedAt,
    intervalSec: record.intervalSec,
    sampleCount: record.sampleCount,
    mode: record.mode,
    driverSide: record.driverSide,
    distanceM: record.distanceM ?? null,
    isDistanceOmitted: record.distanceM === undefined,
    maxPitchDeg: record.maxPitch,
    minPitchDeg: record.minPitch,
    maxRollDeg: record.maxRoll,
    minRollDeg: record.minRoll,
  }));

export const sampleSchema = z
  .object({
    id: z.union([z.int(), textIdSchema]),
    t: timeSchema,
    ...measurementShape,
    grade: createSignedSchema(MAX_GRADE_PCT),
    heading: createOptionalSchema(z.number().min(0).max(360)),
  })
  .refine(hasCompletePosition, INCOMPLETE_POSITION_MESSAGE)
  .transform((record): WithSessionId<LogSample> => ({
    sessionId: record.sessionId,
    id: record.id,
    timeMs: record.t,
    pitchDeg: record.pitch,
    rollDeg: record.roll,
    gradePct: record.grade,
    lat: record.lat,
    lon: record.lon,
    elevationM: record.elevation,
    headingDeg: record.heading,
  }));

export const episodeSchema = z
  .object({
    id: z.int().positive(),
    axis: z.enum(['roll', 'pitch']),
    level: z.enum(['warning', 'danger']),
    startedAt: timeSchema,
    endedAt: timeSchema,
    peakAt: timeSchema,
    ...measurementShape,
  })
  .refine(hasCompletePosition, INCOMPLETE_POSITION_MESSAGE)
  .refine(({ startedAt, endedAt }) => endedAt >= startedAt, REVERSED_TIMES_MESSAGE)
  .transform((record): WithSessionId<LogEpisode> => ({
    sessionId: record.sessionId,
    id: record.id,
    axis: record.axis,
    level: record.level,
    startedAtMs: record.startedAt,
    endedAtMs: record.endedAt,
    peakAtMs: record.peakAt,
    pitchDeg: record.pitch,
    rollDeg: record.roll,
    lat: record.lat,
    lon: record.lon,
    elevationM: record.elevation,
  }));
