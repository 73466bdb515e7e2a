import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { RuntimeProvider } from './components/runtime/RuntimeProvider';
import type { AppServices } from './services/AppServices';

const ROUTES = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  services: AppServices;
  /** Drawn over the screens, with access to the runtime. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps): ReactElement {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={ROUTES} />
      {children}
    </RuntimeProvider>
  );
}
