import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Document, useDocuments } from '../../../data/queries/documents';
import { EmptyState } from '../../components/EmptyState';
import { getUsableData, QueryPlaceholder } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';

interface DocumentLoaderProps {
  documentId: string;
  children: (document: Document) => ReactNode;
}

/** Finds a document in the cached list. A message can link to a newer one, so absence counts only after a fetch. */
export function DocumentLoader({ documentId, children }: DocumentLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useDocuments();
  const document = getUsableData(query)?.find(candidate => candidate.id === documentId);
  if (document) {
    return children(document);
  }
  return (
    <Screen title={t('documents.title')}>
      <ScrollBody>
        {query.isSuccess && !query.isFetching ? (
          <EmptyState
            icon="search-off"
            title={t('common.notAvailable')}
            description={t('documents.viewer.gone')}
          />
        ) : (
          <QueryPlaceholder query={query} skeletonHeights={[420]} />
        )}
      </ScrollBody>
    </Screen>
  );
}
