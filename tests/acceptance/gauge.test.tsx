import { screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createMountCalibration } from '../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../dev/simulator/phoneMount';
import * as gaugeCardModule from '../../src/components/gauge/GaugeCard';
import * as gaugeHeaderModule from '../../src/components/gauge/GaugeHeader';
import * as gaugeTextModule from '../../src/components/gauge/GaugeText';
import * as tiltStringModule from '../../src/components/gauge/TiltString';
import * as vehicleImageModule from '../../src/components/vehicles/VehicleImage';
import { renderApp } from '../support/renderApp';

async function renderGauge(settings = {}) {
  const app = await renderApp({
    settings: {
      calibration: createMountCalibration(UPRIGHT_MOUNT),
      motionCorrection: false,
      ...settings,
    },
  });
  async function tiltVehicle(pose) {
    app.simulator.setPose(pose);
    await app.advanceTime(2000);
  }
  await app.advanceTime(1000);
  return { ...app, tiltVehicle };
}

function getClockwiseRotationDeg(testId: string) {
  return parseFloat(
    getAnimatedStyle(screen.getByTestId(testId, { includeHiddenElements: true })).transform[0]
      .rotate,
  );
}

afterEach(() => jest.restoreAllMocks());

describe('the drawn vehicle', () => {
  test.each(['left', 'right'])(
    'leans left with the real one when the driver sits on the %s',
    async (driverSide) => {
      const { tiltVehicle } = await renderGauge({ driverSide });
      await tiltVehicle({ rollDeg: 12 });
      expect(getClockwiseRotationDeg('roll-vehicle')).toBeCloseTo(-12, 1);
    },
  );

  test('raises its nose on a climb', async () => {
    const { tiltVehicle } = await renderGauge();
    await tiltVehicle({ pitchDeg: 12 });
    expect(getClockwiseRotationDeg('pitch-vehicle')).toBeCloseTo(-12, 1);
  });
});

test('names the side that is down', async () => {
  const { tiltVehicle } = await renderGauge({ driverSide: 'right' });
  await tiltVehicle({ rollDeg: 12 });
  expect(screen.getByText('Passenger side down')).toBeOnTheScreen();
});

test('shows the angles as percentages when that unit is chosen', async () => {
  const { tiltVehicle } = await renderGauge({
    units: { angle: 'percent', distance: 'km', elevation: 'm' },
  });
  await tiltVehicle({ rollDeg: -14 });
  expect(screen.getByTestId('roll-value')).toHaveTextContent('−25%');
});

test('opens Calibrate from the prompt of an uncalibrated gauge', async () => {
  const app = await renderGauge({ calibration: null });
  await app.pressControl('Set level');
  expect(app.getPathname()).toBe('/calibrate');
});

describe('a tap on a number', () => {
  test.each([
    ['Reset', '5.0°'],
    ['Cancel', '15.0°'],
  ])('followed by %s leaves the maximum at %s', async (buttonLabel, expectedText) => {
    const app = await renderGauge();
    await app.tiltVehicle({ rollDeg: 15 });
    await app.tiltVehicle({ rollDeg: 5 });
    await app.pressControl('5.0°');
    await app.pressControl(buttonLabel);
    await app.advanceTime(2000);
    expect(screen.getByTestId('roll-max')).toHaveTextContent(expectedText);
  });
});

describe('a notice', () => {
  async function openNotice() {
    const app = await renderGauge();
    app.services.keyValueStorage.isFull = true;
    await app.tiltVehicle({ rollDeg: 5 });
    await app.pressControl('Min and max not saved');
    return app;
  }

  test('shows its message when tapped', async () => {
    await openNotice();
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });

  test('gives the header back to the name once it is read', async () => {
    const app = await openNotice();
    await app.pressControl('Got it');
    expect(screen.getByText('Sidehill')).toBeOnTheScreen();
  });
});

describe('samples that change only the roll number', () => {
  async function recordRenders(componentModule, componentName) {
    const renderSpy = jest.spyOn(componentModule, componentName);
    const { tiltVehicle } = await renderGauge();
    await tiltVehicle({ rollDeg: 15 });
    renderSpy.mockClear();
    await tiltVehicle({ rollDeg: 5 });
    return renderSpy.mock.calls.map(([props]) => props);
  }

  test('render no other number', async () => {
    const renderedProps = await recordRenders(tiltStringModule, 'TiltString');
    expect(new Set(renderedProps.map(({ axis }) => axis))).toEqual(new Set(['roll']));
  });

  test.each([
    ['GaugeHeader', gaugeHeaderModule],
    ['GaugeCard', gaugeCardModule],
    ['GaugeText', gaugeTextModule],
    ['VehicleImage', vehicleImageModule],
  ])('do not render %s', async (componentName, componentModule) => {
    expect(await recordRenders(componentModule, componentName)).toEqual([]);
  });
});
