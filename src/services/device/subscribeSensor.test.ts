import { Platform } from 'react-native';

import { createSensorMock } from '../../../tests/support/createSensorMock';
import { subscribeSensor } from './subscribeSensor';

const HARDWARE_INTERVAL_MS = 5;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Models the native throttle, which reads the wall clock on Android and a monotonic one on iOS. */
function startThrottledSensor() {
  const sensor = createSensorMock();
  let intervalMs = 100;
  let lastUpdateMs = -Infinity;
  sensor.setUpdateInterval.mockImplementation((nextIntervalMs) => (intervalMs = nextIntervalMs));
  setInterval(() => {
    const nowMs = Platform.OS === 'android' ? Date.now() : performance.now();
    if (nowMs - lastUpdateMs <= intervalMs) return;
    lastUpdateMs = nowMs;
    sensor.emit({ x: 0, y: 1, z: 0 });
  }, HARDWARE_INTERVAL_MS);
  return sensor;
}

it.each([0, 2000, HOUR_MS, 24 * 24 * HOUR_MS])(
  'delivers 50 events a second within 600 ms of the clock being set back by %d ms',
  (offsetMs) => {
    const listener = jest.fn();
    subscribeSensor(startThrottledSensor(), 18, listener);
    jest.advanceTimersByTime(100);
    jest.setSystemTime(Date.now() - offsetMs);
    jest.advanceTimersByTime(600);
    listener.mockClear();
    jest.advanceTimersByTime(1000);
    expect(listener).toHaveBeenCalledTimes(50);
  },
);

it('delivers events if the clock was set back between two subscriptions', () => {
  const sensor = startThrottledSensor();
  jest.advanceTimersByTime(100);
  jest.setSystemTime(Date.now() - HOUR_MS);
  const listener = jest.fn();
  subscribeSensor(sensor, 18, listener);
  jest.advanceTimersByTime(600);
  expect(listener).toHaveBeenCalled();
});

it('leaves the requested interval in force after unsubscribing from a silent sensor', () => {
  const sensor = createSensorMock();
  const unsubscribe = subscribeSensor(sensor, 18, jest.fn());
  jest.advanceTimersByTime(600);
  unsubscribe();
  expect(sensor.setUpdateInterval).toHaveBeenLastCalledWith(18);
});

it('leaves no timer after unsubscribing', () => {
  subscribeSensor(createSensorMock(), 18, jest.fn())();
  expect(jest.getTimerCount()).toBe(0);
});

describe('a subscription that an earlier listener ends during an event', () => {
  function unsubscribeDuringEvent() {
    const sensor = startThrottledSensor();
    const removedListener = jest.fn();
    const remainingListener = jest.fn();
    subscribeSensor(sensor, 18, remainingListener);
    remainingListener.mockImplementationOnce(subscribeSensor(sensor, 18, removedListener));
    jest.advanceTimersByTime(2000);
    return { remainingListener, removedListener };
  }

  it('does not receive that event', () => {
    expect(unsubscribeDuringEvent().removedListener).not.toHaveBeenCalled();
  });

  it('leaves the other subscription at 50 events a second', () => {
    expect(unsubscribeDuringEvent().remainingListener).toHaveBeenCalledTimes(100);
  });
});
