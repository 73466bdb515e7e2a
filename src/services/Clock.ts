import type { Unsubscribe } from './types';

export interface Clock {
  /** Milliseconds from an arbitrary origin. Unaffected by changes to the phone's date and time. */
  getMonotonicMs: () => number;
  /** Milliseconds since the Unix epoch. For timestamps, never for durations. */
  getEpochMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
  startInterval: (callback: () => void, intervalMs: number) => Unsubscribe;
}
