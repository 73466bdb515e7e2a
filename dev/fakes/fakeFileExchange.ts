import type { FileExchange, PickedDocument } from '../../src/services/FileExchange';
import type { FakeFileStorage } from './fakeFileStorage';

export interface SharedFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeFileExchange extends FileExchange {
  /** The result of the next pick. Null is a cancelled pick. */
  nextDocument: PickedDocument | null;
  /** Makes a file with these contents the result of the next pick. */
  queueDocument: (name: string, bytes: Uint8Array<ArrayBuffer>) => void;
  sharedFiles: SharedFile[];
}

export function createFakeFileExchange(fileStorage: FakeFileStorage): FakeFileExchange {
  const fake: FakeFileExchange = {
    nextDocument: null,
    sharedFiles: [],
    queueDocument(name, bytes) {
      fake.nextDocument = {
        uri: fileStorage.addTemporaryFile(name, bytes),
        name,
        sizeBytes: bytes.length,
      };
    },
    pickDocument() {
      const { nextDocument } = fake;
      fake.nextDocument = null;
      return Promise.resolve(nextDocument);
    },
    shareFile(uri, mimeType) {
      fake.sharedFiles.push({ uri, mimeType, bytes: fileStorage.getFileBytes(uri) });
      return Promise.resolve();
    },
  };
  return fake;
}
