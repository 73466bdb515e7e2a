export interface FileWriter {
  uri: string;
  /** Appends `text` as UTF-8. Throws when storage is full. */
  writeText: (text: string) => void;
  close: () => void;
}

export interface FileReader {
  /** Returns the next bytes, at most `byteCount` of them. An empty array is the end of the file. */
  readBytes: (byteCount: number) => Uint8Array;
  close: () => void;
}

/**
 * Stored files are permanent and addressed by name, because iOS moves the app's directory on each
 * update. Temporary files (picked files and exports) are addressed by URI. They can be as large as
 * 1 GB, so they are deleted off the JavaScript thread.
 */
export interface FileStorage {
  /** Copies the temporary file at `sourceUri` into permanent storage as `fileName`. */
  storeFile: (sourceUri: string, fileName: string) => Promise<void>;
  /** Returns the URI of a stored file, or null if the file does not exist. */
  getStoredFileUri: (fileName: string) => string | null;
  /** Has no effect if the file does not exist. */
  deleteStoredFile: (fileName: string) => void;

  /** Creates an empty temporary file, replacing any with the same `fileName`. */
  createTemporaryFile: (fileName: string) => Promise<FileWriter>;
  openTemporaryFile: (uri: string) => FileReader;
  /** Has no effect if the file does not exist. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
}
