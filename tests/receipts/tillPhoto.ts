import { photograph } from '../../server/demo/receipt/photograph';
import { loadTypeface, printRows, type Row } from '../../server/demo/receipt/printRows';
import { saleRows, type Till } from './tills';

/** A sun over a wave. */
const LOGO = '<circle cx="320" cy="72" r="26"/><path d="M250 112q35 -22 70 0t70 0v9q-35 22 -70 0t-70 0z"/>';
const ROOM_FOR_LOGO = Array<Row>(5).fill('gap');

/** The till's nth receipt, photographed. A logo takes the place of the letterhead's first row. */
export function tillPhoto(till: Till, nth: number, { hasLogo = false } = {}): Promise<Buffer> {
  const [name, ...letterhead] = till.letterhead;
  const rows: Row[] = [
    ...(hasLogo ? ROOM_FOR_LOGO : [{ center: name, scale: 1.4, isBold: true }]),
    ...letterhead.map(center => ({ center })),
    'rule',
    ...saleRows(till, nth)
      .map(row => row.split('  '))
      .map(([left, right]) => ({ left, right })),
    'rule',
    ...till.footer.map(center => ({ center })),
  ];
  const print = printRows(rows, loadTypeface('inconsolata'));
  return photograph(
    { ...print, ink: print.ink + (hasLogo ? LOGO : '') },
    { tiltDegrees: 3 * (nth % 5) - 5, fading: (nth % 5) / 10, quarterTurns: 0 }
  );
}
