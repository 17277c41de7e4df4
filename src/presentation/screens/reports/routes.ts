import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type ReportRoutes = {
  MonthlyReport: { siteId: string } | undefined;
};

export const reportScreens: ScreenMap<ReportRoutes> = {
  MonthlyReport: PendingScreen,
};
