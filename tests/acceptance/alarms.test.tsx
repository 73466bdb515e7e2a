import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createMp3Bytes } from '../../dev/fakes/fakeAlarmPlayer';
import { holdRoll } from '../support/holdRoll';
import { renderApp, type RenderedApp } from '../support/renderApp';

const HORN_BYTES = createMp3Bytes('horn');
const CORRUPT_BYTES = new TextEncoder().encode('<html>Not found</html>');
const DELAY_STEPS_PER_SEC = 2;
const FIRST_BUILT_IN_SOUND = { soundId: 'pulse' };

function renderAlarmsScreen() {
  return renderApp({ initialUrl: '/settings/alarms' });
}

function enterLimit(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

function getSavedConfigs(app: RenderedApp) {
  return app.stores.settings.getState().alarms.axes;
}

async function pickSound(app: RenderedApp, name: string, bytes: Uint8Array<ArrayBuffer>) {
  app.services.fileExchange.queueDocument(name, bytes);
  await app.pressControl('Pick mp3');
}

async function triggerAlarm(app: RenderedApp) {
  await holdRoll(app, 0, 1000);
  await holdRoll(app, 35, 3000);
}

describe('acceptance check 5: alarm timing', () => {
  it('shows yellow at 25° and red at 35°, and sounds after about 2 s', async () => {
    const app = await renderAlarmsScreen();
    enterLimit('Driver side down warning', '20');
    enterLimit('Driver side down danger', '30');
    fireEvent(screen.getByLabelText('Delay before sound'), 'valueChange', 2 * DELAY_STEPS_PER_SEC);
    await app.pressControl('Back');
    await holdRoll(app, 0, 1000);

    await holdRoll(app, 25, 3000);
    expect(screen.getByTestId('roll-level')).toHaveTextContent('Warning');

    await holdRoll(app, 35, 300);
    expect(screen.getByTestId('roll-level')).toHaveTextContent('Danger');
    await app.advanceTime(1700);
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([]);
    await app.advanceTime(300);
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([FIRST_BUILT_IN_SOUND]);
  });
});

describe('acceptance check 6: invalid limits', () => {
  it('blocks warning 40 and danger 30 with an inline error', async () => {
    const app = await renderAlarmsScreen();
    enterLimit('Driver side down warning', '40');
    enterLimit('Driver side down danger', '30');
    expect(screen.getByText('Danger must be higher than warning (40°).')).toBeOnTheScreen();
    expect(getSavedConfigs(app).rollDriver).toMatchObject({ warningDeg: 20, dangerDeg: 25 });
  });

  it('saves both limits once the second makes the pair valid', async () => {
    const app = await renderAlarmsScreen();
    enterLimit('Driver side down warning', '40');
    enterLimit('Driver side down danger', '45');
    expect(getSavedConfigs(app).rollDriver).toMatchObject({ warningDeg: 40, dangerDeg: 45 });
  });

  it('names the range when the text is not a number', async () => {
    await renderAlarmsScreen();
    enterLimit('Nose up danger', 'steep');
    expect(screen.getByText('Danger must be a number from 1° to 60°.')).toBeOnTheScreen();
  });

  it('accepts spaces, a degree sign and a decimal comma', async () => {
    const app = await renderAlarmsScreen();
    enterLimit('Passenger side down danger', ' 26 ');
    enterLimit('Nose up danger', '35°');
    enterLimit('Nose down warning', '22,5');
    expect(getSavedConfigs(app)).toMatchObject({
      rollPassenger: { dangerDeg: 26 },
      pitchMax: { dangerDeg: 35 },
      pitchMin: { warningDeg: 22.5 },
    });
  });
});

describe('acceptance check 7: custom alarm sound', () => {
  it('plays the picked mp3 in danger, also after a restart', async () => {
    const firstLaunch = await renderAlarmsScreen();
    await pickSound(firstLaunch, 'Horn.mp3', HORN_BYTES);
    expect(screen.getByRole('radio', { name: 'Horn.mp3' })).toBeChecked();

    const { services } = firstLaunch;
    await triggerAlarm(await renderApp({ services }));
    const playingFiles = services.alarmPlayer
      .getPlayingSources()
      .map((source) => 'uri' in source && services.fileStorage.getFileBytes(source.uri));
    expect(playingFiles).toEqual([HORN_BYTES]);
  });

  it('falls back to sound 1 with a notice when the picked file is corrupt', async () => {
    const app = await renderAlarmsScreen();
    await app.pressControl('Siren', 'radio');
    await pickSound(app, 'Horn.mp3', CORRUPT_BYTES);
    expect(screen.getByText(/“Horn.mp3” could not be played/)).toBeOnTheScreen();

    await app.pressControl('Back');
    await triggerAlarm(app);
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([FIRST_BUILT_IN_SOUND]);
  });

  it('falls back to sound 1 with a notice when the file fails during an alarm', async () => {
    const app = await renderAlarmsScreen();
    await pickSound(app, 'Horn.mp3', HORN_BYTES);
    await app.pressControl('Back');
    await triggerAlarm(app);

    act(() => app.services.alarmPlayer.failPlayback());
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([FIRST_BUILT_IN_SOUND]);
    await app.pressControl('Mute alarm');
    expect(screen.getByText('Using the Pulse sound')).toBeOnTheScreen();
  });
});

describe('an alarm on the gauge', () => {
  it('is silenced by Mute', async () => {
    const app = await renderApp();
    await triggerAlarm(app);
    await app.pressControl('Mute alarm');
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([]);
  });

  it('stays red after Mute', async () => {
    const app = await renderApp();
    await triggerAlarm(app);
    await app.pressControl('Mute alarm');
    expect(screen.getByTestId('roll-level')).toHaveTextContent('Danger');
  });

  it('shows a stalled sensor as stalled', async () => {
    const app = await renderApp();
    await triggerAlarm(app);
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(3000);
    expect(screen.getAllByText('Sensor stalled')).not.toHaveLength(0);
  });

  it('keeps sounding while the sensor is stalled', async () => {
    const app = await renderApp();
    await triggerAlarm(app);
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(3000);
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([FIRST_BUILT_IN_SOUND]);
  });
});

describe('the Alarms screen', () => {
  it('previews the selected sound', async () => {
    const app = await renderAlarmsScreen();
    await app.pressControl('Whoop', 'radio');
    await app.pressControl('Preview');
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([{ soundId: 'whoop' }]);
  });

  it.each(['Stop preview', 'Back', 'Help for this screen'])(
    'ends the preview on "%s"',
    async (name) => {
      const app = await renderAlarmsScreen();
      await app.pressControl('Preview');
      await app.pressControl(name);
      expect(app.services.alarmPlayer.getPlayingSources()).toEqual([]);
    },
  );

  it('saves a typed limit when the keyboard hides without a blur event, only on Android', async () => {
    const app = await renderAlarmsScreen();
    fireEvent.changeText(screen.getByLabelText('Driver side down danger'), '22');
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    const expectedDangerDeg = Platform.select({ android: 22, ios: 25 });
    expect(getSavedConfigs(app).rollDriver.dangerDeg).toBe(expectedDangerDeg);
  });

  it('refuses a file over 50 MB inline', async () => {
    const app = await renderAlarmsScreen();
    app.services.fileExchange.nextDocument = {
      uri: 'file:///cache/Mix.mp3',
      name: 'Mix.mp3',
      sizeBytes: 60_000_000,
    };
    await app.pressControl('Pick mp3');
    expect(screen.getByText('That file is over 50 MB. Pick a shorter sound.')).toBeOnTheScreen();
  });

  it('replaces an invalid entry with a starting point', async () => {
    const app = await renderAlarmsScreen();
    enterLimit('Driver side down warning', '40');
    await app.pressControl('Roof load', 'radio');
    expect(screen.getByLabelText('Driver side down warning')).toHaveDisplayValue('15°');
  });

  it('asks before a starting point replaces custom limits', async () => {
    const app = await renderAlarmsScreen();
    await app.pressControl('Increase Driver side down danger');
    await app.pressControl('Roof load', 'radio');
    expect(getSavedConfigs(app).rollDriver.dangerDeg).toBe(26);
    await app.pressControl('Replace');
    expect(getSavedConfigs(app).rollDriver.dangerDeg).toBe(20);
  });

  it.each(['Roll alarm', 'Driver side down'])(
    'keeps the gauge quiet with "%s" off',
    async (name) => {
      const app = await renderAlarmsScreen();
      await app.pressControl(name, 'switch');
      await app.pressControl('Back');
      await triggerAlarm(app);
      expect(screen.getByTestId('roll-alarm-off')).toBeOnTheScreen();
      expect(app.services.alarmPlayer.getPlayingSources()).toEqual([]);
    },
  );
});
