import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticFeedback, Haptics } from '../Haptics';

/** Android reads pauses and vibrations in turn. iOS reads only the time between 400 ms pulses. */
const ALARM_PATTERN_MS = Platform.OS === 'android' ? [0, 400, 200] : [0, 600];

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // A device without a vibrator rejects, and the feedback is also visible on screen.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
    startAlarmVibration: () => Vibration.vibrate(ALARM_PATTERN_MS, true),
    stopAlarmVibration: () => Vibration.cancel(),
  };
}
