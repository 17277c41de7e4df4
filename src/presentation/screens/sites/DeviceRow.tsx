import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../../data/api/types';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { DEVICE_KIND_ICONS, DEVICE_STATE_TONES } from './appearance';

interface DeviceRowProps {
  device: Device;
  isSiteOffline: boolean;
}

export function DeviceRow({ device, isSiteOffline }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  // At an offline site "running" is only the last known state, so it is not green.
  const tone = isSiteOffline && device.state === 'running' ? 'neutral' : DEVICE_STATE_TONES[device.state];
  return (
    <ListRow
      icon={DEVICE_KIND_ICONS[device.kind]}
      tone={tone}
      title={device.name}
      subtitle={
        device.stateSince
          ? t('sites.detail.stateSince', { time: formatTime(t, device.stateSince, now) })
          : t('sites.detail.noState')
      }
      trailing={<Pill tone={tone} label={t(`sites.deviceStates.${device.state}`)} />}
    />
  );
}
