export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
  /** Vibrates in a repeating pattern until `stopAlarmVibration` is called. */
  startAlarmVibration: () => void;
  stopAlarmVibration: () => void;
}
