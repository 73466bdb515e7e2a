import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';

const TAB_WIDTH = 72;
const TAB_HEIGHT = 56;
const MAX_LABEL_FONT_SCALE = 1.2;

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Gauge', icon: 'speedometer-outline' },
  { routeName: 'trip', label: 'Trip', icon: 'navigate-outline' },
  { routeName: 'log', label: 'Log', icon: 'pulse-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline' },
];

/** A bar at the bottom in portrait, and a rail on the left in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isLandscape = useIsLandscape();
  const selectedRouteName = state.routes[state.index]?.name;
  const layoutStyle = isLandscape
    ? [styles.rail, { paddingLeft: insets.left, paddingTop: insets.top }]
    : styles.bar;
  return (
    <View role="tablist" style={[styles.container, layoutStyle, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? colors.accent : colors.textMuted;
        return (
          <PressableArea
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={sizes.iconLarge} color={color} />
            <AppText
              variant="labelSmall"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderColor: colors.border, backgroundColor: colors.canvas },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: TAB_WIDTH,
    height: TAB_HEIGHT,
  },
});
