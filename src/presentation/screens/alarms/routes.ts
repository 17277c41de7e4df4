import type { ScreenMap } from '../../navigation/types';
import { AlarmDetailScreen } from './AlarmDetailScreen';
import { AlarmsScreen } from './AlarmsScreen';

export type AlarmRoutes = {
  Alarms: { siteId: string } | undefined;
  AlarmDetail: { alarmId: string };
};

export const alarmScreens: ScreenMap<AlarmRoutes> = {
  Alarms: AlarmsScreen,
  AlarmDetail: AlarmDetailScreen,
};
