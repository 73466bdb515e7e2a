import type { VectorSample } from '../../services/MotionSource';
import type { Vector3 } from '../../services/types';
import { wrapSignedDeg } from '../../utils/math';
import { applyGpsSpeed } from './applyGpsSpeed';
import { applyAccelerometerSample, applyGyroscopeSample } from './applySamples';
import { hasDiverged } from './divergence';
import { applyMountYaw, getUpVector } from './filterState';
import { integrateRotation } from './motionModel';
import { advanceMountYawLearning, blendMountYawDeg, type MountYaw } from './mountYawLearning';
import { areSensorsCurrent, hasGap, isUsableSample, type NewestSamples } from './sampleTiming';
import { createTiltFilter, hasWarmedUp, type TiltFilter } from './tiltFilter';

/** The lag of the default smoothing. A longer prediction would overshoot on every bump. */
const MAX_LEAD_SEC = 0.05;

const APPLY_SAMPLE = { accelerometer: applyAccelerometerSample, gyroscope: applyGyroscopeSample };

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

/** Runs the tilt filter until it diverges, and then restarts it from the fused attitude. */
export function createMotionCorrection(options: MotionCorrectionOptions): MotionCorrection {
  const samples: Partial<NewestSamples> = {};
  let filter: TiltFilter | null = null;
  let mountYaw: MountYaw = {
    assumedDeg: options.mountYawDeg,
    status: options.shouldLearnMountYaw ? 'learning' : 'fixed',
  };

  function addInertialSample(sensor: keyof typeof APPLY_SAMPLE, sample: VectorSample): void {
    if (!isUsableSample(sample, samples[sensor])) return;
    samples[sensor] = sample;
    if (filter && hasGap(filter[sensor].newestSample, sample)) filter = null;
    if (filter) APPLY_SAMPLE[sensor](filter, sample);
    if (filter && hasDiverged(filter, mountYaw.assumedDeg)) filter = null;
    if (!filter && areSensorsCurrent(samples)) {
      filter = createTiltFilter(samples, mountYaw.assumedDeg);
    }
  }

  return {
    addAccelerometerSample: (sample) => addInertialSample('accelerometer', sample),
    addGyroscopeSample: (sample) => addInertialSample('gyroscope', sample),
    addFusedUp(sample) {
      if (isUsableSample(sample, samples.fusedUp)) samples.fusedUp = sample;
    },
    addSpeed(speedMps) {
      if (!filter || !areSensorsCurrent(samples) || !Number.isFinite(speedMps)) return;
      applyGpsSpeed(filter, speedMps);
      mountYaw = advanceMountYawLearning(mountYaw, filter.estimate, speedMps);
    },
    getUp(smoothingLagSec) {
      if (filter && hasWarmedUp(filter) && areSensorsCurrent(samples)) {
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
  const state = { ...estimate.state };
  integrateRotation(state, gyroscope.newestSample.vector, leadSec);
  return applyMountYaw(getUpVector(state), blendMountYawDeg(estimate, assumedYawDeg));
}
