import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { DAY_MS } from '../../domain/common/time';
import { formatCode } from '../../domain/vouchers/voucher';
import { anyPhoto } from '../api/fixtures';
import type { HttpMember } from '../support/httpClient';
import { publishOffer } from '../support/offers';
import { scratchFolder, until } from '../support/program';
import { DEMO_MALL, DESKTOP, expectText, setUpSite, shownText, tap } from './harness';

const site = setUpSite();
const folder = scratchFolder();
let staff: HttpMember;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});
afterAll(() => folder.remove());

const MEMBER_PROMO = { id: 'kopi-berdua', title: 'Beli 1 gratis 1 kopi susu' };
const PUBLIC_PROMO = { id: 'pekan-ruang-tamu', title: 'Hemat Rp500.000 untuk sofa baru' };

const qrCode = (page: Page) => page.getByRole('img', { name: 'QR code of the voucher' });
const storedOn = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));

async function openCounter(tenant: string, cameraFile?: string): Promise<Page> {
  const page = await site.open('/app/staff/redeem', { as: staff, cameraFile });
  await tap(page, /^Tenant/);
  await tap(page, tenant, 'radio');
  return page;
}

async function typeCode(counter: Page, code: string): Promise<void> {
  await counter.getByLabel('Voucher code').fill(code);
  await counter.keyboard.press('Enter');
}

test('acceptance check 8: Collection limit', async () => {
  const member = await site.newMember();
  const page = await site.open(`/app/promos/${MEMBER_PROMO.id}`, { as: member });
  await tap(page, 'Collect voucher');
  await expectText(page, 'Show my voucher');
  await tap(page, 'Collect voucher');
  await expectText(page, 'already collected');
  expect((await member.get('/me/vouchers')).body.items).toHaveLength(1);
});

test('acceptance check 9: Voucher expiry', async () => {
  const member = await site.signIn('member@example.com');
  const [voucher] = (await member.get('/me/vouchers?status=expired')).body.items;
  const page = await site.open('/app/vouchers', { as: member });
  await expectText(page, 'Valid until');
  expect(await shownText(page, voucher.title).count()).toBe(0);
  await tap(page, 'Expired', 'tab');
  await tap(page, voucher.title);
  await expectText(page, 'can no longer be scanned');
  expect(await qrCode(page).count()).toBe(0);

  const counter = await openCounter('Pulau Petualang');
  await typeCode(counter, formatCode(voucher.code).toLowerCase());
  await expectText(counter, 'It was valid until');
});

test('a voucher that was never opened can be shown offline, and expires there on time', async () => {
  const member = await site.newMember();
  const promoId = await publishOffer(staff, DEMO_MALL, 'Offline tea');
  const { code } = (await member.post(`/promos/${promoId}/collect`)).body;
  const page = await site.open('/', { as: member });
  await until(async () => (await storedOn(page)).includes(code), 'the wallet to be stored');
  const screens = ['VouchersScreen', 'VoucherDetailScreen', 'PromoDetailScreen'];
  await page.waitForFunction(
    names => names.every(name => performance.getEntriesByType('resource').some(file => file.name.includes(name))),
    screens
  );
  await page.context().setOffline(true);

  await tap(page, MEMBER_PROMO.title);
  await tap(page, 'Collect voucher');
  await expectText(page, 'needs a connection');
  await page.goBack();
  await tap(page, 'My vouchers');
  await tap(page, 'Offline tea');
  await expectText(page, formatCode(code));
  await qrCode(page).waitFor();
  await page.clock.setFixedTime(Date.now() + 8 * DAY_MS);
  await expectText(page, 'can no longer be scanned');
});

test('a guest who taps Collect signs in and lands back on the promo', async () => {
  const { email } = await site.newMember();
  const page = await site.open('/app/promos');
  await expectText(page, 'Members get more');
  await tap(page, PUBLIC_PROMO.title);
  await tap(page, 'Collect voucher');
  await site.passSignInPage(page, email);
  await page.waitForURL(`**/app/promos/${PUBLIC_PROMO.id}`);
  await until(async () => (await storedOn(page)).includes(email), 'the sign-in');
  await tap(page, 'Collect voucher');
  await expectText(page, 'Show my voucher');
});

test('a guest who opens a link to a member promo sees none of it, signs in and lands on it', async () => {
  const { email } = await site.newMember();
  const page = await site.open(`/app/promos/${MEMBER_PROMO.id}`);
  await expectText(page, 'This link may be for members');
  expect(await page.content()).not.toContain(MEMBER_PROMO.title);
  await tap(page, 'Sign in');
  await site.passSignInPage(page, email);
  await page.getByRole('heading', { name: MEMBER_PROMO.title }).waitFor();
  await expectText(page, 'Ends in');
});

test('a member below the tier sees the promo locked, with the points still needed', async () => {
  const page = await site.open('/app/promos/batik-gold', { as: await site.newMember() });
  await expectText(page, 'Earn 1,000 more points to reach Gold');
  expect(await page.getByRole('button', { name: 'Collect voucher' }).isDisabled()).toBe(true);
});

test('nothing member-only stays on the device after sign-out', async () => {
  const member = await site.newMember();
  const page = await site.open('/', { as: member });
  await tap(page, MEMBER_PROMO.title);
  await tap(page, 'Collect voucher');
  await expectText(page, 'Show my voucher');
  const [{ code }] = (await member.get('/me/vouchers')).body.items;
  const traces = async () => {
    const everything = (await storedOn(page)) + (await page.content());
    return [MEMBER_PROMO.id, MEMBER_PROMO.title, code].filter(trace => everything.includes(trace));
  };
  await until(async () => (await traces()).length === 3, 'the promo and its voucher to be stored');

  await member.post('/auth/sign-out');
  await page.goto('/');
  await expectText(page, 'Sign in to earn points');
  await expectText(page, PUBLIC_PROMO.title);
  await until(async () => (await traces()).length === 0, 'every trace to go', 10_000);
});

async function writeAndPublish(desk: Page, title: string): Promise<void> {
  await tap(desk, 'New promo');
  await desk.getByLabel('Title', { exact: true }).fill(title);
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), tap(desk, 'Choose image')]);
  await chooser.setFiles({ name: 'artwork.jpg', mimeType: 'image/jpeg', buffer: await anyPhoto() });
  await expectText(desk, 'Replace image');
  await tap(desk, 'Feature on Home', 'switch');
  await tap(desk, 'New template');
  await desk.getByLabel('Voucher name').fill('One free croissant');
  await tap(desk, /^Save$/);
  await expectText(desk, '0 of 100 issued');
  await tap(desk, 'Preview');
  await expectText(desk, 'Collect voucher');
  await tap(desk, 'As a guest', 'tab');
  await expectText(desk, 'Guests never see this promo');
  await tap(desk, 'Close');
  await tap(desk, 'Save draft');
  await tap(desk, title);
  await tap(desk, 'Publish');
  await desk.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expectText(desk, 'End early');
}

test('a whole campaign: staff publish, a member is notified and collects, and staff scan the QR code', async () => {
  const title = 'Croissant morning';
  const member = await site.newMember();
  const desk = await site.open('/app/staff/promos', { as: staff, viewport: DESKTOP });
  await writeAndPublish(desk, title);
  await expectText(desk, 'Members notified');
  const results = `/staff/promos/${new URL(desk.url()).searchParams.get('id')}/results`;
  expect((await staff.get(results)).body.totals.notified).toBeGreaterThan(0);

  const phone = await site.open('/', { as: member });
  await tap(phone, title);
  await tap(phone, 'Collect voucher');
  await tap(phone, 'Show my voucher');
  const cameraFile = join(folder.path, 'voucher.mjpeg');
  await sharp(await qrCode(phone).screenshot())
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .jpeg()
    .toFile(cameraFile);

  const counter = await openCounter('Roti Pagi Ceria', cameraFile);
  const requests: string[] = [];
  counter.on('request', request => requests.push(new URL(request.url()).pathname));
  await expectText(counter, 'Redeemed at Roti Pagi Ceria');
  await expectText(phone, 'At Roti Pagi Ceria on');
  await tap(counter, 'Next voucher');
  // The scanner reports the code that is still in view five more times.
  await counter.waitForTimeout(1_500);
  expect(requests.filter(path => path === '/staff/vouchers/redeem')).toHaveLength(1);
  await typeCode(counter, (await member.get('/me/vouchers')).body.items[0].code);
  await expectText(counter, 'Already used');

  expect((await staff.get(results)).body.totals).toMatchObject({ opened: 1, collected: 1, used: 1 });
  await tap(desk, 'End early');
  await desk.getByRole('dialog').getByRole('button', { name: 'End early' }).click();
  await expectText(desk, '1 collected · 1 used');
  await expectText(desk, 'Promo ended');
});
