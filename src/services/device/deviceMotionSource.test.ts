import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import { matchVector } from '../../../tests/support/tiltMatchers';
import { createDeviceMotionSource } from './deviceMotionSource';

jest.useFakeTimers();
jest.mock('expo-sensors', () => {
  const { createSensorMock } = jest.requireActual('../../../tests/support/createSensorMock');
  return {
    Accelerometer: createSensorMock(),
    DeviceMotion: createSensorMock(),
    Gyroscope: createSensorMock(),
  };
});

/** A phone at rest in landscape, top edge on the left, reclined by 30°. */
const RECLINED_ACCELEROMETER_EVENT = Platform.select({
  android: { x: 0.866, y: 0, z: 0.5, timestamp: 5120.25 },
  ios: { x: -0.866, y: 0, z: -0.5, timestamp: 5120.25 },
});

/** The same phone, accelerating at 2 m/s² toward its top edge. */
function createAcceleratingEvent(timestamp: number) {
  return Platform.select({
    android: {
      acceleration: { x: 0, y: 2, z: 0, timestamp: timestamp - 0.002 },
      accelerationIncludingGravity: { x: -8.493, y: 2, z: -4.903, timestamp: timestamp + 0.001 },
      rotation: { alpha: 0.4, beta: 0, gamma: -1.0472, timestamp },
      rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
      interval: 18,
      orientation: 90,
    },
    ios: {
      acceleration: { x: 0, y: -2, z: 0, timestamp },
      accelerationIncludingGravity: { x: -8.493, y: -2, z: -4.903, timestamp },
      rotation: { alpha: -1.17, beta: 0, gamma: -1.0472, timestamp },
      rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
      interval: 0.02,
      orientation: -90,
    },
  });
}

/** A phone that turns at (0.1, −0.2, 0.3) rad/s. The raw iOS gyroscope has a bias of 0.05 rad/s. */
const TURNING_EVENTS = Platform.select({
  android: {
    gyroscope: { x: 0.1, y: -0.2, z: 0.3, timestamp: 5120.25 },
    deviceMotion: {
      rotationRate: { alpha: 5.73, beta: -11.459, gamma: 17.189, timestamp: 5120.25 },
    },
  },
  ios: {
    gyroscope: { x: 0.15, y: -0.15, z: 0.35, timestamp: 5120.25 },
    deviceMotion: {
      rotationRate: { alpha: 17.189, beta: -11.459, gamma: 5.73, timestamp: 5120.25 },
    },
  },
});

const source = createDeviceMotionSource();

it('reports the availability of each sensor', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
  Gyroscope.isAvailableAsync.mockResolvedValue(true);
  DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  expect(await source.getAvailability()).toEqual({
    accelerometer: true,
    gyroscope: true,
    deviceMotion: false,
  });
});

it('converts the accelerometer to m/s² along up', () => {
  const listener = jest.fn();
  source.subscribeAccelerometer(20, listener);
  Accelerometer.emit(RECLINED_ACCELEROMETER_EVENT);
  expect(listener).toHaveBeenCalledWith({
    timestampSec: 5120.25,
    vector: matchVector([8.493, 0, 4.903]),
  });
});

it('reports the bias-corrected angular velocity in rad/s', () => {
  const listener = jest.fn();
  source.subscribeGyroscope(20, listener);
  Gyroscope.emit(TURNING_EVENTS.gyroscope);
  DeviceMotion.emit({ ...createAcceleratingEvent(5120.25), ...TURNING_EVENTS.deviceMotion });
  expect(listener.mock.calls.flat()).toEqual([
    { timestampSec: 5120.25, vector: matchVector([0.1, -0.2, 0.3]) },
  ]);
});

it('converts device motion to up vectors that exclude the acceleration', () => {
  const listener = jest.fn();
  source.subscribeDeviceMotion(20, listener);
  DeviceMotion.emit(createAcceleratingEvent(5120.23));
  DeviceMotion.emit(createAcceleratingEvent(5120.25));
  expect(listener.mock.calls.flat()).toEqual([
    {
      timestampSec: 5120.25,
      gravityUp: matchVector([8.493, 0, 4.903]),
      attitudeUp: matchVector([0.866, 0, 0.5]),
    },
  ]);
});

it('requests an interval that lets every 20 ms sample through', () => {
  source.subscribeAccelerometer(20, jest.fn());
  const expectedIntervalMs = Platform.select({ android: 18, ios: 20 });
  expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(expectedIntervalMs);
});

it('removes only the listener that unsubscribes', () => {
  const [removedListener, remainingListener] = [jest.fn(), jest.fn()];
  const unsubscribe = source.subscribeAccelerometer(20, removedListener);
  source.subscribeAccelerometer(20, remainingListener);
  unsubscribe();
  Accelerometer.emit(RECLINED_ACCELEROMETER_EVENT);
  expect(removedListener).not.toHaveBeenCalled();
  expect(remainingListener).toHaveBeenCalledTimes(1);
});
