import type { AppStores } from '../runtime/appStores';
import type { Calibration } from './calibrationSchema';

type SettingsStore = AppStores['settings'];

export function isLearningMountYaw(settings: SettingsStore): boolean {
  return settings.getState().calibration?.mountYawSource === 'default';
}

/** Changes the mount yaw of the stored calibration. Without a calibration it has no effect. */
export function saveMountYaw(
  settings: SettingsStore,
  changes: Partial<Pick<Calibration, 'mountYawDeg' | 'mountYawSource'>>,
): void {
  const { calibration } = settings.getState();
  if (calibration) settings.setState({ calibration: { ...calibration, ...changes } });
}
