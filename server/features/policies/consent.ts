import { POLICIES } from '../../../domain/api/policies';
import type { Context } from '../../platform/context/Context';
import { consents, policyTexts } from './tables';
import { pageTexts } from './texts';

export type Acceptance = Pick<typeof consents.$inferInsert, 'language' | 'via'>;

/** Notes the versions in force, unless the member has signed in under them before. */
export function recordConsent(ctx: Context, memberId: string, how: Acceptance): Promise<void> {
  const texts = pageTexts(ctx.programme);
  return ctx.db.transaction(async tx => {
    const added = await tx
      .insert(consents)
      .values(POLICIES.map(policy => ({ ...how, memberId, policy, version: texts[policy].version, acceptedAt: ctx.now() })))
      .onConflictDoNothing()
      .returning();
    for (const { policy } of added) {
      await tx
        .insert(policyTexts)
        .values({ policy, ...texts[policy] })
        .onConflictDoNothing();
    }
  });
}
