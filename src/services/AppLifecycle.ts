import type { Unsubscribe } from './types';

/** `inactive` is iOS only: the app is visible and running, but covered by system UI. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}
