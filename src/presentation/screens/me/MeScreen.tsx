import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../../data/queries/auth';
import { useCurrentUser } from '../../../data/ServicesContext';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.tabs.me')}>
      <ScrollBody>
        <RowGroup>
          <ListRow icon="person" title={user.name} subtitle={t(`common.roles.${user.role}`)} />
          <ListRow icon="logout" tone="danger" title={t('me.signOut')} onPress={() => signOut.mutate()} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
