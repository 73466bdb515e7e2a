import { computePressureHpa } from '../../../dev/simulator/environment';
import { startPositionHarness } from '../../../tests/support/startPositionHarness';

/** Anchors at 1,400 m, in weather that makes the pressure altitude 1,500 m. */
async function startAnchoredHarness() {
  const harness = await startPositionHarness();
  harness.barometer.emit(computePressureHpa(1500));
  harness.emitFix({ altitudeM: 1400 });
  return harness;
}

describe('startElevationController', () => {
  it('follows the barometer from the anchor', async () => {
    const { barometer, getPosition } = await startAnchoredHarness();
    barometer.emit(computePressureHpa(1525));
    expect(getPosition().elevation).toEqual({ elevationM: 1425, source: 'baro' });
  });

  it('keeps the barometric elevation when the fix is lost', async () => {
    const { advanceTime, barometer, getPosition } = await startAnchoredHarness();
    await advanceTime(4000);
    barometer.emit(computePressureHpa(1510));
    await advanceTime(2000);
    expect(getPosition()).toMatchObject({ fix: null, elevation: { elevationM: 1410 } });
  });

  it('uses GPS when the barometer stops sending', async () => {
    const { advanceTime, emitFix, getPosition } = await startAnchoredHarness();
    await advanceTime(4000);
    emitFix({ altitudeM: 1407 });
    await advanceTime(1000);
    expect(getPosition().elevation).toEqual({ elevationM: 1407, source: 'gps' });
  });

  it('uses GPS when an available barometer never sends', async () => {
    const { emitFix, getPosition } = await startPositionHarness();
    emitFix();
    expect(getPosition()).toMatchObject({ hasBarometer: true, elevation: { source: 'gps' } });
  });

  it('releases the barometer when the user selects GPS', async () => {
    const { barometer, getPosition, stores } = await startAnchoredHarness();
    stores.settings.setState({ elevationSource: 'gps' });
    expect(barometer.getListenerCount()).toBe(0);
    expect(getPosition().elevation?.source).toBe('gps');
  });

  it('shows no elevation once location permission is withdrawn', async () => {
    const harness = await startAnchoredHarness();
    harness.location.permission = 'denied';
    await harness.returnFromBackground();
    harness.barometer.emit(computePressureHpa(1500));
    expect(harness.getPosition().elevation).toBeNull();
  });

  it('does not subscribe to a missing barometer', async () => {
    const { barometer } = await startPositionHarness({ hasAmbientSensors: false });
    expect(barometer.getListenerCount()).toBe(0);
  });

  it('does not subscribe to the barometer before location is allowed', async () => {
    const { barometer } = await startPositionHarness({ permission: 'notAsked' });
    expect(barometer.getListenerCount()).toBe(0);
  });
});
