import type { SqlExecutor } from '../../../services/SqlDatabase';
import type { LogEpisode } from '../logTypes';
import { insertRows, ROWS_PER_CHUNK } from './insertRows';

const COLUMNS = [
  'id',
  'axis',
  'level',
  'startedAtMs',
  'endedAtMs',
  'peakAtMs',
  'pitchDeg',
  'rollDeg',
  'lat',
  'lon',
  'elevationM',
] as const;

/** `onConflict` says what happens to an episode whose id is already in the data set. */
export function saveEpisodes(
  executor: SqlExecutor,
  dataSetId: number,
  episodes: LogEpisode[],
  onConflict: 'REPLACE' | 'IGNORE' | 'ABORT',
): Promise<void> {
  return insertRows(
    executor,
    `INSERT OR ${onConflict} INTO episodes`,
    ['dataSetId', ...COLUMNS],
    episodes.map((episode) => ({ ...episode, dataSetId })),
  );
}

export function deleteEpisodesAfter(
  executor: SqlExecutor,
  dataSetId: number,
  episodeId: number,
): Promise<void> {
  const sql = 'DELETE FROM episodes WHERE dataSetId = ? AND id > ?';
  return executor.runStatement(sql, [dataSetId, episodeId]);
}

/** Returns the episodes in id order, which is the order in which they started. */
export async function listEpisodes(
  executor: SqlExecutor,
  dataSetId: number,
): Promise<LogEpisode[]> {
  const episodes: LogEpisode[] = [];
  let page: LogEpisode[];
  do {
    page = await executor.queryRows(
      `SELECT ${COLUMNS.join()} FROM episodes WHERE dataSetId = ? AND id > ? ORDER BY id LIMIT ?`,
      [dataSetId, episodes.at(-1)?.id ?? 0, ROWS_PER_CHUNK],
    );
    episodes.push(...page);
  } while (page.length === ROWS_PER_CHUNK);
  return episodes;
}
