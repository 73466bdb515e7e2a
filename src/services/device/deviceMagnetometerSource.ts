import { Magnetometer } from 'expo-sensors';

import type { MagnetometerSource } from '../AmbientSensor';

const UPDATE_INTERVAL_MS = 100;

export function createDeviceMagnetometerSource(): MagnetometerSource {
  return {
    checkAvailability: () => Magnetometer.isAvailableAsync(),
    subscribe(listener) {
      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Magnetometer.addListener(({ x, y, z }) => {
        // iOS sends a zero vector until Core Motion has calibrated the magnetometer.
        if (Math.hypot(x, y, z) > 0) listener([x, y, z]);
      });
      return () => subscription.remove();
    },
  };
}
