import { useEffect, useState } from 'react';

import { startAppRuntime, type AppRuntime } from '../lib/runtime/startAppRuntime';
import type { AppServices } from '../services/AppServices';

/** Runs the app's controllers while mounted. Returns null until the stored settings are loaded. */
export function useStartedRuntime(services: AppServices): AppRuntime | null {
  const [result, setResult] = useState<AppRuntime | Error | null>(null);

  useEffect(() => {
    const startup = startAppRuntime(services).catch(
      (cause: unknown) => new Error('startAppRuntime failed.', { cause }),
    );
    void startup.then(setResult);
    return () => {
      void startup.then((runtime) => {
        if (!(runtime instanceof Error)) runtime.dispose();
      });
    };
  }, [services]);

  if (result instanceof Error) throw result;
  return result;
}
