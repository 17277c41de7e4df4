import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AuditEntry, useAuditEntries } from '../../../../data/queries/auditEntries';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { PagedList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SelectPill } from '../../../components/Select';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';
import { NoMatchState } from '../common/NoMatchState';
import { SUBJECT_TYPES } from './appearance';
import { AuditEntryCard } from './AuditEntryCard';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [subjectType, setSubjectType] = useState<AuditEntry['subjectType'] | 'all'>('all');
  const entriesQuery = useAuditEntries({
    siteId: route.params?.siteId,
    subjectType: subjectType === 'all' ? undefined : subjectType,
    search: useDebouncedValue(search.trim()),
  });
  const clearFilters = (): void => {
    setSearch('');
    setSubjectType('all');
  };
  return (
    <Screen
      title={t('admin.links.AuditLog.title')}
      subtitle={route.params?.siteName}
      dataUpdatedAt={entriesQuery.dataUpdatedAt}
    >
      <PagedList
        query={entriesQuery}
        renderItem={entry => <AuditEntryCard entry={entry} now={now} />}
        skeletonHeights={[112, 76, 112, 76]}
        header={
          <>
            <SearchField label={t('audit.search')} value={search} onChange={setSearch} />
            <Row>
              <SelectPill
                label={t('audit.subjectFilter')}
                value={subjectType}
                onChange={setSubjectType}
                options={[
                  { value: 'all', label: t('audit.allSubjects') },
                  ...SUBJECT_TYPES.map(type => ({ value: type, label: t(`audit.subjects.${type}.label`) })),
                ]}
              />
            </Row>
          </>
        }
        emptyState={
          search !== '' || subjectType !== 'all' ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="history"
              title={t('audit.emptyTitle')}
              description={t('audit.emptyDescription')}
            />
          )
        }
      />
    </Screen>
  );
}
