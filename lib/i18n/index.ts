import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '@/lib/stores/preferences';
import en from '@/locales/en';
import ko from '@/locales/ko';

export type Language = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export function getLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

/** Looks up a server-defined code in the `group` object of every feature's translations. */
export function findTranslation(group: 'errors' | 'auditActions', code: string): string | undefined {
  const keys = Object.keys(ko).map((feature) => `${feature}.${group}.${code}`);
  return keys.map((key) => i18next.getResource(getLanguage(), 'translation', key)).find(Boolean);
}

void i18next.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: getLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(() => {
  if (i18next.language !== getLanguage()) void i18next.changeLanguage(getLanguage());
});

export const i18n = i18next;
