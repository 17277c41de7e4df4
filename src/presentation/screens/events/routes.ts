import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type EventRoutes = {
  SiteEvents: { siteId: string };
};

export const eventScreens: ScreenMap<EventRoutes> = {
  SiteEvents: PendingScreen,
};
