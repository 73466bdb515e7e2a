import type { AmbientSensor } from '../../src/services/AmbientSensor';
import { createEmitter, type Emitter } from './createEmitter';

export interface FakeAmbientSensor<Sample> extends AmbientSensor<Sample>, Emitter<Sample> {
  isAvailable: boolean;
}

export function createFakeAmbientSensor<Sample>(): FakeAmbientSensor<Sample> {
  const fake: FakeAmbientSensor<Sample> = {
    ...createEmitter<Sample>(),
    isAvailable: true,
    checkAvailability: () => Promise.resolve(fake.isAvailable),
  };
  return fake;
}
