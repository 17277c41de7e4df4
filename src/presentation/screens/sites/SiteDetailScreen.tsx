import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSite } from '../../../data/queries/sites';
import { RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getUsableData, QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/types';
import { DeviceRow } from './DeviceRow';
import { ReadingGrid } from './ReadingGrid';
import { SiteMenuSheet } from './SiteMenuSheet';
import { SiteShortcuts } from './SiteShortcuts';
import { SiteStatusCard } from './SiteStatusCard';

export function SiteDetailScreen({ route }: ScreenProps<'SiteDetail'>): ReactNode {
  const { t } = useTranslation();
  const siteQuery = useSite(route.params.siteId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuAction = {
    icon: 'more-horiz',
    label: t('sites.detail.menu'),
    onPress: () => setIsMenuOpen(true),
  } as const;
  return (
    <Screen
      title={siteQuery.data?.name ?? t('sites.detail.title')}
      actions={getUsableData(siteQuery) ? [menuAction] : []}
      dataUpdatedAt={siteQuery.dataUpdatedAt}
    >
      <ScrollBody onRefresh={siteQuery.refetch}>
        <QueryContent query={siteQuery} skeletonHeights={[112, 112, 112, 180]}>
          {site => (
            <>
              {isMenuOpen && <SiteMenuSheet site={site} onClose={() => setIsMenuOpen(false)} />}
              <SiteStatusCard site={site} />
              <SiteShortcuts siteId={site.id} />
              <Section
                title={t(site.status === 'offline' ? 'sites.detail.lastReadings' : 'sites.detail.readings')}
              >
                {site.points.length > 0 ? (
                  <ReadingGrid points={site.points} />
                ) : (
                  <Notice tone="neutral" message={t('sites.detail.noPoints')} />
                )}
              </Section>
              <Section title={t('sites.detail.devices')}>
                {site.devices.length > 0 ? (
                  <RowGroup>
                    {site.devices.map(device => (
                      <DeviceRow key={device.id} device={device} isSiteOffline={site.status === 'offline'} />
                    ))}
                  </RowGroup>
                ) : (
                  <Notice tone="neutral" message={t('sites.detail.noDevices')} />
                )}
              </Section>
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
