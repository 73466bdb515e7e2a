import { Platform } from 'react-native';

import type { AppServices } from '../../src/services/AppServices';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { createFakeFileStorage } from '../fakes/fakeFileStorage';
import { createFakeHaptics } from '../fakes/fakeHaptics';
import { createFakeScreenControl } from '../fakes/fakeScreenControl';
import { createBrowserFileExchange } from './browserFileExchange';
import { loadBrowserFileStorage } from './browserFileStorage';

/** Returns the device services, with stand-ins for those that a browser lacks. */
export async function loadHostServices(): Promise<AppServices> {
  const deviceServices = createDeviceServices();
  if (Platform.OS !== 'web') return deviceServices;

  const temporaryFiles = createFakeFileStorage();
  return {
    ...deviceServices,
    fileExchange: createBrowserFileExchange(temporaryFiles),
    fileStorage: await loadBrowserFileStorage(temporaryFiles),
    haptics: createFakeHaptics(),
    screenControl: createFakeScreenControl(),
    system: { ...deviceServices.system, logError: console.error },
  };
}
