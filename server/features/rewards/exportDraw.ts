import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { hasEnded } from '../../../domain/common/period';
import { TIME_ZONES, wallClock } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { OperatorError } from '../../platform/OperatorError';
import { isPersonSuspended, ofPerson } from '../members/person';
import { members } from '../members/tables';
import { debtOfPerson } from '../points/standing';
import { drawEntries, draws } from './tables';

type DrawRow = typeof draws.$inferSelect;

const ENTRIES_PER_READ = 5_000;
const COLUMNS = ['serial', 'status', 'entryId', 'enteredAt', 'memberId', 'name', 'email', 'phone'];

const localTime = ({ programme: { timeZone } }: Context, instant: Date) =>
  `${wallClock(instant, timeZone).format('YYYY-MM-DD HH:mm:ss')} ${TIME_ZONES[timeZone].label}`;

export async function describeDraws(ctx: Context): Promise<string> {
  const all = await ctx.db.select().from(draws).orderBy(draws.closesAt);
  const lines = all.map(
    ({ id, name, lastSerial, closesAt }) => `  ${id}  ${name} (entries: ${lastSerial}, closing: ${localTime(ctx, closesAt)})`
  );
  return all.length === 0 ? 'There are no draws.' : ['The draws are:', ...lines].join('\n');
}

/** Every entry stays in the list, so that no number is missing. A member who asked for deletion has given theirs up. */
const status = sql`case
  when ${members.id} is null then 'void'
  when ${isPersonSuspended(members.id)} then 'suspended'
  when ${debtOfPerson(members.id)} > 0 then 'in_debt'
  when exists (select from grants where ${ofPerson(sql`grants.member_id`, members.id)}) then 'staff'
  else 'valid' end`;

async function* entryRows(ctx: Context, draw: DrawRow) {
  const { id: entryId, serial, createdAt } = drawEntries;
  for (let first = 1; first <= draw.lastSerial; first += ENTRIES_PER_READ) {
    const rows = await ctx.db
      .select({ serial, status, entryId, createdAt, memberId: members.id, name: members.name, email: members.email, phone: members.phone })
      .from(drawEntries)
      .leftJoin(members, and(eq(members.id, drawEntries.memberId), isNull(members.deletionRequestedAt)))
      .where(and(eq(drawEntries.drawId, draw.id), between(serial, first, first + ENTRIES_PER_READ - 1)))
      .orderBy(serial);
    yield* rows.map(row => ({ ...row, enteredAt: localTime(ctx, row.createdAt) }));
  }
}

/** Writes the entries as CSV, and says whether more can still come. */
export async function exportDraw(ctx: Context, drawId: string, output: Writable): Promise<{ isOpen: boolean }> {
  const [draw] = await ctx.db.select().from(draws).where(eq(draws.id, drawId));
  if (!draw) throw new OperatorError(`There is no draw with the id ${drawId}. ${await describeDraws(ctx)}`);
  await pipeline(entryRows(ctx, draw), stringify({ header: true, columns: COLUMNS, escape_formulas: true }), output, { end: false });
  return { isOpen: !hasEnded({ endsAt: draw.closesAt }, ctx.now()) };
}
