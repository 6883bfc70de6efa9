import { join } from 'node:path';
import type { Page, Route } from 'playwright-core';
import sharp from 'sharp';
import { dateIn, DAY_MS } from '../../domain/common/time';
import { formatCode } from '../../domain/vouchers/voucher';
import { anyPhoto } from '../api/fixtures';
import type { HttpMember } from '../support/httpClient';
import { publishOffer } from '../support/offers';
import { scratchFolder, until } from '../support/program';
import { decisionOn } from '../support/sampleClaim';
import { freshReceipt, pickFromGallery } from './claiming';
import { DEMO_MALL, DESKTOP, expectText, loseTouchAfter, setUpSite, shownText, tap } from './harness';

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
  await page.getByPlaceholder('Search').fill(tenant);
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
  await tap(desk, /^Voucher to collect/);
  await desk.getByLabel('Title', { exact: true }).fill(title);
  const uploadAsked = new Promise<Route>(resolve => void desk.route('**/staff/media', resolve, { times: 1 }));
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), tap(desk, 'Choose image')]);
  await chooser.setFiles({ name: 'artwork.jpg', mimeType: 'image/jpeg', buffer: await anyPhoto() });
  const upload = await uploadAsked;
  await tap(desk, 'Publish');
  await expectText(desk, 'still uploading');
  await upload.continue();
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
  await tap(counter, 'Use voucher');
  await expectText(counter, 'Redeemed at Roti Pagi Ceria');
  await expectText(phone, 'At Roti Pagi Ceria on');
  await tap(counter, 'Next voucher');
  // The scanner reports the code that is still in view five more times.
  await counter.waitForTimeout(1_500);
  expect(requests.filter(path => path === '/staff/vouchers/redeem')).toHaveLength(1);
  const [{ code }] = (await member.get('/me/vouchers')).body.items;
  await typeCode(counter, code);
  await expectText(counter, 'Already used');
  await counter.goto('/app/staff/voucher-uses');
  await tap(counter, 'Undo');
  await tap(counter, 'Undo the use');
  await expectText(counter, 'The voucher is active again');
  await staff.post('/staff/vouchers/redeem', { code, tenantId: 'roti-pagi-ceria' });

  expect((await staff.get(results)).body.totals).toMatchObject({ opened: 1, collected: 1, used: 1 });
  await tap(desk, 'End early');
  await desk.getByRole('dialog').getByRole('button', { name: 'End early' }).click();
  await expectText(desk, '1 collected · 1 used');
  await expectText(desk, 'Promo ended');
});

test('an editor keeps what was typed when a colleague has changed the promo, and says when its period is over', async () => {
  const id = await publishOffer(staff, DEMO_MALL, 'Shared draft');
  const desk = await site.open(`/app/staff/promo-editor?id=${id}`, { as: staff });
  await desk.getByLabel('Description').fill('Typed here');
  await staff.patch(`/staff/promos/${id}`, { featured: true, memberOnly: false });
  await tap(desk, /^Save$/);
  await expectText(desk, 'Someone else has just changed the members-only setting and place on Home');
  await desk.getByLabel('Starts: date').fill('2026-01-01');
  await desk.getByLabel('Ends: date').fill('2026-01-02');
  await tap(desk, /^Save$/);
  await tap(desk, 'Publish anyway');
  const saved = await until(
    async () => (await staff.get(`/staff/promos/${id}`)).body.endsAt < '2026-02' && staff.get(`/staff/promos/${id}`),
    'the save'
  );
  expect(saved.body).toMatchObject({ body: 'Typed here', featured: true, memberOnly: false });
});

test('a save whose answer was lost makes one promo, and a stop or a cap by a colleague is not undone unasked', async () => {
  const desk = await site.open('/app/staff/promos', { as: staff });
  await tap(desk, 'New promo');
  await tap(desk, /^Win-back/);
  await desk.getByLabel('Title', { exact: true }).fill('Lost anser');
  await desk.getByLabel('Days without a receipt').fill('');
  await tap(desk, 'Publish');
  await expectText(desk, 'Fill this in');
  await desk.getByLabel('Days without a receipt').fill('900');
  const reconnect = await loseTouchAfter(desk, '**/staff/promos');
  await tap(desk, 'Publish');
  await expectText(desk, 'may have gone through');
  await reconnect();
  await desk.getByLabel('Title', { exact: true }).fill('Lost answer');
  await tap(desk, 'Publish');
  await expectText(desk, 'Lost answer');
  const made = (await staff.get('/staff/promos')).body.items.filter(({ title }: { title: string }) => title.startsWith('Lost'));
  expect(made).toMatchObject([{ title: 'Lost answer', audience: { lapsedDays: 900 } }]);

  await desk.goto(`/app/staff/promo-editor?id=${made[0].id}`);
  await desk.getByLabel('Description').fill('Typed here');
  await staff.patch(`/staff/promos/${made[0].id}`, { status: 'draft', earning: { ...made[0].earning, maxPointsPerMember: 200 } });
  await tap(desk, /^Save$/);
  await expectText(desk, 'Someone else has just changed');
  await tap(desk, 'Publish');
  await expectText(desk, 'A colleague has stopped this promo');
  expect(await desk.getByLabel('Most bonus points per member').inputValue()).toBe('200');
});

describe('the recipes that pay or have an audience', () => {
  async function publish(desk: Page, recipe: string, title: string, sentence: string, fillIn?: () => Promise<unknown>): Promise<void> {
    await tap(desk, 'New promo');
    await tap(desk, new RegExp(`^${recipe}`));
    await desk.getByLabel('Title', { exact: true }).fill(title);
    await fillIn?.();
    await expectText(desk, sentence);
    await expectText(desk, 'Members it is for today');
    await tap(desk, 'Publish');
    await desk.getByRole('button', { name: new RegExp(`^${title}`) }).waitFor();
  }

  async function addTemplate(desk: Page, name: string): Promise<void> {
    await tap(desk, 'New template');
    await desk.getByLabel('Voucher name').fill(name);
    await tap(desk, /^Save$/);
  }

  test("each runs from the editor to the member's history or wallet", async () => {
    const desk = await site.open('/app/staff/promos', { as: staff, viewport: DESKTOP });
    const receipt = await freshReceipt(235_000);
    await publish(
      desk,
      'Points multiplied',
      'Weekend Double',
      `Members get 2× points on receipts from ${receipt.tenantName}.`,
      async () => {
        await tap(desk, /^Tenants/);
        await tap(desk, new RegExp(`^${receipt.tenantName}`), 'checkbox');
        await tap(desk, /^Done/);
      }
    );
    await publish(desk, 'Bonus points', 'Extra Seven', '7 bonus points', () => desk.getByLabel('Points for each receipt').fill('7'));
    await publish(desk, 'Spend and get', 'Half a Million', '“Big bag” for spending Rp500.000', () => addTemplate(desk, 'Big bag'));
    await publish(desk, 'Birthday', 'Happy Day', '“Birthday tart” to collect', () => addTemplate(desk, 'Birthday tart'));
    await publish(desk, 'Welcome', 'Hello There', 'Members who joined in the last 30 days get 50 bonus points');
    await publish(desk, 'Win-back', 'Missed You', 'with no receipt for 2 days', () => desk.getByLabel('Days without a receipt').fill('2'));

    const member = await site.newMember();
    await member.patch('/me', { birthDate: `1992${dateIn(Date.now(), 'Asia/Jakarta').slice(4)}` });
    const phone = await site.open('/app/scan', { as: member });
    await pickFromGallery(phone, receipt.photo);
    await expectText(phone, '+23, and +50 from Hello There, +23 from Weekend Double, 2 more promos');
    await tap(phone, /^Submit/);
    await expectText(phone, 'Rp235.000 counted');
    await phone.goto('/');
    await expectText(phone, '47%');

    const claim = async (by: HttpMember, amountIdr: number) => {
      const { fields, photo } = await freshReceipt(amountIdr);
      return decisionOn(by, (await by.upload('/receipts', fields, photo)).body.id);
    };
    await claim(member, 300_000);
    const offered: { id: string; title: string }[] = (await member.get('/promos')).body.items;
    await phone.goto(`/app/promos/${offered.find(({ title }) => title === 'Happy Day')?.id}`);
    await tap(phone, 'Collect voucher');
    await expectText(phone, 'Show my voucher');
    await phone.goto('/app/vouchers');
    for (const title of ['Big bag', 'Birthday tart']) await expectText(phone, title);
    await phone.goto('/app/points');
    for (const title of ['Weekend Double', 'Extra Seven', 'Hello There']) await expectText(phone, title);

    // Their last receipt is two days old.
    const lapsed = await site.signIn('member@example.com');
    await claim(lapsed, 100_000);
    await expectText(await site.open('/app/points', { as: lapsed }), 'Missed You');
  });
});
