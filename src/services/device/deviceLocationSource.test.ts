import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  Accuracy,
  getForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import { createDeviceLocationSource } from './deviceLocationSource';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

/** A point 100 m above the sea, where the geoid is 17 m above the ellipsoid. */
const COORDS = {
  latitude: 0,
  longitude: 0,
  altitude: Platform.OS === 'android' ? 117 : 100,
  accuracy: 4,
  altitudeAccuracy: 6,
  heading: 247,
  speed: 3,
};
const HOUR_MS = 3_600_000;

function subscribeToSource(pendingWatch = Promise.resolve({ remove: jest.fn() })) {
  const watchMock = jest.mocked(watchPositionAsync).mockReset().mockReturnValue(pendingWatch);
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = createDeviceLocationSource().subscribe(onFix, onError);
  const [options, emitLocation, emitError] = watchMock.mock.calls[0];
  const emitFix = (ageMs = 0) => emitLocation({ coords: COORDS, timestamp: Date.now() - ageMs });
  return { onFix, onError, unsubscribe, options, emitFix, emitError };
}

describe('createDeviceLocationSource', () => {
  it.each([
    [{ status: 'undetermined', android: { accuracy: 'none' } }, 'notAsked'],
    [{ status: 'denied', ios: { scope: 'none', accuracy: 'reduced' } }, 'denied'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'precise'],
    [{ status: 'granted', ios: { scope: 'whenInUse', accuracy: 'full' } }, 'precise'],
  ])('maps the permission response %j to %s', async (response, expectedPermission) => {
    jest
      .mocked(getForegroundPermissionsAsync)
      .mockResolvedValue(response as LocationPermissionResponse);
    expect(await createDeviceLocationSource().getPermission()).toBe(expectedPermission);
  });

  it('requests a fix every second, moving or not, without a settings dialog', () => {
    expect(subscribeToSource().options).toEqual({
      accuracy: Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('converts a fix by the conventions of the platform', () => {
    const { emitFix, onFix } = subscribeToSource();
    emitFix();
    expect(onFix).toHaveBeenCalledWith({
      lat: 0,
      lon: 0,
      accuracyM: 4,
      altitudeM: 100,
      speedMps: 3,
      bearingDeg: 247,
    });
  });

  it('drops the cached fix that starts a stream', () => {
    const { emitFix, onFix } = subscribeToSource();
    emitFix(HOUR_MS);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('delivers later fixes when the phone’s clock is an hour fast', () => {
    const { emitFix, onFix } = subscribeToSource();
    emitFix(HOUR_MS + 1000);
    emitFix(HOUR_MS);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that fails to start', async () => {
    const { onError } = subscribeToSource(
      Promise.reject(new Error('Location services are disabled')),
    );
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a stream that ends with an error', () => {
    const { emitError, onError } = subscribeToSource();
    emitError?.('Cannot obtain current location');
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('ends a watch that is unsubscribed while it is starting', async () => {
    const remove = jest.fn();
    const { emitFix, onFix, unsubscribe } = subscribeToSource(Promise.resolve({ remove }));
    unsubscribe();
    emitFix();
    await flushPromises();
    expect(remove).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('opens the location switch on Android and the app’s settings on iOS', () => {
    createDeviceLocationSource().openServicesSettings();
    expect(
      Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings,
    ).toHaveBeenCalled();
  });
});
