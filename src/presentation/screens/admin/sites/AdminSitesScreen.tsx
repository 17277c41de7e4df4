import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site, User } from '../../../../data/api/types';
import { useSites } from '../../../../data/queries/sites';
import { useUsers } from '../../../../data/queries/users';
import { sortByName } from '../../../../domain/sorting';
import { matchesSearch } from '../../../../domain/text';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { SITE_TYPE_ICONS } from '../../sites/appearance';
import { NoMatchState } from '../common/NoMatchState';
import { COVERAGE_GAPS, type CoverageGap, getCoverageGap, getOperators } from './coverage';

export function AdminSitesScreen({ navigation, route }: ScreenProps<'AdminSites'>): ReactNode {
  const { t } = useTranslation();
  const sitesQuery = useSites();
  const users = useUsers().data;
  const [search, setSearch] = useState('');
  const [gapFilter, setGapFilter] = useState<CoverageGap | 'all'>(route.params?.coverageGap ?? 'all');
  const sites = useMemo(() => sortByName(sitesQuery.data ?? []), [sitesQuery.data]);
  const createAction = { label: t('admin.site.create'), onPress: () => navigation.navigate('SiteForm') };
  const clearFilters = (): void => {
    setSearch('');
    setGapFilter('all');
  };
  return (
    <Screen
      title={t('admin.links.AdminSites.title')}
      actions={[{ icon: 'add', ...createAction }]}
      dataUpdatedAt={sitesQuery.dataUpdatedAt}
    >
      <QueryList
        query={sitesQuery}
        items={sites.filter(
          site =>
            matchesSearch(search, site.name, site.addressText) &&
            (gapFilter === 'all' || getCoverageGap(site, users) === gapFilter),
        )}
        renderItem={site => <AdminSiteRow site={site} users={users} />}
        header={
          sites.length > 0 && (
            <>
              <SearchField label={t('admin.site.search')} value={search} onChange={setSearch} />
              <SegmentedControl
                value={gapFilter}
                onChange={setGapFilter}
                options={[
                  { value: 'all', label: t('admin.all') },
                  ...COVERAGE_GAPS.map(gap => ({ value: gap, label: t(`admin.coverage.${gap}.label`) })),
                ]}
              />
            </>
          )
        }
        emptyState={
          sites.length > 0 ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="water-drop"
              title={t('admin.site.emptyTitle')}
              description={t('admin.site.emptyDescription')}
              action={createAction}
            />
          )
        }
      />
    </Screen>
  );
}

function AdminSiteRow({ site, users }: { site: Site; users: User[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const gap = getCoverageGap(site, users);
  const operatorNames = getOperators(site, users).map(operator => operator.name);
  return (
    <RowGroup>
      <ListRow
        icon={SITE_TYPE_ICONS[site.type]}
        title={site.name}
        subtitle={[t(`sites.types.${site.type}`), ...operatorNames].join(' · ')}
        trailing={gap && <Pill tone="warning" label={t(`admin.coverage.${gap}.label`)} />}
        onPress={() => navigation.navigate('AdminSite', { siteId: site.id })}
      />
    </RowGroup>
  );
}
