import { File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import type { FileStorage } from '../FileStorage';

function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

/** `File.delete` blocks for a time that grows with the file. Only the legacy API is asynchronous. */
function deleteTemporaryFile(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

export function createDeviceFileStorage(): FileStorage {
  return {
    async storeFile(sourceUri, fileName) {
      const storedFile = getStoredFile(fileName);
      try {
        await new File(sourceUri).copy(storedFile, { overwrite: true });
      } catch (error) {
        // A copy that runs out of space leaves a partial file.
        deleteFile(storedFile);
        throw error;
      }
    },
    getStoredFileUri(fileName) {
      const file = getStoredFile(fileName);
      return file.exists ? file.uri : null;
    },
    deleteStoredFile: (fileName) => deleteFile(getStoredFile(fileName)),
    async createTemporaryFile(fileName) {
      const file = new File(Paths.cache, fileName);
      await deleteTemporaryFile(file.uri);
      // iOS opens only a file that exists.
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      const encoder = new TextEncoder();
      return {
        uri: file.uri,
        // On a full disk, File.write with `append` raises an Objective-C exception; this throws.
        writeText: (text) => handle.writeBytes(encoder.encode(text)),
        close: () => handle.close(),
      };
    },
    openTemporaryFile(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return { readBytes: (byteCount) => handle.readBytes(byteCount), close: () => handle.close() };
    },
    deleteTemporaryFile,
  };
}
