import type { Page } from 'playwright-core';
import { dateIn } from '../../domain/common/time';
import { drawReceipt } from '../../server/demo/drawReceipt';
import type { TillPrint } from '../../server/demo/receipt/demoTill';
import { TILLS } from '../api/tillFixtures';
import type { HttpMember } from '../support/httpClient';
import { until } from '../support/program';
import { decisionOn } from '../support/sampleClaim';
import { pickFromGallery } from './claiming';
import { expectText, loseNextAnswer, setUpSite, tap } from './harness';

const site = setUpSite();
let staff: HttpMember;
let sales = 0;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});

async function receiptFrom(till: TillPrint) {
  sales++;
  const fields = {
    receiptNo: `KS-${23_456 + 7_319 * sales}`,
    purchaseDate: dateIn(new Date(), 'Asia/Jakarta'),
    amountIdr: 95_000 + 35_000 * sales,
  };
  const purchaseTime = `1${sales}:${10 + 6 * sales}`;
  return {
    fields,
    photo: await drawReceipt({ ...fields, till, tenantName: '', mallName: 'Griya Nusa Living', purchaseTime, totalIdr: fields.amountIdr }),
  };
}

async function claimInReview(member: HttpMember, tenantId: string, till: TillPrint) {
  const { fields, photo } = await receiptFrom(till);
  const claim = await decisionOn(member, (await member.upload('/receipts', { ...fields, tenantId }, photo)).body.id);
  expect(claim.status).toBe('in_review');
  return claim;
}

async function expectPrefilled(page: Page, { fields, photo }: Awaited<ReturnType<typeof receiptFrom>>) {
  await pickFromGallery(page, photo);
  await expectText(page, 'Check the details, then submit.');
  expect(await page.getByLabel('Receipt number').inputValue()).toBe(fields.receiptNo);
}

test('after three approvals at the desk, a receipt that never names its tenant is prefilled and approved by itself', async () => {
  const [member, tenantId] = [await site.newMember(), 'kopi-lereng-senja'];
  const claims = [];
  for (const till of [TILLS.first, TILLS.first, TILLS.first, TILLS.second]) claims.push(await claimInReview(member, tenantId, till));

  const desk = await site.open(`/app/staff/review?id=${claims[0].id}`, { as: staff });
  for (const [index, lesson] of ['Learning its till: 1 of 3', 'Learning its till: 2 of 3', 'Its till is now known: 3 of 3'].entries()) {
    await tap(desk, `Approve, +${Math.floor(claims[index].amountIdr / 10_000)} points`);
    await expectText(desk, lesson);
  }
  // The desk has moved on to the receipt from another till.
  await tap(desk, 'Known till');
  await desk.getByRole('img', { name: 'Photo of the receipt' }).waitFor();

  const newcomer = await site.newMember();
  const phone = await site.open('/app/scan', { as: newcomer });
  await expectPrefilled(phone, await receiptFrom(TILLS.first));
  await phone.getByLabel('Tenant: Kopi Lereng Senja').waitFor();
  await tap(phone, 'Submit');
  const { id } = await until(async () => (await newcomer.get('/me/receipts')).body.items[0], 'the upload');
  expect(await decisionOn(newcomer, id)).toMatchObject({ tenantId, status: 'auto_approved', points: 27 });
});

test('staff photograph a specimen, though its answer is lost, and then forget its till', async () => {
  const page = await site.open('/', { as: staff });
  await tap(page, 'Staff', 'tab');
  await tap(page, 'Tills');
  await tap(page, /^Batik Larasvati.*Till not known/);
  await tap(page, 'Photograph a specimen');
  await expectPrefilled(page, await receiptFrom(TILLS.second));

  await loseNextAnswer(page, '**/specimens');
  await tap(page, 'Add specimen');
  await expectText(page, '2 more receipts from this till make it known.');
  const [{ imageKey }] = (await staff.get('/staff/tenants/batik-larasvati/tills')).body.tills;
  expect((await staff.get(`/media/${imageKey}`)).status).toBe(200);

  await tap(page, /^Forget$/);
  await tap(page, 'Forget till');
  await expectText(page, 'No till is known yet');
  expect((await staff.get(`/media/${imageKey}`)).status).toBe(404);
});
