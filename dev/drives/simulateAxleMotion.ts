import type { Vector3 } from '../../src/services/types';
import { STANDARD_GRAVITY_MPS2, toDegrees, toRadians } from '../../src/utils/math';
import { addVectors } from '../../src/utils/vectors';
import { rotateVector } from '../simulator/rotations';
import {
  computeVehicleBodyState,
  type BodyState,
  type VehiclePose,
} from '../simulator/vehicleMotion';
import type { DriveProfile, WaveShape } from './driveProfiles';

/** The driver takes a bend wider than the track to stay under this. */
const MAX_CORNERING_MPS2 = 4.5;
const ROCKING_PERIOD_SEC = 1.1;
/** Not whole multiples of each other, so that the sum of the sine waves does not repeat. */
const FREQUENCY_RATIOS = [0.53, 1, 1.71];

interface AxleFrame {
  pose: VehiclePose;
  body: BodyState;
}

/** Returns the motion of the middle of the rear axle, one frame per `stepSec`. */
export function simulateAxleMotion(
  profile: DriveProfile,
  stepSec: number,
  getRandom: () => number,
): AxleFrame[] {
  const rocking = { amplitude: profile.rockingDeg, periodSec: ROCKING_PERIOD_SEC };
  const getSpeedMps = createWave(profile.speedMps, getRandom);
  const getCurvaturePerM = createWave(profile.curvaturePerM, getRandom);
  const getGroundPitchDeg = createWave(profile.pitchDeg, getRandom);
  const getGroundRollDeg = createWave(profile.rollDeg, getRandom);
  const getRockingPitchDeg = createWave(rocking, getRandom);
  const getRockingRollDeg = createWave(rocking, getRandom);

  let headingDeg = 0;
  return Array.from({ length: Math.round(profile.durationSec / stepSec) + 1 }, (_, frameIndex) => {
    const timeSec = frameIndex * stepSec;
    const speedMps = getSpeedMps(timeSec);
    const maxCurvaturePerM = MAX_CORNERING_MPS2 / (1 + speedMps ** 2);
    const leftTurnRate =
      speedMps * maxCurvaturePerM * Math.tanh(getCurvaturePerM(timeSec) / maxCurvaturePerM);
    headingDeg -= toDegrees(leftTurnRate * stepSec);
    const pose = {
      speedMps,
      headingDeg,
      pitchDeg: getGroundPitchDeg(timeSec) + getRockingPitchDeg(timeSec),
      rollDeg: getGroundRollDeg(timeSec) + getRockingRollDeg(timeSec),
    };
    const leftwardLoadG =
      Math.sin(toRadians(getGroundRollDeg(timeSec))) -
      (speedMps * leftTurnRate) / STANDARD_GRAVITY_MPS2;
    return { pose, body: addSideSlip(pose, profile.slipDegPerG, leftwardLoadG) };
  });
}

/** Tyres slip toward the load, and more than in proportion as they near their limit. */
function addSideSlip(pose: VehiclePose, slipDegPerG: number, leftwardLoadG: number): BodyState {
  const { bodyToWorld, velocityMps } = computeVehicleBodyState(pose);
  const slipRad = toRadians(slipDegPerG) * leftwardLoadG * (1 + leftwardLoadG ** 2);
  const slipMps: Vector3 = [0, Math.abs(pose.speedMps) * Math.tan(slipRad), 0];
  return { bodyToWorld, velocityMps: addVectors(velocityMps, rotateVector(bodyToWorld, slipMps)) };
}

function createWave(shape: WaveShape, getRandom: () => number): (timeSec: number) => number {
  const components = FREQUENCY_RATIOS.map((ratio) => ({
    frequencyHz: ratio / shape.periodSec,
    phaseCycles: getRandom(),
  }));
  const componentAmplitude = shape.amplitude / components.length;
  return (timeSec) =>
    components.reduce(
      (sum, { frequencyHz, phaseCycles }) =>
        sum + componentAmplitude * Math.sin(2 * Math.PI * (frequencyHz * timeSec + phaseCycles)),
      shape.mean ?? 0,
    );
}
