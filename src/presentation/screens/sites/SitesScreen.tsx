import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { siteKeys, useSites } from '../../../data/queries/sites';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { SiteCard } from './SiteCard';
import { filterSites, NO_SITE_FILTER } from './siteFilter';
import { SiteFilterBar } from './SiteFilterBar';
import { SiteSummaryCard } from './SiteSummaryCard';

export function SitesScreen(): ReactNode {
  const { t } = useTranslation();
  const sitesQuery = useSites();
  useRefetchOnFocus(siteKeys.list);
  const [filter, setFilter] = useState(NO_SITE_FILTER);
  const sites = sitesQuery.data;
  const matchingSites = useMemo(() => filterSites(sites ?? [], filter), [sites, filter]);
  const hasSites = sites !== undefined && sites.length > 0;
  return (
    <Screen title={t('common.tabs.sites')} dataUpdatedAt={sitesQuery.dataUpdatedAt}>
      <QueryList
        query={sitesQuery}
        items={matchingSites}
        renderItem={site => <SiteCard site={site} />}
        skeletonHeights={[140, 76, 76, 76, 76]}
        header={
          hasSites && (
            <>
              <SiteSummaryCard
                sites={sites}
                selectedStatus={filter.status}
                onSelectStatus={status => setFilter({ ...filter, status })}
              />
              <SiteFilterBar filter={filter} onChange={setFilter} />
            </>
          )
        }
        emptyState={
          hasSites ? (
            <EmptyState
              icon="search-off"
              title={t('sites.noMatchTitle')}
              description={t('sites.noMatchDescription')}
              action={{ label: t('sites.clearFilters'), onPress: () => setFilter(NO_SITE_FILTER) }}
            />
          ) : (
            <EmptyState
              icon="water-drop"
              title={t('sites.emptyTitle')}
              description={t('sites.emptyDescription')}
            />
          )
        }
      />
    </Screen>
  );
}
