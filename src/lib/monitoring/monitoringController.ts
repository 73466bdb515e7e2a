import type { AppServices } from '../../services/AppServices';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { showNotice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { isUnderDangerLimits, shouldMonitorTilt } from './monitoringRule';
import { createPauseNotice } from './pauseNotice';
import { subscribeForegroundReturn } from './subscribeForegroundReturn';

/**
 * Phones keep a closed app in memory for hours, so a return after this long counts as a launch.
 * A look at a map or a short call leaves the alarm armed.
 */
const DISARM_TIMEOUT_MS = 5 * 60_000;

/** Keeps `isMonitoring` up to date, and reports time spent in the background. */
export function startMonitoringController(
  services: Pick<AppServices, 'clock' | 'lifecycle'>,
  stores: Pick<AppStores, 'logging' | 'monitoring' | 'notices' | 'settings' | 'tilt' | 'trip'>,
): Controller {
  let isArmed = false;

  const isRecording = (): boolean => stores.logging.getState().recording !== null;
  const isTripRunning = (): boolean => stores.trip.getState().state === 'running';

  function updateMonitoring(): void {
    const { reading } = stores.tilt.getState();
    isArmed ||= reading !== null && isUnderDangerLimits(stores.settings.getState().alarms, reading);

    const { focusedScreen, isMonitoring: wasMonitoring } = stores.monitoring.getState();
    const isMonitoring = shouldMonitorTilt({
      focusedScreen,
      isInBackground: services.lifecycle.getState() === 'background',
      isRecording: isRecording(),
      isTripRunning: isTripRunning(),
      isArmed,
    });
    if (isMonitoring !== wasMonitoring) stores.monitoring.setState({ isMonitoring });
  }

  function handleForegroundReturn(durationMs: number): void {
    if (durationMs >= DISARM_TIMEOUT_MS) isArmed = false;
    if (!isRecording() && !isTripRunning()) return;
    const notice = createPauseNotice({ durationMs, wasRecording: isRecording() });
    if (notice !== null) showNotice(stores.notices, notice);
  }

  const unsubscribe = combineSubscriptions([
    subscribeForegroundReturn(services, handleForegroundReturn),
    services.lifecycle.subscribe(updateMonitoring),
    stores.logging.subscribe(updateMonitoring),
    stores.monitoring.subscribe(updateMonitoring),
    stores.tilt.subscribe(updateMonitoring),
    stores.trip.subscribe(updateMonitoring),
  ]);
  updateMonitoring();

  return {
    dispose() {
      unsubscribe();
    },
  };
}
