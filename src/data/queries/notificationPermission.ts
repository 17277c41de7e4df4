import { useQuery } from '@tanstack/react-query';

import type { CoreServices } from '../services';
import { useServices } from '../ServicesContext';

const permissionKey = ['notificationPermission'] as const;

export async function requestNotificationPermission({ adapters, queryClient }: CoreServices): Promise<void> {
  await adapters.localNotifications.requestPermission();
  await queryClient.invalidateQueries({ queryKey: permissionKey });
}

/** Checked again when the app returns from the system settings. */
export function useIsNotificationPermissionDenied(): boolean {
  const { adapters } = useServices();
  const { data: hasPermission } = useQuery({
    queryKey: permissionKey,
    queryFn: () => adapters.localNotifications.hasPermission(),
    staleTime: 0,
    meta: { persist: false },
  });
  return hasPermission === false;
}
