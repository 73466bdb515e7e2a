import type { FakeFileStorage } from '../fakes/fakeFileStorage';
import type { FileStorage } from '../../src/services/FileStorage';

const CACHE_NAME = 'sidehill-files';

/** Keeps stored files in the browser's cache storage, so that they survive a reload. */
export async function loadBrowserFileStorage(
  temporaryFiles: FakeFileStorage,
): Promise<FileStorage> {
  const cache = await caches.open(CACHE_NAME);
  const objectUrls = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const fileName = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
  }

  async function readBlob(uri: string): Promise<Blob> {
    const bytes = temporaryFiles.files.get(uri);
    return bytes ? new Blob([bytes]) : (await fetch(uri)).blob();
  }

  return {
    ...temporaryFiles,
    async storeFile(sourceUri, fileName) {
      const blob = await readBlob(sourceUri);
      await cache.put(`/${fileName}`, new Response(blob));
      objectUrls.set(fileName, URL.createObjectURL(blob));
    },
    getStoredFileUri: (fileName) => objectUrls.get(fileName) ?? null,
    deleteStoredFile(fileName) {
      objectUrls.delete(fileName);
      void cache.delete(`/${fileName}`);
    },
  };
}
