import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { siteKeys, useSites } from '../../../data/queries/sites';
import { useCurrentUser, useServices } from '../../../data/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useStackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { SiteMap } from '../map/SiteMap';
import { RefusedUploadsNotice } from '../uploads/RefusedUploadsNotice';
import { SiteCard } from './SiteCard';
import { filterSites, NO_SITE_FILTER } from './siteFilter';
import { SiteFilterBar } from './SiteFilterBar';
import { SiteSummaryCard } from './SiteSummaryCard';

function NoSitesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return useCurrentUser().role === 'admin' ? (
    <EmptyState
      icon="add-location-alt"
      tone="primary"
      title={t('sites.adminEmptyTitle')}
      description={t('sites.adminEmptyDescription')}
      action={{ label: t('sites.createSite'), onPress: () => navigation.navigate('SiteForm') }}
    />
  ) : (
    <EmptyState icon="water-drop" title={t('sites.emptyTitle')} description={t('sites.emptyDescription')} />
  );
}

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const { serverClock } = useServices();
  const sitesQuery = useSites();
  useRefetchOnFocus(siteKeys.list);
  const [filter, setFilter] = useState(NO_SITE_FILTER);
  const [isMapSelected, setIsMapSelected] = useState(false);
  const sites = sitesQuery.data;
  const matchingSites = useMemo(
    () => filterSites(sites ?? [], filter, serverClock.getTime()),
    [sites, filter, serverClock],
  );
  const hasSites = sites !== undefined && sites.length > 0;
  const isMapVisible = hasSites && isMapSelected;
  const viewToggle = {
    icon: isMapVisible ? 'view-list' : 'map',
    label: t(isMapVisible ? 'sites.showList' : 'sites.showMap'),
    onPress: () => setIsMapSelected(!isMapVisible),
  } as const;
  const filterBar = (
    <SiteFilterBar
      filter={filter}
      hasInspectionFilter={filter.inspection !== 'all' || Boolean(sites?.some(site => site.inspectionDueAt))}
      onChange={setFilter}
    />
  );
  const noMatchState = (
    <EmptyState
      icon="search-off"
      title={t('sites.noMatchTitle')}
      description={t('sites.noMatchDescription')}
      action={{ label: t('sites.clearFilters'), onPress: () => setFilter(NO_SITE_FILTER) }}
    />
  );

  return (
    <Screen
      title={t('common.tabs.sites')}
      actions={hasSites ? [viewToggle] : []}
      dataUpdatedAt={sitesQuery.dataUpdatedAt}
    >
      {isMapVisible ? (
        <>
          <View style={styles.mapFilters}>{filterBar}</View>
          {matchingSites.length > 0 ? <SiteMap sites={matchingSites} /> : noMatchState}
        </>
      ) : (
        <QueryList
          query={sitesQuery}
          items={matchingSites}
          renderItem={site => <SiteCard site={site} />}
          skeletonHeights={[140, 76, 76, 76, 76]}
          header={
            <>
              <RefusedUploadsNotice />
              {hasSites && (
                <>
                  <SiteSummaryCard
                    sites={sites}
                    selectedStatus={filter.status}
                    onSelectStatus={status => setFilter({ ...filter, status })}
                  />
                  {filterBar}
                </>
              )}
            </>
          }
          emptyState={hasSites ? noMatchState : <NoSitesState />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapFilters: { paddingBottom: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
