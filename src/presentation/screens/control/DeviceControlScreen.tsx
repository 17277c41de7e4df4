import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, SiteDetail } from '../../../data/api/types';
import { commandKeys, useCommandHistory } from '../../../data/queries/commands';
import { siteKeys, useSite } from '../../../data/queries/sites';
import { useServices } from '../../../data/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/QueryList';
import { getUsableData, QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatTile } from '../../components/StatTile';
import type { ScreenProps } from '../../navigation/types';
import { formatHours } from './appearance';
import { CommandControls } from './CommandControls';
import { CommandRow } from './CommandRow';
import { DeviceStateCard } from './DeviceStateCard';
import { LockoutCard } from './LockoutCard';
import { WeeklyRuntimeCard } from './WeeklyRuntimeCard';

const REFETCH_INTERVAL_MS = 5_000;

/** People act on this screen's state, so it stays current even if live updates do not arrive. */
function useRefetchWhileFocused(siteId: string, deviceId: string): void {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        for (const queryKey of [siteKeys.detail(siteId), commandKeys.history(deviceId)]) {
          queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
        }
      }, REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient, siteId, deviceId]),
  );
}

export function DeviceControlScreen({ route }: ScreenProps<'DeviceControl'>): ReactNode {
  const { t } = useTranslation();
  const { siteId, deviceId } = route.params;
  const siteQuery = useSite(siteId);
  useRefetchWhileFocused(siteId, deviceId);
  const site = getUsableData(siteQuery);
  const device = site?.devices.find(candidate => candidate.id === deviceId);
  return (
    <Screen
      title={device?.name ?? t('control.title')}
      subtitle={site?.name}
      dataUpdatedAt={siteQuery.dataUpdatedAt}
    >
      {site && device ? (
        <DeviceControl site={site} device={device} />
      ) : (
        <ScrollBody onRefresh={siteQuery.refetch}>
          <QueryContent query={siteQuery} skeletonHeights={[180, 76, 76, 180]}>
            {() => (
              <EmptyState
                icon="search-off"
                title={t('common.notAvailable')}
                description={t('control.deviceDeleted')}
              />
            )}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}

function DeviceControl({ site, device }: { site: SiteDetail; device: Device }): ReactNode {
  const { t } = useTranslation();
  const historyQuery = useCommandHistory(device.id);
  return (
    <PagedList
      query={historyQuery}
      renderItem={command => <CommandRow command={command} />}
      skeletonHeights={[64, 64]}
      header={
        <>
          <DeviceStateCard device={device} isSiteOffline={site.status === 'offline'} />
          <Row>
            <StatTile
              label={t('control.runtime.today')}
              value={formatHours(device.today.runtimeS)}
              unit={t('time.hourUnit')}
            />
            <StatTile label={t('control.runtime.startsToday')} value={String(device.today.startCount)} />
          </Row>
          <CommandControls
            site={site}
            device={device}
            recentCommands={historyQuery.data?.pages[0].items ?? []}
          />
          {(device.controllable || device.lockout) && <LockoutCard device={device} />}
          <WeeklyRuntimeCard deviceId={device.id} />
          <Section title={t('control.history.title')} />
        </>
      }
      emptyState={
        <EmptyState
          icon="history"
          title={t('control.history.emptyTitle')}
          description={t('control.history.emptyDescription')}
        />
      }
    />
  );
}
