import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../../../data/api/types';
import { useSites } from '../../../../data/queries/sites';
import { useUpdateUser, useUser } from '../../../../data/queries/users';
import { useCurrentUser } from '../../../../data/ServicesContext';
import { sortByName } from '../../../../domain/sorting';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { getUsableData, QueryContent } from '../../../components/QueryState';
import { Screen, ScrollBody } from '../../../components/Screen';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { SITE_TYPE_ICONS } from '../../sites/appearance';
import { ConfirmedAction } from '../common/ConfirmedAction';
import { RecordSection } from '../common/RecordSection';
import { SummaryCard } from '../common/SummaryCard';
import { ROLE_ICONS } from './appearance';

export function UserScreen({ navigation, route }: ScreenProps<'User'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const userQuery = useUser(userId);
  return (
    <Screen
      title={t('admin.user.title')}
      dataUpdatedAt={userQuery.dataUpdatedAt}
      actions={[
        {
          icon: 'edit',
          label: t('admin.user.edit'),
          disabled: !getUsableData(userQuery),
          onPress: () => navigation.navigate('UserForm', { userId }),
        },
      ]}
    >
      <ScrollBody onRefresh={userQuery.refetch}>
        <QueryContent query={userQuery} skeletonHeights={[160, 76, 168]}>
          {user => (
            <>
              <UserSummary user={user} />
              <RowGroup>
                <ListRow
                  icon="route"
                  title={t('admin.user.tracks')}
                  subtitle={t('admin.user.tracksDescription')}
                  onPress={() => navigation.navigate('TrackHistory', { userId, userName: user.name })}
                />
              </RowGroup>
              {user.active && <AssignedSitesSection user={user} />}
              <ActivationAction key={String(user.active)} user={user} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

function UserSummary({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard
        icon={ROLE_ICONS[user.role]}
        tone={user.active ? 'primary' : 'neutral'}
        title={user.name}
        pills={
          <>
            <Pill tone="primary" label={t(`common.roles.${user.role}`)} />
            {!user.active && <Pill tone="neutral" label={t('admin.user.deactivated')} />}
          </>
        }
        details={[
          { icon: 'mail-outline', text: user.email },
          { icon: 'phone', text: user.phone },
          { icon: 'translate', text: t(`common.languages.${user.language}`) },
        ]}
      />
      {user.active && !user.email && <Notice tone="warning" message={t('admin.user.noEmail')} />}
    </>
  );
}

function AssignedSitesSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sites = useSites().data?.filter(site => site.operatorIds.includes(user.id));
  return (
    <RecordSection
      title={t('admin.user.assignedSites')}
      notice={sites?.length === 0 && <Notice tone="neutral" message={t(`admin.user.noSites.${user.role}`)} />}
      action={{
        icon: 'add-location-alt',
        label: t('admin.user.assignSites'),
        onPress: () => navigation.navigate('UserSites', { userId: user.id, userName: user.name }),
      }}
    >
      {sortByName(sites ?? []).map(site => (
        <ListRow
          key={site.id}
          icon={SITE_TYPE_ICONS[site.type]}
          title={site.name}
          subtitle={site.addressText}
          onPress={() => navigation.navigate('AdminSite', { siteId: site.id })}
        />
      ))}
    </RecordSection>
  );
}

function ActivationAction({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const isOwnAccount = useCurrentUser().id === user.id;
  const action = user.active ? 'deactivation' : 'reactivation';
  return (
    <ConfirmedAction
      icon={user.active ? 'person-off' : 'how-to-reg'}
      tone={user.active ? 'danger' : 'primary'}
      label={t(`admin.user.${action}.label`)}
      question={t(`admin.user.${action}.question`, { name: user.name })}
      consequences={[
        ...(isOwnAccount ? [t('admin.user.ownAccount')] : []),
        ...t(`admin.user.${action}.consequences`, { returnObjects: true }),
      ]}
      confirmLabel={t(`admin.user.${action}.confirm`)}
      runAction={() => updateUser.mutateAsync({ id: user.id, active: !user.active })}
    />
  );
}
