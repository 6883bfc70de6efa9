import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useToast } from '../../contexts/ToastContext';
import type { StaffReceipt } from '../../domain/claims/review';
import { useDecision } from '../../hooks/review/useReviewDesk';
import { ReverseSheet } from './ReverseSheet';
import { useDecisionToast } from './useDecisionToast';
import { withLesson } from './withLesson';

interface ConfirmOrReverseProps {
  claim: StaffReceipt;
  /** Small buttons, for a card in a list of unseen claims, where a reversal is most likely for a forgery. */
  isInList?: boolean;
}

/** What can still be done about an approved claim. */
export function ConfirmOrReverse({ claim, isInList }: ConfirmOrReverseProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const announce = useDecisionToast();
  const confirmation = useDecision('confirm');
  const [isReversing, setIsReversing] = useState(false);
  const size = isInList ? 'small' : 'medium';

  async function confirm() {
    const { ok, data, error } = await confirmation.run({ params: { id: claim.id } });
    if (ok) toast({ message: withLesson(t('review.done.confirmed', { tenant: claim.tenantName }), data.tillExamples) });
    else toast({ message: error.message, tone: 'error' });
  }

  function finish(reversed: StaffReceipt) {
    announce(reversed);
    setIsReversing(false);
  }

  return (
    <Row wrap>
      <Button
        variant="danger"
        size={size}
        icon="undo"
        label={t(claim.isUnseen ? 'review.reverseShort' : 'review.reverse')}
        onPress={() => setIsReversing(true)}
        style={GROWS}
      />
      {claim.isUnseen && (
        <Button
          variant="secondary"
          size={size}
          icon="check"
          label={t('review.confirm')}
          isLoading={confirmation.isPending}
          onPress={confirm}
          style={GROWS}
        />
      )}
      {isReversing && (
        <ReverseSheet claim={claim} preset={isInList ? 'not_genuine' : undefined} onDone={finish} onClose={() => setIsReversing(false)} />
      )}
    </Row>
  );
}

const GROWS = { flexGrow: 1 };
