import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startRecordingApp } from '../../../tests/support/startLogApp';
import { showNotice } from '../notices/notices';

const ERROR = new Error('Listener failure.');
const ERROR_TITLE = 'Something went wrong';

function throwError() {
  throw ERROR;
}

async function startApp() {
  const services = createFakeServices();
  services.system.logError = jest.fn();
  return startRecordingApp({ services });
}

describe('a store listener that throws', () => {
  async function startWithFaultyListener() {
    const app = await startApp();
    app.stores.tilt.subscribe(throwError);
    await app.advanceTime(500);
    return app;
  }

  it('does not silence the alarm', async () => {
    const app = await startApp();
    app.services.haptics.startAlarmVibration = throwError;
    app.simulator.setPose({ rollDeg: 35 });
    await app.advanceTime(3000);
    expect(app.services.alarmPlayer.getPlayingSources()).toHaveLength(1);
  });

  it('does not withhold readings from the recorder', async () => {
    const app = await startWithFaultyListener();
    // The recorder of the next session subscribes after the faulty listener.
    app.logging.stopRecording();
    app.logging.startRecording();
    await app.advanceTime(4500);
    app.logging.stopRecording();
    expect((await app.readLog())[0].samples).toHaveLength(5);
  });

  it('is reported to the driver', async () => {
    const app = await startWithFaultyListener();
    expect(app.getNoticeTitles()).toEqual([ERROR_TITLE]);
  });

  it('is reported again if it outlasts the dismissal of its notice', async () => {
    const app = await startWithFaultyListener();
    app.stores.notices.setState({ notices: [] });
    await app.advanceTime(500);
    expect(app.getNoticeTitles()).toEqual([ERROR_TITLE]);
  });

  it('does not cover a newer notice', async () => {
    const app = await startWithFaultyListener();
    showNotice(app.stores.notices, { id: 'newer', tone: 'info', title: 'Newer', message: '' });
    await app.advanceTime(500);
    expect(app.getNoticeTitles()).toEqual(['Newer', ERROR_TITLE]);
  });

  it('is logged once, however often it repeats', async () => {
    const app = await startWithFaultyListener();
    expect(app.services.system.logError.mock.calls).toEqual([[ERROR]]);
  });

  it('is reported even if it listens to the notices', async () => {
    const app = await startApp();
    app.stores.notices.subscribe(throwError);
    app.stores.notices.setState({ notices: [] });
    expect(app.getNoticeTitles()).toEqual([ERROR_TITLE]);
  });
});

describe('an uncaught exception', () => {
  it('is reported to the driver', async () => {
    const app = await startApp();
    app.services.system.emitUncaughtError(ERROR);
    expect(app.getNoticeTitles()).toEqual([ERROR_TITLE]);
  });

  it('is logged while the notice of a different one is showing', async () => {
    const app = await startApp();
    app.services.system.emitUncaughtError(new Error('Earlier failure.'));
    app.services.system.emitUncaughtError(ERROR);
    expect(app.services.system.logError).toHaveBeenLastCalledWith(ERROR);
  });

  it('is logged once if it alternates with a different one', async () => {
    const app = await startApp();
    const otherError = new Error('Other failure.');
    for (const error of [ERROR, otherError, ERROR]) app.services.system.emitUncaughtError(error);
    expect(app.services.system.logError.mock.calls).toEqual([[ERROR], [otherError]]);
  });
});
