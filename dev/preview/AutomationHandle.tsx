import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { addSampleSessions } from '../sampleSessions/addSampleSessions';
import type { Preview } from './startPreview';

/** Publishes the running preview as `globalThis.sidehill`, for browser tests and the console. */
export function AutomationHandle(preview: Preview): null {
  const runtime = useAppRuntime();
  useEffect(() => {
    const sidehill = {
      ...runtime,
      ...preview,
      router,
      addSampleSessions: () => addSampleSessions(runtime),
    };
    Object.assign(globalThis, { sidehill });
  }, [runtime, preview]);
  return null;
}
