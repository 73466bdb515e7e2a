import {
  combineSteps,
  openScreen,
  pickTextFile,
  pressControl,
  relaunchApp,
  setFaults,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const SETTINGS_ONLY_BACKUP = JSON.stringify({
  version: 1,
  sessions: [],
  samples: [],
  settings: { sensitivity: 2 },
});

const openLog = pressControl('Log', 'tab');
const openFilledLog = combineSteps(
  (app) => app.addSampleSessions(),
  openLog,
  waitForText('Erase all'),
);

function openSession(sessionId: string) {
  return combineSteps(
    (app) => app.addSampleSessions(),
    openScreen(`/session/${sessionId}`),
    waitForText('Duration'),
  );
}

export const LOG_STATES: ScreenStates = {
  log: openFilledLog,
  'log-empty': combineSteps(openLog, waitForText('No logs yet')),
  'log-recording': combineSteps(pressControl('Start recording'), openFilledLog),
  'log-unreadable': combineSteps(
    setFaults('databaseUnreadable'),
    relaunchApp,
    openLog,
    waitForText('Try again'),
  ),
  'log-erase-sheet': combineSteps(openFilledLog, pressControl('Erase all'), waitForText('Cancel')),
  'log-backup-failed': combineSteps(
    openFilledLog,
    setFaults('storageFull'),
    pressControl('Backup'),
    waitForText(/space/),
  ),
  'log-restore-refused': combineSteps(
    openLog,
    pickTextFile('Restore', 'run.csv', 'timestamp,pitch_deg'),
    waitForText(/CSV/),
  ),
  'log-restore-question': combineSteps(
    openLog,
    pickTextFile('Restore', 'backup.json', SETTINGS_ONLY_BACKUP),
    waitForText('Keep mine'),
  ),
  session: openSession('sample-trail'),
  'session-no-position': openSession('sample-no-position'),
  'session-one-sample': openSession('sample-one-sample'),
  'session-no-samples': openSession('sample-empty'),
  'session-export-sheet': combineSteps(
    openSession('sample-trail'),
    pressControl('Export'),
    waitForText('Export CSV'),
  ),
  'session-recording': combineSteps(
    pressControl('Start recording'),
    openLog,
    (app) => app.page.getByTestId('session-row').click(),
    waitForText('Duration'),
  ),
  'session-unknown': combineSteps(openScreen('/session/unknown'), waitForText('Go to the log')),
};
