import { holdRoll } from '../../../../tests/support/holdRoll';
import { startLogApp, startRecordingApp } from '../../../../tests/support/startLogApp';

async function stopAndRead(app) {
  app.logging.stopRecording();
  const [records] = await app.readLog();
  const offsetsMs = records.samples.map(({ timeMs }) => timeMs - records.session.startedAtMs);
  return { ...records, offsetsMs };
}

describe('sampling', () => {
  it('logs one sample per interval, starting at once', async () => {
    const app = await startRecordingApp({ settings: { logIntervalSec: 5 } });
    await app.advanceTime(16_000);
    expect((await stopAndRead(app)).offsetsMs).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('logs the angles, grade, position, elevation and heading', async () => {
    const pose = { pitchDeg: 10, rollDeg: -5, headingDeg: 90, speedMps: 2 };
    const app = await startRecordingApp({ settings: { mode: 'accel' }, controls: { pose } });
    await app.advanceTime(500);
    expect((await stopAndRead(app)).samples[0]).toMatchObject({
      pitchDeg: 10,
      rollDeg: -5,
      gradePct: 17.6,
      lat: expect.closeTo(38.5733, 3),
      lon: expect.closeTo(-109.5219, 3),
      elevationM: expect.closeTo(1432, -1),
      headingDeg: 90,
    });
  });

  it('logs null position fields without a fix', async () => {
    const app = await startRecordingApp({ controls: { gpsSignal: 'none' } });
    await app.advanceTime(500);
    const { session, samples } = await stopAndRead(app);
    expect(samples[0]).toMatchObject({ lat: null, lon: null, elevationM: null, headingDeg: null });
    expect(session.distanceM).toBeNull();
  });

  it('logs nothing while the sensor is stalled', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(1500);
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(5000);
    expect((await stopAndRead(app)).offsetsMs).toEqual([0, 1000]);
  });

  it('does not log the old position after the background', async () => {
    const app = await startRecordingApp();
    app.services.lifecycle.setState('background');
    app.simulator.controls.setState({ gpsSignal: 'none' });
    app.services.clock.shiftEpoch(600_000);
    app.services.lifecycle.setState('active');
    await app.advanceTime(500);
    expect((await stopAndRead(app)).samples).toMatchObject([{ lat: null, lon: null }]);
  });

  it('keeps its interval when the setting changes', async () => {
    const app = await startRecordingApp();
    app.stores.settings.setState({ logIntervalSec: 60 });
    await app.advanceTime(2500);
    expect((await stopAndRead(app)).offsetsMs).toEqual([0, 1000, 2000]);
  });
});

describe('time', () => {
  it('publishes the elapsed time every second', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(4500);
    expect(app.stores.logging.getState().recording.elapsedMs).toBe(4000);
  });

  it('ends the session at the time of the stop', async () => {
    const app = await startRecordingApp({ settings: { logIntervalSec: 60 } });
    await app.advanceTime(7300);
    const { session } = await stopAndRead(app);
    expect(session.endedAtMs - session.startedAtMs).toBe(7300);
  });

  it.each([-3_600_000, 3_600_000])('ignores a clock change of %d ms', async (offsetMs) => {
    const app = await startRecordingApp();
    await app.advanceTime(1500);
    app.services.clock.shiftEpoch(offsetMs);
    await app.advanceTime(2000);
    expect((await stopAndRead(app)).offsetsMs).toEqual([0, 1000, 2000, 3000]);
  });
});

describe('between samples', () => {
  async function recordBriefLean() {
    const app = await startRecordingApp({ settings: { logIntervalSec: 60 } });
    await holdRoll(app, 0, 1000);
    await holdRoll(app, 31, 2000);
    await holdRoll(app, 0, 3000);
    return stopAndRead(app);
  }

  it('keeps the true extremes', async () => {
    const { session, samples } = await recordBriefLean();
    expect(samples).toMatchObject([{ rollDeg: 0 }]);
    expect(session.maxRollDeg).toBeCloseTo(31, 0);
  });

  it('keeps the episode with its peak and position', async () => {
    expect((await recordBriefLean()).episodes).toMatchObject([
      { axis: 'roll', level: 'danger', rollDeg: expect.closeTo(31, 0), lat: 38.57331 },
    ]);
  });

  it('measures the distance', async () => {
    const pose = { pitchDeg: 0, rollDeg: 0, headingDeg: 90, speedMps: 5 };
    const app = await startRecordingApp({ settings: { logIntervalSec: 60 }, controls: { pose } });
    await app.advanceTime(11_000);
    expect((await stopAndRead(app)).session.distanceM).toBeCloseTo(50, 0);
  });
});

describe('the record button', () => {
  it('starts one session when pressed twice', async () => {
    const app = await startRecordingApp();
    app.logging.startRecording();
    expect(await app.logging.listSessions()).toHaveLength(1);
  });

  it('keeps both sessions when a new one starts as soon as one stops', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(1500);
    app.logging.stopRecording();
    app.logging.startRecording();
    await app.advanceTime(2500);
    app.logging.stopRecording();
    expect(await app.logging.listSessions()).toMatchObject([
      { sampleCount: 3 },
      { sampleCount: 2 },
    ]);
  });

  it('leaves no timer or listener after the stop', async () => {
    const app = await startLogApp();
    const { clock, lifecycle } = app.services;
    const idleCounts = [clock.getTimerCount(), lifecycle.getListenerCount()];
    app.logging.startRecording();
    app.logging.stopRecording();
    expect([clock.getTimerCount(), lifecycle.getListenerCount()]).toEqual(idleCounts);
  });
});
