import { addSessions } from '../../../dev/sampleSessions/addSampleSessions';
import { createRun, startLogApp, startRecordingApp } from '../../../tests/support/startLogApp';

describe('eraseSession', () => {
  it('removes every row of that session and none of another', async () => {
    const app = await startLogApp();
    const keptRun = createRun({ id: 'kept' });
    await addSessions(app, [createRun({ durationSec: 2100 }), keptRun]);
    await app.logging.eraseSession('run');
    expect([await app.countRows('samples'), await app.countRows('episodes')]).toEqual([10, 0]);
    expect(await app.readLog()).toEqual([keptRun]);
  });

  it('stops and removes the running session', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(4500);
    await app.logging.eraseSession(app.stores.logging.getState().recording.sessionId);
    await app.advanceTime(5000);
    expect(app.stores.logging.getState().recording).toBeNull();
    expect([await app.countRows('sessions'), await app.countRows('samples')]).toEqual([0, 0]);
  });

  it('waits for an export of that session', async () => {
    const app = await startLogApp();
    await addSessions(app, [createRun({ durationSec: 600 })]);
    await Promise.all([app.logging.exportSession('run', 'csv'), app.logging.eraseSession('run')]);
    expect(app.readSharedText().trimEnd().split('\n')).toHaveLength(601);
  });
});

describe('eraseAllSessions', () => {
  it('keeps the running session, which misses no sample', async () => {
    const app = await startRecordingApp();
    await addSessions(app, [createRun()]);
    await app.advanceTime(4500);
    await app.logging.eraseAllSessions();
    await app.advanceTime(3000);
    app.logging.stopRecording();
    expect((await app.readLog()).map(({ samples }) => samples.length)).toEqual([8]);
  });

  it('shrinks the file on a full disk', async () => {
    const app = await startLogApp();
    const { databaseFile } = app.services;
    const emptySize = await databaseFile.queryRows('PRAGMA page_count');
    await addSessions(app, [createRun({ durationSec: 600 })]);
    await databaseFile.setFreePageCount(0);
    await app.logging.eraseAllSessions();
    await app.advanceTime(0);
    expect(await databaseFile.queryRows('PRAGMA page_count')).toEqual(emptySize);
  });

  it('increases the revision', async () => {
    const app = await startLogApp();
    await app.logging.eraseAllSessions();
    expect(app.stores.logging.getState().revision).toBe(1);
  });

  it('reports a database error', async () => {
    const app = await startLogApp();
    app.services.databaseFile.faults.failsToOpen = true;
    expect(await app.logging.eraseAllSessions()).toMatchObject({ status: 'failed' });
  });
});
