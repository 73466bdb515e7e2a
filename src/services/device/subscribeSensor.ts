import type { DeviceSensor } from 'expo-sensors';
import { Platform } from 'react-native';

import { createWatchdog } from '../../utils/watchdog';
import type { Unsubscribe } from '../types';
import { createDeviceClock } from './deviceClock';

/** The lowest Kotlin `Int`. It passes events after the clock was set back by up to 24 days. */
const UNTHROTTLED_INTERVAL_MS = -(2 ** 31);
/** An event that is this much overdue is being dropped by the throttle. */
const MAX_EVENT_DELAY_MS = 500;

/** Calls `listener` with an event of `sensor` about every `intervalMs`. */
export function subscribeSensor<Measurement>(
  sensor: DeviceSensor<Measurement>,
  intervalMs: number,
  listener: (measurement: Measurement) => void,
): Unsubscribe {
  sensor.setUpdateInterval(intervalMs);
  return Platform.OS === 'android'
    ? addAndroidListener(sensor, intervalMs, listener)
    : addSensorListener(sensor, listener);
}

/** Expo's emitter still calls a listener that is removed during an event. This skips that call. */
function addSensorListener<Measurement>(
  sensor: DeviceSensor<Measurement>,
  listener: (measurement: Measurement) => void,
): Unsubscribe {
  let isSubscribed = true;
  const subscription = sensor.addListener((measurement) => {
    if (isSubscribed) listener(measurement);
  });
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/**
 * On Android, expo-sensors passes an event only if `currentTimeMillis() - lastUpdate` exceeds the
 * interval, so a clock that is set back blocks every event. A new subscription keeps `lastUpdate`.
 * A negative interval passes the next event, which resets it.
 */
function addAndroidListener<Measurement>(
  sensor: DeviceSensor<Measurement>,
  intervalMs: number,
  listener: (measurement: Measurement) => void,
): Unsubscribe {
  let isThrottled = true;

  function setThrottled(shouldThrottle: boolean): void {
    if (shouldThrottle === isThrottled) return;
    isThrottled = shouldThrottle;
    sensor.setUpdateInterval(shouldThrottle ? intervalMs : UNTHROTTLED_INTERVAL_MS);
  }

  const timeoutMs = intervalMs + MAX_EVENT_DELAY_MS;
  const watchdog = createWatchdog(createDeviceClock(), timeoutMs, () => setThrottled(false));
  const removeListener = addSensorListener(sensor, (measurement) => {
    setThrottled(true);
    watchdog.restartTimeout();
    listener(measurement);
  });
  watchdog.restartTimeout();
  return () => {
    removeListener();
    watchdog.cancelTimeout();
    // The interval is shared with the sensor's other listeners.
    setThrottled(true);
  };
}
