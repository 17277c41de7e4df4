import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentRefusal, NetworkError } from '../../data/api/errors';
import { useIsOnline } from '../../data/ServicesContext';
import { getErrorMessage } from '../i18n/errorMessage';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

export type QueryStatus<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch(): Promise<unknown>;
};

/** Cached data stays on screen after a failed refetch, unless the server refused it (403, 404). */
export function getUsableData<Data>(query: QueryStatus<Data>): Data | undefined {
  return isPermanentRefusal(query.error) ? undefined : query.data;
}

interface QueryPlaceholderProps {
  query: QueryStatus<unknown>;
  skeletonHeights?: readonly number[];
}

/** The skeleton or error state of a query that has no usable data. */
export function QueryPlaceholder({ query, skeletonHeights }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { error } = query;
  if (!error) {
    return <Skeleton heights={skeletonHeights} />;
  }
  const isNotFound = isPermanentRefusal(error) && error.status === 404;
  const errorIcon = error instanceof NetworkError ? 'cloud-off' : 'error-outline';
  return (
    <EmptyState
      icon={isNotFound ? 'search-off' : errorIcon}
      title={t(isNotFound ? 'common.notAvailable' : 'common.loadFailed')}
      description={getErrorMessage(t, error)}
      action={
        isNotFound
          ? undefined
          : { label: t('common.retry'), onPress: () => query.refetch(), isLoading: query.isFetching }
      }
    />
  );
}

/** Reports a failed refetch above cached data. While offline, the banner does that. */
export function RefetchErrorNotice({ query }: { query: QueryStatus<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  const isVisible = isOnline && !query.isFetching && getUsableData(query) !== undefined;
  return isVisible && <ErrorNotice error={query.error} onRetry={() => query.refetch()} />;
}

interface QueryContentProps<Data> extends QueryPlaceholderProps {
  query: QueryStatus<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, skeletonHeights, children }: QueryContentProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data === undefined) {
    return <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />;
  }
  return (
    <>
      <RefetchErrorNotice query={query} />
      {children(data)}
    </>
  );
}
