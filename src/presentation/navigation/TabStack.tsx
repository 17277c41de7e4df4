import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { adminScreens } from '../screens/admin/routes';
import { alarmScreens } from '../screens/alarms/routes';
import { analysisScreens } from '../screens/analysis/routes';
import { controlScreens } from '../screens/control/routes';
import { documentScreens } from '../screens/documents/routes';
import { escalationScreens } from '../screens/escalation/routes';
import { eventScreens } from '../screens/events/routes';
import { gatewayScreens } from '../screens/gateway/routes';
import { meScreens } from '../screens/me/routes';
import { messageScreens } from '../screens/messages/routes';
import { reportScreens } from '../screens/reports/routes';
import { siteImportScreens } from '../screens/siteImport/routes';
import { siteScreens } from '../screens/sites/routes';
import { trackScreens } from '../screens/track/routes';
import { trendScreens } from '../screens/trend/routes';
import { uploadScreens } from '../screens/uploads/routes';
import type { ScreenMap, StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: ScreenMap<StackRoutes> = {
  ...alarmScreens,
  ...adminScreens,
  ...analysisScreens,
  ...controlScreens,
  ...documentScreens,
  ...escalationScreens,
  ...eventScreens,
  ...gatewayScreens,
  ...reportScreens,
  ...siteImportScreens,
  ...trendScreens,
  ...uploadScreens,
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
