import { getBackground } from '../../constants/backgrounds/backgroundCatalog';
import type { LifecycleState } from '../../services/AppLifecycle';
import type { StatusBarStyle } from '../../services/ScreenControl';
import type { OrientationLock } from '../../services/ScreenRotation';
import type { StoreStates } from '../runtime/appStores';

/** What the app requests of the phone's screen. */
export interface ScreenState {
  brightness: number | null;
  isFullScreen: boolean;
  isKeptAwake: boolean;
  orientationLock: OrientationLock;
  statusBarStyle: StatusBarStyle;
}

export function computeScreenState(
  states: Pick<StoreStates, 'logging' | 'monitoring' | 'settings' | 'trip'>,
  lifecycleState: LifecycleState,
): ScreenState {
  const { logging, monitoring, settings, trip } = states;
  const isOverLightBackground =
    monitoring.focusedScreen === 'gauge' && getBackground(settings.backgroundId).isLight;
  return {
    // iOS ignores a brightness change from the background, so it is restored on `inactive`.
    brightness: lifecycleState === 'active' ? settings.brightness : null,
    isFullScreen: settings.fullScreen,
    isKeptAwake:
      monitoring.focusedScreen !== 'other' ||
      logging.recording !== null ||
      trip.state === 'running',
    orientationLock: settings.orientationLock,
    statusBarStyle: isOverLightBackground ? 'dark' : 'light',
  };
}
