import { anyOf, everywhere, regex } from './regex';

test('a part stays one unit, whatever surrounds it', () => {
  const price = regex`^${anyOf(/RP/, /IDR/)}?(\d+)${/,00/}?$`;
  expect(['RP12', 'IDR12,00', '12'].map(text => price.exec(text)?.[1])).toEqual(['12', '12', '12']);
  expect(['RP', 'R12', '12,0'].filter(text => price.test(text))).toEqual([]);
});

test('a pattern that is used everywhere still serves as a part', () => {
  const digits = everywhere(/\d+/);
  expect('1 A 23'.match(digits)).toEqual(['1', '23']);
  expect(regex`A ${digits}`.flags).toBe('');
});
