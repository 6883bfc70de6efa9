import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession, useSignInError } from '../../hooks/account/useSession';

export function SignInFailure() {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const { error, dismiss } = useSignInError();
  if (!error) return null;
  return (
    <ConfirmDialog
      isOpen
      title={t('common.signIn')}
      message={error}
      confirm={{ label: t('common.retry'), onPress: signIn }}
      onClose={dismiss}
    />
  );
}
