import Constants from 'expo-constants';
import { uuid } from 'expo-modules-core';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AccessibilityInfo, Linking } from 'react-native';

import type { SystemBridge } from '../SystemBridge';

export function createDeviceSystemBridge(): SystemBridge {
  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: () => uuid.v4(),
    openAppSettings: () => void Linking.openSettings(),
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
    hideSplashScreen,
    // With `isFatal` true, a release build would end the process.
    logError: (error) => defaultErrorHandler(error, false),
    interceptUncaughtErrors(handleError) {
      ErrorUtils.setGlobalHandler(handleError);
      return () => ErrorUtils.setGlobalHandler(defaultErrorHandler);
    },
    // Waits for the next frame, or on Android for the app to return to the foreground. Neither
    // setImmediate nor requestIdleCallback returns to the queue of Android's DeviceMotion events.
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
