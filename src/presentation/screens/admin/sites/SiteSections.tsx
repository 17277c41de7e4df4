import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, Point, SiteDetail } from '../../../../data/api/types';
import { useUsers } from '../../../../data/queries/users';
import { formatNumber, formatQuantity } from '../../../../domain/numbers';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../navigation/types';
import { DEVICE_KIND_ICONS } from '../../sites/appearance';
import { RecordSection } from '../common/RecordSection';
import { describeContacts, ROLE_ICONS } from '../users/appearance';
import { getCoverageGap, getOperators } from './coverage';

export function OperatorsSection({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const users = useUsers().data;
  const gap = getCoverageGap(site, users);
  return (
    <RecordSection
      title={t('admin.site.operators')}
      notice={gap && <Notice tone="warning" message={t(`admin.coverage.${gap}.explanation`)} />}
      action={{
        icon: 'group-add',
        label: t('admin.site.assignOperators'),
        onPress: () => navigation.navigate('SiteOperators', { siteId: site.id }),
      }}
    >
      {getOperators(site, users).map(user => (
        <ListRow
          key={user.id}
          icon={ROLE_ICONS[user.role]}
          title={user.name}
          subtitle={describeContacts(user)}
          onPress={() => navigation.navigate('User', { userId: user.id })}
        />
      ))}
    </RecordSection>
  );
}

export function DevicesSection({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openForm = (deviceId?: string): void =>
    navigation.navigate('DeviceForm', { siteId: site.id, deviceId });
  return (
    <RecordSection
      title={t('admin.site.devices')}
      action={{ icon: 'add', label: t('admin.device.create'), onPress: () => openForm() }}
    >
      {site.devices.map(device => (
        <ListRow
          key={device.id}
          icon={DEVICE_KIND_ICONS[device.kind]}
          title={device.name}
          subtitle={`${device.code} · ${describeControl(t, device)}`}
          onPress={() => openForm(device.id)}
        />
      ))}
    </RecordSection>
  );
}

export function PointsSection({ site }: { site: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openForm = (pointId?: string): void => navigation.navigate('PointForm', { siteId: site.id, pointId });
  return (
    <RecordSection
      title={t('admin.site.points')}
      action={{ icon: 'add', label: t('admin.point.create'), onPress: () => openForm() }}
    >
      {site.points.map(point => (
        <ListRow
          key={point.id}
          icon="sensors"
          title={point.name}
          subtitle={`${point.code} · ${describeThresholds(t, point)}`}
          onPress={() => openForm(point.id)}
        />
      ))}
    </RecordSection>
  );
}

function formatRange(min: number, max: number, unit: string | null): string {
  return `${formatNumber(min)} – ${formatQuantity(max, unit)}`;
}

function describeControl(t: TFunction, { controllable, minSet, maxSet, setpointUnit }: Device): string {
  if (!controllable) {
    return t('admin.device.monitoredOnly');
  }
  const label = t('admin.fields.controllable');
  return minSet === null || maxSet === null
    ? label
    : `${label} · ${formatRange(minSet, maxSet, setpointUnit)}`;
}

function describeThresholds(t: TFunction, { low, high, unit }: Point): string {
  if (low === null) {
    return high === null ? t('admin.point.noLimits') : `≤ ${formatQuantity(high, unit)}`;
  }
  return high === null ? `≥ ${formatQuantity(low, unit)}` : formatRange(low, high, unit);
}
