import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkAcknowledgment } from '../../../data/queries/alarms';
import { useCurrentUser } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeAcknowledgment, describeClosure, getAlarmTitle } from './appearance';

export function countSkippedAlarms(result: BulkAcknowledgment): number {
  return result.alreadyHandled.length + result.unavailableCount;
}

/** Says what happened to each selected alarm that a bulk acknowledgment left unchanged. */
export function SkippedAlarmsSheet({
  result,
  onClose,
}: {
  result: BulkAcknowledgment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Sheet
      icon="done-all"
      title={t('alarms.bulk.acknowledged', { count: result.acknowledgedCount })}
      description={t('alarms.bulk.skipped', { count: countSkippedAlarms(result) })}
      onClose={onClose}
    >
      {result.alreadyHandled.map(alarm => (
        <Column key={alarm.id}>
          <Text weight="500">{`${getAlarmTitle(t, alarm)} · ${alarm.siteName}`}</Text>
          <Text size="small" color="text2">
            {alarm.status === 'closed'
              ? describeClosure(t, alarm, user.id)
              : describeAcknowledgment(t, alarm, user.id)}
          </Text>
        </Column>
      ))}
      {result.unavailableCount > 0 && (
        <Notice tone="neutral" message={t('alarms.bulk.unavailable', { count: result.unavailableCount })} />
      )}
      <Button size="large" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
