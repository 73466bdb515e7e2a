import { shallow } from 'zustand/vanilla/shallow';

import { roundToDecimals } from '../../utils/math';
import { createDataSet } from '../logging/database/dataSetTable';
import { listEpisodes, saveEpisodes } from '../logging/database/episodeTable';
import type { LogDatabase } from '../logging/database/logDatabase';
import { insertSamples, visitSamplePages } from '../logging/database/sampleTable';
import type { StoredSession } from '../logging/database/sessionTable';
import type { LogSession, OverviewPoint } from '../logging/logTypes';
import { loadOverview } from '../logging/review/overviewCache';
import type { AddProgress } from '../logging/runJob';
import { hasPosition } from '../logging/sampleGaps';
import { combineKnownValues, includeAngles, mergeExtremes } from '../logging/sessionExtremes';
import { addTripSegment, type Odometer } from '../trip/addTripSegment';
import type { BackupSession } from './recordSchemas';
import type { StagedSession } from './stagedSession';

/** A logged position has no accuracy or speed. It is trusted, and only long segments count. */
const LOGGED_FIX_DEFAULTS = { accuracyM: 0, altitudeM: null, speedMps: null, bearingDeg: null };

/** Never shortens or narrows `local`. Where the two otherwise differ, `local` wins. */
function mergeSummaries(local: LogSession, restored: LogSession): LogSession {
  return {
    ...local,
    ...mergeExtremes(local, restored),
    startedAtMs: Math.min(local.startedAtMs, restored.startedAtMs),
    endedAtMs: Math.max(local.endedAtMs, restored.endedAtMs),
    distanceM: combineKnownValues(Math.max, local.distanceM, restored.distanceM),
  };
}

/** Stated extremes leave out the samples of a turn in the cradle, so samples must not widen them. */
function hasOmittedExtremes(session: LogSession): boolean {
  const { maxPitchDeg, minPitchDeg, maxRollDeg, minRollDeg } = session;
  return [maxPitchDeg, minPitchDeg, maxRollDeg, minRollDeg].includes(null);
}

/** Widens the times to cover `points`, which include the first and last sample. */
function includePointTimes(session: StoredSession, points: OverviewPoint[]): StoredSession {
  return {
    ...session,
    startedAtMs: Math.min(session.startedAtMs, points[0]?.timeMs ?? Infinity),
    endedAtMs: Math.max(session.endedAtMs, points.at(-1)?.timeMs ?? -Infinity),
  };
}

async function copyRecords(
  database: LogDatabase,
  source: StoredSession,
  targetDataSetId: number,
  addProgress: AddProgress,
): Promise<void> {
  const episodes = await listEpisodes(database, source.dataSetId);
  await saveEpisodes(database, targetDataSetId, episodes, 'IGNORE');
  await visitSamplePages(database, source, async (samples) => {
    await insertSamples(database, targetDataSetId, samples);
    await addProgress(0);
  });
}

async function measureDistanceM(
  database: LogDatabase,
  session: StoredSession,
  addProgress: AddProgress,
): Promise<number | null> {
  let odometer: Odometer = { distanceM: 0, lastFix: null };
  await visitSamplePages(database, session, (samples) => {
    for (const { lat, lon, timeMs } of samples.filter(hasPosition)) {
      odometer = addTripSegment(odometer, { ...LOGGED_FIX_DEFAULTS, lat, lon }, timeMs);
    }
    return addProgress(0);
  });
  return odometer.lastFix && roundToDecimals(odometer.distanceM, 1);
}

/**
 * Completes the staged data set with this phone's own records, and returns the session row that
 * makes it visible. Returns null if the backup adds nothing to the session.
 */
export async function mergeSession(
  database: LogDatabase,
  staged: StagedSession,
  backupSession: BackupSession,
  addProgress: AddProgress,
): Promise<StoredSession | null> {
  const { localSession, newSampleCount } = staged;
  const summary = localSession ? mergeSummaries(localSession, backupSession) : backupSession;
  if (localSession && staged.dataSetId === null) {
    return shallow(summary, localSession) ? null : { ...localSession, ...summary };
  }

  const session = {
    ...summary,
    dataSetId: staged.dataSetId ?? (await database.runTransaction(createDataSet)),
    sampleCount: (localSession?.sampleCount ?? 0) + newSampleCount,
  };
  if (localSession) await copyRecords(database, localSession, session.dataSetId, addProgress);
  if (backupSession.isDistanceOmitted) {
    const measuredDistanceM = await measureDistanceM(database, session, addProgress);
    session.distanceM = combineKnownValues(Math.max, session.distanceM, measuredDistanceM);
  }
  const points = await loadOverview(database, session, addProgress);
  const extremes = hasOmittedExtremes(backupSession) ? points.reduce(includeAngles, session) : {};
  return includePointTimes({ ...session, ...extremes }, points);
}
