import {
  DefaultTheme,
  NavigationContainer,
  type NavigatorScreenParams,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';

import { UserContext, useSession } from '../../data/ServicesContext';
import { NotificationHost } from '../notifications/NotificationHost';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useTheme } from '../theme/ThemeContext';
import { brand, type Theme } from '../theme/tokens';
import { MainTabs, type TabRoutes } from './MainTabs';

export type RootRoutes = {
  SignIn: undefined;
  Main: NavigatorScreenParams<TabRoutes> | undefined;
};

const Stack = createNativeStackNavigator<RootRoutes>();

function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      background: theme.page,
      border: theme.border,
      card: theme.card,
      notification: brand.badge,
      primary: theme.tones.primary.text,
      text: theme.text1,
    },
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const user = useSession(state => state.user);
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {user ? (
          <Stack.Screen name="Main">
            {() => (
              <UserContext value={user}>
                <MainTabs />
              </UserContext>
            )}
          </Stack.Screen>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
      {user && isReady && <NotificationHost navigation={navigation} />}
    </NavigationContainer>
  );
}
