import fc from 'fast-check';

import { holdRoll } from '../../../tests/support/holdRoll';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { BUILT_IN_SOUND_IDS } from '../../services/AlarmPlayer';
import { updateAlarmConfig, updateAlarmSettings } from './alarmSettingsUpdates';

/** Beyond every danger limit that an event sets. */
const DANGER_ROLL_DEG = 42;

/** Each event has the values that it can take, and a function that applies one to the app. */
const EVENTS = {
  roll: [[0, 22, 35, -35, 60], (app, rollDeg) => app.simulator.setPose({ rollDeg })],
  mode: [['accel', 'noGravity', 'fusion'], (app, mode) => app.stores.settings.setState({ mode })],
  invertRoll: [[true, false], (app, invertRoll) => app.stores.settings.setState({ invertRoll })],
  mountYaw: [[0], (app, yawDeg) => app.controllers.tilt.setMountYaw(yawDeg)],
  tilt: [
    ['resetCalibration', 'resetExtremes', 'measureGravity'],
    (app, action) => void app.controllers.tilt[action](),
  ],
  dangerLimit: [
    [25, 40],
    (app, dangerDeg) => updateAlarmConfig(app.stores.settings, 'rollDriver', { dangerDeg }),
  ],
  delay: [[0, 2], (app, delaySec) => updateAlarmSettings(app.stores.settings, { delaySec })],
  sound: [
    [...BUILT_IN_SOUND_IDS, 'custom'],
    (app, soundId) => updateAlarmSettings(app.stores.settings, { soundId }),
  ],
  playbackFailure: [[null], (app) => app.services.alarmPlayer.failPlayback()],
  alarms: [['muteAlarm', 'startPreview'], (app, action) => app.controllers.alarms[action]()],
  logging: [
    ['startRecording', 'stopRecording'],
    (app, action) => app.controllers.logging[action](),
  ],
  trip: [['startTrip', 'pauseTrip'], (app, action) => app.controllers.trip[action]()],
  lifecycle: [
    ['active', 'inactive', 'background'],
    (app, state) => app.services.lifecycle.setState(state),
  ],
  screen: [
    ['gauge', 'other'],
    (app, focusedScreen) => app.stores.monitoring.setState({ focusedScreen }),
  ],
  stall: [
    [true, false],
    (app, isMotionStalled) => app.simulator.controls.setState({ isMotionStalled }),
  ],
  permission: [
    ['precise', 'denied'],
    (app, permission) => (app.services.location.permission = permission),
  ],
  clock: [[-3_600_000, 3_600_000], (app, offsetMs) => app.services.clock.shiftEpoch(offsetMs)],
};

const eventSequences = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([name, [values]]) =>
      fc.record({
        name: fc.constant(name),
        value: fc.constantFrom(...values),
        durationMs: fc.constantFrom(0, 60, 600, 1500),
      }),
    ),
  ),
  { minLength: 4, maxLength: 14 },
);

/** Applies `events` during an alarm, and returns to a level vehicle with the gauge on screen. */
async function startAfterEvents(events) {
  const app = await startTiltHarness();
  await holdRoll(app, 35, 1000);
  for (const { name, value, durationMs } of events) {
    const [, applyEvent] = EVENTS[name];
    applyEvent(app, value);
    await app.advanceTime(durationMs);
  }
  app.services.lifecycle.setState('active');
  app.stores.monitoring.setState({ focusedScreen: 'gauge' });
  app.simulator.controls.setState({ isMotionStalled: false });
  app.controllers.alarms.stopPreview();
  await holdRoll(app, 0, 1500);
  return app;
}

function assertAfterEvents(checkApp) {
  return fc.assert(
    fc.asyncProperty(eventSequences, async (events) => {
      const app = await startAfterEvents(events);
      await checkApp(app);
      app.dispose();
    }),
    { numRuns: 10 },
  );
}

describe('after any sequence of events during an alarm', () => {
  it('a level vehicle has no sound and no vibration', () =>
    assertAfterEvents(({ services }) => {
      expect(services.alarmPlayer.getPlayingSources()).toEqual([]);
      expect(services.haptics.isVibrating).toBe(false);
    }));

  it('the next danger plays one sound and vibrates', () =>
    assertAfterEvents(async (app) => {
      await holdRoll(app, DANGER_ROLL_DEG, 3000);
      expect(app.services.alarmPlayer.getPlayingSources()).toHaveLength(1);
      expect(app.services.haptics.isVibrating).toBe(true);
    }));

  it('the next lean reads true', () =>
    assertAfterEvents(async (app) => {
      await holdRoll(app, DANGER_ROLL_DEG, 2000);
      expect(Math.abs(app.getReading().rollDeg)).toBeCloseTo(DANGER_ROLL_DEG, 0);
    }));

  it('disposal leaves no timer or accelerometer listener', () =>
    assertAfterEvents(async (app) => {
      app.dispose();
      await app.advanceTime(0);
      expect(app.services.clock.getTimerCount()).toBe(0);
      expect(app.services.motion.accelerometer.getListenerCount()).toBe(0);
    }));
});
