import { takesPlaceBetween, weeksOf } from './event';

test.each([
  ['2026-02-01', 4, 0, 28],
  ['2028-02-01', 5, 2, 29],
  ['2027-01-01', 6, 5, 31],
])('the month of %s has %i weeks, starts on weekday %i and has %i days', (first, weeks, weekday, days) => {
  const grid = weeksOf(first);
  expect([grid.length, grid.flat().indexOf(first), grid.flat().filter(Boolean).length]).toEqual([weeks, weekday, days]);
});

test("an event's days are those of its mall, and an end at midnight adds none", () => {
  const event = { startsAt: '2027-01-09T12:00:00Z', endsAt: '2027-01-09T17:00:59Z' };
  expect(takesPlaceBetween(event, '2027-01-09', '2027-01-09', 'Asia/Jakarta')).toBe(true);
  expect(takesPlaceBetween(event, '2027-01-10', '2027-01-31', 'Asia/Jakarta')).toBe(false);
  expect(takesPlaceBetween(event, '2027-01-10', '2027-01-31', 'Asia/Makassar')).toBe(true);
});
