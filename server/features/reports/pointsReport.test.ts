import { gt, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { sum } from '../../../domain/common/sum';
import { addDays, addMs, dateIn, HOUR_MS } from '../../../domain/common/time';
import { type Days, type PointsReport, STATEMENT_FIGURES } from '../../../domain/reports/reports';
import { download } from '../../../tests/api/downloads';
import { WIB_CAFE, WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addReward, redeem } from '../../../tests/api/rewardFixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { Refusal } from '../../platform/refusals/Refusal';
import { expireLapsedPoints } from '../points/nightly';
import { standingOf } from '../points/standing';
import { pointLots, pointTxns, type TxnRow } from '../points/tables';
import { STEP } from './steps';
import { reportDays } from './tables';

// A few rows then take many steps.
STEP.rows = 7;

const server = setUpServer();
const MALLS = [WIB_MALL, WITA_MALL];
let staff: MemberClient;

beforeEach(async () => {
  await server.ctx.db.execute(sql`truncate members, report_days cascade`);
  await server.changeSettings({ POINT_LIFE_MONTHS: '2', POINT_VALUE_IDR: '150' });
  staff = await server.addStaff(...MALLS);
});

const at = (mallId: string) => ({ mallId, tenantId: mallId === WIB_MALL ? WIB_CAFE : WITA_SHOP });
const report = async (query: object = {}): Promise<PointsReport> =>
  (await staff.get(`/staff/reports/points?${new URLSearchParams({ ...query })}`)).body;

function fromLedger(rows: TxnRow[], { from, to, mallId }: Days & { mallId?: string }) {
  const dated = rows
    .filter(row => !mallId || row.mallId === mallId)
    .map(row => ({ ...row, day: dateIn(row.createdAt, server.ctx.programme.timeZone) }))
    .filter(({ day }) => day <= to);
  const total = (some: typeof dated) => sum(some.map(({ points }) => points));
  const moved = (type: string) => total(dated.filter(row => row.day >= from && row.type === type));
  const movements = { earned: moved('earn'), redeemed: moved('redeem'), expired: moved('expire'), adjusted: moved('adjust') };
  return { opening: total(dated.filter(({ day }) => day < from)), ...movements, closing: total(dated) };
}

/** Midnight in the programme's zone. The waits below land on, and a moment either side of, later ones. */
const FIRST_MIDNIGHT = '2027-01-09T17:00:00Z';

const happening = fc.record({
  waitMs: fc.constantFrom(0, 1, HOUR_MS, 23 * HOUR_MS, 24 * HOUR_MS - 1, 96 * HOUR_MS, 480 * HOUR_MS),
  kind: fc.constantFrom('earn', 'earn', 'earn', 'spend', 'spend', 'give', 'take', 'reverse', 'night', 'move zone'),
  member: fc.nat(2),
  mallId: fc.constantFrom(...MALLS),
  points: fc.integer({ min: 5, max: 300 }),
});

const question = fc
  .tuple(fc.nat(240), fc.oneof(fc.nat(2), fc.nat(300)), fc.constantFrom({}, ...MALLS.map(mallId => ({ mallId }))))
  .map(([start, length, mall]) => ({ from: addDays('2027-01-01', start), to: addDays('2027-01-01', start + length), ...mall }));

test('for any period and mall the report equals the ledger, whichever nights were missed', async () => {
  const year = fc.array(happening, { minLength: 60, maxLength: 70 });
  const kindsSeen = new Set<string>();
  const property = fc.asyncProperty(year, fc.array(question, { minLength: 8, maxLength: 8 }), async (happenings, anyPeriods) => {
    await server.ctx.db.execute(sql`truncate members, report_days cascade`);
    server.now = new Date(FIRST_MIDNIGHT);
    const members = [await server.addMember(), await server.addMember(), await server.addMember()];
    const receiptIds: string[][] = [[], [], []];
    for (const { waitMs, kind, member, mallId, points } of happenings) {
      server.now = addMs(server.now, waitMs);
      const [desk, earned] = [pointsDesk(server.ctx, members[member]!.id), receiptIds[member]!];
      const steps: Record<typeof kind, () => Promise<unknown>> = {
        earn: async () => earned.push(await desk.earn(points, at(mallId))),
        spend: () => desk.spend(points, 'voucher', mallId),
        give: () => desk.adjust(points, mallId),
        take: () => desk.adjust(-points, mallId),
        reverse: async () => earned.length > 0 && desk.reverse(earned.pop()!),
        night: () => server.runNightly(),
        'move zone': async () => (server.ctx.programme.timeZone = mallId === WIB_MALL ? 'Asia/Jakarta' : 'Asia/Makassar'),
      };
      await steps[kind]().catch(error => expect(error).toBeInstanceOf(Refusal));
    }

    await server.travelDays(9);
    staff = await server.addStaff(...MALLS);
    // A random period seldom ends on the very day of a lot whose expiry is not posted yet.
    const lastDays = await server.ctx.db.selectDistinct({ day: pointLots.expiresAt }).from(pointLots).where(gt(pointLots.remaining, 0));
    const questions = [...anyPeriods, ...lastDays.map(({ day }) => ({ from: day, to: day }))];
    const answers = await Promise.all(questions.map(report));
    const { closing, expiring } = await report();
    const balances = await Promise.all(members.map(async ({ id }) => (await standingOf(server.ctx.db, server.ctx, id)).balance));
    expect([closing, sum(expiring.map(({ points }) => points))]).toEqual([sum(balances), sum(balances)]);

    await expireLapsedPoints(server.ctx);
    const ledger = await server.ctx.db.select().from(pointTxns);
    for (const row of ledger) kindsSeen.add(row.debtChange < 0 ? 'repayment' : row.type);
    for (const [index, asked] of questions.entries()) {
      const answer = answers[index]!;
      expect(answer).toMatchObject(fromLedger(ledger, asked));
      for (const { from, to, ...month } of answer.months) expect(month).toMatchObject(fromLedger(ledger, { ...asked, from, to }));
      for (const { mallId, ...mall } of answer.malls) expect(mall).toMatchObject(fromLedger(ledger, { ...asked, mallId }));
      for (const figure of STATEMENT_FIGURES) expect(sum(answer.malls.map(mall => mall[figure]))).toBe(answer[figure]);
      expect(sum(answer.months.map(month => month.closing - month.opening))).toBe(answer.closing - answer.opening);
    }

    await server.runNightly();
    expect(await Promise.all(questions.map(report))).toEqual(answers);
    expect(await server.verify()).toEqual([]);
  });
  await fc.assert(property, { seed: 14, numRuns: 5, endOnFailure: true });
  expect([...kindsSeen].sort()).toEqual(['adjust', 'earn', 'expire', 'redeem', 'repayment']);
});

test("points lapse in the books of the mall that gave them, at midnight, and are valued at the operator's rate", async () => {
  const desk = pointsDesk(server.ctx, (await server.addMember()).id);
  await desk.earn(30, at(WIB_MALL));
  await desk.earn(50, at(WITA_MALL));
  await desk.spend(10, 'voucher', WITA_MALL);
  await server.travelTo('2027-03-06T16:59:59.999Z');
  const expiring = [{ month: '2027-03', points: 70, valueIdr: 10_500 }];
  expect(await report({ to: '2027-03-31' })).toMatchObject({ opening: 70, expired: 0, closing: 70, valueIdr: 10_500, expiring });

  await server.travelTo('2027-03-06T17:00:00Z');
  const malls = [
    { mallId: WITA_MALL, expired: -50, closing: -10 },
    { mallId: WIB_MALL, expired: -20, closing: 10 },
  ];
  expect(await report({ from: '2027-03-07' })).toMatchObject({ opening: 70, expired: -70, closing: 0, expiring: [], malls });
});

test("an adjustment and a reward of two malls each stand in one mall's books and history", async () => {
  const member = await server.addMember({ mallId: WITA_MALL });
  const adjust = (fields: object) => staff.post(`/staff/members/${member.id}/adjustments`, { reason: 'Goodwill', ...fields });
  await adjust({ points: 400 });
  await adjust({ points: 250, mallId: WITA_MALL });
  const reward = await addReward(staff, { mallIds: MALLS });
  await redeem(member, reward);
  await redeem(member, await addReward(staff, { costPoints: 7 }));

  const historyAt = async (mallId: string) => (await member.get(`/me/history?mallId=${mallId}`)).body.items;
  expect(await historyAt(WIB_MALL)).toMatchObject([{ points: -7 }, { points: 400 }]);
  expect(await historyAt(WITA_MALL)).toMatchObject([{ points: -300 }, { points: 250 }]);
  staff = await server.addStaffWith({ mallId: WITA_MALL, role: 'auditor', tenantId: null });
  expect(await report()).toMatchObject({ adjusted: 250, redeemed: -300, malls: [{ mallId: WITA_MALL }], expiring: [{ points: 250 }] });
});

test('a row that a slow clock dates into a finished day is counted, and verify names a sum that is wrong', async () => {
  const newDesk = async () => pointsDesk(server.ctx, (await server.addMember()).id);
  await (await newDesk()).earn(30);
  await server.travelDays(5);
  await server.runNightly();
  expect(await server.ctx.db.select().from(reportDays)).toMatchObject([{ day: '2027-01-06', points: 30 }]);
  await server.travelDays(-5);
  await (await newDesk()).earn(12);
  await server.travelDays(5);
  expect(await report()).toMatchObject({ earned: 42 });

  await server.runNightly();
  await server.ctx.db.update(reportDays).set({ points: 41 });
  expect(await server.verify()).toContain('The reports count 41 for earn rows at west on 2027-01-06, but the ledger sums to 42.');
});

test('the download holds the same figures, and a period must not end before it starts', async () => {
  await pointsDesk(server.ctx, (await server.addMember()).id).earn(1_200);
  await server.travelDays(30);
  const rows = await download(staff, `/staff/reports/points?from=1900-01-01&to=2027-02-03&mallId=${WIB_MALL}`, 'id');
  expect(rows).toMatchObject([
    { Bagian: 'Total', Dari: '1900-01-01', Diperoleh: '1200', 'Saldo akhir': '1200', 'Nilai (Rp)': '180000' },
    { Bagian: 'Per mal', Mal: 'West Mall', 'Saldo akhir': '1200' },
    { Bagian: 'Per bulan', Dari: '2027-01-01', Sampai: '2027-01-31', 'Saldo awal': '0' },
    { Bagian: 'Per bulan', Dari: '2027-02-01', Sampai: '2027-02-03', 'Saldo awal': '1200' },
    { Bagian: 'Akan hangus', Dari: '2027-03-01', 'Akan hangus': '1200' },
  ]);
  expect((await staff.get('/staff/reports/points?from=2027-02-01&to=2027-01-31')).body).toMatchObject({ field: 'to' });
});
