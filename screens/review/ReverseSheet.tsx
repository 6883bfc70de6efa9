import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { NumberField } from '../../components/form/NumberField';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useScreenSize } from '../../contexts/useScreenSize';
import { type Preset, REVERSE_PRESETS } from '../../domain/claims/rejection';
import type { Reversal, StaffReceipt } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { earningAfterRefund } from '../../domain/points/earning';
import { useDecision } from '../../hooks/review/useReviewDesk';
import { ReasonSheet, useReasonForm } from './ReasonSheet';

interface ReverseSheetProps {
  claim: StaffReceipt;
  preset?: Preset;
  /** In place of the review desk's words. */
  labels?: { note: string; confirm: string };
  onDone: (claim: StaffReceipt) => void;
  onClose: () => void;
}

export function ReverseSheet({ claim: latest, preset: suggested, labels, onDone, onClose }: ReverseSheetProps) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  // As it was on opening: after a lost reply the latest already holds this refund, and a retry would enter it again.
  const [claim, setClaim] = useState(latest);
  const reversal = useDecision('reverse');
  if (reversal.error?.code === 'refunded_meanwhile' && claim !== latest) setClaim(latest);
  const form = useReasonForm(suggested);
  const [chosen, typedRefund] = useWatch({ control: form.control, name: ['preset', 'refundIdr'] });
  const preset = REVERSE_PRESETS.find(known => known === chosen);
  const refundIdr = preset === 'refunded' ? Number(typedRefund) : 0;
  const pointsLeft =
    refundIdr > 0 ? earningAfterRefund({ ...claim, ...claim.terms }, claim.refundedIdr + refundIdr, claim.bonuses).points : 0;
  useOnEdit(form, () => form.getValues('preset') !== 'refunded' && form.getValues('refundIdr') != null && form.setValue('refundIdr', null));

  async function reverse(reason: Reversal) {
    const { ok, data } = await reversal.run({ params: { id: claim.id }, body: { ...reason, knownRefundedIdr: claim.refundedIdr } });
    if (ok) onDone(data);
  }

  return (
    <ReasonSheet
      title={t('review.reverseTitle')}
      form={form}
      presets={REVERSE_PRESETS}
      labels={labels ?? { confirm: t('review.reverseConfirm') }}
      action={reversal}
      onSubmit={reverse}
      onClose={onClose}
    >
      {preset === 'refunded' && (
        <NumberField
          isMoney
          autoFocus={fitsTwoPanes}
          onSubmitEditing={() => void form.handleSubmit(reverse)()}
          control={form.control}
          name="refundIdr"
          label={t('review.refund')}
          hint={t('review.refundHint', { amount: formatRupiah(claim.amountIdr - claim.refundedIdr) })}
        />
      )}
      <Banner
        tone="neutral"
        title={t('review.reverseTakes', { count: claim.points, taken: claim.points - pointsLeft })}
        message={[preset && t(`review.reverseEffect.${preset}`), t('review.reverseNote')].filter(Boolean).join(' ')}
      />
    </ReasonSheet>
  );
}
