import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Document, useDeleteDocument, useUpdateDocument } from '../../../data/queries/documents';
import { useServices } from '../../../data/ServicesContext';
import { formatFileSize } from '../../../domain/fileSize';
import { FormScreen } from '../../components/FormScreen';
import { ListRow, RowGroup } from '../../components/ListRow';
import { formatDay } from '../../i18n/timeFormat';
import type { ScreenProps } from '../../navigation/types';
import { FormDeleteAction } from '../admin/common/FormDeleteAction';
import { useRecordForm } from '../admin/common/useRecordForm';
import { getFileTypeLabel, MIME_ICONS } from './appearance';
import { ALL_SITES, createDocumentSchema, DocumentFields } from './DocumentFields';
import { DocumentLoader } from './DocumentLoader';

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {document => <EditDocumentForm document={document} />}
    </DocumentLoader>
  );
}

function EditDocumentForm({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const now = useServices().serverClock.getTime();
  const updateDocument = useUpdateDocument(document.id);
  const deleteDocument = useDeleteDocument(document.id);
  const form = useRecordForm(createDocumentSchema(t), {
    title: document.title,
    category: document.category,
    siteId: document.siteId ?? ALL_SITES,
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('documents.edit.title')}
        form={form}
        save={(_values, changes) => updateDocument.mutateAsync(changes)}
      >
        <RowGroup>
          <ListRow
            icon={MIME_ICONS[document.mime]}
            title={`${getFileTypeLabel(document)} · ${formatFileSize(document.sizeBytes)}`}
            subtitle={t('documents.edit.uploadedBy', {
              name: document.uploadedByName,
              day: formatDay(t, document.createdAt, now),
            })}
          />
        </RowGroup>
        <DocumentFields document={document} />
        <FormDeleteAction
          label={t('documents.edit.delete')}
          recordName={document.title}
          consequences={[t('documents.edit.deleteConsequence'), t('documents.edit.copiesConsequence')]}
          runAction={() => deleteDocument.mutateAsync()}
          form={form}
          // The viewer is below this screen.
          screenCount={2}
        />
      </FormScreen>
    </FormProvider>
  );
}
