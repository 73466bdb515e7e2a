import { PARKED_CONTROLS } from '../../../dev/simulator/simulatorControls';
import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles } from '../../../tests/support/tiltMatchers';
import { TILT_MODES } from '../tilt/tiltState';

const UNCALIBRATED = { mount: { reclineDeg: 30 }, settings: { calibration: null } };

describe('Set level', () => {
  it('stores a zero that survives a restart', async () => {
    const app = await startTiltHarness(UNCALIBRATED);
    await app.setLevel();
    app.dispose();
    const { mount } = app.simulator.controls.getState();
    const restartedApp = await startHeadlessApp({ services: app.services, controls: { mount } });
    await restartedApp.advanceTime(100);
    expect(restartedApp.stores.tilt.getState().reading).toEqual(matchAngles(0, 0));
  });

  it('reports half of its progress after 1 s', async () => {
    const app = await startTiltHarness(UNCALIBRATED);
    const onProgress = jest.fn();
    void app.controllers.tilt.setLevel(onProgress);
    await app.advanceTime(1020);
    expect(onProgress).toHaveBeenLastCalledWith(0.5);
  });

  it('accepts the vibration of an idling engine', async () => {
    const app = await startTiltHarness({ ...UNCALIBRATED, controls: { vibrationMps2: 1.5 } });
    expect(await app.setLevel()).toBe('saved');
  });

  it('refuses a vehicle that is driving smoothly', async () => {
    const pose = { ...PARKED_CONTROLS.pose, speedMps: 10 };
    const app = await startTiltHarness({ ...UNCALIBRATED, controls: { pose } });
    expect(await app.setLevel()).toBe('driving');
  });

  it.each([
    ['the phone moves', 'moved', (app) => app.simulator.setMount({ reclineDeg: 5 })],
    [
      'the sensor stalls',
      'noReading',
      (app) => app.simulator.controls.setState({ isMotionStalled: true }),
    ],
    [
      'the app enters the background',
      'noReading',
      (app) => app.services.lifecycle.setState('background'),
    ],
    ['it is canceled', 'canceled', (app) => app.controllers.tilt.cancelMeasurement()],
  ])('keeps the old calibration if %s', async (_event, expectedOutcome, interruptMeasurement) => {
    const app = await startTiltHarness();
    const calibration = app.getCalibration();
    const outcome = app.controllers.tilt.setLevel();
    await app.advanceTime(1000);
    interruptMeasurement(app);
    expect(await app.completeMeasurement(outcome)).toBe(expectedOutcome);
    expect(app.getCalibration()).toBe(calibration);
  });

  it('resets extremes that were measured from a wrong zero', async () => {
    const app = await startTiltHarness({ ...UNCALIBRATED, mount: { reclineDeg: 15 } });
    expect(app.stores.extremes.getState().minPitch).toBe(-15);
    await app.setLevel();
    expect(app.stores.extremes.getState().minPitch).toBe(0);
  });

  it('keeps the extremes if zero hardly moves', async () => {
    const app = await startTiltHarness();
    app.stores.extremes.setState({ maxRoll: 18 });
    await app.movePhone({ reclineDeg: 1 });
    await app.setLevel();
    expect(app.stores.extremes.getState().maxRoll).toBe(18);
  });
});

describe('without a calibration', () => {
  it.each(['portrait', 'landscape', 'reverseLandscape'] as const)(
    'zero is upright in %s',
    async (orientation) => {
      const app = await startTiltHarness({ ...UNCALIBRATED, mount: { orientation } });
      await app.moveVehicle({ pitchDeg: 8, rollDeg: -14 });
      expect(app.getReading()).toEqual(matchAngles(8, -14));
    },
  );

  it('zero is lying flat in flat mode', async () => {
    const app = await startTiltHarness({
      mount: { orientation: 'landscape', reclineDeg: 90 },
      settings: { calibration: null, mode: 'flat' },
    });
    await app.moveVehicle({ pitchDeg: 8, rollDeg: -14 });
    expect(app.getReading()).toEqual(matchAngles(8, -14));
  });
});

describe('a mount yaw set by hand', () => {
  it.each(TILT_MODES)('corrects a phone turned toward the driver in mode %s', async (mode) => {
    const mount = { reclineDeg: mode === 'flat' ? 90 : 20, yawDeg: -20 };
    const app = await startTiltHarness({ mount, settings: { mode } });
    app.controllers.tilt.setMountYaw(-20);
    await app.moveVehicle({ pitchDeg: 20, rollDeg: 25 });
    expect(app.getReading()).toEqual(matchAngles(20, 25));
  });
});
