import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnbindLogger } from '../../../data/queries/gateway';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';

interface UnbindLoggerSheetProps {
  siteId: string;
  siteName?: string;
  onClose: () => void;
}

export function UnbindLoggerSheet({ siteId, siteName, onClose }: UnbindLoggerSheetProps): ReactNode {
  const { t } = useTranslation();
  const unbindLogger = useUnbindLogger(siteId);
  return (
    <ConfirmSheet
      icon="link-off"
      tone="danger"
      title={t('gateway.logger.unbind.question')}
      description={siteName}
      confirmLabel={t('gateway.logger.unbind.confirm')}
      needsConnection
      isLoading={unbindLogger.isPending}
      error={unbindLogger.error}
      onConfirm={() => unbindLogger.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('gateway.logger.unbind.consequence')} />
    </ConfirmSheet>
  );
}
