import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { FakeLocationSource } from '../../dev/fakes/fakeLocationSource';
import { wrapSignedDeg } from '../../src/utils/math';
import { emitLayoutEvents, renderApp } from '../support/renderApp';

const DRIVING_POSE = { pitchDeg: 0, rollDeg: 12, headingDeg: 350, speedMps: 10 };

async function renderDrive(
  locationState: Partial<FakeLocationSource> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const services = createFakeServices();
  Object.assign(services.location, locationState);
  const controls = { pose: DRIVING_POSE };
  const app = await renderApp({ initialUrl: '/trip', services, controls, ...options });
  await app.advanceTime(2000);
  return app;
}

/** Runs the animations for `durationMs`, and returns the rose's rotation after every 50 ms. */
function recordRoseRotationsDeg(durationMs: number) {
  return Array.from({ length: durationMs / 50 }, () => {
    act(() => jest.advanceTimersByTime(50));
    const { transform } = getAnimatedStyle(screen.getByTestId('compass-face'));
    return wrapSignedDeg(parseFloat(transform[0].rotate));
  });
}

describe('acceptance check 11: location denied', () => {
  it('shows tilt on the gauge', async () => {
    await renderDrive({ permission: 'denied' }, { initialUrl: '/' });
    expect(screen.getByTestId('roll-value')).toHaveTextContent('12.0°');
  });

  it('shows a dash in each position field of the gauge', async () => {
    await renderDrive({ permission: 'denied' }, { initialUrl: '/' });
    for (const field of ['heading', 'elevation', 'latitude', 'longitude']) {
      expect(screen.getByTestId(`gauge-${field}`)).toHaveTextContent('—');
    }
  });

  it('explains the need on the Trip screen after the user denies permission', async () => {
    const app = await renderDrive(
      { permission: 'notAsked', permissionAnswer: 'denied' },
      { initialUrl: '/' },
    );
    await app.pressControl('Turn on location');
    await app.pressControl('Use my location');
    expect(screen.getByText(/Distance, speed, position and elevation need it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();
  });

  it('opens the system settings', async () => {
    const app = await renderDrive({ permission: 'denied' });
    await app.pressControl('Open settings');
    expect(app.services.system.settingsOpenCount).toBe(1);
  });

  it('shows the trip after a grant in the system settings', async () => {
    const app = await renderDrive({ permission: 'denied' });
    await app.pressControl('Open settings');
    app.services.location.permission = 'precise';
    await app.advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  it('still shows the magnetic compass, marked as magnetic', async () => {
    await renderDrive({ permission: 'denied' }, { settings: { compassSource: 'magnetic' } });
    expect(screen.getByLabelText('Heading 341°M NNW')).toBeOnTheScreen();
  });
});

describe('location states on the Trip screen', () => {
  it('asks for precise location after an approximate grant', async () => {
    const app = await renderDrive({ permission: 'approximate' });
    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
    await app.pressControl('Open settings');
    expect(app.services.system.settingsOpenCount).toBe(1);
  });

  it('leads to the location switch while location services are off', async () => {
    const app = await renderDrive({ areServicesEnabled: false });
    expect(screen.getByText('Location is off on this phone')).toBeOnTheScreen();
    await app.pressControl('Open settings');
    expect(app.services.location.servicesSettingsOpenCount).toBe(1);
  });

  it('says that it is searching before the first fix', async () => {
    await renderDrive({}, { controls: { gpsSignal: 'none' } });
    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
  });

  it.each([
    ['weak', 'GPS signal is weak', 'GPS accuracy ±45 m'],
    ['none', 'GPS signal lost', 'GPS accuracy —'],
  ] as const)('explains a signal that becomes %s', async (gpsSignal, title, accuracyLabel) => {
    const app = await renderDrive();
    app.simulator.controls.setState({ gpsSignal });
    await app.advanceTime(6000);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(accuracyLabel)).toBeOnTheScreen();
  });
});

describe('the trip', () => {
  it('counts time and distance from Start to Pause and again from Resume', async () => {
    const app = await renderDrive();
    for (const buttonName of ['Start trip', 'Pause', 'Resume']) {
      await app.pressControl(buttonName);
      await app.advanceTime(11_000);
    }
    expect(screen.getByLabelText('Trip time 0:22')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 0.20 km')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', '0:03'],
    ['Reset trip', '0:00'],
  ])('asks before a reset, and after %s shows %s', async (buttonName, expectedTime) => {
    const app = await renderDrive();
    await app.pressControl('Start trip');
    await app.advanceTime(3000);
    await app.pressControl('Reset');
    await app.pressControl(buttonName);
    expect(screen.getByLabelText(`Trip time ${expectedTime}`)).toBeOnTheScreen();
  });

  it('shows its values in the chosen units', async () => {
    await renderDrive(
      {},
      { settings: { units: { angle: 'deg', distance: 'mi', elevation: 'ft' } } },
    );
    for (const label of ['Speed 22 mph', 'Baro elevation 4,698 ft', 'GPS accuracy ±14 ft']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});

describe('the compass', () => {
  it('shows a dash for the GPS bearing at a crawl', async () => {
    const pose = { ...DRIVING_POSE, speedMps: 0.9 };
    await renderDrive({}, { initialUrl: '/', controls: { pose } });
    expect(screen.getByTestId('gauge-heading')).toHaveTextContent('—');
  });

  it('turns its rose through north from a heading of 350° to 10°', async () => {
    const app = await renderDrive();
    recordRoseRotationsDeg(1000);
    app.simulator.setPose({ headingDeg: 10 });
    await app.advanceTime(1000);

    const rotationsDeg = recordRoseRotationsDeg(1000);
    expect(rotationsDeg[0]).toBeGreaterThan(0);
    expect(rotationsDeg.at(-1)).toBe(-10);
    expect(Math.max(...rotationsDeg.map(Math.abs))).toBe(10);
  });
});

describe('the compass and elevation settings', () => {
  it.each([
    ['Magnetic', { heading: { source: 'magnetic' } }],
    ['Magnetic north', { heading: { north: 'magnetic' } }],
    ['GPS', { elevation: { source: 'gps' } }],
  ])('apply the option %s', async (optionName, expectedPosition) => {
    const app = await renderDrive({}, { initialUrl: '/settings/sensors' });
    await app.pressControl(optionName, 'radio');
    await app.advanceTime(500);
    expect(app.stores.position.getState()).toMatchObject(expectedPosition);
  });

  it.each([
    ['magnetometer', 'Magnetic', 'GPS bearing'],
    ['barometer', 'Barometer', 'GPS'],
  ] as const)(
    'disable the option of a missing %s',
    async (sensorName, optionName, fallbackName) => {
      const services = createFakeServices();
      services[sensorName].isAvailable = false;
      await renderApp({
        initialUrl: '/settings/sensors',
        services,
        settings: { compassSource: 'magnetic' },
      });
      expect(screen.getByRole('radio', { name: optionName })).toBeDisabled();
      expect(screen.getByRole('radio', { name: fallbackName })).toBeChecked();
    },
  );
});

describe('the sheet that confirms a reset', () => {
  const portraitWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({ window: portraitWindow })));

  async function renderResetSheet() {
    const app = await renderDrive();
    await app.pressControl('Start trip');
    await app.pressControl('Reset');
    return app;
  }

  it('stays open when the screen rotates', async () => {
    await renderResetSheet();
    act(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));
    emitLayoutEvents({ x: 0, y: 0, width: 740, height: 300 });
    expect(screen.getByText('Reset this trip?')).toBeOnTheScreen();
  });

  it('stays open when location services go off', async () => {
    const app = await renderResetSheet();
    app.services.location.areServicesEnabled = false;
    await app.advanceTime(10_000);
    expect(screen.getByText('Location is off on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Reset this trip?')).toBeOnTheScreen();
  });
});
