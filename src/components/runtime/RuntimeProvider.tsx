import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useAppFonts } from '../../hooks/useAppFonts';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { useStartedRuntime } from '../../hooks/useStartedRuntime';
import type { AppServices } from '../../services/AppServices';
import { ErrorBoundary } from './ErrorBoundary';
import { RenderErrorScreen } from './RenderErrorScreen';
import { StoppedScreen } from './StoppedScreen';

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Starts the runtime for `children`, and keeps it running if they throw. */
export function RuntimeProvider(props: RuntimeProviderProps): ReactElement {
  return (
    <ErrorBoundary Fallback={StoppedScreen} onError={props.services.system.hideSplashScreen}>
      <RunningApp {...props} />
    </ErrorBoundary>
  );
}

function RunningApp({ services, children }: RuntimeProviderProps): ReactElement | null {
  const runtime = useStartedRuntime(services);
  const isReady = useAppFonts() && runtime !== null;

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <ErrorBoundary Fallback={RenderErrorScreen}>{children}</ErrorBoundary>
    </AppRuntimeContext>
  );
}
