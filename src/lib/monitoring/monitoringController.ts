import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { isUnderDangerLimits, shouldMonitorTilt } from './monitoringRule';
import { startPauseReporter } from './pauseReporter';

/** Keeps `isMonitoring` up to date, and reports time spent in the background. */
export function startMonitoringController(
  services: Pick<AppServices, 'clock' | 'lifecycle'>,
  stores: Pick<AppStores, 'logging' | 'monitoring' | 'notices' | 'settings' | 'tilt' | 'trip'>,
): Controller {
  let isArmed = false;

  function updateMonitoring(): void {
    const { reading } = stores.tilt.getState();
    isArmed ||= reading !== null && isUnderDangerLimits(stores.settings.getState().alarms, reading);

    const { focusedScreen, isMonitoring: wasMonitoring } = stores.monitoring.getState();
    const isMonitoring = shouldMonitorTilt({
      focusedScreen,
      isInBackground: services.lifecycle.getState() === 'background',
      isRecording: stores.logging.getState().recording !== null,
      isTripRunning: stores.trip.getState().state === 'running',
      isArmed,
    });
    if (isMonitoring !== wasMonitoring) stores.monitoring.setState({ isMonitoring });
  }

  const disposers = [
    services.lifecycle.subscribe(updateMonitoring),
    stores.logging.subscribe(updateMonitoring),
    stores.monitoring.subscribe(updateMonitoring),
    stores.tilt.subscribe(updateMonitoring),
    stores.trip.subscribe(updateMonitoring),
    startPauseReporter(services, stores).dispose,
  ];
  updateMonitoring();

  return {
    dispose() {
      for (const dispose of disposers) dispose();
    },
  };
}
