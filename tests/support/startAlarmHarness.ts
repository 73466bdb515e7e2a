import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAlarmPlayer, createMp3Bytes } from '../../dev/fakes/fakeAlarmPlayer';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFileExchange } from '../../dev/fakes/fakeFileExchange';
import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeHaptics } from '../../dev/fakes/fakeHaptics';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { createFakeLifecycle } from '../../dev/fakes/fakeLifecycle';
import { createFakeSystemBridge } from '../../dev/fakes/fakeSystemBridge';
import { startAlarmController } from '../../src/lib/alarms/alarmController';
import type { AlarmSettings } from '../../src/lib/alarms/alarmSettings';
import { updateAlarmSettings } from '../../src/lib/alarms/alarmSettingsUpdates';
import { startMonitoringController } from '../../src/lib/monitoring/monitoringController';
import { loadAppStores } from '../../src/lib/runtime/appStores';
import { TILT_STEP_MS, type TiltAngles } from '../../src/lib/tilt/tiltState';

function createAlarmServices() {
  const fileStorage = createFakeFileStorage();
  return {
    alarmPlayer: createFakeAlarmPlayer(fileStorage),
    clock: createFakeClock(),
    fileExchange: createFakeFileExchange(fileStorage),
    fileStorage,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    system: createFakeSystemBridge(),
  };
}

/**
 * Starts only the monitoring and alarm controllers, on the gauge. Tests write exact readings to the
 * tilt store, so no smoothing affects their timing.
 */
export async function startAlarmHarness(
  alarmSettings: Partial<AlarmSettings> = {},
  firstReading: Partial<TiltAngles> = {},
) {
  const services = createAlarmServices();
  const stores = await loadAppStores(createFakeKeyValueStorage());
  updateAlarmSettings(stores.settings, alarmSettings);
  const monitoring = startMonitoringController(services, stores);
  const alarms = startAlarmController(services, stores);

  function emitReading(angles: Partial<TiltAngles>) {
    stores.tilt.setState({ status: 'live', reading: { rollDeg: 0, pitchDeg: 0, ...angles } });
  }

  stores.monitoring.setState({ focusedScreen: 'gauge' });
  emitReading(firstReading);
  await flushPromises();

  return {
    ...services,
    stores,
    alarms,
    emitReading,
    flushPromises,
    /** Emits `angles` now and after every step of `durationMs`. */
    holdReading(angles: Partial<TiltAngles>, durationMs: number) {
      emitReading(angles);
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TILT_STEP_MS) {
        services.clock.advanceTime(TILT_STEP_MS);
        emitReading(angles);
      }
    },
    stallSensor: () => stores.tilt.setState({ status: 'stalled', reading: null }),
    importSound(name: string, bytes = createMp3Bytes(name)) {
      services.fileExchange.queueDocument(name, bytes);
      return alarms.importCustomSound();
    },
    getSettings: () => stores.settings.getState().alarms,
    getSound: () => stores.alarms.getState().sound,
    getLevels: () => stores.alarms.getState().levels,
    getNotices: () => stores.notices.getState().notices,
    dispose() {
      monitoring.dispose();
      alarms.dispose();
    },
  };
}

export type AlarmHarness = Awaited<ReturnType<typeof startAlarmHarness>>;
