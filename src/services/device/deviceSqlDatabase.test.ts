import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './deviceSqlDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openWithNativeDatabase(nativeDatabase) {
  jest.mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase);
  return openDeviceDatabase();
}

describe('openDeviceDatabase', () => {
  it('opens its own connection to the file that earlier releases wrote', async () => {
    await openWithNativeDatabase({});
    expect(openDatabaseAsync).toHaveBeenCalledWith('sidehill.db', { useNewConnection: true });
  });

  it('binds parameters instead of writing them into the statement', async () => {
    const runAsync = jest.fn().mockResolvedValue({ changes: 1, lastInsertRowId: 0 });
    const database = await openWithNativeDatabase({ runAsync });
    await database.runStatement('DELETE FROM sessions WHERE id IS NOT ?', [null]);
    expect(runAsync).toHaveBeenCalledWith('DELETE FROM sessions WHERE id IS NOT ?', [null]);
  });

  it('returns the rows of a query', async () => {
    const database = await openWithNativeDatabase({ getAllAsync: async () => [{ id: 'a' }] });
    expect(await database.queryRows('SELECT id FROM sessions')).toEqual([{ id: 'a' }]);
  });

  it('passes a native error on with its message', async () => {
    const runAsync = jest
      .fn()
      .mockRejectedValue(new Error('Error code 13: database or disk is full'));
    const database = await openWithNativeDatabase({ runAsync });
    await expect(database.runStatement('COMMIT')).rejects.toThrow('database or disk is full');
  });
});
