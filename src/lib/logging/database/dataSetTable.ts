import type { SqlExecutor } from '../../../services/SqlDatabase';

// A data set holds the samples and episodes of one session, and is visible only while a session row
// refers to it. Erasing or restoring any number of samples is therefore one short transaction on
// the session rows, and the bulk of the work runs in chunks before or after it.

const SAMPLES_PER_DELETE = 1000;

/** Returns the id of a new, empty data set. `transaction` must be an open transaction. */
export async function createDataSet(transaction: SqlExecutor): Promise<number> {
  await transaction.runStatement('INSERT INTO dataSets DEFAULT VALUES');
  const [row] = await transaction.queryRows<{ id: number }>('SELECT last_insert_rowid() AS id');
  if (!row) throw new Error('last_insert_rowid() returned no row.');
  return row.id;
}

export async function readOverviewJson(
  executor: SqlExecutor,
  dataSetId: number,
): Promise<string | null> {
  const [row] = await executor.queryRows<{ overviewJson: string | null }>(
    'SELECT overviewJson FROM dataSets WHERE id = ?',
    [dataSetId],
  );
  return row?.overviewJson ?? null;
}

export function saveOverviewJson(
  executor: SqlExecutor,
  dataSetId: number,
  overviewJson: string,
): Promise<void> {
  const sql = 'UPDATE dataSets SET overviewJson = ? WHERE id = ?';
  return executor.runStatement(sql, [overviewJson, dataSetId]);
}

async function hasSamples(executor: SqlExecutor, dataSetId: number): Promise<boolean> {
  const sql = 'SELECT 1 FROM samples WHERE dataSetId = ? LIMIT 1';
  return (await executor.queryRows(sql, [dataSetId])).length > 0;
}

async function deleteDataSet(executor: SqlExecutor, dataSetId: number): Promise<void> {
  while (await hasSamples(executor, dataSetId)) {
    await executor.runStatement(
      `DELETE FROM samples WHERE dataSetId = ? AND timeMs <= (
         SELECT max(timeMs)
         FROM (SELECT timeMs FROM samples WHERE dataSetId = ? ORDER BY timeMs LIMIT ?)
       )`,
      [dataSetId, dataSetId, SAMPLES_PER_DELETE],
    );
  }
  await executor.runStatement('DELETE FROM episodes WHERE dataSetId = ?', [dataSetId]);
  await executor.runStatement('DELETE FROM dataSets WHERE id = ?', [dataSetId]);
}

/** Must not run during a restore, whose data sets are unreferenced until it commits. */
export async function deleteUnreferencedDataSets(executor: SqlExecutor): Promise<void> {
  const dataSets = await executor.queryRows<{ id: number }>(
    'SELECT id FROM dataSets WHERE id NOT IN (SELECT dataSetId FROM sessions)',
  );
  for (const { id } of dataSets) await deleteDataSet(executor, id);
}
