import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Document } from '../../../data/queries/documents';
import { useServices } from '../../../data/ServicesContext';
import { formatFileSize } from '../../../domain/fileSize';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { COMPACT_SPACING, spacing } from '../../theme/tokens';
import { describeCategory, getFileTypeLabel, MIME_ICONS } from './appearance';

export function DocumentCard({ document, isSaved }: { document: Document; isSaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useServices().serverClock.getTime();
  const scope = [describeCategory(t, document.category).label, document.siteName ?? t('documents.allSites')];
  const details = [
    getFileTypeLabel(document),
    formatFileSize(document.sizeBytes),
    formatDay(t, document.createdAt, now),
  ];
  return (
    <Card
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      style={styles.card}
    >
      <IconTile icon={MIME_ICONS[document.mime]} size={44} />
      <Column fill gap={2}>
        <Text weight="600" numberOfLines={2}>
          {document.title}
        </Text>
        <Text size="small" color="text2" numberOfLines={1}>
          {scope.join(' · ')}
        </Text>
        <Row wrap gap={spacing.xs} justify="space-between" style={styles.details}>
          <Text size="caption" color="text3">
            {details.join(' · ')}
          </Text>
          {isSaved && <Pill tone="success" icon="offline-pin" label={t('documents.saved')} />}
        </Row>
      </Column>
      <Icon name="chevron-right" color="text3" style={styles.chevron} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: COMPACT_SPACING,
    paddingVertical: COMPACT_SPACING,
  },
  details: { minHeight: 22 },
  chevron: { marginHorizontal: -6 },
});
