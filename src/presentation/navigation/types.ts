import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AlarmRoutes } from '../screens/alarms/routes';
import type { MeRoutes } from '../screens/me/routes';
import type { MessageRoutes } from '../screens/messages/routes';
import type { SiteRoutes } from '../screens/sites/routes';
import type { TrackRoutes } from '../screens/track/routes';

/** Every tab's stack has all of these routes, so a link opens in the current tab and Back returns. */
// prettier-ignore
export type StackRoutes =
  & AlarmRoutes
  & MeRoutes
  & MessageRoutes
  & SiteRoutes
  & TrackRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** A feature's screen for each of its routes. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
