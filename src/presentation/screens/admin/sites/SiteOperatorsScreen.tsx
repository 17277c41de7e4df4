import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetSiteOperators } from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import { useUsers } from '../../../../data/queries/users';
import { EmptyState } from '../../../components/EmptyState';
import type { ScreenProps } from '../../../navigation/types';
import { AssignmentScreen } from '../common/AssignmentScreen';
import { RecordLoader } from '../common/RecordLoader';
import { describeContacts, ROLE_ICONS } from '../users/appearance';

export function SiteOperatorsScreen({ navigation, route }: ScreenProps<'SiteOperators'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteQuery = useSite(siteId);
  const usersQuery = useUsers();
  const setOperators = useSetSiteOperators(siteId);
  const activeUsers = usersQuery.data?.filter(user => user.active) ?? [];
  const title = t('admin.site.assignOperators');
  const createAction = { label: t('admin.user.create'), onPress: () => navigation.navigate('UserForm') };
  return (
    <RecordLoader title={title} query={siteQuery}>
      {site => (
        <AssignmentScreen
          title={title}
          subtitle={site.name}
          actions={[{ icon: 'person-add', ...createAction }]}
          query={usersQuery}
          mutation={setOperators}
          searchLabel={t('admin.user.search')}
          candidates={activeUsers.map(user => ({
            id: user.id,
            name: user.name,
            description: `${t(`common.roles.${user.role}`)} · ${describeContacts(user)}`,
            icon: ROLE_ICONS[user.role],
            isAssigned: site.operatorIds.includes(user.id),
          }))}
          emptyState={<EmptyState icon="group" title={t('admin.user.emptyTitle')} action={createAction} />}
        />
      )}
    </RecordLoader>
  );
}
