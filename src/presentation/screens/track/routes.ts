import type { ScreenMap } from '../../navigation/types';
import { TrackScreen } from './TrackScreen';

export type TrackRoutes = {
  Track: undefined;
};

export const trackScreens: ScreenMap<TrackRoutes> = {
  Track: TrackScreen,
};
