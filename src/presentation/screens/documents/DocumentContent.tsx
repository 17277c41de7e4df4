import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { type Document, getDocumentPath } from '../../../data/queries/documents';
import { useServices } from '../../../data/ServicesContext';
import { MEGABYTE } from '../../../domain/fileSize';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { QueryPlaceholder } from '../../components/QueryState';
import { ScrollBody } from '../../components/Screen';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { buildTextPage } from './textPage';

// The whole text passes through the JavaScript thread into one web page.
const MAX_TEXT_SIZE_BYTES = 2 * MEGABYTE;

interface DocumentContentProps {
  document: Document;
  uri: string;
  onShare: () => void;
}

function ShareInsteadState({ title, onShare }: { title: string; onShare: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="open-in-new"
      title={title}
      description={t('documents.viewer.shareInstead')}
      action={{ label: t('documents.viewer.openElsewhere'), onPress: onShare }}
    />
  );
}

function PdfContent({ document, uri, onShare }: DocumentContentProps): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useServices().adapters;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <ShareInsteadState title={t('documents.viewer.pdfFailed')} onShare={onShare} />;
  }
  return (
    <>
      <PdfView
        uri={uri}
        label={document.title}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setHasFailed(true)}
      />
      {position && (
        <View style={styles.pagePosition}>
          <Pill tone="neutral" label={t('documents.viewer.page', position)} />
        </View>
      )}
    </>
  );
}

function TextContent({ document }: { document: Document }): ReactNode {
  const theme = useTheme();
  const { fileStorage, HtmlView } = useServices().adapters;
  const textQuery = useQuery({
    queryKey: ['documentText', document.id],
    queryFn: () => fileStorage.readText(getDocumentPath(document)),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  // Android's web view applies the system font scale by itself.
  const fontScale = Platform.OS === 'ios' ? PixelRatio.getFontScale() : 1;
  const html = useMemo(
    () => (textQuery.data === undefined ? null : buildTextPage(textQuery.data, theme, fontScale)),
    [textQuery.data, theme, fontScale],
  );
  return html ? (
    <HtmlView html={html} label={document.title} />
  ) : (
    <ScrollBody>
      <QueryPlaceholder query={textQuery} skeletonHeights={[420]} />
    </ScrollBody>
  );
}

/** Shows a document whose file is on the phone. */
export function DocumentContent({ document, uri, onShare }: DocumentContentProps): ReactNode {
  const { t } = useTranslation();
  switch (document.mime) {
    case 'application/pdf':
      return <PdfContent document={document} uri={uri} onShare={onShare} />;
    case 'text/plain':
      return document.sizeBytes > MAX_TEXT_SIZE_BYTES ? (
        <ShareInsteadState title={t('documents.viewer.textTooLong')} onShare={onShare} />
      ) : (
        <TextContent document={document} />
      );
    default:
      return <ZoomableImage uri={uri} label={document.title} />;
  }
}

const styles = StyleSheet.create({
  pagePosition: { alignSelf: 'center', bottom: spacing.md, pointerEvents: 'none', position: 'absolute' },
});
