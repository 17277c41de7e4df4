import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { useAcknowledgeAlarm } from '../../../data/queries/alarms';
import { useIsOnline } from '../../../data/ServicesContext';

interface AlarmAction {
  buttonProps: { label: string; disabled: boolean; isLoading: boolean; onPress: () => void };
  error: Error | null;
}

/** The next step for an open alarm: Acknowledge, then Close with note. */
export function useAlarmAction(alarm: Alarm, onRequestClose: (alarm: Alarm) => void): AlarmAction {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acknowledge = useAcknowledgeAlarm(alarm.id);
  const isAcknowledged = alarm.status === 'acknowledged' || acknowledge.isSuccess;
  return {
    buttonProps: {
      label: t(isAcknowledged ? 'alarms.closeWithNote' : 'alarms.acknowledge'),
      disabled: !isOnline,
      isLoading: acknowledge.isPending,
      onPress: isAcknowledged ? () => onRequestClose(alarm) : () => acknowledge.mutate(),
    },
    error: acknowledge.error,
  };
}
