import type { AlarmFilter } from '../../../data/queries/alarms';
import type { ScreenMap } from '../../navigation/types';
import { AlarmDetailScreen } from './AlarmDetailScreen';
import { AlarmsScreen } from './AlarmsScreen';
import { FilteredAlarmsScreen } from './FilteredAlarmsScreen';

export type AlarmRoutes = {
  Alarms: { siteId: string } | undefined;
  AlarmDetail: { alarmId: string };
  FilteredAlarms: { title: string; subtitle: string; filter: AlarmFilter };
};

export const alarmScreens: ScreenMap<AlarmRoutes> = {
  Alarms: AlarmsScreen,
  AlarmDetail: AlarmDetailScreen,
  FilteredAlarms: FilteredAlarmsScreen,
};
