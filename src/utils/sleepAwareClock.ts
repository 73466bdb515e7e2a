import type { Clock } from '../services/Clock';

interface SleepAwareClock {
  startedAtMs: number;
  /** Epoch time that never runs backwards, whatever happens to the phone's date and time. */
  getTimeMs: () => number;
  setBackground: (isBackground: boolean) => void;
}

/**
 * Counts from the start time on the monotonic clock. That clock stops while the phone sleeps, so
 * in the background, time that only the wall clock has counted is added.
 */
export function createSleepAwareClock(clock: Clock): SleepAwareClock {
  const startedAtMs = clock.getEpochMs();
  let originMs = startedAtMs - clock.getMonotonicMs();
  /** The difference between the two clocks when last compared. Null in the foreground. */
  let backgroundOffsetMs: number | null = null;

  function getClockOffsetMs(): number {
    return clock.getEpochMs() - clock.getMonotonicMs();
  }

  function addSleepTime(): void {
    if (backgroundOffsetMs === null) return;
    const sleepMs = Math.max(0, getClockOffsetMs() - backgroundOffsetMs);
    originMs += sleepMs;
    backgroundOffsetMs += sleepMs;
  }

  return {
    startedAtMs,
    getTimeMs() {
      addSleepTime();
      return Math.round(originMs + clock.getMonotonicMs());
    },
    setBackground(isBackground) {
      addSleepTime();
      backgroundOffsetMs = isBackground ? getClockOffsetMs() : null;
    },
  };
}
