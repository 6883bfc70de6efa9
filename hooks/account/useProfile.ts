import { profileApi } from '../../domain/api/profile';
import { staleAfter } from '../../services/cache/changes';
import { forgetClaimsOf } from '../../services/claims/startClaims';
import { endSession } from '../../services/session/session';
import { useAction } from '../data/useAction';
import { useResource } from '../data/useResource';

export const useRequestContactCode = () => useAction(profileApi.requestContactCode);
export const useConfirmContact = () => useAction(profileApi.confirmContact, { invalidates: staleAfter('profile') });

export const useDeletionLosses = () => useResource(profileApi.deletionLosses, {}, { isStored: false });
export const useRequestDeletion = () =>
  useAction(profileApi.requestDeletion, { onSuccess: member => void Promise.all([endSession(), forgetClaimsOf(member.id)]) });
