import { eq, lt, sql } from 'drizzle-orm';
import { addMonths, dateIn } from '../../../domain/common/time';
import { UNUSED_MONTHS } from '../../../domain/members/member';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import type { Contact } from '../members/contact';
import { grants, type MemberRow, members } from '../members/tables';
import { lastUses } from './tables';

const BIRTH_DATE_TRIES = 3;

export async function noteUse(db: Database, memberId: string, usedAt: Date): Promise<void> {
  await db
    .insert(lastUses)
    .values({ memberId, usedAt })
    .onConflictDoUpdate({ target: lastUses.memberId, set: { usedAt, birthDateTries: 0 } });
}

export async function resetBirthDateTries(tx: Database, memberId: string): Promise<void> {
  await tx.update(lastUses).set({ birthDateTries: 0 }).where(eq(lastUses.memberId, memberId));
}

/** Before the comparison, so that parallel guesses gain nothing. */
async function spendTry(db: Database, { id: memberId, createdAt }: MemberRow): Promise<boolean> {
  const spent = await db
    .insert(lastUses)
    .values({ memberId, usedAt: createdAt, birthDateTries: 1 })
    .onConflictDoUpdate({
      target: lastUses.memberId,
      set: { birthDateTries: sql`${lastUses.birthDateTries} + 1` },
      setWhere: lt(lastUses.birthDateTries, BIRTH_DATE_TRIES),
    })
    .returning();
  return spent.length > 0;
}

/** A registration that was never finished has nothing to lose. */
const isBlank = async (db: Database, { id, name, email, birthDate, pointsBalance }: MemberRow) =>
  !name && !email && !birthDate && pointsBalance === 0 && (await db.$count(grants, eq(grants.memberId, id))) === 0;

/** A prepaid number goes to a stranger once it is out of use, so by then a code sent to it doesn't prove whose the account is. */
export async function refuseRecycledNumber(ctx: Context, { channel, address }: Contact, birthDate: string | undefined): Promise<void> {
  if (channel !== 'phone') return;
  const [found] = await ctx.db
    .select({ member: members, use: lastUses })
    .from(members)
    .leftJoin(lastUses, eq(lastUses.memberId, members.id))
    .where(eq(members.phone, address));
  if (!found || found.member.deletionRequestedAt) return;
  const { member, use } = found;
  const lastDay = addMonths(dateIn(use?.usedAt ?? member.createdAt, ctx.programme.timeZone), UNUSED_MONTHS);
  if (todayOf(ctx) <= lastDay || (await isBlank(ctx.db, member))) return;

  const askTheDesk = () => refusal(409, 'ask_the_desk');
  const tries = use?.birthDateTries ?? 0;
  if (!member.birthDate || tries >= BIRTH_DATE_TRIES) throw askTheDesk();
  if (!birthDate) throw refusal(409, 'birth_date_needed');
  if (!(await spendTry(ctx.db, member))) throw askTheDesk();
  if (birthDate !== member.birthDate) throw tries + 1 < BIRTH_DATE_TRIES ? refusal(422, 'wrong_birth_date') : askTheDesk();
  await noteUse(ctx.db, member.id, ctx.now());
}
