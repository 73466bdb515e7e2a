import { createContext, use } from 'react';

import type { AppRuntime } from '../lib/runtime/startAppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

/** Returns the services, stores and controllers. It never causes a re-render. */
export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (runtime === null) throw new Error('useAppRuntime was called outside AppRuntimeContext.');
  return runtime;
}
