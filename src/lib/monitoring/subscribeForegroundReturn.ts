import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';

/** Calls `listener` on each return from the background, with the time spent there. */
export function subscribeForegroundReturn(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  listener: (backgroundDurationMs: number) => void,
): Unsubscribe {
  // Epoch time, because the monotonic clock stops while a locked phone sleeps.
  let startEpochMs: number | null = null;

  return lifecycle.subscribe((state) => {
    if (state === 'background') {
      startEpochMs ??= clock.getEpochMs();
    } else if (startEpochMs !== null) {
      listener(clock.getEpochMs() - startEpochMs);
      startEpochMs = null;
    }
  });
}
