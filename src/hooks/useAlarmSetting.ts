import type { AlarmSettings } from '../lib/alarms/alarmSettings';
import { updateAlarmSettings } from '../lib/alarms/alarmSettingsUpdates';
import { useAppRuntime } from './useAppRuntime';
import { useSettings } from './useSettings';

/** Returns one alarm setting and a function that changes and saves it. */
export function useAlarmSetting<Key extends keyof AlarmSettings>(
  key: Key,
): [value: AlarmSettings[Key], setValue: (value: AlarmSettings[Key]) => void] {
  const store = useAppRuntime().stores.settings;
  const value = useSettings(({ alarms }) => alarms[key]);
  return [value, (nextValue) => updateAlarmSettings(store, { [key]: nextValue })];
}
