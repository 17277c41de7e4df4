import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NetworkError } from '../../../data/api/errors';
import { type LocalFile, useLocalFile } from '../../../data/files/useLocalFile';
import { type Document, getDocumentPath, useDocuments } from '../../../data/queries/documents';
import { useCurrentUser, useServices } from '../../../data/ServicesContext';
import { formatFileSize } from '../../../domain/fileSize';
import { EmptyState } from '../../components/EmptyState';
import type { IconButtonProps } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TransferProgress } from '../../components/TransferProgress';
import { getErrorMessage } from '../../i18n/errorMessage';
import { type ScreenProps, useStackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { describeCategory, MIME_ICONS } from './appearance';
import { DocumentContent } from './DocumentContent';
import { DocumentLoader } from './DocumentLoader';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {document => <DocumentViewer key={document.id} document={document} />}
    </DocumentLoader>
  );
}

function DownloadState({ document, file }: { document: Document; file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  if (file.error) {
    const isOffline = file.error instanceof NetworkError;
    return (
      <EmptyState
        icon={isOffline ? 'cloud-off' : 'error-outline'}
        title={t(isOffline ? 'documents.viewer.notSaved' : 'common.loadFailed')}
        description={isOffline ? t('documents.viewer.notSavedDescription') : getErrorMessage(t, file.error)}
        action={{ label: t('common.retry'), onPress: file.retry }}
      />
    );
  }
  return (
    <Column fill justify="center" gap={spacing.lg} style={styles.download}>
      <Row justify="center">
        <IconTile icon={MIME_ICONS[document.mime]} size={80} shape="circle" />
      </Row>
      <TransferProgress
        label={t('documents.viewer.downloading', { size: formatFileSize(document.sizeBytes) })}
        fraction={file.progress}
      />
    </Column>
  );
}

function DocumentViewer({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { fileSharing } = useServices().adapters;
  const { dataUpdatedAt } = useDocuments();
  const path = getDocumentPath(document);
  const file = useLocalFile(path, document.fileUrl);
  const share = useMutation({
    mutationFn: () => fileSharing.shareFile({ path, fileName: document.fileName, mimeType: document.mime }),
  });
  const actions: IconButtonProps[] = [
    {
      icon: 'share',
      label: t('common.share'),
      disabled: !file.uri || share.isPending,
      onPress: () => share.mutate(),
    },
  ];
  if (useCurrentUser().role === 'admin') {
    actions.unshift({
      icon: 'edit',
      label: t('common.edit'),
      onPress: () => navigation.navigate('EditDocument', { documentId: document.id }),
    });
  }
  return (
    <Screen
      title={document.title}
      subtitle={`${describeCategory(t, document.category).label} · ${
        document.siteName ?? t('documents.allSites')
      }`}
      actions={actions}
      dataUpdatedAt={dataUpdatedAt}
      footer={share.error && <ErrorNotice error={share.error} onRetry={() => share.mutate()} />}
    >
      {file.uri ? (
        <DocumentContent document={document} uri={file.uri} onShare={() => share.mutate()} />
      ) : (
        <DownloadState document={document} file={file} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  download: { padding: spacing.xxl },
});
