import { answerDueAt, isApproved, isUndecided } from '../../../domain/claims/claim';
import { doubtsFor } from '../../../domain/claims/correction';
import { isRoutine } from '../../../domain/claims/reading';
import type { ReceiptStep } from '../../../domain/claims/receipt';
import type { Language } from '../../../domain/common/language';
import { REJECT_WORDS, withTyped } from '../../../locales/server/rejections';
import type { Context } from '../../platform/context/Context';
import type { NamedReceipt } from './queries';
import { type ReceiptRow, versionOf } from './tables';

function timelineOf(receipt: ReceiptRow) {
  const { status, createdAt, sentToReviewAt, earlierVersions, correctedFrom, decidedAt, decidedBy, rejectCode, reversedAt } = receipt;
  const approval = decidedBy ? 'approved' : 'auto_approved';
  const decision = reversedAt ? approval : rejectCode === 'withdrawn' ? rejectCode : status;
  const steps: [ReceiptStep, Date | null][] = [
    ['submitted', createdAt],
    ['in_review', sentToReviewAt],
    ...earlierVersions.map(({ replacedAt }): [ReceiptStep, Date] => ['amended', new Date(replacedAt)]),
    ['corrected', correctedFrom && decidedAt],
    [decision as ReceiptStep, isUndecided(status) ? null : (decidedAt ?? createdAt)],
    ['reversed', reversedAt],
  ];
  return steps.flatMap(([step, at]) => (at ? [{ step, at }] : []));
}

/** What only staff may see is left to the answer's schema to drop. */
export function presentReceipt(ctx: Context, { receipt, ...names }: NamedReceipt, language: Language) {
  const isInReview = receipt.status === 'in_review';
  const correctionsLeft = isInReview ? Math.max(0, ctx.programme.correctionsPerClaim - receipt.earlierVersions.length) : 0;
  const hasEarned = isApproved(receipt.status);
  return {
    ...receipt,
    ...names,
    rejectReason: withTyped(receipt.rejectCode && REJECT_WORDS[language](receipt)[receipt.rejectCode], receipt.rejectReason) || null,
    points: hasEarned ? receipt.points - receipt.refundedPoints : 0,
    refundedIdr: hasEarned ? receipt.refundedIdr : 0,
    version: versionOf(receipt),
    isRoutineCheck: isInReview && receipt.reviewReasons.some(isRoutine),
    doubts: isInReview ? doubtsFor(receipt.reviewReasons) : [],
    offer: correctionsLeft > 0 ? receipt.offer : null,
    correctionsLeft,
    newBalance: hasEarned ? receipt.newBalance : null,
    tierGained: hasEarned ? receipt.tierGained : null,
    answerDueAt: isInReview ? answerDueAt(receipt.createdAt, receipt) : null,
    timeline: timelineOf(receipt),
  };
}
