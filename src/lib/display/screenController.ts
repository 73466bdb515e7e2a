import type { AppServices } from '../../services/AppServices';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { computeScreenState, type ScreenState } from './screenState';

/** Keeps the phone's screen in the state that `computeScreenState` returns. */
export function startScreenController(
  services: Pick<AppServices, 'lifecycle' | 'screenControl' | 'screenRotation'>,
  stores: Pick<AppStores, 'logging' | 'monitoring' | 'settings' | 'trip'>,
): Controller {
  const { lifecycle, screenControl, screenRotation } = services;
  const { logging, monitoring, settings, trip } = stores;
  let appliedState: Partial<ScreenState> = {};

  async function applyField<Key extends keyof ScreenState>(
    state: ScreenState,
    key: Key,
    setValue: (value: ScreenState[Key]) => Promise<void> | void,
  ): Promise<void> {
    if (appliedState[key] === state[key]) return;
    appliedState[key] = state[key];
    try {
      await setValue(state[key]);
    } catch {
      // Android rejects these calls while the app has no activity. The next update retries.
      appliedState[key] = undefined;
    }
  }

  function updateScreen(): void {
    const state = computeScreenState(
      {
        logging: logging.getState(),
        monitoring: monitoring.getState(),
        settings: settings.getState(),
        trip: trip.getState(),
      },
      lifecycle.getState(),
    );
    void applyField(state, 'brightness', screenControl.setBrightness);
    void applyField(state, 'isFullScreen', screenControl.setFullScreen);
    void applyField(state, 'isKeptAwake', screenControl.setKeepAwake);
    void applyField(state, 'orientationLock', screenRotation.lockOrientation);
    void applyField(state, 'statusBarStyle', screenControl.setStatusBarStyle);
  }

  const unsubscribe = combineSubscriptions([
    ...[logging, monitoring, settings, trip].map((store) => store.subscribe(updateScreen)),
    lifecycle.subscribe((lifecycleState) => {
      // Android can recreate the window of a background app, which resets the window's flags.
      if (lifecycleState === 'active') appliedState = {};
      updateScreen();
    }),
  ]);
  updateScreen();

  return {
    dispose() {
      unsubscribe();
      // expo-navigation-bar skips a repeated value, so a restart could not hide a new window's bar.
      screenControl.setFullScreen(false);
      void Promise.allSettled([
        screenControl.setBrightness(null),
        screenControl.setKeepAwake(false),
      ]);
    },
  };
}
