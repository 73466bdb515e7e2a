import { router } from 'expo-router';

/** Closes every screen above the tabs and shows the gauge, whichever tab was selected. */
export function returnToGauge(): void {
  router.dismissTo('/');
}
