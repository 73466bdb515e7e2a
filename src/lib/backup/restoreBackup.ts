import type { PickedDocument } from '../../services/FileExchange';
import type { FileStorage } from '../../services/FileStorage';
import type { LogDatabase } from '../logging/database/logDatabase';
import { saveSessions, type StoredSession } from '../logging/database/sessionTable';
import type { RestoreReport } from '../logging/jobTypes';
import { createProgressCounter, type ReportProgress } from '../logging/runJob';
import type { Settings } from '../settings/settingsSchema';
import { MAX_BACKUP_SIZE_BYTES } from './backupFormat';
import { mergeBackupSettings } from './backupSettings';
import { mergeSession } from './mergeSession';
import { readBackup } from './readBackup';
import type { BackupSession } from './recordSchemas';
import { createMissingSessionError, InvalidBackupError, REFUSAL_CAUSES } from './restoreErrors';
import { createRestoreStage } from './restoreStage';
import type { StagedSession } from './stagedSession';

/** The share of a restore's time that reading the file takes. Merging takes the rest. */
const READ_PROGRESS_SHARE = 0.8;

interface RestoreContext {
  database: LogDatabase;
  fileStorage: FileStorage;
  settings: Settings;
  recordingSessionId: string | null;
  reportProgress: ReportProgress;
}

async function stageFile(
  { database, fileStorage, reportProgress }: RestoreContext,
  file: PickedDocument,
): Promise<{ stagedSessions: StagedSession[]; backupSettings: unknown }> {
  const stage = createRestoreStage(database);
  const reader = fileStorage.openTemporaryFile(file.uri);
  const backupSettings = await readBackup(reader, {
    onRecords: stage.addRecords,
    onBytesRead: createProgressCounter(file.sizeBytes / READ_PROGRESS_SHARE, reportProgress),
  }).finally(reader.close);
  return { stagedSessions: await stage.finishStaging(), backupSettings };
}

function getBackupSession({ backupSession, sessionId }: StagedSession): BackupSession {
  if (!backupSession) throw createMissingSessionError(sessionId);
  return backupSession;
}

function countNewSamples(stagedSessions: StagedSession[]): number {
  return stagedSessions.reduce((sum, { newSampleCount }) => sum + newSampleCount, 0);
}

/** Returns the session rows that differ from the stored ones. */
async function mergeSessions(
  { database, reportProgress }: RestoreContext,
  stagedSessions: StagedSession[],
): Promise<StoredSession[]> {
  const addProgress = createProgressCounter(countNewSamples(stagedSessions), (fraction) =>
    reportProgress(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE)),
  );
  const changedSessions: StoredSession[] = [];
  for (const staged of stagedSessions) {
    const session = await mergeSession(database, staged, getBackupSession(staged), addProgress);
    if (session) changedSessions.push(session);
    await addProgress(0);
  }
  return changedSessions;
}

/**
 * Merges a backup into the log. Nothing is visible until one final transaction saves the session
 * rows, so a failure, a cancellation or a killed app leaves only unreferenced data sets behind.
 */
export async function restoreBackup(
  context: RestoreContext,
  file: PickedDocument,
): Promise<RestoreReport> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) throw new InvalidBackupError(REFUSAL_CAUSES.tooLarge);
  await context.reportProgress(0);
  const { stagedSessions, backupSettings } = await stageFile(context, file);
  const settings = mergeBackupSettings(context.settings, backupSettings ?? {});
  // The recorder owns the running session, and has all of it that a backup can hold.
  const mergeableSessions = stagedSessions.filter(
    ({ sessionId }) => sessionId !== context.recordingSessionId,
  );
  const changedSessions = await mergeSessions(context, mergeableSessions);
  await context.reportProgress(1);
  await context.database.runTransaction((transaction) =>
    saveSessions(transaction, changedSessions),
  );

  const addedSessionCount = mergeableSessions.filter(({ localSession }) => !localSession).length;
  return {
    addedSessionCount,
    extendedSessionCount: changedSessions.length - addedSessionCount,
    unchangedSessionCount: stagedSessions.length - changedSessions.length,
    addedSampleCount: countNewSamples(mergeableSessions),
    settings: JSON.stringify(settings) === JSON.stringify(context.settings) ? null : settings,
  };
}
