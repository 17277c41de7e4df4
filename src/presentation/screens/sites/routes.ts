import type { ScreenMap } from '../../navigation/types';
import { SiteDetailScreen } from './SiteDetailScreen';
import { SitesScreen } from './SitesScreen';

export type SiteRoutes = {
  Sites: undefined;
  SiteDetail: { siteId: string };
};

export const siteScreens: ScreenMap<SiteRoutes> = {
  Sites: SitesScreen,
  SiteDetail: SiteDetailScreen,
};
