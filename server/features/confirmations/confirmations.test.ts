import { randomUUID } from 'node:crypto';
import type { Confirmation } from '../../../domain/members/confirmation';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { WIB_MALL } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { grants } from '../members/tables';
import { decideAsOperator, describeWaiting } from './asOperator';
import { confirmations } from './tables';

const server = setUpServer();
const { inReview, settled } = claimsOn(server);
let member: MemberClient;
let memberAlias: MemberClient;
let staff: MemberClient;
let staffAlias: MemberClient;
let colleague: MemberClient;

const addTwoAccounts = async () => (await server.addPerson(2)) as [MemberClient, MemberClient];
const putAtTheDesk = ({ id }: MemberClient) => server.ctx.db.insert(grants).values({ memberId: id, mallId: WIB_MALL, role: 'desk' });

beforeEach(async () => {
  await server.ctx.db.delete(confirmations);
  [[member, memberAlias], [staff, staffAlias], colleague] = [
    await addTwoAccounts(),
    await addTwoAccounts(),
    await server.addStaff(WIB_MALL),
  ];
  await Promise.all([staff, staffAlias].map(putAtTheDesk));
});

const adjust = (points: number, { by = staff, of = member } = {}) =>
  by.post(`/staff/members/${of.id}/adjustments`, { points, reason: 'Prize' });
const statusOf = async (...adjustment: Parameters<typeof adjust>) => (await adjust(...adjustment)).status;
const approve = (id: string, by = staff, body?: object) => by.post(`/staff/receipts/${id}/approve`, body);
const decide = (id: string, decision = 'confirm', by = colleague) => by.post(`/staff/confirmations/${id}/${decision}`);
const waiting = async (by = colleague): Promise<Confirmation[]> => (await by.get('/staff/confirmations')).body.items;

describe('one staff member alone', () => {
  test("adds at most 2,000 points to a person in 30 days, by approvals and adjustments, over both sides' accounts", async () => {
    expect((await approve((await inReview(member, { amountIdr: 15_000_000 })).id)).status).toBe(200);
    expect([await statusOf(500, { of: memberAlias }), await statusOf(1, { by: staffAlias }), await statusOf(1, { by: colleague })]).toEqual(
      [200, 202, 200]
    );
    await server.travelDays(29);
    expect((await approve((await inReview(memberAlias)).id)).status).toBe(202);
    await server.travelDays(1);
    expect(await statusOf(2_000)).toBe(200);
  });

  test("can't raise a person's allowance without end by confirming their unseen claims", async () => {
    await adjust(1_990);
    const confirm = `/staff/receipts/${(await settled(member)).id}/confirm`;
    expect([(await staff.post(confirm)).body.code, (await colleague.post(confirm)).status]).toEqual(['needs_colleague', 200]);
  });

  test('takes off as many, which makes no room to add more', async () => {
    await pointsDesk(server.ctx, member.id).earn(3_000);
    expect([await statusOf(2_000), await statusOf(-2_000), await statusOf(-1), await statusOf(1)]).toEqual([200, 200, 202, 202]);
  });

  test('adjusts at most 5,000 a day in all, and the limits hold under parallel requests', async () => {
    const posted = async (answers: Promise<number>[]) => (await Promise.all(answers)).filter(status => status === 200).length;
    const both = [
      { by: staff, of: member },
      { by: staffAlias, of: memberAlias },
    ];
    expect(await posted([...both, ...both, ...both].map(who => statusOf(1_000, who)))).toBe(2);
    const strangers = await Promise.all(Array.from({ length: 8 }, () => server.addMember()));
    expect(await posted(strangers.map((of, index) => statusOf(1_000, { ...both[index % 2], of })))).toBe(3);
    await server.travelDays(0.5);
    expect(await statusOf(1_000, { of: await server.addMember() })).toBe(200);
  });
});

describe('a change that waits', () => {
  test('is listed once with its reason and who asked, and posts once when a colleague confirms it', async () => {
    const { id } = (await adjust(9_000)).body;
    expect((await adjust(9_000)).body.id).toBe(id);
    expect(await waiting()).toMatchObject([
      { id, memberId: member.id, points: 9_000, reason: 'Prize', askedBy: staff.id, mayConfirm: true },
    ]);
    expect([await balanceOf(member), (await member.get('/me/history')).body.items]).toEqual([0, []]);

    expect((await Promise.all([decide(id), decide(id)])).map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([await balanceOf(member), await waiting(), await server.verify()]).toEqual([9_000, [], []]);
  });

  test("is confirmed by neither its asker, their alias nor its member's, and only its member can't drop it", async () => {
    const { id } = (await adjust(9_000)).body;
    await putAtTheDesk(memberAlias);
    for (const by of [staff, staffAlias, memberAlias]) {
      expect([(await decide(id, 'confirm', by)).status, (await waiting(by))[0]!.mayConfirm]).toEqual([403, false]);
    }
    expect([(await decide(id, 'decline', memberAlias)).status, (await decide(id, 'decline', staff)).status]).toEqual([403, 200]);
  });

  test('can be declined, which its asker is told', async () => {
    const { id } = (await adjust(9_000)).body;
    await decide(id, 'decline');
    expect([(await decide(id)).status, await balanceOf(member)]).toEqual([409, 0]);
    expect((await staff.get('/me/notifications')).body.items).toMatchObject([{ body: 'The adjustment of +9,000 points was not posted.' }]);
  });

  test('is checked both when it is asked for and when it is confirmed', async () => {
    expect((await adjust(-3_000)).body.code).toBe('insufficient_points');
    await pointsDesk(server.ctx, member.id).earn(3_000);
    const { id } = (await adjust(-3_000)).body;
    await pointsDesk(server.ctx, member.id).spend(1);
    expect([(await decide(id)).body.code, (await waiting()).length]).toEqual(['insufficient_points', 1]);
  });

  test("goes with its member's deletion", async () => {
    const { id } = (await adjust(9_000)).body;
    await member.post('/me/deletion');
    expect([(await decide(id)).status, await waiting()]).toEqual([409, []]);
    await server.runNightly();
    expect(await server.ctx.db.$count(confirmations)).toBe(0);
  });

  test('is confirmed by the operator where there is no colleague', async () => {
    const { id } = (await adjust(9_000)).body;
    expect(await describeWaiting(server.ctx)).toMatch(new RegExp(`^${id}\twest\t.* asked to add 9000 points to .*: Prize$`));
    await decideAsOperator(server.ctx, 'confirm', id);
    await expect(decideAsOperator(server.ctx, 'confirm', id)).rejects.toThrow('No change with the id');
    expect(await balanceOf(member)).toBe(9_000);
  });
});

describe('a large approval', () => {
  async function askToApprove() {
    const receiptId = (await inReview(member, { amountIdr: 25_000_000 })).id;
    await approve(receiptId);
    return { receiptId, id: (await approve(receiptId, staff, { amountIdr: 24_000_000 })).body.id };
  }

  test('leaves the claim as it was, and posts with its last corrections once confirmed', async () => {
    const { receiptId, id } = await askToApprove();
    expect(await waiting()).toMatchObject([
      { id, receiptId, approval: { tenantName: 'Kedai Barat', amountIdr: 24_000_000 }, points: 2_400 },
    ]);
    expect((await member.get(`/me/receipts/${receiptId}`)).body).toMatchObject({ status: 'in_review', amountIdr: 25_000_000 });
    expect((await member.get('/me/notifications')).body.items).toEqual([]);
    await decide(id);
    expect((await member.get(`/me/receipts/${receiptId}`)).body).toMatchObject({ status: 'approved', points: 2_400, decidedBy: staff.id });
  });

  test('is confirmed by a colleague who approves the same at the desk, and dropped when one rejects it', async () => {
    expect((await approve((await askToApprove()).receiptId, colleague, { amountIdr: 24_000_000 })).body.points).toBe(2_400);
    const { receiptId, id } = await askToApprove();
    await colleague.post(`/staff/receipts/${receiptId}/reject`, { preset: 'not_genuine' });
    expect([await waiting(), (await decide(id)).status, await balanceOf(member)]).toEqual([[], 409, 2_400]);
  });
});

describe('moving an account', () => {
  const move = (address: object, of = member) =>
    staff.post(`/staff/members/${of.id}/move`, { ...address, reason: 'Showed an identity card' });
  const emailOf = async (account: MemberClient): Promise<string> => (await account.get('/me')).body.email;

  test('always waits, and then signs the account out and opens it to the new address alone', async () => {
    const email = `${randomUUID()}@example.org`;
    const { status, body } = await move({ email });
    expect([status, (await member.get('/me')).body.email === email]).toEqual([202, false]);
    await decide(body.id);
    expect((await member.get('/me')).status).toBe(401);
    const { requestId } = (await server.guest.post('/auth/otp/request', { email })).body;
    expect((await server.guest.post('/auth/otp/verify', { requestId, code: '000000' })).body.memberId).toBe(member.id);
  });

  test("is refused for a taken address, a staff member's account, and the mailbox of whoever asks or confirms", async () => {
    const anotherAliasOf = async (account: MemberClient) => ({ email: (await emailOf(account)).replace('@', '-x@') });
    expect((await move({ email: await emailOf(memberAlias) })).body.code).toBe('address_taken');
    expect((await move({ phone: '0812 5550 0012' }, colleague)).body.code).toBe('is_staff');
    expect((await move(await anotherAliasOf(staff))).body.code).toBe('own_account');
    const [accomplice] = await addTwoAccounts();
    await putAtTheDesk(accomplice);
    expect((await decide((await move(await anotherAliasOf(accomplice))).body.id, 'confirm', accomplice)).body.code).toBe('own_account');
  });
});
