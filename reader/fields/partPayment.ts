import { sum } from '../statistics';
import { COIN_ROUNDING, isAbout, valuesOf } from './arithmetic';
import { type Figure, isBase, isTotal, PAYMENT_KINDS } from './figures';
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
/** A payment is often printed twice: as what was paid, and by its means. */
const tenderedIn = (payments: Figure[]) => sum([...new Set(valuesOf(payments))]);

/** The deposits, by their label or else by their place: between a total and what they leave of it. */
function depositsAmong(amounts: Figure[]): Figure[] {
  return amounts.filter((figure, index) => {
    const [above, below] = [amounts[index - 1], amounts[index + 1]];
    const leavesBalance = !!above && !!below && isTotal(above) && isBalance(below) && figure.value + below.value === above.value;
    return isDeposit(figure) || (leavesBalance && (figure.kind === 'other' || isTotal(figure)) && !isTotal(below));
  });
}

/** The balance that is still owed at the end of the paper, which some tills print as negative change. */
function balanceLeft(price: number, settlement: Figure[], deposit: Figure | undefined): Figure | undefined {
  const payments = settlement.filter(isPayment);
  // Below the balance may stand how the deposit was paid.
  const paymentsOfRest = payments.filter(({ value }) => value !== deposit?.value);
  return settlement.find(figure => {
    const paid = price - figure.value;
    if (paid < 0 || !(isBalance(figure) || (figure.kind === 'change' && figure.isNegative))) return false;
    if (sum(valuesOf(paymentsOfRest.filter(({ row }) => row > figure.row))) >= figure.value) return false;
    return isOwed(figure) || (paid > 0 && [tenderedIn(payments), deposit?.value ?? 0].some(value => isAbout(value, paid)));
  });
}

/** What was paid with this paper, where its amounts show that to be only part of the price. It may be nothing. */
export function partPaid(figures: Figure[]): number | null {
  const amounts = figures.filter(({ value }) => value >= COIN_ROUNDING);
  const deposits = depositsAmong(amounts);
  const firstSum = amounts.findIndex(isBase);
  const start = amounts.findIndex(
    (figure, index) => index > firstSum && (deposits.includes(figure) || isPayment(figure) || isOwed(figure))
  );
  const price = amounts.slice(0, Math.max(0, start)).filter(isBase).pop()?.value;
  if (!price) return null;

  const settlement = amounts.slice(start);
  const deposit = settlement.find(figure => deposits.includes(figure) && figure.value < price);
  const left = balanceLeft(price, settlement, deposit);
  const change = settlement.find(figure => figure.kind === 'change' && figure !== left);
  const paidNow = tenderedIn(settlement.filter(isPayment)) - (change?.value ?? 0);
  if (left) return paidNow > 0 ? Math.min(paidNow, price - left.value) : price - left.value;
  if (!deposit || !isDeposit(deposit) || paidNow > price - COIN_ROUNDING) return null;
  return paidNow > 0 ? paidNow : deposit.value;
}
