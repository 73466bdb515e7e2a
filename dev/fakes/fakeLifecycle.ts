import type { AppLifecycle, LifecycleState } from '../../src/services/AppLifecycle';
import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setState: (state: LifecycleState) => void;
  getListenerCount: () => number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emit, getListenerCount } = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    subscribe,
    getListenerCount,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      emit(state);
    },
  };
}
