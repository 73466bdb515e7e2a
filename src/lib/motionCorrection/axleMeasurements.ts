import type { Vector3 } from '../../services/types';
import { STANDARD_GRAVITY_MPS2, toRadians } from '../../utils/math';
import { applyMountYaw, type FilterState } from './filterState';
import type { Measurement } from './kalmanUpdate';

/** The body sways and bounces on its springs at about these speeds. */
const SWAY_SIGMA_MPS = 0.3;
const BOUNCE_SIGMA_MPS = 0.2;
/** The suspension points the body about 1° away from its direction of travel. */
const TRAVEL_DIRECTION_SIGMA_RAD = 0.02;
/** On a loose side slope a vehicle can slide at any forward speed: 1 m/s on a 25° slope. */
const SLIDE_SIGMA_MPS_PER_G = 2.5;
/** Over obstacles, the point about which the body turns shifts by about this much. */
const PIVOT_SIGMA_M = 0.3;

/**
 * Wheels roll forward: the rear axle moves neither sideways nor through the floor. These two
 * measurements need no sensor, and show a tilt error as velocity that the vehicle cannot have.
 * Their weights take the phone's velocity and subtract what lever arm, slip and slope explain.
 */
export function createAxleMeasurements(
  state: FilterState,
  angularVelocity: Vector3,
  specificForce: Vector3,
): Measurement[] {
  const { forwardMps, leverArmForwardM, leverArmLeftwardM, leverArmUpwardM, mountYawDeg } = state;
  const [rollRate, pitchRate, yawRate] = applyMountYaw(angularVelocity, mountYawDeg);
  const rightwardLoadG = applyMountYaw(specificForce, mountYawDeg)[1] / STANDARD_GRAVITY_MPS2;
  const directionSigmaMps = TRAVEL_DIRECTION_SIGMA_RAD * forwardMps;
  const pivotSigmaMps = PIVOT_SIGMA_M * Math.hypot(...angularVelocity);
  // An error of the mount yaw mixes roll rate and pitch rate, and so changes the lever arm's share.
  // Only that error counts, so each `value` includes the same term for the estimated angle.
  const sidewaysMpsPerDeg = toRadians(-pitchRate * leverArmUpwardM);
  const verticalMpsPerDeg = toRadians(rollRate * leverArmForwardM + pitchRate * leverArmLeftwardM);

  const sidewaysSpeed: Measurement = {
    value: sidewaysMpsPerDeg * mountYawDeg,
    sigma: Math.hypot(
      SWAY_SIGMA_MPS,
      directionSigmaMps,
      SLIDE_SIGMA_MPS_PER_G * rightwardLoadG,
      pivotSigmaMps,
    ),
    weights: {
      leftwardMps: 1,
      leverArmForwardM: -yawRate,
      leverArmUpwardM: rollRate,
      slipPerG: rightwardLoadG * Math.abs(forwardMps),
      mountYawDeg: sidewaysMpsPerDeg,
    },
  };
  const verticalSpeed: Measurement = {
    value: verticalMpsPerDeg * mountYawDeg,
    sigma: Math.hypot(BOUNCE_SIGMA_MPS, directionSigmaMps, pivotSigmaMps),
    weights: {
      upwardMps: 1,
      leverArmForwardM: pitchRate,
      leverArmLeftwardM: -rollRate,
      travelSlope: -forwardMps,
      mountYawDeg: verticalMpsPerDeg,
    },
  };
  return [sidewaysSpeed, verticalSpeed];
}
