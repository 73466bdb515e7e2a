import { addSessions } from '../../../dev/sampleSessions/addSampleSessions';
import { createBackupObject } from '../../../dev/sampleSessions/createBackupObject';
import {
  createRun,
  getJobValue,
  startLogApp,
  startRecordingApp,
} from '../../../tests/support/startLogApp';

const FULL_RUN = createRun({ durationSec: 1200 });
/** The same session, as a backup made in the middle of its first episode holds it. */
const PARTIAL_RUN = createRun({ durationSec: 637 });
const LOCAL_RUN = createRun({ id: 'local' });

async function startWithRuns(...runs) {
  const app = await startLogApp();
  await addSessions(app, runs);
  return app;
}

describe('merging', () => {
  it('keeps the samples of two phones apart although their ids are the same', async () => {
    const app = await startWithRuns(LOCAL_RUN);
    await app.restoreFile(createBackupObject([PARTIAL_RUN]));
    expect(await app.readLog()).toEqual([LOCAL_RUN, PARTIAL_RUN]);
  });

  it('reports what it added', async () => {
    const app = await startWithRuns(LOCAL_RUN, PARTIAL_RUN);
    const backup = createBackupObject([LOCAL_RUN, FULL_RUN, createRun({ id: 'new' })]);
    expect(getJobValue(await app.restoreFile(backup))).toEqual({
      addedSessionCount: 1,
      extendedSessionCount: 1,
      unchangedSessionCount: 1,
      addedSampleCount: 10 + (1200 - 637),
      settings: null,
    });
  });

  it('writes nothing when repeated', async () => {
    const app = await startWithRuns(FULL_RUN);
    app.services.databaseFile.faults.isFull = true;
    expect(getJobValue(await app.restoreFile(createBackupObject([FULL_RUN])))).toMatchObject({
      unchangedSessionCount: 1,
      addedSampleCount: 0,
    });
  });

  it('completes a session, and its open episode, from a later backup', async () => {
    const app = await startWithRuns(PARTIAL_RUN);
    await app.restoreFile(createBackupObject([FULL_RUN]));
    expect(await app.readLog()).toEqual([FULL_RUN]);
    expect(await app.countRows('samples')).toBe(1200);
  });

  it('never shortens a session', async () => {
    const app = await startWithRuns(FULL_RUN);
    getJobValue(await app.restoreFile(createBackupObject([PARTIAL_RUN])));
    expect(await app.readLog()).toEqual([FULL_RUN]);
  });

  it('keeps the local value of a sample that differs', async () => {
    const app = await startWithRuns(LOCAL_RUN);
    const backup = createBackupObject([LOCAL_RUN]);
    backup.samples[0].roll = 45;
    getJobValue(await app.restoreFile(backup));
    expect(await app.readLog()).toEqual([LOCAL_RUN]);
  });

  it('does not apply the settings by itself', async () => {
    const app = await startLogApp();
    const backup = { ...createBackupObject([]), settings: { sensitivity: 2 } };
    expect(getJobValue(await app.restoreFile(backup)).settings.sensitivity).toBe(2);
    expect(app.stores.settings.getState().sensitivity).toBe(6);
  });
});

describe('an unfinished restore', () => {
  const backup = createBackupObject([createRun({ id: 'new' }), FULL_RUN]);

  async function expectUnchangedLog(app) {
    expect(await app.readLog()).toEqual([PARTIAL_RUN]);
    expect(await app.countRows('samples')).toBe(637);
  }

  it.each([0, 10, 25])('changes nothing when the disk fills after %d pages', async (pageCount) => {
    const app = await startWithRuns(PARTIAL_RUN);
    await app.services.databaseFile.setFreePageCount(pageCount);
    expect((await app.restoreFile(backup)).message).toContain('storage is full');
    await expectUnchangedLog(app);
  });

  it.each([0.7, 1])('changes nothing when canceled at %d', async (cancelFraction) => {
    const app = await startWithRuns(PARTIAL_RUN);
    const abortController = new AbortController();
    const result = await app.restoreFile(backup, {
      signal: abortController.signal,
      onProgress: (fraction) => fraction >= cancelFraction && abortController.abort(),
    });
    expect(result).toEqual({ status: 'canceled' });
    await expectUnchangedLog(app);
  });

  it('changes nothing when the app is killed', async () => {
    const app = await startWithRuns(PARTIAL_RUN);
    await app.restoreFile(backup, {
      onProgress: (fraction) => fraction === 1 && app.killProcess(),
    });
    await expectUnchangedLog(await startLogApp({ services: app.services }));
  });

  it('is canceled when the picker is dismissed', async () => {
    const app = await startLogApp();
    expect(await app.logging.restoreBackup()).toEqual({ status: 'canceled' });
  });

  it('deletes its copy of the picked file', async () => {
    const app = await startLogApp();
    await app.restoreFile('not a backup');
    expect(app.services.fileStorage.files.size).toBe(0);
  });
});

describe('while recording', () => {
  it('a restore lets the recorder save on schedule and miss no sample', async () => {
    const app = await startRecordingApp();
    const onProgress = jest.fn(() => app.services.clock.advanceTime(1000));
    getJobValue(await app.restoreFile(createBackupObject([FULL_RUN]), { onProgress }));
    const elapsedSec = onProgress.mock.calls.length;
    const [{ samples }] = await app.readLog();
    expect(samples.length).toBeGreaterThanOrEqual(elapsedSec - 3);
    expect(samples.at(-1).timeMs - samples[0].timeMs).toBe((samples.length - 1) * 1000);
  });

  it('a backup holds the run so far, and restores on another phone', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(4500);
    const otherApp = await startLogApp();
    await otherApp.restoreFile(await app.exportBackupText());
    expect((await otherApp.readLog())[0].samples).toHaveLength(5);
  });

  it('restoring a backup of the running session does not disturb it', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(2500);
    const backupText = await app.exportBackupText();
    await app.advanceTime(2000);
    getJobValue(await app.restoreFile(backupText));
    await app.advanceTime(2000);
    app.logging.stopRecording();
    expect((await app.readLog())[0].samples.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });
});
