import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

interface AlarmSelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  setSelectedIds: (selectedIds: string[] | null) => void;
  toggleAlarm: (alarmId: string) => void;
}

/** Android's back button ends selection mode before it leaves the screen. */
export function useAlarmSelection(): AlarmSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );
  const toggleAlarm = (alarmId: string): void =>
    setSelectedIds(
      ids => ids && (ids.includes(alarmId) ? ids.filter(id => id !== alarmId) : [...ids, alarmId]),
    );
  return { selectedIds, setSelectedIds, toggleAlarm };
}
