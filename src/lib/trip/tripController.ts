import type { AppServices } from '../../services/AppServices';
import type { LocationFix } from '../../services/LocationSource';
import type { Unsubscribe } from '../../services/types';
import { createSleepAwareClock } from '../../utils/sleepAwareClock';
import { isPermissionMissing } from '../position/positionStatus';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { addTripSegment } from './addTripSegment';

const TICK_INTERVAL_MS = 1000;

export interface TripController extends Controller {
  /** Starts an idle trip or resumes a paused one. */
  startTrip: () => void;
  pauseTrip: () => void;
  resetTrip: () => void;
}

export function startTripController(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  { position, trip }: Pick<AppStores, 'position' | 'trip'>,
): TripController {
  const { getTimeMs, setBackground } = createSleepAwareClock(clock);
  /** While the trip runs, `elapsedMs` is the time since this origin. */
  let originMs = 0;
  let cancelTick: Unsubscribe | null = null;

  const isRunning = (): boolean => trip.getState().state === 'running';
  const getElapsedMs = (): number => getTimeMs() - originMs;

  /** Ticks on whole seconds of the trip. A fixed interval would drift and skip displayed seconds. */
  function scheduleTick(): void {
    const delayMs = TICK_INTERVAL_MS - (getElapsedMs() % TICK_INTERVAL_MS);
    cancelTick = clock.startTimeout(() => {
      scheduleTick();
      trip.setState({ elapsedMs: getElapsedMs() });
    }, delayMs);
  }

  function startTrip(): void {
    if (isRunning()) return;
    originMs = getTimeMs() - trip.getState().elapsedMs;
    scheduleTick();
    trip.setState({ state: 'running', lastFix: null });
  }

  function pauseTrip(): void {
    if (!isRunning()) return;
    cancelTick?.();
    trip.setState({ state: 'paused', elapsedMs: getElapsedMs() });
  }

  function resetTrip(): void {
    cancelTick?.();
    trip.setState({ state: 'idle', elapsedMs: 0, distanceM: 0, lastFix: null });
  }

  function countFix(fix: LocationFix): void {
    const odometer = addTripSegment(trip.getState(), fix, clock.getEpochMs());
    if (odometer !== trip.getState()) trip.setState(odometer);
  }

  // A trip stored as running was interrupted by the app closing.
  if (isRunning()) trip.setState({ state: 'paused' });

  const unsubscribeLifecycle = lifecycle.subscribe((state) =>
    setBackground(state === 'background'),
  );
  const unsubscribePosition = position.subscribe(({ fix, status }, previous) => {
    // Without permission the trip's controls are hidden, so the user could not pause it.
    if (isPermissionMissing(status)) pauseTrip();
    if (isRunning() && fix !== null && fix !== previous.fix) countFix(fix);
  });

  return {
    startTrip,
    pauseTrip,
    resetTrip,
    dispose() {
      cancelTick?.();
      unsubscribeLifecycle();
      unsubscribePosition();
    },
  };
}
