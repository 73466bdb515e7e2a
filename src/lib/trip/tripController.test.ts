import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { startPositionHarness } from '../../../tests/support/startPositionHarness';

const STORED_TRIP_VERSION_1 =
  '{"state":{"state":"running","elapsedMs":4360000,"distanceM":6420.5,"lastFix":{"lat":38.57331,"lon":-109.5219,"t":"2027-01-09T10:00:00.000Z"}},"version":1}';

/** Starts a trip and drives 100 m north in 10 s. */
async function startRunningTrip() {
  const harness = await startPositionHarness();
  harness.tripController.startTrip();
  harness.emitFix();
  await harness.advanceTime(10_000);
  harness.emitFix({ northM: 100 });
  return harness;
}

describe('startTripController', () => {
  it('counts time and distance while the trip runs', async () => {
    const { getTrip } = await startRunningTrip();
    expect(getTrip()).toMatchObject({ elapsedMs: 10_000, distanceM: expect.closeTo(100, 0) });
  });

  it('counts nothing before the trip starts', async () => {
    const { advanceTime, emitFix, getTrip } = await startPositionHarness();
    emitFix();
    await advanceTime(3000);
    emitFix({ northM: 100 });
    expect(getTrip()).toMatchObject({ state: 'idle', elapsedMs: 0, distanceM: 0 });
  });

  it('leaves out the time of a pause and keeps fractions of a second', async () => {
    const { advanceTime, getTrip, tripController } = await startRunningTrip();
    await advanceTime(400);
    tripController.pauseTrip();
    await advanceTime(60_000);
    tripController.startTrip();
    await advanceTime(600);
    expect(getTrip().elapsedMs).toBe(11_000);
  });

  it('leaves out the distance driven during a pause', async () => {
    const { emitFix, getTrip, tripController } = await startRunningTrip();
    tripController.pauseTrip();
    emitFix({ northM: 500 });
    tripController.startTrip();
    emitFix({ northM: 900 });
    emitFix({ northM: 920 });
    expect(getTrip().distanceM).toBeCloseTo(120, 0);
  });

  it('ignores a second start', async () => {
    const { emitFix, getTrip, tripController } = await startRunningTrip();
    tripController.startTrip();
    emitFix({ northM: 120 });
    expect(getTrip().distanceM).toBeCloseTo(120, 0);
  });

  it('stays at zero after a reset', async () => {
    const { advanceTime, getTrip, tripController } = await startRunningTrip();
    tripController.resetTrip();
    await advanceTime(3000);
    expect(getTrip()).toEqual({ state: 'idle', elapsedMs: 0, distanceM: 0, lastFix: null });
  });

  it.each([3_600_000, -86_400_000])('ignores a clock change of %s ms', async (offsetMs) => {
    const { advanceTime, clock, getTrip } = await startRunningTrip();
    clock.shiftEpoch(offsetMs);
    await advanceTime(1000);
    expect(getTrip().elapsedMs).toBe(11_000);
  });

  it('counts the time for which a locked phone slept', async () => {
    const { advanceTime, clock, getTrip, lifecycle } = await startRunningTrip();
    lifecycle.setState('background');
    clock.shiftEpoch(600_000);
    lifecycle.setState('active');
    await advanceTime(1000);
    expect(getTrip().elapsedMs).toBe(611_000);
  });

  it('pauses when location permission is withdrawn', async () => {
    const harness = await startRunningTrip();
    harness.location.permission = 'denied';
    await harness.returnFromBackground();
    expect(harness.getTrip().state).toBe('paused');
  });

  it('is paused after a restart', async () => {
    const { storage } = await startRunningTrip();
    const relaunch = await startPositionHarness({ storage });
    await relaunch.advanceTime(60_000);
    expect(relaunch.getTrip().state).toBe('paused');
  });

  it('resumes after a restart without the time and distance in between', async () => {
    const { storage } = await startRunningTrip();
    const relaunch = await startPositionHarness({ storage });
    await relaunch.advanceTime(60_000);

    relaunch.tripController.startTrip();
    relaunch.emitFix({ northM: 5000 });
    await relaunch.advanceTime(2000);
    expect(relaunch.getTrip()).toMatchObject({
      elapsedMs: 12_000,
      distanceM: expect.closeTo(100, 0),
    });
  });

  it('opens a trip stored in format version 1', async () => {
    const storage = createFakeKeyValueStorage();
    storage.items.set('sidehill.trip', STORED_TRIP_VERSION_1);
    const { getTrip } = await startPositionHarness({ storage });
    expect(getTrip()).toMatchObject({ state: 'paused', elapsedMs: 4_360_000, distanceM: 6420.5 });
  });

  it('stops counting after dispose', async () => {
    const { advanceTime, emitFix, getTrip, tripController } = await startRunningTrip();
    const expectedTrip = getTrip();
    tripController.dispose();
    await advanceTime(3000);
    emitFix({ northM: 200 });
    expect(getTrip()).toBe(expectedTrip);
  });
});
