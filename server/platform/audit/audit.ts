import type { Database } from '../database/Database';
import { auditLog } from './tables';

type AuditEntry = Omit<typeof auditLog.$inferInsert, 'id'> & { mallIds: string[] };

/** Records a staff action. The log outlives a deletion, so details hold ids and figures, not free text. */
export async function audit(tx: Database, entry: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values({ ...entry, mallIds: [...new Set(entry.mallIds)] });
}
