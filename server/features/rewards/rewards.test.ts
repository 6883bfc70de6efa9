import { eq } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { WIB_CAFE, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { addTemplate } from '../../../tests/api/promoFixtures';
import { addReward, exportedEntries, memberWith, redeem, REWARD } from '../../../tests/api/rewardFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { members } from '../members/tables';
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
    expect((await east.get('/staff/rewards')).body.items).toEqual([]);
  });

  test.each([{ costPoints: 0 }, { stock: -1 }, { stock: 2 ** 31 }, { endsAt: inDays(-5) }, { kind: 'voucher', voucherTemplateId: 'none' }])(
    '%j is refused',
    async fields => {
      expect((await staff.post('/staff/rewards', { ...REWARD, ...fields })).status).toBe(422);
      expect((await edit(await addReward(staff), fields)).status).toBe(422);
    }
  );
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
