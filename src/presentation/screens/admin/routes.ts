import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type AdminRoutes = {
  Admin: undefined;
  SiteForm: { siteId: string } | undefined;
  AdminSite: { siteId: string };
};

export const adminScreens: ScreenMap<AdminRoutes> = {
  Admin: PendingScreen,
  SiteForm: PendingScreen,
  AdminSite: PendingScreen,
};
