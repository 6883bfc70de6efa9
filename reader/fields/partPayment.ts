import { sum } from '../statistics';
import { COIN_ROUNDING, isAbout } from './arithmetic';
import { type Figure, isBase, PAYMENT_KINDS } from './figures';
import { BALANCE_LABELS, DEPOSIT_LABELS, OWED_LABELS, STORED_VALUE_LABELS } from './vocabulary/money';
import { ADVERT_WORDS } from './vocabulary/smallPrint';
import { wordingOf } from './wording';

const saysDeposit = wordingOf(DEPOSIT_LABELS);
const saysOwed = wordingOf(OWED_LABELS);
const saysBalance = wordingOf(BALANCE_LABELS);
const saysStoredValue = wordingOf(STORED_VALUE_LABELS);
const isAdvert = wordingOf(ADVERT_WORDS);

const isOwed = ({ label }: Figure) => saysOwed(label);
const isBalance = (figure: Figure) => isOwed(figure) || (saysBalance(figure.label) && !saysStoredValue(figure.label));
const isDeposit = (figure: Figure) => saysDeposit(figure.label) && !isAdvert(figure.label) && !saysBalance(figure.label);
const isPayment = (figure: Figure) =>
  PAYMENT_KINDS.includes(figure.kind) && !isDeposit(figure) && !saysBalance(figure.label) && !isOwed(figure);

/** What was paid with this paper, where its amounts show that to be only part of the price. It may be nothing. */
export function partPaid(figures: Figure[]): number | null {
  const amounts = figures.filter(({ value }) => value >= COIN_ROUNDING);
  const firstSum = amounts.findIndex(isBase);
  const settling = amounts.findIndex((figure, index) => index > firstSum && (isDeposit(figure) || isPayment(figure) || isOwed(figure)));
  const price = amounts.slice(0, Math.max(0, settling)).filter(isBase).pop()?.value;
  if (!price) return null;

  const below = amounts.slice(settling);
  const change = below.find(({ kind }) => kind === 'change');
  const payments = below.filter(isPayment);
  const deposit = below.find(figure => isDeposit(figure) && figure.value < price);
  // A payment is often printed twice: as what was paid, and by its means.
  const tendered = sum([...new Set(payments.map(({ value }) => value))]);

  const balances = below.filter(figure => (isBalance(figure) || (figure === change && figure.isNegative)) && figure.value <= price);
  const left = balances.find(balance => {
    const paid = price - balance.value;
    const later = below.filter(({ row }) => row > balance.row);
    const isSettled = sum(later.filter(isPayment).map(({ value }) => value)) >= balance.value;
    if (isSettled && !(deposit && payments.some(({ value }) => value === deposit.value))) return false;
    return isOwed(balance) || (paid > 0 && [tendered, deposit?.value ?? 0].some(value => isAbout(value, paid)));
  });

  const paidNow = tendered - (change && change !== left ? change.value : 0);
  if (left) return paidNow > 0 ? Math.min(paidNow, price - left.value) : price - left.value;
  if (!deposit || paidNow > price - COIN_ROUNDING) return null;
  return paidNow > 0 ? paidNow : deposit.value;
}
