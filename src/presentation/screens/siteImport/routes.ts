import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type SiteImportRoutes = {
  SiteImport: undefined;
  CopySite: { siteId: string };
};

export const siteImportScreens: ScreenMap<SiteImportRoutes> = {
  SiteImport: PendingScreen,
  CopySite: PendingScreen,
};
