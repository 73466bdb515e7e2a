import packageJson from '../../package.json';
import type { SystemBridge } from '../../src/services/SystemBridge';

export interface FakeSystemBridge extends SystemBridge {
  announcements: string[];
  settingsOpenCount: number;
}

export function createFakeSystemBridge(): FakeSystemBridge {
  const fake: FakeSystemBridge = {
    announcements: [],
    settingsOpenCount: 0,
    appVersion: packageJson.version,
    createUuid: () => crypto.randomUUID(),
    openAppSettings() {
      fake.settingsOpenCount += 1;
    },
    announceMessage(message) {
      fake.announcements.push(message);
    },
    hideSplashScreen: () => undefined,
    yieldToEventLoop: () => Promise.resolve(),
  };
  return fake;
}
