import { and, eq, gte, isNull, lte, not, type SQL, sql } from 'drizzle-orm';
import { isInAudience } from '../../../domain/promos/audience';
import type { Standing } from '../../../domain/promos/promo';
import type { Caller } from '../../platform/access/Caller';
import { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { MediaAudience } from '../../platform/host/Feature';
import { withStandings } from './prospects';
import { type PromoRow, promos } from './tables';

export type Viewer = 'guest' | 'member';

export const viewerOf = (caller: Caller | null): Viewer => (caller ? 'member' : 'guest');

export const HAS_LOST_TENANT = sql<boolean>`exists (select from tenants own where own.id = promos.tenant_id and own.archived_at is not null)`;

/**
 * The one rule for who may know of a promo, which `forTheirAudience` then narrows for a member.
 * Lists, details, images, collection and announcements all go through it.
 * An ended promo stays visible, so that a link or a notification can say that it is over.
 */
export const visibleTo = (viewer: Viewer, now: Date): SQL | undefined =>
  and(
    eq(promos.status, 'published'),
    isNull(promos.archivedAt),
    lte(promos.startsAt, now),
    not(HAS_LOST_TENANT),
    viewer === 'guest' ? and(eq(promos.memberOnly, false), isNull(promos.audience)) : undefined
  );

export const runningFor = (viewer: Viewer, now: Date) => and(visibleTo(viewer, now), gte(promos.endsAt, now));

/** Of promos that a member may see, those whose audience they are in today, each that pays with their standing in it. */
export async function forTheirAudience<Row extends Pick<PromoRow, 'id' | 'audience' | 'earning'>>(
  db: Database,
  ctx: Context,
  memberId: string | undefined,
  rows: Row[]
): Promise<(Row & { standing?: Standing })[]> {
  if (!memberId || !rows.some(({ audience, earning }) => audience ?? earning)) return rows;
  const { shopper, promos: withStanding } = await withStandings(db, ctx, { memberId }, rows);
  return withStanding
    .filter(promo => isInAudience(promo, shopper, todayOf(ctx)))
    .map(promo => (promo.earning ? { ...promo, standing: promo } : promo));
}

/** Artwork is as visible as its promo. Staff also see their own malls' drafts, and an upload that no promo has yet. */
export async function artworkAudience(ctx: Context, key: string, caller: Caller | null): Promise<MediaAudience> {
  const isVisibleTo = (viewer: Viewer) => sql<boolean>`${visibleTo(viewer, ctx.now())}`;
  const { id, mallIds, audience, earning } = promos;
  const uses = await ctx.db
    .select({ id, mallIds, audience, earning, isPublic: isVisibleTo('guest'), isForMembers: isVisibleTo('member') })
    .from(promos)
    .where(eq(promos.imageKey, key));
  // A public promo can yet become member-only.
  if (uses.some(use => use.isPublic)) return 'publicForNow';
  if (!caller) return null;
  const editor = Staff.holding('promos.edit', caller);
  if (editor && (uses.length === 0 || uses.some(use => editor.reaches(use)))) return 'private';
  const forMembers = uses.filter(use => use.isForMembers);
  return (await forTheirAudience(ctx.db, ctx, caller.id, forMembers)).length > 0 ? 'private' : null;
}
