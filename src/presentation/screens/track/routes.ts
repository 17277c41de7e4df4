import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';
import { TrackScreen } from './TrackScreen';

export type TrackRoutes = {
  Track: undefined;
  TrackHistory: { userId: string; userName: string } | undefined;
};

export const trackScreens: ScreenMap<TrackRoutes> = {
  Track: TrackScreen,
  TrackHistory: PendingScreen,
};
