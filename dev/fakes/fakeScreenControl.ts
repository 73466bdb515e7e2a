import type { ScreenControl, StatusBarStyle } from '../../src/services/ScreenControl';

export interface FakeScreenControl extends ScreenControl {
  /** Null while the system controls the brightness. */
  brightness: number | null;
  isFullScreen: boolean;
  isKeptAwake: boolean;
  statusBarStyle: StatusBarStyle;
}

export function createFakeScreenControl(): FakeScreenControl {
  const fake: FakeScreenControl = {
    brightness: null,
    isFullScreen: false,
    isKeptAwake: false,
    statusBarStyle: 'dark',
    setBrightness(brightness) {
      fake.brightness = brightness;
      return Promise.resolve();
    },
    setFullScreen(isFullScreen) {
      fake.isFullScreen = isFullScreen;
    },
    setStatusBarStyle(style) {
      fake.statusBarStyle = style;
    },
    setKeepAwake(isKeptAwake) {
      fake.isKeptAwake = isKeptAwake;
      return Promise.resolve();
    },
  };
  return fake;
}
