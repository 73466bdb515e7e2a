import type { AppServices } from '../../services/AppServices';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { Controller } from '../runtime/Controller';

/** A crash in the foreground loses at most the changes of this period. */
const WRITE_DELAY_MS = 500;

/**
 * Wraps `keyValueStorage` so that `deferredKey` is written at most once per `WRITE_DELAY_MS`, with
 * its newest value. A pending value is written at once when the app leaves the foreground.
 */
export function startDeferredStorage(
  services: Pick<AppServices, 'clock' | 'keyValueStorage' | 'lifecycle'>,
  deferredKey: string,
): KeyValueStorage & Controller {
  const { clock, keyValueStorage, lifecycle } = services;
  let newestValue = '';
  let pendingWrite: Promise<void> | null = null;
  let flushWrite: (() => void) | null = null;

  function scheduleWrite(): Promise<void> {
    return new Promise((resolve) => {
      flushWrite = () => {
        cancelTimer();
        pendingWrite = null;
        flushWrite = null;
        resolve(keyValueStorage.setItem(deferredKey, newestValue));
      };
      const cancelTimer = clock.startTimeout(flushWrite, WRITE_DELAY_MS);
    });
  }

  const unsubscribeLifecycle = lifecycle.subscribe((state) => {
    if (state !== 'active') flushWrite?.();
  });
  return {
    ...keyValueStorage,
    setItem(key, value) {
      if (key !== deferredKey) return keyValueStorage.setItem(key, value);
      newestValue = value;
      pendingWrite ??= scheduleWrite();
      return pendingWrite;
    },
    dispose() {
      unsubscribeLifecycle();
      flushWrite?.();
    },
  };
}
