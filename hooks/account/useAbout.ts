import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { type Policy, publicPagePath } from '../../domain/api/policies';
import { BRAND } from '../../domain/brand/brand';
import { currentLanguage } from '../../locales/i18n';
import { baseUrl } from '../../services/api/baseUrl';

export function useAbout() {
  const { t } = useTranslation();
  const toast = useToast();
  // A phone may have no browser or no mail app.
  const open = (url: string) => void Linking.openURL(url).catch(() => toast({ tone: 'error', message: t('account.about.notOpened') }));
  return {
    openPolicy: (policy: Policy) => open(baseUrl() + publicPagePath(policy, currentLanguage())),
    writeToSupport: () => open(`mailto:${BRAND.support.email}`),
  };
}
