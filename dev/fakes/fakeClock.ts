import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/types';

const START_EPOCH_MS = Date.parse('2027-01-09T10:00:00.000Z');

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

export interface FakeClock extends Clock {
  /** Moves time forward, running due timers in order. Promise callbacks do not run in between. */
  advanceTime: (durationMs: number) => void;
  /** Changes the date and time, as a user can. Monotonic time is unaffected. */
  shiftEpoch: (offsetMs: number) => void;
  getTimerCount: () => number;
}

export function createFakeClock(): FakeClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let epochOriginMs = START_EPOCH_MS;

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => Math.round(epochOriginMs + monotonicMs),
    startTimeout: (callback, delayMs) =>
      addTimer({ dueMs: monotonicMs + Math.max(0, delayMs), intervalMs: null, callback }),
    startInterval: (callback, intervalMs) =>
      addTimer({ dueMs: monotonicMs + intervalMs, intervalMs, callback }),
    advanceTime(durationMs) {
      const endMs = monotonicMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        monotonicMs = timer.dueMs;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueMs += timer.intervalMs;
        timer.callback();
      }
      monotonicMs = endMs;
    },
    shiftEpoch(offsetMs) {
      epochOriginMs += offsetMs;
    },
    getTimerCount: () => timers.size,
  };
}
