import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function TrackScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.track')}>
      <EmptyState icon="route" title={t('track.emptyTitle')} />
    </Screen>
  );
}
