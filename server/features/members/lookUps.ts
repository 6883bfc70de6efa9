import { and, eq, gt } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import { auditLog } from '../../platform/audit/tables';
import type { Context } from '../../platform/context/Context';

/** The app fetches an open member again and again, which is still one look. */
const ONE_LOOK_MS = 10 * MINUTE_MS;

export async function auditLookUp(ctx: Context, { id: staffId, mallIds }: Staff, memberId: string): Promise<void> {
  const at = ctx.now();
  const isThisLook = and(eq(auditLog.memberId, memberId), eq(auditLog.staffId, staffId), eq(auditLog.action, 'member.view'));
  if (await ctx.db.$count(auditLog, and(isThisLook, gt(auditLog.at, addMs(at, -ONE_LOOK_MS))))) return;
  await audit(ctx.db, { staffId, action: 'member.view', targetId: memberId, memberId, mallIds, at });
}

/** Records whom a search showed, and not what was typed, since the log outlives their deletion. */
export async function auditSearch(ctx: Context, { id: staffId, mallIds }: Staff, shownIds: string[]): Promise<void> {
  const memberIds = [...new Set(shownIds)];
  const [targetId] = memberIds;
  if (!targetId) return;
  const memberId = memberIds.length === 1 ? targetId : null;
  await audit(ctx.db, { staffId, action: 'member.search', targetId, memberId, mallIds, details: { memberIds }, at: ctx.now() });
}
