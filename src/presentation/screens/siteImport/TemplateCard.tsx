import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDownload, XLSX_MIME_TYPE } from '../../../data/files/useShareDownload';
import { ErrorNotice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { TitledCard } from '../../components/TitledCard';

export function TemplateCard(): ReactNode {
  const { t } = useTranslation();
  const share = useShareDownload();
  const template = {
    serverPath: '/site-imports/template',
    fileName: t('siteImport.template.fileName'),
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <TitledCard
      icon="table-chart"
      title={t('siteImport.template.title')}
      subtitle={t('siteImport.template.description')}
    >
      <ErrorNotice error={share.error} />
      <SubmitButton
        label={t('siteImport.template.share')}
        icon="share"
        variant="tinted"
        size="regular"
        isLoading={share.isPending}
        onPress={() => share.mutate(template)}
      />
    </TitledCard>
  );
}
