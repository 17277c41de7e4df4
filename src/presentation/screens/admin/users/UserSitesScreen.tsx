import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetUserSites } from '../../../../data/queries/siteAdministration';
import { useSites } from '../../../../data/queries/sites';
import { EmptyState } from '../../../components/EmptyState';
import type { ScreenProps } from '../../../navigation/types';
import { SITE_TYPE_ICONS } from '../../sites/appearance';
import { AssignmentScreen } from '../common/AssignmentScreen';

export function UserSitesScreen({ navigation, route }: ScreenProps<'UserSites'>): ReactNode {
  const { t } = useTranslation();
  const { userId, userName } = route.params;
  const sitesQuery = useSites();
  const setSites = useSetUserSites(userId);
  return (
    <AssignmentScreen
      title={t('admin.user.assignSites')}
      subtitle={userName}
      query={sitesQuery}
      mutation={setSites}
      searchLabel={t('admin.site.search')}
      candidates={(sitesQuery.data ?? []).map(site => ({
        id: site.id,
        name: site.name,
        description: [site.operatorIds.length === 0 && t('admin.coverage.noOperator.label'), site.addressText]
          .filter(Boolean)
          .join(' · '),
        icon: SITE_TYPE_ICONS[site.type],
        isAssigned: site.operatorIds.includes(userId),
      }))}
      emptyState={
        <EmptyState
          icon="water-drop"
          title={t('admin.site.emptyTitle')}
          action={{ label: t('admin.site.create'), onPress: () => navigation.navigate('SiteForm') }}
        />
      }
    />
  );
}
