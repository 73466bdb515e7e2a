import * as ExpoOrientation from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import { createDeviceScreenRotation } from './deviceScreenRotation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: jest.fn(),
  getOrientationAsync: jest.fn(),
  lockAsync: jest.fn(),
  lockPlatformAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: jest.requireActual('../../../tests/support/createSensorMock').createSensorMock(),
}));

const { Orientation, OrientationLock } = ExpoOrientation;
const { addOrientationChangeListener, getOrientationAsync, lockAsync, lockPlatformAsync } =
  jest.mocked(ExpoOrientation);

afterEach(() => {
  jest.restoreAllMocks();
});

describe('getOrientation', () => {
  it.each([
    ['PORTRAIT_UP', 'portrait'],
    ['PORTRAIT_DOWN', 'reversePortrait'],
    ['LANDSCAPE_RIGHT', 'landscape'],
    ['LANDSCAPE_LEFT', 'reverseLandscape'],
    ['UNKNOWN', 'portrait'],
  ])('converts %s to %s', async (name, expectedOrientation) => {
    getOrientationAsync.mockResolvedValue(Orientation[name]);
    expect(await createDeviceScreenRotation().getOrientation()).toBe(expectedOrientation);
  });

  it('returns portrait if the query fails', async () => {
    getOrientationAsync.mockRejectedValue(new Error('The current activity is no longer available'));
    expect(await createDeviceScreenRotation().getOrientation()).toBe('portrait');
  });
});

it.each([
  ['portrait', 'PORTRAIT_UP'],
  ['landscape', 'LANDSCAPE_RIGHT'],
  ['reverseLandscape', 'LANDSCAPE_LEFT'],
])('locks %s as %s', async (lock, expectedName) => {
  await createDeviceScreenRotation().lockOrientation(lock);
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[expectedName]);
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('unlocks with the default mask, which notched phones accept', async () => {
    await createDeviceScreenRotation().lockOrientation('auto');
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
  });

  it('reports orientation events, except the unknown orientation of a flat phone', () => {
    const listener = jest.fn();
    createDeviceScreenRotation().subscribe(listener);
    const [emitEvent] = addOrientationChangeListener.mock.lastCall;
    emitEvent({ orientationLock: 0, orientationInfo: { orientation: 3 } });
    emitEvent({ orientationLock: 0, orientationInfo: { orientation: 0 } });
    expect(listener.mock.calls).toEqual([['reverseLandscape']]);
  });

  it('reports a rotation that happened in the background', async () => {
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
    const reported = new Promise(createDeviceScreenRotation().subscribe);
    getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
    const [, emitAppState] = addAppStateListener.mock.lastCall;
    emitAppState('active');
    expect(await reported).toBe('landscape');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  async function rotateDisplay(polledOrientation: number, displayRotationDeg: number) {
    getOrientationAsync.mockResolvedValue(polledOrientation);
    await jest.advanceTimersByTimeAsync(500);
    DeviceMotion.emit({ interval: 18, orientation: displayRotationDeg });
    await jest.advanceTimersByTimeAsync(0);
  }

  it('unlocks to follow the sensor, even with auto-rotate switched off', async () => {
    await createDeviceScreenRotation().lockOrientation('auto');
    expect(lockPlatformAsync).toHaveBeenLastCalledWith({ screenOrientationConstantAndroid: 4 });
  });

  it('reports a 180° flip once, although it sends no event', async () => {
    const listener = jest.fn();
    createDeviceScreenRotation().subscribe(listener);
    await rotateDisplay(Orientation.LANDSCAPE_RIGHT, 90);
    await rotateDisplay(Orientation.LANDSCAPE_LEFT, -90);
    await rotateDisplay(Orientation.LANDSCAPE_LEFT, -90);
    expect(listener.mock.calls).toEqual([['landscape'], ['reverseLandscape']]);
  });

  it('reports a wide window on an unrotated display as portrait', async () => {
    const listener = jest.fn();
    createDeviceScreenRotation().subscribe(listener);
    await rotateDisplay(Orientation.LANDSCAPE_RIGHT, 0);
    expect(listener.mock.calls).toEqual([['portrait']]);
  });

  it('stops polling when the listener unsubscribes', () => {
    const unsubscribe = createDeviceScreenRotation().subscribe(jest.fn());
    unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });
});
