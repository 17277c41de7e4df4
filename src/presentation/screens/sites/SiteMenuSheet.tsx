import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { MenuSheet } from '../../components/MenuSheet';
import { useStackNavigation } from '../../navigation/types';

export function SiteMenuSheet({ site, onClose }: { site: Site; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <MenuSheet
      title={site.name}
      onClose={onClose}
      items={[
        {
          icon: 'assessment',
          title: t('reports.title'),
          onPress: () => navigation.navigate('MonthlyReport', { siteId: site.id }),
        },
        isAdmin && {
          icon: 'settings',
          title: t('sites.detail.manage'),
          onPress: () => navigation.navigate('AdminSite', { siteId: site.id }),
        },
      ]}
    />
  );
}
