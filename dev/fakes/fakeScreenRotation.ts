import type {
  OrientationLock,
  ScreenOrientation,
  ScreenRotation,
} from '../../src/services/ScreenRotation';
import { createEmitter } from './createEmitter';

export interface FakeScreenRotation extends ScreenRotation {
  lock: OrientationLock;
  setOrientation: (orientation: ScreenOrientation) => void;
  getListenerCount: () => number;
}

export function createFakeScreenRotation(): FakeScreenRotation {
  const { subscribe, emit, getListenerCount } = createEmitter<ScreenOrientation>();
  let currentOrientation: ScreenOrientation = 'portrait';
  const fake: FakeScreenRotation = {
    lock: 'auto',
    subscribe,
    getListenerCount,
    getOrientation: () => Promise.resolve(currentOrientation),
    lockOrientation(lock) {
      fake.lock = lock;
      return Promise.resolve();
    },
    setOrientation(orientation) {
      if (orientation === currentOrientation) return;
      currentOrientation = orientation;
      emit(orientation);
    },
  };
  return fake;
}
