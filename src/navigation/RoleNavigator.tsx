import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';

import type { Role } from '@/api/generated';
import { LiveUpdates } from '@/features/notifications/components/LiveUpdates';

import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { navigationTheme } from './navigationTheme';
import { getRoleRoutes } from './roleRoutes';
import type { StackParams, TabDefinition, TabParams } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function TabNavigator({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** The tabs, screens and deep links of one role. */
export function RoleNavigator({ role }: { role: Role }): ReactNode {
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const linking = useMemo(() => createLinking(routes), [routes]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <TabNavigator tabs={routes.tabs} />}</Stack.Screen>
        {routes.screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && <LiveUpdates />}
    </NavigationContainer>
  );
}
