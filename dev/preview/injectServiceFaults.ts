import type { AppServices } from '../../src/services/AppServices';
import { withDatabaseFaults } from '../fakes/withDatabaseFaults';
import type { FaultName } from './phoneState';

/** Wraps working services, so that the simulator panel can make each of them fail. */
export function injectServiceFaults(
  services: AppServices,
  hasFault: (name: FaultName) => boolean,
): AppServices {
  const { alarmPlayer, fileStorage, keyValueStorage, openDatabase, photoPicker } = services;

  function assertFreeSpace(): void {
    if (hasFault('storageFull')) throw new Error('ENOSPC (No space left on device)');
  }

  return {
    ...services,
    alarmPlayer: {
      loadSound: (source, onPlaybackFailure) =>
        hasFault('soundFileCorrupt') && 'uri' in source
          ? Promise.reject(new Error(`Simulated decoding failure for uri ${source.uri}.`))
          : alarmPlayer.loadSound(source, onPlaybackFailure),
    },
    fileStorage: {
      ...fileStorage,
      async storeFile(sourceUri, fileName) {
        assertFreeSpace();
        await fileStorage.storeFile(sourceUri, fileName);
      },
      async createTemporaryFile(fileName) {
        assertFreeSpace();
        return fileStorage.createTemporaryFile(fileName);
      },
    },
    keyValueStorage: {
      ...keyValueStorage,
      async setItem(key, value) {
        assertFreeSpace();
        await keyValueStorage.setItem(key, value);
      },
    },
    openDatabase: withDatabaseFaults(openDatabase, () => ({
      isFull: hasFault('storageFull'),
      failsToOpen: hasFault('databaseUnreadable'),
    })),
    photoPicker: {
      pickPhoto: (options) =>
        hasFault('photoAccessDenied')
          ? Promise.resolve({ status: 'denied' })
          : photoPicker.pickPhoto(options),
    },
  };
}
