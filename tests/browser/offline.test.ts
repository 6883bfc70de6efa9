import type { Page } from 'playwright-core';
import { AUTHORIZE_PATH } from '../../domain/api/auth';
import { formatCode } from '../../domain/vouchers/voucher';
import { DEMO_MEMBER } from '../../server/demo/accounts';
import type { HttpMember } from '../support/httpClient';
import { until } from '../support/program';
import { freshReceipt, pickFromGallery } from './claiming';
import { DEMO_MALL, expectText, setUpSite, shownText, tap } from './harness';
import { Installation } from './Installation';

const installation = new Installation();
const site = setUpSite({ program: installation.program });
afterAll(installation.remove);

/** Home, once the service worker has stored the app. */
async function openInstalled(as: HttpMember): Promise<Page> {
  const page = await site.open('/', { as, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

const storedPaths = (page: Page, cacheName: 'app' | 'reader') =>
  page.evaluate(async name => (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname), cacheName);

const scriptsOf = (page: Page) => page.evaluate(() => [...document.scripts].map(({ src }) => src));

async function startClaim(page: Page, amountIdr: number) {
  const receipt = await freshReceipt(amountIdr);
  await pickFromGallery(page, receipt.photo);
  await page.getByLabel('Total (Rp)').waitFor();
  return receipt;
}

test('with no connection, a reload opens any link, shows a voucher and reads a receipt, whose points come on reconnecting', async () => {
  const member = await site.signIn(DEMO_MEMBER.email);
  const [voucher] = (await member.get('/me/vouchers?status=active')).body.items;
  const [event] = (await member.get(`/events?mallId=${DEMO_MALL}`)).body.items;
  const { name, pointsBalance } = (await member.get('/me')).body;
  const page = await openInstalled(member);

  expect(await storedPaths(page, 'reader')).toEqual([]);
  expect((await storedPaths(page, 'app')).filter(path => /\.(onnx|wasm)$/.test(path))).toEqual([]);
  await tap(page, /^Scan/);
  await until(async () => (await storedPaths(page, 'reader')).length === 6, 'the reader to be stored');

  await page.context().setOffline(true);
  await expect(page.evaluate(() => fetch('/_expo/not-stored.js'))).rejects.toThrow('Failed to fetch');
  await page.goto(`/app/vouchers/${voucher.id}`);
  await page.getByRole('img', { name: 'QR code' }).locator('svg').waitFor();
  await expectText(page, formatCode(voucher.code));
  for (const [path, text] of [
    ['directory', 'Batik Larasvati'],
    ['floor-plan', /Atrium/],
    [`events/${event.id}`, event.title],
    ['profile', name],
  ]) {
    await page.goto(`/app/${path}`);
    await expectText(page, text);
  }

  await page.goto('/app/scan');
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  await startClaim(page, 310_000);
  await shownText(page, 'Check the details, then submit.').waitFor({ timeout: 90_000 });
  await tap(page, 'Submit');
  await expectText(page, 'Waiting to upload');
  await page.goto('/app/points');
  await expectText(page, 'Waiting to upload');

  await page.context().setOffline(false);
  await expectText(page, /\+\d+ points from/);
  const [receipt] = (await member.get('/me/receipts')).body.items;
  expect(receipt).toMatchObject({ status: 'auto_approved', amountIdr: 310_000 });
  expect((await member.get('/me')).body.pointsBalance).toBe(pointsBalance + receipt.points);
});

test("it can be installed, leaves the server's own addresses to the server, and keeps nothing of a member who signs out", async () => {
  const member = await site.newMember('Dewi Rahasia');
  const { photo, fields } = await freshReceipt(120_000);
  const { id } = (await member.upload('/receipts', fields, photo)).body;
  const page = await openInstalled(member);
  const released = await storedPaths(page, 'app');

  const browser = await page.context().newCDPSession(page);
  expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);
  for (const path of ['/health', '/malls', '/openapi.json', AUTHORIZE_PATH, '/application', '/media/none.jpg'])
    expect([path, (await page.goto(path))!.fromServiceWorker()]).toEqual([path, false]);

  const personal = new Set<string>();
  page.on('request', request => request.headers().authorization && personal.add(request.url()));
  await page.goto(`/app/receipts/${id}`);
  await page.getByRole('img', { name: 'Photo of the receipt' }).waitFor();
  await page.route('/reading/*', route => route.abort());
  await page.goto('/app/scan');
  await startClaim(page, 90_000);
  await page.goto('/app/profile');
  await tap(page, 'Sign out');
  await expectText(page, 'will be discarded');
  await tap(page, 'Sign out anyway');
  await expectText(page, 'Sign in or register');

  const kept = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await until(
    async () => !new RegExp(`${member.id}|${member.token}|${id}|Rahasia|"records":\\[\\{`).test(await kept()),
    'an empty storage',
    10_000
  );
  expect([...personal].join()).toContain('/media/');
  const isInHttpCache = (url: string) => fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(Boolean, () => false);
  for (const url of personal) expect([url, await page.evaluate(isInHttpCache, url)]).toEqual([url, false]);
  expect(await storedPaths(page, 'app')).toEqual(released);
  expect((await page.evaluate(() => caches.keys())).sort()).toEqual(['app', 'reader']);
});

test('a new release leaves an open tab its form and its screens, keeps a queued claim, and then replaces the old one', async () => {
  const member = await site.newMember();
  const page = await openInstalled(member);
  const context = page.context();
  await context.route('/models/*', route => route.abort());
  await context.route('/receipts', route => route.abort());
  await tap(page, /^Scan/);
  const { fields, tenantName } = await startClaim(page, 150_000);
  await page.getByLabel('Total (Rp)').fill('150000');

  await installation.release('next');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectText(page, 'A new version is ready.');
  expect(await page.getByLabel('Total (Rp)').inputValue()).toMatch(/150\.?000/);
  await tap(page, /^Tenant:/);
  await page.getByLabel('Search', { exact: true }).fill(tenantName);
  await tap(page, tenantName, 'radio');
  await page.getByLabel('Purchase date').fill(fields.purchaseDate);
  await page.getByLabel('Receipt number').fill(fields.receiptNo);
  await tap(page, 'Submit');
  await expectText(page, 'Waiting to upload');

  // A second tab gets the new release, and must not clear the old one away.
  const second = await context.newPage();
  await second.goto('/');
  expect(await scriptsOf(second)).toEqual((await scriptsOf(second)).map(() => expect.stringContaining('-next.js')));
  await second.close();
  await tap(page, 'More', 'tab');
  await tap(page, 'Profile');
  await expectText(page, member.email);
  const [profileCode] = (await page.evaluate(() => performance.getEntries().map(({ name }) => name))).filter(url =>
    url.includes('/ProfileScreen')
  );
  expect((await fetch(profileCode!)).status).toBe(404);

  await page.close();
  await context.unroute('/receipts');
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expectText(reopened, /\+15 points from/);
  const isOld = (path: string) => /-[\da-f]{32}\.js$/.test(path);
  await until(async () => !(await storedPaths(reopened, 'app')).some(isOld), 'the old release to go', 10_000);
});
