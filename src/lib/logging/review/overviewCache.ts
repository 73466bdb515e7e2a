import type { SqlExecutor } from '../../../services/SqlDatabase';
import { readOverviewJson, saveOverviewJson } from '../database/dataSetTable';
import {
  START_CURSOR,
  toSampleCursor,
  visitSamplePages,
  type SampleCursor,
} from '../database/sampleTable';
import type { StoredSession } from '../database/sessionTable';
import type { IndexedSample, OverviewPoint } from '../logTypes';
import type { AddProgress } from '../runJob';
import { thinPoints } from './thinPoints';

const SAMPLES_PER_CACHE_UPDATE = 250;
const SAMPLES_PER_SEEK_CURSOR = 1000;
/** Above the most points that `thinPoints` can return, so that each pass makes room. */
const MAX_BUFFERED_POINT_COUNT = 3500;

interface Overview {
  points: OverviewPoint[];
  /** A sparse index of the samples, from which any row is a short scan away. */
  seekCursors: SampleCursor[];
  /** The last sample that `points` covers. */
  cursor: SampleCursor;
}

/** Whether the cached overview must be rewritten when a session grows to `sampleCount`. */
export function isOverviewDue(previousSampleCount: number, sampleCount: number): boolean {
  return (
    Math.floor(sampleCount / SAMPLES_PER_CACHE_UPDATE) >
    Math.floor(previousSampleCount / SAMPLES_PER_CACHE_UPDATE)
  );
}

async function readOverview(executor: SqlExecutor, dataSetId: number): Promise<Overview> {
  const overviewJson = await readOverviewJson(executor, dataSetId);
  return overviewJson
    ? (JSON.parse(overviewJson) as Overview)
    : { points: [], seekCursors: [], cursor: START_CURSOR };
}

function toOverviewPoint(sample: IndexedSample): OverviewPoint {
  const { index, timeMs, pitchDeg, rollDeg, lat, lon } = sample;
  return { index, timeMs, pitchDeg, rollDeg, lat, lon };
}

/**
 * Returns the thinned samples of `session`. They are cached in its data set, and only the samples
 * added since are read, so the time does not depend on the session's length.
 */
export async function loadOverview(
  executor: SqlExecutor,
  session: StoredSession,
  addProgress?: AddProgress,
): Promise<OverviewPoint[]> {
  const cachedOverview = await readOverview(executor, session.dataSetId);
  const { seekCursors } = cachedOverview;
  let { points } = cachedOverview;

  async function addPage(samples: IndexedSample[]): Promise<void> {
    for (const sample of samples) {
      points.push(toOverviewPoint(sample));
      if (sample.index % SAMPLES_PER_SEEK_CURSOR === 0) seekCursors.push(toSampleCursor(sample));
    }
    if (points.length > MAX_BUFFERED_POINT_COUNT) points = thinPoints(points, session.intervalSec);
    await addProgress?.(samples.length);
  }

  const cursor = await visitSamplePages(executor, session, addPage, cachedOverview.cursor);
  if (isOverviewDue(cachedOverview.cursor.index + 1, session.sampleCount)) {
    points = thinPoints(points, session.intervalSec);
    const overviewJson = JSON.stringify({ points, seekCursors, cursor } satisfies Overview);
    // The cache is optional: a session must still open when the disk is full.
    await saveOverviewJson(executor, session.dataSetId, overviewJson).catch(() => undefined);
  }
  return points;
}

/** Returns the last cached cursor for which `isBeforeTarget` holds, or the start of the data set. */
export async function findSeekCursor(
  executor: SqlExecutor,
  dataSetId: number,
  isBeforeTarget: (cursor: SampleCursor) => boolean,
): Promise<SampleCursor> {
  const { seekCursors } = await readOverview(executor, dataSetId);
  return seekCursors.findLast(isBeforeTarget) ?? START_CURSOR;
}
