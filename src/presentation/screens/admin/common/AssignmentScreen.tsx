import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByName } from '../../../../domain/sorting';
import { matchesSearch } from '../../../../domain/text';
import { DiscardGuard } from '../../../components/DiscardGuard';
import type { HeaderProps } from '../../../components/Header';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import type { QueryStatus } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useExitAfterSave } from '../../../hooks/useExitAfterSave';
import { useStackNavigation } from '../../../navigation/types';
import { NoMatchState } from './NoMatchState';

interface Candidate {
  id: string;
  name: string;
  description: string;
  icon: IconName;
  isAssigned: boolean;
}

interface AssignmentScreenProps extends HeaderProps {
  query: QueryStatus<unknown> & { dataUpdatedAt: number };
  candidates: readonly Candidate[];
  searchLabel: string;
  emptyState: ReactElement;
  mutation: UseMutationResult<unknown, Error, string[]>;
}

/** A searchable checklist of a site's operators or a user's sites. */
export function AssignmentScreen({
  query,
  candidates,
  searchLabel,
  emptyState,
  mutation,
  ...headerProps
}: AssignmentScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isSaved, scheduleExit } = useExitAfterSave();
  const [search, setSearch] = useState('');
  // Only the rows that were tapped, so that a refetch updates all the others.
  const [editsById, setEditsById] = useState<Partial<Record<string, boolean>>>({});
  const isChecked = (candidate: Candidate): boolean => editsById[candidate.id] ?? candidate.isAssigned;
  const checkedIds = candidates.filter(isChecked).map(candidate => candidate.id);
  const addedCount = candidates.filter(candidate => isChecked(candidate) && !candidate.isAssigned).length;
  const removedCount = candidates.filter(candidate => !isChecked(candidate) && candidate.isAssigned).length;
  const hasChanges = addedCount + removedCount > 0;
  const matches = sortByName(candidates.filter(item => matchesSearch(search, item.name, item.description)));
  const summary = [
    t('admin.assignment.selected', { count: checkedIds.length }),
    addedCount > 0 && t('admin.assignment.added', { count: addedCount }),
    removedCount > 0 && t('admin.assignment.removed', { count: removedCount }),
  ];
  return (
    <Screen
      {...headerProps}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        candidates.length > 0 && (
          <>
            <ErrorNotice error={mutation.error} />
            <Text aria-live="polite" size="small" color="text2" align="center">
              {summary.filter(Boolean).join(' · ')}
            </Text>
            <SubmitButton
              label={t('common.save')}
              disabled={!hasChanges}
              isLoading={mutation.isPending}
              onPress={() =>
                mutation.mutate(checkedIds, { onSuccess: () => scheduleExit(() => navigation.goBack()) })
              }
            />
          </>
        )
      }
    >
      <QueryList
        query={query}
        items={[...matches.filter(item => item.isAssigned), ...matches.filter(item => !item.isAssigned)]}
        header={
          candidates.length > 0 && (
            <>
              <SearchField label={searchLabel} value={search} onChange={setSearch} />
              <Text size="small" color="text3">
                {t('admin.assignment.hint')}
              </Text>
            </>
          )
        }
        renderItem={candidate => (
          <CandidateRow
            candidate={candidate}
            isChecked={isChecked(candidate)}
            onChange={value => setEditsById(edits => ({ ...edits, [candidate.id]: value }))}
          />
        )}
        emptyState={candidates.length > 0 ? <NoMatchState onClear={() => setSearch('')} /> : emptyState}
      />
      <DiscardGuard hasUnsavedChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

interface CandidateRowProps {
  candidate: Candidate;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function CandidateRow({ candidate, isChecked, onChange }: CandidateRowProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <RowGroup>
        <ListRow
          icon={candidate.icon}
          title={candidate.name}
          subtitle={candidate.description}
          trailing={
            <Icon
              name={isChecked ? 'check-box' : 'check-box-outline-blank'}
              color={isChecked ? 'primary' : 'text3'}
            />
          }
        />
      </RowGroup>
    </Touchable>
  );
}
