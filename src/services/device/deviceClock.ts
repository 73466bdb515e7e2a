import type { Clock } from '../Clock';

export function createDeviceClock(): Clock {
  return {
    getMonotonicMs: () => performance.now(),
    getEpochMs: () => Date.now(),
    startTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
    startInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}
