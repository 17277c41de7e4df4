import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: identifier => api.POST('/auth/code', { body: { identifier }, parseAs: 'text' }),
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, Schemas['VerifyRequest']> {
  const { api, sessionStore } = useServices();
  return useMutation({
    async mutationFn(body) {
      const { token, user } = await getData(api.POST('/auth/verify', { body }));
      await sessionStore.getState().startSession(token, user);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, sessionStore, trackRecorder } = useServices();
  return useMutation({
    async mutationFn() {
      await trackRecorder.stopAndUpload(SIGN_OUT_TIMEOUT_MS);
      // The phone discards its token even when the server cannot be told.
      await api.POST('/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
      await sessionStore.getState().endSession('signedOut');
    },
  });
}
