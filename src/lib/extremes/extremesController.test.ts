import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { PARKED_CONTROLS } from '../../../dev/simulator/simulatorControls';
import { holdRoll } from '../../../tests/support/holdRoll';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { loadAppStores } from '../runtime/appStores';

const DRIVE_EXTREMES = { maxPitch: 12, minPitch: -7, maxRoll: 18, minRoll: -4 };

async function startAfterDrive() {
  const app = await startTiltHarness({ settings: { mode: 'accel' } });
  await app.moveVehicle({ pitchDeg: 12, rollDeg: -4 });
  await app.moveVehicle({ pitchDeg: -7, rollDeg: 18 });
  await app.moveVehicle({ pitchDeg: 1, rollDeg: 2 });
  return app;
}

it('stores the highest and lowest reading of each axis', async () => {
  const app = await startAfterDrive();
  const reloadedStores = await loadAppStores(app.services.keyValueStorage);
  expect(reloadedStores.extremes.getState()).toMatchObject(DRIVE_EXTREMES);
});

it('ignores readings while tilt is not monitored', async () => {
  const app = await startAfterDrive();
  app.stores.monitoring.setState({ focusedScreen: 'other' });
  await app.moveVehicle({ pitchDeg: -50, rollDeg: 50 });
  expect(app.stores.extremes.getState()).toMatchObject(DRIVE_EXTREMES);
});

it('writes nothing to storage for readings inside the extremes', async () => {
  const app = await startAfterDrive();
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
  await app.moveVehicle({ pitchDeg: 10, rollDeg: 10 });
  expect(setItem).not.toHaveBeenCalled();
});

it('writes to storage at most twice a second while a lean grows', async () => {
  const app = await startAfterDrive();
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
  app.simulator.playScenario((timeSec) => ({ ...PARKED_CONTROLS.pose, rollDeg: 18 + 3 * timeSec }));
  await app.advanceTime(5000);
  expect(setItem.mock.calls.length).toBeLessThanOrEqual(10);
});

it('stores a growing peak when the app enters the background', async () => {
  const app = await startAfterDrive();
  await holdRoll(app, 40, 500);
  app.services.lifecycle.setState('background');
  const reloadedStores = await loadAppStores(app.services.keyValueStorage);
  expect(reloadedStores.extremes.getState().maxRoll).toBeGreaterThan(35);
});

it('starts from the current reading after a reset', async () => {
  const app = await startAfterDrive();
  const resetAt = new Date(app.services.clock.getEpochMs()).toISOString();
  app.controllers.tilt.resetExtremes();
  await app.advanceTime(100);
  expect(app.stores.extremes.getState()).toEqual({
    maxPitch: 1,
    minPitch: 1,
    maxRoll: 2,
    minRoll: 2,
    resetAt,
  });
});

it.each([{ invertRoll: true }, { driverSide: 'right' }] as const)(
  'negates the roll extremes with the setting %j',
  async (settings) => {
    const app = await startAfterDrive();
    app.stores.settings.setState(settings);
    expect(app.stores.extremes.getState()).toMatchObject({ maxRoll: 4, minRoll: -18 });
  },
);

it('loads extremes stored in format version 1', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.setItem(
    'sidehill.extremes',
    '{"state":{"maxPitch":12,"minPitch":-7,"maxRoll":18,"minRoll":-4,"resetAt":"2027-01-09T10:00:00.000Z"},"version":1}',
  );
  const stores = await loadAppStores(storage);
  expect(stores.extremes.getState()).toEqual({
    ...DRIVE_EXTREMES,
    resetAt: '2027-01-09T10:00:00.000Z',
  });
});
