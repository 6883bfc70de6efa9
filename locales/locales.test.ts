import { en } from './en';
import { FORMATS } from './format';
import { i18n } from './i18n';
import { id } from './id';

function placeholders(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, text]): [string, string[]][] =>
    typeof text === 'string' ? [[prefix + key, [...new Set(text.match(/{{.*?}}/g))].sort()]] : placeholders(text, `${prefix}${key}.`)
  );
}

test('both languages have the same keys and placeholders', () => {
  // "One voucher" may leave out the count that Indonesian, which has no plural, keeps.
  const comparable = (texts: object) =>
    Object.fromEntries(placeholders(texts).map(([key, names]) => [key, key.endsWith('_one') ? [] : names]));
  expect(comparable(id)).toEqual(comparable(en));
});

test('counts follow the language', async () => {
  expect([1, 1250].map(count => i18n.t('common.points', { count }))).toEqual(['1 point', '1,250 points']);
  await i18n.changeLanguage('id');
  expect(i18n.t('common.points', { count: 1250 })).toBe('1.250 poin');
  expect([FORMATS.id.signed(-1300), FORMATS.en.signed(23)]).toEqual(['−1.300', '+23']);
});

test("instants are written in the mall's zone, whatever the device's", () => {
  const instant = '2027-08-31T16:30:00Z';
  expect(FORMATS.en.dateTime(instant, 'Asia/Jakarta')).toBe('31 Aug 2027, 23:30 WIB');
  expect(FORMATS.id.dateTime(instant, 'Asia/Makassar')).toBe('1 Sep 2027, 00.30 WITA');
  expect(FORMATS.en.range('2027-08-31T14:00:00Z', instant, 'Asia/Jakarta')).toBe('31 Aug 2027, 21:00 – 23:30 WIB');
  expect(FORMATS.en.range('2027-08-31T14:00:00Z', instant, 'Asia/Makassar')).toBe('31 Aug 2027, 22:00 – 1 Sep 2027, 00:30 WITA');
  expect([FORMATS.id.month('2027-08'), FORMATS.id.weekday(0)]).toEqual(['Agustus 2027', 'Minggu']);
});
