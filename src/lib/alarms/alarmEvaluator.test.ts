import { startAlarmHarness } from '../../../tests/support/startAlarmHarness';
import { updateAlarmConfig, updateAlarmSettings } from './alarmSettingsUpdates';

// The default roll limits are 20° and 25°.
const SAFE_ROLL = { rollDeg: 19 };
const WARNING_ROLL = { rollDeg: 22 };
const DANGER_ROLL = { rollDeg: 35 };
const OPPOSITE_DANGER_ROLL = { rollDeg: -35 };
const DELAY_MS = 2000;

function startDelayedHarness() {
  return startAlarmHarness({ delaySec: DELAY_MS / 1000 });
}

async function startSoundingAlarm() {
  const app = await startDelayedHarness();
  app.holdReading(DANGER_ROLL, DELAY_MS);
  expect(app.getSound()).toBe('playing');
  return app;
}

describe('the delay', () => {
  it('restarts when the angle leaves danger', async () => {
    const app = await startDelayedHarness();
    app.holdReading(DANGER_ROLL, DELAY_MS - 50);
    app.emitReading(WARNING_ROLL);
    app.holdReading(DANGER_ROLL, DELAY_MS - 50);
    expect(app.getSound()).toBe('silent');
  });

  it('does not apply to the indicator', async () => {
    const app = await startDelayedHarness();
    app.emitReading({ rollDeg: 35, pitchDeg: -26 });
    expect(app.getLevels()).toEqual({ roll: 'danger', pitch: 'warning' });
  });

  it('continues through a swing to the opposite danger', async () => {
    const app = await startDelayedHarness();
    app.holdReading(DANGER_ROLL, DELAY_MS / 2);
    app.holdReading(OPPOSITE_DANGER_ROLL, DELAY_MS / 2);
    expect(app.getSound()).toBe('playing');
  });

  it('ends in a sound when the sensor stalls in danger', async () => {
    const app = await startDelayedHarness();
    app.emitReading(DANGER_ROLL);
    app.stallSensor();
    app.clock.advanceTime(DELAY_MS);
    expect(app.getSound()).toBe('playing');
  });

  it('ends in a sound during a stall although its timer fires early', async () => {
    const app = await startDelayedHarness();
    const { startTimeout } = app.clock;
    jest
      .spyOn(app.clock, 'startTimeout')
      .mockImplementationOnce((callback, delayMs) => startTimeout(callback, delayMs - 1));
    app.emitReading(DANGER_ROLL);
    app.stallSensor();
    app.clock.advanceTime(DELAY_MS);
    expect(app.getSound()).toBe('playing');
  });

  it('ends at once when it is set below the time already spent in danger', async () => {
    const app = await startDelayedHarness();
    app.holdReading(DANGER_ROLL, 1000);
    updateAlarmSettings(app.stores.settings, { delaySec: 0.5 });
    expect(app.getSound()).toBe('playing');
  });
});

describe('a sounding alarm', () => {
  it('continues with a yellow indicator between danger and warning', async () => {
    const app = await startSoundingAlarm();
    app.holdReading(WARNING_ROLL, 5000);
    expect([app.getLevels().roll, app.getSound()]).toEqual(['warning', 'playing']);
  });

  it('continues without a gap through a swing to the opposite danger', async () => {
    const app = await startSoundingAlarm();
    app.emitReading(OPPOSITE_DANGER_ROLL);
    expect(app.getSound()).toBe('playing');
  });

  it('continues with a red indicator while the sensor is stalled', async () => {
    const app = await startSoundingAlarm();
    app.stallSensor();
    app.clock.advanceTime(60_000);
    expect([app.getLevels().roll, app.getSound()]).toEqual(['danger', 'playing']);
  });

  it('stops when its axis is switched off during a stall', async () => {
    const app = await startSoundingAlarm();
    app.stallSensor();
    updateAlarmSettings(app.stores.settings, { rollEnabled: false });
    expect(app.getSound()).toBe('silent');
  });

  it('stops when its warning limit is raised above the angle', async () => {
    const app = await startSoundingAlarm();
    updateAlarmConfig(app.stores.settings, 'rollDriver', { warningDeg: 40, dangerDeg: 45 });
    expect(app.getSound()).toBe('silent');
  });

  it('keeps only its indicator on a screen without monitoring', async () => {
    const app = await startSoundingAlarm();
    app.stores.monitoring.setState({ focusedScreen: 'other' });
    expect([app.getLevels().roll, app.getSound()]).toEqual(['danger', 'silent']);
  });

  it('stops in the background', async () => {
    const app = await startSoundingAlarm();
    app.lifecycle.setState('background');
    expect(app.getSound()).toBe('silent');
  });

  it('does not restart from the reading before the background', async () => {
    const app = await startSoundingAlarm();
    app.lifecycle.setState('background');
    app.stallSensor();
    app.lifecycle.setState('active');
    app.clock.advanceTime(DELAY_MS);
    expect(app.getSound()).toBe('silent');
  });
});

describe('Mute', () => {
  async function startMutedAlarm() {
    const app = await startSoundingAlarm();
    app.alarms.muteAlarm();
    return app;
  }

  it('holds through a dip to warning and back to danger', async () => {
    const app = await startMutedAlarm();
    app.emitReading(WARNING_ROLL);
    app.holdReading(DANGER_ROLL, DELAY_MS);
    expect(app.getSound()).toBe('muted');
  });

  it('ends below warning', async () => {
    const app = await startMutedAlarm();
    app.emitReading(SAFE_ROLL);
    expect(app.getSound()).toBe('silent');
  });

  it('works while the sensor is stalled', async () => {
    const app = await startSoundingAlarm();
    app.stallSensor();
    app.alarms.muteAlarm();
    expect(app.getSound()).toBe('muted');
  });

  it('does not cover an axis that is still in its delay', async () => {
    const app = await startSoundingAlarm();
    app.emitReading({ ...DANGER_ROLL, pitchDeg: 40 });
    app.alarms.muteAlarm();
    app.holdReading({ ...DANGER_ROLL, pitchDeg: 40 }, DELAY_MS);
    expect(app.getSound()).toBe('playing');
  });

  it('does not cover the opposite side', async () => {
    const app = await startMutedAlarm();
    app.holdReading(OPPOSITE_DANGER_ROLL, DELAY_MS);
    expect(app.getSound()).toBe('playing');
  });

  it('holds when the roll of an inverted vehicle wraps at 180°', async () => {
    const app = await startMutedAlarm();
    app.emitReading({ rollDeg: 179 });
    app.holdReading({ rollDeg: -179 }, DELAY_MS);
    expect(app.getSound()).toBe('muted');
  });

  it('holds across a visit to a screen without monitoring', async () => {
    const app = await startMutedAlarm();
    app.stores.monitoring.setState({ focusedScreen: 'other' });
    app.stores.monitoring.setState({ focusedScreen: 'gauge' });
    app.holdReading(DANGER_ROLL, DELAY_MS);
    expect(app.getSound()).toBe('muted');
  });

  it('does not hold across the background', async () => {
    const app = await startMutedAlarm();
    app.lifecycle.setState('background');
    app.lifecycle.setState('active');
    app.holdReading(DANGER_ROLL, DELAY_MS);
    expect(app.getSound()).toBe('playing');
  });
});
