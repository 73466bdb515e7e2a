import { Barometer, Magnetometer } from 'expo-sensors';

import { createDeviceBarometerSource } from './deviceBarometerSource';
import { createDeviceMagnetometerSource } from './deviceMagnetometerSource';

jest.useFakeTimers();
jest.mock('expo-sensors', () => ({
  Barometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

describe.each([
  {
    name: 'barometer',
    sensor: Barometer,
    source: createDeviceBarometerSource(),
    event: { pressure: 852.4, relativeAltitude: 0.3, timestamp: 5120.5 },
    emptyEvent: { pressure: 0, timestamp: 5120.5 },
    expectedSample: 852.4,
    expectedIntervalMs: 1000,
  },
  {
    name: 'magnetometer',
    sensor: Magnetometer,
    source: createDeviceMagnetometerSource(),
    event: { x: 3.5, y: -44.6, z: -21.3, timestamp: 5120.5 },
    emptyEvent: { x: 0, y: 0, z: 0, timestamp: 5120.5 },
    expectedSample: [3.5, -44.6, -21.3],
    expectedIntervalMs: 100,
  },
])(
  'the $name adapter',
  ({ sensor, source, event, emptyEvent, expectedSample, expectedIntervalMs }) => {
    function subscribeToSource() {
      const remove = jest.fn();
      const addListener = (sensor.addListener as jest.Mock).mockReset().mockReturnValue({ remove });
      const listener = jest.fn();
      const unsubscribe = source.subscribe(listener);
      return { listener, remove, unsubscribe, emitEvent: addListener.mock.calls[0][0] };
    }

    it('sets the update interval', () => {
      subscribeToSource();
      expect(sensor.setUpdateInterval).toHaveBeenCalledWith(expectedIntervalMs);
    });

    it('converts an event to a sample', () => {
      const { emitEvent, listener } = subscribeToSource();
      emitEvent(event);
      expect(listener).toHaveBeenCalledWith(expectedSample);
    });

    it('drops an event without a measurement', () => {
      const { emitEvent, listener } = subscribeToSource();
      emitEvent(emptyEvent);
      expect(listener).not.toHaveBeenCalled();
    });

    it('removes its listener on unsubscribe', () => {
      const { remove, unsubscribe } = subscribeToSource();
      unsubscribe();
      expect(remove).toHaveBeenCalledTimes(1);
    });
  },
);
