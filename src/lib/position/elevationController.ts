import type { AppServices } from '../../services/AppServices';
import type { LocationFix } from '../../services/LocationSource';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { computeElevation, updateBarometerAnchor, type BarometerAnchor } from './elevation';
import { setPositionField } from './positionState';
import { isSignalStatus } from './positionStatus';
import { startSampleWatcher } from './sampleWatcher';

/** iOS sends a sample every 1 to 3 s, and none at all if motion access is denied. */
const PRESSURE_TIMEOUT_MS = 5000;

/** Writes `elevation` and `hasBarometer`. */
export function startElevationController(
  services: Pick<AppServices, 'barometer' | 'clock' | 'lifecycle'>,
  { position, settings }: Pick<AppStores, 'position' | 'settings'>,
): Controller {
  let anchor: BarometerAnchor | null = null;

  const pressureWatcher = startSampleWatcher(services, {
    subscribe: services.barometer.subscribe,
    timeoutMs: PRESSURE_TIMEOUT_MS,
    onChange: handlePressure,
  });

  function handlePressure(pressureHpa: number | null): void {
    // A gap in the samples can last for hours, in which the weather invalidates the anchor.
    if (pressureHpa === null) anchor = null;
    publishElevation();
  }

  function handleFix(fix: LocationFix | null): void {
    const pressureHpa = pressureWatcher.getSample();
    if (fix !== null && pressureHpa !== null) {
      anchor = updateBarometerAnchor(anchor, pressureHpa, fix);
    }
    publishElevation();
  }

  function publishElevation(): void {
    const { fix } = position.getState();
    const elevation = computeElevation(anchor, pressureWatcher.getSample(), fix);
    setPositionField(position, 'elevation', elevation);
  }

  function updateSubscription(): void {
    const { hasBarometer, status } = position.getState();
    const isSelected = settings.getState().elevationSource === 'baro';
    // Without location access there is no anchor, and on iOS subscribing opens a permission dialog.
    pressureWatcher.setEnabled(isSelected && hasBarometer === true && isSignalStatus(status));
  }

  const unsubscribe = combineSubscriptions([
    settings.subscribe(updateSubscription),
    position.subscribe(({ fix }, previous) => {
      updateSubscription();
      if (fix !== previous.fix) handleFix(fix);
    }),
  ]);
  void services.barometer
    .checkAvailability()
    .catch(() => false)
    .then((hasBarometer) => position.setState({ hasBarometer }));

  return {
    dispose() {
      unsubscribe();
      pressureWatcher.dispose();
    },
  };
}
