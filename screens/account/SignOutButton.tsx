import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../hooks/account/useSession';
import { useClaimDraft } from '../../hooks/claims/useClaimDraft';
import { useWaitingCount } from '../../hooks/claims/useClaimQueue';
import { useLimits } from '../../hooks/programme/useProgramme';

/** Asks first, and warns of the claims that would stay unsent or be discarded. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { claimWindowDays } = useLimits();
  const { signOut } = useSession();
  const count = useWaitingCount();
  const { draft } = useClaimDraft();
  const [isAsking, setIsAsking] = useState(false);
  const warning = [
    ...(count > 0 ? [t('claims.signOut.waiting', { count }), t('claims.signOut.kept', { days: claimWindowDays })] : []),
    ...(draft ? [t('claims.signOut.draft')] : []),
  ].join(' ');
  return (
    <>
      <Button variant="danger" icon="logout" label={t('claims.signOut.action')} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('claims.signOut.title')}
        message={warning || undefined}
        confirm={{ label: t(warning ? 'claims.signOut.anyway' : 'claims.signOut.action'), variant: 'danger', onPress: signOut }}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
