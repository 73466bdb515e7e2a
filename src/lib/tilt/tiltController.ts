import type { AppServices } from '../../services/AppServices';
import {
  createCalibrationController,
  type CalibrationController,
} from '../calibration/calibrationController';
import { startCradleTurnController } from '../calibration/cradleTurnController';
import { startExtremesController } from '../extremes/extremesController';
import type { AppStores } from '../runtime/appStores';
import { startDeviceStateController } from './deviceStateController';
import { startPipelineController } from './pipelineController';
import { startStallNoticeController } from './stallNoticeController';

export interface TiltController extends CalibrationController {
  resetExtremes: () => void;
}

export function startTiltController(
  services: Pick<AppServices, 'clock' | 'lifecycle' | 'motion' | 'screenRotation'>,
  stores: Pick<AppStores, 'extremes' | 'monitoring' | 'notices' | 'position' | 'settings' | 'tilt'>,
): TiltController {
  const extremes = startExtremesController(services, stores);
  const calibration = createCalibrationController(services, stores, extremes);
  const subControllers = [
    extremes,
    calibration,
    startCradleTurnController(services, stores),
    startStallNoticeController(stores),
    startPipelineController(services, stores),
    startDeviceStateController(services, stores),
  ];
  return {
    ...calibration,
    resetExtremes: extremes.resetExtremes,
    dispose() {
      for (const controller of subControllers) controller.dispose();
    },
  };
}
