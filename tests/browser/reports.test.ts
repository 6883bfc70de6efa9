import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { rowsOfCsv } from '../api/downloads';
import type { HttpMember } from '../support/httpClient';
import { flawsOf } from './flaws';
import { DEMO_MALL, expectText, setUpSite, tap } from './harness';

const site = setUpSite();
let manager: HttpMember;

beforeAll(async () => {
  manager = await site.signIn('staff@example.com');
});

async function download(page: Page) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download CSV')]);
  return { name: file.suggestedFilename(), rows: rowsOfCsv(readFileSync(await file.path())) };
}

test("an auditor reads and downloads each of their mall's reports", async () => {
  const [auditor, shopper] = [await site.newMember('Test Auditor'), await site.newMember('=Shopper')];
  await manager.post('/staff/grants', { email: auditor.email, mallId: DEMO_MALL, role: 'auditor' });
  await manager.post(`/staff/members/${shopper.id}/adjustments`, { points: 300, reason: 'Welcome', mallId: DEMO_MALL });
  const [tenant] = (await shopper.get(`/tenants?mallId=${DEMO_MALL}`)).body.items;
  const { code } = (await shopper.post(`/rewards/${DEMO_MALL}-belanja-50/redeem`)).body;
  await manager.post('/staff/vouchers/redeem', { code, tenantId: tenant.id });

  const page = await site.open('/', { as: auditor });
  await tap(page, 'Staff', 'tab');
  await expectText(page, 'Last 7 days');
  expect(await page.getByText(/to review/).count()).toBe(0);
  await tap(page, 'Reports');
  await tap(page, 'This month');
  await page.getByLabel('First day').fill('2020-01-01');
  await page.getByLabel('Last day').fill('2019-12-31');
  await tap(page, 'Show');
  await expectText(page, 'The end must come after the start.');
  await page.getByLabel('Last day').fill('2099-12-31');
  await tap(page, 'Show');

  const { closing } = (await auditor.get('/staff/reports/points')).body;
  await expectText(page, closing.toLocaleString('en'));
  const points = await download(page);
  expect(points.name).toBe('points_2020-01-01_2099-12-31.csv');
  expect(points.rows[0]).toMatchObject({ Section: 'Total', Opening: '0', Closing: String(closing) });

  await tap(page, 'Tenants', 'tab');
  const tenants = await download(page);
  await expectText(page, tenants.rows[0]!.Tenant!);
  expect(new Set(tenants.rows.map(row => row.Mall)).size).toBe(1);
  expect(await flawsOf(page)).toEqual([]);

  await tap(page, 'Vouchers', 'tab');
  await expectText(page, 'Value used at tenants');
  await page.route(/reports\/vouchers/, route => route.abort(), { times: 1 });
  await tap(page, 'Download CSV');
  await expectText(page, 'This needs a connection.');
  const use = { Tenant: tenant.name, Voucher: 'Voucher belanja Rp50.000', Used: '1', 'Value used (Rp)': '50000' };
  expect((await download(page)).rows).toContainEqual(expect.objectContaining(use));
  expect(await flawsOf(page)).toEqual([]);

  await page.goto('/app/staff/audit');
  await expectText(page, 'Gave a staff role');
  await page.getByRole('searchbox').fill('shopper adjusted');
  await page.getByText('Gave a staff role').waitFor({ state: 'hidden' });
  expect((await download(page)).rows).toMatchObject([{ Action: 'Adjusted points', Member: "'=Shopper", Details: 'Points: +300' }]);
});

test('the Staff tab opens on what waits, and follows what is done', async () => {
  const { id } = (await (await site.newMember()).post('/tickets', { topic: 'technical', message: 'Where is my card?' })).body;
  const page = await site.open('/', { as: manager });
  await tap(page, 'Staff', 'tab');
  await expectText(page, /claims to review/);
  await tap(page, '1 ticket to answer');
  await expectText(page, 'Where is my card?');
  await manager.post(`/staff/tickets/${id}/close`);
  await page.clock.setSystemTime(Date.now() + 5_000);
  await page.goBack();
  await expectText(page, /claims to review/);
  await page.getByText(/to answer/).waitFor({ state: 'detached' });
});

test("a template's value is typed as rupiah are written", async () => {
  const page = await site.open('/app/staff/voucher-templates', { as: manager });
  await tap(page, 'New template');
  await page.getByLabel('Voucher name').fill('Lunch voucher');
  await page.getByLabel('Value in rupiah').fill('Rp 37.500');
  await tap(page, 'Save');
  await expectText(page, 'Rp37.500 · 0 of 100 issued');
});
