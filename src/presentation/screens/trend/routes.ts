import type { ScreenMap } from '../../navigation/types';
import { TrendScreen } from './TrendScreen';

export type TrendRoutes = {
  Trend: { siteId: string; pointId?: string };
};

export const trendScreens: ScreenMap<TrendRoutes> = {
  Trend: TrendScreen,
};
