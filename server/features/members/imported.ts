import { sql } from 'drizzle-orm';
import type { Standing } from '../../../domain/points/points';
import type { Database } from '../../platform/database/Database';
import type { MemberRow } from './tables';

export type MemberDetails = Pick<MemberRow, 'id' | 'name' | 'email' | 'phone' | 'birthDate'>;

/** The caller is the ledger, which writes the rows behind these standings. */
export async function addMembers(tx: Database, newcomers: (MemberDetails & Standing)[], at: Date): Promise<void> {
  await tx.execute(sql`
    insert into members (id, name, email, phone, birth_date, points_balance, points_earned_12m, tier, is_imported, created_at)
    select *, true, ${at.toISOString()}::timestamptz from json_to_recordset(${JSON.stringify(newcomers)}::text::json)
      as m(id uuid, name text, email text, phone text, "birthDate" date, balance int, "pointsEarned12m" int, tier text)`);
}

/** For those who have signed in but never saved their profile. */
export async function fillInProfiles(tx: Database, details: MemberDetails[]): Promise<void> {
  await tx.execute(sql`
    update members set name = given.name, birth_date = coalesce(birth_date, given."birthDate")
    from json_to_recordset(${JSON.stringify(details)}::text::json) as given(id uuid, name text, "birthDate" date)
    where members.id = given.id and members.name = '' and deletion_requested_at is null`);
}
