import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/services/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
