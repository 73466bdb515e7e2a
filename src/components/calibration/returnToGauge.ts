import { router } from 'expo-router';

/** Closes the calibration screens and shows the gauge, whichever tab opened them. */
export function returnToGauge(): void {
  router.dismissTo('/');
}
