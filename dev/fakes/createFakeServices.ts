import type { OpenSqlDatabase } from '../../src/services/SqlDatabase';
import { createFakeSensors, type FakeSensors } from './createFakeSensors';
import { createFakeAlarmPlayer, type FakeAlarmPlayer } from './fakeAlarmPlayer';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDatabaseFile, type FakeDatabaseFile } from './fakeDatabaseFile';
import { createFakeFileExchange, type FakeFileExchange } from './fakeFileExchange';
import { createFakeFileStorage, type FakeFileStorage } from './fakeFileStorage';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakeScreenControl, type FakeScreenControl } from './fakeScreenControl';
import { createFakeSystemBridge, type FakeSystemBridge } from './fakeSystemBridge';

/** A whole phone in memory, for tests, replays and benchmarks. Assignable to AppServices. */
export interface FakeServices extends FakeSensors {
  alarmPlayer: FakeAlarmPlayer;
  clock: FakeClock;
  databaseFile: FakeDatabaseFile;
  fileExchange: FakeFileExchange;
  fileStorage: FakeFileStorage;
  haptics: FakeHaptics;
  keyValueStorage: FakeKeyValueStorage;
  lifecycle: FakeLifecycle;
  openDatabase: OpenSqlDatabase;
  photoPicker: FakePhotoPicker;
  screenControl: FakeScreenControl;
  system: FakeSystemBridge;
}

export function createFakeServices(): FakeServices {
  const fileStorage = createFakeFileStorage();
  const databaseFile = createFakeDatabaseFile();
  return {
    ...createFakeSensors(),
    alarmPlayer: createFakeAlarmPlayer(fileStorage),
    clock: createFakeClock(),
    databaseFile,
    fileExchange: createFakeFileExchange(fileStorage),
    fileStorage,
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    openDatabase: databaseFile.openDatabase,
    photoPicker: createFakePhotoPicker(fileStorage),
    screenControl: createFakeScreenControl(),
    system: createFakeSystemBridge(),
  };
}
