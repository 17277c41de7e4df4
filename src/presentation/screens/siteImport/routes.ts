import type { ScreenMap } from '../../navigation/types';
import { CopySiteScreen } from './CopySiteScreen';
import { SiteImportScreen } from './SiteImportScreen';

export type SiteImportRoutes = {
  SiteImport: undefined;
  CopySite: { siteId: string };
};

export const siteImportScreens: ScreenMap<SiteImportRoutes> = {
  SiteImport: SiteImportScreen,
  CopySite: CopySiteScreen,
};
