import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type AnalysisRoutes = {
  AlarmAnalysis: undefined;
};

export const analysisScreens: ScreenMap<AnalysisRoutes> = {
  AlarmAnalysis: PendingScreen,
};
