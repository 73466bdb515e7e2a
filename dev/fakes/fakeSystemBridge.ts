import packageJson from '../../package.json';
import type { SystemBridge } from '../../src/services/SystemBridge';
import { createEmitter } from './createEmitter';

export interface FakeSystemBridge extends SystemBridge {
  announcements: string[];
  settingsOpenCount: number;
  emitUncaughtError: (error: unknown) => void;
}

export function createFakeSystemBridge(): FakeSystemBridge {
  const uncaughtErrors = createEmitter<unknown>();
  const fake: FakeSystemBridge = {
    announcements: [],
    settingsOpenCount: 0,
    emitUncaughtError: uncaughtErrors.emit,
    appVersion: packageJson.version,
    createUuid: () => crypto.randomUUID(),
    openAppSettings() {
      fake.settingsOpenCount += 1;
    },
    announceMessage(message) {
      fake.announcements.push(message);
    },
    hideSplashScreen: () => undefined,
    // The app survives an unexpected error. A test or a replay must not.
    logError(error) {
      throw error;
    },
    interceptUncaughtErrors: uncaughtErrors.subscribe,
    yieldToEventLoop: () => Promise.resolve(),
  };
  return fake;
}
