import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../hooks/account/useSession';
import { useWaitingCount } from '../../hooks/claims/useClaimQueue';
import { useLimits } from '../../hooks/programme/useProgramme';

/** Asks first, and warns of the claims that would stay unsent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { claimWindowDays } = useLimits();
  const { signOut } = useSession();
  const count = useWaitingCount();
  const [isAsking, setIsAsking] = useState(false);
  const warning = `${t('claims.signOut.waiting', { count })} ${t('claims.signOut.kept', { days: claimWindowDays })}`;
  return (
    <>
      <Button variant="danger" icon="logout" label={t('claims.signOut.action')} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('claims.signOut.title')}
        message={count > 0 ? warning : undefined}
        confirm={{ label: t(count > 0 ? 'claims.signOut.anyway' : 'claims.signOut.action'), variant: 'danger', onPress: signOut }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
