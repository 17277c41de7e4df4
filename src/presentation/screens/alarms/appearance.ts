import type { TFunction } from 'i18next';

import type { Alarm, AlarmSummary } from '../../../data/api/types';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const ALARM_LEVELS: readonly Alarm['level'][] = ['critical', 'warning', 'info'];

export const ALARM_LEVEL_TONES: Record<Alarm['level'], Tone> = {
  critical: 'danger',
  warning: 'warning',
  info: 'primary',
};

export const ALARM_KIND_ICONS: Record<Alarm['kind'], IconName> = {
  high: 'arrow-upward',
  low: 'arrow-downward',
  offline: 'sensors-off',
  device_fault: 'build',
};

export function getAlarmTitle(t: TFunction, alarm: AlarmSummary): string {
  const name = alarm.pointName ?? alarm.deviceName;
  return name === null ? t('alarms.siteOffline') : t(`alarms.titles.${alarm.kind}`, { name });
}

export function getAlarmDurationMs(alarm: Alarm, now: number): number {
  return (alarm.closedAt ? Date.parse(alarm.closedAt) : now) - Date.parse(alarm.startAt);
}

export function describeAcknowledgment(t: TFunction, alarm: Alarm, currentUserId: string): string {
  return t('alarms.acknowledgedBy', {
    name: alarm.ackBy === currentUserId ? t('alarms.you') : alarm.ackByName,
  });
}

export function describeClosure(t: TFunction, alarm: Alarm, currentUserId: string): string {
  const { closedBy, closeNote } = alarm;
  if (closedBy === null && (closeNote === 'auto' || closeNote === 'superseded' || closeNote === 'archived')) {
    return t(`alarms.systemCloseNotes.${closeNote}`);
  }
  return t('alarms.closedBy', { name: closedBy === currentUserId ? t('alarms.you') : alarm.closedByName });
}
