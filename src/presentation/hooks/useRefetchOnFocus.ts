import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../data/ServicesContext';

/** Screens stay mounted in their stack, so returning to one must refetch its stale queries. */
export function useRefetchOnFocus(queryKey: readonly string[]): void {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
