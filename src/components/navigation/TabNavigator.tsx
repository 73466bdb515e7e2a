import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
    />
  );
}
