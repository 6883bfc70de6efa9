import { typedPage } from '../../tests/receipts/typedPage';
import { parseReceipt } from './receipt';
import { findTenant, namesTenant } from './tenantNames';

const NAME = 'Seruni Coffee Corner';

function textsOn(heading: string, foot = '', confidence = 1) {
  const page = typedPage(`${heading}\nPlaza Kenanga Lt. 2\n05/01/27 18:20\nTeh Manis    90.000\nTOTAL        90.000\n${foot}`);
  return parseReceipt({ ...page, lines: page.lines.map(line => ({ ...line, confidence })) }).shopTexts;
}

test.each([
  'SERUNI',
  'Seruni Coffee',
  'PT SERUNI',
  'SERUNI - Cempaka 2',
  'SERUNI Cabang Depok',
  'Selamat Datang\nSERUNI',
  'SERUNI\nCOFFEE\nCORNER',
])('knows the heading %j', heading => expect(namesTenant(textsOn(heading), [NAME], ['Kopi Senja', 'Coffee Corner Nusa'])).toBe(true));

test.each([
  'www.seruni.co.id',
  'wwwserunicoffee.com',
  'halo@seruni.id',
  'IG: @seruni.coffee',
  'Instagram : seruni_id',
  'Terima kasih telah berbelanja di SERUNI',
  'Seruni Coffee\nCorner',
])('knows the footer %j', foot => expect(namesTenant(textsOn('PT RASA PETANG', foot), [NAME], [])).toBe(true));

test.each([
  ['SERUNI BATIK', ''],
  ['COFFEE CORNER', ''],
  ['SERUMPUN', ''],
  ['TOKO MELATI\nSeruni', ''],
  ['TOKO MELATI', 'www.serunibatik.com'],
  ['TOKO MELATI', 'seruni@example.com'],
  ['TOKO MELATI', 'Kasir: Seruni'],
])('does not take %j and %j for it', (heading, foot) => expect(namesTenant(textsOn(heading, foot), [NAME], [])).toBe(false));

test('allows more mistakes in lettering that was hard to read', () => {
  expect(namesTenant(textsOn('Gerunl', '', 0.8), [NAME], [])).toBe(true);
  expect(namesTenant(textsOn('Gerunl'), [NAME], [])).toBe(false);
});

test('knows a name with its trade in the middle', () =>
  expect(namesTenant(textsOn('CV ANEKA\n88 JAYA MART DUA'), ['88 Jaya Mart Dua'], [])).toBe(true));

test.each([
  ['SERUNI', NAME, 'Seruni Batik', false],
  ['SERUNI', NAME, 'Seruni', false],
  ['SERUNI', 'Seruni', NAME, true],
  ['SERUNI COFFEE', NAME, 'Seruni Batik', true],
  ['SERUNI\nBATIK', NAME, 'Seruni Batik', false],
  ['SERUNI COFFEE CORNER', 'Seruni', NAME, false],
])('gives the heading %j to %s beside %s: %s', (heading, name, other, isNamed) => {
  expect(namesTenant(textsOn(heading), [name], [other])).toBe(isNamed);
  const tenants = [name, other].map(id => ({ id, name: id, aliases: [] }));
  expect(findTenant(textsOn(heading), tenants)?.value === name).toBe(isNamed);
});
