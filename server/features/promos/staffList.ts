import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { vouchers } from '../vouchers/tables';
import { promos } from './tables';
import { HAS_LOST_TENANT } from './visibility';

function selectWithCounts(db: Database) {
  const itsVouchers = and(eq(vouchers.promoId, promos.id), isNull(vouchers.voidedAt));
  const counts = { collected: db.$count(vouchers, itsVouchers), used: db.$count(vouchers, and(itsVouchers, isNotNull(vouchers.usedAt))) };
  return db.select({ ...getTableColumns(promos), ...counts, hasLostTenant: HAS_LOST_TENANT }).from(promos);
}

export async function listStaffPromos(db: Database, staff: Staff, { cursor, limit }: { cursor?: string; limit: number }) {
  const rows = await selectWithCounts(db)
    .where(and(isNull(promos.archivedAt), staff.reachedIn(promos.mallIds), pastCursor(cursor, promos.createdAt, promos.id)))
    .orderBy(desc(promos.createdAt), desc(promos.id))
    .limit(limit + 1);
  return pageOf(rows, limit, row => [row.createdAt, row.id]);
}

export async function getStaffPromo(db: Database, staff: Staff, id: string) {
  return staff.requireFirst(await selectWithCounts(db).where(and(eq(promos.id, id), isNull(promos.archivedAt))));
}
