import type { ScreenMap } from '../../navigation/types';
import { AnalysisScreen } from './AnalysisScreen';

export type AnalysisRoutes = {
  AlarmAnalysis: undefined;
};

export const analysisScreens: ScreenMap<AnalysisRoutes> = {
  AlarmAnalysis: AnalysisScreen,
};
