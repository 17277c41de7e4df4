import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GatewayStatus } from '../../../data/queries/gateway';
import { useIsOnline } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { CodeBlock } from './CodeBlock';

interface LoggerSetupProps {
  siteId: string;
  status: GatewayStatus;
  onRequestUnbind: () => void;
}

export function LoggerSetup({ siteId, status, onRequestUnbind }: LoggerSetupProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const { logger, hj212Port } = status;
  const lastFrameText = logger?.lastFrameAt
    ? t('gateway.logger.lastFrame', { age: formatAge(t, logger.lastFrameAt, now) })
    : t('gateway.logger.noFrame');
  return (
    <>
      {hj212Port === null && <Notice tone="warning" message={t('gateway.logger.notListening')} />}
      <TitledCard
        icon="developer-board"
        tone={logger ? 'primary' : 'neutral'}
        title={t(logger ? 'gateway.logger.isBound' : 'gateway.logger.isUnbound')}
        subtitle={logger ? lastFrameText : t('gateway.logger.bindHint')}
      >
        {logger && <CodeBlock label={t('gateway.logger.mn')} text={logger.mn} />}
        {hj212Port !== null && <CodeBlock label={t('gateway.logger.port')} text={String(hj212Port)} />}
        <Text size="small" color="text3">
          {t('gateway.logger.setupHint')}
        </Text>
        <SubmitButton
          size="regular"
          variant={logger ? 'tinted' : 'solid'}
          label={t(logger ? 'gateway.logger.change' : 'gateway.logger.bind')}
          onPress={() => navigation.push('LoggerBinding', { siteId, mn: logger?.mn })}
        />
        {logger && (
          <Button
            variant="text"
            label={t('gateway.logger.unbind.open')}
            disabled={!isOnline}
            onPress={onRequestUnbind}
          />
        )}
      </TitledCard>
    </>
  );
}
