import { PARKED_CONTROLS } from '../../../dev/simulator/simulatorControls';
import { holdRoll } from '../../../tests/support/holdRoll';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles } from '../../../tests/support/tiltMatchers';
import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';

const SIDE_ROLL_DEG = 88;
/** The simulator turns the vehicle or the phone at 120°/s. */
const QUARTER_TURN_MS = 740;

async function startAtSpeed(speedMps, options = {}) {
  const app = await startTiltHarness({
    settings: { motionCorrection: false },
    controls: { pose: { ...PARKED_CONTROLS.pose, speedMps } },
    ...options,
  });
  await app.advanceTime(2000);
  return app;
}

/** The vehicle falls onto its side in under 1 s and stops, and the system rotates the screen. */
async function tipVehicle(app) {
  app.simulator.setPose({ speedMps: 0 });
  await holdRoll(app, SIDE_ROLL_DEG, QUARTER_TURN_MS);
  app.services.screenRotation.setOrientation('landscape');
}

function emitShock({ services: { clock, motion } }, sampleCount) {
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const timestampSec = (clock.getMonotonicMs() + sampleIndex + 1) / 1000;
    motion.accelerometer.emit({ timestampSec, vector: [3 * STANDARD_GRAVITY_MPS2, 0, 0] });
  }
}

/** Each scenario leaves one kind of evidence. */
const ROLLOVER_SCENARIOS = {
  async 'from a sustained lean'() {
    const app = await startAtSpeed(0);
    await app.moveVehicle({ rollDeg: 35 });
    await tipVehicle(app);
    return app;
  },
  async 'with an impact'() {
    const app = await startAtSpeed(1);
    await tipVehicle(app);
    emitShock(app, 3);
    return app;
  },
  async 'about another axis than the cradle’s'() {
    const app = await startAtSpeed(0, { mount: { reclineDeg: 15 } });
    await tipVehicle(app);
    return app;
  },
};

describe.each(Object.entries(ROLLOVER_SCENARIOS))(
  'a vehicle that tips over %s',
  (_name, runScenario) => {
    async function startOnSide() {
      const app = await runScenario();
      await app.advanceTime(8000);
      return app;
    }

    it('keeps its reading', async () => {
      expect((await startOnSide()).getReading()).toEqual(matchAngles(0, SIDE_ROLL_DEG));
    });

    it('keeps its alarm', async () => {
      expect((await startOnSide()).stores.alarms.getState().sound).toBe('playing');
    });

    it('keeps its peak', async () => {
      expect((await startOnSide()).stores.extremes.getState().maxRoll).toBe(SIDE_ROLL_DEG);
    });
  },
);

describe('a vehicle on its side', () => {
  async function startOnSide(options = {}) {
    const app = await startAtSpeed(1, options);
    await tipVehicle(app);
    emitShock(app, 3);
    await app.advanceTime(5000);
    return app;
  }

  it.each([{}, { mode: 'accel' }, { mode: 'noGravity' }, { calibration: null }])(
    'keeps its alarm with the settings %j',
    async (settings) => {
      expect((await startOnSide({ settings })).stores.alarms.getState().sound).toBe('playing');
    },
  );

  it('asks whether the phone was turned', async () => {
    expect((await startOnSide()).getNoticeIds()).toEqual(['screenTurned']);
  });

  it('keeps its reading after a visit to the background', async () => {
    const app = await startOnSide();
    app.services.lifecycle.setState('background');
    await app.advanceTime(10_000);
    app.services.lifecycle.setState('active');
    await app.advanceTime(3000);
    expect(app.getReading()).toEqual(matchAngles(0, SIDE_ROLL_DEG));
  });

  it('keeps its reading while it slides to a stop from 25 m/s', async () => {
    const app = await startAtSpeed(25);
    app.services.screenRotation.setOrientation('landscape');
    app.simulator.playScenario((timeSec) => ({
      ...PARKED_CONTROLS.pose,
      rollDeg: SIDE_ROLL_DEG,
      speedMps: Math.max(0, 25 - 2.5 * timeSec),
    }));
    await app.advanceTime(QUARTER_TURN_MS);
    emitShock(app, 3);
    await app.advanceTime(12_000);
    expect(app.getReading()).toEqual(matchAngles(0, SIDE_ROLL_DEG));
  });

  it('follows a turn in the cradle again once it is righted', async () => {
    const app = await startOnSide();
    app.services.screenRotation.setOrientation('portrait');
    await app.moveVehicle({ rollDeg: 0 });
    await app.movePhone({ orientation: 'landscape' });
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });

  it('has no accelerometer listener in the background', async () => {
    const app = await startOnSide();
    app.services.lifecycle.setState('background');
    expect(app.services.motion.accelerometer.getListenerCount()).toBe(0);
  });
});

describe('a slow righting after a rollover that left no evidence', () => {
  async function startRighted() {
    const app = await startAtSpeed(0);
    await tipVehicle(app);
    await app.advanceTime(5000);
    await holdRoll(app, 45, 3000);
    app.services.screenRotation.setOrientation('portrait');
    await holdRoll(app, 0, 3000);
    return app;
  }

  it('asks for Set level', async () => {
    expect((await startRighted()).getNoticeIds()[0]).toBe('screenTurned');
  });

  it('reads level once the vehicle has driven on', async () => {
    const app = await startRighted();
    app.simulator.setPose({ speedMps: 2 });
    await app.advanceTime(10_000);
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });
});

describe('a deliberate turn is followed', () => {
  async function turnPhoneWithShock(app, sampleCount) {
    app.simulator.setMount({ orientation: 'landscape' });
    await app.advanceTime(QUARTER_TURN_MS);
    emitShock(app, sampleCount);
  }

  it.each([1, 5])('at %d m/s', async (speedMps) => {
    const app = await startAtSpeed(speedMps);
    app.simulator.setMount({ orientation: 'landscape' });
    await app.advanceTime(2500);
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });

  it('despite an impact, once the vehicle has driven on', async () => {
    const app = await startAtSpeed(5);
    await turnPhoneWithShock(app, 3);
    await app.advanceTime(8000);
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });

  it.each([
    [15, 0],
    [0, 15],
    [0, -15],
  ])('when parked at %d° of pitch and %d° of roll', async (pitchDeg, rollDeg) => {
    const app = await startAtSpeed(0);
    await app.moveVehicle({ pitchDeg, rollDeg });
    await app.movePhone({ orientation: 'landscape' });
    expect(app.getReading()).toEqual(matchAngles(pitchDeg, rollDeg));
  });

  it('although the cradle’s detent causes a brief shock', async () => {
    const app = await startAtSpeed(0);
    await turnPhoneWithShock(app, 2);
    await app.advanceTime(2000);
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });

  it('if the phone goes from the hand into the cradle', async () => {
    const app = await startAtSpeed(0);
    await app.movePhone({ reclineDeg: 45, twistDeg: 10 });
    await app.movePhone({ orientation: 'landscape', reclineDeg: 0, twistDeg: 0 });
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });

  it('if it was made before the launch', async () => {
    const calibration = (await startAtSpeed(0)).getCalibration();
    const app = await startAtSpeed(0, {
      mount: { orientation: 'landscape' },
      settings: { calibration },
    });
    expect(app.getReading()).toEqual(matchAngles(0, 0));
  });
});
