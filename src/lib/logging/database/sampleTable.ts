import type { SqlExecutor } from '../../../services/SqlDatabase';
import type { IndexedSample, LogSample } from '../logTypes';
import { createPlaceholderList, insertRows, ROWS_PER_CHUNK } from './insertRows';
import type { StoredSession } from './sessionTable';

/** Identifies the sample after which reading continues. */
export type SampleCursor = Pick<IndexedSample, 'index' | 'timeMs' | 'id'>;

/** The first `sampleCount` samples of a data set. A running recording may have added more. */
type SampleRange = Pick<StoredSession, 'dataSetId' | 'sampleCount'>;

export const START_CURSOR: SampleCursor = { index: -1, timeMs: Number.MIN_SAFE_INTEGER, id: 0 };

const COLUMNS = [
  'id',
  'timeMs',
  'pitchDeg',
  'rollDeg',
  'gradePct',
  'lat',
  'lon',
  'elevationM',
  'headingDeg',
] as const;

const SAMPLES_AFTER_CURSOR = 'samples WHERE dataSetId = ? AND (timeMs, id) > (?, ?)';

export function toSampleCursor({ index, timeMs, id }: IndexedSample): SampleCursor {
  return { index, timeMs, id };
}

/** Rejects if the data set already has a sample with one of the ids. */
export function insertSamples(
  executor: SqlExecutor,
  dataSetId: number,
  samples: LogSample[],
): Promise<void> {
  const rows = samples.map((sample) => ({ ...sample, dataSetId }));
  return insertRows(executor, 'INSERT INTO samples', ['dataSetId', ...COLUMNS], rows);
}

/** Returns those of `sampleIds` that the data set has. */
export async function findStoredSampleIds(
  executor: SqlExecutor,
  dataSetId: number,
  sampleIds: LogSample['id'][],
): Promise<Set<LogSample['id']>> {
  const rows = await executor.queryRows<Pick<LogSample, 'id'>>(
    `SELECT id FROM samples INDEXED BY samplesById
     WHERE dataSetId = ? AND id IN ${createPlaceholderList(sampleIds.length)}`,
    [dataSetId, ...sampleIds],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Reads at most `count` samples from `startIndex` on, skipping there from the earlier `cursor`. */
export async function readSamplePage(
  executor: SqlExecutor,
  dataSetId: number,
  { cursor, startIndex, count }: { cursor: SampleCursor; startIndex: number; count: number },
): Promise<IndexedSample[]> {
  const samples = await executor.queryRows<LogSample>(
    `SELECT ${COLUMNS.join()} FROM ${SAMPLES_AFTER_CURSOR} ORDER BY timeMs, id LIMIT ? OFFSET ?`,
    [dataSetId, cursor.timeMs, cursor.id, count, startIndex - cursor.index - 1],
  );
  return samples.map((sample, offset) => Object.assign(sample, { index: startIndex + offset }));
}

/** Counts the samples before `timeMs`, scanning only those after the earlier `cursor`. */
export async function countSamplesBefore(
  executor: SqlExecutor,
  dataSetId: number,
  { cursor, timeMs }: { cursor: SampleCursor; timeMs: number },
): Promise<number> {
  const [row] = await executor.queryRows<{ sampleCount: number }>(
    `SELECT count(*) AS sampleCount FROM ${SAMPLES_AFTER_CURSOR} AND timeMs < ?`,
    [dataSetId, cursor.timeMs, cursor.id, timeMs],
  );
  return cursor.index + 1 + (row?.sampleCount ?? 0);
}

/** Passes the samples after `startCursor` to `visitPage` in time order, one chunk at a time. */
export async function visitSamplePages(
  executor: SqlExecutor,
  { dataSetId, sampleCount }: SampleRange,
  visitPage: (samples: IndexedSample[]) => Promise<void>,
  startCursor = START_CURSOR,
): Promise<SampleCursor> {
  let cursor = startCursor;
  while (cursor.index + 1 < sampleCount) {
    const startIndex = cursor.index + 1;
    const count = Math.min(ROWS_PER_CHUNK, sampleCount - startIndex);
    const page = await readSamplePage(executor, dataSetId, { cursor, startIndex, count });
    const lastSample = page.at(-1);
    if (!lastSample) {
      throw new Error(`Data set ${dataSetId} has ${startIndex} samples; expected ${sampleCount}.`);
    }
    await visitPage(page);
    cursor = toSampleCursor(lastSample);
  }
  return cursor;
}
