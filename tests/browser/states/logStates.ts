import { createBackupObject } from '../../../dev/sampleSessions/createBackupObject';
import { createTrailRun } from '../../../dev/sampleSessions/trailRun';
import {
  combineSteps,
  openScreen,
  pickTextFile,
  pressControl,
  relaunchApp,
  setFaults,
  suspendOperation,
  waitForProgress,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const SETTINGS_ONLY_BACKUP = JSON.stringify({
  version: 1,
  sessions: [],
  samples: [],
  settings: { sensitivity: 2 },
});

const TRAIL_BACKUP = JSON.stringify(
  createBackupObject([createTrailRun({ id: 'trail', startedAtMs: 0, durationSec: 2000 })]),
);

/** Stops a job on the sample sessions, or on TRAIL_BACKUP, about half way. */
const suspendJob = suspendOperation('databaseStatement', 14);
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

const openExportSheet = combineSteps(
  openSession('sample-trail'),
  pressControl('Export'),
  waitForText('Export CSV'),
);

export const LOG_STATES: ScreenStates = {
  log: openFilledLog,
  'log-loading': combineSteps(
    suspendOperation('databaseStatement'),
    openLog,
    waitForProgress('Loading the log'),
  ),
  'log-empty': combineSteps(openLog, waitForText('No logs yet')),
  'log-recording': combineSteps(pressControl('Start recording'), openFilledLog),
  'log-unreadable': combineSteps(
    setFaults('databaseUnreadable'),
    relaunchApp,
    openLog,
    waitForText('Try again'),
  ),
  'log-erase-sheet': combineSteps(openFilledLog, pressControl('Erase all'), waitForText('Cancel')),
  'log-erase-busy': combineSteps(
    openFilledLog,
    pressControl('Erase all'),
    suspendOperation('databaseStatement'),
    pressControl('Erase 4 sessions'),
    waitForProgress('Erasing…'),
  ),
  'log-backup-busy': combineSteps(
    openFilledLog,
    suspendJob,
    pressControl('Backup'),
    waitForProgress('Backing up…'),
  ),
  'log-backup-failed': combineSteps(
    openFilledLog,
    setFaults('storageFull'),
    pressControl('Backup'),
    waitForText(/space/),
  ),
  'log-restore-busy': combineSteps(
    openLog,
    waitForText('No logs yet'),
    suspendJob,
    pickTextFile('Restore', 'backup.json', TRAIL_BACKUP),
    waitForText('Cancel'),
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
  'session-loading': combineSteps(
    suspendOperation('databaseStatement'),
    openScreen('/session/sample-trail'),
    waitForProgress('Loading the session'),
  ),
  'session-no-position': openSession('sample-no-position'),
  'session-one-sample': openSession('sample-one-sample'),
  'session-no-samples': openSession('sample-empty'),
  'session-export-sheet': openExportSheet,
  'session-export-busy': combineSteps(
    openExportSheet,
    suspendJob,
    pressControl('Export CSV'),
    waitForProgress('Exporting…'),
  ),
  'session-export-failed': combineSteps(
    openExportSheet,
    setFaults('storageFull'),
    pressControl('Export CSV'),
    waitForText('Could not export'),
  ),
  'session-erase-sheet': combineSteps(
    openSession('sample-trail'),
    pressControl('Erase session'),
    waitForText('Erase this session?'),
  ),
  'session-recording': combineSteps(
    pressControl('Start recording'),
    openLog,
    (app) => app.page.getByTestId('session-row').click(),
    waitForText('Duration'),
  ),
  'session-unknown': combineSteps(openScreen('/session/unknown'), waitForText('Go to the log')),
};
