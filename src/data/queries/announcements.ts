import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { messageKeys } from './messages';

export function usePublishAnnouncement(): UseMutationResult<
  Schemas['AnnouncementResponse'],
  Error,
  Schemas['AnnouncementCreate']
> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: body => getData(api.POST('/announcements', { body })),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: messageKeys.all });
    },
  });
}
