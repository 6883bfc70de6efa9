import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, arrayOverlaps, desc, eq, getTableColumns, gte, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { reportsApi } from '../../../domain/api/reports';
import { auditFacts } from '../../../locales/server/auditFacts';
import { REPORT_WORDS } from '../../../locales/server/reports';
import type { Staff } from '../../platform/access/Staff';
import { auditLog } from '../../platform/audit/tables';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import type { Call } from '../../platform/http/Router';
import { withinDays } from '../history/history';
import { tenants } from '../malls/tables';
import { members } from '../members/tables';
import { entriesMatching } from './auditSearch';
import { SUBJECT } from './auditSubjects';
import { scopeOf } from './scope';
import { STEP } from './steps';

export type AuditCall = Call<typeof reportsApi.audit>;

const NEWEST_FIRST = [desc(auditLog.at), desc(auditLog.id)];

const olderThan = ({ at, id }: { at: Date; id: string }) =>
  sql`(${auditLog.at}, ${auditLog.id}) < (${at.toISOString()}::timestamptz, ${id}::uuid)`;

const [actor, concerned] = [alias(members, 'actor'), alias(members, 'concerned')];

/** Whoever has asked to be deleted keeps only their id. */
const selectEntries = (db: Database) =>
  db
    .select({
      ...getTableColumns(auditLog),
      staff: { name: actor.name, email: actor.email, phone: actor.phone },
      member: { name: concerned.name, email: concerned.email, phone: concerned.phone },
      subject: SUBJECT,
      tenantName: tenants.name,
    })
    .from(auditLog)
    .leftJoin(actor, and(eq(actor.id, auditLog.staffId), isNull(actor.deletionRequestedAt)))
    .leftJoin(concerned, and(eq(concerned.id, auditLog.memberId), isNull(concerned.deletionRequestedAt)))
    .leftJoin(tenants, eq(tenants.id, sql`${auditLog.details} ->> 'tenantId'`))
    .orderBy(...NEWEST_FIRST);

type Row = Awaited<ReturnType<typeof selectEntries>>[number];

function present({ language, mallIds }: Staff, { staff, member, details, tenantName, ...entry }: Row) {
  const words = REPORT_WORDS[language];
  const nameOf = (person: Row['staff']) => person?.name || person?.email || person?.phone || words.deletedAccount;
  return {
    ...entry,
    text: words.actions[entry.action],
    staffName: entry.staffId ? nameOf(staff) : words.operator,
    staffAddress: staff?.name ? (staff.email ?? staff.phone) : null,
    memberName: entry.memberId && nameOf(member),
    facts: auditFacts(language, { ...details, tenantName }),
    mallIds: entry.mallIds.filter(id => mallIds.includes(id)),
  };
}

/** The entries that a call asks for, newest first. No query looks at more than a step of them, however few match. */
export async function* auditEntries(ctx: Context, call: AuditCall, batchSize: number) {
  const { db } = ctx;
  const scope = scopeOf(ctx, call);
  const { q, cursor } = call.query;
  const isTheirs = or(arrayOverlaps(auditLog.mallIds, scope.mallIds), sql`${auditLog.mallIds} = '{}'`);
  const isWanted = and(isTheirs, q ? await entriesMatching(db, q) : undefined);

  let unread: SQL | undefined = pastCursor(cursor, auditLog.at, auditLog.id) ?? withinDays(ctx, auditLog.at, { to: scope.to });
  while (unread) {
    const isAhead = and(unread, withinDays(ctx, auditLog.at, { from: scope.from }));
    const position = { at: auditLog.at, id: auditLog.id };
    const [edge] = await db
      .select(position)
      .from(auditLog)
      .where(isAhead)
      .orderBy(...NEWEST_FIRST)
      .offset(STEP.rows)
      .limit(1);
    const inStep: SQL | undefined = edge ? and(unread, gte(auditLog.at, edge.at)) : isAhead;
    const rows: Row[] = await selectEntries(db).where(and(inStep, isWanted)).limit(batchSize);
    yield* rows.map(row => present(call.caller, row));
    const last: Pick<Row, 'at' | 'id'> | undefined = rows[batchSize - 1];
    unread = last ? olderThan(last) : edge && lt(auditLog.at, edge.at);
    await nextTurn();
  }
}

export async function auditPage(ctx: Context, call: AuditCall) {
  const { limit } = call.query;
  const entries = [];
  for await (const entry of auditEntries(ctx, call, limit + 1)) if (entries.push(entry) > limit) break;
  return pageOf(entries, limit, ({ at, id }) => [at, id]);
}
