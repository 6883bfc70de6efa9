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
      details: sql`${auditLog.details} || jsonb_build_object('tenantName', ${tenants.name})`.mapWith(auditLog.details),
    })
    .from(auditLog)
    .leftJoin(actor, and(eq(actor.id, auditLog.staffId), isNull(actor.deletionRequestedAt)))
    .leftJoin(concerned, and(eq(concerned.id, auditLog.memberId), isNull(concerned.deletionRequestedAt)))
    .leftJoin(tenants, eq(tenants.id, sql`${auditLog.details} ->> 'tenantId'`))
    .orderBy(...NEWEST_FIRST);

type Row = Awaited<ReturnType<typeof selectEntries>>[number];

function present({ language, mallIds }: Staff, row: Row) {
  const { id, at, action, staffId, staff, memberId, member, targetId, subject } = row;
  const words = REPORT_WORDS[language];
  const nameOf = (person: Row['staff']) => person?.name || person?.email || person?.phone || words.deletedAccount;
  return {
    id,
    at,
    action,
    text: words.actions[action],
    staffId,
    staffName: staffId ? nameOf(staff) : words.operator,
    staffAddress: staff?.name ? (staff.email ?? staff.phone) : null,
    memberId,
    memberName: memberId && nameOf(member),
    targetId,
    subject,
    facts: auditFacts(language, row.details),
    mallIds: row.mallIds.filter(mallId => mallIds.includes(mallId)),
  };
}

/** A run of the log, by the conditions that end it on either side. */
interface Span {
  newest: SQL | undefined;
  oldest: SQL | undefined;
}

/** Newest first, so that no query looks at more than a step of entries, however few of them match. */
async function* stepsOf(db: Database, { newest, oldest }: Span): AsyncGenerator<Span> {
  for (let unread = newest; ;) {
    const ahead = db.select({ at: auditLog.at }).from(auditLog).where(and(unread, oldest));
    const [edge] = await ahead.orderBy(desc(auditLog.at)).offset(STEP.rows).limit(1);
    yield { newest: unread, oldest: edge ? gte(auditLog.at, edge.at) : oldest };
    if (!edge) return;
    unread = lt(auditLog.at, edge.at);
  }
}

/** The entries that a call asks for, newest first. */
export async function* auditEntries(ctx: Context, call: AuditCall, batchSize: number) {
  const { from, to, mallIds } = scopeOf(ctx, call);
  const { q, cursor } = call.query;
  const isTheirs = or(arrayOverlaps(auditLog.mallIds, mallIds), sql`${auditLog.mallIds} = '{}'`);
  const isWanted = and(isTheirs, q ? await entriesMatching(ctx.db, q) : undefined);
  const newest = pastCursor(cursor, auditLog.at, auditLog.id) ?? withinDays(ctx, auditLog.at, { to });

  for await (const step of stepsOf(ctx.db, { newest, oldest: withinDays(ctx, auditLog.at, { from }) })) {
    let last: Row | undefined;
    do {
      const isUnread = and(last ? olderThan(last) : step.newest, step.oldest);
      const rows: Row[] = await selectEntries(ctx.db).where(and(isUnread, isWanted)).limit(batchSize);
      for (const row of rows) yield present(call.caller, row);
      last = rows[batchSize - 1];
      await nextTurn();
    } while (last);
  }
}

export async function auditPage(ctx: Context, call: AuditCall) {
  const { limit } = call.query;
  const entries = [];
  for await (const entry of auditEntries(ctx, call, limit + 1)) if (entries.push(entry) > limit) break;
  return pageOf(entries, limit, ({ at, id }) => [at, id]);
}
