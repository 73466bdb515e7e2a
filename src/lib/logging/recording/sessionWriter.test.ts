import { startLogApp, startRecordingApp } from '../../../../tests/support/startLogApp';

/** Ends the app without a stop, and returns the newest session of the next launch. */
async function killAndRead(app) {
  app.killProcess();
  const relaunchedApp = await startLogApp({ services: app.services });
  return (await relaunchedApp.readLog())[0];
}

function isRecording(app) {
  return app.stores.logging.getState().recording !== null;
}

describe('a killed app', () => {
  it.each([6900, 7900, 8900])('loses at most 5 s when killed at %d ms', async (durationMs) => {
    const app = await startRecordingApp();
    await app.advanceTime(durationMs);
    const { session, samples } = await killAndRead(app);
    expect(session.startedAtMs + durationMs - samples.at(-1).timeMs).toBeLessThanOrEqual(5000);
  });

  it('leaves a session that ends at its last sample', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(8000);
    const { session, samples } = await killAndRead(app);
    expect(session).toMatchObject({
      endedAtMs: samples.at(-1).timeMs,
      sampleCount: samples.length,
    });
  });

  it('keeps the episode that was still open', async () => {
    const app = await startRecordingApp({ settings: { logIntervalSec: 60 } });
    app.simulator.setPose({ rollDeg: -40 });
    await app.advanceTime(4000);
    expect((await killAndRead(app)).episodes).toMatchObject([
      { level: 'danger', rollDeg: expect.closeTo(-40, 0) },
    ]);
  });

  it.each(['inactive', 'background'])('loses nothing once it is %s', async (state) => {
    const app = await startRecordingApp();
    await app.advanceTime(2500);
    app.services.lifecycle.setState(state);
    await app.advanceTime(0);
    expect((await killAndRead(app)).samples).toHaveLength(3);
  });
});

describe('a disposed runtime', () => {
  it('saves the samples since the last write', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(2500);
    app.dispose();
    await app.advanceTime(0);
    const relaunchedApp = await startLogApp({ services: app.services });
    expect((await relaunchedApp.readLog())[0].samples).toHaveLength(3);
  });
});

describe('overlapping writes', () => {
  it('save each sample once', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(2500);
    app.services.lifecycle.setState('inactive');
    app.logging.stopRecording();
    expect((await app.readLog())[0].samples.map(({ id }) => id)).toEqual([1, 2, 3]);
    expect(app.getNoticeTitles()).toEqual([]);
  });
});

describe('full storage', () => {
  async function recordUntilFull() {
    const app = await startRecordingApp();
    await app.services.databaseFile.setFreePageCount(0);
    await app.advanceTime(150_000);
    return app;
  }

  it('stops logging with a message and keeps what was written', async () => {
    const app = await recordUntilFull();
    expect(isRecording(app)).toBe(false);
    expect(app.getNoticeTitles()).toEqual(['Storage full: logging stopped']);
    const [{ session, samples }] = await app.readLog();
    expect(samples.length).toBeGreaterThan(30);
    expect(session).toMatchObject({
      endedAtMs: samples.at(-1).timeMs,
      sampleCount: samples.length,
    });
  });

  it('loses nothing if space is freed at once', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(2500);
    app.services.databaseFile.faults.isFull = true;
    await app.advanceTime(2000);
    app.services.databaseFile.faults.isFull = false;
    await app.advanceTime(2000);
    app.logging.stopRecording();
    expect((await app.readLog())[0].samples).toHaveLength(7);
  });

  it('reports a failure of the last write', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(1000);
    app.services.databaseFile.faults.isFull = true;
    app.logging.stopRecording();
    await app.advanceTime(0);
    expect(app.getNoticeTitles()).toEqual(['Storage full: logging stopped']);
  });
});

describe('a recording that cannot start', () => {
  async function startWithFault(faultName) {
    const app = await startLogApp();
    app.services.databaseFile.faults[faultName] = true;
    app.logging.startRecording();
    await app.advanceTime(0);
    return app;
  }

  it.each([
    ['isFull', 'Storage full: cannot record'],
    ['failsToOpen', 'Cannot record'],
  ])('says so at once when the database %s', async (faultName, title) => {
    const app = await startWithFault(faultName);
    expect(isRecording(app)).toBe(false);
    expect(app.getNoticeTitles()).toEqual([title]);
  });

  it('starts and clears the message once the fault is gone', async () => {
    const app = await startWithFault('isFull');
    app.services.databaseFile.faults.isFull = false;
    app.logging.startRecording();
    await app.advanceTime(4000);
    expect(isRecording(app)).toBe(true);
    expect(app.getNoticeTitles()).toEqual([]);
  });
});
