import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from './useIsLandscape';

/** Returns the safe-area padding of a screen. On a tab, the tab bar covers one of the edges. */
export function useScreenInsets(isTab: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab && !isLandscape ? 0 : insets.bottom,
    paddingLeft: isTab && isLandscape ? 0 : insets.left,
  };
}
