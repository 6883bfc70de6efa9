import { addOffer } from '../api/promoFixtures';
import type { HttpMember } from '../support/httpClient';
import { DEMO_MALL, expectText, setUpSite, tap } from './harness';

const site = setUpSite();
let manager: HttpMember;

beforeAll(async () => {
  manager = await site.signIn('staff.one@example.com');
});

async function collected(member: HttpMember, title: string) {
  const period = { startsAt: new Date(Date.now() - 60_000).toISOString(), endsAt: new Date(Date.now() + 3_600_000).toISOString() };
  const promo = await addOffer(manager, { title }, { mallIds: [DEMO_MALL], ...period });
  return (await member.post(`/promos/${promo.id}/collect`)).body;
}

test('a manager hires a cashier, who opens on the scanner, uses a voucher, sees nothing else, and is revoked', async () => {
  const office = await site.open('/app/staff/team', { as: manager });
  await tap(office, 'Add staff');
  await office.getByRole('textbox', { name: 'E-mail address or phone number' }).fill('cashier@example.org');
  await tap(office, 'Save');
  await expectText(office, 'Fill this in.');
  await tap(office, /^Tenant/);
  await tap(office, /Kopi Lereng Senja/, 'radio');
  await tap(office, 'Save');
  await expectText(office, 'Cashier · Kopi Lereng Senja');

  const member = await site.newMember();
  const { code } = await collected(member, 'Free coffee');
  const cashier = await site.signIn('cashier@example.org');
  await cashier.patch('/me', { name: 'Test Cashier' });

  const counter = await site.open('/', { as: cashier });
  await counter.getByPlaceholder('XXXX-XXXX-XXXX').fill(code);
  await counter.keyboard.press('Enter');
  await expectText(counter, 'Free coffee');
  await tap(counter, 'Use voucher');
  await expectText(counter, 'Redeemed at');
  expect((await member.get('/me/vouchers')).body.items).toMatchObject([{ status: 'used', usedAtTenantName: 'Kopi Lereng Senja' }]);

  await counter.goto('/app/staff');
  await tap(counter, 'Vouchers used');
  await expectText(counter, 'Free coffee');
  expect(await counter.getByText(/^(Members|Review receipts|Team)$/).count()).toBe(0);
  await counter.goto('/app/staff/members');
  await expectText(counter, 'Not part of your role');

  await tap(office, /cashier@example.org/);
  await tap(office, 'Revoke this role');
  await office.getByRole('button', { name: 'Revoke this role' }).last().click();
  await expectText(office, 'Role revoked');
  expect((await cashier.get('/me')).body.role).toBe('member');
});

test('the desk hands a parking voucher over at customer service', async () => {
  const member = await site.newMember();
  const { id, code } = await collected(member, 'Free parking');
  const phone = await site.open(`/app/vouchers/${id}`, { as: member });
  await expectText(phone, 'Show this to the staff to use it or pick it up.');
  const desk = await site.open('/app/staff/redeem', { as: manager });
  await tap(desk, /^Tenant or customer service/);
  await tap(desk, /^Customer Service/, 'radio');
  await desk.getByLabel('Voucher code').fill(code);
  await desk.keyboard.press('Enter');
  await tap(desk, 'Use voucher');
  await expectText(phone, 'At Customer Service on');
});

test('a large adjustment and a move wait, and a colleague confirms the one and declines the other', async () => {
  const member = await site.newMember('Prize Winner');
  const desk = await site.open(`/app/staff/members/${member.id}`, { as: manager });
  await tap(desk, 'Adjust points');
  await desk.getByRole('textbox', { name: 'Points' }).fill('5.000');
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Won the quiz');
  await tap(desk, 'Add 5,000 points');
  await expectText(desk, 'Mall Staff asked for this. It waits for a colleague to confirm.');
  expect((await member.get('/me')).body.pointsBalance).toBe(0);

  await tap(desk, 'Change or delete the account');
  await tap(desk, 'Move to a new number or address');
  await desk.getByRole('textbox', { name: 'E-mail address or phone number' }).fill('0812 5550 0099');
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Rang the desk');
  await tap(desk, 'Save');
  await desk.getByRole('button', { name: 'Save' }).waitFor({ state: 'detached' });

  const colleague = await site.open('/app/staff/confirmations', { as: await site.signIn('staff@example.com') });
  await expectText(colleague, 'Move the account to +6281255500099');
  await tap(colleague, /^Confirm$/);
  await colleague.getByText('Won the quiz').waitFor({ state: 'hidden' });
  await tap(colleague, 'Decline');
  await expectText(colleague, 'Nothing waits');
  expect((await member.get('/me')).body).toMatchObject({ pointsBalance: 5_000, phone: null });
});
