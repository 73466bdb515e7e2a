import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeSensors } from '../../dev/fakes/createFakeSensors';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { createFakeLifecycle } from '../../dev/fakes/fakeLifecycle';
import { startPositionController } from '../../src/lib/position/positionController';
import { loadAppStores } from '../../src/lib/runtime/appStores';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import { startTripController } from '../../src/lib/trip/tripController';
import type { LocationPermission } from '../../src/services/LocationSource';
import { createTestFix, type TestFixOptions } from './createTestFix';

/** Starts the position and trip controllers on sensors that emit only what the test sends. */
export async function startPositionHarness({
  settings = {} as Partial<Settings>,
  permission = 'precise' as LocationPermission,
  hasAmbientSensors = true,
  storage = createFakeKeyValueStorage(),
} = {}) {
  const services = {
    ...createFakeSensors(),
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
  };
  services.location.permission = permission;
  services.barometer.isAvailable = hasAmbientSensors;
  services.magnetometer.isAvailable = hasAmbientSensors;

  const stores = await loadAppStores(storage);
  stores.settings.setState(settings);
  const positionController = startPositionController(services, stores);
  const tripController = startTripController(services, stores);
  await flushPromises();

  return {
    ...services,
    storage,
    stores,
    positionController,
    tripController,
    getPosition: stores.position.getState,
    getTrip: stores.trip.getState,
    emitFix: (options?: TestFixOptions) => services.location.fixes.emit(createTestFix(options)),
    async advanceTime(durationMs: number) {
      services.clock.advanceTime(durationMs);
      await flushPromises();
    },
    async returnFromBackground() {
      services.lifecycle.setState('background');
      services.lifecycle.setState('active');
      await flushPromises();
    },
  };
}
