import Constants from 'expo-constants';
import { uuid } from 'expo-modules-core';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AccessibilityInfo, Linking } from 'react-native';

import type { SystemBridge } from '../SystemBridge';

export function createDeviceSystemBridge(): SystemBridge {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: () => uuid.v4(),
    openAppSettings: () => void Linking.openSettings(),
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
    hideSplashScreen,
    // React Native's setImmediate is a microtask, so it would not let sensor events through.
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
