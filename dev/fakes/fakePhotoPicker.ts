import type { PhotoOptions, PhotoPicker } from '../../src/services/PhotoPicker';
import type { FakeFileStorage } from './fakeFileStorage';

export interface FakePhotoPicker extends PhotoPicker {
  /** What the next pick gives: the contents of a photo, or the reason that there is none. */
  nextPick: Uint8Array<ArrayBuffer> | 'canceled' | 'denied' | 'unreadable';
  /** The options of the latest pick. */
  lastOptions: PhotoOptions | null;
}

export function createFakePhotoPicker(fileStorage: FakeFileStorage): FakePhotoPicker {
  const fake: FakePhotoPicker = {
    nextPick: 'canceled',
    lastOptions: null,
    pickPhoto(options) {
      const pick = fake.nextPick;
      fake.nextPick = 'canceled';
      fake.lastOptions = options;
      if (pick === 'unreadable') return Promise.reject(new Error('Could not decode the image.'));
      if (typeof pick === 'string') return Promise.resolve({ status: pick });
      return Promise.resolve({
        status: 'picked',
        uri: fileStorage.addTemporaryFile(`converted.${options.format}`, pick),
        originalUri: fileStorage.addTemporaryFile('original.heic', pick),
      });
    },
  };
  return fake;
}
