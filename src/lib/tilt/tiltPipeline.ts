import type { AppServices } from '../../services/AppServices';
import type { Vector3 } from '../../services/types';
import { getActiveCalibration, getActiveMountFrame } from '../calibration/activeMount';
import { toVehicleFrame } from '../calibration/mountFrame';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { advanceAngleFilter, type AngleFilterState } from './angleFilter';
import { subscribeCorrectedUpVector } from './correctedUpVectorSource';
import { startStallWatchdog } from './stallWatchdog';
import { computeTiltAngles, getRollSign } from './tiltAngles';
import type { TiltMode } from './tiltState';
import { subscribeUpVector } from './upVectorSource';

interface TiltPipelineOptions {
  mode: TiltMode;
  usesMotionCorrection: boolean;
}

/** Sensor samples -> up vector -> vehicle frame -> angles -> spike filter -> smoothing -> store. */
export function startTiltPipeline(
  { clock, motion }: Pick<AppServices, 'clock' | 'motion'>,
  stores: Pick<AppStores, 'position' | 'settings' | 'tilt'>,
  { mode, usesMotionCorrection }: TiltPipelineOptions,
): Controller {
  let pitchFilter: AngleFilterState | null = null;
  let rollFilter: AngleFilterState | null = null;

  function publishReading(up: Vector3, stepCount: number): void {
    watchdog.restartTimeout();
    const settings = stores.settings.getState();
    const frame = getActiveMountFrame(stores);
    const angles = computeTiltAngles(toVehicleFrame(frame, up), getActiveCalibration(stores));
    pitchFilter = advanceAngleFilter(pitchFilter, angles.pitchDeg, stepCount, settings);
    rollFilter = advanceAngleFilter(rollFilter, angles.rollDeg, stepCount, settings);
    stores.tilt.setState({
      status: 'live',
      reading: {
        pitchDeg: pitchFilter.smoothedDeg,
        rollDeg: rollFilter.smoothedDeg * getRollSign(settings),
      },
      deviceVectors: { up, vehicleForward: frame.forward },
    });
  }

  function publishStall(): void {
    pitchFilter = null;
    rollFilter = null;
    stores.tilt.setState({ status: 'stalled', reading: null, deviceVectors: null });
  }

  const watchdog = startStallWatchdog(clock, publishStall);
  const unsubscribe = usesMotionCorrection
    ? subscribeCorrectedUpVector(motion, stores, publishReading)
    : subscribeUpVector(motion, mode, publishReading);
  return {
    dispose() {
      unsubscribe();
      watchdog.dispose();
    },
  };
}
