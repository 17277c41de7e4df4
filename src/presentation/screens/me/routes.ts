import type { ScreenMap } from '../../navigation/types';
import { MeScreen } from './MeScreen';

export type MeRoutes = {
  Me: undefined;
};

export const meScreens: ScreenMap<MeRoutes> = {
  Me: MeScreen,
};
