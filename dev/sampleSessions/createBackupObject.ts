import { BACKUP_VERSION } from '../../src/lib/backup/backupFormat';
import {
  toEpisodeRecord,
  toSampleRecord,
  toSessionRecord,
} from '../../src/lib/backup/backupRecords';
import type { SessionRecords } from '../../src/lib/logging/logTypes';

interface BackupObject {
  version: number;
  settings: object;
  sessions: ReturnType<typeof toSessionRecord>[];
  samples: ReturnType<typeof toSampleRecord>[];
  episodes: ReturnType<typeof toEpisodeRecord>[];
}

/** Returns the contents of a backup file that holds `runs` and no settings. */
export function createBackupObject(runs: SessionRecords[]): BackupObject {
  return {
    version: BACKUP_VERSION,
    settings: {},
    sessions: runs.map(({ session }) => toSessionRecord(session, false)),
    samples: runs.flatMap(({ session, samples }) =>
      samples.map((sample) => toSampleRecord(sample, session.id)),
    ),
    episodes: runs.flatMap(({ session, episodes }) =>
      episodes.map((episode) => toEpisodeRecord(episode, session.id)),
    ),
  };
}
