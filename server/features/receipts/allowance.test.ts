import { eq } from 'drizzle-orm';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { malls } from '../malls/tables';
import { readClaim } from './readClaim';

const server = setUpServer();
const { submit, settled, inReview } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  await server.changeSettings({ SOLO_POINTS_PER_PERSON: '10000' });
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL, WITA_MALL)];
});

const MILLION = 1_000_000;
const statusOf = async (amountIdr: number, fields = {}) => (await settled(member, { amountIdr, ...fields })).status;

/** Staff take a moment over each decision. */
async function act(id: string, action: string, body?: object) {
  await server.travelTo(new Date(server.now.getTime() + 1_000));
  return staff.post(`/staff/receipts/${id}/${action}`, body);
}

async function vouchFor(amountIdr: number): Promise<string> {
  const { id } = await inReview(member, { amountIdr });
  expect((await act(id, 'approve')).status).toBe(200);
  return id;
}

/** Uses up what is left, in receipts under the review ceiling, and finds that nothing more fits. */
async function expectLeft(leftIdr: number) {
  for (let left = leftIdr; left > 0; left -= 10 * MILLION) expect(await statusOf(Math.min(left, 10 * MILLION))).toBe('auto_approved');
  expect(await statusOf(50_000)).toBe('in_review');
}

test('ten typed Rp9.990.000 receipts from a new account earn nothing until staff look', async () => {
  for (let sent = 0; sent < 10; sent++) expect(await statusOf(9_990_000)).toBe('in_review');
  expect(await balanceOf(member)).toBe(0);
});

test('the member reads of a routine check and its date, and no figure or reason', async () => {
  const receipt = await settled(member, { amountIdr: 3_000_001 });
  expect(receipt).toMatchObject({ status: 'in_review', isRoutineCheck: true, answerDueAt: '2027-01-09T05:00:00.000Z' });
  const answers = [receipt, ...(await Promise.all(['/programme', '/malls', '/me'].map(async path => (await member.get(path)).body)))];
  expect(JSON.stringify(answers)).not.toMatch(/allowance|spotCheck|3000000/i);
  expect((await staff.get(`/staff/receipts/${receipt.id}`)).body.reviewReasons).toEqual(['over_allowance']);
  expect((await inReview(member)).isRoutineCheck).toBe(false);
});

test('five aliases whose ten receipts are decided at the same moment get 300 points between them', async () => {
  const accounts = await server.addPerson(5);
  const ids: string[] = [];
  for (const account of [...accounts, ...accounts]) ids.push((await submit(account, { amountIdr: MILLION })).body.id);
  await Promise.all(ids.map(id => readClaim(server.ctx, id)));
  expect((await Promise.all(accounts.map(balanceOf))).reduce((sum, points) => sum + points)).toBe(300);
});

test('an automatic approval counts for 30 days', async () => {
  await statusOf(2 * MILLION);
  await server.travelDays(29.9);
  await expectLeft(MILLION);
  await server.travelDays(0.2);
  await expectLeft(2 * MILLION);
});

test.each([
  [[4], 7],
  [[25], 13],
  [[10, 10, 10, 10], 30],
])('after staff approve receipts of %j million, %d million are automatic', async (approved, allowance) => {
  for (const millions of approved) await vouchFor(millions * MILLION);
  await expectLeft(allowance * MILLION);
});

test('what staff approved counts for twelve months, and not once it is refunded', async () => {
  await vouchFor(9 * MILLION);
  await server.travelDays(366);
  await act(await vouchFor(5 * MILLION), 'reverse', { refundIdr: 4 * MILLION });
  await act(await vouchFor(5 * MILLION), 'reverse', { preset: 'refunded' });
  await expectLeft(4 * MILLION);
});

test('a confirmed claim counts as one that staff approved, and is confirmed once', async () => {
  const { id } = await settled(member, { amountIdr: 2 * MILLION });
  expect((await act(id, 'confirm')).body).toMatchObject({ status: 'auto_approved', isUnseen: false });
  expect((await act(id, 'confirm')).body.code).toBe('not_unseen');
  await expectLeft(5 * MILLION);
});

test("a mall's own first figure holds for claims there, and the settings elsewhere", async () => {
  await server.changeSettings({ ALLOWANCE_FIRST_IDR: '1000000' });
  await server.ctx.db
    .update(malls)
    .set({ allowanceFirstIdr: 8 * MILLION })
    .where(eq(malls.id, WITA_MALL));
  await expectLeft(MILLION);
  expect(await statusOf(7 * MILLION, { tenantId: WITA_SHOP })).toBe('auto_approved');
  expect(await statusOf(50_000, { tenantId: WITA_SHOP })).toBe('in_review');
});

describe.each(['reject', 'reverse'])('after staff %s a claim', action => {
  const decided = async (by: MemberClient, body: object) => act((await (action === 'reject' ? inReview : settled)(by)).id, action, body);

  test.each(['not_genuine', 'claimed_before', 'someone_elses'])(
    'as %s, nothing of that person is automatic until they approve one',
    async preset => {
      const [caught, alias] = await server.addPerson(2);
      member = alias!;
      await vouchFor(MILLION);
      await decided(caught!, { preset });
      await server.travelDays(400);
      const held = await settled(member);
      expect(held).toMatchObject({ status: 'in_review', isRoutineCheck: true });
      await act(held.id, 'approve');
      expect(await statusOf(235_000)).toBe('auto_approved');
    }
  );

  test('for an honest reason, the next one is automatic', async () => {
    await decided(member, { preset: action === 'reject' ? 'photo_unclear' : 'refunded' });
    expect(await statusOf(235_000)).toBe('auto_approved');
  });
});
