import { and, eq, isNull } from 'drizzle-orm';
import type { KnownTill, TillHint } from '../../../domain/claims/till';
import { hintOf } from '../../../reader/tills/hints';
import { tellApart } from '../../../reader/tills/neighbours';
import type { Database } from '../../platform/database/Database';
import { tenants } from '../malls/tables';
import { tenantTills } from './tables';

interface Copy {
  /** Of the tenants' profiles that it was made from. */
  revisions: string;
  tillsOf: Map<string, KnownTill[]>;
  hints?: { tenantId: string; tillHints: TillHint[] }[];
}

/** Each mall's known tills, told apart. The database is asked on every use whether a copy still holds. */
const copies = new WeakMap<Database, Map<string, Copy>>();

const isCurrentIn = (mallId: string) => and(eq(tenants.mallId, mallId), isNull(tenants.archivedAt));

async function freshCopy(db: Database, mallId: string, revisions: string): Promise<Copy> {
  if (!revisions) return { revisions, tillsOf: new Map() };
  const rows = await db
    .select({ tenantId: tenants.id, profiles: tenantTills.profiles })
    .from(tenantTills)
    .innerJoin(tenants, eq(tenants.id, tenantTills.tenantId))
    .where(isCurrentIn(mallId))
    .orderBy(tenants.id);
  const copy = {
    revisions,
    tillsOf: tellApart(rows.flatMap(({ tenantId, profiles }) => profiles.map(profile => ({ tenantId, profile })))),
  };
  copies.set(db, (copies.get(db) ?? new Map<string, Copy>()).set(mallId, copy));
  return copy;
}

/** A mall's current tenants, and their known tills. */
export async function mallTills(db: Database, mallId: string) {
  const current = await db
    .select({ id: tenants.id, name: tenants.name, aliases: tenants.aliases, revision: tenantTills.revision })
    .from(tenants)
    .leftJoin(tenantTills, eq(tenantTills.tenantId, tenants.id))
    .where(isCurrentIn(mallId))
    .orderBy(tenants.id);
  const revisions = current.flatMap(({ id, revision }) => (revision ? [`${id}:${revision}`] : [])).join();
  const held = copies.get(db)?.get(mallId);
  return { tenants: current, known: held?.revisions === revisions ? held : await freshCopy(db, mallId, revisions) };
}

export async function tillHintsOf(db: Database, mallId: string) {
  const { known } = await mallTills(db, mallId);
  return (known.hints ??= [...known.tillsOf].map(([tenantId, tills]) => ({ tenantId, tillHints: tills.map(hintOf) })));
}
