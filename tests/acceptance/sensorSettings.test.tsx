import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { renderApp } from '../support/renderApp';

const SENSORS_URL = '/settings/sensors';

describe('acceptance check 3: invert roll', () => {
  it('turns +10° into −10°', async () => {
    const app = await renderApp();
    app.simulator.setPose({ rollDeg: 10 });
    await app.advanceTime(2000);
    expect(screen.getByTestId('roll-value')).toHaveTextContent('10.0°');

    act(() => router.navigate(SENSORS_URL));
    await app.pressControl('Invert roll', 'switch');
    await app.pressControl('Back');
    await app.advanceTime(100);
    expect(screen.getByTestId('roll-value')).toHaveTextContent('−10.0°');
  });
});

describe('acceptance check 4: percent grade', () => {
  it('shows 100% at a pitch of 45°', async () => {
    const app = await renderApp();
    app.simulator.setPose({ pitchDeg: 45 });
    await app.advanceTime(2000);
    expect(screen.getByTestId('grade-value')).toHaveTextContent('100% grade');
  });
});

describe('the Sensors screen', () => {
  it.each([
    ['Gravity removed', 'radio', { mode: 'noGravity' }],
    ['Motion correction', 'switch', { motionCorrection: false }],
    ['Spike reduction', 'switch', { spikeReduction: false }],
    ['Right', 'radio', { driverSide: 'right' }],
    ['Percent', 'radio', { units: { angle: 'percent', elevation: 'm', distance: 'km' } }],
    ['Feet', 'radio', { units: { angle: 'deg', elevation: 'ft', distance: 'km' } }],
    ['Miles', 'radio', { units: { angle: 'deg', elevation: 'm', distance: 'mi' } }],
  ])('saves a press on "%s"', async (name, role, expectedSettings) => {
    const app = await renderApp({ initialUrl: SENSORS_URL });
    await app.pressControl(name, role);
    expect(app.stores.settings.getState()).toMatchObject(expectedSettings);
  });

  it.each([
    ['Sensitivity', 'sensitivity'],
    ['Spike threshold', 'spikeThresholdDeg'],
  ])('saves the "%s" slider', async (label, settingKey) => {
    const app = await renderApp({ initialUrl: SENSORS_URL });
    const stepIndex = 2;
    fireEvent(screen.getByLabelText(label), 'valueChange', stepIndex);
    expect(app.stores.settings.getState()[settingKey]).toBe(3);
  });

  it('gives a screen reader the value of a slider, not its step index', async () => {
    await renderApp({ initialUrl: SENSORS_URL, settings: { spikeThresholdDeg: 7 } });
    expect(screen.getByLabelText('Spike threshold')).toHaveProp('accessibilityValue', {
      text: '7°',
    });
  });

  it('disables the modes whose sensor is missing, and selects the accelerometer', async () => {
    const services = createFakeServices();
    services.motion.availability = { accelerometer: true, gyroscope: false, deviceMotion: false };
    await renderApp({ initialUrl: SENSORS_URL, services });
    expect(screen.getByRole('radio', { name: 'Gyroscope fusion' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Gravity removed' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Accelerometer' })).toBeChecked();
  });
});
