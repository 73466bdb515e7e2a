/** An expected failure. Its message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

/** The messages of SQLite, of Android's file system and of Foundation on iOS. */
const STORAGE_FULL_PATTERN = /database or disk is full|No space left|enough space|out of space/;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

export function isDuplicateKeyError(error: unknown): boolean {
  return String(error).includes('UNIQUE constraint failed');
}
