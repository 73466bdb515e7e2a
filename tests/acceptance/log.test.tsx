import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderLog, renderRecording } from '../support/logScreens';
import { renderApp, type RenderedApp } from '../support/renderApp';

const EMPTY_STATE_TEXT = 'No logs yet — tap record on the gauge.';

async function readLog({ controllers: { logging } }: RenderedApp) {
  const sessions = await logging.listSessions();
  return Promise.all(
    sessions.map(async ({ id }) => ({ id, samples: await logging.getSamplePage(id, 0, 100) })),
  );
}

/** Makes a backup and queues it as the result of the next document pick. */
async function queueBackup(app: RenderedApp) {
  await app.pressControl('Backup');
  const { fileExchange } = app.services;
  fileExchange.queueDocument('backup.json', fileExchange.sharedFiles[0].bytes);
}

describe('acceptance check 1: fresh install', () => {
  it('shows the empty-state message on the Log tab', async () => {
    const app = await renderApp();

    await app.pressControl('Log', 'tab');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });
});

describe('acceptance check 8: logging', () => {
  it('lists a session of about 10 samples after 10 s at an interval of 1 s', async () => {
    const app = await renderRecording(10_000);

    await app.pressControl('Stop recording');
    await app.pressControl('Log', 'tab');

    expect(screen.getByTestId('session-row')).toHaveTextContent(/0:10.*\D1[01] samples/);
  });

  it('shows the red dot only while recording', async () => {
    const app = await renderRecording(1000);
    expect(screen.getByTestId('recording-dot')).toBeVisible();

    await app.pressControl('Stop recording');

    expect(screen.queryByTestId('recording-dot')).toBeNull();
  });
});

describe('acceptance check 10: backup and restore', () => {
  it('returns the erased sessions and samples with the same ids', async () => {
    const app = await renderRecording(10_000);
    await app.pressControl('Stop recording');
    await app.pressControl('Log', 'tab');
    const expectedLog = await readLog(app);
    await queueBackup(app);
    await app.pressControl('Erase all');
    await app.pressControl('Erase 1 session');
    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();

    await app.pressControl('Restore');

    expect(screen.getByText(/^Added 1 session and 1[01] samples\.$/)).toBeVisible();
    expect(screen.getByTestId('session-row')).toBeVisible();
    expect(await readLog(app)).toEqual(expectedLog);
  });
});

describe('session list', () => {
  it('puts the newest session first', async () => {
    await renderLog([{}, {}]);

    expect(screen.getAllByTestId('session-row')[0]).toHaveTextContent(/^7 Jun 2025, 10:43/);
  });

  it('mounts only the first rows of a long list', async () => {
    await renderLog(Array.from({ length: 100 }, () => ({ durationSec: 1 })));

    expect(screen.getByLabelText('Sessions 100')).toBeVisible();
    expect(screen.getAllByTestId('session-row').length).toBeLessThan(30);
  });

  it('marks the session that is being recorded', async () => {
    const app = await renderRecording(1000);

    await app.pressControl('Log', 'tab');

    expect(screen.getByTestId('session-row')).toHaveTextContent(/Recording/);
  });

  it('recovers from a database failure on Try again', async () => {
    const app = await renderApp();
    app.services.databaseFile.faults.failsToOpen = true;
    await app.pressControl('Log', 'tab');
    expect(screen.getByText('The log could not be read')).toBeVisible();

    app.services.databaseFile.faults.failsToOpen = false;
    await app.pressControl('Try again');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });
});

describe('Erase all', () => {
  it('erases nothing if the confirmation is cancelled', async () => {
    const app = await renderLog([{}, {}]);

    await app.pressControl('Erase all');
    await app.pressControl('Cancel');

    expect(await readLog(app)).toHaveLength(2);
  });

  it('keeps the session that is being recorded', async () => {
    const app = await renderLog([{}, {}]);
    act(app.controllers.logging.startRecording);
    await app.advanceTime(1000);

    await app.pressControl('Erase all');
    await app.pressControl('Erase 2 sessions');

    expect(screen.getByTestId('session-row')).toHaveTextContent(/Recording/);
  });
});

describe('Backup', () => {
  it('reports full storage', async () => {
    const app = await renderLog([{}]);
    app.services.fileStorage.isFull = true;

    await app.pressControl('Backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not back up.*storage is full/);
  });

  it('shares no file after Cancel', async () => {
    const app = await renderLog([{}]);
    // A slow write makes the job yield, and the job then waits until the test resumes it.
    let resumeJob = () => {};
    app.services.system.yieldToEventLoop = () => new Promise((resolve) => (resumeJob = resolve));
    const { createTemporaryFile } = app.services.fileStorage;
    app.services.fileStorage.createTemporaryFile = (fileName) => {
      app.services.clock.advanceTime(100);
      return createTemporaryFile(fileName);
    };
    await app.pressControl('Backup');
    expect(screen.getByRole('progressbar', { name: 'Backing up…' })).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    resumeJob();
    await app.advanceTime(0);

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(app.services.fileExchange.sharedFiles).toEqual([]);
  });
});

describe('Restore', () => {
  it('does not call the log empty while it runs', async () => {
    const app = await renderLog([]);
    app.services.fileExchange.pickDocument = () => new Promise(() => undefined);
    await app.pressControl('Restore');
    expect(screen.queryByText(/No logs yet/)).toBeNull();
  });

  it.each([
    { answer: 'Keep mine', expectedSensitivity: 2 },
    { answer: 'Replace mine', expectedSensitivity: 9 },
  ])(
    'leaves sensitivity at $expectedSensitivity after $answer',
    async ({ answer, expectedSensitivity }) => {
      const app = await renderApp({ initialUrl: '/log', settings: { sensitivity: 9 } });
      await queueBackup(app);
      await act(async () => app.stores.settings.setState({ sensitivity: 2 }));

      await app.pressControl('Restore');
      await app.pressControl(answer);

      expect(app.stores.settings.getState().sensitivity).toBe(expectedSensitivity);
    },
  );

  it.each([
    { text: 'timestamp,pitch_deg', expectedCause: /This is a CSV export/ },
    { text: '{"version":1,"sessions":[', expectedCause: /the file ends too soon/ },
    { text: '{"version":2,"sessions":[],"samples":[]}', expectedCause: /newer version/ },
  ])('names the cause of refusing $text', async ({ text, expectedCause }) => {
    const app = await renderApp({ initialUrl: '/log' });
    app.services.fileExchange.queueDocument('backup.json', new TextEncoder().encode(text));

    await app.pressControl('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause);
  });

  it('shows no message if the picker is cancelled', async () => {
    const app = await renderApp({ initialUrl: '/log' });

    await app.pressControl('Restore');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('logging settings', () => {
  it('saves the chosen interval', async () => {
    const app = await renderApp({ initialUrl: '/settings/logging' });

    await app.pressControl('Every 30 s', 'radio');

    expect(app.stores.settings.getState().logIntervalSec).toBe(30);
  });
});
