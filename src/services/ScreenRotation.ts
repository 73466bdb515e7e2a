import type { Unsubscribe } from './types';

/** `landscape` has the phone's top edge on the left; `reverseLandscape` has it on the right. */
export const SCREEN_ORIENTATIONS = [
  'portrait',
  'landscape',
  'reversePortrait',
  'reverseLandscape',
] as const;
export type ScreenOrientation = (typeof SCREEN_ORIENTATIONS)[number];

export const ORIENTATION_LOCKS = ['auto', 'portrait', 'landscape', 'reverseLandscape'] as const;
export type OrientationLock = (typeof ORIENTATION_LOCKS)[number];

export interface ScreenRotation {
  getOrientation: () => Promise<ScreenOrientation>;
  subscribe: (listener: (orientation: ScreenOrientation) => void) => Unsubscribe;
  lockOrientation: (lock: OrientationLock) => Promise<void>;
}
