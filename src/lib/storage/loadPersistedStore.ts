import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { showNotice, type NoticeState } from '../notices/notices';
import { guardStorage } from './guardStorage';

const STORAGE_FORMAT_VERSION = 1;

export interface PersistedStoreDefinition<State> {
  storageKey: string;
  /** Names the data in notices, such as "Settings". */
  displayName: string;
  /** Must accept any object, replacing each missing or invalid field with its default. */
  schema: z.ZodType<State>;
}

/** Loads a store from `storage` and saves it on every change. Failures become notices. */
export async function loadPersistedStore<State>(
  { storageKey, displayName, schema }: PersistedStoreDefinition<State>,
  storage: KeyValueStorage,
  notices: StoreApi<NoticeState>,
): Promise<StoreApi<State>> {
  function reportMalformedValue(): void {
    showNotice(notices, {
      id: `malformed:${storageKey}`,
      tone: 'error',
      title: `${displayName} could not be read`,
      message: 'Sidehill is using its starting values instead. Check them before you drive.',
    });
  }

  const store = createStore<State>()(
    persist<State, [], [], unknown>(() => schema.parse({}), {
      name: storageKey,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => guardStorage(storage, displayName, notices)),
      skipHydration: true,
      // Without `migrate`, zustand discards state of another version. `schema` keeps what is valid.
      migrate: (storedState) => storedState,
      merge: (storedState) => schema.parse(storedState ?? {}),
      onRehydrateStorage: () => (_state, error) => {
        if (error) reportMalformedValue();
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
