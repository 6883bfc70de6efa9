import { photograph } from '../../server/demo/receipt/photograph';
import { loadTypeface, printRows } from '../../server/demo/receipt/printRows';
import { useReader } from './useReader';

const reader = useReader();
const CLAIM = { tenantNames: ['Toko Kenari'], receiptNo: '204817', purchaseDate: '2027-01-05', amountIdr: 235_000 };

/** A dead column of the print head, this far from the paper's left edge. */
const streakAt = (x: number) => `<rect x="${x}" y="120" width="7" height="42" fill="#f4f1ea" fill-opacity="1" stroke="none"/>`;

async function dateRead(printed: string, damage = '') {
  const print = printRows(
    [
      { center: 'TOKO KENARI' },
      { left: 'No. Struk: 204817' },
      { left: `${printed} 14:22` },
      { left: 'Lampu Meja Rotan', right: '235.000' },
      { left: 'TOTAL', right: '235.000' },
    ],
    loadTypeface('inconsolata')
  );
  const photo = await photograph({ ...print, ink: print.ink + damage }, { tiltDegrees: 3, fading: 0.2, quarterTurns: 0 });
  return (await reader.check(photo, CLAIM)).reading.purchaseDate;
}

test.each([85, 95, 115])("a month's name that has lost a stroke at %i is still read", async x => {
  expect(await dateRead('05-Feb-2027', streakAt(x))).toBe('2027-02-05');
});

test.each(['05-INV-2027', '05-JUR-2027'])('a clearly printed %s is no date', async printed => {
  expect(await dateRead(printed)).toBeNull();
});
