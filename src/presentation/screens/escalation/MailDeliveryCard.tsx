import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailDelivery } from '../../../data/queries/escalation';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { formatTime } from '../../i18n/timeFormat';

const APPEARANCE_BY_STATUS = {
  sent: { icon: 'mark-email-read', tone: 'success' },
  retrying: { icon: 'schedule-send', tone: 'warning' },
  failed: { icon: 'cancel-schedule-send', tone: 'danger' },
} as const;

export function MailDeliveryCard({ delivery, now }: { delivery: MailDelivery; now: number }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_STATUS[delivery.status];
  const isAlarmMail = delivery.kind === 'alarm';
  const facts = [
    isAlarmMail ? t('escalation.alarmCount', { count: delivery.alarmCount }) : t('escalation.test.name'),
    formatTime(t, delivery.attemptedAt, now),
    delivery.attemptCount > 1 && t('escalation.attemptCount', { count: delivery.attemptCount }),
  ];
  return (
    <TitledCard
      icon={icon}
      tone={tone}
      title={delivery.userName}
      subtitle={delivery.recipient}
      trailing={<Pill tone={tone} label={t(`escalation.statuses.${delivery.status}`)} />}
    >
      <Text size="small" color="text2">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {delivery.error !== null && (
        <Text selectable size="small" color={delivery.status === 'sent' ? 'text3' : tone}>
          {t(delivery.status === 'sent' ? 'escalation.earlierError' : 'escalation.error', {
            error: delivery.error,
          })}
        </Text>
      )}
      {isAlarmMail && delivery.status === 'failed' && (
        <Text size="small" color="text3">
          {t('escalation.noLongerNeeded')}
        </Text>
      )}
    </TitledCard>
  );
}
