import { useTranslation } from 'react-i18next';
import { FORMATS } from '../locales/format';
import { currentLanguage } from '../locales/i18n';

/** Dates, times and counts in the current language. */
export function useFormat() {
  useTranslation();
  return FORMATS[currentLanguage()];
}
