import type { Clock } from '../../services/Clock';
import type { Controller } from '../runtime/Controller';
import { STALL_TIMEOUT_MS } from './tiltState';

interface StallWatchdog extends Controller {
  restartTimeout: () => void;
}

/** Calls `onStall` whenever `STALL_TIMEOUT_MS` passes without a call to `restartTimeout`. */
export function startStallWatchdog(clock: Clock, onStall: () => void): StallWatchdog {
  let cancelTimeout = clock.startTimeout(onStall, STALL_TIMEOUT_MS);
  return {
    restartTimeout() {
      cancelTimeout();
      cancelTimeout = clock.startTimeout(onStall, STALL_TIMEOUT_MS);
    },
    dispose: () => cancelTimeout(),
  };
}
