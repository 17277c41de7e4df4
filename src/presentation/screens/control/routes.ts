import { PendingScreen } from '../../navigation/PendingScreen';
import type { ScreenMap } from '../../navigation/types';

export type ControlRoutes = {
  DeviceControl: { siteId: string; deviceId: string };
};

export const controlScreens: ScreenMap<ControlRoutes> = {
  DeviceControl: PendingScreen,
};
