import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../contexts/ToastContext';

/** Hands a link to another app. A phone may have no browser, mail app or dialler, and then says so. */
export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url: string) => void Linking.openURL(url).catch(() => toast({ tone: 'error', message: t('account.about.notOpened') }));
}
