import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMountCalibration } from '../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../dev/simulator/phoneMount';
import { renderApp } from '../support/renderApp';
import { MEASUREMENT_TIME_MS } from '../support/startTiltHarness';

const RECLINED_MOUNT = { ...UPRIGHT_MOUNT, reclineDeg: 30 };
const CALIBRATION = createMountCalibration(RECLINED_MOUNT);

async function openCalibrateScreen(calibration = CALIBRATION) {
  const app = await renderApp({ settings: { calibration }, controls: { mount: RECLINED_MOUNT } });
  await app.pressControl('Calibrate');
  return app;
}

async function runMeasurement(app, buttonName: string) {
  await app.pressControl(buttonName);
  await app.advanceTime(MEASUREMENT_TIME_MS);
}

function expectGaugeText(pitchText: string, rollText: string) {
  expect(screen.getByTestId('pitch-value')).toHaveTextContent(pitchText);
  expect(screen.getByTestId('roll-value')).toHaveTextContent(rollText);
}

describe('acceptance check 1: fresh install', () => {
  it('reads 0/0 on a level table after calibration', async () => {
    const app = await renderApp({ controls: { mount: { ...UPRIGHT_MOUNT, reclineDeg: 90 } } });
    await app.pressControl('Set level');
    await runMeasurement(app, 'Set level');
    expectGaugeText('0.0°', '0.0°');
  });
});

describe('acceptance check 2: calibration', () => {
  it('zeroes a phone mounted at 30° and returns to the gauge', async () => {
    const app = await renderApp({ controls: { mount: RECLINED_MOUNT } });
    await app.advanceTime(100);
    expectGaugeText('−30.0°', '0.0°');

    await app.pressControl('Set level');
    await runMeasurement(app, 'Set level');
    expect(app.getPathname()).toBe('/');
    expectGaugeText('0.0°', '0.0°');
  });
});

describe('the Calibrate screen', () => {
  it('shows the progress of Set level', async () => {
    const app = await openCalibrateScreen();
    await app.pressControl('Set level');
    await app.advanceTime(1020);
    expect(screen.getByRole('progressbar', { name: 'Measuring' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('stays open and explains a refusal when the phone moved', async () => {
    const app = await openCalibrateScreen();
    app.simulator.setMount({ reclineDeg: 60 });
    await runMeasurement(app, 'Set level');
    expect(screen.getByText(/The phone moved, so nothing was saved/)).toBeVisible();
  });

  it('saves nothing when the driver leaves during Set level', async () => {
    const app = await renderApp();
    await app.pressControl('Set level');
    await app.pressControl('Set level');
    await app.pressControl('Back');
    await app.advanceTime(MEASUREMENT_TIME_MS);
    expect(app.stores.settings.getState().calibration).toBeNull();
  });

  it('returns to an uncalibrated gauge after Reset', async () => {
    const app = await openCalibrateScreen();
    await app.pressControl('Reset calibration');
    await app.pressControl('Reset');
    await app.advanceTime(100);
    expectGaugeText('−30.0°', '0.0°');
  });

  it('calibrates on a slope with two measurements', async () => {
    const app = await renderApp({ initialUrl: '/calibrate', controls: { mount: RECLINED_MOUNT } });
    await app.pressControl('No level ground?');
    app.simulator.setPose({ pitchDeg: 6 });
    await app.advanceTime(100);
    await runMeasurement(app, 'Measure');
    app.simulator.setPose({ pitchDeg: -6 });
    await app.advanceTime(200);
    await runMeasurement(app, 'Measure again');
    expect(screen.getByText(/The ground here slopes 6.0°/)).toBeVisible();

    await app.pressControl('Back to gauge');
    expectGaugeText('−6.0°', '0.0°');
  });

  it('explains that a phone without a motion sensor cannot be calibrated', async () => {
    const services = createFakeServices();
    services.motion.availability = { accelerometer: false, gyroscope: false, deviceMotion: false };
    await renderApp({ initialUrl: '/calibrate', services });
    expect(screen.getByText(/nothing to calibrate/)).toBeVisible();
  });
});

describe('the mount angle', () => {
  const LEARNED_CALIBRATION = { ...CALIBRATION, mountYawDeg: -19.6, mountYawSource: 'learned' };

  it('is shown as learned', async () => {
    await openCalibrateScreen(LEARNED_CALIBRATION);
    expect(screen.getByText('20° left')).toBeVisible();
    expect(screen.getByText('Learned while driving')).toBeVisible();
  });

  it('can be set by hand', async () => {
    const app = await openCalibrateScreen();
    const stepIndex = 75;
    fireEvent(screen.getByLabelText('Screen faces'), 'valueChange', stepIndex);
    await app.advanceTime(0);
    expect(screen.getByText('15° right')).toBeVisible();
    expect(screen.getByText('Set by hand')).toBeVisible();
  });

  it('can be learned again', async () => {
    const app = await openCalibrateScreen(LEARNED_CALIBRATION);
    await app.pressControl('Learn again');
    expect(screen.getByText('Not learned yet')).toBeVisible();
  });

  it('says that learning needs motion correction', async () => {
    const settings = { calibration: CALIBRATION, motionCorrection: false };
    await renderApp({ initialUrl: '/calibrate', settings });
    expect(screen.getByText(/Learning needs Motion correction/)).toBeVisible();
  });
});
