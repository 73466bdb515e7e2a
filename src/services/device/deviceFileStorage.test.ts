import { File, Paths } from 'expo-file-system';

import { createDeviceFileStorage } from './deviceFileStorage';

// jest-expo runs expo-file-system on the in-memory file system that the library ships.
const storage = createDeviceFileStorage();

function writeTemporaryFile(fileName: string, ...chunks: string[]) {
  const writer = storage.createTemporaryFile(fileName);
  chunks.forEach(writer.writeText);
  writer.close();
  return writer.uri;
}

describe('temporary files', () => {
  it('appends each chunk as UTF-8', () => {
    const uri = writeTemporaryFile('chunks.csv', '\uFEFF', '5°');
    expect([...new File(uri).bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0x35, 0xc2, 0xb0]);
  });

  it('leaves nothing of a longer file with the same name', () => {
    writeTemporaryFile('repeated.csv', 'the first export');
    expect(new File(writeTemporaryFile('repeated.csv', 'second')).textSync()).toBe('second');
  });

  it('reads in chunks, and ends with an empty one', () => {
    const reader = storage.openTemporaryFile(writeTemporaryFile('backup.json', 'abcde'));
    expect([3, 3, 3].map((byteCount) => reader.readBytes(byteCount).length)).toEqual([3, 2, 0]);
  });
});

describe('stored files', () => {
  it('outlives the temporary file that it was copied from', async () => {
    const temporaryUri = writeTemporaryFile('picked.mp3', 'horn');
    await storage.storeFile(temporaryUri, 'horn.mp3');
    storage.deleteTemporaryFile(temporaryUri);
    expect(new File(storage.getStoredFileUri('horn.mp3')).textSync()).toBe('horn');
  });

  it('is kept in the document directory, which the system never clears', async () => {
    await storage.storeFile(writeTemporaryFile('picked.mp3', 'bell'), 'bell.mp3');
    expect(storage.getStoredFileUri('bell.mp3')).toBe(`${Paths.document.uri}bell.mp3`);
  });

  it('leaves no partial file after a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.create();
      throw new Error('No space left on device');
    });
    const temporaryUri = writeTemporaryFile('picked.mp3', 'siren');
    await expect(storage.storeFile(temporaryUri, 'partial.mp3')).rejects.toThrow('No space left');
    expect(storage.getStoredFileUri('partial.mp3')).toBeNull();
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => storage.deleteStoredFile('missing.mp3')).not.toThrow();
  });
});
