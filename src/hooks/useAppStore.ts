import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StoreStates } from '../lib/runtime/appStores';
import { useAppRuntime } from './useAppRuntime';

/** Selects from a store, and re-renders only when the selection changes by shallow comparison. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useAppRuntime().stores[storeName];
  return useStore(store, useShallow(selector));
}
