import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** The same for every guest, whether or not any promo is hidden from them. */
export function JoinInvitation({ onJoin, isJoining }: { onJoin: () => void; isJoining?: boolean }) {
  const { t } = useTranslation();
  const action = { label: t('common.signIn'), onPress: onJoin, isLoading: isJoining };
  return <Banner icon="star-outline" title={t('promos.join.title')} message={t('promos.join.message')} action={action} />;
}
