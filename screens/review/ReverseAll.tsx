import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../contexts/ToastContext';
import { CHEATING_PRESETS } from '../../domain/claims/rejection';
import type { Rejection } from '../../domain/claims/review';
import { useReverseUnseen } from '../../hooks/oversight/useOversight';
import { ReasonSheet, useReasonForm } from './ReasonSheet';

interface ReverseAllProps {
  memberId: string;
  totals: { claims: number; points: number };
}

export function ReverseAll({ memberId, totals }: ReverseAllProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const reversal = useReverseUnseen();
  const form = useReasonForm('not_genuine');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('oversight.reverseAll', { count: totals.claims });

  async function reverse(reason: Rejection) {
    const { ok, data } = await reversal.run({ params: { id: memberId }, body: { ...reason, knownClaims: totals.claims } });
    if (!ok) return;
    toast({ message: t('oversight.reversedAll', { count: data.claims }) });
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="danger" icon="undo" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={label}
          form={form}
          presets={CHEATING_PRESETS}
          labels={{ confirm: t('review.reverseConfirm') }}
          action={reversal}
          onSubmit={reverse}
          onClose={() => setIsOpen(false)}
        >
          <Banner
            tone="neutral"
            title={t('review.reverseTakes', { count: totals.points, taken: totals.points })}
            message={t('review.reverseNote')}
          />
        </ReasonSheet>
      )}
    </>
  );
}
