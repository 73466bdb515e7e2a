import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_NOTICE_STATE } from '../../src/lib/notices/notices';
import { loadPersistedStore } from '../../src/lib/storage/loadPersistedStore';
import type { AppServices } from '../../src/services/AppServices';
import type { LocationPermission } from '../../src/services/LocationSource';
import { createFakeSensors } from '../fakes/createFakeSensors';
import { createFakeLifecycle, type FakeLifecycle } from '../fakes/fakeLifecycle';
import { storeSettings } from '../fakes/storeSettings';
import { createMountCalibration } from '../simulator/createMountCalibration';
import { computeTrailPose } from '../simulator/scenarios';
import { startSimulator, type Simulator } from '../simulator/startSimulator';
import { applyPhoneState } from './applyPhoneState';
import { createSuspendableServices, type SuspendOperation } from './createSuspendableServices';
import { injectServiceFaults } from './injectServiceFaults';
import { loadHostServices } from './loadHostServices';
import { PHONE_STORE, type PhoneState } from './phoneState';

const TRAIL_CONTROLS = { scenario: computeTrailPose, vibrationMps2: 0.15 };

interface PreviewViewState {
  isPanelVisible: boolean;
  /** Incrementing it closes the app and launches it again. */
  launchIndex: number;
}

export interface Preview {
  services: AppServices & { lifecycle: FakeLifecycle };
  simulator: Simulator;
  phone: StoreApi<PhoneState>;
  view: StoreApi<PreviewViewState>;
  relaunchApp: () => void;
  suspendOperation: SuspendOperation;
}

/** Creates the services of the preview: the host's own, with simulated sensors on a trail drive. */
export async function startPreview(): Promise<Preview> {
  const host = await loadHostServices();
  const phone = await loadPhoneStore(host);
  const view = createStore<PreviewViewState>(() => ({ isPanelVisible: false, launchIndex: 0 }));
  const sensors = createFakeSensors();
  const lifecycle = createFakeLifecycle();
  host.lifecycle.subscribe(lifecycle.setState);

  const { mount, startsParked } = phone.getState();
  const simulator = startSimulator(
    { ...sensors, lifecycle, clock: host.clock },
    startsParked ? { mount } : { mount, ...TRAIL_CONTROLS },
  );
  applyPhoneState(phone.getState(), sensors, simulator);
  phone.subscribe((state) => {
    applyPhoneState(state, sensors, simulator);
    // The app checks its permissions on returning from the system settings.
    lifecycle.setState('active');
  });

  async function requestPermission(): Promise<LocationPermission> {
    const locationPermission = await sensors.location.requestPermission();
    phone.setState({ locationPermission });
    return locationPermission;
  }

  // The panel holds the permissions, so it stands in for the system settings.
  const showPanel = (): void => view.setState({ isPanelVisible: true });

  return {
    simulator,
    phone,
    view,
    relaunchApp: () => view.setState(({ launchIndex }) => ({ launchIndex: launchIndex + 1 })),
    ...createSuspendableServices({
      ...injectServiceFaults(host, (name) => phone.getState().faults.includes(name)),
      ...sensors,
      lifecycle,
      location: { ...sensors.location, requestPermission, openServicesSettings: showPanel },
      system: { ...host.system, openAppSettings: showPanel },
    }),
  };
}

/** On the first launch this also calibrates the app, so that it opens on a working gauge. */
async function loadPhoneStore({ keyValueStorage }: AppServices): Promise<StoreApi<PhoneState>> {
  const phone = await loadPersistedStore(
    PHONE_STORE,
    keyValueStorage,
    createStore(() => INITIAL_NOTICE_STATE),
  );
  const { hasLaunched, mount } = phone.getState();
  if (!hasLaunched) {
    await storeSettings(keyValueStorage, {
      customName: 'Dust Devil',
      calibration: createMountCalibration(mount),
    });
    phone.setState({ hasLaunched: true });
  }
  return phone;
}
