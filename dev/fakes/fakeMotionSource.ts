import type {
  DeviceMotionSample,
  MotionAvailability,
  MotionSource,
  VectorSample,
} from '../../src/services/MotionSource';
import { createEmitter, type Emitter } from './createEmitter';

/** Delivers every emitted sample, whatever interval the subscriber requested. */
export interface FakeMotionSource extends MotionSource {
  availability: MotionAvailability;
  accelerometer: Emitter<VectorSample>;
  gyroscope: Emitter<VectorSample>;
  deviceMotion: Emitter<DeviceMotionSample>;
}

export function createFakeMotionSource(): FakeMotionSource {
  const fake: FakeMotionSource = {
    availability: { accelerometer: true, gyroscope: true, deviceMotion: true },
    accelerometer: createEmitter(),
    gyroscope: createEmitter(),
    deviceMotion: createEmitter(),
    getAvailability: () => Promise.resolve(fake.availability),
    subscribeAccelerometer: (_intervalMs, listener) => fake.accelerometer.subscribe(listener),
    subscribeGyroscope: (_intervalMs, listener) => fake.gyroscope.subscribe(listener),
    subscribeDeviceMotion: (_intervalMs, listener) => fake.deviceMotion.subscribe(listener),
  };
  return fake;
}
