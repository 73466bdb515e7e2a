import { Magnetometer } from 'expo-sensors';

import type { MagnetometerSource } from '../AmbientSensor';
import { subscribeSensor } from './subscribeSensor';

const UPDATE_INTERVAL_MS = 100;

export function createDeviceMagnetometerSource(): MagnetometerSource {
  return {
    checkAvailability: () => Magnetometer.isAvailableAsync(),
    subscribe: (listener) =>
      subscribeSensor(Magnetometer, UPDATE_INTERVAL_MS, ({ x, y, z }) => {
        // iOS sends a zero vector until Core Motion has calibrated the magnetometer.
        if (Math.hypot(x, y, z) > 0) listener([x, y, z]);
      }),
  };
}
