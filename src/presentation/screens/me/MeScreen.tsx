import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSignOut } from '../../../data/queries/auth';
import { settingsKeys } from '../../../data/queries/settings';
import { useCurrentUser, useIsOnline, useServices } from '../../../data/ServicesContext';
import { useUploadGroups } from '../../../data/uploads/useUploadGroups';
import { Column } from '../../components/Layout';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { SupportSection } from './SupportSection';

function UploadCountPill(): ReactNode {
  const { t } = useTranslation();
  const groups = useUploadGroups();
  const refusedCount = groups.filter(group => group.status === 'refused').length;
  if (refusedCount > 0) {
    return <Pill tone="danger" label={t('me.refusedUploads', { count: refusedCount })} />;
  }
  return (
    groups.length > 0 && <Pill tone="warning" label={t('me.waitingUploads', { count: groups.length })} />
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      icon="logout"
      tone="danger"
      title={t('me.signOutSheet.title')}
      confirmLabel={t('me.signOutSheet.confirm')}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      <Text color="text2">{t('me.signOutSheet.description')}</Text>
      {!isOnline && <Notice tone="warning" message={t('me.signOutSheet.offlineWarning')} />}
    </ConfirmSheet>
  );
}

export function MeScreen({ navigation }: ScreenProps<'Me'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const version = useServices().adapters.deviceInfo.getAppVersion();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  useRefetchOnFocus(settingsKeys.all);
  return (
    <Screen title={t('common.tabs.me')}>
      <ScrollBody>
        <ProfileCard user={user} />
        {user.role === 'admin' && (
          <RowGroup>
            <ListRow
              icon="admin-panel-settings"
              title={t('me.admin')}
              subtitle={t('me.adminDescription')}
              onPress={() => navigation.navigate('Admin')}
            />
          </RowGroup>
        )}
        <Section title={t('me.work')}>
          <RowGroup>
            <ListRow
              icon="description"
              title={t('me.documents')}
              onPress={() => navigation.navigate('Documents')}
            />
            <ListRow
              icon="assessment"
              title={t('reports.title')}
              onPress={() => navigation.navigate('MonthlyReport')}
            />
            <ListRow
              icon="cloud-upload"
              title={t('me.uploads')}
              trailing={<UploadCountPill />}
              onPress={() => navigation.navigate('Uploads')}
            />
          </RowGroup>
        </Section>
        <PreferencesSection />
        <SupportSection />
        <Column gap={spacing.md} style={styles.footer}>
          <RowGroup>
            <ListRow
              icon="logout"
              tone="danger"
              title={t('me.signOut')}
              hasChevron={false}
              onPress={() => setIsSignOutSheetOpen(true)}
            />
          </RowGroup>
          <Text size="small" color="text3" align="center">
            {t('me.version', { appName: t('common.appName'), version })}
          </Text>
        </Column>
      </ScrollBody>
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
