import { isStorageFullError } from './logErrors';

describe('isStorageFullError', () => {
  it.each([
    ['SQLite on iOS', 'Caused by: Error code 13: database or disk is full'],
    ['SQLite on Android', 'Caused by: Error code \r: database or disk is full'],
    ['a file on Android', 'write failed: ENOSPC (No space left on device)'],
    ['a file on iOS', 'The file couldn’t be saved because there isn’t enough space.'],
  ])('recognizes the message of %s', (_, message) => {
    expect(isStorageFullError(new Error(message))).toBe(true);
  });

  it('does not take a damaged database for full storage', () => {
    expect(isStorageFullError(new Error('database disk image is malformed'))).toBe(false);
  });
});
