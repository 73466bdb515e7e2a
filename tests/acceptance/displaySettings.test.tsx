import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import ColorPicker from 'reanimated-color-picker';

import { createFakeScreenControl } from '../../dev/fakes/fakeScreenControl';
import { createFakeScreenRotation } from '../../dev/fakes/fakeScreenRotation';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import { renderApp, type RenderedApp } from '../support/renderApp';

function openDisplayScreen(settings?: Partial<Settings>) {
  return renderApp({ initialUrl: '/settings/display', settings });
}

/** Relaunches on the gauge. Storage is kept, and the screen is back in the system's state. */
function restartApp({ services }: RenderedApp) {
  return renderApp({
    services: {
      ...services,
      screenControl: createFakeScreenControl(),
      screenRotation: createFakeScreenRotation(),
    },
  });
}

function dragColorPicker(hex: string) {
  act(() => screen.UNSAFE_getByType(ColorPicker).props.onCompleteJS({ hex }));
}

function typeName(text: string) {
  fireEvent.changeText(screen.getByLabelText('Name on the gauge'), text);
}

describe('background', () => {
  it('changes the preview at once', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Desert', 'radio');
    const preview = within(screen.getByRole('img', { name: 'Gauge preview' }));
    expect(preview.getByTestId('background-desert')).toBeOnTheScreen();
  });

  it('gives a light gauge with dark numbers for full sun, after a restart', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Full sun', 'radio');
    await restartApp(app);
    expect(screen.getByTestId('background-fullSun')).toBeOnTheScreen();
    expect(screen.getByTestId('roll-value')).toHaveStyle({ color: '#0b0d0d' });
  });
});

describe('colour splash', () => {
  it('tints the gauge after a restart', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Colour splash: Teal', 'radio');
    await restartApp(app);
    expect(screen.getByTestId('color-splash')).toHaveStyle({ backgroundColor: '#12A5A5' });
  });

  it('can be cleared', async () => {
    const app = await openDisplayScreen({ splashColor: '#12A5A5' });
    await app.pressControl('Clear colour splash');
    expect(screen.queryByTestId('color-splash')).toBeNull();
  });
});

describe('text colour', () => {
  it('from the picker colours the numbers after a restart', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Text colour: Custom', 'radio');
    dragColorPicker('#66ffeeff');
    await app.pressControl('Use colour');
    await restartApp(app);
    expect(screen.getByTestId('roll-value')).toHaveStyle({ color: '#66ffee' });
  });

  it('is unchanged when the picker is cancelled', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Text colour: Custom', 'radio');
    dragColorPicker('#66ffee');
    await app.pressControl('Cancel');
    expect(screen.getByRole('radio', { name: 'Text colour: White' })).toBeChecked();
  });

  it('resets to black on a light background', async () => {
    const app = await openDisplayScreen({ backgroundId: 'snow', textColor: '#14305E' });
    await app.pressControl('Reset text colour');
    expect(screen.getByRole('radio', { name: 'Text colour: Black' })).toBeChecked();
  });
});

describe('custom name', () => {
  it('is on the gauge after a restart', async () => {
    const app = await openDisplayScreen();
    typeName('Mud Lark 🇦🇺');
    await restartApp(app);
    expect(screen.getByRole('heading', { name: 'Mud Lark 🇦🇺' })).toBeOnTheScreen();
  });

  it('falls back to the app name when it is emptied', async () => {
    await openDisplayScreen({ customName: 'Mud Lark' });
    typeName('');
    expect(screen.getByText('Sidehill')).toBeOnTheScreen();
  });

  it('stops at 24 characters and says so', async () => {
    await openDisplayScreen();
    typeName('🚙'.repeat(25));
    expect(screen.getByLabelText('Name on the gauge')).toHaveDisplayValue('🚙'.repeat(24));
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 24 characters/);
  });
});

describe('screen settings', () => {
  it('leave full screen at once', async () => {
    const app = await openDisplayScreen();
    expect(app.services.screenControl.isFullScreen).toBe(true);
    await app.pressControl('Full screen', 'switch');
    expect(app.services.screenControl.isFullScreen).toBe(false);
  });

  it('stay out of full screen after a restart', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Full screen', 'switch');
    expect((await restartApp(app)).services.screenControl.isFullScreen).toBe(false);
  });

  it('set the brightness at once', async () => {
    const app = await openDisplayScreen();
    const lowestStepIndex = 0;
    fireEvent(screen.getByLabelText('Brightness'), 'valueChange', lowestStepIndex);
    expect(app.services.screenControl.brightness).toBe(0.1);
  });

  it('keep the brightness after a restart', async () => {
    const app = await openDisplayScreen();
    const lowestStepIndex = 0;
    fireEvent(screen.getByLabelText('Brightness'), 'valueChange', lowestStepIndex);
    expect((await restartApp(app)).services.screenControl.brightness).toBe(0.1);
  });

  it('return to the system brightness', async () => {
    const app = await openDisplayScreen({ brightness: 0.3 });
    await app.pressControl('Use phone brightness', 'switch');
    expect(app.services.screenControl.brightness).toBeNull();
  });

  it('lock the orientation at once', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Reverse landscape', 'radio');
    expect(app.services.screenRotation.lock).toBe('reverseLandscape');
  });

  it('keep the orientation lock after a restart', async () => {
    const app = await openDisplayScreen();
    await app.pressControl('Reverse landscape', 'radio');
    expect((await restartApp(app)).services.screenRotation.lock).toBe('reverseLandscape');
  });
});
