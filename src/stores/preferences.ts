/** Choices that belong to this device, not to the account. */
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import type { ColorScheme } from '@/src/core/theme/tokens';
import type { KeyValueStorage } from '@/src/services/storage/types';
import { wrapStorageErrors } from '@/src/sync/errors';

export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
}

const STORAGE_KEY = 'v1/preferences';
const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

async function applyPreferences(preferences: Preferences): Promise<void> {
  const systemLanguage = getLocales()[0].languageCode === 'pl' ? 'pl' : 'en';
  usePreferences.setState(preferences);
  await i18n.changeLanguage(
    preferences.language === 'system' ? systemLanguage : preferences.language,
  );
}

/** Uses the defaults when storage fails; the session reports that failure to the user. */
export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const [storedText] = await storage.read([STORAGE_KEY]).catch(() => []);
  await applyPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(storedText ?? '{}') });
}

export async function savePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...usePreferences.getState(), ...changes };
  await wrapStorageErrors(() => storage.write([[STORAGE_KEY, JSON.stringify(preferences)]]));
  await applyPreferences(preferences);
}
