import { and, eq, isNull, ne } from 'drizzle-orm';
import { createNamesakeFinder } from '../../../domain/malls/aliases';
import { MAX_ALIASES } from '../../../domain/malls/tenant';
import { type Database, single } from '../../platform/database/Database';
import { invalidField } from '../../platform/refusals/Refusal';
import { type TenantRow, tenants } from './tables';

type Named = Pick<TenantRow, 'id' | 'mallId' | 'name'>;

/** The name of the mall's other tenant that one of these aliases spells, if any does. */
export async function namesakeOf(db: Database, { id, mallId, name }: Named, aliases: string[]): Promise<string | undefined> {
  if (aliases.length === 0) return undefined;
  const isNeighbour = and(eq(tenants.mallId, mallId), ne(tenants.id, id), isNull(tenants.archivedAt));
  const find = createNamesakeFinder(await db.select({ name: tenants.name }).from(tenants).where(isNeighbour));
  return aliases.map(alias => find(name, alias)).find(Boolean);
}

export async function requireOwnAliases(db: Database, tenant: Named, aliases: string[], field = 'aliases'): Promise<void> {
  const namesake = await namesakeOf(db, tenant, aliases);
  if (namesake) throw invalidField(field, 'name_of_another_tenant', namesake);
}

export async function keepAlias(tx: Database, tenantId: string, alias: string): Promise<void> {
  const tenant = single(await tx.select().from(tenants).where(eq(tenants.id, tenantId)).for('no key update'));
  if ([tenant.name, ...tenant.aliases].some(known => known.toLowerCase() === alias.toLowerCase())) return;
  await requireOwnAliases(tx, tenant, [alias], 'alias');
  if (tenant.aliases.length >= MAX_ALIASES) throw invalidField('alias', 'too_many_aliases', MAX_ALIASES);
  await tx
    .update(tenants)
    .set({ aliases: [...tenant.aliases, alias] })
    .where(eq(tenants.id, tenantId));
}
