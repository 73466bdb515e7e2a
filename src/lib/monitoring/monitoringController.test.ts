import { startAlarmHarness, type AlarmHarness } from '../../../tests/support/startAlarmHarness';

const RECORDING = { sessionId: 'session-1', elapsedMs: 0 };
const HANDHELD_READING = { pitchDeg: -50 };

function isMonitoring(app: AlarmHarness) {
  return app.stores.monitoring.getState().isMonitoring;
}

function runInBackground(app: AlarmHarness, durationMs: number) {
  app.lifecycle.setState('background');
  app.stores.tilt.setState({ status: 'starting', reading: null });
  // The monotonic clock of a sleeping phone does not advance.
  app.clock.shiftEpoch(durationMs);
  app.lifecycle.setState('active');
}

describe('monitoring', () => {
  it.each([
    ['gauge', true],
    ['trip', true],
    ['leveling', false],
    ['other', false],
  ] as const)('on the %s screen is %s', async (focusedScreen, expected) => {
    const app = await startAlarmHarness();
    app.stores.monitoring.setState({ focusedScreen });
    expect(isMonitoring(app)).toBe(expected);
  });

  it('stays off after a launch beyond a danger limit', async () => {
    const app = await startAlarmHarness({}, HANDHELD_READING);
    expect(isMonitoring(app)).toBe(false);
  });

  it('starts at the first reading under the danger limits', async () => {
    const app = await startAlarmHarness({}, HANDHELD_READING);
    app.emitReading({ pitchDeg: -29 });
    app.emitReading(HANDHELD_READING);
    expect(isMonitoring(app)).toBe(true);
  });

  it.each([
    [299_000, true],
    [300_000, false],
  ])('beyond a danger limit after %d ms in the background is %s', async (durationMs, expected) => {
    const app = await startAlarmHarness();
    runInBackground(app, durationMs);
    app.emitReading(HANDHELD_READING);
    expect(isMonitoring(app)).toBe(expected);
  });

  it('is on for any screen and reading while recording', async () => {
    const app = await startAlarmHarness({}, HANDHELD_READING);
    app.stores.monitoring.setState({ focusedScreen: 'other' });
    app.stores.logging.setState({ recording: RECORDING });
    expect(isMonitoring(app)).toBe(true);
  });

  it.each([
    ['running', true],
    ['paused', false],
  ] as const)('on another screen with the trip %s is %s', async (state, expected) => {
    const app = await startAlarmHarness({}, HANDHELD_READING);
    app.stores.monitoring.setState({ focusedScreen: 'other' });
    app.stores.trip.setState({ state });
    expect(isMonitoring(app)).toBe(expected);
  });

  it.each([
    ['inactive', true],
    ['background', false],
  ] as const)('in the lifecycle state %s is %s', async (state, expected) => {
    const app = await startAlarmHarness();
    app.lifecycle.setState(state);
    expect(isMonitoring(app)).toBe(expected);
  });
});

describe('the notice after time in the background', () => {
  it.each([
    [45_000, 'Alarms paused for 45 s'],
    [59_600, 'Alarms paused for 1 min'],
    [125_000, 'Alarms paused for 2 min 5 s'],
    [4_325_000, 'Alarms paused for 1 h 12 min'],
  ])('reports %d ms during a trip as "%s"', async (durationMs, title) => {
    const app = await startAlarmHarness();
    app.stores.trip.setState({ state: 'running' });
    runInBackground(app, durationMs);
    expect(app.getNotices()).toMatchObject([{ title }]);
  });

  it('reports the pause although the clock was set back during it', async () => {
    const app = await startAlarmHarness();
    app.stores.trip.setState({ state: 'running' });
    app.lifecycle.setState('background');
    app.clock.advanceTime(30_000);
    app.clock.shiftEpoch(-3_600_000);
    app.lifecycle.setState('active');
    expect(app.getNotices()).toMatchObject([{ title: 'Alarms paused for 30 s' }]);
  });

  it('names logging during a recording', async () => {
    const app = await startAlarmHarness();
    app.stores.logging.setState({ recording: RECORDING });
    runInBackground(app, 30_000);
    expect(app.getNotices()[0]?.message).toContain('Alarms and logging were paused for 30 s');
  });

  it('is not shown without a recording or a trip', async () => {
    const app = await startAlarmHarness();
    runInBackground(app, 30_000);
    expect(app.getNotices()).toEqual([]);
  });

  it('is not shown for less than two seconds', async () => {
    const app = await startAlarmHarness();
    app.stores.trip.setState({ state: 'running' });
    runInBackground(app, 1999);
    expect(app.getNotices()).toEqual([]);
  });
});
