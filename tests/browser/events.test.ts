import { readFile } from 'node:fs/promises';
import { addMonths, dateIn } from '../../domain/common/time';
import { goOfflineAfter } from './goOffline';
import { DEMO_MALL, expectText, setUpSite, shownText, tap } from './harness';

const site = setUpSite();

test('a guest finds an event from Home while offline, saves a reminder and sees where it is', async () => {
  const page = await site.open('/app/');
  await expectText(page, 'Kelas Seduh Kopi');
  await goOfflineAfter(page, 'EventsScreen', 'EventDetailScreen');
  await tap(page, 'See all: Upcoming events');
  await tap(page, 'Lomba Mewarnai Anak');
  await expectText(page, '10:00 – 12:30 WIB');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Add reminder')]);
  expect(download.suggestedFilename()).toBe('Lomba Mewarnai Anak.ics');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/DTSTART:\d{8}T030000Z.*SUMMARY:Lomba Mewarnai Anak.*TRIGGER:-PT1H/s);

  await tap(page, 'Show on map');
  await page.waitForURL(`**/floor-plan?*nodeId=${DEMO_MALL}-g-atrium*`);
  await expectText(page, /^Atrium$/);
});

test('an event that staff add appears on its day in the month view', async () => {
  const editor = await site.open('/app/staff/events', { as: await site.signIn('staff.one@example.com') });
  const date = addMonths(`${dateIn(Date.now(), 'Asia/Jakarta').slice(0, 7)}-15`, 3);
  await tap(editor, 'New event');
  await tap(editor, 'Save');
  await expectText(editor, 'Some fields need attention.');
  const typed = {
    Title: 'Night market',
    Location: 'Car park',
    'Starts: date': date,
    'Starts: time': '18:00',
    'Ends: date': date,
    'Ends: time': '23:00',
  };
  for (const [label, value] of Object.entries(typed)) await editor.getByLabel(label).fill(value);
  await tap(editor, 'Save');
  await expectText(editor, /^Saved$/);

  const page = await site.open('/app/events');
  await tap(page, 'Month', 'tab');
  for (let turns = 0; turns < 3; turns++) await tap(page, 'Next month');
  await tap(page, /^14 \w+, 0 events/, 'checkbox');
  await expectText(page, 'No events on this day');
  await tap(page, /^15 \w+, 1 event$/, 'checkbox');
  await shownText(page, 'Night market').click();
  await expectText(page, '18:00 – 23:00 WIB');
});
