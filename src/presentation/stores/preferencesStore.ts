import { Appearance } from 'react-native';
import { create } from 'zustand';

import type { Language } from '../../data/api/types';
import type { PlatformAdapters, Unsubscribe } from '../../domain/platform';
import { i18n } from '../i18n';

export type ThemeMode = 'system' | 'light' | 'dark';

/** The preferences of this phone. They apply before sign-in too. */
export interface Preferences {
  language: Language;
  themeMode: ThemeMode;
}

const STORAGE_KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({ language: 'zh', themeMode: 'system' }));

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export function getLanguage(): Language {
  return usePreferences.getState().language;
}

/** Makes native controls, such as the picker's dialog, follow the chosen theme. */
function applyNativeTheme({ themeMode }: Preferences): void {
  Appearance.setColorScheme?.(themeMode === 'system' ? 'unspecified' : themeMode);
}

/** Loads the stored preferences, then stores and applies each change until the result is called. */
export async function startPreferences({
  deviceInfo,
  keyValueStorage,
}: PlatformAdapters): Promise<Unsubscribe> {
  // Unreadable preferences fall back to the defaults instead of blocking start-up.
  const storedPreferences = await keyValueStorage
    .getItem(STORAGE_KEY)
    .then(json => JSON.parse(json ?? '{}'))
    .catch(console.error);
  updatePreferences({
    language: deviceInfo.getLanguageTag().startsWith('zh') ? 'zh' : 'en',
    themeMode: 'system',
    ...storedPreferences,
  });
  await i18n.changeLanguage(getLanguage());
  applyNativeTheme(usePreferences.getState());
  return usePreferences.subscribe(preferences => {
    applyNativeTheme(preferences);
    i18n.changeLanguage(preferences.language);
    keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(preferences)).catch(console.error);
  });
}
