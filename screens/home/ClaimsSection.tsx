import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/account/useSession';
import { useClaimDraft } from '../../hooks/claims/useClaimDraft';
import { useWaitingCount } from '../../hooks/claims/useClaimQueue';

/** Work that was interrupted: a half-finished claim, and claims that wait to upload. */
export function ClaimsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useClaimDraft();
  const count = useWaitingCount();
  const { isExpired, isSigningIn, signIn } = useSession();
  const open = (screen: 'Scan' | 'Points') => () => navigation.navigate('Tabs', { screen });
  return (
    <>
      {draft && (
        <Banner
          icon="edit-note"
          title={t('claims.home.draftTitle')}
          message={t('claims.home.draftMessage')}
          action={{ label: t('common.continue'), onPress: open('Scan') }}
        />
      )}
      {count > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t('claims.home.waiting', { count })}
          message={t(isExpired ? 'claims.home.signInMessage' : 'claims.home.waitingMessage')}
          action={
            isExpired
              ? { label: t('common.signIn'), onPress: signIn, isLoading: isSigningIn }
              : { label: t('claims.view'), onPress: open('Points') }
          }
        />
      )}
    </>
  );
}
