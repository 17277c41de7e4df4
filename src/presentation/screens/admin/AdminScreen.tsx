import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../data/queries/settings';
import { useSites } from '../../../data/queries/sites';
import { useUsers } from '../../../data/queries/users';
import { useIsOnline } from '../../../data/ServicesContext';
import type { IconName } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { COVERAGE_GAPS, getCoverageGap } from './sites/coverage';

const MENU = [
  {
    section: 'setup',
    links: [
      { route: 'AdminSites', icon: 'water-drop' },
      { route: 'Users', icon: 'group' },
      { route: 'SiteImport', icon: 'upload-file' },
    ],
  },
  {
    section: 'publishing',
    links: [
      { route: 'Announcement', icon: 'campaign' },
      { route: 'Documents', icon: 'folder' },
    ],
  },
  {
    section: 'platform',
    links: [
      { route: 'Settings', icon: 'tune' },
      { route: 'MailDelivery', icon: 'forward-to-inbox' },
      { route: 'AuditLog', icon: 'history' },
    ],
  },
] as const satisfies { section: string; links: { route: string; icon: IconName }[] }[];

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sitesQuery = useSites();
  const usersQuery = useUsers();
  const settingsQuery = useSettings();
  const refresh = (): Promise<unknown> =>
    Promise.all([sitesQuery.refetch(), usersQuery.refetch(), settingsQuery.refetch()]);
  const activeUsers = usersQuery.data?.filter(user => user.active);
  const siteGaps = sitesQuery.data?.map(site => getCoverageGap(site, activeUsers)) ?? [];
  const countByRoute: Partial<Record<string, number>> = {
    AdminSites: sitesQuery.data?.length,
    Users: activeUsers?.length,
  };
  return (
    <Screen title={t('admin.title')} dataUpdatedAt={sitesQuery.dataUpdatedAt}>
      <ScrollBody onRefresh={refresh}>
        {isOnline && <ErrorNotice error={sitesQuery.error ?? usersQuery.error} onRetry={refresh} />}
        {COVERAGE_GAPS.filter(gap => siteGaps.includes(gap)).map(coverageGap => (
          <Notice
            key={coverageGap}
            tone="warning"
            message={t(`admin.coverage.${coverageGap}.summary`, {
              count: siteGaps.filter(gap => gap === coverageGap).length,
            })}
            onPress={() => navigation.navigate('AdminSites', { coverageGap })}
          />
        ))}
        {settingsQuery.data?.supportEmail === '' && (
          <Notice
            tone="warning"
            message={t('admin.noSupportEmail')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        {MENU.map(({ section, links }) => (
          <Section key={section} title={t(`admin.sections.${section}`)}>
            <RowGroup>
              {links.map(({ route, icon }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`admin.links.${route}.title`)}
                  subtitle={t(`admin.links.${route}.description`)}
                  trailing={<Text color="text3">{countByRoute[route]}</Text>}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
