import type { AppServices } from '../../services/AppServices';
import { mergeBackupSettings } from '../backup/backupSettings';
import type { AppStores } from '../runtime/appStores';
import type { Settings } from '../settings/settingsSchema';
import { createLogDatabase } from './database/logDatabase';
import { startLogJobs, type JobServices, type LogJobs } from './logJobs';
import {
  startRecordingController,
  type RecordingController,
} from './recording/recordingController';
import type { CaptureServices, CaptureStores } from './recording/sessionCapture';
import { createLogQueries, type LogQueries } from './review/logQueries';

export interface LoggingController
  extends Omit<RecordingController, 'flushRecording'>, LogQueries, LogJobs {
  /** Applies the settings of a restore report. Keeps this phone's calibration and picked files. */
  applyBackupSettings: (settings: Settings) => void;
}

export function startLoggingController(
  services: CaptureServices & JobServices & Pick<AppServices, 'openDatabase'>,
  stores: CaptureStores & Pick<AppStores, 'logging' | 'notices'>,
): LoggingController {
  const database = createLogDatabase(services.openDatabase);
  const recorder = startRecordingController(services, stores, database);
  return {
    startRecording: recorder.startRecording,
    stopRecording: recorder.stopRecording,
    ...createLogQueries(database),
    ...startLogJobs(services, stores, database, recorder),
    applyBackupSettings(backupSettings) {
      stores.settings.setState((settings) => mergeBackupSettings(settings, backupSettings));
    },
    dispose() {
      recorder.dispose();
      database.close().catch(() => undefined);
    },
  };
}
