import { Mutex } from 'async-mutex';

import type { OpenSqlDatabase, SqlDatabase, SqlExecutor } from '../../../services/SqlDatabase';
import { MIGRATIONS } from './migrations';

/**
 * The log's single connection. It opens on first use, and again after a failed attempt. Calls run
 * one at a time in call order, so no statement joins the transaction of another caller.
 */
export interface LogDatabase extends SqlExecutor {
  /** `runStatements` must use only the executor it receives, and be short: the recorder waits for it. */
  runTransaction: <Result>(
    runStatements: (executor: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
  /** Earlier calls finish and later ones reject, so no job outlives the app's runtime. */
  close: () => Promise<void>;
}

async function runTransaction<Result>(
  connection: SqlDatabase,
  runStatements: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await runStatements(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already. That second error must not hide the first.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlDatabase): Promise<void> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version is ${storedVersion}; expected at most ${MIGRATIONS.length}.`);
  }
  for (const [version, migration] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.runScript(`${migration}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

async function openConnection(openDatabase: OpenSqlDatabase): Promise<SqlDatabase> {
  const connection = await openDatabase();
  try {
    // auto_vacuum returns erased pages to the phone. It must precede the first write to a new file,
    // and setting it on an existing file is a write, which a full disk would refuse.
    const [row] = await connection.queryRows<{ page_count: number }>('PRAGMA page_count');
    if (row?.page_count === 0) await connection.runScript('PRAGMA auto_vacuum = FULL');
    await connection.runScript('PRAGMA journal_mode = WAL');
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function createLogDatabase(openDatabase: OpenSqlDatabase): LogDatabase {
  const mutex = new Mutex();
  let connection: SqlDatabase | null = null;
  let isClosed = false;

  async function getConnection(): Promise<SqlDatabase> {
    if (isClosed) throw new Error('The log database is closed.');
    connection ??= await openConnection(openDatabase);
    return connection;
  }

  return {
    runStatement: (sql, parameters) =>
      mutex.runExclusive(async () => (await getConnection()).runStatement(sql, parameters)),
    queryRows: (sql, parameters) =>
      mutex.runExclusive(async () => (await getConnection()).queryRows(sql, parameters)),
    runTransaction: (runStatements) =>
      mutex.runExclusive(async () => runTransaction(await getConnection(), runStatements)),
    close: () =>
      mutex.runExclusive(async () => {
        isClosed = true;
        await connection?.close();
      }),
  };
}
