import type { FileStorage } from '../../src/services/FileStorage';

const STORED_DIRECTORY_URI = 'file:///documents/';
const TEMPORARY_DIRECTORY_URI = 'file:///cache/';

export interface FakeFileStorage extends FileStorage {
  /** File contents by URI. A file being written appears here when it is closed. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
  isFull: boolean;
  /** Creates a temporary file, as a picker does, and returns its URI. */
  addTemporaryFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => string;
  /** Throws if no file exists at `uri`. */
  getFileBytes: (uri: string) => Uint8Array<ArrayBuffer>;
}

export function createFakeFileStorage(): FakeFileStorage {
  function assertFreeSpace(): void {
    if (fake.isFull) throw new Error('ENOSPC (No space left on device)');
  }

  const fake: FakeFileStorage = {
    files: new Map(),
    isFull: false,
    addTemporaryFile(fileName, bytes) {
      fake.files.set(TEMPORARY_DIRECTORY_URI + fileName, bytes);
      return TEMPORARY_DIRECTORY_URI + fileName;
    },
    getFileBytes(uri) {
      const bytes = fake.files.get(uri);
      if (!bytes) throw new Error(`No file exists at uri ${uri}.`);
      return bytes;
    },
    storeFile: (sourceUri, fileName) =>
      Promise.resolve().then(() => {
        assertFreeSpace();
        fake.files.set(STORED_DIRECTORY_URI + fileName, fake.getFileBytes(sourceUri));
      }),
    getStoredFileUri(fileName) {
      const uri = STORED_DIRECTORY_URI + fileName;
      return fake.files.has(uri) ? uri : null;
    },
    deleteStoredFile: (fileName) => void fake.files.delete(STORED_DIRECTORY_URI + fileName),
    createTemporaryFile(fileName) {
      const chunks: string[] = [];
      return Promise.resolve({
        uri: fake.addTemporaryFile(fileName, new Uint8Array()),
        writeText(text) {
          assertFreeSpace();
          chunks.push(text);
        },
        close: () =>
          void fake.addTemporaryFile(fileName, new TextEncoder().encode(chunks.join(''))),
      });
    },
    openTemporaryFile(uri) {
      const bytes = fake.getFileBytes(uri);
      let offset = 0;
      return {
        readBytes(byteCount) {
          const chunk = bytes.subarray(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
    deleteTemporaryFile(uri) {
      fake.files.delete(uri);
      return Promise.resolve();
    },
  };
  return fake;
}
