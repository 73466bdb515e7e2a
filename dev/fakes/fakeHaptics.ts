import type { HapticFeedback, Haptics } from '../../src/services/Haptics';

export interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
  isVibrating: boolean;
}

export function createFakeHaptics(): FakeHaptics {
  const fake: FakeHaptics = {
    playedFeedback: [],
    isVibrating: false,
    playFeedback(feedback) {
      fake.playedFeedback.push(feedback);
    },
    startAlarmVibration() {
      fake.isVibrating = true;
    },
    stopAlarmVibration() {
      fake.isVibrating = false;
    },
  };
  return fake;
}
