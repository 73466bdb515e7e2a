import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../SqlDatabase';

const DATABASE_FILE_NAME = 'sidehill.db';

/** Uses only the asynchronous API, which runs SQLite off the JavaScript thread. */
export async function openDeviceDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
