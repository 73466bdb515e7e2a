import type { MotionAvailability } from '../../services/MotionSource';
import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { Vector3 } from '../../services/types';

export const TILT_MODES = ['accel', 'noGravity', 'fusion', 'flat'] as const;
export type TiltMode = (typeof TILT_MODES)[number];

export type TiltAxis = 'roll' | 'pitch';

/** The period of displayed readings. Smoothing and spike reduction are defined per step. */
export const TILT_STEP_MS = 50;
/** Sensors are read faster than the display updates, so that vibration averages out. */
export const SENSOR_INTERVAL_MS = 20;
/** Without a sample for this long, there is no reading. */
export const STALL_TIMEOUT_MS = 1000;

export interface TiltAngles {
  /** Positive is nose up. */
  pitchDeg: number;
  /** Positive is driver side down. */
  rollDeg: number;
}

export interface TiltState {
  /** `starting` also covers the time in the background, where the sensors are off. */
  status: 'starting' | 'live' | 'stalled' | 'unavailable';
  /** Null unless `status` is `live`. A new object on every step. */
  reading: TiltAngles | null;
  /** Unit vectors in device axes, for the compass. Null unless `status` is `live`. */
  deviceVectors: { up: Vector3; vehicleForward: Vector3 } | null;
  /** Null until the phone has answered. */
  availability: MotionAvailability | null;
  /** The mode in use: the chosen one, or `accel` if its sensor is missing. */
  activeMode: TiltMode;
  /** Whether the accelerometer gave the newest reading, because the mode's own sensor has stalled. */
  usesFallbackSensor: boolean;
  screenOrientation: ScreenOrientation;
  /** Defines zero without a calibration. It follows a lock or a turn of the phone, but no lean. */
  uncalibratedOrientation: ScreenOrientation;
  /** Incremented each time that zero follows a turn of the phone in its cradle. */
  cradleTurnCount: number;
}

export const INITIAL_TILT_STATE: TiltState = {
  status: 'starting',
  reading: null,
  deviceVectors: null,
  availability: null,
  activeMode: 'fusion',
  usesFallbackSensor: false,
  screenOrientation: 'portrait',
  uncalibratedOrientation: 'portrait',
  cradleTurnCount: 0,
};

export function getAxisAngleDeg(angles: TiltAngles, axis: TiltAxis): number {
  return axis === 'roll' ? angles.rollDeg : angles.pitchDeg;
}
