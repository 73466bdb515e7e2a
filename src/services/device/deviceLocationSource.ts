import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import {
  MAX_FIX_AGE_MS,
  type LocationFix,
  type LocationPermission,
  type LocationSource,
} from '../LocationSource';
import type { Unsubscribe } from '../types';
import { convertAndroidCoords, convertIosCoords } from './locationFixConversion';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  // With a minimum distance, a parked or crawling vehicle would receive no fixes.
  distanceInterval: 0,
  // Otherwise Android asks for network location, which GPS does not need, and rejects on refusal.
  mayShowUserSettingsDialog: false,
};

export function createDeviceLocationSource(): LocationSource {
  return {
    getPermission: async () => toLocationPermission(await getForegroundPermissionsAsync()),
    requestPermission: async () => toLocationPermission(await requestForegroundPermissionsAsync()),
    checkServicesEnabled: () => hasServicesEnabledAsync(),
    openServicesSettings() {
      // iOS has no public link to Location Services.
      void (Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings());
    },
    subscribe: subscribeToFixes,
  };
}

function toLocationPermission(response: LocationPermissionResponse): LocationPermission {
  if (response.status === PermissionStatus.UNDETERMINED) return 'notAsked';
  if (response.status === PermissionStatus.DENIED) return 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function subscribeToFixes(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe {
  let isSubscribed = true;
  let firstTimestampMs: number | null = null;

  function handleLocation({ coords, timestamp }: LocationObject): void {
    // A stream can start with a cached fix. Later timestamps are not compared with the phone's
    // clock, because they can be satellite time and the clock can be wrong.
    firstTimestampMs ??= timestamp;
    const isCached = timestamp === firstTimestampMs && Date.now() - timestamp > MAX_FIX_AGE_MS;
    if (!isSubscribed || isCached) return;
    const fix = Platform.OS === 'android' ? convertAndroidCoords(coords) : convertIosCoords(coords);
    if (fix !== null) onFix(fix);
  }

  function handleError(): void {
    if (isSubscribed) onError();
  }

  const pendingWatch = watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError).catch(
    handleError,
  );
  return () => {
    isSubscribed = false;
    void pendingWatch.then((watch) => watch?.remove());
  };
}
