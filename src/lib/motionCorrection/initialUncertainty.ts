import type { StateValues } from './filterState';

// A "sigma" is a standard deviation, in the unit of its state field.

/** Before a GPS fix, the vehicle could be at any road speed. */
export const UNKNOWN_SPEED_SIGMAS: StateValues = { forwardMps: 30, laggedSpeedMps: 30 };
/** The speed can have changed by about this much since a fix of the last few seconds. */
export const RECENT_SPEED_SIGMAS: StateValues = { forwardMps: 2, laggedSpeedMps: 2 };

/** In a bend, the fused attitude that the filter starts from is about 9° off. */
const INITIAL_TILT_SIGMA_RAD = 0.15;
/** Most phones remove the gyroscope's bias to about 0.1°/s. gyroscopeBias.ts handles the others. */
export const INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC = 0.0015;
/** About half the width of a cab. */
export const LEVER_ARM_LEFTWARD_SIGMA_M = 0.7;

export const INITIAL_SIGMAS: StateValues = {
  upX: INITIAL_TILT_SIGMA_RAD,
  upY: INITIAL_TILT_SIGMA_RAD,
  upZ: INITIAL_TILT_SIGMA_RAD,
  // Bumps and tight turns move the dashboard at about this speed.
  leftwardMps: 0.5,
  upwardMps: 0.5,
  // The filter can start while the speed is changing.
  laggedSpeedMps: 0.5,
  gyroscopeBiasX: INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC,
  gyroscopeBiasY: INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC,
  gyroscopeBiasZ: INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC,
  // Phone accelerometers misread gravity by up to 2%.
  accelerometerBiasMps2: 0.2,
  // Ground that looks level slopes by about 1°.
  travelSlope: 0.02,
  // From about 0.05 on asphalt to 0.3 on sand.
  slipPerG: 0.2,
  // From a phone over the axle to a corner of the dashboard of a long pickup.
  leverArmForwardM: 1.5,
  leverArmLeftwardM: LEVER_ARM_LEFTWARD_SIGMA_M,
  leverArmUpwardM: 1,
  // Receivers report speed with between no lag and a second of it.
  speedLatencySec: 0.4,
};
