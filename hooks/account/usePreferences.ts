import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { membersApi } from '../../domain/api/members';
import type { Language } from '../../domain/common/language';
import { currentLanguage } from '../../locales/i18n';
import { callApi } from '../../services/api/callApi';
import { renewAfter } from '../../services/cache/changes';
import { preferences, setPreferences } from '../../services/preferences';
import { log } from '../../utils/log';
import type { ThemeMode } from '../../utils/theme';
import { useMemberResource } from './useMember';

export function usePreferences() {
  useTranslation();
  return {
    language: currentLanguage(),
    setLanguage: (language: Language) => setPreferences({ language }),
    themeMode: useStore(preferences, state => state.themeMode),
    setThemeMode: (themeMode: ThemeMode) => setPreferences({ themeMode }),
  };
}

/** Tells the server the chosen mall and language, which decide what is announced to the member and in which words. */
export function usePreferenceSync(): void {
  const { language } = usePreferences();
  const mallId = useStore(preferences, state => state.mallId);
  const { data: member, error } = useMemberResource();
  const isDue = member !== undefined && !error && (member.language !== language || member.mallId !== mallId);
  useEffect(() => {
    if (!isDue) return;
    callApi(membersApi.update, { body: { language, mallId } })
      .catch(failure => log.info('Preferences were not sent', failure))
      .then(() => renewAfter('profile'));
  }, [isDue, language, mallId]);
}
