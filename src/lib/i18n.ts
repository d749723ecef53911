import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';
import { en } from '@/locales/en';
import { hi } from '@/locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'language';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: getLocales()[0].languageCode === 'hi' ? 'hi' : 'en',
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'hi' ? 'hi' : 'en';
}

/** Selects between an English field and its optional Hindi counterpart. */
export function selectTranslation(
  language: Language,
  english: string,
  hindi: string | null | undefined,
): string {
  return language === 'hi' && hindi ? hindi : english;
}

/** Overrides the phone's language, now and at later launches. */
export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const language = await AsyncStorage.getItem(STORAGE_KEY);
  if (language) await i18n.changeLanguage(language);
}
