import { createSearch } from './search';

const NAMES = ['Bakmi Kopi', 'Café Serambi', "D'Teka-Teki", 'Kopi Senja'];
const search = createSearch(NAMES, name => name);

test.each([
  ['CAFE', ['Café Serambi']],
  ['sénja', ['Kopi Senja']],
  ['kopi', ['Kopi Senja', 'Bakmi Kopi']],
  [' senja  kop', ['Kopi Senja']],
  ['dteka teki', ["D'Teka-Teki"]],
  ['', NAMES],
  ['sushi', []],
])('%j finds %j', (query, names) => {
  expect(search(query)).toEqual(names);
});
