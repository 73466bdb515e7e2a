import type { AppServices } from '../../services/AppServices';
import { startAlarmController, type AlarmController } from '../alarms/alarmController';
import { startDisplayController, type DisplayController } from '../display/displayController';
import { EXTREMES_STORE } from '../extremes/extremesState';
import { startLoggingController, type LoggingController } from '../logging/loggingController';
import { startMonitoringController } from '../monitoring/monitoringController';
import { startPositionController, type PositionController } from '../position/positionController';
import { startDeferredStorage } from '../storage/deferredStorage';
import { startTiltController, type TiltController } from '../tilt/tiltController';
import { startTripController, type TripController } from '../trip/tripController';
import { loadAppStores, type AppStores } from './appStores';
import type { Controller } from './Controller';
import { createErrorReporter } from './errorReporter';
import { isolateListeners } from './isolateListeners';

export interface AppControllers {
  alarms: AlarmController;
  display: DisplayController;
  logging: LoggingController;
  monitoring: Controller;
  position: PositionController;
  tilt: TiltController;
  trip: TripController;
}

/** The whole app without its user interface. */
export interface AppRuntime {
  services: AppServices;
  stores: AppStores;
  controllers: AppControllers;
  dispose: () => void;
}

export async function startAppRuntime(services: AppServices): Promise<AppRuntime> {
  // The extremes change with every reading while a lean grows.
  const storage = startDeferredStorage(services, EXTREMES_STORE.storageKey);
  const stores = await loadAppStores(storage);
  const reportError = createErrorReporter(services, stores);
  for (const store of Object.values(stores)) isolateListeners(store, reportError);

  // A store calls its listeners in subscription order. For each reading, monitoring is therefore
  // decided before the alarms are evaluated, and the alarms before the reading is logged.
  const controllers = {
    monitoring: startMonitoringController(services, stores),
    alarms: startAlarmController(services, stores),
    logging: startLoggingController(services, stores),
    tilt: startTiltController(services, stores),
    position: startPositionController(services, stores),
    trip: startTripController(services, stores),
    display: startDisplayController(services, stores),
  };
  const endErrorInterception = services.system.interceptUncaughtErrors(reportError);

  return {
    services,
    stores,
    controllers,
    dispose() {
      for (const controller of Object.values(controllers)) controller.dispose();
      endErrorInterception();
      storage.dispose();
    },
  };
}
