import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AdminRoutes } from '../screens/admin/routes';
import type { AlarmRoutes } from '../screens/alarms/routes';
import type { AnalysisRoutes } from '../screens/analysis/routes';
import type { ControlRoutes } from '../screens/control/routes';
import type { DocumentRoutes } from '../screens/documents/routes';
import type { EscalationRoutes } from '../screens/escalation/routes';
import type { EventRoutes } from '../screens/events/routes';
import type { GatewayRoutes } from '../screens/gateway/routes';
import type { MeRoutes } from '../screens/me/routes';
import type { MessageRoutes } from '../screens/messages/routes';
import type { ReportRoutes } from '../screens/reports/routes';
import type { SiteImportRoutes } from '../screens/siteImport/routes';
import type { SiteRoutes } from '../screens/sites/routes';
import type { TrackRoutes } from '../screens/track/routes';
import type { TrendRoutes } from '../screens/trend/routes';
import type { UploadRoutes } from '../screens/uploads/routes';

/** Every tab's stack has all of these routes, so a link opens in the current tab and Back returns. */
// prettier-ignore
export type StackRoutes =
  & AlarmRoutes
  & AdminRoutes
  & AnalysisRoutes
  & ControlRoutes
  & DocumentRoutes
  & EscalationRoutes
  & EventRoutes
  & GatewayRoutes
  & ReportRoutes
  & SiteImportRoutes
  & TrendRoutes
  & UploadRoutes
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
