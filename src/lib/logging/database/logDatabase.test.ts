import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createFakeDatabaseFile } from '../../../../dev/fakes/fakeDatabaseFile';
import { startLogApp } from '../../../../tests/support/startLogApp';
import { createDataSet } from './dataSetTable';
import { createLogDatabase } from './logDatabase';
import { MIGRATIONS } from './migrations';

async function openLogDatabase() {
  const file = createFakeDatabaseFile();
  return { file, database: createLogDatabase(file.openDatabase) };
}

describe('opening', () => {
  it.each([
    ['user_version', MIGRATIONS.length],
    ['journal_mode', 'wal'],
    ['auto_vacuum', 1],
  ])('sets %s of a new file to %s', async (pragmaName, expectedValue) => {
    const { database } = await openLogDatabase();
    expect(await database.queryRows(`PRAGMA ${pragmaName}`)).toEqual([
      { [pragmaName]: expectedValue },
    ]);
  });

  it('refuses the file of a newer app version and leaves it as it is', async () => {
    const { file, database } = await openLogDatabase();
    await file.queryRows('CREATE TABLE future (id); PRAGMA user_version = 99');
    await expect(database.queryRows('SELECT 1')).rejects.toThrow('user_version is 99');
    expect(await file.queryRows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'future' }]);
  });

  it('tries again after a failure', async () => {
    const { file, database } = await openLogDatabase();
    file.faults.failsToOpen = true;
    await expect(database.queryRows('SELECT * FROM sessions')).rejects.toThrow('unable to open');
    file.faults.failsToOpen = false;
    expect(await database.queryRows('SELECT * FROM sessions')).toEqual([]);
  });

  it('leaves the gauge working after a failure', async () => {
    const services = createFakeServices();
    services.databaseFile.faults.failsToOpen = true;
    const app = await startLogApp({ services });
    await app.advanceTime(500);
    expect(app.stores.tilt.getState().status).toBe('live');
  });
});

describe('transactions', () => {
  async function createDataSetAndFail(transaction) {
    await createDataSet(transaction);
    throw new Error('Test failure');
  }

  it('roll back when their work fails', async () => {
    const { database } = await openLogDatabase();
    await expect(database.runTransaction(createDataSetAndFail)).rejects.toThrow('Test failure');
    expect(await database.queryRows('SELECT id FROM dataSets')).toEqual([]);
  });

  it('do not roll back a statement of another caller', async () => {
    const { database } = await openLogDatabase();
    await Promise.allSettled([
      database.runTransaction(createDataSetAndFail),
      database.runStatement('INSERT INTO dataSets (id) VALUES (7)'),
    ]);
    expect(await database.queryRows('SELECT id FROM dataSets')).toEqual([{ id: 7 }]);
  });

  it('report a full disk, not the rollback that fails after it', async () => {
    const { file, database } = await openLogDatabase();
    await database.queryRows('SELECT 1');
    await file.setFreePageCount(0);
    const transactionResult = database.runTransaction((transaction) =>
      transaction.runStatement('INSERT INTO dataSets VALUES (1, ?)', ['x'.repeat(50_000)]),
    );
    await expect(transactionResult).rejects.toThrow('database or disk is full');
  });
});
