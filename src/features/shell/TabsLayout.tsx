import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useIsWideLayout } from '@/src/core/theme/theme';

import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          isRail={isWideLayout}
          selectedRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
