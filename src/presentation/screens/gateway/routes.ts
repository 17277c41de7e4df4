import type { ScreenMap } from '../../navigation/types';
import { GatewayScreen } from './GatewayScreen';
import { LoggerBindingScreen } from './LoggerBindingScreen';

export type GatewayRoutes = {
  Gateway: { siteId: string };
  /** `mn` is that of the current binding, if there is one. */
  LoggerBinding: { siteId: string; mn?: string };
};

export const gatewayScreens: ScreenMap<GatewayRoutes> = {
  Gateway: GatewayScreen,
  LoggerBinding: LoggerBindingScreen,
};
