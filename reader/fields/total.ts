import { legibilityOf, type TextLine } from '../lines';
import { best, sum } from '../statistics';
import { COIN_ROUNDING, type Derived, followsFromAbove, itemsSum, paidLessChange, tenderTriples } from './arithmetic';
import { ADJUSTMENT_KINDS, type Figure, isPaymentOrChange, isTotal, SMALLEST_TOTAL } from './figures';
import type { ParsedField } from './parsedField';
import { distance } from './spelling';

export interface ParsedTotal extends ParsedField<number> {
  /** The paper shows this to be the amount payable, and no smaller amount has nearly as good a case. */
  isPayable: boolean;
}

/** How much each kind of label says that its amount is the one payable. */
const LABEL_WEIGHT: Partial<Record<Figure['kind'], number>> = { grandTotal: 4, total: 3, sum: 2.5, cashless: 1.5, subtotal: 1, cash: 0.5 };
const WEIGHT = {
  paidLessChange: 3,
  paidExactly: 1.5,
  unprinted: 1.9,
  repair: 1,
  triple: 2,
  adjusted: 2,
  items: 1.5,
  repeated: 0.3,
  clearer: 0.5,
};
/** What is left of a label's weight when a later figure takes its place. */
const SUPERSEDED = 0.3;
const ENOUGH_TO_SHOW = 1;
const ENOUGH_TO_PAY = 2.5;
const CONFIRMED = 4;

/** The last total before the payment counts; one above it is a step on the way, and one after it is a summary of something else. */
function labelWeight(figures: Figure[], figure: Figure): number {
  const weight = LABEL_WEIGHT[figure.kind] ?? 0;
  if (!isTotal(figure)) return weight;
  const firstTotal = figures.find(isTotal) ?? figure;
  const paymentRow = figures.find(other => other.row > firstTotal.row && isPaymentOrChange(other))?.row ?? Infinity;
  if (figure.row > paymentRow) return figure.kind === 'grandTotal' ? weight : weight * SUPERSEDED;
  const figuresUpToPayment = figures.filter(({ row }) => row > figure.row && row < paymentRow);
  const isReplaced = figuresUpToPayment.some(
    other =>
      other.value !== figure.value &&
      ((isTotal(other) && (LABEL_WEIGHT[other.kind] ?? 0) >= weight) ||
        (!ADJUSTMENT_KINDS.includes(other.kind) && followsFromAbove(figures, other)))
  );
  const isAdjusted =
    figure.kind === 'sum' && figuresUpToPayment.some(({ kind, value }) => ADJUSTMENT_KINDS.includes(kind) && value >= SMALLEST_TOTAL);
  const isCutShort =
    paymentRow === Infinity && figuresUpToPayment.some(({ kind, value }) => kind === 'discount' && value >= SMALLEST_TOTAL);
  return isReplaced || isAdjusted || isCutShort ? weight * SUPERSEDED : weight;
}

interface Candidate {
  value: number;
  score: number;
  lines: TextLine[];
}

function printedCandidates(figures: Figure[]): Candidate[] {
  const triples = tenderTriples(figures);
  const items = itemsSum(figures);
  const eligible = figures.filter(
    figure => triples.some(({ total }) => total === figure) || !['note', 'change', ...ADJUSTMENT_KINDS].includes(figure.kind)
  );
  return [...new Set(eligible.map(({ value }) => value))].map(value => {
    const printings = eligible
      .filter(figure => figure.value === value)
      .map(figure => ({ figure, weight: labelWeight(figures, figure) }))
      .sort((a, b) => b.weight - a.weight);
    const isStep = printings.some(({ figure, weight }) => weight < ENOUGH_TO_PAY && (figure.kind === 'subtotal' || isTotal(figure)));
    const heaviest = (isOfKind: (figure: Figure) => boolean) => printings.find(({ figure }) => isOfKind(figure))?.weight ?? 0;
    const score = sum([
      heaviest(figure => !isPaymentOrChange(figure)),
      heaviest(isPaymentOrChange),
      printings.length > 1 ? WEIGHT.repeated : 0,
      !isStep && printings.some(({ figure }) => followsFromAbove(figures, figure)) ? WEIGHT.adjusted : 0,
      !isStep && value === items ? WEIGHT.items : 0,
      triples.some(({ total }) => total.value === value) ? WEIGHT.triple : 0,
      triples.some(({ total, tender }) => total.value !== value && tender.some(paid => paid.value === value)) ? -WEIGHT.triple : 0,
    ]);
    return { value, score, lines: printings[0]?.figure.lines ?? [] };
  });
}

const isOneDigitOff = (read: Candidate | undefined, value: number): read is Candidate =>
  read !== undefined && read.value !== value && distance(String(read.value), String(value)) <= 1;

/** A candidate for an amount that follows from the payment but was not read anywhere. */
function unprintedCandidate({ value, from }: Derived, leader: Candidate | undefined, items: number): Candidate {
  const lines = from.flatMap(figure => figure.lines);
  const score = WEIGHT.unprinted + (value === items ? WEIGHT.items : 0);
  if (!isOneDigitOff(leader, value)) return { value, score, lines };
  // Of two readings one digit apart, the fainter print is the one that was misread.
  const isClearer = legibilityOf(lines) > legibilityOf(leader.lines);
  return { value, score: score + WEIGHT.repair + (isClearer ? WEIGHT.clearer : 0), lines: leader.lines };
}

/** Cash less change confirms a printed amount, or else stands in for one that was misread. */
function withPayments(figures: Figure[], printed: Candidate[]): Candidate[] {
  const candidates = [...printed].sort((a, b) => b.score - a.score);
  const [leader] = candidates;
  const payments = paidLessChange(figures).filter(({ value }) => value >= SMALLEST_TOTAL);
  const hasChange = figures.some(({ kind, value }) => kind === 'change' && value > 0);
  // Change that lost its zeros must not make the cash itself pass for the total.
  const isCash = (value: number) => hasChange && payments.some(({ from }) => from[0]?.value === value);
  const exact = candidates.find(({ value }) => payments.some(payment => payment.value === value));
  const near = candidates.find(({ value }) => !isCash(value) && payments.some(payment => Math.abs(payment.value - value) < COIN_ROUNDING));
  const supported = near && near.score >= ENOUGH_TO_PAY ? near : (exact ?? near);

  if (supported) {
    const bonus = (hasChange ? WEIGHT.paidLessChange : WEIGHT.paidExactly) + (isOneDigitOff(leader, supported.value) ? WEIGHT.repair : 0);
    return candidates.map(candidate => (candidate === supported ? { ...candidate, score: candidate.score + bonus } : candidate));
  }
  const payment = best(payments, ({ value }) => -Math.abs(value - (leader?.value ?? 0)));
  return payment ? [...candidates, unprintedCandidate(payment, leader, itemsSum(figures))] : candidates;
}

/** Weighs each amount by its label and by the receipt's own arithmetic, and gives the one with the best case. */
export function findTotal(figures: Figure[]): ParsedTotal | null {
  const [winner, ...rivals] = withPayments(figures, printedCandidates(figures)).sort((a, b) => b.score - a.score);
  if (!winner || winner.score < ENOUGH_TO_SHOW) return null;
  const closeRivals = rivals.filter(({ score }) => score > Math.max(WEIGHT.unprinted, winner.score - 1));
  const isPayable = winner.score >= ENOUGH_TO_PAY && !closeRivals.some(({ value }) => value < winner.value - COIN_ROUNDING);
  const confidence = !isPayable || closeRivals.length > 0 ? 0.5 : winner.score >= CONFIRMED ? 0.98 : 0.85;
  return { value: winner.value, confidence, lines: winner.lines, isPayable };
}
