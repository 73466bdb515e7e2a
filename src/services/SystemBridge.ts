import type { Unsubscribe } from './types';

/** One-call operating system features that need no service of their own. */
export interface SystemBridge {
  appVersion: string;
  createUuid: () => string;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => void;
  /** Speaks `message` if a screen reader is running. */
  announceMessage: (message: string) => void;
  hideSplashScreen: () => void;
  /** Writes `error` and its stack to the system log. A development build also displays it. */
  logError: (error: unknown) => void;
  /** Passes each uncaught exception to `handleError`, instead of letting it end the process. */
  interceptUncaughtErrors: (handleError: (error: unknown) => void) => Unsubscribe;
  /** Resolves after pending sensor events and timers have run. Long jobs await it between chunks. */
  yieldToEventLoop: () => Promise<void>;
}
