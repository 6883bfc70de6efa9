import type { Language } from '../../../domain/common/language';
import type { Permission } from '../../../domain/members/permissions';

/** Whom a request's token belongs to. */
export interface Caller {
  id: string;
  tokenHash: string;
  /** What their notifications and notes are worded in: the language that the request asks for, or else their profile's. */
  language: Language;
  /** None for a member who is not staff. */
  mallsWith(permission: Permission): string[];
}

/** Whether a claim, a voucher or points are the caller's own: members see only those, and staff never act on them. */
export const isOwn = (caller: Pick<Caller, 'id'>, record: { memberId: string }) => record.memberId === caller.id;
