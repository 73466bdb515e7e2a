import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { createWatchdog } from '../../utils/watchdog';
import type { Controller } from '../runtime/Controller';

interface SampleWatcherOptions<Sample> {
  subscribe: (listener: (sample: Sample) => void) => Unsubscribe;
  /** A sample expires when no newer one has arrived for this long. */
  timeoutMs: number;
  /** Receives each sample, then null when the last one expires or the subscription ends. */
  onChange: (sample: Sample | null) => void;
}

export interface SampleWatcher<Sample> extends Controller {
  getSample: () => Sample | null;
  setEnabled: (isEnabled: boolean) => void;
}

/**
 * Holds the latest sample of a sensor, and never a stale one. The sensor is subscribed only while
 * the watcher is enabled and the app is in the foreground. A watcher starts disabled.
 */
export function startSampleWatcher<Sample>(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  { subscribe, timeoutMs, onChange }: SampleWatcherOptions<Sample>,
): SampleWatcher<Sample> {
  let isEnabled = false;
  let latestSample: Sample | null = null;
  let unsubscribeSensor: Unsubscribe | null = null;
  const watchdog = createWatchdog(clock, timeoutMs, clearSample);

  function setSample(sample: Sample): void {
    watchdog.restartTimeout();
    latestSample = sample;
    onChange(sample);
  }

  function clearSample(): void {
    if (latestSample === null) return;
    watchdog.cancelTimeout();
    latestSample = null;
    onChange(null);
  }

  function updateSubscription(): void {
    if (isEnabled && lifecycle.getState() !== 'background') {
      unsubscribeSensor ??= subscribe(setSample);
      return;
    }
    unsubscribeSensor?.();
    unsubscribeSensor = null;
    clearSample();
  }

  const unsubscribeLifecycle = lifecycle.subscribe(updateSubscription);
  return {
    getSample: () => latestSample,
    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      updateSubscription();
    },
    dispose() {
      unsubscribeLifecycle();
      unsubscribeSensor?.();
      watchdog.cancelTimeout();
    },
  };
}
