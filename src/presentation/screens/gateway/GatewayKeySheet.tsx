import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteDetail } from '../../../data/api/types';
import { useRotateGatewayKey } from '../../../data/queries/gateway';
import { useIsOnline } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ConfirmSheet, Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { CodeBlock } from './CodeBlock';
import { ShareSetupButton } from './ShareSetupButton';

interface GatewayKeySheetProps {
  site: SiteDetail;
  hasKey: boolean;
  onClose: () => void;
}

/** Confirms, then shows the new key. The key exists only in this component's mutation. */
export function GatewayKeySheet({ site, hasKey, onClose }: GatewayKeySheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rotateKey = useRotateGatewayKey(site.id);

  if (rotateKey.data) {
    return (
      <Sheet
        icon="vpn-key"
        tone="success"
        title={t('gateway.key.created')}
        description={site.name}
        isDismissible={false}
        onClose={onClose}
      >
        <CodeBlock label={t('gateway.key.title')} text={rotateKey.data.key} />
        <Notice tone="warning" message={t('gateway.key.shownOnce')} />
        <Column gap={spacing.sm}>
          <ShareSetupButton site={site} gatewayKey={rotateKey.data.key} />
          <Button size="large" label={t('gateway.key.saved')} onPress={onClose} />
        </Column>
      </Sheet>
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
      isConfirmDisabled={!isOnline}
      error={rotateKey.error}
      onConfirm={() => rotateKey.mutate()}
      onClose={onClose}
    >
      <Notice tone={hasKey ? 'warning' : 'primary'} message={t(`gateway.key.${action}.consequence`)} />
    </ConfirmSheet>
  );
}
