import type { TiltAngles } from '../../src/lib/tilt/tiltState';
import type { InertialSample } from '../simulator/vehicleMotion';

/** What the sensors read at one instant, in the vehicle frame: x forward, y left, z up. */
export interface DriveSample extends InertialSample {
  timeSec: number;
  /** Unsigned GPS speed if a fix arrives with this sample, otherwise null. */
  speedMps: number | null;
}

/** Positive roll is left side down. */
export interface TimedAngles extends TiltAngles {
  timeSec: number;
}

export interface Drive {
  name: string;
  samples: DriveSample[];
  /** The true angles, for scoring only. */
  reference: TimedAngles[];
}
