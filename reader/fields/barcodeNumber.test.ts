import { lineAsInBarcodes } from './barcodeNumber';

test.each([
  ['the same number', 'INV-204817', 'inv204817', 'INV-204817'],
  ['a misread digit', 'INV-204317', 'INV-204817', 'INV-204817'],
  ['a misread last digit', '204811', '204817', '204817'],
  ['a lost digit', 'T05/27/1994', 'T05/27/19994', 'T05/27/19994'],
  ['two lost digits', 'INV-2017', 'INV-204817', 'INV-204817'],
  ['a number before a check digit', '204317', '2048179', '204817'],
  ['look-alike letters', '8A10-4872L', 'BAL0-48721', 'BAL0-48721'],
  ['a number between a prefix and a check digit', '204317', 'S552048179', '204817'],
])('a barcode settles %s', (_, read, code, settled) => {
  expect(lineAsInBarcodes(`Nota ${read} 05`, read, ['KUPON-5530', code])).toBe(`Nota ${settled} 05`);
});

test.each([
  ["a product's barcode", '4006381333937', '4006381333931'],
  ["a product's short barcode", '96385014', '96385074'],
  ['a payment code', '204317', '00020101021262100106204817630412AB'],
  ['a web address', '204317', 'https://example.com/r/204817'],
  ['a bare web address', '204317', 'example.co.id/204817'],
  ['a coupon', 'INV-204817', 'KPN-771930'],
  ['a list of values', '204317', 'WIFI:S:Kenari;P:204817;;'],
  ['any code, for a number short enough to be in it by chance', '4317', 'INV-204817'],
])('%s settles nothing', (_, read, code) => {
  expect(lineAsInBarcodes(`Nota ${read} 05`, read, [code])).toBeNull();
});

test('a number that a blot broke in two is mended', () => {
  expect(lineAsInBarcodes('Nota INV-20 17 Kasir 3', 'INV-20', ['INV-204817'])).toBe('Nota INV-204817 Kasir 3');
  expect(lineAsInBarcodes('Nota INV-20', 'INV-20', ['INV-204817'], '17')).toBe('Nota INV-204817');
});

test('a number that runs on to the next row is left alone', () => {
  expect(lineAsInBarcodes('Nota 2027.01.05', '2027.01.05.0481', ['2027.01.05.0487'])).toBeNull();
});
