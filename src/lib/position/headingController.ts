import type { AppServices } from '../../services/AppServices';
import type { Vector3 } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { dismissNotice, showNotice, type Notice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { createEarthFieldGetter, type EarthField } from './earthField';
import { computeHeading } from './heading';
import { INITIAL_MAGNETIC_COMPASS, updateMagneticCompass } from './magneticCompass';
import { setPositionField } from './positionState';
import { startSampleWatcher } from './sampleWatcher';

const FIELD_TIMEOUT_MS = 1000;

const INTERFERENCE_NOTICE: Notice = {
  id: 'magneticInterference',
  tone: 'warning',
  title: 'Magnet near the compass',
  message:
    'Sidehill is using GPS bearing instead. Keep the phone away from magnetic mounts and speakers.',
};

/** Writes `heading`, `hasMagnetometer` and `hasMagneticInterference`. */
export function startHeadingController(
  services: Pick<AppServices, 'clock' | 'lifecycle' | 'magnetometer'>,
  stores: Pick<AppStores, 'notices' | 'position' | 'settings' | 'tilt'>,
): Controller {
  const { notices, position, settings, tilt } = stores;
  const getEarthField = createEarthFieldGetter();
  let compass = INITIAL_MAGNETIC_COMPASS;
  /** Kept when the fix is lost, so that the heading does not jump by the declination in a canyon. */
  let earthField: EarthField | null = null;

  const fieldWatcher = startSampleWatcher(services, {
    subscribe: services.magnetometer.subscribe,
    timeoutMs: FIELD_TIMEOUT_MS,
    onChange: handleField,
  });

  function handleField(fieldUt: Vector3 | null): void {
    compass =
      fieldUt === null
        ? INITIAL_MAGNETIC_COMPASS
        : updateMagneticCompass(compass, fieldUt, tilt.getState().deviceVectors, earthField);
    publishInterference(compass.hasInterference);
    publishHeading();
  }

  function publishInterference(hasMagneticInterference: boolean): void {
    if (hasMagneticInterference === position.getState().hasMagneticInterference) return;
    position.setState({ hasMagneticInterference });
    if (hasMagneticInterference) showNotice(notices, INTERFERENCE_NOTICE);
    else dismissNotice(notices, INTERFERENCE_NOTICE.id);
  }

  function publishHeading(): void {
    const heading = computeHeading(settings.getState(), {
      fix: position.getState().fix,
      magneticHeadingDeg: compass.headingDeg,
      declinationDeg: earthField?.declinationDeg ?? null,
    });
    setPositionField(position, 'heading', heading);
  }

  function updateSubscription(): void {
    const isSelected = settings.getState().compassSource === 'magnetic';
    fieldWatcher.setEnabled(isSelected && position.getState().hasMagnetometer === true);
  }

  const unsubscribe = combineSubscriptions([
    settings.subscribe(() => {
      updateSubscription();
      publishHeading();
    }),
    position.subscribe(({ fix, hasMagnetometer }, previous) => {
      if (hasMagnetometer !== previous.hasMagnetometer) updateSubscription();
      if (fix === previous.fix) return;
      if (fix !== null) earthField = getEarthField(fix, services.clock.getEpochMs());
      publishHeading();
    }),
  ]);
  void services.magnetometer
    .checkAvailability()
    .catch(() => false)
    .then((hasMagnetometer) => position.setState({ hasMagnetometer }));

  return {
    dispose() {
      unsubscribe();
      fieldWatcher.dispose();
    },
  };
}
