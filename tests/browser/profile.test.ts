import type { Page } from 'playwright-core';
import { watchForCode } from '../support/httpClient';
import { publishOffer } from '../support/offers';
import { until } from '../support/program';
import { DEMO_MALL, expectText, hide, loseTouchAfter, setUpSite, tap } from './harness';

const site = setUpSite();

test('acceptance check 12: Preferences', async () => {
  const [staff, quiet, keen] = [await site.signIn('staff@example.com'), await site.newMember(), await site.newMember()];
  const [quietPage, keenPage] = [await site.open('/app/profile', { as: quiet }), await site.open('/', { as: keen })];
  await tap(quietPage, 'New promos', 'switch');
  await until(async () => !(await quiet.get('/me')).body.notifPrefs.promos, 'the preference to be saved');
  await until(() => keenPage.evaluate(() => localStorage.getItem('pushes-raised')), 'the first look at the inbox');

  const promoId = await publishOffer(staff, DEMO_MALL, 'Diskon kilat');
  await expectText(keenPage, /: Diskon kilat$/);
  const toast = (await keenPage.getByRole('status').filter({ hasText: 'Diskon kilat' }).boundingBox())!;
  const bell = (await keenPage.getByRole('button', { name: /Notifications, \d+ unread/ }).boundingBox())!;
  expect(toast.y).toBeGreaterThanOrEqual(bell.y + bell.height);
  await tap(keenPage, /Notifications, \d+ unread/);
  await tap(keenPage, /Diskon kilat/);
  await expectText(keenPage, 'Collect voucher');

  expect((await quiet.get('/me/notifications')).body.items).not.toContainEqual(expect.objectContaining({ targetId: promoId }));
  await quietPage.goto('/app/promos');
  await expectText(quietPage, /^Diskon kilat$/);
});

test('many tabs leave connections free and all hear of news, and hidden ones hold no request', async () => {
  const [staff, member] = [await site.signIn('staff@example.com'), await site.newMember()];
  const first = await site.open('/', { as: member });
  const tabs = [first];
  while (tabs.length < 4) {
    tabs.push(await first.context().newPage());
    await tabs.at(-1)!.goto('/');
    await expectText(tabs.at(-1)!, 'Scan receipt');
  }
  const holding = (count: number) =>
    until(async () => (await first.evaluate(() => navigator.locks.query())).held?.length === count, `${count} held requests`);
  await holding(3);
  await Promise.all(tabs.slice(0, 3).map(tab => hide(tab)));
  await publishOffer(staff, DEMO_MALL, 'Diskon malam');
  const unread = (tab: Page) => tab.getByRole('button', { name: /Notifications, \d+ unread/ }).waitFor();
  await unread(tabs[3]!);
  await holding(1);
  await hide(first, false);
  await unread(first);
});

test('a member opens a ticket, staff answer and close it, a reply reopens it, and no typed text is lost', async () => {
  const member = await site.newMember('Ticket Writer');
  const page = await site.open('/app/support', { as: member });
  await tap(page, 'New ticket');
  await page.getByLabel('Message').fill('My points are late');
  await tap(page, 'Send');
  await expectText(page, 'Waiting for support');

  await page.getByLabel('Your reply').fill('Still nothing');

  const desk = await site.open('/app/staff/tickets', { as: await site.signIn('staff@example.com') });
  await tap(desk, /Ticket Writer/);
  await desk.getByLabel('Your reply').fill('They are on their way');
  await tap(desk, /^Ticket Writer\s*Member/);
  await desk.waitForURL(`**/staff/members/${member.id}`);
  await desk.goBack();
  await desk.waitForURL('**/staff/tickets/*');
  await desk.goBack();
  await tap(desk, /Ticket Writer · /);
  const restoreTouch = await loseTouchAfter(desk, '**/messages');
  await tap(desk, 'Send');
  await tap(desk, 'Close ticket');
  await restoreTouch();
  await tap(desk, 'Close and notify');
  await expectText(desk, 'This ticket is closed.');
  expect(await desk.getByLabel('Your reply').inputValue()).toBe('');

  await page.goto('/app/inbox');
  await expectText(page, 'They are on their way');
  await tap(page, /Your ticket was closed/);
  await expectText(page, 'This ticket is closed.');
  expect(await page.getByLabel('Your reply').inputValue()).toBe('Still nothing');
  await tap(page, 'Send');
  await expectText(page, 'Waiting for support');
});

test('staff send news, which a member reads in the inbox', async () => {
  const member = await site.newMember();
  const desk = await site.open('/app/staff/news', { as: await site.signIn('staff@example.com') });
  await desk.getByLabel('Title (Bahasa Indonesia)').fill('Kabar baik');
  await desk.getByLabel('Message (Bahasa Indonesia)').fill('Poin ganda');
  await desk.getByRole('button', { name: 'Send news' }).dblclick();
  await expectText(desk, 'Everyone gets it in Indonesian.');
  await tap(desk, 'Send now');
  await expectText(await site.open('/app/inbox', { as: member }), 'Kabar baik');
});

test('a member edits the profile, confirms a phone number and asks for deletion', async () => {
  const member = await site.newMember();
  const page = await site.open('/app/profile', { as: member });
  await tap(page, 'Edit profile');
  await page.getByLabel('Full name').fill('New Name');
  await tap(page, 'Save');
  await expectText(page, 'New Name');

  await tap(page, /Phone number/);
  await page.getByLabel('New phone number').fill('0812 3456 7890');
  const nextCode = watchForCode(site.server, '+6281234567890');
  await tap(page, 'Send code');
  await page.getByLabel('Six-digit code').fill(await nextCode());
  await tap(page, 'Confirm');
  await expectText(page, '+6281234567890');

  await tap(page, 'Request data deletion');
  await expectText(page, '0 active vouchers');
  await tap(page, 'Delete my data');
  await expectText(page, 'Sign in to earn points');
  expect((await member.get('/me')).status).toBe(401);
});
