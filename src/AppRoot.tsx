import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { RootErrorBoundary } from './components/navigation/RootErrorBoundary';
import { useAppFonts } from './hooks/useAppFonts';
import { AppRuntimeContext } from './hooks/useAppRuntime';
import { useStartedRuntime } from './hooks/useStartedRuntime';
import type { AppServices } from './services/AppServices';

const ROUTES = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  services: AppServices;
  /** Drawn over the screens, with access to the runtime. */
  children?: ReactNode;
}

export function AppRoot(props: AppRootProps): ReactElement {
  return (
    <RootErrorBoundary onError={props.services.system.hideSplashScreen}>
      <RunningApp {...props} />
    </RootErrorBoundary>
  );
}

function RunningApp({ services, children }: AppRootProps): ReactElement | null {
  const runtime = useStartedRuntime(services);
  const isReady = useAppFonts() && runtime !== null;

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <ExpoRoot context={ROUTES} />
      {children}
    </AppRuntimeContext>
  );
}
