import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startSimulator } from '../../dev/simulator/startSimulator';
import { RuntimeProvider } from '../../src/components/runtime/RuntimeProvider';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

function RecordScreen() {
  return <Text onPress={useAppRuntime().controllers.logging.startRecording}>Record</Text>;
}

function throwError() {
  throw new Error('Simulated failure.');
}

async function renderRoot(services = createFakeServices()) {
  const simulator = startSimulator(services);
  const Screen = jest.fn(() => <RecordScreen />);
  const createRoot = () => (
    <RuntimeProvider services={services}>
      <Screen />
    </RuntimeProvider>
  );
  const advanceTime = (durationMs) => act(async () => services.clock.advanceTime(durationMs));
  render(createRoot());
  await advanceTime(0);

  function crashScreen() {
    Screen.withImplementation(throwError, () => screen.rerender(createRoot()));
  }
  return { services, simulator, advanceTime, crashScreen };
}

describe('a render error during a recording', () => {
  async function renderCrashedRecording() {
    const app = await renderRoot();
    await app.advanceTime(2000);
    fireEvent.press(screen.getByText('Record'));
    await app.advanceTime(2500);
    app.crashScreen();
    return app;
  }

  async function renderCrashedAlarm() {
    const app = await renderCrashedRecording();
    app.simulator.setPose({ rollDeg: 35 });
    await app.advanceTime(0);
    await app.advanceTime(3000);
    return app;
  }

  it('loses no sample before or after it', async () => {
    const app = await renderCrashedRecording();
    await app.advanceTime(0);
    await app.advanceTime(4000);
    await act(async () => app.services.lifecycle.setState('inactive'));
    expect(await app.services.databaseFile.queryRows('SELECT id FROM samples')).toHaveLength(7);
  });

  it('does not silence the alarm', async () => {
    const app = await renderCrashedAlarm();
    expect(app.services.alarmPlayer.getPlayingSources()).toHaveLength(1);
  });

  it('still offers Mute', async () => {
    const app = await renderCrashedAlarm();
    fireEvent.press(screen.getByRole('button', { name: 'Mute alarm' }));
    expect(app.services.alarmPlayer.getPlayingSources()).toEqual([]);
  });

  it('says that the alarms carry on', async () => {
    await renderCrashedRecording();
    expect(screen.getByText(/alarms and any recording carry on/)).toBeOnTheScreen();
  });

  it('ends with Reload screen', async () => {
    await renderCrashedRecording();
    fireEvent.press(screen.getByRole('button', { name: 'Reload screen' }));
    expect(screen.getByText('Record')).toBeOnTheScreen();
  });
});

describe('a render error while the tilt is not monitored', () => {
  it('says that the alarms are off', async () => {
    const app = await renderRoot();
    app.crashScreen();
    expect(screen.getByText(/alarms are off/)).toBeOnTheScreen();
  });
});

describe('a failed startup', () => {
  function renderFailedStartup() {
    const services = createFakeServices();
    jest.spyOn(services.system, 'hideSplashScreen');
    jest.spyOn(services.lifecycle, 'subscribe').mockImplementationOnce(throwError);
    return renderRoot(services);
  }

  it('says that the alarms are off', async () => {
    await renderFailedStartup();
    expect(screen.getByText(/alarms and recording are off/)).toBeOnTheScreen();
  });

  it('hides the splash screen, which would cover the message', async () => {
    const app = await renderFailedStartup();
    expect(app.services.system.hideSplashScreen).toHaveBeenCalled();
  });

  it('is tried again on Restart', async () => {
    const app = await renderFailedStartup();
    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
    await app.advanceTime(0);
    expect(screen.getByText('Record')).toBeOnTheScreen();
  });
});
