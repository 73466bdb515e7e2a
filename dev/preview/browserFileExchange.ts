import { createDeviceFileExchange } from '../../src/services/device/deviceFileExchange';
import type { FileExchange } from '../../src/services/FileExchange';
import type { FakeFileStorage } from '../fakes/fakeFileStorage';

/** Picks with the browser's file dialog, and shares by downloading. */
export function createBrowserFileExchange(temporaryFiles: FakeFileStorage): FileExchange {
  return {
    async pickDocument(kind) {
      const pickedDocument = await createDeviceFileExchange().pickDocument(kind);
      if (!pickedDocument) return null;
      const bytes = new Uint8Array(await (await fetch(pickedDocument.uri)).arrayBuffer());
      return {
        ...pickedDocument,
        uri: temporaryFiles.addTemporaryFile(pickedDocument.name, bytes),
      };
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
