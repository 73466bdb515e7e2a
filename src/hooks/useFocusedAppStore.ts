import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StoreStates } from '../lib/runtime/appStores';
import type { Unsubscribe } from '../services/types';
import { useAppRuntime } from './useAppRuntime';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/**
 * `useAppStore` for a selection that changes many times a second. A hidden screen stays mounted,
 * so this subscribes only while the screen is focused.
 */
export function useFocusedAppStore<Name extends keyof StoreStates, Selection>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useAppRuntime().stores[storeName];
  const shallowSelector = useShallow(selector);
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => shallowSelector(store.getState()));
}
