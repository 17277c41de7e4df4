import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteDetail } from '../../../data/api/types';
import { useSession } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { COMPACT_SPACING } from '../../theme/tokens';
import { CodeBlock } from './CodeBlock';
import { buildExampleRequest, getReportUrl, KEY_PLACEHOLDER } from './exampleRequest';
import { useShareSetup } from './useShareSetup';

interface HttpSetupProps {
  site: SiteDetail;
  hasKey: boolean;
  onRequestKey: () => void;
}

export function HttpSetup({ site, hasKey, onRequestKey }: HttpSetupProps): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useSession(state => state.serverUrl);
  const { hasFailed, shareSetup } = useShareSetup(site);
  return (
    <>
      <TitledCard
        icon="vpn-key"
        tone={hasKey ? 'primary' : 'neutral'}
        title={t('gateway.key.title')}
        subtitle={t(hasKey ? 'gateway.key.isSet' : 'gateway.key.isMissing')}
      >
        <SubmitButton
          size="regular"
          variant={hasKey ? 'tinted' : 'solid'}
          label={t(hasKey ? 'gateway.key.rotate.open' : 'gateway.key.create.open')}
          onPress={onRequestKey}
        />
      </TitledCard>
      <Card>
        <Column gap={COMPACT_SPACING}>
          <CodeBlock label={t('gateway.http.url')} text={getReportUrl(serverUrl)} />
          <CodeBlock
            label={t('gateway.http.example')}
            text={buildExampleRequest(serverUrl, site, KEY_PLACEHOLDER)}
          />
          {site.points.length + site.devices.length === 0 ? (
            <Notice tone="warning" message={t('gateway.http.noCodes')} />
          ) : (
            <Text size="small" color="text3">
              {t('gateway.http.exampleHint')}
            </Text>
          )}
          {hasFailed && <Notice tone="danger" message={t('gateway.http.shareFailed')} />}
          <Button
            icon="share"
            variant="tinted"
            label={t('gateway.http.share')}
            onPress={() => shareSetup(KEY_PLACEHOLDER)}
          />
        </Column>
      </Card>
    </>
  );
}
