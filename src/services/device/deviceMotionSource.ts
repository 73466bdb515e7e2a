import { Accelerometer, DeviceMotion, Gyroscope, type DeviceSensor } from 'expo-sensors';
import { Platform } from 'react-native';

import { STANDARD_GRAVITY_MPS2, toRadians } from '../../utils/math';
import { scaleVector } from '../../utils/vectors';
import type { MotionSource, VectorSample } from '../MotionSource';
import type { Unsubscribe } from '../types';
import { createDeviceMotionConverter, toVector } from './deviceMotionEvents';
import { subscribeSensor } from './subscribeSensor';

/** Both platforms report in g. A phone lying face up reads z = +1 on Android and z = −1 on iOS. */
const ACCELEROMETER_SCALE = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MPS2 : STANDARD_GRAVITY_MPS2;
/** Android drops a sample that arrives exactly on the interval, which would halve a 50 Hz sensor. */
const INTERVAL_MARGIN_MS = Platform.OS === 'android' ? 2 : 0;

function subscribeMotionSensor<Measurement>(
  sensor: DeviceSensor<Measurement>,
  intervalMs: number,
  listener: (measurement: Measurement) => void,
): Unsubscribe {
  return subscribeSensor(sensor, intervalMs - INTERVAL_MARGIN_MS, listener);
}

function subscribeAndroidGyroscope(
  intervalMs: number,
  listener: (sample: VectorSample) => void,
): Unsubscribe {
  return subscribeMotionSensor(Gyroscope, intervalMs, (event) =>
    listener({ timestampSec: event.timestamp, vector: toVector(event) }),
  );
}

/** On iOS, Gyroscope is the raw sensor. Only DeviceMotion has the rate without its bias, in °/s. */
function subscribeIosGyroscope(
  intervalMs: number,
  listener: (sample: VectorSample) => void,
): Unsubscribe {
  return subscribeMotionSensor(DeviceMotion, intervalMs, ({ rotationRate }) => {
    if (rotationRate === null) return;
    const { gamma: x, beta: y, alpha: z, timestamp } = rotationRate;
    listener({ timestampSec: timestamp, vector: [toRadians(x), toRadians(y), toRadians(z)] });
  });
}

/** None of these sensors needs a run-time permission on either platform. */
export function createDeviceMotionSource(): MotionSource {
  return {
    async getAvailability() {
      const [accelerometer, gyroscope, deviceMotion] = await Promise.all([
        Accelerometer.isAvailableAsync(),
        Gyroscope.isAvailableAsync(),
        DeviceMotion.isAvailableAsync(),
      ]);
      return { accelerometer, gyroscope, deviceMotion };
    },
    subscribeAccelerometer: (intervalMs, listener) =>
      subscribeMotionSensor(Accelerometer, intervalMs, (event) =>
        listener({
          timestampSec: event.timestamp,
          vector: scaleVector(toVector(event), ACCELEROMETER_SCALE),
        }),
      ),
    subscribeGyroscope: Platform.OS === 'ios' ? subscribeIosGyroscope : subscribeAndroidGyroscope,
    subscribeDeviceMotion(intervalMs, listener) {
      const convertEvent = createDeviceMotionConverter();
      return subscribeMotionSensor(DeviceMotion, intervalMs, (event) => {
        const sample = convertEvent(event);
        if (sample !== null) listener(sample);
      });
    },
  };
}
