import type { AppServices } from '../../services/AppServices';
import type { MotionAvailability } from '../../services/MotionSource';
import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';

/** Used if the query fails. A sensor that is in fact missing is then reported as stalled. */
const ASSUMED_AVAILABILITY: MotionAvailability = {
  accelerometer: true,
  gyroscope: true,
  deviceMotion: true,
};

/** Writes the phone's sensor availability and its screen orientation to the tilt store. */
export function startDeviceStateController(
  { motion, screenRotation }: Pick<AppServices, 'motion' | 'screenRotation'>,
  { settings, tilt }: Pick<AppStores, 'settings' | 'tilt'>,
): Controller {
  /** An event that arrives during the initial query is newer than the query's result. */
  let eventOrientation: ScreenOrientation | null = null;

  async function loadInitialState(): Promise<void> {
    const [availability, queriedOrientation] = await Promise.all([
      motion.getAvailability().catch(() => ASSUMED_AVAILABILITY),
      screenRotation.getOrientation(),
    ]);
    const screenOrientation = eventOrientation ?? queriedOrientation;
    tilt.setState({ availability, screenOrientation, uncalibratedOrientation: screenOrientation });
  }

  function handleOrientationChange(screenOrientation: ScreenOrientation): void {
    eventOrientation = screenOrientation;
    tilt.setState({ screenOrientation });
    // A rotation to the locked orientation is the driver's choice, never the result of a lean.
    if (screenOrientation === settings.getState().orientationLock) {
      tilt.setState({ uncalibratedOrientation: screenOrientation });
    }
  }

  void loadInitialState();
  return { dispose: screenRotation.subscribe(handleOrientationChange) };
}
