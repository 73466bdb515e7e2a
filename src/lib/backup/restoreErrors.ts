import type { z } from 'zod';

import { formatNumber } from '../../utils/formatters';
import { UserFacingError } from '../logging/logErrors';
import type { ListName } from './backupFormat';

const MAX_QUOTED_LENGTH = 40;
const CHOOSE_BACKUP_HINT = 'Choose a file named like sidehill-backup-….json.';
const RECORD_LABELS: Record<ListName, string> = {
  sessions: 'Session',
  samples: 'Sample',
  episodes: 'Alarm episode',
};

/** Files that are picked by mistake, recognized by their first bytes. */
const WRONG_FILE_CAUSES: [signature: RegExp, cause: string][] = [
  [/^.{0,4}timestamp/, `This is a CSV export, not a backup. ${CHOOSE_BACKUP_HINT}`],
  [/^.{0,3}<\?xml/, `This is a GPX or XML file, not a backup. ${CHOOSE_BACKUP_HINT}`],
  [/^PK/, 'This is a zip file or a spreadsheet. If it holds a backup, unzip it first.'],
  [/^(\xFF\xFE|\xFE\xFF)/, 'This file was saved as UTF-16. Save it as UTF-8, or use the original.'],
];

/** The file cannot be restored. `cause` is a sentence for the user. */
export class InvalidBackupError extends UserFacingError {
  constructor(cause: string) {
    super(`${cause} Nothing was changed.`);
  }
}

export const REFUSAL_CAUSES = {
  tooLarge: 'This file is over 1 GB, which is larger than any Sidehill backup.',
  empty: 'This file is empty. Copy or download the backup again.',
  notBackup: `This file is not a Sidehill backup. ${CHOOSE_BACKUP_HINT}`,
  truncated: 'This backup is incomplete: the file ends too soon. Copy or download it again.',
  malformed: 'This backup is damaged: part of it is not valid JSON. Try another copy.',
  missingVersion: 'This file is not a whole backup: it has no version number.',
  newerVersion:
    'This backup was made by a newer version of Sidehill. Update the app to restore it.',
};

function quoteValue(value: unknown): string {
  // JSON.stringify would turn a number that overflowed to Infinity into null.
  const text = typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function createWrongFileError(firstBytes: Uint8Array): InvalidBackupError {
  const prefix = String.fromCharCode(...firstBytes.subarray(0, 16));
  const match = WRONG_FILE_CAUSES.find(([signature]) => signature.test(prefix));
  return new InvalidBackupError(match?.[1] ?? REFUSAL_CAUSES.notBackup);
}

export function createInvalidValueError(fieldName: string, value: unknown): InvalidBackupError {
  return new InvalidBackupError(
    `This backup has an impossible value: “${fieldName}” is ${quoteValue(value)}.`,
  );
}

export function createMissingListError(listName: ListName): InvalidBackupError {
  return new InvalidBackupError(`This file is not a whole backup: it has no list of ${listName}.`);
}

function describeIssue(issue: z.core.$ZodIssue | undefined, record: unknown): string {
  if (issue?.code === 'custom') return issue.message;
  const fieldName = issue?.path[0];
  if (typeof fieldName !== 'string') return `is ${quoteValue(record)} instead of a record`;
  const value = (record as Record<string, unknown>)[fieldName];
  return value === undefined
    ? `has no “${fieldName}”`
    : `has an impossible value: “${fieldName}” is ${quoteValue(value)}`;
}

export function createInvalidRecordError(
  listName: ListName,
  index: number,
  record: unknown,
  { issues }: z.ZodError,
): InvalidBackupError {
  const label = `${RECORD_LABELS[listName]} ${formatNumber(index + 1)}`;
  return new InvalidBackupError(`${label} in this backup ${describeIssue(issues[0], record)}.`);
}

export function createDuplicateIdError(listName: ListName, sessionId: string): InvalidBackupError {
  const location = listName === 'sessions' ? ':' : ' in session';
  return new InvalidBackupError(
    `This backup has two ${listName} with the same id${location} ${quoteValue(sessionId)}.`,
  );
}

export function createMissingSessionError(sessionId: string): InvalidBackupError {
  return new InvalidBackupError(
    `This backup has samples or episodes without their session: session ${quoteValue(sessionId)} is missing.`,
  );
}
