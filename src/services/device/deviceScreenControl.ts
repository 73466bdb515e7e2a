import { Mutex } from 'async-mutex';
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

import type { ScreenControl } from '../ScreenControl';

const KEEP_AWAKE_TAG = 'sidehill';

/** Android overrides the brightness of the app's window only. */
function setWindowBrightness(brightness: number | null): Promise<void> {
  return brightness === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(brightness);
}

/** iOS has one brightness for the whole phone, so the previous value is saved and written back. */
function createIosBrightnessSetter(): ScreenControl['setBrightness'] {
  // Without it, a second call could save the first call's override as the system brightness.
  const mutex = new Mutex();
  let systemBrightness: number | null = null;
  return (brightness) =>
    mutex.runExclusive(async () => {
      if (brightness !== null) {
        systemBrightness ??= await getBrightnessAsync();
        await setBrightnessAsync(brightness);
      } else if (systemBrightness !== null) {
        await setBrightnessAsync(systemBrightness);
        systemBrightness = null;
      }
    });
}

export function createDeviceScreenControl(): ScreenControl {
  return {
    setBrightness: Platform.OS === 'ios' ? createIosBrightnessSetter() : setWindowBrightness,
    setFullScreen(isFullScreen) {
      StatusBar.setHidden(isFullScreen, 'fade');
      if (Platform.OS === 'android') NavigationBar.setHidden(isFullScreen);
    },
    setStatusBarStyle: (style) => StatusBar.setStyle(style),
    setKeepAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
