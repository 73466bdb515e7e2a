import type { AppServices } from '../../services/AppServices';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { Settings } from '../settings/settingsSchema';
import { isModeAvailable, isMotionCorrectionActive, resolveActiveMode } from './tiltModes';
import { startTiltPipeline } from './tiltPipeline';
import type { TiltState } from './tiltState';

/** Runs the tilt pipeline in the foreground, and restarts it when its mode or its zero changes. */
export function startPipelineController(
  services: Pick<AppServices, 'clock' | 'lifecycle' | 'motion'>,
  stores: Pick<AppStores, 'position' | 'settings' | 'tilt'>,
): Controller {
  let pipeline: Controller | null = null;

  function startPipeline(): Controller | null {
    const { availability } = stores.tilt.getState();
    if (availability === null) return null;
    const settings = stores.settings.getState();
    const mode = resolveActiveMode(settings.mode, availability);
    const hasSensor = isModeAvailable(mode, availability);
    if (!hasSensor || services.lifecycle.getState() === 'background') {
      const status = hasSensor ? 'starting' : 'unavailable';
      stores.tilt.setState({ activeMode: mode, status, reading: null, deviceVectors: null });
      return null;
    }
    stores.tilt.setState({ activeMode: mode });
    const usesMotionCorrection = isMotionCorrectionActive(settings, availability);
    return startTiltPipeline(services, stores, { mode, usesMotionCorrection });
  }

  function restartPipeline(): void {
    // Subscribing before unsubscribing keeps the sensors, and the phone's own fusion, running.
    const previousPipeline = pipeline;
    pipeline = startPipeline();
    previousPipeline?.dispose();
  }

  const unsubscribe = combineSubscriptions([
    services.lifecycle.subscribe((state) => {
      if (state === 'background' || pipeline === null) restartPipeline();
    }),
    stores.settings.subscribe((settings, previous) => {
      if (havePipelineSettingsChanged(settings, previous)) restartPipeline();
    }),
    stores.tilt.subscribe((tilt, previous) => {
      if (hasDeviceStateChanged(tilt, previous)) restartPipeline();
    }),
  ]);
  return {
    dispose() {
      unsubscribe();
      pipeline?.dispose();
    },
  };
}

function havePipelineSettingsChanged(settings: Settings, previous: Settings): boolean {
  // The running estimator already uses the yaw that it learned. A restart would discard its state.
  const hasOnlyLearnedMountYaw =
    settings.calibration?.mountYawSource === 'learned' &&
    settings.calibration.refGravity === previous.calibration?.refGravity;
  return (
    settings.mode !== previous.mode ||
    settings.motionCorrection !== previous.motionCorrection ||
    (settings.calibration !== previous.calibration && !hasOnlyLearnedMountYaw)
  );
}

function hasDeviceStateChanged(tilt: TiltState, previous: TiltState): boolean {
  return (
    tilt.availability !== previous.availability ||
    tilt.uncalibratedOrientation !== previous.uncalibratedOrientation
  );
}
