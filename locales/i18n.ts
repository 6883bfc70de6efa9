import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/common/language';
import { en } from './en';
import { FORMATS } from './format';
import { id } from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Older Android versions call Indonesian `in`. */
export const deviceLanguage = (): Language => (['id', 'in'].includes(getLocales()[0]?.languageCode ?? '') ? 'id' : 'en');

export const i18n = createInstance();

export const currentLanguage = (): Language => (i18n.language === 'id' ? 'id' : 'en');

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
for (const [name, format] of Object.entries({ number: 'count', decimal: 'decimal', days: 'days', months: 'months' } as const)) {
  i18n.services.formatter?.add(name, (value: number) => FORMATS[currentLanguage()][format](value));
}
