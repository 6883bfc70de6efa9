import { and, type Column, eq, ilike, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { containing } from '../../platform/database/containing';
import type { Database } from '../../platform/database/Database';
import { normalizePhone } from './contact';
import { type MemberRow, members, searchedText } from './tables';

/** A search stops at this many matches, so that a common name costs no more than a rare one. */
const MATCHES_READ = 500;

/** A member who has asked to be deleted is gone, as far as staff can tell. */
export const isPresent = isNull(members.deletionRequestedAt);

export const wordsOf = (typed: string) => [...new Set(typed.split(/\s+/))];

/** Anywhere in the name or the e-mail address. A trigram index finds three letters or more. */
export const hasText = (text: string) => ilike(searchedText(members), containing(text));

const firstMatches = (db: Database, condition: SQL | undefined) =>
  db.select({ id: members.id }).from(members).where(and(condition, isPresent)).limit(MATCHES_READ);

/** By phone number, by whole e-mail address, or else by every typed word. Those with exactly that name come first. */
export async function searchMembers(db: Database, typed: string, limit: number): Promise<MemberRow[]> {
  const phone = normalizePhone(typed);
  const hasAddress = phone ? eq(members.phone, phone) : eq(members.email, typed.toLowerCase());
  const addressed = await db.select().from(members).where(and(hasAddress, isPresent));
  if (phone || addressed.length > 0) return addressed;

  const isExact = sql`lower(${members.name}) = lower(${typed})`;
  const matches = firstMatches(db, isExact).union(firstMatches(db, and(...wordsOf(typed).map(hasText))));
  return db
    .select()
    .from(members)
    .where(inArray(members.id, matches))
    .orderBy(sql`${isExact} desc`, members.name, members.id)
    .limit(limit);
}

/** Makes conditions that a column holds the id of such a member. When they are few they are listed, so that the column's index serves. */
export async function amongMembers(db: Database, condition: SQL | undefined): Promise<(memberId: Column) => SQL> {
  const ids = (await firstMatches(db, condition)).map(({ id }) => id);
  if (ids.length < MATCHES_READ) return memberId => inArray(memberId, ids);
  // With IN, a common name makes a list too large to hash, which is then searched once for each row.
  return memberId => sql`exists (select from ${members} where ${and(eq(members.id, memberId), condition, isPresent)})`;
}
