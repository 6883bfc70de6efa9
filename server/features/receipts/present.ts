import { answerDueAt, isApproved, isUndecided } from '../../../domain/claims/claim';
import { isRoutine } from '../../../domain/claims/reading';
import type { ReceiptStep } from '../../../domain/claims/receipt';
import type { Language } from '../../../domain/common/language';
import { REJECT_WORDS, withTyped } from '../../../locales/server/rejections';
import type { NamedReceipt } from './queries';
import type { ReceiptRow } from './tables';

function timelineOf({ status, createdAt, sentToReviewAt, correctedFrom, decidedAt, decidedBy, reversedAt }: ReceiptRow) {
  const approval = decidedBy ? 'approved' : 'auto_approved';
  const decision = reversedAt ? approval : status;
  const steps: [ReceiptStep, Date | null][] = [
    ['submitted', createdAt],
    ['in_review', sentToReviewAt],
    ['corrected', correctedFrom && decidedAt],
    [decision as ReceiptStep, isUndecided(status) ? null : (decidedAt ?? createdAt)],
    ['reversed', reversedAt],
  ];
  return steps.flatMap(([step, at]) => (at ? [{ step, at }] : []));
}

/** What only staff may see is left to the answer's schema to drop. */
export function presentReceipt({ receipt, ...names }: NamedReceipt, language: Language) {
  const hasEarned = isApproved(receipt.status);
  return {
    ...receipt,
    ...names,
    rejectReason: withTyped(receipt.rejectCode && REJECT_WORDS[language](receipt)[receipt.rejectCode], receipt.rejectReason) || null,
    points: hasEarned ? receipt.points - receipt.refundedPoints : 0,
    refundedIdr: hasEarned ? receipt.refundedIdr : 0,
    isRoutineCheck: receipt.status === 'in_review' && receipt.reviewReasons.some(isRoutine),
    newBalance: hasEarned ? receipt.newBalance : null,
    tierGained: hasEarned ? receipt.tierGained : null,
    answerDueAt: receipt.status === 'in_review' ? answerDueAt(receipt.createdAt, receipt) : null,
    timeline: timelineOf(receipt),
  };
}
