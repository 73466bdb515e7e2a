import type { VectorSample } from '../../services/MotionSource';
import type { Vector3 } from '../../services/types';
import { wrapSignedDeg } from '../../utils/math';
import { applyGpsSpeed } from './applyGpsSpeed';
import { applyMountYaw } from './filterState';
import { advanceFilters, createFilterSupervisor } from './filterSupervisor';
import { extrapolateUp } from './motionModel';
import { advanceMountYawLearning, blendMountYawDeg, type MountYaw } from './mountYawLearning';
import { areSensorsCurrent, isUsableSample, type NewestSamples } from './sampleTiming';
import type { InertialSensor } from './sensorWindow';
import { chooseStartingPoint, type SpeedSample } from './startingPoint';
import { createTiltFilter, isFilterReady, type TiltFilter } from './tiltFilter';

/** The lag of the default smoothing. A longer prediction would overshoot on every bump. */
const MAX_LEAD_SEC = 0.05;

interface MotionCorrectionOptions {
  /** The calibration's mount yaw. Learning starts from it. */
  mountYawDeg: number;
  shouldLearnMountYaw: boolean;
}

/**
 * Every input vector is in the mount frame: the vehicle frame of the calibration with a
 * `mountYawDeg` of 0. Storing a learned angle therefore changes no input and needs no restart.
 */
export interface MotionCorrection {
  addAccelerometerSample: (sample: VectorSample) => void;
  addGyroscopeSample: (sample: VectorSample) => void;
  /** Takes the unit up vector of the phone's fused attitude. */
  addFusedUp: (sample: VectorSample) => void;
  /** Takes the speed of a GPS fix, once, when the fix arrives. */
  addSpeed: (speedMps: number) => void;
  /**
   * Returns the unit up vector in the vehicle frame, or null before the first fused attitude.
   * The vector leads the newest sample, to cancel `smoothingLagSec` of later smoothing.
   */
  getUp: (smoothingLagSec: number) => Vector3 | null;
  /** Returns the value to store as `mountYawDeg`, or null until learning has converged. */
  getLearnedMountYawDeg: () => number | null;
}

/** Runs the tilt filter, restarts it when needed, and learns the mount yaw. */
export function createMotionCorrection(options: MotionCorrectionOptions): MotionCorrection {
  const samples: Partial<NewestSamples> = {};
  const supervisor = createFilterSupervisor();
  let newestSpeed: SpeedSample | null = null;
  let mountYaw: MountYaw = {
    assumedDeg: options.mountYawDeg,
    status: options.shouldLearnMountYaw ? 'learning' : 'fixed',
  };

  function addInertialSample(sensor: InertialSensor, sample: VectorSample): void {
    if (!isUsableSample(sample, samples[sensor])) return;
    samples[sensor] = sample;
    advanceFilters(supervisor, sensor, sample, mountYaw.assumedDeg);
    if (!supervisor.active && areSensorsCurrent(samples)) {
      const start = chooseStartingPoint(samples, newestSpeed, supervisor.previous);
      supervisor.active = createTiltFilter(samples, start, mountYaw.assumedDeg);
    }
  }

  return {
    addAccelerometerSample: (sample) => addInertialSample('accelerometer', sample),
    addGyroscopeSample: (sample) => addInertialSample('gyroscope', sample),
    addFusedUp(sample) {
      if (isUsableSample(sample, samples.fusedUp)) samples.fusedUp = sample;
    },
    addSpeed(speedMps) {
      const filter = supervisor.active;
      if (!filter || !areSensorsCurrent(samples) || !Number.isFinite(speedMps)) return;
      newestSpeed = { speedMps, timestampSec: samples.accelerometer.timestampSec };
      applyGpsSpeed(filter, speedMps);
      // While there is a standby filter, the phone may be out of its mount.
      if (supervisor.standby) return;
      mountYaw = advanceMountYawLearning(mountYaw, filter.estimate, speedMps);
    },
    getUp(smoothingLagSec) {
      const filter = supervisor.active;
      if (filter && isFilterReady(filter) && areSensorsCurrent(samples)) {
        return predictUp(filter, Math.min(smoothingLagSec, MAX_LEAD_SEC), mountYaw.assumedDeg);
      }
      return samples.fusedUp ? applyMountYaw(samples.fusedUp.vector, mountYaw.assumedDeg) : null;
    },
    getLearnedMountYawDeg: () =>
      mountYaw.status === 'learned' ? wrapSignedDeg(mountYaw.assumedDeg) : null,
  };
}

function predictUp(filter: TiltFilter, leadSec: number, assumedYawDeg: number): Vector3 {
  const { estimate, gyroscope } = filter;
  const up = extrapolateUp(estimate.state, gyroscope.newestSample.vector, leadSec);
  return applyMountYaw(up, blendMountYawDeg(estimate, assumedYawDeg));
}
