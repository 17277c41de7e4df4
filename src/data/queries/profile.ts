import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import type { CoreServices } from '../services';
import { useServices } from '../ServicesContext';

export const profileKey = ['profile'] as const;

export async function saveAccountPreferences(
  { api, sessionStore }: CoreServices,
  body: Schemas['PreferencesUpdate'],
): Promise<void> {
  const user = await getData(api.PATCH('/me', { body }));
  const { user: currentUser, setUser } = sessionStore.getState();
  if (currentUser?.id === user.id) {
    // Only the saved fields apply, since the responses to concurrent saves can arrive in any order.
    await setUser({ ...currentUser, ...body } as typeof user);
  }
}

export function useSetNotificationsEnabled(): UseMutationResult<void, Error, boolean> {
  const services = useServices();
  return useMutation({
    mutationFn: notificationsEnabled => saveAccountPreferences(services, { notificationsEnabled }),
  });
}
