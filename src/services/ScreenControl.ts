/** The colour of the status bar's text and icons. */
export type StatusBarStyle = 'light' | 'dark';

export interface ScreenControl {
  /** Sets the brightness, from 0 to 1. Null returns control to the system. */
  setBrightness: (brightness: number | null) => Promise<void>;
  /** Hides or shows the status bar and Android's navigation bar. */
  setFullScreen: (isFullScreen: boolean) => void;
  setStatusBarStyle: (style: StatusBarStyle) => void;
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
}
