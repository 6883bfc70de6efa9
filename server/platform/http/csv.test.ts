import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { rowsOfCsv } from '../../../tests/api/downloads';
import { csvOf, type Sheet } from './csv';

const columns = [{ key: 'cell', header: 'Cell' }];
const contentOf = (rows: Sheet['rows']) => csvOf({ fileName: 'a.csv', columns, rows }).content;
const written = async (cell: string | number) => rowsOfCsv(await buffer(contentOf([{ cell }])))[0]!.Cell;

const FORMULAS = ['=1+1', '+SUM(A1)', '-A1', '@SUM(A1)', ' =A1', '"=A1', '＝A1'];
const FIGURES = [
  '007',
  '081255500011',
  '+62 812-5550-0011',
  '1234567890123456789',
  '1-2',
  '3/4',
  '12:30',
  '1E5',
  '17 Agustus',
  'Rp5.000',
  'TRUE',
];

test.each([...FORMULAS, ...FIGURES])('%s is marked as text', async text => {
  expect(await written(text)).toBe(`'${text}`);
});

test.each(['Kopi 21', '7-Sebelas', 'Juni', 'a1@example.org', 'Café; "Senja", Lantai 2', 'Two\nlines'])('%j stays as it is', async text => {
  expect(await written(text)).toBe(text);
});

test('no formula starts where another Excel would split the text, and a negative figure stays a number', async () => {
  expect(await written('Ani,=A1\n@A2')).toBe("Ani,'=A1\n'@A2");
  expect(await written(-300)).toBe('-300');
});

test('rows are read only as they are taken, and no more once the caller has left', async () => {
  let [read, isClosed] = [0, false];
  async function* endless() {
    try {
      for (;;) yield { cell: ++read };
    } finally {
      isClosed = true;
    }
  }
  const content = contentOf(endless());
  await nextTurn();
  expect(read).toBeLessThan(20_000);
  content.destroy();
  await nextTurn();
  expect(isClosed).toBe(true);
});

test('a failure breaks the download off, so that half a file never passes for a whole one', async () => {
  async function* failing() {
    yield { cell: 1 };
    throw new Error('connection lost');
  }
  await expect(buffer(contentOf(failing()))).rejects.toThrow('connection lost');
});
