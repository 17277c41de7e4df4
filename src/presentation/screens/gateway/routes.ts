import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type GatewayRoutes = {
  Gateway: { siteId: string };
};

export const gatewayScreens: ScreenMap<GatewayRoutes> = {
  Gateway: PendingScreen,
};
