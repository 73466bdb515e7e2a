import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/types';

interface Watchdog {
  /** Starts the timeout, or moves a running one to `timeoutMs` from now. */
  restartTimeout: () => void;
  cancelTimeout: () => void;
}

/**
 * Calls `onTimeout` when `timeoutMs` has passed since the last `restartTimeout`. A restart only
 * moves the deadline, because replacing a timer on each sample costs two native calls.
 */
export function createWatchdog(clock: Clock, timeoutMs: number, onTimeout: () => void): Watchdog {
  let deadlineMs = 0;
  let cancelTimer: Unsubscribe | null = null;

  function checkDeadline(): void {
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    if (remainingMs > 0) {
      cancelTimer = clock.startTimeout(checkDeadline, remainingMs);
    } else {
      cancelTimer = null;
      onTimeout();
    }
  }

  return {
    restartTimeout() {
      deadlineMs = clock.getMonotonicMs() + timeoutMs;
      cancelTimer ??= clock.startTimeout(checkDeadline, timeoutMs);
    },
    cancelTimeout() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}
