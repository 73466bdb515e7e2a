import { readFileSync } from 'node:fs';

import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { OpenSqlDatabase, SqlDatabase, SqlValue } from '../../src/services/SqlDatabase';
import { withDatabaseFaults, type DatabaseFaults } from './withDatabaseFaults';

/** Real SQLite in memory. Like a file, it keeps its committed contents between connections. */
export interface FakeDatabaseFile {
  openDatabase: OpenSqlDatabase;
  faults: DatabaseFaults;
  /** Fails every later statement of the open connection, as if its process had been killed. */
  dropConnection: () => void;
  /** Lets the file grow by `pageCount` pages of 4 KiB; SQLite then reports a full disk itself. */
  setFreePageCount: (pageCount: number) => Promise<void>;
  /** Runs SQL directly on the file, ignoring `faults`. */
  queryRows: SqlDatabase['queryRows'];
}

/** Compiles synchronously, so that opening takes only microtasks and tests need no real delay. */
function loadSqlJs(): Promise<SqlJsStatic> {
  const wasmModule = new WebAssembly.Module(
    readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  );
  return initSqlJs({
    instantiateWasm(imports, onSuccess) {
      const instance = new WebAssembly.Instance(wasmModule, imports);
      onSuccess(instance);
      return instance.exports;
    },
  });
}

function queryRows<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const [result] = database.exec(sql, parameters);
  return (result?.values ?? []).map((values) => {
    const row: Record<string, unknown> = {};
    result?.columns.forEach((column, columnIndex) => (row[column] = values[columnIndex]));
    return row as Row;
  });
}

function rollBackOpenTransaction(database: Database): void {
  // SAVEPOINT opens a transaction if none is open, so ROLLBACK cannot fail.
  database.run('SAVEPOINT disconnect; ROLLBACK');
}

export function createFakeDatabaseFile(): FakeDatabaseFile {
  let databasePromise: Promise<Database> | undefined;
  let currentConnection: SqlDatabase | null = null;

  function getDatabase(): Promise<Database> {
    databasePromise ??= loadSqlJs().then((sqlJs) => new sqlJs.Database());
    return databasePromise;
  }

  /** Ends the previous connection, as the death of its process would. */
  async function openConnection(): Promise<SqlDatabase> {
    const database = await getDatabase();
    rollBackOpenTransaction(database);
    const runWhileOpen = <Result>(operation: () => Result): Promise<Result> =>
      Promise.resolve().then(() => {
        if (currentConnection !== connection) throw new Error('Access to closed resource');
        return operation();
      });
    const connection: SqlDatabase = {
      runStatement: (sql, parameters = []) =>
        runWhileOpen(() => void database.run(sql, parameters)),
      queryRows: (sql, parameters) => runWhileOpen(() => queryRows(database, sql, parameters)),
      runScript: (sql) => runWhileOpen(() => void database.run(sql)),
      close: () => runWhileOpen(() => void (currentConnection = null)),
    };
    currentConnection = connection;
    return connection;
  }

  const fake: FakeDatabaseFile = {
    faults: { isFull: false, failsToOpen: false },
    openDatabase: withDatabaseFaults(openConnection, () => fake.faults),
    dropConnection() {
      currentConnection = null;
    },
    queryRows: async (sql, parameters) => queryRows(await getDatabase(), sql, parameters),
    async setFreePageCount(pageCount) {
      const [row] = await fake.queryRows<{ page_count: number }>('PRAGMA page_count');
      const maxPageCount = (row?.page_count ?? 0) + pageCount;
      await fake.queryRows(`PRAGMA max_page_count = ${maxPageCount}`);
    },
  };
  return fake;
}
