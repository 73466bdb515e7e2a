import {
  formatFileNameTime,
  type ExportContext,
  type ExportDefinition,
} from '../export/exportFile';
import { listEpisodes } from '../logging/database/episodeTable';
import { splitIntoChunks } from '../logging/database/insertRows';
import { visitSamplePages } from '../logging/database/sampleTable';
import { listSessions } from '../logging/database/sessionTable';
import { UserFacingError } from '../logging/logErrors';
import { createProgressCounter } from '../logging/runJob';
import type { Settings } from '../settings/settingsSchema';
import { BACKUP_VERSION, MAX_BACKUP_SIZE_BYTES, type ListName } from './backupFormat';
import { toEpisodeRecord, toSampleRecord, toSessionRecord } from './backupRecords';

type WriteText = ExportContext['writeText'];
type WriteRecords = (records: object[]) => void;

interface BackupSource {
  settings: Settings;
  recordingSessionId: string | null;
}

/** Refuses to write a backup that would be too large to restore. */
export function limitBackupSize(writeText: WriteText, maxSizeBytes: number): WriteText {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  return (text) => {
    sizeBytes += encoder.encode(text).length;
    if (sizeBytes > maxSizeBytes) {
      throw new UserFacingError(
        'Your logs would make a backup of over 1 GB, which is too large to restore. Export and erase some old sessions, then try again.',
      );
    }
    writeText(text);
  };
}

/** Writes one top-level array, with one record per line. */
async function writeList(
  writeText: WriteText,
  listName: ListName,
  writeItems: (writeRecords: WriteRecords) => Promise<void>,
): Promise<void> {
  let separator = '\n';
  writeText(`,\n"${listName}":[`);
  await writeItems((records) => {
    writeText(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
    separator = ',\n';
  });
  writeText('\n]');
}

async function writeBackup(
  { database, reportProgress, ...context }: ExportContext,
  { settings, recordingSessionId }: BackupSource,
): Promise<void> {
  const writeText = limitBackupSize(context.writeText, MAX_BACKUP_SIZE_BYTES);
  const sessions = await listSessions(database);
  const totalSampleCount = sessions.reduce((sum, { sampleCount }) => sum + sampleCount, 0);
  const addProgress = createProgressCounter(totalSampleCount, reportProgress);

  writeText(`{"version":${BACKUP_VERSION},\n"settings":${JSON.stringify(settings)}`);
  await writeList(writeText, 'sessions', async (writeRecords) => {
    for (const chunk of splitIntoChunks(sessions)) {
      writeRecords(
        chunk.map((session) => toSessionRecord(session, session.id === recordingSessionId)),
      );
      await addProgress(0);
    }
  });
  await writeList(writeText, 'episodes', async (writeRecords) => {
    for (const { id, dataSetId } of sessions) {
      for (const chunk of splitIntoChunks(await listEpisodes(database, dataSetId))) {
        writeRecords(chunk.map((episode) => toEpisodeRecord(episode, id)));
        await addProgress(0);
      }
    }
  });
  await writeList(writeText, 'samples', async (writeRecords) => {
    for (const session of sessions) {
      await visitSamplePages(database, session, (samples) => {
        writeRecords(samples.map((sample) => toSampleRecord(sample, session.id)));
        return addProgress(samples.length);
      });
    }
  });
  writeText('}\n');
}

export function defineBackupExport(source: BackupSource, createdAtMs: number): ExportDefinition {
  return {
    fileName: `sidehill-backup-${formatFileNameTime(createdAtMs)}.json`,
    mimeType: 'application/json',
    writeContents: (context) => writeBackup(context, source),
  };
}
