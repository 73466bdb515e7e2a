import type { Vector3 } from '../../services/types';
import { toRadians } from '../../utils/math';

/** The quantities that the filter estimates. docs/accuracy.md defines the frames. */
export interface FilterState {
  /** The unit up vector in the mount frame. The other fields exist to make this one accurate. */
  upX: number;
  upY: number;
  upZ: number;
  /** The phone's velocity in the vehicle frame. */
  forwardMps: number;
  leftwardMps: number;
  upwardMps: number;
  /** The speed that GPS would report now: it follows `forwardMps` with `speedLatencySec` of lag. */
  laggedSpeedMps: number;
  /** What the gyroscope reads at rest, in rad/s in the mount frame. */
  gyroscopeBiasX: number;
  gyroscopeBiasY: number;
  gyroscopeBiasZ: number;
  /** What the accelerometer adds along z. Set level has removed its bias along x and y. */
  accelerometerBiasMps2: number;
  /** From the vehicle's forward axis to the mount's, counter-clockwise seen from above. */
  mountYawDeg: number;
  /** Upward speed per unit of forward speed. Not 0 if Set level ran on a slight slope. */
  travelSlope: number;
  /** Sideways speed per unit of forward speed and g of sideways load. Soft ground raises it. */
  slipPerG: number;
  /** The phone's offset from the middle of the rear axle, about which the vehicle turns. */
  leverArmForwardM: number;
  leverArmLeftwardM: number;
  leverArmUpwardM: number;
  /** How long GPS takes to report a change of speed. */
  speedLatencySec: number;
}

export type StateName = keyof FilterState;

/** One number for some of the fields. The others count as 0. */
export type StateValues = Partial<Record<StateName, number>>;

/** A level, parked vehicle with ideal sensors and a typical GPS receiver. */
export const NOMINAL_STATE: Readonly<FilterState> = {
  upX: 0,
  upY: 0,
  upZ: 1,
  forwardMps: 0,
  leftwardMps: 0,
  upwardMps: 0,
  laggedSpeedMps: 0,
  gyroscopeBiasX: 0,
  gyroscopeBiasY: 0,
  gyroscopeBiasZ: 0,
  accelerometerBiasMps2: 0,
  mountYawDeg: 0,
  travelSlope: 0,
  slipPerG: 0,
  leverArmForwardM: 0,
  leverArmLeftwardM: 0,
  leverArmUpwardM: 0,
  speedLatencySec: 0.5,
};

/** The order of the rows and columns of every matrix over the state. */
export const STATE_NAMES = Object.keys(NOMINAL_STATE) as readonly StateName[];

/** The leading fields, which the motion model changes. It treats the others as constants. */
export const DYNAMIC_STATE_NAMES = STATE_NAMES.slice(0, STATE_NAMES.indexOf('laggedSpeedMps') + 1);

export function getUpVector(state: FilterState): Vector3 {
  return [state.upX, state.upY, state.upZ];
}

export function setUpVector(state: FilterState, up: Vector3): void {
  state.upX = up[0];
  state.upY = up[1];
  state.upZ = up[2];
}

export function getVelocityMps(state: FilterState): Vector3 {
  return [state.forwardMps, state.leftwardMps, state.upwardMps];
}

export function setVelocityMps(state: FilterState, velocityMps: Vector3): void {
  state.forwardMps = velocityMps[0];
  state.leftwardMps = velocityMps[1];
  state.upwardMps = velocityMps[2];
}

export function getGyroscopeBias(state: FilterState): Vector3 {
  return [state.gyroscopeBiasX, state.gyroscopeBiasY, state.gyroscopeBiasZ];
}

/** Converts `vector` from the mount frame to the vehicle frame. */
export function applyMountYaw(vector: Vector3, mountYawDeg: number): Vector3 {
  const yawRad = toRadians(mountYawDeg);
  const cosine = Math.cos(yawRad);
  const sine = Math.sin(yawRad);
  return [cosine * vector[0] - sine * vector[1], sine * vector[0] + cosine * vector[1], vector[2]];
}
