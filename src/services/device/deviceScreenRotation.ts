import * as ExpoOrientation from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import type { OrientationLock, ScreenOrientation, ScreenRotation } from '../ScreenRotation';
import type { Unsubscribe } from '../types';

const ANDROID_POLL_INTERVAL_MS = 500;
/** ActivityInfo.SCREEN_ORIENTATION_SENSOR: follows the phone even with auto-rotate switched off. */
const ANDROID_SENSOR_ORIENTATION = 4;

/** `UNKNOWN`, which iOS reports for a phone lying flat, has no entry. */
const ORIENTATIONS: Partial<Record<ExpoOrientation.Orientation, ScreenOrientation>> = {
  [ExpoOrientation.Orientation.PORTRAIT_UP]: 'portrait',
  [ExpoOrientation.Orientation.PORTRAIT_DOWN]: 'reversePortrait',
  [ExpoOrientation.Orientation.LANDSCAPE_RIGHT]: 'landscape',
  [ExpoOrientation.Orientation.LANDSCAPE_LEFT]: 'reverseLandscape',
};

const ORIENTATIONS_BY_DISPLAY_ROTATION_DEG: Partial<Record<number, ScreenOrientation>> = {
  0: 'portrait',
  90: 'landscape',
  180: 'reversePortrait',
  [-90]: 'reverseLandscape',
};

const LOCKS: Record<OrientationLock, ExpoOrientation.OrientationLock> = {
  auto: ExpoOrientation.OrientationLock.DEFAULT,
  portrait: ExpoOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ExpoOrientation.OrientationLock.LANDSCAPE_RIGHT,
  reverseLandscape: ExpoOrientation.OrientationLock.LANDSCAPE_LEFT,
};

type OrientationListener = (orientation: ScreenOrientation) => void;

function queryOrientation(): Promise<ExpoOrientation.Orientation> {
  // Android rejects while the app has no activity.
  return ExpoOrientation.getOrientationAsync().catch(() => ExpoOrientation.Orientation.UNKNOWN);
}

/** iOS sends no event for a rotation in the background, so each return queries the orientation. */
function subscribeIosOrientation(listener: OrientationListener): Unsubscribe {
  let isSubscribed = true;

  function reportOrientation(expoOrientation: ExpoOrientation.Orientation): void {
    const orientation = ORIENTATIONS[expoOrientation];
    if (orientation && isSubscribed) listener(orientation);
  }

  const subscriptions = [
    ExpoOrientation.addOrientationChangeListener(({ orientationInfo }) =>
      reportOrientation(orientationInfo.orientation),
    ),
    AppState.addEventListener('change', (status) => {
      if (status === 'active') void queryOrientation().then(reportOrientation);
    }),
  ];
  return () => {
    isSubscribed = false;
    for (const subscription of subscriptions) subscription.remove();
  };
}

/**
 * Android sends no event for a 180° flip, so this polls. The polled value is inferred from the
 * window's shape, and is a quarter turn off the sensor axes in split screen and on a tablet that is
 * landscape by nature. Each change therefore reads the display's rotation from DeviceMotion.
 */
function pollAndroidOrientation(listener: OrientationListener): Unsubscribe {
  let polledOrientation = ExpoOrientation.Orientation.UNKNOWN;
  let isSubscribed = true;

  async function pollOrientation(): Promise<void> {
    const previousOrientation = polledOrientation;
    polledOrientation = await queryOrientation();
    if (polledOrientation === previousOrientation) return;
    const orientation = ORIENTATIONS_BY_DISPLAY_ROTATION_DEG[await readDisplayRotationDeg()];
    if (orientation && isSubscribed) listener(orientation);
  }

  const timerId = setInterval(() => void pollOrientation(), ANDROID_POLL_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    clearInterval(timerId);
  };
}

/** Android sends a DeviceMotion event on the next display frame, even if sensors are missing. */
function readDisplayRotationDeg(): Promise<number> {
  return new Promise((resolve) => {
    const subscription = DeviceMotion.addListener(({ orientation }) => {
      subscription.remove();
      resolve(orientation);
    });
  });
}

export function createDeviceScreenRotation(): ScreenRotation {
  const isAndroid = Platform.OS === 'android';
  return {
    getOrientation: async () => ORIENTATIONS[await queryOrientation()] ?? 'portrait',
    subscribe: isAndroid ? pollAndroidOrientation : subscribeIosOrientation,
    lockOrientation: (lock) =>
      isAndroid && lock === 'auto'
        ? ExpoOrientation.lockPlatformAsync({
            screenOrientationConstantAndroid: ANDROID_SENSOR_ORIENTATION,
          })
        : ExpoOrientation.lockAsync(LOCKS[lock]),
  };
}
