import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { setUpServer, START } from '../../../tests/api/testServer';
import { Refusal } from '../../platform/refusals/Refusal';
import { members } from '../members/tables';
import { expireLapsedPoints } from './nightly';
import { standingOf } from './standing';

const server = setUpServer();

/** Those of a receipt at the minimum. */
const FEWEST_POINTS = 5;

interface Credit {
  points: number;
  left: number;
  through: string;
  receiptId?: string;
}

/** The rules again, as plainly as they can be put and sharing no code with the ledger. Nothing here ever posts an expiry. */
class Model {
  credits: Credit[] = [];
  debt = 0;

  get today() {
    return new Date(server.now.getTime() + 7 * 3_600_000).toISOString().slice(0, 10);
  }
  get usable() {
    return this.credits.filter(credit => credit.through >= this.today);
  }
  get standing() {
    const balance = this.usable.reduce((sum, { left }) => sum + left, 0);
    const earned = this.usable.reduce((sum, credit) => sum + (credit.receiptId ? credit.points : 0), 0);
    return { balance, pointsEarned12m: earned, tier: earned >= 5_000 ? 'platinum' : earned >= 1_000 ? 'gold' : 'silver' };
  }

  credit(points: number, receiptId?: string) {
    const through = `${Number(this.today.slice(0, 4)) + 1}${this.today.slice(4).replace('02-29', '02-28')}`;
    const repaid = Math.min(points, this.debt);
    this.debt -= repaid;
    this.credits.push({ points, left: points - repaid, through, receiptId });
  }
  /** Gives what it could not take. */
  take(points: number, from = this.usable) {
    return from.reduce((owed, credit) => {
      const part = Math.min(owed, credit.left);
      credit.left -= part;
      return owed - part;
    }, points);
  }
  /** What lapsed unspent is taken first, which costs the member nothing. */
  reverse(credit: Credit, points = credit.points) {
    credit.points -= points;
    const shortfall = this.take(points, [credit, ...this.usable]);
    this.debt += shortfall;
    return shortfall;
  }
}

const step = <Kind extends string>(kind: Kind, max: number, weight: number) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), size: fc.integer({ min: 1, max }) }),
});

const anyStep = fc.oneof(
  step('earn', 2_500, 5),
  step('spend', 2_000, 3),
  step('give', 500, 1),
  step('takeOff', 900, 1),
  step('reverse', 50, 2),
  step('refund', 1_500, 2),
  step('hours', 72, 1),
  step('days', 250, 4),
  step('toLastDay', 2, 1),
  step('night', 1, 1),
  step('look', 1, 1)
);

test('random postings, clock jumps and missed nights agree with a simple model after every step', async () => {
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 50 }), async steps => {
    const { ctx } = server;
    await server.travelTo(START);
    const member = await server.addMember();
    const desk = pointsDesk(ctx, member.id);
    const model = new Model();

    for (const { kind, size } of steps) {
      if (kind === 'earn') model.credit(size, await desk.earn(size));
      if (kind === 'give') await desk.adjust(size).then(() => model.credit(size));
      if (kind === 'spend' || kind === 'takeOff') {
        const posting = kind === 'spend' ? desk.spend(size) : desk.adjust(-size);
        const shortfall = size - model.standing.balance;
        if (shortfall > 0) await expect(posting).rejects.toMatchObject({ details: { shortfall } });
        else await posting.then(() => model.take(size));
      }
      const standing = model.credits.filter(credit => credit.receiptId && credit.points > 0);
      const credit = standing[size % standing.length];
      if (kind === 'reverse' && credit) expect((await desk.reverse(credit.receiptId!)).txn.shortfall).toBe(model.reverse(credit));
      if (kind === 'refund' && credit && credit.points - size >= FEWEST_POINTS) {
        expect((await desk.refund(credit.receiptId!, size)).txn.shortfall).toBe(model.reverse(credit, size));
      }
      if (kind === 'hours' || kind === 'days') await server.travelDays(kind === 'days' ? size : size / 24);
      // The last millisecond of the oldest credit, or the first after it.
      if (kind === 'toLastDay' && model.usable[0])
        await server.travelTo(new Date(Date.parse(`${model.usable[0].through}T17:00Z`) + size - 2));
      if (kind === 'night') {
        await expireLapsedPoints(ctx);
        const [stored] = await ctx.db.select().from(members).where(eq(members.id, member.id));
        expect({ ...stored, balance: stored!.pointsBalance }).toMatchObject(model.standing);
      }
      if (kind === 'look') {
        const { body } = await member.get('/me/points?limit=100');
        expect(body).toMatchObject({ ...model.standing, debt: model.debt });
        expect(body.items.reduce((sum: number, row: { points: number }) => sum + row.points, 0)).toBe(model.standing.balance);
        expect(body.expirySchedule[0]?.firstOn).toBe(model.usable.find(credit => credit.left > 0)?.through);
      }
      expect(await standingOf(ctx.db, ctx, member.id)).toEqual(model.standing);
    }
    expect(await server.verify()).toEqual([]);
  });
  await fc.assert(property, { seed: 2_027, numRuns: 20 });
}, 120_000);

test('the same steps, all at once on a few members, leave the ledger in order', async () => {
  const { ctx } = server;
  const crowd = await Promise.all([1, 2, 3].map(() => server.addMember()));
  const accounts = crowd.map(member => ({ member, desk: pointsDesk(ctx, member.id), receiptIds: [] as string[], posted: 0 }));

  for (const round of fc.sample(fc.array(anyStep, { minLength: 40, maxLength: 40 }), { seed: 7, numRuns: 8 })) {
    const running = round.map(async ({ kind, size }, index) => {
      const account = accounts[index % accounts.length]!;
      const { member, desk, receiptIds } = account;
      const count = (points: number) => (account.posted += points);
      if (kind === 'earn') return receiptIds.push(await desk.earn(size)) && count(size);
      if (kind === 'spend') return count((await desk.spend(size)).txn.points);
      if (kind === 'give' || kind === 'takeOff') return count((await desk.adjust(kind === 'give' ? size : -size)).txn.points);
      if (kind === 'reverse' && receiptIds.length > 0) {
        const { txn } = await desk.reverse(receiptIds.shift()!);
        return count(txn.points - txn.shortfall);
      }
      return kind === 'look' ? expect((await member.get('/me/points')).status).toBe(200) : server.runNightly();
    });
    const failures = (await Promise.allSettled(running)).flatMap(outcome => (outcome.status === 'rejected' ? [outcome.reason] : []));
    expect(failures.filter(failure => !(failure instanceof Refusal && failure.code === 'insufficient_points'))).toEqual([]);
    await server.travelDays(115);
  }

  expect(await server.verify()).toEqual([]);
  for (const { member, posted } of accounts) {
    const { months } = (await member.get('/me/history?type=expire')).body;
    const expired = months.reduce((sum: number, month: { debited: number }) => sum + month.debited, 0);
    const { balance, debt } = (await member.get('/me/points')).body;
    expect(balance - debt).toBe(posted - expired);
  }
}, 120_000);

test('twenty spends at once take no more than the balance', async () => {
  const desk = pointsDesk(server.ctx, (await server.addMember()).id);
  await desk.earn(500);
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => desk.spend(150)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});
