import { type SQL, sql } from 'drizzle-orm';
import { type Database, rowsOf } from './Database';

const MAX_PER_CHECK = 100;

/** Runs checks that each select a `problem` sentence for every disagreement. Being one statement, a check is sound while the server runs. */
export async function disagreementsIn(db: Database, checks: SQL[]): Promise<string[]> {
  const problems: string[] = [];
  for (const check of checks) {
    const rows = await rowsOf<{ problem: string; total: number }>(
      db,
      sql`select problem, count(*) over ()::int as total from (${check}) problems limit ${MAX_PER_CHECK}`
    );
    problems.push(...rows.map(row => row.problem));
    const unlisted = (rows[0]?.total ?? 0) - rows.length;
    if (unlisted > 0) problems.push(`There are ${unlisted} more of this kind.`);
  }
  return problems;
}
