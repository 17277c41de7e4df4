import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteDetail } from '../../../data/api/types';
import { useRotateGatewayKey } from '../../../data/queries/gateway';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { CodeBlock } from './CodeBlock';
import { useShareSetup } from './useShareSetup';

interface GatewayKeySheetProps {
  site: SiteDetail;
  hasKey: boolean;
  onClose: () => void;
}

/** Confirms, then shows the new key. The key exists only in this component's mutation. */
export function GatewayKeySheet({ site, hasKey, onClose }: GatewayKeySheetProps): ReactNode {
  const { t } = useTranslation();
  const rotateKey = useRotateGatewayKey(site.id);
  const { hasFailed, shareSetup } = useShareSetup(site);

  // Both steps return a ConfirmSheet, so the modal stays mounted: iOS cannot present one while it dismisses another.
  if (rotateKey.data) {
    const { key } = rotateKey.data;
    return (
      <ConfirmSheet
        icon="vpn-key"
        tone="success"
        title={t('gateway.key.created')}
        description={site.name}
        confirmLabel={t('gateway.key.share')}
        cancelLabel={t('gateway.key.saved')}
        isDismissible={false}
        onConfirm={() => shareSetup(key)}
        onClose={onClose}
      >
        <CodeBlock label={t('gateway.key.title')} text={key} />
        <Notice tone="warning" message={t('gateway.key.shownOnce')} />
        {hasFailed && <Notice tone="danger" message={t('gateway.http.shareFailed')} />}
      </ConfirmSheet>
    );
  }
  const action = hasKey ? 'rotate' : 'create';
  return (
    <ConfirmSheet
      icon="vpn-key"
      tone={hasKey ? 'danger' : 'primary'}
      title={t(`gateway.key.${action}.question`)}
      description={site.name}
      confirmLabel={t(`gateway.key.${action}.confirm`)}
      isLoading={rotateKey.isPending}
      needsConnection
      error={rotateKey.error}
      onConfirm={() => rotateKey.mutate()}
      onClose={onClose}
    >
      <Notice tone={hasKey ? 'warning' : 'primary'} message={t(`gateway.key.${action}.consequence`)} />
    </ConfirmSheet>
  );
}
