import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { getUsableData, QueryPlaceholder, type QueryStatus } from '../../../components/QueryState';
import { Screen, ScrollBody } from '../../../components/Screen';

interface RecordLoaderProps<Data> {
  title: string;
  query: QueryStatus<Data>;
  /** Returns the form's screen, or undefined if `data` no longer holds the record to edit. */
  children: (data: Data) => ReactNode;
}

/** Shows the skeleton or error of `query` until a form has the record that it edits. */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = getUsableData(query);
  return (
    (data && children(data)) ?? (
      <Screen title={title}>
        <ScrollBody>
          {data ? (
            <EmptyState icon="search-off" title={t('common.notAvailable')} />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollBody>
      </Screen>
    )
  );
}
