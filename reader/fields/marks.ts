import type { Mark } from '../../domain/claims/reading';
import { marksInGoods } from './markedGoods';
import { marksInWords } from './markWords';
import { partPaid } from './partPayment';
import { placeRows } from './places';
import type { Receipt } from './receipt';
import { showsRefund } from './refund';
import { mentionOf } from './spelling';
import { REPORT_SIGNS, TERMINAL_SIGNS } from './vocabulary/signs';
import { wordingOf } from './wording';

const FEWEST_SIGNS = 2;

const TERMINAL = TERMINAL_SIGNS.map(sign => mentionOf(sign));
const REPORT = REPORT_SIGNS.map(sign => wordingOf(sign));

const showsSigns = ({ layout }: Receipt, signs: ((text: string) => boolean)[]) =>
  signs.filter(isShown => layout.rows.some(({ text }) => isShown(text))).length >= FEWEST_SIGNS;

/** A receipt may carry the terminal's details too, but a slip lists nothing that was bought. */
const listsPurchases = ({ sections, figures }: Receipt) =>
  sections.items.some(({ kind, label }) => kind === 'other' && /\w/.test(label.replace(/RP|IDR/, ''))) ||
  figures.some(({ kind }) => kind === 'subtotal');

/** What the paper says against its being the original receipt of a paid sale. The tenant's own names say nothing. */
export function findMarks(receipt: Receipt, ownNames: string[] = []): Mark[] {
  const rows = placeRows(receipt, ownNames);
  const marks = new Set([...marksInWords(receipt, rows), ...marksInGoods(receipt, rows)]);
  if (showsRefund(receipt)) marks.add('return');
  if (showsSigns(receipt, REPORT)) marks.add('till_report');
  if (!listsPurchases(receipt) && showsSigns(receipt, TERMINAL)) marks.add('card_slip');

  const paid = partPaid(receipt.figures);
  if (paid !== null) marks.add(paid > 0 ? 'part_payment' : 'unpaid');
  // `Belum lunas` then only says that the rest is still owed.
  if (paid) marks.delete('unpaid');
  return [...marks];
}
