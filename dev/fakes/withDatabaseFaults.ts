import type { OpenSqlDatabase } from '../../src/services/SqlDatabase';

export interface DatabaseFaults {
  /** Fails every INSERT and UPDATE. Reading and deleting still work, as on a full disk. */
  isFull: boolean;
  /** Fails opening, and every statement on a connection that is already open. */
  failsToOpen: boolean;
}

/** Injects failures with SQLite's own messages. `getFaults` is read before each statement. */
export function withDatabaseFaults(
  openDatabase: OpenSqlDatabase,
  getFaults: () => DatabaseFaults,
): OpenSqlDatabase {
  function assertReadable(): void {
    if (getFaults().failsToOpen) throw new Error('unable to open database file');
  }

  return async () => {
    assertReadable();
    const database = await openDatabase();
    return {
      ...database,
      async runStatement(sql, parameters) {
        assertReadable();
        if (getFaults().isFull && /^\s*(INSERT|UPDATE)/.test(sql)) {
          throw new Error('database or disk is full');
        }
        await database.runStatement(sql, parameters);
      },
      async queryRows(sql, parameters) {
        assertReadable();
        return database.queryRows(sql, parameters);
      },
    };
  };
}
