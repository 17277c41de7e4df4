import { QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from '../domain/platform';
import { getData } from './api/client';
import { profileKey, saveAccountPreferences } from './queries/profile';
import { refreshQueries } from './queryClient';
import type { Services } from './services';

/** Keeps the signed-in user's profile current, and the account's language, which mail uses. */
export function startAccountSync(services: Services): Unsubscribe {
  const { api, getLanguage, queryClient, sessionStore } = services;
  // Each language is saved once, so that two phones with different languages do not keep alternating it.
  let savedLanguage: string | undefined;

  /** The phone's language wins over the account's: the user has just read the sign-in screen in it. */
  async function saveLanguageOnce(accountLanguage: string): Promise<void> {
    const language = getLanguage();
    if (language !== savedLanguage && language !== accountLanguage) {
      await saveAccountPreferences(services, { language });
    }
    savedLanguage = language;
  }

  async function syncAccount(): Promise<null> {
    const previousUser = sessionStore.getState().user;
    const user = await getData(api.GET('/me'));
    const currentUser = sessionStore.getState().user;
    if (currentUser?.id !== user.id) {
      return null;
    }
    // A preference that was saved during the request is newer than the response.
    const { language, notificationsEnabled, pushToken } = currentUser === previousUser ? user : currentUser;
    await sessionStore.getState().setUser({ ...user, language, notificationsEnabled, pushToken });
    if (currentUser.role !== user.role) {
      queryClient.removeQueries({ type: 'inactive' });
    }
    await saveLanguageOnce(language);
    return null;
  }

  // As an active query it runs again on every resync, poll, language change and return to the foreground.
  const observer = new QueryObserver(queryClient, {
    queryKey: profileKey,
    queryFn: syncAccount,
    meta: { persist: false },
  });
  return observer.subscribe(() => undefined);
}

/** Reloads the text that the server renders. */
export function applyLanguageChange({ queryClient, realtime }: Services): void {
  realtime.updateSubscription();
  refreshQueries(queryClient);
}
