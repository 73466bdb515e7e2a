import type { z } from 'zod';

import type { FileReader } from '../../services/FileStorage';
import type { LogEpisode, LogSample } from '../logging/logTypes';
import { BACKUP_VERSION } from './backupFormat';
import {
  createBackupParser,
  type BackupOutline,
  type BackupParser,
  type ListItem,
} from './backupParser';
import {
  episodeSchema,
  sampleSchema,
  sessionSchema,
  type BackupSession,
  type WithSessionId,
} from './recordSchemas';
import {
  createInvalidRecordError,
  createInvalidValueError,
  createMissingListError,
  createWrongFileError,
  InvalidBackupError,
  REFUSAL_CAUSES,
} from './restoreErrors';

/** About 20 samples. Parsing and validating them takes under 10 ms without a JIT. */
const CHUNK_SIZE_BYTES = 4096;

export interface BackupRecords {
  sessions: BackupSession[];
  samples: WithSessionId<LogSample>[];
  episodes: WithSessionId<LogEpisode>[];
}

interface BackupListeners {
  onRecords: (records: BackupRecords) => Promise<void>;
  onBytesRead: (byteCount: number) => Promise<void>;
}

function parseItem<Output>(
  schema: z.ZodType<Output>,
  { listName, index, value }: ListItem,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw createInvalidRecordError(listName, index, value, result.error);
  return result.data;
}

function parseItems(items: ListItem[]): BackupRecords {
  const records: BackupRecords = { sessions: [], samples: [], episodes: [] };
  for (const item of items) {
    if (item.listName === 'samples') records.samples.push(parseItem(sampleSchema, item));
    else if (item.listName === 'episodes') records.episodes.push(parseItem(episodeSchema, item));
    else records.sessions.push(parseItem(sessionSchema, item));
  }
  return records;
}

function parseChunk(parser: BackupParser, bytes: Uint8Array): ListItem[] {
  try {
    return parser.parseChunk(bytes);
  } catch {
    throw resemblesBackup(parser.outline)
      ? new InvalidBackupError(REFUSAL_CAUSES.malformed)
      : createWrongFileError(bytes);
  }
}

function resemblesBackup({ version, listNames }: BackupOutline): boolean {
  return version === BACKUP_VERSION || listNames.size > 0;
}

function assertNotNewer({ version, settings, listNames }: BackupOutline): void {
  // Other apps' files have a `version` too.
  const hasBackupField = settings !== undefined || listNames.size > 0;
  if (hasBackupField && typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError(REFUSAL_CAUSES.newerVersion);
  }
}

function assertComplete({ outline, isEnded }: BackupParser): void {
  const { version, listNames } = outline;
  if (!resemblesBackup(outline)) throw new InvalidBackupError(REFUSAL_CAUSES.notBackup);
  if (!isEnded()) throw new InvalidBackupError(REFUSAL_CAUSES.truncated);
  if (version === undefined) throw new InvalidBackupError(REFUSAL_CAUSES.missingVersion);
  if (version !== BACKUP_VERSION) throw createInvalidValueError('version', version);
  if (!listNames.has('sessions')) throw createMissingListError('sessions');
  if (!listNames.has('samples')) throw createMissingListError('samples');
}

/** Streams the validated records of a backup to `onRecords`, and returns its raw `settings`. */
export async function readBackup(
  reader: FileReader,
  { onRecords, onBytesRead }: BackupListeners,
): Promise<unknown> {
  const parser = createBackupParser();
  let recordError: InvalidBackupError | null = null;
  let bytes = reader.readBytes(CHUNK_SIZE_BYTES);
  if (bytes.length === 0) throw new InvalidBackupError(REFUSAL_CAUSES.empty);

  for (; bytes.length > 0; bytes = reader.readBytes(CHUNK_SIZE_BYTES)) {
    const items = parseChunk(parser, bytes);
    assertNotNewer(parser.outline);
    try {
      if (!recordError) await onRecords(parseItems(items));
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      recordError = error;
    }
    // `version` can follow the lists. Until it is read, an invalid record may be a newer format.
    if (recordError && parser.outline.version === BACKUP_VERSION) throw recordError;
    await onBytesRead(bytes.length);
  }
  assertComplete(parser);
  return parser.outline.settings;
}
