import { router } from 'expo-router';

/** Goes back, or to the gauge if a link opened the screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
