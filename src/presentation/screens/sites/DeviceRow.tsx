import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../../data/api/types';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { formatHours, getDeviceTone } from '../control/appearance';
import { DEVICE_KIND_ICONS } from './appearance';

interface DeviceRowProps {
  device: Device;
  isSiteOffline: boolean;
}

function describeDevice(t: TFunction, device: Device, now: number): string {
  if (device.lockout) {
    return t('control.lockout.lockedBy', { name: device.lockout.userName });
  }
  if (!device.stateSince) {
    return t('sites.detail.noState');
  }
  if (device.state === 'fault') {
    return t('sites.detail.stateSince', { time: formatTime(t, device.stateSince, now) });
  }
  const { runtimeS, startCount } = device.today;
  return t('control.runtime.todaySummary', { hours: formatHours(runtimeS), count: startCount });
}

export function DeviceRow({ device, isSiteOffline }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow();
  const tone = getDeviceTone(device, isSiteOffline);
  return (
    <ListRow
      icon={device.lockout ? 'lock' : DEVICE_KIND_ICONS[device.kind]}
      tone={device.lockout ? 'warning' : tone}
      title={device.name}
      subtitle={describeDevice(t, device, now)}
      trailing={<Pill tone={tone} label={t(`sites.deviceStates.${device.state}`)} />}
      onPress={() => navigation.navigate('DeviceControl', { siteId: device.siteId, deviceId: device.id })}
    />
  );
}
