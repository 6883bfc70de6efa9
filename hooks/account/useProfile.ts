import { profileApi } from '../../domain/api/profile';
import { staleAfter } from '../../services/cache/changes';
import { forgetClaimsOf } from '../../services/claims/startClaims';
import { registerDevice } from '../../services/push/feed';
import { endSession, session } from '../../services/session/session';
import { log } from '../../utils/log';
import { useAction } from '../data/useAction';
import { useResource } from '../data/useResource';
import { useSaveDownload } from '../data/useSaveDownload';

export const useRequestContactCode = () => useAction(profileApi.requestContactCode);
// The change drops every device's push token, this one's too.
export const useConfirmContact = () =>
  useAction(profileApi.confirmContact, {
    invalidates: staleAfter('profile'),
    onSuccess: () => void registerDevice().catch(error => log.warn('This device was not registered again', error)),
  });

export const useDataDownload = (name: string) => useSaveDownload(profileApi.download, {}, `${name}.zip`);

export const useDeletionLosses = () => useResource(profileApi.deletionLosses, {}, { isStored: false });
export const forgetAccount = (memberId: string) => void Promise.all([endSession(), forgetClaimsOf(memberId)]);

/** `run` says whether the account is gone. Its result can't be fetched after a lost answer, since the token goes with it. */
export function useRequestDeletion() {
  const { run, isPending, error } = useAction(profileApi.requestDeletion);
  async function request(): Promise<boolean> {
    const { memberId } = session.getState();
    const outcome = await run({});
    const isGone = outcome.ok || outcome.error.kind === 'done';
    if (isGone && memberId) forgetAccount(memberId);
    return isGone;
  }
  return { run: request, isPending, error };
}
