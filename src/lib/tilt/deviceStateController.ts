import type { AppServices } from '../../services/AppServices';
import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';

/** Writes the phone's sensor availability and its screen orientation to the tilt store. */
export function startDeviceStateController(
  { motion, screenRotation }: Pick<AppServices, 'motion' | 'screenRotation'>,
  { tilt }: Pick<AppStores, 'tilt'>,
): Controller {
  /** An event that arrives during the initial query is newer than the query's result. */
  let eventOrientation: ScreenOrientation | null = null;

  async function loadInitialState(): Promise<void> {
    const [availability, queriedOrientation] = await Promise.all([
      motion.getAvailability(),
      screenRotation.getOrientation(),
    ]);
    const screenOrientation = eventOrientation ?? queriedOrientation;
    tilt.setState({ availability, screenOrientation, uncalibratedOrientation: screenOrientation });
  }

  void loadInitialState();
  return {
    dispose: screenRotation.subscribe((screenOrientation) => {
      eventOrientation = screenOrientation;
      tilt.setState({ screenOrientation });
    }),
  };
}
