import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles } from '../../../tests/support/tiltMatchers';

async function startWithSilentDeviceMotion(settings = {}) {
  const app = await startTiltHarness({ settings });
  const emitSpy = jest.spyOn(app.services.motion.deviceMotion, 'emit').mockReturnValue();
  await app.advanceTime(1500);
  return {
    ...app,
    async resumeDeviceMotion() {
      emitSpy.mockRestore();
      await app.advanceTime(100);
    },
  };
}

describe('when only device motion stops', () => {
  it.each([{}, { motionCorrection: false }, { mode: 'noGravity' }])(
    'the accelerometer gives the reading with the settings %j',
    async (settings) => {
      const app = await startWithSilentDeviceMotion(settings);
      await app.moveVehicle({ pitchDeg: 5, rollDeg: 30 });
      expect(app.getReading()).toEqual(matchAngles(5, 30));
    },
  );

  it('the alarm still sounds', async () => {
    const app = await startWithSilentDeviceMotion();
    await app.moveVehicle({ rollDeg: 30 });
    expect(app.stores.alarms.getState().sound).toBe('playing');
  });

  it('a notice shows until it resumes', async () => {
    const app = await startWithSilentDeviceMotion();
    expect(app.getNoticeIds()).toEqual(['sensorFallback']);
    await app.resumeDeviceMotion();
    expect(app.getNoticeIds()).toEqual([]);
  });

  it('the accelerometer is unsubscribed once it resumes', async () => {
    const app = await startWithSilentDeviceMotion({ motionCorrection: false });
    await app.resumeDeviceMotion();
    expect(app.services.motion.accelerometer.getListenerCount()).toBe(0);
  });

  it('the accelerometer is unsubscribed in the background', async () => {
    const app = await startWithSilentDeviceMotion();
    app.services.lifecycle.setState('background');
    expect(app.services.motion.accelerometer.getListenerCount()).toBe(0);
  });

  it('a later stall of the accelerometer clears the reading', async () => {
    const app = await startWithSilentDeviceMotion();
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(1000);
    expect(app.stores.tilt.getState()).toMatchObject({ status: 'stalled', reading: null });
  });
});
