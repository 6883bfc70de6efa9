import { useStore } from 'zustand';
import { mallsWith } from '../../domain/members/grant';
import type { Permission } from '../../domain/members/permissions';
import { session } from '../../services/session/session';
import { giveUpSignIn, signIn, signInProgress } from '../../services/session/signIn';
import { signOut } from '../../services/session/signOut';
import { useMemberResource } from './useMember';

export function useSession() {
  const { memberId, expiredMemberId } = useStore(session);
  const { isSigningIn } = useStore(signInProgress);
  const member = useMemberResource().data;
  return {
    memberId,
    /** Undefined for a guest, and for a moment after sign-in. */
    member,
    isSignedIn: memberId !== null,
    isStaff: member?.role === 'staff',
    /** In at least one mall. */
    may: (permission: Permission) => mallsWith(member?.grants ?? [], permission).length > 0,
    isSuspended: Boolean(member?.suspension),
    /** The server stopped accepting the token, and the member is a guest until they sign in again. */
    isExpired: expiredMemberId !== null,
    isSigningIn,
    signIn,
    signOut,
  };
}

export function useSignInError() {
  const error = useStore(signInProgress, state => state.error);
  return { error, dismiss: giveUpSignIn };
}
