import type { AppStores } from '../runtime/appStores';
import type { Calibration } from './calibrationSchema';
import { computeMountFrame, createDefaultCalibration, type MountFrame } from './mountFrame';

type MountStores = Pick<AppStores, 'settings' | 'tilt'>;

/** Returns the stored calibration, or the default zero if there is none. */
export function getActiveCalibration(stores: MountStores): Calibration {
  const { uncalibratedOrientation, activeMode } = stores.tilt.getState();
  return (
    stores.settings.getState().calibration ??
    createDefaultCalibration(uncalibratedOrientation, activeMode)
  );
}

export function getActiveMountFrame(stores: MountStores): MountFrame {
  return computeMountFrame(getActiveCalibration(stores), stores.tilt.getState().activeMode);
}
