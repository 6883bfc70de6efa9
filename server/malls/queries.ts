import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/Database';
import { invalidField } from '../http/Refusal';
import { type MallRow, malls, tenants } from './tables';

export const listMalls = (db: Database) => db.select().from(malls).orderBy(malls.name);

export async function requireMall(db: Database, mallId: string): Promise<MallRow> {
  const [mall] = await db.select().from(malls).where(eq(malls.id, mallId));
  if (!mall) throw invalidField('mallId', { en: 'no such mall', id: 'mal tidak ditemukan' });
  return mall;
}

export const listTenants = (db: Database, mallId?: string) =>
  db
    .select()
    .from(tenants)
    .where(and(isNull(tenants.archivedAt), mallId === undefined ? undefined : eq(tenants.mallId, mallId)))
    .orderBy(tenants.name);
