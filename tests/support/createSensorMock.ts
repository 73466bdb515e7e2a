import { createEmitter } from '../../dev/fakes/createEmitter';

/** Creates a mock of one expo-sensors sensor. `emit` sends a native event to its listeners. */
export function createSensorMock() {
  const { subscribe, emit } = createEmitter();
  return {
    emit,
    addListener: (listener) => ({ remove: subscribe(listener) }),
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  };
}
