import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { sum } from '../../../domain/common/sum';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { progressOf } from '../../../domain/promos/promo';
import { balanceOf, claimsOn } from '../../../tests/api/claims';
import { anyPhoto, WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL } from '../../../tests/api/fixtures';
import { notificationsSent } from '../../../tests/api/notificationsSent';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addOffer, addPromo, collect, PROMO } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { notifications } from '../notifications/tables';
import { approve, lockClaim } from '../receipts/decisions';
import { namedReceipt } from '../receipts/queries';
import { readClaim } from '../receipts/readClaim';
import { SAMPLE } from './estimate';
import { promoAwards, promos } from './tables';

const server = setUpServer();
const { settled, inReview, submit, readAs } = claimsOn(server);
let staff: MemberClient;
let member: MemberClient;

const stopAll = () => server.ctx.db.update(promos).set({ status: 'draft' });

beforeEach(async () => {
  await stopAll();
  [staff, member] = [await server.addStaff(WIB_MALL), await server.addMember()];
});

const inDays = (days: number) => addMs(START, days * DAY_MS).toISOString();
const DOUBLE = { kind: 'multiplier', times: 2 };
const addPaying = (earning: object, fields: object = {}) => addPromo(staff, { title: 'Weekend Double', earning, ...fields });
const addSpendAndGet = (template = {}) => addOffer(staff, template, { earning: { kind: 'voucher', spendIdr: 500_000 } });
const reverse = (id: string, body: object = { preset: 'refunded' }) => staff.post(`/staff/receipts/${id}/reverse`, body);
const approveAs = async (id: string, body?: object) => (await staff.post(`/staff/receipts/${id}/approve`, body)).body;
const seen = async ({ id }: { id: string }, by = member) => (await by.get(`/promos/${id}`)).body;
const wallet = async (): Promise<{ id: string; code: string; status: string }[]> => (await member.get('/me/vouchers')).body.items;
const resultsOf = async ({ id }: { id: string }) => (await staff.get(`/staff/promos/${id}/results`)).body;

describe('a bonus', () => {
  test('doubles a culinary receipt and no other, apart from the tier, and is named wherever it shows', async () => {
    const { id: promoId } = await addPaying(DOUBLE, { category: 'culinary' });
    expect((await member.get('/me/prospects')).body.promos).toMatchObject([{ id: promoId, earning: DOUBLE, pointsLeft: null }]);
    expect(await settled(member)).toMatchObject({
      points: 46,
      newBalance: 46,
      bonuses: [{ promoId, title: 'Weekend Double', points: 23 }],
    });
    expect((await member.get('/me/notifications')).body.items).toContainEqual(
      expect.objectContaining({ title: 'You earned 46 points', body: expect.stringContaining('That includes +23 from Weekend Double.') })
    );
    expect(await settled(member, { tenantId: WIB_SHOP })).toMatchObject({ points: 23, bonuses: [] });

    const { items, ...standing } = (await member.get('/me/points')).body;
    expect(standing).toMatchObject({ balance: 69, pointsEarned12m: 46 });
    expect(items[1]).toMatchObject({ type: 'earn', points: 23, title: 'Weekend Double', expiresAt: items[2].expiresAt });
    expect((await member.get('/me/history')).body.items[1]).toMatchObject({
      title: 'Weekend Double',
      bonus: { tenantName: 'Kedai Barat' },
    });
    expect(await server.verify()).toEqual([]);
  });

  test('is the best of two multipliers', async () => {
    await Promise.all([addPaying(DOUBLE), addPaying({ ...DOUBLE, times: 3 })]);
    expect((await settled(member)).points).toBe(69);
  });

  test("is paid on a Saturday's receipt on Monday, so the promo is archived only once it is stopped or can pay no more", async () => {
    const weekend = { startsAt: '2027-01-09T00:00:00+07:00', endsAt: '2027-01-10T23:59:59+07:00' };
    const [double, stopped] = [await addPaying(DOUBLE, weekend), await addPaying({ kind: 'bonus', points: 7 }, weekend)];
    await server.travelTo('2027-01-11T05:00:00Z');
    const running = await addPaying({ kind: 'bonus', points: 5 });
    await staff.patch(`/staff/promos/${stopped.id}`, { status: 'draft' });
    const archive = async ({ id }: { id: string }) => (await staff.send('DELETE', `/staff/promos/${id}`)).body.code;
    expect([await archive(double), await archive(stopped), await archive(running)]).toEqual(['still_pays', undefined, undefined]);
    expect([(await settled(member, { purchaseDate: '2027-01-09' })).points, (await settled(member)).points]).toEqual([46, 23]);
    await server.travelDays(8);
    expect(await archive(double)).toBeUndefined();
  });

  test('of a weekend in malls of two zones is not paid on the Friday', async () => {
    const weekend = { startsAt: '2027-01-09T00:00:00+08:00', endsAt: '2027-01-10T23:59:59+08:00' };
    await addPromo(await server.addStaff(WIB_MALL, WITA_MALL), { ...weekend, mallIds: [WIB_MALL, WITA_MALL], earning: DOUBLE });
    await server.travelTo('2027-01-08T05:00:00Z');
    expect([(await member.get('/me/prospects')).body.promos, (await settled(member)).points]).toEqual([[], 23]);
    await server.travelDays(1);
    expect((await settled(member)).points).toBe(46);
  });

  test('is not paid unseen to whoever set it, and the audit log shows each rule', async () => {
    const { id } = await addPaying({ kind: 'bonus', points: 5 });
    await staff.patch(`/staff/promos/${id}`, { earning: { kind: 'bonus', points: 100_000, budgetPoints: 500_000 } });
    const colleague = await server.addStaff(WIB_MALL);
    expect((await colleague.get(`/staff/receipts/${(await settled(staff)).id}`)).body.reviewReasons).toEqual(['own_promo']);
    const entries: { facts: string[] }[] = (await colleague.get(`/staff/reports/audit?q=${id}`)).body.items;
    expect(entries.map(({ facts }) => facts.at(-1)).sort()).toEqual(['Pays: +100,000, 500,000 in all', 'Pays: +5']);
  });

  test('that a second approval makes larger waits again', async () => {
    await addPaying({ kind: 'bonus', points: 2_500 });
    await addPaying({ kind: 'bonus', points: 20_000 }, { scope: { hours: { from: '20:00', to: '22:00' } } });
    const { id } = await settled(member);
    await approveAs(id);
    const second = await (await server.addStaff(WIB_MALL)).post(`/staff/receipts/${id}/approve`, { purchaseTime: '21:00' });
    expect([second.status, await balanceOf(member)]).toEqual([202, 0]);
  });

  test.each([
    ['budget', { earning: { ...DOUBLE, budget: 5 } }],
    ['birthmonth', { audience: { birthmonth: true } }],
    ['weekday', { scope: { weekday: [2] } }],
  ])('with a misspelt limit, such as %s, is refused', async (name, fields) => {
    const { status, body } = await staff.post('/staff/promos', { ...PROMO, earning: DOUBLE, ...fields });
    expect([status, JSON.stringify(body)]).toEqual([422, expect.stringContaining(`there is no “${name}”`)]);
  });

  test('is the same when staff approve days later, and follows their correction', async () => {
    await addPaying(DOUBLE, { category: 'culinary', endsAt: inDays(0.1), audience: { interests: ['kids'] } });
    await member.patch('/me', { interests: ['kids'] });
    const [first, second] = [await inReview(member), await inReview(member)];
    await member.patch('/me', { interests: [] });
    await server.travelDays(3);
    expect((await staff.get(`/staff/receipts/${first.id}`)).body.prospects.promos).toHaveLength(1);
    expect((await approveAs(first.id, { amountIdr: 300_000 })).points).toBe(60);
    expect((await approveAs(second.id, { tenantId: WIB_SHOP })).points).toBe(23);
  });

  test('that is limited to hours goes by the printed time, which staff enter when it was not read', async () => {
    await addPaying(DOUBLE, { category: 'culinary', scope: { hours: { from: '20:00', to: '02:00' } } });
    const [unread, unprinted] = [await settled(member), await settled(member)];
    expect((await staff.get(`/staff/receipts/${unread.id}`)).body.reviewReasons).toEqual(['time_unread']);
    expect([(await approveAs(unread.id, { purchaseTime: '01:30' })).points, (await approveAs(unprinted.id)).points]).toEqual([46, 23]);
    expect((await settled(member, { tenantId: WIB_SHOP })).status).toBe('auto_approved');
    const pointsAt = (purchaseTime: string) => (readAs({ purchaseTime }), settled(member).then(({ points }) => points));
    expect([await pointsAt('20:00:07'), await pointsAt('19:59')]).toEqual([46, 23]);
  });

  test('moves with a partial refund and a reversal, which give the budget back and can leave debt', async () => {
    const promo = await addPaying({ ...DOUBLE, budgetPoints: 100 });
    const { id } = await settled(member);
    expect((await reverse(id, { refundIdr: 100_000 })).body).toMatchObject({ points: 26, bonuses: [{ points: 13 }] });
    expect([(await resultsOf(promo)).budgetLeft, (await member.get('/me/dashboard')).body.months.at(-1).earned]).toEqual([87, 26]);
    await pointsDesk(server.ctx, member.id).spend(26);
    expect((await reverse(id)).body.bonuses).toEqual([]);
    expect([(await resultsOf(promo)).budgetLeft, (await member.get('/me/points')).body.debt]).toEqual([100, 26]);
    expect(await settled(member)).toMatchObject({ points: 46, repaid: 26, newBalance: 20 });
    expect(await server.verify()).toEqual([]);
  });

  test("holds its budget and a person's cap under a rush, and the last one is cut", async () => {
    const promo = await addPaying({ ...DOUBLE, budgetPoints: 100 });
    const capped = await addPaying({ kind: 'bonus', points: 10, maxPointsPerMember: 25 });
    const crowd = [...(await server.addPerson(4)), ...(await Promise.all([1, 2, 3, 4, 5, 6].map(() => server.addMember())))];
    const claims = await Promise.all(crowd.map(each => submit(each)));
    await Promise.all(claims.map(({ body }) => readClaim(server.ctx, body.id)));

    const given = async ({ id }: { id: string }) =>
      (await server.ctx.db.select().from(promoAwards).where(eq(promoAwards.promoId, id))).map(({ points }) => points).sort((a, b) => a - b);
    expect([await given(promo), sum(await given(capped))]).toEqual([[8, 23, 23, 23, 23], 25 + 60]);
    expect(await seen(promo)).toMatchObject({ isBudgetGone: true, standing: { pointsLeft: 0 } });
    const lowered = await staff.patch(`/staff/promos/${promo.id}`, { earning: { ...DOUBLE, budgetPoints: 99 } });
    expect(lowered.body.field).toBe('earning.budgetPoints');
    expect((await staff.patch(`/staff/promos/${promo.id}`, { earning: null })).body.field).toBe('earning');
    expect(await server.verify()).toEqual([]);
  });

  test('that was tampered with is found by `ledger verify`', async () => {
    const { id } = await addPaying({ kind: 'bonus', points: 10, maxPointsPerMember: 10 });
    await settled(member);
    const setPoints = (points: number) => server.ctx.db.update(promoAwards).set({ points }).where(eq(promoAwards.promoId, id));
    await setPoints(11);
    const problems = await server.verify();
    await setPoints(10);
    expect(problems).toEqual(
      ['points given', 'whose cap is 10', 'the ledger posted 10', 'add up to 34'].map(words => expect.stringContaining(words))
    );
  });
});

describe('spend and get', () => {
  test('shows 60%, then gives one voucher, which Collect cannot get sooner', async () => {
    const promo = await addSpendAndGet();
    await settled(member, { amountIdr: 300_000 });
    expect(progressOf(await seen(promo))).toEqual({ spentIdr: 300_000, goalIdr: 500_000 });
    expect([(await collect(member, promo)).body.code, await wallet()]).toEqual(['won_by_spending', []]);
    expect(await settled(member, { amountIdr: 250_000 })).toMatchObject({ points: 25, bonuses: [{ vouchers: 1 }] });
    await settled(member, { amountIdr: 600_000 });
    const [voucher, ...more] = await wallet();
    expect([voucher, more, progressOf(await seen(promo))]).toMatchObject([{ status: 'active', promoId: promo.id }, [], null]);
    expect(await notificationsSent(server, eq(notifications.targetId, voucher!.id))).toMatchObject([{ title: 'You won a voucher' }]);
  });

  test('a reversal takes back progress and an unused voucher, which can be won again, and a used one must be made up', async () => {
    const promo = await addSpendAndGet({ totalLimit: 2, perMemberLimit: 2 });
    const first = await settled(member, { amountIdr: 300_000 });
    await settled(member, { amountIdr: 250_000 });
    await reverse(first.id);
    const use = async () => (await staff.post('/staff/vouchers/redeem', { code: (await wallet())[0]!.code, tenantId: WIB_CAFE })).body;
    expect([(await use()).code, progressOf(await seen(promo))?.spentIdr]).toEqual(['voided', 250_000]);

    const third = await settled(member, { amountIdr: 300_000 });
    expect((await use()).status).toBe('used');
    await reverse(third.id, { refundIdr: 100_000 });
    expect(progressOf(await seen(promo))).toEqual({ spentIdr: 0, goalIdr: 550_000 });
    expect([(await seen(promo)).offer.remaining, await server.verify()]).toEqual([1, []]);
  });

  test('a voucher stays while later receipts earn it, and an undone use does not revive one that is no longer earned', async () => {
    await addSpendAndGet();
    const [first, second] = [await settled(member, { amountIdr: 500_000 }), await settled(member, { amountIdr: 600_000 })];
    await reverse(first.id);
    const scan = { code: (await wallet())[0]!.code, tenantId: WIB_CAFE };
    expect((await staff.post('/staff/vouchers/redeem', scan)).body.status).toBe('used');
    await reverse(second.id);
    expect((await staff.post('/staff/vouchers/undo', scan)).body.status).toBe('expired');
    expect([(await staff.post('/staff/vouchers/redeem', scan)).body.code, await server.verify()]).toEqual(['voided', []]);
  });

  test('a voided voucher leaves its receipt and the report', async () => {
    const { voucherTemplateId } = await addSpendAndGet();
    const { id } = await settled(member, { amountIdr: 500_000 });
    expect((await reverse(id, { refundIdr: 100_000 })).body.bonuses).toMatchObject([{ vouchers: 0, spendIdr: 400_000 }]);
    expect(JSON.stringify((await staff.get('/staff/reports/vouchers')).body)).not.toContain(voucherTemplateId);
  });

  test('its voucher is valid where its tenants are, and stays so while receipts can still win it', async () => {
    const group = await server.addStaff(WIB_MALL, WITA_MALL);
    const mallIds = [WIB_MALL, WITA_MALL];
    const promo = await addOffer(group, { mallIds }, { earning: { kind: 'voucher', spendIdr: 500_000 }, endsAt: inDays(1) });
    const change = async (changes: object) => (await group.patch(`/staff/voucher-templates/${promo.voucherTemplateId}`, changes)).body;
    await server.travelDays(3);
    expect((await change({ mallIds: [WITA_MALL] })).field).toBe('mallIds');
    expect((await change({ mallIds, tenantIds: [WIB_CAFE] })).mallIds).toEqual([WIB_MALL]);
  });
});

describe('an audience', () => {
  const traceOf = async (promo: { id: string; imageKey?: string }, by = member) => [
    JSON.stringify([(await by.get('/promos')).body, (await by.get('/me/prospects')).body]).includes(promo.id),
    (await by.get(`/promos/${promo.id}`)).status,
    (await by.post(`/promos/${promo.id}/opened`)).status,
  ];
  const [OFFERED, NO_TRACE] = [
    [true, 200, 200],
    [false, 404, 404],
  ];

  test('alone sees a promo, hears of it and gains from it, and is told on the morning after entering it', async () => {
    const imageKey = (await staff.upload('/staff/media', { kind: 'promo' }, await anyPhoto())).body.key;
    const promo = await addPaying(DOUBLE, { imageKey, audience: { interests: ['fashion'] } });
    const fan = await server.addMember({ interests: ['fashion'] });
    const heardBy = async () => (await notificationsSent(server, eq(notifications.targetId, promo.id))).map(({ memberId }) => memberId);
    const images = await Promise.all([fan, member, server.guest].map(by => by.get(`/media/${imageKey}`)));
    expect([await traceOf(promo, fan), await traceOf(promo), images.map(({ status }) => status)]).toEqual([
      OFFERED,
      NO_TRACE,
      [200, 404, 404],
    ]);
    expect((await server.guest.get(`/promos/${promo.id}`)).status).toBe(404);
    expect([(await settled(fan)).points, (await settled(member)).points, await heardBy()]).toEqual([46, 23, [fan.id]]);

    await member.patch('/me', { interests: ['fashion'] });
    const heardAt = async (time: string) => (await server.travelTo(`2027-01-07T${time}:00+07:00`), await server.runJobs(), heardBy());
    expect([await heardAt('00:30'), await heardAt('09:00')]).toEqual([[fan.id], [fan.id, member.id]]);
  });

  test('of birthdays leaves out a member without a birth date, and one who changes it to collect twice in a year', async () => {
    const yearly = { audience: { birthMonth: true }, endsAt: inDays(400) };
    const [promo, other] = [await addOffer(staff, { perMemberLimit: 5 }, yearly), await addPaying(DOUBLE, yearly)];
    expect([await traceOf(promo), (await collect(member, promo)).status]).toEqual([NO_TRACE, 404]);
    await member.patch('/me', { birthDate: '1990-01-20' });
    expect([(await collect(member, promo)).status, (await collect(member, promo)).body.code]).toEqual([200, 'already_collected']);
    expect((await seen(promo)).offer).toMatchObject({ collected: 1, perMemberLimit: 1 });

    await server.travelTo('2027-03-06T05:00:00Z');
    await member.patch('/me', { birthDate: '1990-03-20' });
    expect([await traceOf(promo), await traceOf(other), (await settled(member)).points]).toEqual([NO_TRACE, NO_TRACE, 23]);
    await member.patch('/me', { birthDate: '1990-01-20' });
    await server.travelTo('2028-01-06T05:00:00Z');
    expect((await collect(member, promo)).status).toBe(200);
  });

  test('of new members leaves out a second account and an imported one', async () => {
    const [first, second] = await server.addPerson(2);
    await server.ctx.db.execute(sql`update members set created_at = ${inDays(-40)} where id = ${first!.id}`);
    const promo = await addPaying({ kind: 'bonus', points: 50 }, { audience: { joinedWithinDays: 30 } });
    const traces = [member, second!, await server.addMember({ isImported: true })].map(by => traceOf(promo, by));
    expect(await Promise.all(traces)).toEqual([OFFERED, NO_TRACE, NO_TRACE]);
  });

  test('of lapsed members pays on the receipt that they came back with, whenever it is approved', async () => {
    await addPaying({ kind: 'bonus', points: 50 }, { audience: { lapsedDays: 60 } });
    const lapsed = await server.addMember({ createdAt: new Date(inDays(-90)) });
    const comeback = await inReview(lapsed);
    await server.travelDays(1);
    expect([(await settled(lapsed)).points, (await approveAs(comeback.id)).points, (await settled(member)).points]).toEqual([23, 73, 23]);
  });

  test('below the tier sees the promo locked, and gains nothing', async () => {
    const promo = await addPaying(DOUBLE, { minTier: 'gold' });
    expect([await seen(promo), (await settled(member)).points]).toMatchObject([{ isLocked: true }, 23]);
  });
});

test('the estimate says what the same claims then cost, and a sample stays close to it', async () => {
  await server.travelDays(100);
  const period = { startsAt: inDays(99), endsAt: inDays(110) };
  const terms = { category: 'culinary', earning: { ...DOUBLE, maxPointsPerMember: 40, budgetPoints: 500 } };
  const promo = await addPromo(staff, { ...period, ...terms });
  const other = await server.addMember();
  for (const by of [member, member, member, other]) await settled(by);
  await settled(other, { tenantId: WIB_SHOP });
  const estimate = async (fields: object) => (await staff.post('/staff/promos/estimate', { mallIds: PROMO.mallIds, ...fields })).body;

  const payout = {
    members: 2,
    receipts: 3,
    receiptsIdr: 705_000,
    points: 63,
    vouchers: 0,
    costIdr: 63 * server.ctx.programme.pointValueIdr,
  };
  expect(await estimate(terms)).toMatchObject({ payout, isSampled: false });
  expect(await resultsOf(promo)).toMatchObject({ payout, budgetLeft: 437, membersSpendIdr: 5 * 235_000 });
  expect(await estimate({ ...terms, audience: { joinedWithinDays: 1 } })).toMatchObject({ audienceSize: 1, payout: { points: 23 } });

  await server.ctx.db.execute(sql`
    with crowd as (insert into members (id, created_at) select md5(n::text)::uuid, ${inDays(0)} from generate_series(1, 600) n returning id)
    insert into receipts (member_id, mall_id, tenant_id, purchase_date, amount_idr, status, created_at, rupiah_per_point, min_total_idr,
      claim_window_days, review_days)
    select id, ${WIB_MALL}, ${WIB_SHOP}, ${inDays(99)}, 100000, 'approved', ${inDays(99)}, 10000, 50000, 7, 3 from crowd`);
  const sampled = jest.replaceProperty(SAMPLE, 'rows', 200);
  const everywhere = await estimate({ earning: DOUBLE });
  sampled.restore();
  await server.ctx.db.execute(sql`delete from receipts where created_at = ${inDays(99)}`);
  expect([everywhere.isSampled, Math.abs(everywhere.payout.points / 6_115 - 1) < 0.05]).toEqual([true, true]);
});

test('any order of claims, refunds and reversals leaves bonuses within their caps, and the ledger in order', async () => {
  const step = fc.record({
    kind: fc.constantFrom('claim', 'claim', 'claim', 'refund', 'reverse', 'spend', 'use'),
    who: fc.nat(2),
    size: fc.integer({ min: 5, max: 60 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async steps => {
      await stopAll();
      const people = [...(await server.addPerson(2)), await server.addMember()];
      const triple = await addPaying({ ...DOUBLE, times: 3, maxPointsPerMember: 120, budgetPoints: 200 });
      const fixed = await addPaying({ kind: 'bonus', points: 15, minAmountIdr: 200_000, maxPointsPerMember: 40 });
      await addPaying(DOUBLE);
      const spendAndGet = await addSpendAndGet({ perMemberLimit: 2, totalLimit: 3 });
      const receiptIds: string[] = [];
      for (const { kind, who, size } of steps) {
        const account = people[who]!;
        const desk = pointsDesk(server.ctx, account.id);
        const receiptId = receiptIds[size % receiptIds.length];
        if (kind === 'claim') {
          const { receipt } = await namedReceipt(server.ctx.db, await desk.claim({ amountIdr: size * 10_000 }));
          await server.ctx.db.transaction(async tx => approve(tx, server.ctx, await lockClaim(tx, receipt), {}));
          receiptIds.push(receipt.id);
        }
        if (kind === 'refund' && receiptId) await reverse(receiptId, { refundIdr: size * 3_000 });
        if (kind === 'reverse' && receiptId) await reverse(receiptId);
        if (kind === 'spend' && (await balanceOf(account)) > 0) await desk.spend(await balanceOf(account));
        const [voucher] = kind === 'use' ? (await account.get('/me/vouchers?status=active')).body.items : [];
        if (voucher) await staff.post('/staff/vouchers/redeem', { code: voucher.code, tenantId: WIB_CAFE });
      }

      const awards = await server.ctx.db.select().from(promoAwards);
      for (const person of [people.slice(0, 2), people.slice(2)]) {
        const theirs = ({ id }: { id: string }) =>
          awards.filter(award => award.promoId === id && person.some(own => own.id === award.memberId));
        expect(sum(theirs(triple).map(({ points }) => points))).toBeLessThanOrEqual(120);
        expect(sum(theirs(fixed).map(({ points }) => points))).toBeLessThanOrEqual(40);
        const active = await Promise.all(person.map(async own => (await own.get('/me/vouchers?status=active')).body.items.length));
        expect(sum(active)).toBeLessThanOrEqual(Math.min(2, sum(theirs(spendAndGet).map(({ spendIdr }) => spendIdr)) / 500_000));
      }
      expect([(await resultsOf(triple)).budgetLeft >= 0, await server.verify()]).toEqual([true, []]);
    }),
    { seed: 20270111, numRuns: 6 }
  );
});
