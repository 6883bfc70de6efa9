import { otherMall } from '../refusals/Refusal';

/** Whom a request's token belongs to. */
export interface Caller {
  id: string;
  /** Empty for a member who is not staff. */
  staffMallIds: string[];
  tokenHash: string;
}

export const isStaffOf = (caller: Caller, mallIds: string[]) => mallIds.every(mallId => caller.staffMallIds.includes(mallId));

/** Content of several malls needs rights to all of them. */
export function requireStaffOf(caller: Caller, mallIds: string[]): void {
  if (!isStaffOf(caller, mallIds)) throw otherMall();
}
