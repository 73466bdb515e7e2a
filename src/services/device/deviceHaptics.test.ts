import { selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const haptics = createDeviceHaptics();

it('repeats a 400 ms pulse every 600 ms, starting at once', () => {
  haptics.startAlarmVibration();
  const expectedPatternMs = Platform.select({ android: [0, 400, 200], ios: [0, 600] });
  expect(Vibration.vibrate).toHaveBeenCalledWith(expectedPatternMs, true);
});

it('cancels the pattern', () => {
  haptics.stopAlarmVibration();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('plays a selection tick', () => {
  jest.mocked(selectionAsync).mockResolvedValue();
  haptics.playFeedback('selection');
  expect(selectionAsync).toHaveBeenCalled();
});
