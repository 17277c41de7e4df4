import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { PlatformAdapters, Unsubscribe } from '../../domain/platform';
import type { User } from '../api/types';

export type SessionEndReason = 'signedOut' | 'expired';

export interface SessionState {
  serverUrl: string;
  token: string | null;
  user: User | null;
  endReason: SessionEndReason | null;
  restoreSession(): Promise<void>;
  startSession(token: string, user: User): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  setUser(user: User): Promise<void>;
  setServerUrl(serverUrl: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const SERVER_URL_KEY = 'serverUrl';
const USER_KEY = 'user';

export function createSessionStore(
  { tokenStorage, keyValueStorage }: PlatformAdapters,
  defaultServerUrl: string,
): SessionStore {
  return createStore<SessionState>((set, get) => ({
    serverUrl: defaultServerUrl,
    token: null,
    user: null,
    endReason: null,

    async restoreSession() {
      set({ serverUrl: (await keyValueStorage.getItem(SERVER_URL_KEY)) ?? defaultServerUrl });
      // The iOS keychain outlives an uninstall, so a token counts only beside its user record.
      const userJson = await keyValueStorage.getItem(USER_KEY);
      const token = userJson && (await tokenStorage.getToken());
      if (userJson && token) {
        set({ token, user: JSON.parse(userJson) });
      }
    },

    async startSession(token, user) {
      // An interruption must not leave the new token beside an earlier user's record.
      await keyValueStorage.removeItem(USER_KEY);
      await tokenStorage.setToken(token);
      // Stored with the token, so that a later build's default server never receives it.
      await keyValueStorage.setItem(SERVER_URL_KEY, get().serverUrl);
      await keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
      set({ token, user, endReason: null });
    },

    async endSession(endReason) {
      set({ token: null, user: null, endReason });
      // Either removal is enough to keep the session from being restored.
      await Promise.all([keyValueStorage.removeItem(USER_KEY), tokenStorage.removeToken()]).catch(
        console.error,
      );
    },

    async setUser(user) {
      const currentUser = get().user;
      if (currentUser?.id === user.id && replaceEqualDeep(currentUser, user) !== currentUser) {
        set({ user });
        await keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
      }
    },

    async setServerUrl(serverUrl) {
      await keyValueStorage.setItem(SERVER_URL_KEY, serverUrl);
      set({ serverUrl });
    },
  }));
}

/** Calls `start` for each session, and the function that it returns when that session ends. */
export function runDuringSessions(sessionStore: SessionStore, start: () => Unsubscribe): Unsubscribe {
  let stop = sessionStore.getState().token ? start() : undefined;
  const unsubscribe = sessionStore.subscribe(({ token }, previousState) => {
    if (token !== previousState.token) {
      stop?.();
      stop = token ? start() : undefined;
    }
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}
