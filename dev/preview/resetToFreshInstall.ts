import type { AppRuntime } from '../../src/lib/runtime/startAppRuntime';
import { PARKED_CONTROLS } from '../simulator/simulatorControls';
import type { Preview } from './startPreview';

/** Erases the app's data and permissions, and parks the vehicle on level ground. */
export async function resetToFreshInstall(
  preview: Preview,
  { controllers, stores }: AppRuntime,
): Promise<void> {
  preview.phone.setState({ faults: [], locationPermission: 'notAsked' });
  preview.simulator.setPose(PARKED_CONTROLS.pose);
  controllers.logging.stopRecording();
  await controllers.logging.eraseAllSessions();
  stores.settings.setState(stores.settings.getInitialState());
  stores.extremes.setState(stores.extremes.getInitialState());
  stores.trip.setState(stores.trip.getInitialState());
  preview.relaunchApp();
}
