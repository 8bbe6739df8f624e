/** The four tabs. */

import { Tabs } from 'expo-router/js-tabs';
import type { JSX } from 'react';
import { TabBar } from './TabBar';

export function TabsLayout(): JSX.Element {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar route={state.routes[state.index]?.name} onChoose={navigation.navigate} />
      )}
    />
  );
}
