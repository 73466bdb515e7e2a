import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles } from '../../../tests/support/tiltMatchers';

describe('a phone turned in its cradle', () => {
  it.each([
    ['portrait', 'landscape'],
    ['portrait', 'reverseLandscape'],
    ['landscape', 'reverseLandscape'],
  ] as const)('reads true after a turn from %s to %s', async (orientation, nextOrientation) => {
    const app = await startTiltHarness({ mount: { orientation, reclineDeg: 25 } });
    await app.movePhone({ orientation: nextOrientation });
    await app.moveVehicle({ pitchDeg: 10, rollDeg: 15 });
    expect(app.getReading()).toEqual(matchAngles(10, 15));
  });

  it('keeps its calibration until it has rested for 1 s', async () => {
    const app = await startTiltHarness();
    app.simulator.setMount({ orientation: 'landscape' });
    await app.advanceTime(1400);
    expect(app.getCalibration().screenOrientation).toBe('portrait');
  });

  it('suggests Set level until the driver sets level', async () => {
    const app = await startTiltHarness();
    await app.movePhone({ orientation: 'landscape' });
    expect(app.getNoticeIds()).toEqual(['phoneTurned']);
    await app.setLevel();
    expect(app.getNoticeIds()).toEqual([]);
  });

  it('keeps the extremes from before the turn, and drops those of the turn', async () => {
    const app = await startTiltHarness({ settings: { mode: 'accel' } });
    await app.moveVehicle({ rollDeg: 15 });
    await app.moveVehicle({ rollDeg: 0 });
    await app.movePhone({ orientation: 'landscape' });
    expect(app.stores.extremes.getState().maxRoll).toBe(15);
  });

  it('asks for Set level if vibration keeps crossing the limit of a lean', async () => {
    const app = await startTiltHarness({
      mount: { reclineDeg: 39 },
      settings: { mode: 'accel' },
      controls: { vibrationMps2: 1.5 },
    });
    await app.movePhone({ orientation: 'landscape' });
    expect(app.getNoticeIds()).toEqual(['screenTurned']);
  });

  it('moves the default zero if there is no calibration', async () => {
    const app = await startTiltHarness({
      mount: { reclineDeg: 30 },
      settings: { calibration: null },
    });
    await app.movePhone({ orientation: 'landscape' });
    expect(app.getReading()).toEqual(matchAngles(-30, 0));
  });
});

describe('a screen that the system rotates during a lean', () => {
  it.each([
    ['an upright mount', {}],
    ['a reclined mount', { mount: { reclineDeg: 60 } }],
    ['a flat mount', { mount: { reclineDeg: 90 } }],
    ['an uncalibrated mount', { settings: { calibration: null } }],
  ])('does not re-zero a 65° lean in %s', async (_mount, options) => {
    const app = await startTiltHarness(options);
    app.services.screenRotation.setOrientation('landscape');
    await app.moveVehicle({ rollDeg: 65 });
    expect(app.getReading()).toEqual(matchAngles(0, 65));
  });

  it.each([
    [45, { rollDeg: 64 }],
    [60, { rollDeg: 55 }],
    [60, { rollDeg: 25, pitchDeg: -25 }],
  ])('does not re-zero an uncalibrated mount reclined by %d° at %j', async (reclineDeg, pose) => {
    const app = await startTiltHarness({ mount: { reclineDeg }, settings: { calibration: null } });
    app.services.screenRotation.setOrientation('landscape');
    await app.moveVehicle(pose);
    expect(app.stores.tilt.getState().uncalibratedOrientation).toBe('portrait');
  });
});

describe('a vehicle that comes to rest on its side', () => {
  it('keeps its zero while the screen is locked', async () => {
    const app = await startTiltHarness({ settings: { orientationLock: 'portrait' } });
    await app.moveVehicle({ rollDeg: 88 });
    expect(app.getReading()).toEqual(matchAngles(0, 88));
  });

  it('reads true again once it is righted, although the rotated screen re-zeroed it', async () => {
    const app = await startTiltHarness();
    app.services.screenRotation.setOrientation('landscape');
    await app.moveVehicle({ rollDeg: 88 });
    expect(app.getCalibration().screenOrientation).toBe('landscape');

    app.services.screenRotation.setOrientation('portrait');
    await app.moveVehicle({ rollDeg: 12, pitchDeg: 5 });
    expect(app.getReading()).toEqual(matchAngles(5, 12));
  });
});

// Gravity cannot reveal a turn of a flat phone.
describe.each([
  ['calibrated', {}],
  ['uncalibrated', { calibration: null, mode: 'flat' }],
] as const)('a rotated screen on a flat, %s phone', (_state, settings) => {
  async function startWithRotatedScreen() {
    const app = await startTiltHarness({ mount: { reclineDeg: 90 }, settings });
    app.services.screenRotation.setOrientation('landscape');
    await app.advanceTime(1100);
    return app;
  }

  it('does not swap pitch and roll', async () => {
    const app = await startWithRotatedScreen();
    await app.moveVehicle({ rollDeg: 20 });
    expect(app.getReading()).toEqual(matchAngles(0, 20));
  });

  it('asks whether the phone was turned, until the screen rotates back', async () => {
    const app = await startWithRotatedScreen();
    expect(app.getNoticeIds()).toEqual(['screenTurned']);
    app.services.screenRotation.setOrientation('portrait');
    expect(app.getNoticeIds()).toEqual([]);
  });
});
