import type { Device, Site } from '../../../data/api/types';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const SITE_TYPES: readonly Site['type'][] = ['wastewater_station', 'pump_room', 'water_supply'];

/** Most urgent first. */
export const SITE_STATUSES: readonly Site['status'][] = ['alarm', 'offline', 'online'];

export const SITE_TYPE_ICONS: Record<Site['type'], IconName> = {
  wastewater_station: 'water',
  pump_room: 'cyclone',
  water_supply: 'apartment',
};

export const SITE_STATUS_TONES: Record<Site['status'], Tone> = {
  alarm: 'danger',
  offline: 'neutral',
  online: 'success',
};

export const DEVICE_KIND_ICONS: Record<Device['kind'], IconName> = {
  pump: 'cyclone',
  blower: 'air',
  valve: 'plumbing',
  dosing: 'science',
  meter: 'speed',
};

export const DEVICE_STATE_TONES: Record<Device['state'], Tone> = {
  running: 'success',
  stopped: 'neutral',
  fault: 'danger',
  unknown: 'neutral',
};
