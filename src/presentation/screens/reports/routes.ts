import type { ScreenMap } from '../../navigation/types';
import { MonthlyReportScreen } from './MonthlyReportScreen';

export type ReportRoutes = {
  MonthlyReport: { siteId: string; month?: string } | undefined;
};

export const reportScreens: ScreenMap<ReportRoutes> = {
  MonthlyReport: MonthlyReportScreen,
};
