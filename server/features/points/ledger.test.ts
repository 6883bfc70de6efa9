import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { WIB_MALL } from '../../../tests/api/fixtures';
import { notificationsSent } from '../../../tests/api/notificationsSent';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { members } from '../members/tables';
import { notifications } from '../notifications/tables';
import { postEarning } from './ledger';
import { BATCH_LOTS } from './nightly';
import { pointLots, pointTxns } from './tables';

const server = setUpServer();

async function newMember(fields?: Parameters<typeof server.addMember>[0]) {
  const client = await server.addMember(fields);
  return { ...client, ...pointsDesk(server.ctx, client.id), points: async () => (await client.get('/me/points')).body };
}

/** As stored: reading through the API would post what has lapsed. */
const storedRows = ({ id }: MemberClient) =>
  server.ctx.db
    .select({ type: pointTxns.type, points: pointTxns.points, balanceAfter: pointTxns.balanceAfter, createdAt: pointTxns.createdAt })
    .from(pointTxns)
    .where(eq(pointTxns.memberId, id))
    .orderBy(pointTxns.seq);

const inboxOf = async ({ id }: MemberClient) =>
  (await notificationsSent(server, eq(notifications.memberId, id))).map(({ title, body }) => `${title}. ${body}`);

afterEach(async () => expect(await server.verify()).toEqual([]));

describe('spending', () => {
  test('takes the lots that expire first', async () => {
    const member = await newMember();
    await member.earn(100);
    await server.travelTo('2027-06-06T05:00:00Z');
    await member.earn(50);
    await member.spend(80);
    await server.travelTo('2028-01-07T05:00:00Z');
    await server.runNightly();
    expect((await storedRows(member)).at(-1)).toMatchObject({ type: 'expire', points: -20, balanceAfter: 50 });
  });

  test.each(['voucher', 'draw_entry'] as const)('300 of 500 on a %s leaves 200 and one row', async refType => {
    const member = await newMember();
    await member.earn(500);
    await member.spend(300, refType);
    expect(await member.points()).toMatchObject({ balance: 200, items: [{ type: 'redeem', points: -300, refType }, { type: 'earn' }] });
  });

  test('more than the balance is refused with the shortfall', async () => {
    const member = await newMember();
    await member.earn(100);
    await expect(member.spend(300)).rejects.toMatchObject({ status: 409, code: 'insufficient_points', details: { shortfall: 200 } });
    expect(await storedRows(member)).toHaveLength(1);
  });
});

describe('expiry', () => {
  test.each([
    ['2027-01-06T05:00:00Z', '2028-01-06T17:00:00Z'],
    ['2027-01-06T17:00:00Z', '2028-01-07T17:00:00Z'],
    ['2028-02-29T05:00:00Z', '2029-02-28T17:00:00Z'],
  ])('points earned at %s are neither shown nor spendable from %s, without the nightly run', async (earnedAt, lapsesAt) => {
    const member = await newMember();
    await server.travelTo(earnedAt);
    await member.earn(1_200);
    await server.travelTo(new Date(Date.parse(lapsesAt) - 1));
    await member.spend(1);
    expect((await member.get('/me')).body).toMatchObject({ pointsBalance: 1_199, tier: 'gold' });

    await server.travelTo(lapsesAt);
    expect((await member.get('/me')).body).toMatchObject({ pointsBalance: 0, pointsEarned12m: 0, tier: 'silver' });
    await expect(member.spend(1)).rejects.toMatchObject({ code: 'insufficient_points' });
    const { items, ...figures } = await member.points();
    expect(figures).toMatchObject({ balance: 0, tier: 'silver', expirySchedule: [] });
    expect(items[0]).toMatchObject({ type: 'expire', points: -1_199, createdAt: new Date(lapsesAt).toISOString() });
  });

  test('a run twice a night, or after three missed nights, gives the ledger of one run a night', async () => {
    const ledgers = [];
    for (const runsByNight of [
      [1, 1, 1, 1],
      [2, 2, 2, 2],
      [0, 0, 0, 1],
    ]) {
      const member = await newMember();
      for (const day of [1, 2, 2, 3, 9]) {
        await server.travelTo(`2027-03-0${day}T05:00:00Z`);
        await member.earn(10 * day);
      }
      for (const [night, runs] of runsByNight.entries()) {
        await server.travelTo(`2028-03-0${night + 1}T18:00:00Z`);
        for (let run = 0; run < runs; run++) await server.runNightly();
      }
      ledgers.push(await storedRows(member));
    }
    expect(ledgers[0]!.map(row => row.points).slice(5)).toEqual([-10, -40, -30]);
    expect(ledgers).toEqual([ledgers[0], ledgers[0], ledgers[0]]);
  });

  test('the nightly run goes on past one batch', async () => {
    const { ctx } = server;
    const crowd = Array.from({ length: BATCH_LOTS + 5 }, () => ({ id: randomUUID(), createdAt: server.now }));
    await server.travelTo('2024-05-01T05:00:00Z');
    await ctx.db.transaction(async tx => {
      await tx.insert(members).values(crowd);
      for (const { id } of crowd)
        await postEarning(tx, ctx, { memberId: id, mallId: WIB_MALL, receiptId: randomUUID(), points: 7, tierPoints: 7 });
    });
    await server.travelTo('2025-04-15T05:00:00Z');
    await server.runNightly();
    expect(await ctx.db.$count(notifications, eq(notifications.occasion, 'points-expiry:2025-05-01'))).toBe(crowd.length);
    await server.travelTo('2025-05-02T05:00:00Z');
    await server.runNightly();
    expect(await ctx.db.$count(pointLots, eq(pointLots.lapsed, 7))).toBe(crowd.length);
  });

  test('is announced once, 30 days ahead, in the member’s language and under the news preference', async () => {
    const notifPrefs = { promos: true, events: true, voucherExpiry: true, news: false };
    const everyone = [await newMember(), await newMember({ language: 'id' }), await newMember({ notifPrefs }), await newMember()];
    for (const member of everyone) for (const points of [1_000, 200]) await member.adjust(points);
    await everyone[3]!.spend(1_200);
    await server.travelTo('2027-12-06T05:00:00Z');
    await server.runNightly();
    expect(await inboxOf(everyone[0]!)).toEqual([]);
    for (let night = 0; night < 2; night++) {
      await server.travelDays(1);
      await server.runNightly();
      expect(await Promise.all(everyone.map(inboxOf))).toEqual([
        ['1,200 of your points will expire soon. Redeem them by 6 January 2028.'],
        ['1.200 poin Anda segera hangus. Tukarkan paling lambat 6 Januari 2028.'],
        [],
        [],
      ]);
    }
  });
});

describe('tiers', () => {
  test.each([
    [999, 'silver'],
    [1_000, 'gold'],
    [4_999, 'gold'],
    [5_000, 'platinum'],
  ])('%i earned is %s, whatever is redeemed or adjusted', async (points, tier) => {
    const member = await newMember();
    await member.earn(points);
    await member.spend(900);
    await member.adjust(6_000);
    await member.adjust(-6_050);
    expect(await member.points()).toMatchObject({ tier, pointsEarned12m: points, balance: points - 950 });
  });

  test('only the part of an earning that counts toward the tier does', async () => {
    const member = await newMember();
    const earning = { memberId: member.id, mallId: WIB_MALL, receiptId: randomUUID(), points: 1_200, tierPoints: 600 };
    const posted = await server.ctx.db.transaction(tx => postEarning(tx, server.ctx, earning));
    expect(posted).toMatchObject({ balance: 1_200, pointsEarned12m: 600, tier: 'silver' });
  });

  test('a member hears of each move, also when every point was spent', async () => {
    const member = await newMember();
    await member.earn(1_000);
    await member.spend(1_000);
    await server.travelDays(366);
    await server.runNightly();
    expect(await inboxOf(member)).toEqual([expect.stringMatching(/^Welcome to Gold/), expect.stringMatching(/^Your tier is now Silver/)]);
  });
});

describe('a reversal', () => {
  test('takes what the balance holds and records the shortfall', async () => {
    const member = await newMember();
    const receiptId = await member.earn(23);
    await member.spend(20);
    const txn = { type: 'adjust', points: -3, shortfall: 20, refId: receiptId };
    expect(await member.reverse(receiptId)).toMatchObject({ balance: 0, pointsEarned12m: 0, txn });
  });

  test('does not take lapsed points a second time', async () => {
    const member = await newMember();
    const receiptId = await member.earn(100);
    await member.spend(30);
    await server.travelDays(370);
    await member.earn(50);
    expect(await member.reverse(receiptId)).toMatchObject({ balance: 20, pointsEarned12m: 50, txn: { points: -30, shortfall: 0 } });
  });

  test('leaves other points their dates', async () => {
    const member = await newMember();
    await member.earn(100);
    await server.travelDays(90);
    await member.reverse(await member.earn(50));
    expect((await member.points()).expirySchedule).toMatchObject([{ month: '2028-01', points: 100 }]);
  });
});

test('the database refuses a negative balance, a second earn or reversal, and any change to a row', async () => {
  const { ctx } = server;
  const member = await newMember();
  const receiptId = await member.earn(23);
  await member.reverse(receiptId);
  const theirRows = eq(pointTxns.memberId, member.id);
  const refusals: [() => Promise<unknown>, RegExp][] = [
    [() => ctx.db.update(members).set({ pointsBalance: -1 }).where(eq(members.id, member.id)), /members_balance_not_negative/],
    [
      () =>
        ctx.db.transaction(tx => postEarning(tx, ctx, { memberId: member.id, mallId: WIB_MALL, receiptId, points: 23, tierPoints: 23 })),
      /once_per_receipt/,
    ],
    [() => member.reverse(receiptId), /once_per_receipt/],
    [() => ctx.db.update(pointTxns).set({ title: 'Changed' }).where(theirRows), /cannot be changed/],
    [() => ctx.db.delete(pointTxns).where(theirRows), /cannot be changed/],
  ];
  for (const [attempt, why] of refusals) await expect(attempt()).rejects.toMatchObject({ cause: { message: expect.stringMatching(why) } });
});

test.each([
  ['update members set points_balance = 41 where id', /the balance is 41, but the ledger sums to 40/],
  ['update members set points_earned_12m = 5 where id', /pointsEarned12m is 5, but the lots count 40/],
  ["update members set tier = 'gold' where id", /the tier is gold with 40 points/],
  ['update point_lots set remaining = 39 where member_id', /the lots hold 39/],
  ['update point_lots set lapsed = 1 where member_id', /1 lapsed in the lots/],
  ["update point_lots set expires_at = '2030-01-01' where member_id", /and its lot disagree/],
  ['delete from point_lots where member_id', /and its lot disagree/],
  ["update receipts set status = 'rejected' where member_id", /it is rejected for 40 points, but the ledger has 40 earned/],
  [
    `insert into point_txns (id, member_id, seq, type, points, balance_after, mall_id, created_at)
    select gen_random_uuid(), member_id, 2, 'adjust', 0, 9, mall_id, created_at from point_txns where member_id`,
    /row 2 .* does not follow/,
  ],
])('verify names the damage of: %s', async (damage, named) => {
  const member = await newMember();
  await member.earn(40);
  let problems: string[] = [];
  const undone = server.ctx.db.transaction(async db => {
    await db.execute(sql`${sql.raw(damage)} = ${member.id}`);
    problems = await server.verify({ ...server.ctx, db });
    db.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  expect(problems).toContainEqual(expect.stringMatching(named));
});
