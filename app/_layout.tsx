export { RootNavigator as default } from '../src/components/navigation/RootNavigator';

/** Keeps the tabs under a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
