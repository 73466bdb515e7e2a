import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '../../constants/theme';
import { useFocusedScreenTracking } from '../../hooks/useFocusedScreenTracking';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas },
};

/** From iOS 26 a swipe anywhere goes back, which would take drags from sliders and the graph. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  useFocusedScreenTracking();
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
