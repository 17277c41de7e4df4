import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareDownload, XLSX_MIME_TYPE } from '../../../data/files/useShareDownload';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { COMPACT_SPACING } from '../../theme/tokens';

export function TemplateCard(): ReactNode {
  const { t } = useTranslation();
  const share = useShareDownload();
  const template = {
    serverPath: '/site-imports/template',
    fileName: t('siteImport.template.fileName'),
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <Card style={styles.card}>
      <Row gap={COMPACT_SPACING} align="flex-start">
        <IconTile icon="table-chart" size={44} />
        <Column fill gap={2}>
          <Text weight="600">{t('siteImport.template.title')}</Text>
          <Text size="small" color="text2">
            {t('siteImport.template.description')}
          </Text>
        </Column>
      </Row>
      <ErrorNotice error={share.error} />
      <SubmitButton
        label={t('siteImport.template.share')}
        icon="share"
        variant="tinted"
        size="regular"
        isLoading={share.isPending}
        onPress={() => share.mutate(template)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COMPACT_SPACING },
});
