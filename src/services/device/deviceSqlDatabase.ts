import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../SqlDatabase';

const DATABASE_FILE_NAME = 'sidehill.db';

/** Uses only the asynchronous API, which runs SQLite off the JavaScript thread. */
export async function openDeviceDatabase(): Promise<SqlDatabase> {
  // Android closes a shared connection as soon as any one of its handles is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
