import type { Unsubscribe, Vector3 } from './types';

export interface MotionAvailability {
  accelerometer: boolean;
  gyroscope: boolean;
  deviceMotion: boolean;
}

export interface VectorSample {
  /** Sensor time. All sensors share one arbitrary origin, so only differences are meaningful. */
  timestampSec: number;
  vector: Vector3;
}

export interface DeviceMotionSample {
  timestampSec: number;
  /** The gravity component of the specific force, in m/s². It points up. */
  gravityUp: Vector3;
  /** The unit up vector of the phone's fused attitude. */
  attitudeUp: Vector3;
}

/**
 * Motion sensors in SI units and device axes: x right, y toward the top edge, z out of the screen.
 * The axes do not turn with the user interface.
 */
export interface MotionSource {
  getAvailability: () => Promise<MotionAvailability>;
  /** Specific force in m/s². A phone at rest reads +9.81 along up. */
  subscribeAccelerometer: (
    intervalMs: number,
    listener: (sample: VectorSample) => void,
  ) => Unsubscribe;
  /** Angular velocity in rad/s, right-handed, with the system's bias estimate removed. */
  subscribeGyroscope: (intervalMs: number, listener: (sample: VectorSample) => void) => Unsubscribe;
  subscribeDeviceMotion: (
    intervalMs: number,
    listener: (sample: DeviceMotionSample) => void,
  ) => Unsubscribe;
}
