import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendTestMail } from '../../../data/queries/escalation';
import { useSettings } from '../../../data/queries/settings';
import { ErrorNotice, Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';

export function TestMailCard(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings().data;
  const sendTestMail = useSendTestMail();
  const result = sendTestMail.data;
  return (
    <TitledCard
      icon="forward-to-inbox"
      tone="primary"
      title={t('escalation.rules.title')}
      subtitle={t('escalation.rules.critical')}
    >
      {settings && (
        <Text size="small" color="text2">
          {t('escalation.rules.unacknowledged', { minutes: settings.escalateAfterMin })}
        </Text>
      )}
      <ErrorNotice error={sendTestMail.error} />
      {result?.status === 'sent' && (
        <Notice tone="success" message={t('escalation.test.sent', { recipient: result.recipient })} />
      )}
      {result?.status === 'failed' && (
        <Notice tone="danger" message={t('escalation.test.failed', { error: result.error })} />
      )}
      <SubmitButton
        size="regular"
        icon="send"
        label={t('escalation.test.send')}
        isLoading={sendTestMail.isPending}
        onPress={() => sendTestMail.mutate()}
      />
    </TitledCard>
  );
}
