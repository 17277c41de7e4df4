import type { ScreenMap } from '../../navigation/types';
import { TrackHistoryScreen } from './TrackHistoryScreen';
import { TrackReplayScreen } from './TrackReplayScreen';
import { TrackScreen } from './TrackScreen';

export type TrackRoutes = {
  Track: undefined;
  TrackHistory: { userId: string; userName: string } | undefined;
  TrackReplay: { trackId: string; userName?: string };
};

export const trackScreens: ScreenMap<TrackRoutes> = {
  Track: TrackScreen,
  TrackHistory: TrackHistoryScreen,
  TrackReplay: TrackReplayScreen,
};
