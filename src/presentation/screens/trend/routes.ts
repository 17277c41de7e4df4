import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type TrendRoutes = {
  Trend: { siteId: string; pointId?: string };
};

export const trendScreens: ScreenMap<TrendRoutes> = {
  Trend: PendingScreen,
};
