import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function NoMatchState({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('admin.noMatch.title')}
      description={t('admin.noMatch.description')}
      action={{ label: t('admin.noMatch.clear'), onPress: onClear }}
    />
  );
}
