import { fireEvent, screen } from 'expo-router/testing-library';

import { createMountCalibration } from '../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../dev/simulator/phoneMount';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import { renderApp } from '../support/renderApp';

/** Opens Camp levelling from Trip, parked 2° nose up and 3° left side down. */
async function renderLeveling(settings: Partial<Settings> = {}) {
  const app = await renderApp({
    initialUrl: '/trip',
    settings: {
      calibration: createMountCalibration(UPRIGHT_MOUNT),
      wheelbaseM: 3,
      trackWidthM: 1.6,
      ...settings,
    },
    controls: { pose: { pitchDeg: 2, rollDeg: 3, headingDeg: 0, speedMps: 0 } },
  });
  await app.pressControl('Camp levelling');
  await app.advanceTime(1000);
  return app;
}

function typeWheelbase(text: string) {
  fireEvent.changeText(screen.getByLabelText('Wheelbase'), text);
  fireEvent(screen.getByLabelText('Wheelbase'), 'submitEditing');
}

describe('camp leveling', () => {
  it('shows how far to raise each wheel', async () => {
    await renderLeveling();
    expect(screen.getByLabelText('Front left: raise 8 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Front right: leave as it is')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rear left: raise 19 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rear right: raise 10 cm')).toBeOnTheScreen();
  });

  it('uses inches when elevation is in feet', async () => {
    await renderLeveling({ units: { angle: 'deg', distance: 'mi', elevation: 'ft' } });
    expect(screen.getByLabelText('Rear left: raise 7.4 in')).toBeOnTheScreen();
  });

  it('says Level and asks for no lift within 0.5°', async () => {
    const app = await renderLeveling();
    app.simulator.setPose({ pitchDeg: 0.3, rollDeg: -0.2 });
    await app.advanceTime(5000);
    expect(screen.getByText('Level')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/leave as it is/)).toHaveLength(4);
  });

  it('gives no haptic tick after the user has left the screen', async () => {
    const app = await renderLeveling();
    await app.pressControl('Back');
    app.simulator.setPose({ pitchDeg: 0, rollDeg: 0 });
    await app.advanceTime(5000);
    expect(app.services.haptics.playedFeedback).toEqual([]);
  });

  it('advises a flatter spot when the lift is too high for blocks', async () => {
    const app = await renderLeveling();
    app.simulator.setPose({ pitchDeg: 8 });
    await app.advanceTime(5000);
    expect(screen.getByText(/Too steep for blocks/)).toBeOnTheScreen();
  });

  it('uses a typed wheelbase', async () => {
    await renderLeveling();
    typeWheelbase(' 430,5 cm');
    expect(screen.getByLabelText('Rear right: raise 15 cm')).toBeOnTheScreen();
  });

  it.each(['2.85', '801', 'long'])('refuses the wheelbase "%s"', async (text) => {
    const app = await renderLeveling();
    typeWheelbase(text);
    expect(screen.getByText('Wheelbase must be a number from 100 to 800 cm.')).toBeOnTheScreen();
    expect(app.stores.settings.getState().wheelbaseM).toBe(3);
  });

  it('leads to calibration instead of showing lifts while uncalibrated', async () => {
    const app = await renderLeveling({ calibration: null });
    expect(screen.queryByLabelText(/Rear left/)).toBeNull();
    await app.pressControl('Calibrate');
    expect(app.getPathname()).toBe('/calibrate');
  });

  it('shows no lifts while the tilt sensor is stalled', async () => {
    const app = await renderLeveling();
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(2000);
    expect(screen.getByRole('heading', { name: 'No tilt reading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Rear left/)).toBeNull();
  });
});
