import { and, arrayContained, desc, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema } from '../../../domain/api/schemas';
import { type Caller, requireStaffOf } from '../../platform/access/Caller';
import type { Database } from '../../platform/database/Database';
import { pageOf, readCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { vouchers } from '../vouchers/tables';
import { promos } from './tables';

function selectWithCounts(db: Database) {
  const itsVouchers = eq(vouchers.promoId, promos.id);
  const counts = { collected: db.$count(vouchers, itsVouchers), used: db.$count(vouchers, and(itsVouchers, isNotNull(vouchers.usedAt))) };
  return db.select({ ...getTableColumns(promos), ...counts }).from(promos);
}

export async function listStaffPromos(db: Database, caller: Caller, { cursor, limit }: { cursor?: string; limit: number }) {
  const after = readCursor(cursor, z.tuple([instantInputSchema, idSchema]));
  const rows = await selectWithCounts(db)
    .where(
      and(
        isNull(promos.archivedAt),
        arrayContained(promos.mallIds, caller.staffMallIds),
        after && sql`(${promos.createdAt}, ${promos.id}) < (${new Date(after[0]).toISOString()}::timestamptz, ${after[1]})`
      )
    )
    .orderBy(desc(promos.createdAt), desc(promos.id))
    .limit(limit + 1);
  return pageOf(rows, limit, row => [row.createdAt, row.id]);
}

export async function getStaffPromo(db: Database, caller: Caller, id: string) {
  const promo = firstOrNotFound(await selectWithCounts(db).where(and(eq(promos.id, id), isNull(promos.archivedAt))));
  requireStaffOf(caller, promo.mallIds);
  return promo;
}
