import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { alarmScreens } from '../screens/alarms/routes';
import { meScreens } from '../screens/me/routes';
import { messageScreens } from '../screens/messages/routes';
import { siteScreens } from '../screens/sites/routes';
import { trackScreens } from '../screens/track/routes';
import type { ScreenMap, StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: ScreenMap<StackRoutes> = {
  ...alarmScreens,
  ...meScreens,
  ...messageScreens,
  ...siteScreens,
  ...trackScreens,
};
const ROUTE_NAMES = Object.keys(SCREENS) as (keyof StackRoutes)[];

export function TabStack({ initialRouteName }: { initialRouteName: keyof StackRoutes }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      {ROUTE_NAMES.map(name => (
        <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
