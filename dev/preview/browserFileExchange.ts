import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '../../src/services/FileExchange';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';

/** Picks with the browser's file dialog, and shares by downloading. */
export function createBrowserFileExchange(temporaryFiles: FakeFileStorage): FileExchange {
  return {
    async pickDocument() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      const uri = temporaryFiles.addTemporaryFile(
        file.name,
        new Uint8Array(await file.arrayBuffer()),
      );
      return { uri, name: file.name, sizeBytes: file.size };
    },
    shareFile(uri, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([temporaryFiles.getFileBytes(uri)], { type: mimeType }),
      );
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
      return Promise.resolve();
    },
  };
}
