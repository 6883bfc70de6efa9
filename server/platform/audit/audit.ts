import type { Database } from '../database/Database';
import { auditLog } from './tables';

/** Records a staff action, named like `receipt.approve`. The log outlives a deletion, so details hold ids and figures, not free text. */
export async function audit(tx: Database, entry: Omit<typeof auditLog.$inferInsert, 'id'>): Promise<void> {
  await tx.insert(auditLog).values(entry);
}
