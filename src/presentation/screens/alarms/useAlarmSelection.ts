import { useState } from 'react';

import { useBackHandler } from '../../hooks/useBackHandler';

interface AlarmSelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (selectedIds: string[] | null) => void;
  toggleAlarm: (alarmId: string) => void;
}

/** Android's back button ends selection mode before it leaves the screen. */
export function useAlarmSelection(): AlarmSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  useBackHandler(selectedIds !== null, () => setSelectedIds(null));
  const toggleAlarm = (alarmId: string): void =>
    setSelectedIds(
      ids => ids && (ids.includes(alarmId) ? ids.filter(id => id !== alarmId) : [...ids, alarmId]),
    );
  return { selectedIds, setSelectedIds, toggleAlarm };
}
