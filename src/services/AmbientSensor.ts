import type { Unsubscribe, Vector3 } from './types';

/** A sensor that some phones lack. */
export interface AmbientSensor<Sample> {
  checkAvailability: () => Promise<boolean>;
  subscribe: (listener: (sample: Sample) => void) => Unsubscribe;
}

/** Air pressure in hPa, about once a second. */
export type BarometerSource = AmbientSensor<number>;

/** The magnetic field in µT, in device axes, ten times a second. */
export type MagnetometerSource = AmbientSensor<Vector3>;
