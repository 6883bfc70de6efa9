import { and, eq, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/access/Caller';
import { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import type { MediaAudience } from '../../platform/host/Feature';
import { promos } from './tables';

export type Viewer = 'guest' | 'member';

export const viewerOf = (caller: Caller | null): Viewer => (caller ? 'member' : 'guest');

/**
 * The one rule for who may know of a promo. Lists, details, images, collection and announcements all go through it.
 * An ended promo stays visible, so that a link or a notification can say that it is over.
 */
export const visibleTo = (viewer: Viewer, now: Date): SQL | undefined =>
  and(
    eq(promos.status, 'published'),
    isNull(promos.archivedAt),
    lte(promos.startsAt, now),
    viewer === 'guest' ? eq(promos.memberOnly, false) : undefined
  );

export const runningFor = (viewer: Viewer, now: Date) => and(visibleTo(viewer, now), gte(promos.endsAt, now));

/** Artwork is as visible as its promo. Staff also see their own malls' drafts, and an upload that no promo has yet. */
export async function artworkAudience(ctx: Context, key: string, caller: Caller | null): Promise<MediaAudience> {
  const isVisibleTo = (viewer: Viewer) => sql<boolean>`${visibleTo(viewer, ctx.now())}`;
  const uses = await ctx.db
    .select({ mallIds: promos.mallIds, isPublic: isVisibleTo('guest'), isForMembers: isVisibleTo('member') })
    .from(promos)
    .where(eq(promos.imageKey, key));
  // A public promo can yet become member-only.
  if (uses.some(use => use.isPublic)) return 'publicForNow';
  if (!caller) return null;
  const editor = Staff.holding('promos.edit', caller);
  const isFreshUpload = uses.length === 0 && editor !== null;
  return isFreshUpload || uses.some(use => use.isForMembers || editor?.reaches(use)) ? 'private' : null;
}
