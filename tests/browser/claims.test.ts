import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { Receipt } from '../../domain/claims/receipt';
import { formatRupiah } from '../../domain/common/money';
import { heicHeader } from '../support/heic';
import type { HttpMember } from '../support/httpClient';
import { until } from '../support/program';
import { freshReceipt, pickFromGallery } from './claiming';
import { goOfflineAfter } from './goOffline';
import { expectText, setUpSite, shownText, tap } from './harness';

const site = setUpSite();
// Loading the models and reading takes a busy machine longer than anything else here.
const untilRead = (page: Page) => shownText(page, 'Check the details, then submit.').waitFor({ timeout: 90_000 });
const receiptsOf = async (member: HttpMember): Promise<Receipt[]> => (await member.get('/me/receipts')).body.items;

async function scan(page: Page, photo: Buffer) {
  await pickFromGallery(page, photo);
  await untilRead(page);
}

async function enterByHand(page: Page, amountIdr: number) {
  const { photo, fields, tenantName } = await freshReceipt(amountIdr);
  await pickFromGallery(page, photo);
  await expectText(page, 'Copy the details from your receipt.');
  await tap(page, /^Tenant:/);
  await page.getByLabel('Search', { exact: true }).fill(tenantName);
  await tap(page, tenantName, 'radio');
  await page.getByLabel('Total (Rp)').fill(`${formatRupiah(amountIdr)},-`);
  await page.getByLabel('Purchase date').fill(fields.purchaseDate);
  await page.getByLabel('Receipt number').fill(fields.receiptNo);
  return fields;
}

async function openScan() {
  const member = await site.newMember();
  return { member, page: await site.open('/app/scan', { as: member }) };
}

test('acceptance check 2: Earning points', async () => {
  const { member, page } = await openScan();
  await scan(page, (await freshReceipt(235_000)).photo);
  await tap(page, 'Submit');
  await expectText(page, 'New balance');
  await expectText(page, '+23 points');
  expect(await receiptsOf(member)).toMatchObject([{ status: 'auto_approved', amountIdr: 235_000, points: 23 }]);
  expect((await member.get('/me')).body.pointsBalance).toBe(23);

  await tap(page, 'View receipt');
  await expectText(page, 'Approved automatically');
  await page.goBack();
  await tap(page, 'Home', 'tab');
  await expectText(page, /^23( points)?$/);
});

test('acceptance check 3: Minimum amount', async () => {
  const { member, page } = await openScan();
  const { photo, fields, tenantName } = await freshReceipt(40_000);
  await scan(page, photo);
  await expectText(page, 'The minimum for a receipt is Rp50.000.');
  expect(await page.getByRole('button', { name: 'Submit' }).isDisabled()).toBe(true);

  expect(await member.upload('/receipts', fields, photo)).toMatchObject({
    status: 422,
    body: { reason: expect.stringMatching(/minimum/) },
  });
  await tap(page, 'Points', 'tab');
  await tap(page, tenantName);
  await expectText(page, 'Timeline');
  await expectText(page, 'Not accepted');
  await expectText(page, /minimum/i);
});

test('acceptance check 4: Duplicate receipt', async () => {
  const { photo, fields } = await freshReceipt(180_000);
  const first = await site.newMember('First Owner');
  const { id } = (await first.upload('/receipts', fields, photo)).body;
  expect((await first.get(`/me/receipts/${id}?wait=20`)).body.status).toBe('auto_approved');

  const { member, page } = await openScan();
  await scan(page, photo);
  await tap(page, 'Submit');
  await expectText(page, /already submitted/i);
  const [refused] = await receiptsOf(member);
  expect(refused).toMatchObject({ status: 'rejected', rejectReason: 'already submitted' });
  await tap(page, 'This is my receipt');
  await page.waitForURL(url => url.searchParams.get('refId') === refused!.id);
});

test('acceptance check 11: Offline receipt', async () => {
  const { member, page } = await openScan();
  // The first receipt has the reader downloaded.
  await scan(page, (await freshReceipt(60_000)).photo);
  await tap(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await page.context().setOffline(true);
  await scan(page, (await freshReceipt(310_000)).photo);
  await tap(page, 'Submit');
  await expectText(page, 'Waiting to upload');
  await tap(page, 'Points', 'tab');
  await page.getByRole('button', { name: /^Retry the receipt/ }).waitFor();
  expect(await receiptsOf(member)).toEqual([]);

  await page.context().setOffline(false);
  await expectText(page, /\+31 points from/);
  expect(await receiptsOf(member)).toMatchObject([{ status: 'auto_approved', amountIdr: 310_000 }]);
  expect(await page.getByText('Waiting to upload').count()).toBe(0);
});

test('a browser that goes offline before its first scan takes the claim by hand', async () => {
  const member = await site.newMember();
  const page = await site.open('/', { as: member });
  await goOfflineAfter(page, 'ScanScreen', '/tenants');

  await tap(page, /^Scan/);
  const fields = await enterByHand(page, 275_000);
  await tap(page, 'Submit');
  await expectText(page, 'Waiting to upload');

  await page.context().setOffline(false);
  await expectText(page, 'New balance');
  expect(await receiptsOf(member)).toMatchObject([fields]);
});

test('from Home, a clean receipt takes three taps', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  const cameraFile = join(folder, 'receipt.mjpeg');
  const { photo } = await freshReceipt(420_000);
  writeFileSync(cameraFile, await sharp(photo).resize(1080, 1440, { fit: 'contain' }).jpeg({ quality: 90 }).toBuffer());
  try {
    const page = await site.open('/', { as: await site.newMember(), cameraFile });
    let taps = 0;
    await page.exposeFunction('countTap', () => taps++);
    await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

    await tap(page, /^Scan/);
    await tap(page, 'Take photo');
    await untilRead(page);
    await tap(page, 'Submit');
    await expectText(page, 'New balance');
    await expectText(page, '+42 points');
    expect(taps).toBe(3);
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test('a newcomer earns with the sample receipt, whose claim outlives a reload half finished', async () => {
  const { member, page } = await openScan();
  await tap(page, 'Try a sample receipt');
  await untilRead(page);
  await page.goto('/');
  await tap(page, 'Continue');
  await tap(page, 'Submit');
  await expectText(page, 'New balance');
  expect(await receiptsOf(member)).toMatchObject([{ status: 'auto_approved' }]);
});

test('a file that is no picture is refused, a HEIC by name, and a large sideways one is stored upright and small', async () => {
  const { member, page } = await openScan();
  await pickFromGallery(page, Buffer.from('not a picture'));
  await expectText(page, /could not be opened as a picture/);
  await pickFromGallery(page, heicHeader(), 'application/octet-stream');
  await expectText(page, 'This is a HEIC photo');

  const { photo } = await freshReceipt(150_000);
  await scan(
    page,
    await sharp(await sharp(photo).resize({ height: 4000 }).toBuffer())
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer()
  );
  await tap(page, 'Submit');
  await expectText(page, 'New balance');
  const [receipt] = await receiptsOf(member);
  expect(await sharp((await member.get(`/media/${receipt!.imageKey}`)).body).metadata()).toMatchObject({ height: 1600 });
});

test('two tabs keep each other’s waiting claims, and each claim arrives once', async () => {
  const member = await site.newMember();
  const page = await site.open('/', { as: member });
  await page.context().route(/\/receipts$|\/reading\//, route => route.abort());
  const other = await page.context().newPage();
  await Promise.all([page.goto('/app/scan'), other.goto('/app/scan')]);
  for (const [index, tab] of [page, other].entries()) {
    await tab.bringToFront();
    await enterByHand(tab, 100_000 + index * 20_000);
    await tap(tab, 'Submit');
    await expectText(tab, 'Waiting to upload');
  }
  await page.goto('/');
  await expectText(page, '2 receipts are waiting to upload');

  await page.context().unrouteAll();
  await Promise.all([page.reload(), other.goto('/')]);
  await until(async () => (await receiptsOf(member)).length >= 2, 'both claims');
  await page.getByText(/waiting to upload/).waitFor({ state: 'hidden' });
  expect((await receiptsOf(member)).map(({ amountIdr }) => amountIdr).sort()).toEqual([100_000, 120_000]);
});
