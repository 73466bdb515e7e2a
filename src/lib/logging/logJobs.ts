import { Mutex } from 'async-mutex';

import type { AppServices } from '../../services/AppServices';
import type { PickedDocument } from '../../services/FileExchange';
import { restoreBackup } from '../backup/restoreBackup';
import { defineBackupExport } from '../backup/writeBackup';
import { writeExportFile, type ExportDefinition } from '../export/exportFile';
import { defineSessionExport } from '../export/sessionExport';
import type { AppStores } from '../runtime/appStores';
import { deleteUnreferencedDataSets } from './database/dataSetTable';
import type { LogDatabase } from './database/logDatabase';
import { deleteOtherSessions, deleteSession } from './database/sessionTable';
import type { ExportFormat, JobOptions, JobResult, RestoreReport } from './jobTypes';
import { incrementRevision } from './loggingState';
import type { RecordingController } from './recording/recordingController';
import { JobCanceledError, runJob } from './runJob';

/** Jobs run one at a time, beside a running recording, and never reject. */
export interface LogJobs {
  /** Stops the recording first if `sessionId` is the running session. */
  eraseSession: (sessionId: string) => Promise<JobResult>;
  /** Keeps the running session, which goes on recording. */
  eraseAllSessions: () => Promise<JobResult>;
  /** Writes the file, then opens the share sheet. */
  exportSession: (
    sessionId: string,
    format: ExportFormat,
    options?: JobOptions,
  ) => Promise<JobResult>;
  /** Writes the file, then opens the share sheet. */
  exportBackup: (options?: JobOptions) => Promise<JobResult>;
  /** Restores the temporary file `options.file` and deletes it. Without one, opens the picker. */
  restoreBackup: (
    options?: JobOptions & { file?: PickedDocument },
  ) => Promise<JobResult<RestoreReport>>;
}

export type JobServices = Pick<AppServices, 'clock' | 'fileExchange' | 'fileStorage' | 'system'>;

export function startLogJobs(
  services: JobServices,
  stores: Pick<AppStores, 'logging' | 'settings'>,
  database: LogDatabase,
  recorder: Pick<RecordingController, 'flushRecording' | 'stopRecording'>,
): LogJobs {
  const { clock, fileExchange, fileStorage } = services;
  const jobMutex = new Mutex();

  function getRecordingSessionId(): string | null {
    return stores.logging.getState().recording?.sessionId ?? null;
  }

  function scheduleCleanup(): void {
    // Unreferenced data is invisible, and the next job or launch tries again after a failure.
    jobMutex.runExclusive(() => deleteUnreferencedDataSets(database)).catch(() => undefined);
  }

  function discardPickedFile({ uri }: PickedDocument): Promise<void> {
    // The system clears temporary files too. This must not turn a finished restore into a failure.
    return fileStorage.deleteTemporaryFile(uri).catch(() => undefined);
  }

  async function changeSessions<Value>(applyChange: () => Promise<Value>): Promise<Value> {
    const value = await jobMutex.runExclusive(applyChange).finally(scheduleCleanup);
    incrementRevision(stores.logging);
    return value;
  }

  function shareExport(
    defineExport: () => ExportDefinition | Promise<ExportDefinition>,
    options: JobOptions = {},
  ): Promise<JobResult> {
    return runJob(services, options, async (reportProgress) => {
      const { uri, mimeType } = await jobMutex.runExclusive(async () => {
        recorder.flushRecording();
        return writeExportFile(fileStorage, await defineExport(), { database, reportProgress });
      });
      await fileExchange.shareFile(uri, mimeType);
    });
  }

  scheduleCleanup();

  return {
    eraseSession(sessionId) {
      if (sessionId === getRecordingSessionId()) recorder.stopRecording();
      return runJob(services, {}, () => changeSessions(() => deleteSession(database, sessionId)));
    },

    eraseAllSessions: () =>
      runJob(services, {}, () =>
        changeSessions(() => deleteOtherSessions(database, getRecordingSessionId())),
      ),

    exportSession: (sessionId, format, options) =>
      shareExport(() => defineSessionExport(database, sessionId, format), options),

    exportBackup: (options) =>
      shareExport(() => {
        const settings = stores.settings.getState();
        const recordingSessionId = getRecordingSessionId();
        return defineBackupExport({ settings, recordingSessionId }, clock.getEpochMs());
      }, options),

    restoreBackup: (options = {}) =>
      runJob(services, options, async (reportProgress) => {
        const file = options.file ?? (await fileExchange.pickDocument('backup'));
        if (!file) throw new JobCanceledError();
        return changeSessions(() => {
          const settings = stores.settings.getState();
          const recordingSessionId = getRecordingSessionId();
          const context = { database, fileStorage, settings, recordingSessionId, reportProgress };
          return restoreBackup(context, file);
        }).finally(() => discardPickedFile(file));
      }),
  };
}
