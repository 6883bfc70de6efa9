import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../platform/context/Context';
import { oneLine } from '../../platform/oneLine';
import { OperatorError } from '../../platform/OperatorError';
import { confirmChange, declineChange } from './decide';
import { confirmations } from './tables';
import { waitingChanges } from './waiting';

const MOST_LISTED = 1_000;

type WaitingChange = Awaited<ReturnType<typeof waitingChanges>>[number];

function describe({ kind, askedByName, memberName, points, address, reason }: WaitingChange): string {
  const change = {
    adjustment: points > 0 ? `add ${points} points to ${memberName}` : `take ${-points} points off ${memberName}`,
    approval: `approve a claim of ${memberName} for ${points} points`,
    move: `move the account of ${memberName} to ${address}`,
    deletion: `delete the account of ${memberName}`,
  }[kind];
  return oneLine(`${askedByName} asked to ${change}${reason ? `: ${reason}` : ''}`);
}

export async function describeWaiting(ctx: Context): Promise<string> {
  const lines = (await waitingChanges(ctx.db, undefined, MOST_LISTED)).map(change =>
    [change.id, change.mallId, describe(change)].join('\t')
  );
  return lines.join('\n') || 'Nothing waits for a confirmation.';
}

/** Returns what was decided, as a sentence. */
export async function decideAsOperator(ctx: Context, decision: 'confirm' | 'decline', id: string): Promise<string> {
  const [change] = z.guid().safeParse(id).success ? await waitingChanges(ctx.db, eq(confirmations.id, id), 1) : [];
  if (!change) throw new OperatorError(`No change with the id ${id} is waiting. \`staff confirmations\` lists those that are.`);
  await ctx.db.transaction(tx => (decision === 'confirm' ? confirmChange : declineChange)(tx, ctx, null, id));
  return `${decision === 'confirm' ? 'Confirmed' : 'Declined'}: ${describe(change)}`;
}
