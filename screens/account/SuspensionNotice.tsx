import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/account/useSession';

/** Nothing, unless the member is suspended. */
export function SuspensionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suspension = useSession().member?.suspension;
  if (!suspension) return null;
  return (
    <Banner
      tone="error"
      icon="block"
      title={t('account.suspended.title')}
      message={[suspension.reason, t('account.suspended.message')].filter(Boolean).join('\n')}
      action={{ label: t('account.suspended.write'), onPress: () => navigation.navigate('NewTicket', { topic: 'technical' }) }}
    />
  );
}
