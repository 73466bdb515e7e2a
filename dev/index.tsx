import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppRoot } from '../src/AppRoot';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { AutomationHandle } from './preview/AutomationHandle';
import { startPreview } from './preview/startPreview';

const previewStartup = startPreview();

function PreviewApp(): ReactElement {
  const preview = use(previewStartup);
  const launchIndex = useStore(preview.view, (state) => state.launchIndex);
  return (
    <AppRoot key={launchIndex} services={preview.services}>
      <SimulatorPanel {...preview} />
      <AutomationHandle {...preview} />
    </AppRoot>
  );
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
