import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadAppStores } from '../runtime/appStores';
import type { Settings } from '../settings/settingsSchema';
import { startScreenController } from './screenController';

async function startController(settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  const stores = await loadAppStores(services.keyValueStorage);
  stores.settings.setState(settings);
  return { ...services, stores, controller: startScreenController(services, stores) };
}

describe('brightness', () => {
  it('is left to the system by default', async () => {
    const { screenControl } = await startController();
    expect(screenControl.brightness).toBeNull();
  });

  it.each(['inactive', 'background'] as const)(
    'returns to the system in the %s state',
    async (state) => {
      const { lifecycle, screenControl } = await startController({ brightness: 0.3 });
      lifecycle.setState(state);
      expect(screenControl.brightness).toBeNull();
    },
  );

  it('is applied again in the foreground', async () => {
    const { lifecycle, screenControl } = await startController({ brightness: 0.3 });
    lifecycle.setState('background');
    lifecycle.setState('active');
    expect(screenControl.brightness).toBe(0.3);
  });
});

describe('keep-awake', () => {
  it.each([
    ['gauge', true],
    ['trip', true],
    ['leveling', true],
    ['other', false],
  ] as const)('on the %s screen is %s', async (focusedScreen, expectedValue) => {
    const { screenControl, stores } = await startController();
    stores.monitoring.setState({ focusedScreen });
    expect(screenControl.isKeptAwake).toBe(expectedValue);
  });

  it('is on for every screen during a recording', async () => {
    const { screenControl, stores } = await startController();
    stores.logging.setState({ recording: { sessionId: 'session', elapsedMs: 0 } });
    expect(screenControl.isKeptAwake).toBe(true);
  });

  it('is on for every screen until the running trip is paused', async () => {
    const { screenControl, stores } = await startController();
    stores.trip.setState({ state: 'running' });
    expect(screenControl.isKeptAwake).toBe(true);
    stores.trip.setState({ state: 'paused' });
    expect(screenControl.isKeptAwake).toBe(false);
  });

  it('is requested again on the next update after a rejection', async () => {
    const { screenControl, stores } = await startController();
    jest.spyOn(screenControl, 'setKeepAwake').mockRejectedValueOnce(new Error('No activity.'));
    stores.trip.setState({ state: 'running' });
    await Promise.resolve();
    stores.trip.setState({ elapsedMs: 1000 });
    expect(screenControl.isKeptAwake).toBe(true);
  });

  it('is not requested again while nothing relevant changes', async () => {
    const { screenControl, stores } = await startController();
    stores.trip.setState({ state: 'running' });
    const setKeepAwake = jest.spyOn(screenControl, 'setKeepAwake');
    stores.trip.setState({ elapsedMs: 1000 });
    expect(setKeepAwake).not.toHaveBeenCalled();
  });
});

describe('status bar text', () => {
  it.each([
    ['contours', 'gauge', 'light'],
    ['fullSun', 'gauge', 'dark'],
    ['fullSun', 'trip', 'light'],
  ] as const)(
    'with the %s background on the %s screen is %s',
    async (backgroundId, focusedScreen, expectedStyle) => {
      const { screenControl, stores } = await startController({ backgroundId });
      stores.monitoring.setState({ focusedScreen });
      expect(screenControl.statusBarStyle).toBe(expectedStyle);
    },
  );
});

describe('dispose', () => {
  it('releases the brightness and keep-awake', async () => {
    const { controller, screenControl, stores } = await startController({ brightness: 1 });
    stores.monitoring.setState({ focusedScreen: 'gauge' });
    controller.dispose();
    expect(screenControl).toMatchObject({ brightness: null, isKeptAwake: false });
  });

  it('leaves full screen', async () => {
    const { controller, screenControl } = await startController({ fullScreen: true });
    controller.dispose();
    expect(screenControl.isFullScreen).toBe(false);
  });

  it('stops following the settings and the lifecycle', async () => {
    const { controller, lifecycle, screenControl, stores } = await startController();
    controller.dispose();
    stores.settings.setState({ brightness: 0.5 });
    lifecycle.setState('active');
    expect(screenControl.brightness).toBeNull();
  });
});
