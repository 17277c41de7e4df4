import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Document,
  documentKeys,
  getDocumentPath,
  savedDocumentKey,
  useDocuments,
  useSavedDocumentPaths,
} from '../../../data/queries/documents';
import { useSites } from '../../../data/queries/sites';
import { useCurrentUser } from '../../../data/ServicesContext';
import { matchesSearch } from '../../../domain/text';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SubmitButton } from '../../components/SubmitButton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { NoMatchState } from '../admin/common/NoMatchState';
import { describeCategory, listCategoryChoices } from './appearance';
import { CategoryChips } from './CategoryChips';
import { DocumentCard } from './DocumentCard';

const NO_FILTER = { search: '', category: '' };

/** A site's own documents, then those for all sites. */
function selectSiteDocuments(documents: Document[], siteId: string): Document[] {
  return [siteId, null].flatMap(id => documents.filter(document => document.siteId === id));
}

export function DocumentsScreen({ navigation, route }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  const isAdmin = useCurrentUser().role === 'admin';
  const siteName = useSites().data?.find(site => site.id === siteId)?.name;
  const documentsQuery = useDocuments();
  const savedPaths = new Set(useSavedDocumentPaths().data);
  useRefetchOnFocus(documentKeys.list);
  useRefetchOnFocus(savedDocumentKey);
  const [filter, setFilter] = useState(NO_FILTER);

  const visibleDocuments = documentsQuery.data ?? [];
  const documents = siteId ? selectSiteDocuments(visibleDocuments, siteId) : visibleDocuments;
  const matchingDocuments = documents.filter(
    ({ title, category, siteName: documentSiteName }) =>
      (!filter.category || category === filter.category) &&
      matchesSearch(filter.search, title, describeCategory(t, category).label, documentSiteName ?? ''),
  );
  const categories = listCategoryChoices(
    t,
    documents.map(document => document.category),
  );

  return (
    <Screen
      title={t('documents.title')}
      subtitle={siteName}
      dataUpdatedAt={documentsQuery.dataUpdatedAt}
      footer={
        isAdmin && (
          <SubmitButton
            icon="upload"
            label={t('documents.upload.title')}
            onPress={() =>
              navigation.navigate('UploadDocument', { siteId, category: filter.category || undefined })
            }
          />
        )
      }
    >
      <QueryList
        query={documentsQuery}
        items={matchingDocuments}
        renderItem={document => (
          <DocumentCard document={document} isSaved={savedPaths.has(getDocumentPath(document))} />
        )}
        skeletonHeights={[92, 92, 92, 92]}
        header={
          documents.length > 0 && (
            <>
              <SearchField
                label={t('documents.search')}
                value={filter.search}
                onChange={search => setFilter({ ...filter, search })}
              />
              <CategoryChips
                options={[{ value: '', label: t('documents.allCategories') }, ...categories]}
                value={filter.category}
                onChange={category => setFilter({ ...filter, category })}
              />
            </>
          )
        }
        emptyState={
          documents.length > 0 ? (
            <NoMatchState onClear={() => setFilter(NO_FILTER)} />
          ) : (
            <EmptyState
              icon="folder-open"
              title={t('documents.empty.title')}
              description={t(isAdmin ? 'documents.empty.admin' : 'documents.empty.operator')}
            />
          )
        }
      />
    </Screen>
  );
}
