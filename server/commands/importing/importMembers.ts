import { eq, sql } from 'drizzle-orm';
import { dateIn } from '../../../domain/common/time';
import { type KeyedHash, keyedHash, linkEarlierAccounts, linksOf } from '../../features/members/personLinks';
import { memberImports } from '../../features/members/tables';
import { audit } from '../../platform/audit/audit';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { DateOrder } from './dateCells';
import { mallNamed } from './mallNamed';
import { type MemberLine, readMemberFile } from './memberFile';
import { remarksOn, summaryOf, totalsOf } from './memberReport';
import { MemberPlan, planMembers } from './planMembers';
import { saveMembers } from './saveMembers';
import type { SheetOptions } from './sheet';
import type { OnProgress } from './steps';

export interface MemberImport extends SheetOptions {
  /** The mall in whose books the balances stand. */
  mallId?: string;
  dateOrder?: DateOrder;
  isDryRun?: boolean;
  onProgress?: OnProgress;
}

/** The same however the list was saved, spelt or sorted. */
const digestOf = (hash: KeyedHash, lines: MemberLine[]) =>
  hash(
    lines
      .map(({ email, phone, points, expiresAt, tierPoints }) => [email, phone, points, expiresAt, tierPoints].join())
      .sort()
      .join('\n')
  );

/** Brings over the members of an earlier programme with their points, all or none. Returns the lines of a report. */
export async function importMembers(ctx: Context, path: string, options: MemberImport = {}): Promise<string[]> {
  const { isDryRun, onProgress } = options;
  const mall = await mallNamed(ctx.db, options.mallId);
  const { lines, remarks } = await readMemberFile(ctx, path, options);
  // Members are found by their links, which data from an earlier version lacks until the server has started.
  await linkEarlierAccounts(ctx);
  const hash = await keyedHash(ctx.db);
  const linked = lines.map(line => ({ ...line, links: linksOf(hash, line) }));
  const digest = digestOf(hash, lines);

  async function makePlan(db: Database): Promise<MemberPlan> {
    const [earlier] = await db.select().from(memberImports).where(eq(memberImports.digest, digest));
    if (!earlier) return planMembers(db, linked, todayOf(ctx), onProgress);
    remarks.push(`This list was imported on ${dateIn(earlier.importedAt, ctx.programme.timeZone)}.`);
    return new MemberPlan(todayOf(ctx));
  }

  async function planAndSave(tx: Database): Promise<MemberPlan> {
    await tx.execute(sql`lock table ${memberImports} in exclusive mode`);
    const plan = await makePlan(tx);
    const details = totalsOf(plan);
    await saveMembers(tx, ctx, mall.id, plan, onProgress);
    if (details.added + details.updated > 0) await tx.insert(memberImports).values({ digest, importedAt: ctx.now() });
    await audit(tx, { action: 'members.import', targetId: mall.id, mallIds: [mall.id], details, at: ctx.now() });
    return plan;
  }

  const plan = await (isDryRun ? makePlan(ctx.db) : ctx.db.transaction(planAndSave));
  return [...summaryOf(plan, { rows: lines.length, mallName: mall.name, isDryRun }), ...remarks, ...remarksOn(plan)];
}
