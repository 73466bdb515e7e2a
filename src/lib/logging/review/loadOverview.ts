import type { SqlExecutor } from '../../../services/SqlDatabase';
import { readOverviewJson, saveOverviewJson } from '../database/dataSetTable';
import { START_CURSOR, visitSamplePages, type SampleCursor } from '../database/sampleTable';
import type { StoredSession } from '../database/sessionTable';
import type { IndexedSample, OverviewPoint } from '../logTypes';
import type { AddProgress } from '../runJob';
import { thinPoints } from './thinPoints';

const SAMPLES_PER_CACHE_UPDATE = 250;
/** Above the most points that `thinPoints` can return, so that each pass makes room. */
const MAX_BUFFERED_POINT_COUNT = 3500;

interface Overview {
  points: OverviewPoint[];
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
    : { points: [], cursor: START_CURSOR };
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
  let { points } = cachedOverview;

  async function addPage(samples: IndexedSample[]): Promise<void> {
    points.push(...samples.map(toOverviewPoint));
    if (points.length > MAX_BUFFERED_POINT_COUNT) points = thinPoints(points, session.intervalSec);
    await addProgress?.(samples.length);
  }

  const cursor = await visitSamplePages(executor, session, addPage, cachedOverview.cursor);
  const cachedSampleCount = cachedOverview.cursor.index + 1;
  if (session.sampleCount > cachedSampleCount) points = thinPoints(points, session.intervalSec);
  if (isOverviewDue(cachedSampleCount, session.sampleCount)) {
    const overviewJson = JSON.stringify({ points, cursor } satisfies Overview);
    // The cache is optional: a session must still open when the disk is full.
    await saveOverviewJson(executor, session.dataSetId, overviewJson).catch(() => undefined);
  }
  return points;
}
