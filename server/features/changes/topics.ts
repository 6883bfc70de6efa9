import type { Table } from 'drizzle-orm';
import type { Topic } from '../../../domain/api/changes';
import type { Permission } from '../../../domain/members/permissions';
import type { Caller } from '../../platform/access/Caller';
import { accessKey, mallKey, memberKey } from '../../platform/changes/changeLog';
import { confirmations } from '../confirmations/tables';
import { notifications } from '../notifications/tables';
import { promos } from '../promos/tables';
import { receipts } from '../receipts/tables';
import { tickets } from '../support/tables';
import { vouchers } from '../vouchers/tables';

interface Source {
  /** Each needs a trigger that writes its keys to the change log. */
  tables: Table[];
  /** The rows of the malls in which the caller holds this. Without it, the caller's own rows. */
  needs?: Permission;
  /** In a busy mall, it is told of no more often. */
  gapMs?: number;
}

export const SOURCES: Record<Topic, Source> = {
  inbox: { tables: [notifications] },
  vouchers: { tables: [vouchers] },
  claims: { tables: [receipts] },
  tickets: { tables: [tickets] },
  reviews: { tables: [receipts, confirmations], needs: 'claims.review', gapMs: 14_000 },
  support: { tables: [tickets], needs: 'tickets.answer', gapMs: 4_000 },
  today: { tables: [receipts, confirmations, tickets], needs: 'today.view', gapMs: 59_000 },
  results: { tables: [promos, receipts], needs: 'promos.edit', gapMs: 4_000 },
};

/** A change of the caller's access counts for every topic, so that a screen that they may no longer see finds out. */
export function keysOf(topic: Topic, caller: Caller): string[] {
  const { tables, needs } = SOURCES[topic];
  const mallIds = needs ? caller.mallsWith(needs) : [];
  const reached = mallIds.length > 0 ? [...mallIds, null] : [];
  const keys = tables.flatMap(table => (needs ? reached.map(mallId => mallKey(table, mallId)) : memberKey(table, caller.id)));
  return [...keys, accessKey(caller.id)];
}
