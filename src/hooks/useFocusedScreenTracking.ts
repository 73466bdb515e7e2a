import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { FocusedScreen } from '../lib/monitoring/monitoringState';
import { useAppRuntime } from './useAppRuntime';

const SCREEN_BY_PATHNAME: Partial<Record<string, FocusedScreen>> = {
  '/': 'gauge',
  '/trip': 'trip',
  '/leveling': 'leveling',
};

/** Tells the controllers which screen the user is on. */
export function useFocusedScreenTracking(): void {
  const store = useAppRuntime().stores.monitoring;
  const focusedScreen = SCREEN_BY_PATHNAME[usePathname()] ?? 'other';
  useEffect(() => store.setState({ focusedScreen }), [store, focusedScreen]);
}
