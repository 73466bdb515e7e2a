import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import { startElevationController } from './elevationController';
import { startHeadingController } from './headingController';
import { startLocationController, type LocationController } from './locationController';

export type PositionController = LocationController;

/** Runs the three controllers that write the position store. */
export function startPositionController(
  services: Pick<AppServices, 'barometer' | 'clock' | 'lifecycle' | 'location' | 'magnetometer'>,
  stores: Pick<AppStores, 'notices' | 'position' | 'settings' | 'tilt'>,
): PositionController {
  const elevation = startElevationController(services, stores);
  const heading = startHeadingController(services, stores);
  const location = startLocationController(services, stores);
  return {
    requestPermission: location.requestPermission,
    dispose() {
      for (const controller of [elevation, heading, location]) controller.dispose();
    },
  };
}
