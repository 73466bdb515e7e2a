import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles, matchVector } from '../../../tests/support/tiltMatchers';

function countSensorListeners({ services: { motion } }) {
  const { accelerometer, gyroscope, deviceMotion } = motion;
  return (
    accelerometer.getListenerCount() +
    gyroscope.getListenerCount() +
    deviceMotion.getListenerCount()
  );
}

async function startWithSensors(availability) {
  const services = createFakeServices();
  services.motion.availability = availability;
  return startTiltHarness({ services });
}

describe('readings', () => {
  it.each(['accel', 'fusion'] as const)('arrive 20 times a second in mode %s', async (mode) => {
    const app = await startTiltHarness({ settings: { mode } });
    const listener = jest.fn();
    app.stores.tilt.subscribe(listener);
    await app.advanceTime(5000);
    expect(listener).toHaveBeenCalledTimes(100);
  });

  it.each([
    [{ driverSide: 'left', invertRoll: false }, 10],
    [{ driverSide: 'left', invertRoll: true }, -10],
    [{ driverSide: 'right', invertRoll: false }, -10],
    [{ driverSide: 'right', invertRoll: true }, 10],
  ] as const)('with %j show a 10° lean to the left as %d°', async (settings, expectedRollDeg) => {
    const app = await startTiltHarness({ settings });
    await app.moveVehicle({ pitchDeg: 5, rollDeg: 10 });
    expect(app.getReading()).toEqual(matchAngles(5, expectedRollDeg));
  });

  it('come with up and forward in device axes, for the compass', async () => {
    const app = await startTiltHarness({ mount: { orientation: 'landscape' } });
    expect(app.stores.tilt.getState().deviceVectors).toEqual({
      up: matchVector([1, 0, 0]),
      vehicleForward: matchVector([0, 0, -1]),
    });
  });

  it('come from the new sensor alone after a change of mode', async () => {
    const app = await startTiltHarness();
    app.stores.settings.setState({ mode: 'accel' });
    expect(countSensorListeners(app)).toBe(1);
  });
});

describe('missing sensors', () => {
  it('fall back on the accelerometer', async () => {
    const app = await startWithSensors({
      accelerometer: true,
      gyroscope: false,
      deviceMotion: false,
    });
    expect(app.stores.tilt.getState()).toMatchObject({ status: 'live', activeMode: 'accel' });
  });

  it('make tilt unavailable if the accelerometer is missing too', async () => {
    const app = await startWithSensors({
      accelerometer: false,
      gyroscope: false,
      deviceMotion: false,
    });
    await app.advanceTime(2000);
    expect(app.stores.tilt.getState()).toMatchObject({ status: 'unavailable', reading: null });
  });
});

describe('a stalled sensor', () => {
  async function startStalledApp(stallDurationMs = 1000) {
    const app = await startTiltHarness();
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(stallDurationMs);
    return app;
  }

  it('keeps the reading for less than 1 s', async () => {
    const app = await startStalledApp(900);
    expect(app.stores.tilt.getState().status).toBe('live');
  });

  it('clears the reading after 1 s', async () => {
    const app = await startStalledApp();
    expect(app.stores.tilt.getState()).toMatchObject({ status: 'stalled', reading: null });
  });

  it('is detected if no sample ever arrives', async () => {
    const app = await startTiltHarness({ controls: { isMotionStalled: true } });
    await app.advanceTime(1000);
    expect(app.stores.tilt.getState().status).toBe('stalled');
  });

  it('shows a notice until samples return', async () => {
    const app = await startStalledApp();
    expect(app.getNoticeIds()).toEqual(['sensorStalled']);
    app.simulator.controls.setState({ isMotionStalled: false });
    await app.advanceTime(20);
    expect(app.getNoticeIds()).toEqual([]);
  });

  it('resumes at the current angles, without smoothing from the old ones', async () => {
    const app = await startStalledApp();
    await app.moveVehicle({ rollDeg: 30 });
    app.simulator.controls.setState({ isMotionStalled: false });
    await app.advanceTime(20);
    expect(app.getReading()).toEqual(matchAngles(0, 30));
  });
});

describe('the app lifecycle', () => {
  it('clears the reading in the background, without reporting a stall', async () => {
    const app = await startTiltHarness();
    app.services.lifecycle.setState('background');
    await app.advanceTime(2000);
    expect(app.stores.tilt.getState()).toMatchObject({ status: 'starting', reading: null });
  });

  it('unsubscribes from the sensors in the background', async () => {
    const app = await startTiltHarness();
    app.services.lifecycle.setState('background');
    expect(countSensorListeners(app)).toBe(0);
  });

  it('resumes at the current angles after the background', async () => {
    const app = await startTiltHarness();
    app.services.lifecycle.setState('background');
    await app.moveVehicle({ rollDeg: 30 });
    app.services.lifecycle.setState('active');
    await app.advanceTime(20);
    expect(app.getReading()).toEqual(matchAngles(0, 30));
  });

  it('keeps reading while system UI covers the app', async () => {
    const app = await startTiltHarness();
    app.services.lifecycle.setState('inactive');
    await app.moveVehicle({ rollDeg: 12 });
    expect(app.getReading()).toEqual(matchAngles(0, 12));
  });

  it('leaves no listener or timer after disposal during a measurement', async () => {
    const app = await startTiltHarness();
    void app.controllers.tilt.setLevel();
    app.dispose();
    expect(countSensorListeners(app)).toBe(0);
    expect(app.services.screenRotation.getListenerCount()).toBe(0);
    expect(app.services.clock.getTimerCount()).toBe(0);
  });
});
