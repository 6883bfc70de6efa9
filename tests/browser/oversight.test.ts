import type { HttpMember } from '../support/httpClient';
import { DEMO_MALL, expectText, loseNextAnswer, setUpSite, tap } from './harness';

const site = setUpSite();
let staff: HttpMember;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});

test('at a routine check, staff confirm one unseen claim, reverse the rest and suspend the person, who can write to support', async () => {
  const member = await site.signIn('demo.newcomer@example.com');
  const [waiting] = (await member.get('/me/receipts')).body.items;
  const phone = await site.open(`/app/receipts/${waiting.id}`, { as: member });
  await expectText(phone, 'Routine check');
  await expectText(phone, /Expect an answer by/);

  const desk = await site.open('/app/staff/worth-a-look', { as: staff });
  await expectText(desk, '3 unseen claims add up to Rp2.946.000, just under the allowance.');
  await desk.goto(`/app/staff/review?id=${waiting.id}`);
  await tap(desk, 'Confirm');
  await tap(desk, 'Reverse all 2 unseen claims');
  await tap(desk, 'Take the points back');
  await expectText(desk, 'Staff have seen every claim');
  expect((await member.get('/me')).body.pointsBalance).toBe(98);

  await tap(desk, 'Check or suspend this member');
  await tap(desk, /^Suspend this member/);
  await desk.getByRole('textbox', { name: 'Reason' }).fill('The shop does not know these receipts');
  await loseNextAnswer(desk, /suspend$/);
  await tap(desk, /^Suspend$/);
  await expectText(desk, /Suspended since/);

  await phone.goto('/app/scan');
  await expectText(phone, /The shop does not know these receipts/);
  await tap(phone, 'Write to support');
  await phone.waitForURL(/topic=technical/);

  await tap(desk, 'End the suspension');
  await tap(desk, 'Reinstate');
  await expectText(desk, /^Suspend this member/);
  expect((await member.get('/me')).body.suspension).toBeNull();
});

test('a partial refund whose answer is lost is entered once, and both sides see the debt', async () => {
  const member = await site.signIn('demo.debtor@example.com');
  const desk = await site.open(`/app/staff/members/${member.id}`, { as: staff });
  await expectText(desk, '50 points owed');
  await tap(desk, /Sate Bara Kenari/);
  await tap(desk, 'Reverse receipt');
  await tap(desk, 'The purchase was refunded', 'radio');
  await desk.getByRole('textbox', { name: 'Amount refunded' }).fill('100.000');
  await expectText(desk, 'Takes back 10 of 35 points');
  await loseNextAnswer(desk, /reverse$/);
  await tap(desk, 'Reverse receipt');
  await expectText(desk, 'Refund recorded');

  const phone = await site.open('/app/points', { as: member });
  await expectText(phone, '60 points owed');
  await expectText(phone, '35 points paid off what was owed');
});

test("staff reverse a stolen receipt from its owner's refused claim, which the owner sends again in one tap", async () => {
  const [thief, owner] = [await site.newMember(), await site.newMember()];
  const { jpegBase64, ...paper } = (await owner.get(`/demo/sample-receipt?mallId=${DEMO_MALL}`)).body;
  const photo = Buffer.from(jpegBase64, 'base64');
  await thief.get(`/me/receipts/${(await thief.upload('/receipts', paper, photo)).body.id}?wait=20`);
  const { receiptId } = (await owner.upload('/receipts', paper, photo)).body;

  const desk = await site.open(`/app/staff/review?id=${receiptId}`, { as: staff });
  await tap(desk, /Sent by another member/);
  await tap(desk, /^Reverse$/);
  await tap(desk, 'This receipt belongs to another shopper', 'radio');
  await tap(desk, 'Take the points back');
  await expectText(desk, 'This claim is closed.');

  const phone = await site.open(`/app/receipts/${receiptId}`, { as: owner });
  await loseNextAnswer(phone, /take-up$/);
  await tap(phone, 'Send it again');
  await expectText(phone, 'Our staff are checking it');
  expect((await owner.get('/me/receipts')).body.items).toMatchObject([{ status: 'in_review' }, { status: 'rejected' }]);
});
