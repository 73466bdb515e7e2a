import { setImmediate as flushPromises } from 'node:timers/promises';

import { startAppRuntime, type AppRuntime } from '../../src/lib/runtime/startAppRuntime';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { storeSettings } from '../fakes/storeSettings';
import type { SimulatorControls } from './simulatorControls';
import { startSimulator, type Simulator } from './startSimulator';

/** Pending promises, such as database writes, settle after each slice of simulated time. */
const TIME_SLICE_MS = 250;

export interface LaunchOptions {
  /** Pass the services of an earlier launch to restart the app on the same phone. */
  services?: FakeServices;
  settings?: Partial<Settings>;
  controls?: Partial<SimulatorControls>;
}

export interface HeadlessApp extends AppRuntime {
  services: FakeServices;
  simulator: Simulator;
  advanceTime: (durationMs: number) => Promise<void>;
  /** Ends the app as the system does. Unlike `dispose`, it allows no further write to the log. */
  killProcess: () => void;
}

/** Starts the whole app without its user interface, on a fake phone in a simulated vehicle. */
export async function startHeadlessApp(options: LaunchOptions = {}): Promise<HeadlessApp> {
  const services = options.services ?? createFakeServices();
  if (options.settings) await storeSettings(services.keyValueStorage, options.settings);
  const simulator = startSimulator(services, options.controls);
  const runtime = await startAppRuntime(services);
  await flushPromises();

  function dispose(): void {
    runtime.dispose();
    simulator.dispose();
  }

  return {
    ...runtime,
    services,
    simulator,
    async advanceTime(durationMs) {
      await flushPromises();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_SLICE_MS) {
        services.clock.advanceTime(Math.min(TIME_SLICE_MS, durationMs - elapsedMs));
        await flushPromises();
      }
    },
    dispose,
    killProcess() {
      services.databaseFile.dropConnection();
      dispose();
    },
  };
}
