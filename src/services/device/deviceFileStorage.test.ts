import { File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { createDeviceFileStorage } from './deviceFileStorage';

// jest-expo runs expo-file-system on the in-memory file system that the library ships.
const storage = createDeviceFileStorage();

// Its mock of the legacy API does nothing. This one follows the Kotlin and Swift modules.
jest.mocked(deleteAsync).mockImplementation(async (uri, { idempotent }) => {
  const file = new File(uri);
  if (file.exists || !idempotent) file.delete();
});

async function writeTemporaryFile(fileName: string, ...chunks: string[]) {
  const writer = await storage.createTemporaryFile(fileName);
  chunks.forEach(writer.writeText);
  writer.close();
  return writer.uri;
}

describe('temporary files', () => {
  it('appends each chunk as UTF-8', async () => {
    const uri = await writeTemporaryFile('chunks.csv', '\uFEFF', '5°');
    expect([...new File(uri).bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0x35, 0xc2, 0xb0]);
  });

  it('leaves nothing of a longer file with the same name', async () => {
    await writeTemporaryFile('repeated.csv', 'the first export');
    expect(new File(await writeTemporaryFile('repeated.csv', 'second')).textSync()).toBe('second');
  });

  it('deletes a file with the same name off the JavaScript thread', async () => {
    const uri = await writeTemporaryFile('large.gpx', 'the first export');
    jest.mocked(deleteAsync).mockReturnValueOnce(new Promise(() => undefined));
    void storage.createTemporaryFile('large.gpx');
    expect(new File(uri).textSync()).toBe('the first export');
  });

  it('reads in chunks, and ends with an empty one', async () => {
    const reader = storage.openTemporaryFile(await writeTemporaryFile('backup.json', 'abcde'));
    expect([3, 3, 3].map((byteCount) => reader.readBytes(byteCount).length)).toEqual([3, 2, 0]);
  });
});

describe('stored files', () => {
  it('outlives the temporary file that it was copied from', async () => {
    const temporaryUri = await writeTemporaryFile('picked.mp3', 'horn');
    await storage.storeFile(temporaryUri, 'horn.mp3');
    await storage.deleteTemporaryFile(temporaryUri);
    expect(new File(storage.getStoredFileUri('horn.mp3')).textSync()).toBe('horn');
  });

  it('is kept in the document directory, which the system never clears', async () => {
    await storage.storeFile(await writeTemporaryFile('picked.mp3', 'bell'), 'bell.mp3');
    expect(storage.getStoredFileUri('bell.mp3')).toBe(`${Paths.document.uri}bell.mp3`);
  });

  it('leaves no partial file after a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.create();
      throw new Error('No space left on device');
    });
    const temporaryUri = await writeTemporaryFile('picked.mp3', 'siren');
    await expect(storage.storeFile(temporaryUri, 'partial.mp3')).rejects.toThrow('No space left');
    expect(storage.getStoredFileUri('partial.mp3')).toBeNull();
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => storage.deleteStoredFile('missing.mp3')).not.toThrow();
  });
});
