import { sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../../platform/database/Database';
import type { MemberLine } from './memberFile';

export type LinkedLine = MemberLine & { links: string[] };

export interface KnownAccount {
  id: string;
  email: string | null;
  phone: string | null;
  hasName: boolean;
  isDeleted: boolean;
  /** What an earlier import gave it. */
  opening: { points: number; tierPoints: number } | null;
}

/** For each line's row, the accounts that have or had its mailbox or its phone number. */
export async function knownAccounts(db: Database, lines: LinkedLine[]): Promise<Map<number, KnownAccount[]>> {
  const wanted = lines.flatMap(({ row, links }) => links.map(hash => ({ line: row, hash })));
  const found = await rowsOf<{ line: number; accounts: KnownAccount[] }>(
    db,
    sql`
    select line, json_agg((
      select json_build_object('id', id, 'email', email, 'phone', phone, 'hasName', name <> '', 'isDeleted', deletion_requested_at is not null,
        'opening', (
          select json_build_object('points', t.points, 'tierPoints', l.qualifying)
          from point_txns t join point_lots l on l.txn_id = t.id where t.member_id = m.id and t.ref_part = 'opening'
        ))
      from members m where m.id = linked.member_id
    )) as accounts
    from (
      select distinct line, unnest(array(select member_id from person_links where hash = wanted.hash)) as member_id
      from json_to_recordset(${JSON.stringify(wanted)}::text::json) as wanted(line int, hash text)
    ) linked
    group by line`
  );
  return new Map(found.map(({ line, accounts }) => [line, accounts]));
}
