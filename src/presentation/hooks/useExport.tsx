import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type SharedDownload, useShareDownload } from '../../data/files/useShareDownload';
import { useIsOnline } from '../../data/ServicesContext';
import type { IconButtonProps } from '../components/IconButton';
import { ErrorNotice, Notice } from '../components/Notice';
import { Text } from '../components/Text';

interface Export {
  action: IconButtonProps;
  /** For the screen's footer: the progress, the failure, or why the action is disabled. */
  notice: ReactNode;
}

/** A header action that downloads and shares a file. It is disabled while `download` is undefined. */
export function useExport(label: string, download: SharedDownload | undefined): Export {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareDownload();
  const startExport = (): void => download && share.mutate(download);

  let notice: ReactNode = null;
  if (share.isPending) {
    notice = <Notice tone="primary" icon="hourglass-top" message={t('reports.export.preparing')} />;
  } else if (download && !isOnline) {
    notice = (
      <Text size="small" color="text3" align="center">
        {t('reports.export.needsConnection')}
      </Text>
    );
  } else if (share.error && share.variables.serverPath === download?.serverPath) {
    notice = <ErrorNotice error={share.error} onRetry={startExport} />;
  }
  const disabled = !download || !isOnline || share.isPending;
  return { action: { icon: 'ios-share', label, disabled, onPress: startExport }, notice };
}
