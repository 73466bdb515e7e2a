import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../../dev/simulator/phoneMount';
import { PARKED_CONTROLS } from '../../../dev/simulator/simulatorControls';
import { holdRoll } from '../../../tests/support/holdRoll';
import { startLogApp, startRecordingApp } from '../../../tests/support/startLogApp';

const SETTINGS = { calibration: createMountCalibration(UPRIGHT_MOUNT), motionCorrection: false };

/** Records a real lean of 22°, which is a warning, and returns to level. */
async function startAfterLean() {
  const app = await startRecordingApp({ settings: SETTINGS });
  await holdRoll(app, 22, 2000);
  await holdRoll(app, 0, 1000);
  return app;
}

/** Saves the session in the middle of the turn, so that the turn reaches the database. */
async function turnPhone(app) {
  app.simulator.setMount({ orientation: 'landscape' });
  await app.advanceTime(1000);
  await app.logging.exportBackup();
  await app.advanceTime(2000);
}

async function stopAndRead(app) {
  app.logging.stopRecording();
  return (await app.readLog())[0];
}

describe('a turn in the cradle during a recording', () => {
  async function startAfterTurn() {
    const app = await startAfterLean();
    await turnPhone(app);
    return app;
  }

  it('is dropped from the session’s extremes', async () => {
    expect((await stopAndRead(await startAfterTurn())).session.maxRollDeg).toBe(22);
  });

  it('is dropped from an episode that it extended', async () => {
    const { episodes } = await stopAndRead(await startAfterTurn());
    expect(episodes).toMatchObject([{ level: 'warning', rollDeg: 22 }]);
  });

  it('leaves no episode of its own', async () => {
    const app = await startRecordingApp({ settings: SETTINGS });
    await turnPhone(app);
    expect((await stopAndRead(app)).episodes).toEqual([]);
  });

  it('does not affect a later episode', async () => {
    const app = await startAfterTurn();
    await holdRoll(app, 30, 2000);
    expect((await stopAndRead(app)).episodes).toMatchObject([{ rollDeg: 22 }, { rollDeg: 30 }]);
  });

  it('removes no sample', async () => {
    expect((await stopAndRead(await startAfterTurn())).samples).toHaveLength(7);
  });

  it('does not return to the extremes in a restore', async () => {
    const app = await startAfterTurn();
    app.logging.stopRecording();
    const otherApp = await startLogApp();
    await otherApp.restoreFile(await app.exportBackupText());
    expect((await otherApp.readLog())[0].session.maxRollDeg).toBe(22);
  });
});

describe('a real peak is kept', () => {
  async function readPeaksDeg(app) {
    return [app.stores.extremes.getState().maxRoll, (await stopAndRead(app)).session.maxRollDeg];
  }

  it('if the vehicle never rested between the peak and the turn', async () => {
    const app = await startAfterLean();
    await holdRoll(app, 40, 600);
    app.simulator.playScenario((timeSec) => ({
      ...PARKED_CONTROLS.pose,
      rollDeg: 6 * Math.sin(8 * timeSec),
    }));
    await app.advanceTime(5000);
    await turnPhone(app);
    expect(await readPeaksDeg(app)).toEqual([expect.closeTo(40, 0), expect.closeTo(40, 0)]);
  });

  it('if the phone is remounted in the background after a rollover', async () => {
    const app = await startAfterLean();
    await holdRoll(app, 35, 3000);
    await holdRoll(app, 88, 3000);
    app.services.lifecycle.setState('background');
    app.simulator.setPose({ rollDeg: 0, speedMps: 5 });
    app.simulator.setMount({ orientation: 'landscape' });
    await app.advanceTime(2000);
    app.services.lifecycle.setState('active');
    await app.advanceTime(8000);
    expect(await readPeaksDeg(app)).toEqual([88, 88]);
  });

  it('if a vehicle that has lain on its side for 20 s is dragged away', async () => {
    const app = await startAfterLean();
    await holdRoll(app, 35, 3000);
    app.services.screenRotation.setOrientation('landscape');
    await holdRoll(app, 88, 20_000);
    app.simulator.setPose({ speedMps: 2 });
    await app.advanceTime(8000);
    expect(await readPeaksDeg(app)).toEqual([88, 88]);
  });
});
