import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/Database';
import { auditLog } from './tables';

type AuditEntry = Omit<typeof auditLog.$inferInsert, 'id'> & { mallIds: string[] };

/** An editor sends every field, changed or not. */
export const changedFields = (before: Record<string, unknown>, changes: Record<string, unknown>) =>
  Object.keys(changes).filter(field => !isDeepStrictEqual(before[field], changes[field]));

/** Records a staff action. The log outlives a deletion, so details hold ids and figures, not free text. */
export async function audit(tx: Database, entry: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values({ ...entry, mallIds: [...new Set(entry.mallIds)] });
}
