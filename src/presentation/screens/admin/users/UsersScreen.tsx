import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../../data/api/types';
import { useUsers } from '../../../../data/queries/users';
import { sortByName } from '../../../../domain/sorting';
import { matchesSearch } from '../../../../domain/text';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { NoMatchState } from '../common/NoMatchState';
import { describeContacts, ROLE_ICONS } from './appearance';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactNode {
  const { t } = useTranslation();
  const usersQuery = useUsers();
  const [search, setSearch] = useState('');
  const users = useMemo(() => sortByName(usersQuery.data ?? []), [usersQuery.data]);
  const matches = users.filter(user => matchesSearch(search, user.name, describeContacts(user)));
  return (
    <Screen
      title={t('admin.links.Users.title')}
      actions={[
        { icon: 'person-add', label: t('admin.user.create'), onPress: () => navigation.navigate('UserForm') },
      ]}
      dataUpdatedAt={usersQuery.dataUpdatedAt}
    >
      <QueryList
        query={usersQuery}
        items={[...matches.filter(user => user.active), ...matches.filter(user => !user.active)]}
        renderItem={user => <UserRow user={user} />}
        header={
          users.length > 0 && (
            <SearchField label={t('admin.user.search')} value={search} onChange={setSearch} />
          )
        }
        emptyState={<NoMatchState onClear={() => setSearch('')} />}
      />
    </Screen>
  );
}

function UserRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const tone = user.active ? 'primary' : 'neutral';
  const isLabelled = !user.active || user.role === 'admin';
  return (
    <RowGroup>
      <ListRow
        icon={ROLE_ICONS[user.role]}
        tone={tone}
        title={user.name}
        subtitle={user.email ?? user.phone}
        trailing={
          isLabelled && (
            <Pill tone={tone} label={t(user.active ? 'common.roles.admin' : 'admin.user.deactivated')} />
          )
        }
        onPress={() => navigation.navigate('User', { userId: user.id })}
      />
    </RowGroup>
  );
}
