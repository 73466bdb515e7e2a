import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import { startPositionHarness } from '../../../tests/support/startPositionHarness';

describe('startPositionController', () => {
  it('does not write the store while no value changes', async () => {
    const app = await startHeadlessApp({ settings: { compassSource: 'magnetic' } });
    await app.advanceTime(2000);
    app.simulator.controls.setState({ gpsSignal: 'none' });
    await app.advanceTime(6000);

    const listener = jest.fn();
    app.stores.position.subscribe(listener);
    await app.advanceTime(5000);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['barometer', 'hasBarometer'],
    ['magnetometer', 'hasMagnetometer'],
  ] as const)('treats the %s as missing if its availability query fails', async (sensor, key) => {
    const services = createFakeServices();
    services[sensor].checkAvailability = () => Promise.reject(new Error('React context is lost'));
    const app = await startHeadlessApp({ services });
    expect(app.stores.position.getState()[key]).toBe(false);
  });

  it('leaves no listener or timer after dispose', async () => {
    const harness = await startPositionHarness({ settings: { compassSource: 'magnetic' } });
    const { barometer, clock, lifecycle, location, magnetometer } = harness;
    harness.emitFix();
    barometer.emit(850);
    magnetometer.emit([0, -45, -21]);

    harness.positionController.dispose();
    harness.tripController.dispose();
    const sources = [barometer, lifecycle, location.fixes, magnetometer];
    expect(sources.map((source) => source.getListenerCount())).toEqual([0, 0, 0, 0]);
    expect(clock.getTimerCount()).toBe(0);
  });

  it('does not start the receiver when a permission query resolves after dispose', async () => {
    const harness = await startPositionHarness({ permission: 'notAsked' });
    const request = harness.positionController.requestPermission();
    harness.positionController.dispose();
    await request;
    expect(harness.location.fixes.getListenerCount()).toBe(0);
  });

  it('unsubscribes from every sensor in the background', async () => {
    const harness = await startPositionHarness({ settings: { compassSource: 'magnetic' } });
    harness.lifecycle.setState('background');
    const sensors = [harness.barometer, harness.location.fixes, harness.magnetometer];
    expect(sensors.map((sensor) => sensor.getListenerCount())).toEqual([0, 0, 0]);
  });
});
