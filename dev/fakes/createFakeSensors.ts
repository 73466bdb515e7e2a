import type { Vector3 } from '../../src/services/types';
import { createFakeAmbientSensor, type FakeAmbientSensor } from './fakeAmbientSensor';
import { createFakeLocationSource, type FakeLocationSource } from './fakeLocationSource';
import { createFakeMotionSource, type FakeMotionSource } from './fakeMotionSource';
import { createFakeScreenRotation, type FakeScreenRotation } from './fakeScreenRotation';

/** The services that the simulator drives. */
export interface FakeSensors {
  barometer: FakeAmbientSensor<number>;
  location: FakeLocationSource;
  magnetometer: FakeAmbientSensor<Vector3>;
  motion: FakeMotionSource;
  screenRotation: FakeScreenRotation;
}

export function createFakeSensors(): FakeSensors {
  return {
    barometer: createFakeAmbientSensor(),
    location: createFakeLocationSource(),
    magnetometer: createFakeAmbientSensor(),
    motion: createFakeMotionSource(),
    screenRotation: createFakeScreenRotation(),
  };
}
