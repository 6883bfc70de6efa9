import type { Page } from 'playwright-core';
import { formatRupiah } from '../../domain/common/money';
import { plainPaperPhoto } from '../receipts/papers';
import type { HttpMember } from '../support/httpClient';
import { freshReceipt } from './claiming';
import { DEMO_MALL, DESKTOP, expectText, setUpSite, tap } from './harness';

const site = setUpSite();
let staff: HttpMember;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});

/** Claims a fresh receipt for more than its printed total, which the reader notices. */
async function overclaim(member: HttpMember) {
  const { jpegBase64, ...paper } = (await member.get(`/demo/sample-receipt?mallId=${DEMO_MALL}`)).body;
  const claimed = await member.upload('/receipts', { ...paper, amountIdr: paper.amountIdr + 100_000 }, Buffer.from(jpegBase64, 'base64'));
  const receipt = (await member.get(`/me/receipts/${claimed.body.id}?wait=20`)).body;
  expect(receipt.status).toBe('in_review');
  return { ...receipt, printedIdr: paper.amountIdr };
}

const expectHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true }).waitFor();

test('acceptance check 5: staff review', async () => {
  const member = await site.newMember();
  const receipt = await overclaim(member);
  const reason = 'The total is not the one on the receipt';

  const desk = await site.open('/app/staff/review', { as: staff });
  await tap(desk, /^Total differs · /, 'radio');
  await tap(desk, receipt.receiptNo);
  await expectText(desk, formatRupiah(receipt.printedIdr));
  await tap(desk, /^Reject$/);
  await tap(desk, 'Reject claim');
  await expectText(desk, 'Choose a reason or type one.');
  await desk.getByLabel('In your own words').fill(reason);
  await tap(desk, 'Reject claim');
  await expectText(desk, `${receipt.tenantName}: rejected`);

  expect((await member.get(`/me/receipts/${receipt.id}`)).body).toMatchObject({ status: 'rejected', rejectReason: reason });
  expect((await member.get('/me/notifications')).body.items).toMatchObject([{ kind: 'receipt', targetId: receipt.id }]);
  const phone = await site.open('/app/inbox', { as: member });
  await tap(phone, 'Receipt not accepted');
  await expectText(phone, receipt.receiptNo);
  await expectText(phone, reason);
});

test('staff correct and approve a claim, then find and reverse it', async () => {
  const member = await site.newMember();
  const { id, receiptNo, printedIdr } = await overclaim(member);
  const points = Math.floor(printedIdr / 10_000);

  const desk = await site.open(`/app/staff/review?id=${id}`, { as: staff, viewport: DESKTOP });
  await tap(desk, /^Correct$/);
  await tap(desk, `Use ${formatRupiah(printedIdr)}, as read`);
  await tap(desk, `Approve, +${points} points`);
  await expectText(desk, `approved, +${points} points`);
  expect((await member.get('/me')).body.pointsBalance).toBe(points);

  await tap(desk, 'Decided', 'tab');
  await desk.getByRole('searchbox').fill(receiptNo);
  await tap(desk, receiptNo);
  await tap(desk, 'Reverse this receipt');
  await tap(desk, 'The purchase was refunded', 'radio');
  await tap(desk, 'Take the points back');
  await expectText(desk, 'This claim is closed.');
  expect((await member.get('/me')).body.pointsBalance).toBe(0);
});

test('staff decide no correction before they have seen it, and the member puts the claim right in one tap', async () => {
  const member = await site.newMember();
  const { id, amountIdr, printedIdr } = await overclaim(member);
  const desk = await site.open('/health', { as: staff });
  // The desk must not hear of the correction before its decision is sent.
  let unchanged = (await staff.get(`/staff/receipts/${id}`)).body;
  desk.on('request', request => request.url().endsWith('/approve') && (unchanged = undefined));
  await desk.route(`**/staff/receipts/${id}`, route => (unchanged ? route.fulfill({ json: unchanged }) : route.continue()));
  await desk.goto(`/app/staff/review?id=${id}`);
  await expectText(desk, formatRupiah(amountIdr));
  await member.post(`/me/receipts/${id}/correct`, { amountIdr: 9_000_000 });
  await member.get(`/me/receipts/${id}?wait=20`);

  await tap(desk, /^Approve/);
  await expectText(desk, `Total: from ${formatRupiah(amountIdr)} to Rp9.000.000`);
  expect(await desk.getByRole('button', { name: /^Approve/ }).count()).toBe(0);
  await tap(desk, 'Continue');
  await expectText(desk, 'Approve, +900 points');

  const phone = await site.open(`/app/receipts/${id}`, { as: member });
  await tap(phone, `Use ${formatRupiah(printedIdr)}`);
  await expectText(phone, 'Approved automatically');
  expect((await member.get('/me')).body.pointsBalance).toBe(Math.floor(printedIdr / 10_000));
});

test('one tap approves a part payment on what was paid', async () => {
  const member = await site.newMember();
  const { fields, tenantName } = await freshReceipt(9_500_000);
  const rows = 'Sofa Rotan=9.500.000|TOTAL=9.500.000|Uang Muka=500.000|Sisa=9.000.000';
  const { id } = (await member.upload('/receipts', fields, await plainPaperPhoto({ ...fields, tenantNames: [tenantName] }, rows))).body;
  await member.get(`/me/receipts/${id}?wait=20`);

  const desk = await site.open(`/app/staff/review?id=${id}`, { as: staff });
  await expectText(desk, 'Rp500.000 paid');
  await tap(desk, 'Approve Rp500.000, +50 points');
  await expectText(desk, 'approved, +50 points');
  expect((await member.get(`/me/receipts/${id}`)).body).toMatchObject({ status: 'approved', amountIdr: 500_000, points: 50 });
});

test('the queue is worked with the keyboard alone', async () => {
  const [first, second, third] = (await staff.get('/staff/receipts')).body.items;
  const desk = await site.open('/app/staff/review', { as: staff, viewport: DESKTOP });
  for (const [claim, key] of [
    [first, 'j'],
    [second, 'k'],
    [first, 'a'],
    [second, 'r'],
  ]) {
    await expectHeading(desk, claim.tenantName);
    await desk.getByRole('button', { name: /^Approve/ }).click({ trial: true });
    await desk.keyboard.press(key);
  }
  await expectText(desk, 'Why is it rejected?');
  await desk.keyboard.press('1');
  await desk.keyboard.type('a crack');
  await desk.keyboard.press('Enter');
  await expectHeading(desk, third.tenantName);

  const outcomes = await Promise.all([first, second, third].map(async ({ id }) => (await staff.get(`/staff/receipts/${id}`)).body));
  expect(outcomes).toMatchObject([
    { status: 'approved' },
    { rejectReason: 'the photo is too unclear to read: a crack' },
    { status: 'in_review' },
  ]);
});
