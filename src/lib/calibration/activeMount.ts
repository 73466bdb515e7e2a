import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { AppStores } from '../runtime/appStores';
import type { TiltMode } from '../tilt/tiltState';
import type { Calibration } from './calibrationSchema';
import { computeMountFrame, createDefaultCalibration, type MountFrame } from './mountFrame';

type MountStores = Pick<AppStores, 'settings' | 'tilt'>;

interface ActiveMount {
  calibration: Calibration;
  frame: MountFrame;
}

/** Returns the stored calibration, or the default zero if there is none. */
export function getActiveCalibration(stores: MountStores): Calibration {
  const { uncalibratedOrientation, activeMode } = stores.tilt.getState();
  return (
    stores.settings.getState().calibration ??
    createDefaultCalibration(uncalibratedOrientation, activeMode)
  );
}

/** Creates a getter for use on every reading. It recomputes the mount only when an input changes. */
export function createActiveMountGetter(stores: MountStores): () => ActiveMount {
  let cache: { zero: Calibration | ScreenOrientation; mode: TiltMode; mount: ActiveMount } | null =
    null;
  return () => {
    const { activeMode: mode, uncalibratedOrientation } = stores.tilt.getState();
    const zero = stores.settings.getState().calibration ?? uncalibratedOrientation;
    if (cache?.zero !== zero || cache.mode !== mode) {
      const calibration = getActiveCalibration(stores);
      cache = { zero, mode, mount: { calibration, frame: computeMountFrame(calibration, mode) } };
    }
    return cache.mount;
  };
}
