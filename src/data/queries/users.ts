import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas, User } from '../api/types';
import { useServices } from '../ServicesContext';
import { fetchAllPages } from './paging';
import { siteKeys } from './sites';

const userKeys = {
  all: ['users'] as const,
  list: ['users', 'list'] as const,
  detail: (userId: string) => ['users', 'detail', userId] as const,
};

/** All users, the deactivated ones included. Admins only. */
export function useUsers(): UseQueryResult<User[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: userKeys.list,
    queryFn: () => fetchAllPages(query => getData(api.GET('/users', { params: { query } }))),
  });
}

export function useUser(userId: string): UseQueryResult<User> {
  const { api } = useServices();
  return useQuery({
    queryKey: userKeys.detail(userId),
    queryFn: () => getData(api.GET('/users/{user_id}', { params: { path: { user_id: userId } } })),
  });
}

function useUserMutation<Body>(
  mutationFn: (body: Body) => Promise<User>,
): UseMutationResult<User, Error, Body> {
  const { queryClient, sessionStore } = useServices();
  return useMutation({
    mutationFn,
    async onSuccess(user) {
      queryClient.setQueryData(userKeys.detail(user.id), user);
      queryClient.invalidateQueries({ queryKey: userKeys.list });
      // Deactivation removes assignments.
      queryClient.invalidateQueries({ queryKey: siteKeys.all });
      // Takes effect only when admins edit themselves.
      await sessionStore.getState().setUser(user);
    },
  });
}

export function useCreateUser(): UseMutationResult<User, Error, Schemas['UserCreate']> {
  const { api } = useServices();
  return useUserMutation((body: Schemas['UserCreate']) => getData(api.POST('/users', { body })));
}

export function useUpdateUser(): UseMutationResult<User, Error, Schemas['UserUpdate'] & { id: string }> {
  const { api } = useServices();
  return useUserMutation(({ id, ...body }: Schemas['UserUpdate'] & { id: string }) =>
    getData(api.PATCH('/users/{user_id}', { params: { path: { user_id: id } }, body })),
  );
}
