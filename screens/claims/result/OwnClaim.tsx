import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { isApproved, isUndecided } from '../../../domain/claims/claim';
import type { OwnClaim } from '../../../domain/claims/receipt';
import { Verdict } from './Verdict';

// For a claim that was refused because the member had sent that receipt themselves.

const stateOf = ({ status }: OwnClaim) => (isApproved(status) ? 'paid' : isUndecided(status) ? 'waiting' : 'reversed');

export function OwnClaimVerdict({ claim }: { claim: OwnClaim }) {
  const { t } = useTranslation();
  const state = stateOf(claim);
  return (
    <Verdict
      icon={state === 'paid' ? 'done-all' : 'history'}
      tone="info"
      title={t(`claims.own.${state}.title`)}
      message={t(`claims.own.${state}.message`)}
    />
  );
}

export function OwnClaimButton({ claim, onOpen }: { claim: OwnClaim; onOpen: (id: string) => void }) {
  const { t } = useTranslation();
  const label = t(stateOf(claim) === 'paid' ? 'claims.own.viewPoints' : 'claims.own.viewClaim');
  return <Button label={label} onPress={() => onOpen(claim.id)} />;
}
