import type { Settings } from '../lib/settings/settingsSchema';
import { useAppRuntime } from './useAppRuntime';
import { useAppStore } from './useAppStore';

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useAppStore('settings', selector);
}

/** Returns one setting and a function that changes and saves it. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [value: Settings[Key], setValue: (value: Settings[Key]) => void] {
  const store = useAppRuntime().stores.settings;
  const value = useSettings((settings) => settings[key]);
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}
