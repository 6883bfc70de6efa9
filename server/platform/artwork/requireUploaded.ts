import type { Context } from '../context/Context';
import { invalidField } from '../refusals/Refusal';

/** Checks a record's `imageKey`. `kept` is the one that it has now, which may stay whatever has become of it. */
export async function requireUploaded(ctx: Context, kind: string, key: string | null | undefined, kept?: string | null): Promise<void> {
  if (key && key !== kept && !(key.startsWith(`${kind}-`) && (await ctx.media.get(key)))) throw invalidField('imageKey', 'no_such_artwork');
}
