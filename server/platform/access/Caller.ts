import type { Language } from '../../../domain/common/language';
import type { Grant } from '../../../domain/members/grant';
import type { Permission } from '../../../domain/members/permissions';

/** Whom a request's token belongs to. */
export interface Caller {
  id: string;
  tokenHash: string;
  /** What their notifications and notes are worded in: the language that the request asks for, or else their profile's. */
  language: Language;
  /** For staff, all of this person's accounts. */
  personAccountIds: string[];
  grants: Grant[];
  /** None for a member who is not staff. */
  mallsWith(permission: Permission): string[];
}

/**
 * Whether a claim, a voucher or points are the caller's own. A member sees only what this account holds. Staff, who never act on
 * their own, own what any of their accounts holds.
 */
export const isOwn = (caller: { id: string; ownAccountIds?: string[] }, { memberId }: { memberId: string }) =>
  memberId === caller.id || (caller.ownAccountIds?.includes(memberId) ?? false);
