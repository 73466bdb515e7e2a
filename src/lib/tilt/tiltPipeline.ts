import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe, Vector3 } from '../../services/types';
import { createWatchdog } from '../../utils/watchdog';
import { createActiveMountGetter } from '../calibration/activeMount';
import { toVehicleFrame } from '../calibration/mountFrame';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { advanceAngleFilter, type AngleFilterState } from './angleFilter';
import { subscribeCorrectedUpVector } from './correctedUpVectorSource';
import { computeTiltAngles, getRollSign } from './tiltAngles';
import { isAccelerometerMode } from './tiltModes';
import { STALL_TIMEOUT_MS, type TiltMode } from './tiltState';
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
  const getActiveMount = createActiveMountGetter(stores);
  const watchdog = createWatchdog(clock, STALL_TIMEOUT_MS, handleStall);
  let pitchFilter: AngleFilterState | null = null;
  let rollFilter: AngleFilterState | null = null;
  let unsubscribeFallback: Unsubscribe | null = null;

  function publishReading(up: Vector3, stepCount: number): void {
    const settings = stores.settings.getState();
    const { calibration, frame } = getActiveMount();
    const angles = computeTiltAngles(toVehicleFrame(frame, up), calibration);
    pitchFilter = advanceAngleFilter(pitchFilter, angles.pitchDeg, stepCount, settings);
    rollFilter = advanceAngleFilter(rollFilter, angles.rollDeg, stepCount, settings);
    // Restarted only now, so that an exception above ends in a stall and not in a frozen reading.
    watchdog.restartTimeout();
    stores.tilt.setState({
      status: 'live',
      reading: {
        pitchDeg: pitchFilter.smoothedDeg,
        rollDeg: rollFilter.smoothedDeg * getRollSign(settings),
      },
      deviceVectors: { up, vehicleForward: frame.forward },
      usesFallbackSensor: unsubscribeFallback !== null,
    });
  }

  function handleStall(): void {
    pitchFilter = null;
    rollFilter = null;
    if (!isAccelerometerMode(mode)) startFallback();
    stores.tilt.setState({ status: 'stalled', reading: null, deviceVectors: null });
  }

  /** Device motion can stop alone: on Android it does when the phone's clock is set back. */
  function startFallback(): void {
    unsubscribeFallback ??= subscribeUpVector(motion, 'accel', publishReading);
  }

  function stopFallback(): void {
    unsubscribeFallback?.();
    unsubscribeFallback = null;
  }

  function handleModeUpVector(up: Vector3, stepCount: number): void {
    stopFallback();
    publishReading(up, stepCount);
  }

  watchdog.restartTimeout();
  const unsubscribe = usesMotionCorrection
    ? subscribeCorrectedUpVector(motion, stores, handleModeUpVector)
    : subscribeUpVector(motion, mode, handleModeUpVector);
  return {
    dispose() {
      unsubscribe();
      stopFallback();
      watchdog.cancelTimeout();
    },
  };
}
