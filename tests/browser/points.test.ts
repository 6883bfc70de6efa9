import type { Page } from 'playwright-core';
import { packagePath } from '../../server/platform/paths';
import { runProgram } from '../support/program';
import { sampleClaim } from '../support/sampleClaim';
import { DESKTOP, expectText, screenshot, setUpSite, shownText, tap } from './harness';

const site = setUpSite();

const rowsOn = (page: Page) => page.getByTestId('history-row').filter({ visible: true });

test('a new member starts at Silver and is told how to earn', async () => {
  const page = await site.open('/app/points', { as: await site.newMember() });
  await expectText(page, '1,000 points to Gold');
  await expectText(page, 'No points yet');
  await screenshot(page, 'points-new');
  await tap(page, 'How it works');
  await expectText(page, 'Rp235.000 earns 23');
  await screenshot(page, 'points-how');
});

test('members who were imported while the server ran find their points and their tier', async () => {
  const { spawnargs } = site.server.child;
  const command = ['import', 'members', packagePath('docs/examples/members.csv'), ...spawnargs.slice(spawnargs.indexOf('--data'))];
  expect(await runProgram(command)).toMatchObject({ status: 0, stdout: expect.stringContaining('4 added') });

  const page = await site.open('/app/points', { as: await site.signIn('dewi@example.com') });
  await expectText(page, 'You are at our highest tier');
  await expectText(page, 'Brought over from the earlier member program');
  await screenshot(page, 'points-imported');
  await tap(page, /Opening balance/);
  await expectText(page, '5,400 points');
  await page.goto('/app/dashboard');
  await expectText(page, 'Counting toward your tier');
  expect(await page.locator('body').innerText()).toMatch(/Points earned\s+0\s/);
  expect(await page.getByText('Points by month').count()).toBe(0);

  const tierOnly = await site.open('/app/points', { as: await site.signIn('renee@example.com'), language: 'id', themeMode: 'dark' });
  await tap(tierOnly, /Saldo awal/);
  await expectText(tierOnly, 'Poin untuk level');
  await screenshot(tierOnly, 'points-imported-tier');
});

test('a Gold member filters the history and opens its rows, the schedule and the dashboard', async () => {
  const page = await site.open('/app/points', { as: await site.signIn('member@example.com') });
  await expectText(page, '133 points expiring soon');
  await expectText(page, 'Kopi Lereng Senja');
  await screenshot(page, 'points-gold');

  await tap(page, 'Type');
  await tap(page, 'Adjustments', 'radio');
  await tap(page, /Adjustment by staff/);
  await expectText(page, 'An adjustment changes the balance, not the tier.');
  expect(await rowsOn(page).count()).toBe(1);
  await tap(page, 'Close');
  await tap(page, /Clear filters/);
  await tap(page, /Café Serambi Biru/);
  await page.waitForURL(/\/receipts\//);

  await page.goto('/app/points-expiry');
  await expectText(page, 'Without new receipts you would move to Silver');
  await screenshot(page, 'points-expiry');
  await page.goto('/app/dashboard');
  await expectText(page, 'Spending by category');
  await expectText(page, /^Since \d+ \w+ \d{4}$/);
  await screenshot(page, 'points-dashboard');
  await tap(page, /^Table/);
  expect(await page.getByRole('rowheader').count()).toBe(13);
});

test('a Platinum member sees the top tier, and a pending receipt settles without a touch', async () => {
  const member = await site.newMember();
  const { fields, photo } = await sampleClaim(member);
  const page = await site.open('/app/', { as: member, language: 'id', themeMode: 'dark' });
  // Platinum takes Rp50 million of receipts, so the server's answers are altered on their way.
  let isPending = true;
  await page.route(/\/me\/points/, async route => {
    const json = await (await route.fetch()).json();
    const awaiting = isPending ? { receipts: 1, points: 23, checking: 1 } : json.awaiting;
    await route.fulfill({ json: { ...json, tier: 'platinum', pointsEarned12m: 6_200, awaiting } });
  });
  await page.goto('/app/points');
  await expectText(page, 'Anda berada di level tertinggi');
  await expectText(page, '23 poin menunggu pemeriksaan');
  await screenshot(page, 'points-platinum');
  const historyRenewed = page.waitForRequest(/\/me\/history/);
  isPending = false;
  await member.upload('/receipts', fields, photo);
  await shownText(page, 'menunggu pemeriksaan').waitFor({ state: 'hidden' });
  await historyRenewed;
});

test('without the server, the balance and history open from the cache, marked with their time', async () => {
  const page = await site.open('/app/points', { as: await site.signIn('member@example.com') });
  await expectText(page, '133 points expiring soon');
  await expectText(page, 'Kopi Lereng Senja');
  await page.route(/\/me(\/|$)/, route => route.abort('internetdisconnected'));
  await page.reload();
  await expectText(page, /^As of /);
  await expectText(page, /Last updated/);
  await expectText(page, 'Kopi Lereng Senja');
  await screenshot(page, 'points-offline');
});

test('staff find a member and adjust their points', async () => {
  const member = await site.newMember('Ledger Subject');
  const page = await site.open('/app/staff/members', { as: await site.signIn('staff@example.com'), viewport: DESKTOP });
  await page.getByRole('searchbox').fill('ledger sub');
  await tap(page, /Ledger Subject/);
  await tap(page, 'Adjust points');
  await page.getByRole('textbox', { name: 'Points' }).fill('1.500');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Lift was out of order');
  await screenshot(page, 'points-adjust');
  await tap(page, 'Add 1,500 points');
  await expectText(page, 'Balance 1,500');
  await screenshot(page, 'points-staff');
  expect((await member.get('/me')).body.pointsBalance).toBe(1_500);
});

test('staff reverse a receipt from the ledger', async () => {
  const { id } = await site.signIn('member@example.com');
  const page = await site.open(`/app/staff/members/${id}`, {
    as: await site.signIn('staff@example.com'),
    viewport: { width: 320, height: 844 },
  });
  await tap(page, /Kopi Lereng Senja/);
  await tap(page, 'Reverse receipt');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Refunded at the till');
  await tap(page, 'Reverse receipt');
  await expectText(page, 'Points taken back');
  await screenshot(page, 'points-reversed');
});

test('a history of 5,000 rows scrolls to its end with a bounded number mounted', async () => {
  const ROWS = 5_000;
  const [member, staff] = [await site.newMember(), await site.signIn('staff@example.com')];
  await staff.post(`/staff/members/${member.id}/adjustments`, { points: 1, reason: 'Goodwill' });
  const [template] = (await member.get('/me/history')).body.items;
  const page = await site.open('/app/', { as: member });
  await page.route(/\/me\/history/, route => {
    const first = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: 250 }, (_, n) => ({ ...template, id: `row-${first + n}`, balanceAfter: ROWS - first - n }));
    return route.fulfill({ json: { items, months: [], nextCursor: first + items.length < ROWS ? String(first + items.length) : null } });
  });
  await page.goto('/app/points');
  await expectText(page, 'Balance 5,000');
  await page.mouse.move(200, 600);
  let mostMounted = 0;
  while (!(await shownText(page, /^Balance 1$/).isVisible())) {
    await page.mouse.wheel(0, 20_000);
    await page.waitForTimeout(100);
    mostMounted = Math.max(mostMounted, await page.getByTestId('history-row').count());
  }
  expect(mostMounted).toBeGreaterThan(0);
  expect(mostMounted).toBeLessThan(100);
});
