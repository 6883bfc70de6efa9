import { instantAt } from '../common/time';
import { openingStatus, parseClockTime } from './openingHours';
import type { Hours } from './tenant';

// 8 January 2027 is a Friday.
const at = (day: number, time: string) => instantAt(`2027-01-${String(day).padStart(2, '0')}`, time, 'Asia/Jakarta');
const HOURS: Hours = { 4: { open: '10:00', close: '22:00' }, 5: { open: '18:00', close: '02:00' }, 6: 'closed' };

test.each([
  [7, '09:59', { isOpen: false, opens: { inDays: 0, weekday: 4, at: '10:00' } }],
  [7, '10:00', { isOpen: true, closesAt: '22:00' }],
  [7, '22:00', { isOpen: false, opens: { inDays: 1, weekday: 5, at: '18:00' } }],
  [8, '01:00', { isOpen: false, opens: { inDays: 0, weekday: 5, at: '18:00' } }],
  [8, '23:59', { isOpen: true, closesAt: '02:00' }],
  [9, '01:59', { isOpen: true, closesAt: '02:00' }],
  [9, '02:00', { isOpen: false, opens: { inDays: 5, weekday: 4, at: '10:00' } }],
])('on January %i at %s', (day, time, status) => {
  expect(openingStatus(HOURS, 'Asia/Jakarta', at(day, time))).toEqual(status);
});

test("the mall's zone decides", () => {
  const zones = ['Asia/Jakarta', 'Asia/Makassar'] as const;
  expect(zones.map(zone => openingStatus(HOURS, zone, at(7, '21:30')).isOpen)).toEqual([true, false]);
});

test("Saturday's late hours reach into Sunday", () => {
  expect(openingStatus({ 6: { open: '20:00', close: '03:00' } }, 'Asia/Jakarta', at(10, '02:00')).isOpen).toBe(true);
});

test('equal times mean all day, and no hours mean never', () => {
  const allDay = { open: '00:00', close: '00:00' };
  expect(openingStatus({ 4: allDay, 5: allDay }, 'Asia/Jakarta', at(7, '03:00'))).toEqual({ isOpen: true, closesAt: null });
  expect(openingStatus({}, 'Asia/Jakarta', at(7, '12:00'))).toEqual({ isOpen: false, opens: null });
});

test('times are read as people write them', () => {
  const read = {
    '10.00': '10:00',
    '9': '09:00',
    '9,30': '09:30',
    '0930': '09:30',
    '10:00:00 PM': '22:00',
    '12 am': '00:00',
    '24.00': '00:00',
  };
  expect(Object.keys(read).map(parseClockTime)).toEqual(Object.values(read));
  expect(['', '10.3', '25:00', '24:30', '10:60', '13 pm', '0.4166'].filter(parseClockTime)).toEqual([]);
});
