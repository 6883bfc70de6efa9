import type { Mark } from '../../domain/claims/reading';
import { sum } from '../statistics';
import { itemsSum } from './arithmetic';
import { type Figure, isBase } from './figures';
import type { PlacedRow } from './places';
import type { Receipt } from './receipt';
import { MARK_WORDS } from './vocabulary/marks';
import { wordingOf } from './wording';

/** A count or an article's code. */
const BEFORE_NAME = /^[\d\W]*(?:X )?/;

const KINDS = MARK_WORDS.flatMap(({ mark, goods, firstWords = [], innocent = [] }) => {
  if (!goods) return [];
  const [isNamed, isOpened, isInnocent] = [wordingOf(goods), wordingOf(firstWords, BEFORE_NAME), wordingOf(innocent)];
  return [{ mark, isOfKind: (name: string) => (isNamed(name) || isOpened(name)) && !isInnocent(name) }];
});

/** An item's name may stand this far above its price, with a card or meter number between them. */
const MOST_NAME_ROWS = 3;
const isOnlyPriceLabel = wordingOf(['HARGA', 'PRICE', 'NILAI', 'VALUE']);

/** What was bought, each with the rows that name it. A name such as `Tagihan Air` reads like a total's label, and is still an item. */
function purchasesOf({ figures, sections }: Receipt, rows: PlacedRow[]): { price: Figure; names: string[] }[] {
  const prices = figures.filter(({ row, isFormatted, value }) => row >= sections.start && (isFormatted || value % 100 === 0));
  const firstSum = prices.findIndex(price => isBase(price) && !KINDS.some(({ isOfKind }) => isOfKind(price.label)));
  return (firstSum < 0 ? sections.items : prices.slice(0, Math.max(1, firstSum))).map((price, index, all) => {
    const headRows = isBase(price) || isOnlyPriceLabel(price.label) ? 0 : sections.start;
    const firstRow = Math.max(headRows, (all[index - 1]?.row ?? -1) + 1, price.row - MOST_NAME_ROWS);
    const naming = rows.slice(firstRow, price.row + 1).filter(row => row.place !== 'head' || !(row.isPolicy || row.isAdvert));
    return { price, names: naming.map(({ text }) => text) };
  });
}

/** The marks of what was bought, such as a top-up, where that makes up half of the total or more. */
export function marksInGoods(receipt: Receipt, rows: PlacedRow[]): Mark[] {
  const { figures, total } = receipt;
  if (!total) return [];
  // A voucher that pays for the goods may be printed among them, without a sign.
  const areVouchersDeducted = itemsSum(figures) === figures.find(isBase)?.value;
  const purchases = purchasesOf(receipt, rows).filter(
    ({ price }) => !price.isNegative && !(price.kind === 'discount' && areVouchersDeducted)
  );
  const worthOf = (some: typeof purchases) => sum(some.map(({ price }) => price.value));
  return KINDS.filter(({ isOfKind }) => {
    const marked = worthOf(purchases.filter(({ names }) => names.some(isOfKind)));
    // Where the other goods make up the total by themselves, this row is how they were paid for.
    return 2 * marked >= total.value && worthOf(purchases) - marked !== total.value;
  }).map(({ mark }) => mark);
}
