import type { ScreenMap } from '../../navigation/types';
import { DeviceControlScreen } from './DeviceControlScreen';

export type ControlRoutes = {
  DeviceControl: { siteId: string; deviceId: string };
};

export const controlScreens: ScreenMap<ControlRoutes> = {
  DeviceControl: DeviceControlScreen,
};
