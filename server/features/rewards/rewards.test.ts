import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { WIB_CAFE, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { addPromo, addTemplate } from '../../../tests/api/promoFixtures';
import { addReward, exportedEntries, give, memberWith, redeem, REWARD } from '../../../tests/api/rewardFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import type { Database } from '../../platform/database/Database';
import { inTransaction, withCommit } from '../../platform/database/pipelining';
import { onViolationOf } from '../../platform/database/violations';
import { members } from '../members/tables';
import { postEarning } from '../points/ledger';
import { pointTxns } from '../points/tables';
import { rewardsFeature } from './feature';
import { draws, rewards } from './tables';
import { verifyRewards } from './verify';

const server = setUpServer();
let staff: MemberClient;

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL, WITA_MALL);
});
afterEach(async () => expect(await verifyRewards(server.ctx)).toEqual([]));

const KINDS = ['gift', 'voucher', 'draw_entry'];
const inDays = (days: number) => addMs(START, days * DAY_MS).toISOString();
const balanceOf = async (member: MemberClient) => (await member.get('/me')).body.pointsBalance;
const listed = async (id: string, query = '') =>
  (await server.guest.get(`/rewards${query}`)).body.items.find((reward: { id: string }) => reward.id === id);
const edit = (reward: { id: string }, changes: object, editor = staff) => editor.patch(`/staff/rewards/${reward.id}`, changes);
const refusal = (code: string, status = 409) => ({ status, body: { code } });

describe('redeeming', () => {
  test.each(KINDS)('a 300-point %s leaves 200 of 500, with one linked row, also when the request is repeated', async kind => {
    const [member, reward] = [await memberWith(server, 500), await addReward(staff, { kind })];
    const [first, repeat] = await Promise.all([redeem(member, reward, 'once'), redeem(member, reward, 'once')]);
    expect(first).toMatchObject({ status: 200, body: { kind, balance: 200, memberId: member.id } });
    expect(repeat.body).toEqual(first.body);
    expect(await balanceOf(member)).toBe(200);
    expect((await listed(reward.id)).stock).toBe(9);
    const rows = await server.ctx.db.select().from(pointTxns).where(eq(pointTxns.memberId, member.id)).orderBy(pointTxns.seq);
    expect(rows.slice(1)).toMatchObject([{ type: 'redeem', points: -300, refId: first.body.id, title: REWARD.title }]);
    const owned = await member.get(kind === 'draw_entry' ? '/me/draw-entries' : '/me/vouchers?status=active');
    expect(owned.body.items).toMatchObject([{ id: first.body.id }]);
    expect(await redeem(member, await addReward(staff), 'once')).toMatchObject(refusal('idempotency_key_reused', 422));
  });

  test.each(KINDS)('too few points for a %s change nothing', async kind => {
    const [member, reward] = [await memberWith(server, 299), await addReward(staff, { kind })];
    expect(await redeem(member, reward)).toMatchObject({ status: 409, body: { reason: 'insufficient points', shortfall: 1 } });
    expect((await member.get('/me/vouchers')).body.items).toEqual([]);
    expect((await listed(reward.id)).stock).toBe(10);
  });

  test('a gift is picked up once with its voucher', async () => {
    const reward = await addReward(staff, { description: 'At the desk.' });
    const { body: voucher } = await redeem(await memberWith(server, 300), reward);
    expect(voucher).toMatchObject({ source: 'redeemed', title: REWARD.title, terms: 'At the desk.', validUntil: inDays(30), balance: 0 });
    const pickUp = () => staff.post('/staff/vouchers/redeem', { code: voucher.code, tenantId: WIB_CAFE });
    expect([(await pickUp()).status, (await pickUp()).status]).toEqual([200, 409]);
  });

  test('a template that has run out refuses, and takes neither points nor stock', async () => {
    const template = await addTemplate(staff, { totalLimit: 1 });
    const reward = await addReward(staff, { kind: 'voucher', voucherTemplateId: template.id });
    expect((await redeem(await memberWith(server, 500), reward)).body.templateId).toBe(template.id);
    const late = await memberWith(server, 500);
    expect(await redeem(late, reward)).toMatchObject(refusal('all_gone'));
    expect(await balanceOf(late)).toBe(500);
    expect(await listed(reward.id)).toMatchObject({ stock: 9, available: 0 });
  });

  test('it is open from its first instant to its last, in its own malls', async () => {
    const [member, reward] = [await memberWith(server, 1_000), await addReward(staff, { startsAt: inDays(1), endsAt: inDays(2) })];
    expect(await redeem(member, reward)).toMatchObject(refusal('not_started'));
    expect(await listed(reward.id)).toBeUndefined();
    for (const instant of [inDays(1), inDays(2)]) {
      await server.travelTo(instant);
      expect((await redeem(member, reward)).status).toBe(200);
    }
    expect([await listed(reward.id, `?mallId=${WIB_MALL}`), await listed(reward.id, `?mallId=${WITA_MALL}`)]).toMatchObject([
      {},
      undefined,
    ]);
    await server.travelTo(addMs(server.now, 1));
    expect(await redeem(member, reward)).toMatchObject(refusal('ended'));
    expect(await listed(reward.id)).toBeUndefined();
  });

  test('lapsed points buy nothing, though the nightly run has not posted them', async () => {
    const [member, reward] = [await memberWith(server, 500), await addReward(staff, { endsAt: inDays(400) })];
    await server.travelDays(367);
    expect(await redeem(member, reward)).toMatchObject(refusal('insufficient_points'));
  });

  test('a guest, an unknown reward and a cost that changed are refused', async () => {
    const [member, reward] = [await memberWith(server, 500), await addReward(staff)];
    expect((await redeem(server.guest, reward)).status).toBe(401);
    expect((await redeem(member, { id: 'nothing' })).status).toBe(404);
    expect(await member.post(`/rewards/${reward.id}/redeem?costPoints=250`)).toMatchObject(refusal('cost_changed'));
    expect(await balanceOf(member)).toBe(500);
  });

  test('one member redeeming five rewards at once spends no more than the balance', async () => {
    const member = await memberWith(server, 700);
    const offered = await Promise.all([...KINDS, 'gift', 'voucher'].map(kind => addReward(staff, { kind })));
    const answers = await Promise.all(offered.map(reward => redeem(member, reward)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
    expect(await balanceOf(member)).toBe(100);
  });

  test("members who rush a template's last vouchers lose no point and no stock", async () => {
    const template = await addTemplate(staff, { totalLimit: 3 });
    const reward = await addReward(staff, { kind: 'voucher', voucherTemplateId: template.id });
    const crowd = await Promise.all(Array.from({ length: 10 }, () => memberWith(server, 300)));
    const answers = await Promise.all(crowd.map(member => redeem(member, reward, 'rush')));
    expect(answers.filter(({ body }) => body.code === 'all_gone')).toHaveLength(7);
    expect(await Promise.all(crowd.map(balanceOf))).toEqual(answers.map(({ status }) => (status === 200 ? 0 : 300)));
    expect((await listed(reward.id)).stock).toBe(7);
  });

  test('a statement that fails on its way with the commit undoes the transaction', async () => {
    const { id } = await addReward(staff);
    const add = (tx: Database, count: number) => tx.execute(sql`update rewards set stock = stock + ${count} where id = ${id}`).execute();
    const attempt = inTransaction(server.ctx.db, async tx => {
      await withCommit(tx, add(tx, -1));
      await withCommit(tx, add(tx, -20).catch(onViolationOf('rewards_stock_within_supply', () => new Error('none left'))));
      await withCommit(tx, add(tx, -1));
    });
    await expect(attempt).rejects.toThrow('none left');
    expect((await listed(id)).stock).toBe(10);
  });

  test('200 members rushing 20 in stock get exactly 20 of each kind, and nobody else loses a point', async () => {
    const crowd = await Promise.all(Array.from({ length: 200 }, () => memberWith(server, 900)));
    const won = crowd.map(() => 0);
    for (const kind of KINDS) {
      const reward = await addReward(staff, { kind, stock: 20 });
      const answers = await Promise.all(crowd.map(member => redeem(member, reward, kind)));
      expect(answers.filter(({ body }) => body.code === 'out_of_stock')).toHaveLength(180);
      expect(answers.filter(({ status }) => status === 200)).toHaveLength(20);
      expect((await listed(reward.id)).stock).toBe(0);
      answers.forEach(({ status }, index) => (won[index] = (won[index] ?? 0) + Number(status === 200)));
    }
    expect(await Promise.all(crowd.map(balanceOf))).toEqual(won.map(count => 900 - 300 * count));
  }, 120_000);
});

describe('limits', () => {
  const reachedBy = async (member: MemberClient) => (await member.get('/me/reward-limits')).body.items;

  test.each(KINDS)('a person gets no more of a %s than its limit, over all their accounts and at once', async kind => {
    const reward = await addReward(staff, { kind, perMemberLimit: 2, costPoints: 10 });
    const [member, alias] = (await server.addPerson(2)) as [MemberClient, MemberClient];
    await Promise.all([member, alias].map(account => give(server, account, 100)));
    expect((await redeem(member, await addReward(staff, { kind, costPoints: 10 }))).status).toBe(200);
    expect(await reachedBy(member)).toEqual([]);

    const answers = await Promise.all([member, alias, member, alias].map(account => redeem(account, reward)));
    expect(answers.filter(({ status }) => status !== 200)).toMatchObject([refusal('member_limit'), refusal('member_limit')]);
    expect((await balanceOf(member)) + (await balanceOf(alias))).toBe(170);
    expect(await reachedBy(alias)).toEqual([{ rewardId: reward.id, limit: 2 }]);
    expect(await listed(reward.id)).toMatchObject({ perMemberLimit: 2, stock: 8 });
    expect((await redeem(await memberWith(server, 10), reward)).status).toBe(200);

    await edit(reward, { perMemberLimit: null });
    expect((await redeem(member, reward)).status).toBe(200);
  });

  test("a member is told of having reached the template's limit too", async () => {
    const template = await addTemplate(staff, { perMemberLimit: 1 });
    const [member, reward] = [await memberWith(server, 600), await addReward(staff, { kind: 'voucher', voucherTemplateId: template.id })];
    await redeem(member, reward);
    expect(await reachedBy(member)).toEqual([{ rewardId: reward.id, limit: 1 }]);
    expect(await redeem(member, reward)).toMatchObject(refusal('member_limit'));
    expect(await balanceOf(member)).toBe(300);
  });

  test('a reward for Gold says what is missing, and is open while the tier lasts', async () => {
    const [member, reward] = [await memberWith(server, 600), await addReward(staff, { minTier: 'gold', endsAt: inDays(400) })];
    const earn = (points: number) =>
      server.ctx.db.transaction(tx =>
        postEarning(tx, server.ctx, { memberId: member.id, mallId: WIB_MALL, receiptId: randomUUID(), points, tierPoints: points })
      );
    await earn(990);
    expect(await redeem(member, reward)).toMatchObject({ status: 409, body: { code: 'tier_locked', pointsNeeded: 10 } });
    await earn(10);
    expect((await redeem(member, reward)).status).toBe(200);
    await server.travelDays(367);
    expect(await redeem(member, reward)).toMatchObject(refusal('tier_locked'));
  });
});

describe('a voucher reward without a template', () => {
  const bought = async (reward: { id: string }) => (await redeem(await memberWith(server, 300), reward)).body;

  test.each([{}, { voucherTemplateId: null }])('gives what it says after each edit, also one with %j', async fields => {
    const reward = await addReward(staff, { kind: 'voucher', title: 'Rp10.000' });
    const changes = { title: 'Rp75.000', description: 'Food only.', mallIds: [WIB_MALL, WITA_MALL] };
    expect((await edit(reward, { ...changes, ...fields })).body.voucherTemplateId).toBe(reward.voucherTemplateId);
    expect(await bought(reward)).toMatchObject({ title: 'Rp75.000', terms: 'Food only.', mallIds: changes.mallIds });
    await edit(reward, { mallIds: [WITA_MALL], voucherTemplateId: reward.voucherTemplateId });
    expect((await bought(reward)).mallIds).toEqual([WITA_MALL]);
  });

  test('leaves its template alone once staff have changed it or offered it elsewhere, and shows its title', async () => {
    const [changed, shared] = [await addReward(staff, { kind: 'voucher' }), await addReward(staff, { kind: 'voucher' })];
    await staff.patch(`/staff/voucher-templates/${changed.voucherTemplateId}`, { validDays: 5 });
    await addPromo(staff, { voucherTemplateId: shared.voucherTemplateId });
    for (const reward of [changed, shared])
      expect((await edit(reward, { title: 'Other' })).body.template).toMatchObject({ title: REWARD.title, rewardId: null });
  });
});

describe('draws', () => {
  const exported = (drawId: string) => exportedEntries(server, drawId);

  test('two rewards share one run of numbers without gaps, and both end when the draw closes', async () => {
    const entry = { kind: 'draw_entry', drawId: 'car', costPoints: 10, stock: 3 };
    const first = await addReward(staff, { ...entry, drawName: 'Grand prize', drawClosesAt: inDays(2) });
    const second = await addReward(staff, { ...entry, stock: 10 });
    expect(second.draw).toEqual({ id: 'car', name: 'Grand prize', closesAt: inDays(2) });
    const [member, other] = [await memberWith(server, 500), await memberWith(server, 500)];
    await Promise.all([1, 2, 3, 4].flatMap(() => [redeem(other, first), redeem(member, second)]));
    expect((await exported('car')).map(row => Number(row.serial))).toEqual([1, 2, 3, 4, 5, 6, 7]);

    const { body: page } = await member.get('/me/draw-entries?limit=3');
    const { body: rest } = await member.get(`/me/draw-entries?cursor=${page.nextCursor}`);
    expect(new Set([...page.items, ...rest.items].map(({ serial }) => serial)).size).toBe(4);
    await server.travelDays(3);
    expect(await redeem(member, second)).toMatchObject(refusal('ended'));
    expect(await listed(second.id)).toBeUndefined();
  });

  test('a draw that came with its reward follows that reward’s end', async () => {
    const reward = await addReward(staff, { kind: 'draw_entry' });
    expect(reward.draw).toEqual({ id: reward.drawId, name: REWARD.title, closesAt: REWARD.endsAt });
    expect((await edit(reward, { endsAt: inDays(20) })).body.draw).toMatchObject({ id: reward.drawId, closesAt: inDays(20) });
  });

  test('a draw follows its reward’s title, unless it has a name of its own', async () => {
    const [plain, named] = [
      await addReward(staff, { kind: 'draw_entry' }),
      await addReward(staff, { kind: 'draw_entry', drawName: 'Car' }),
    ];
    const names = await Promise.all([plain, named].map(async reward => (await edit(reward, { title: 'Bike' })).body.draw.name));
    expect(names).toEqual(['Bike', 'Car']);
  });

  test('a shared draw closes with the last of its rewards, and a later closing time of its own stays', async () => {
    const entry = { kind: 'draw_entry', drawId: 'shared', endsAt: inDays(10) };
    const [first, second] = [await addReward(staff, entry), await addReward(staff, entry)];
    const closing = async (reward: { id: string }, changes: object) => (await edit(reward, changes)).body.draw.closesAt;
    expect(await closing(first, { endsAt: inDays(20) })).toBe(inDays(20));
    expect(await closing(first, { endsAt: inDays(5) })).toBe(inDays(10));
    expect(await closing(second, { drawClosesAt: inDays(30) })).toBe(inDays(30));
    expect(await closing(second, { endsAt: inDays(12) })).toBe(inDays(30));
    expect(await closing(second, { drawClosesAt: null })).toBe(inDays(12));
  });

  test("one mall's staff are told why they cannot move a draw that another mall offers", async () => {
    const entry = { kind: 'draw_entry', drawId: 'both' };
    await addReward(staff, entry);
    const [own, east] = [await addReward(staff, { ...entry, mallIds: [WITA_MALL] }), await server.addStaff(WITA_MALL)];
    expect(await edit(own, { endsAt: inDays(200) }, east)).toMatchObject({
      status: 403,
      body: { reason: expect.stringMatching(/another mall offers/) },
    });
    expect((await edit(own, { endsAt: inDays(1), title: 'Short', drawClosesAt: null }, east)).status).toBe(200);
  });

  test('the export keeps text as text, voids those who left, and names the draws for an unknown id', async () => {
    const reward = await addReward(staff, { kind: 'draw_entry', drawId: 'trip' });
    const stays = await memberWith(server, 300, { name: '=SUM(1,"2")\nx' });
    const [leaving, erased] = [await memberWith(server, 300), await memberWith(server, 300)];
    for (const member of [stays, leaving, erased]) await redeem(member, reward);
    await server.ctx.db.update(members).set({ deletionRequestedAt: START }).where(eq(members.id, leaving.id));
    await rewardsFeature.erase?.(server.ctx.db, erased.id);
    expect(await exported('trip')).toMatchObject([
      { serial: '1', status: 'valid', memberId: stays.id, name: `'=SUM(1,"2")\nx`, enteredAt: '2027-01-06 12:00:00 WIB' },
      { serial: '2', status: 'void', memberId: '', name: '' },
      { serial: '3', status: 'void', memberId: '', name: '' },
    ]);
    await expect(exported('tirp')).rejects.toThrow(/trip {2}Tote bag \(entries: 3/);
  });
});

describe('staff', () => {
  test('an edit keeps what was redeemed meanwhile', async () => {
    const reward = await addReward(staff);
    await redeem(await memberWith(server, 300), reward);
    expect((await edit(reward, { title: 'Big bag' })).body).toMatchObject({ title: 'Big bag', stock: 9 });
    expect((await edit(reward, { stock: 10, stockWas: 10 })).body.stock).toBe(9);
    expect((await edit(reward, { stock: 15, stockWas: 10 })).body.stock).toBe(14);
    expect((await edit(reward, { stock: 0, stockWas: 15 })).body.stock).toBe(0);
    expect((await edit(reward, { stock: 4 })).body.stock).toBe(4);
  });

  test('an archived reward is gone, and its voucher stays', async () => {
    const [member, reward] = [await memberWith(server, 600), await addReward(staff)];
    await redeem(member, reward);
    expect((await staff.send('DELETE', `/staff/rewards/${reward.id}`)).status).toBe(200);
    expect([await listed(reward.id), (await redeem(member, reward)).status]).toEqual([undefined, 404]);
    expect((await member.get('/me/vouchers?status=active')).body.items).toHaveLength(1);
  });

  test("another mall's rewards, draws and templates are out of reach", async () => {
    const east = await server.addStaff(WITA_MALL);
    const shared = await addReward(staff, { kind: 'draw_entry', mallIds: [WIB_MALL, WITA_MALL] });
    const own = { ...REWARD, mallIds: [WITA_MALL] };
    const answers = [
      await east.post('/staff/rewards', REWARD),
      await edit(shared, { mallIds: [WITA_MALL] }, east),
      await east.send('DELETE', `/staff/rewards/${shared.id}`),
      await east.post('/staff/rewards', { ...own, kind: 'draw_entry', drawId: shared.drawId }),
      await east.post('/staff/rewards', { ...own, kind: 'voucher', voucherTemplateId: (await addTemplate(staff)).id }),
      await (await server.addMember()).post('/staff/rewards', own),
    ];
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 403));
    const reached: { mallIds: string[] }[] = (await east.get('/staff/rewards')).body.items;
    expect(reached.flatMap(({ mallIds }) => mallIds)).not.toContain(WIB_MALL);
  });

  test.each([
    { costPoints: 0 },
    { stock: -1 },
    { stock: 2 ** 31 },
    { endsAt: inDays(-5) },
    { perMemberLimit: 0 },
    { imageKey: 'reward-none.jpg' },
    { kind: 'voucher', voucherTemplateId: 'none' },
  ])('%j is refused', async fields => {
    expect((await staff.post('/staff/rewards', { ...REWARD, ...fields })).status).toBe(422);
    expect((await edit(await addReward(staff), fields)).status).toBe(422);
  });
});

test('verify names a stock and a run of numbers that disagree with their rows', async () => {
  const { id, drawId } = await addReward(staff, { kind: 'draw_entry' });
  async function store(stock: number, lastSerial: number) {
    await server.ctx.db.update(rewards).set({ stock }).where(eq(rewards.id, id));
    await server.ctx.db.update(draws).set({ lastSerial }).where(eq(draws.id, drawId));
  }
  await store(9, 1);
  expect(await verifyRewards(server.ctx)).toEqual([expect.stringContaining(`Reward ${id}`), expect.stringContaining(`Draw ${drawId}`)]);
  await store(10, 0);
});
