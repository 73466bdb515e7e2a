import { Barometer } from 'expo-sensors';

import type { BarometerSource } from '../AmbientSensor';
import { subscribeSensor } from './subscribeSensor';

/** Applies to Android. iOS sets its own rate. */
const UPDATE_INTERVAL_MS = 1000;

export function createDeviceBarometerSource(): BarometerSource {
  return {
    checkAvailability: () => Barometer.isAvailableAsync(),
    subscribe: (listener) =>
      subscribeSensor(Barometer, UPDATE_INTERVAL_MS, ({ pressure }) => {
        // A pressure of 0 or NaN is a sensor fault, and has no altitude.
        if (pressure > 0) listener(pressure);
      }),
  };
}
