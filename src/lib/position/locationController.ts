import type { AppServices } from '../../services/AppServices';
import {
  MAX_FIX_AGE_MS,
  type LocationFix,
  type LocationSource,
} from '../../services/LocationSource';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { isUsableFix } from './fixAccuracy';
import { computeLocationAccess, computeSignalStatus, type LocationAccess } from './positionStatus';
import { startSampleWatcher, type SampleWatcher } from './sampleWatcher';

/** Android sends no event when location is switched in the quick settings, so access is polled. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export interface LocationController extends Controller {
  /** Shows the system's permission dialog. Resolves when `status` reflects the answer. */
  requestPermission: () => Promise<void>;
}

/** Writes `status` and `fix`. The receiver runs only with permission for precise location. */
export function startLocationController(
  services: Pick<AppServices, 'clock' | 'lifecycle' | 'location'>,
  { position }: Pick<AppStores, 'position'>,
): LocationController {
  const { clock, lifecycle, location } = services;
  let access: LocationAccess = 'starting';
  let hadFix = false;
  let isDisposed = false;

  const fixWatcher: SampleWatcher<LocationFix> = startSampleWatcher(services, {
    subscribe: (listener) =>
      location.subscribe(
        (fix) => {
          if (isUsableFix(fix)) listener(fix);
        },
        // The next poll subscribes again. An immediate retry could fail in a busy loop.
        () => fixWatcher.setEnabled(false),
      ),
    timeoutMs: MAX_FIX_AGE_MS,
    onChange: publishFix,
  });

  function publishFix(fix: LocationFix | null): void {
    hadFix ||= fix !== null;
    const status = access === 'granted' ? computeSignalStatus(fix, hadFix) : access;
    const state = position.getState();
    if (status !== state.status || fix !== state.fix) position.setState({ status, fix });
  }

  function setAccess(nextAccess: LocationAccess): void {
    access = nextAccess;
    const canReceive = access === 'granted' && lifecycle.getState() !== 'background';
    if (!canReceive) hadFix = false;
    fixWatcher.setEnabled(canReceive);
    publishFix(fixWatcher.getSample());
  }

  async function refreshAccess(): Promise<void> {
    const currentAccess = await readLocationAccess(location);
    if (!isDisposed) setAccess(currentAccess);
  }

  const stopPolling = clock.startInterval(() => {
    if (fixWatcher.getSample() === null) void refreshAccess();
  }, ACCESS_POLL_INTERVAL_MS);
  const unsubscribeLifecycle = lifecycle.subscribe((state) => {
    if (state === 'background') setAccess(access);
    else void refreshAccess();
  });
  void refreshAccess();

  return {
    async requestPermission() {
      // A request that fails leaves the permission as it was, and the user can ask again.
      await location.requestPermission().catch(() => undefined);
      await refreshAccess();
    },
    dispose() {
      isDisposed = true;
      stopPolling();
      unsubscribeLifecycle();
      fixWatcher.dispose();
    },
  };
}

/** A query that fails counts as a denial, which directs the user to the system settings. */
async function readLocationAccess(location: LocationSource): Promise<LocationAccess> {
  try {
    const [permission, areServicesEnabled] = await Promise.all([
      location.getPermission(),
      location.checkServicesEnabled(),
    ]);
    return computeLocationAccess(permission, areServicesEnabled);
  } catch {
    return 'denied';
  }
}
