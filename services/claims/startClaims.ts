import { membersApi } from '../../domain/api/members';
import { pointsApi } from '../../domain/api/points';
import { claimRows, type QueuedClaim } from '../../repositories/claimRows';
import { log } from '../../utils/log';
import { renewAfter } from '../cache/changes';
import { onAnswer } from '../cache/entries';
import { onForeground, onReconnect } from '../device/connectivity';
import { sweepPhotos } from '../photos/keptPhotos';
import { onSignOut, session } from '../session/session';
import { loadDraft } from './draft';
import { followReceipt } from './followReceipt';
import type { Outcome } from './queueTypes';
import { stopWatching, watched } from './submission';
import { uploads } from './uploads';

function followSession(): void {
  const { memberId, expiredMemberId, token } = session.getState();
  const owner = memberId ?? expiredMemberId;
  if (watched.getState().submission?.draft.memberId !== owner) stopWatching();
  void uploads.setAccount(owner ? { memberId: owner, token } : null);
  void loadDraft();
}

/** A member who signs out leaves only the claims that they submitted, which wait for their return. */
async function forgetDraftOf(memberId: string): Promise<void> {
  await claimRows.removeDraft(memberId);
  await sweepPhotos(0);
}

/** Keeps the queue going until the returned function is called. `onNews` hears the result of each claim that nobody is watching. */
export function startClaims(onNews: (claim: QueuedClaim, outcome: Outcome) => void): () => void {
  async function onSettled(claim: QueuedClaim, outcome: Outcome) {
    const submissionOfClaim = () => [watched.getState().submission].find(submission => submission?.draft.id === claim.id);
    const submission = submissionOfClaim();
    if (submission) watched.setState({ submission: { ...submission, outcome } });

    if ('refusal' in outcome) {
      void renewAfter('claims');
      if (!submission) onNews(claim, outcome);
      return;
    }
    const receipt = await followReceipt(outcome.receipt);
    if (receipt && !submissionOfClaim()) onNews(claim, { receipt });
  }

  const wake = () => uploads.wake();
  uploads.on('settled', onSettled);
  const stops = [
    session.subscribe(followSession),
    onSignOut(memberId => void forgetDraftOf(memberId).catch(error => log.warn('The draft could not be removed', error))),
    onReconnect(wake),
    onForeground(wake),
    // What has just been fetched may show a claim that still waits here, because its own answer was lost.
    onAnswer([membersApi.me, pointsApi.summary, pointsApi.history], () => void uploads.lookForArrivals()),
    claimRows.watch(() => void Promise.all([uploads.reload(), loadDraft()])),
  ];
  followSession();
  sweepPhotos().catch(error => log.warn('Unused photos could not be removed', error));

  return () => {
    stops.forEach(stop => stop());
    uploads.off('settled', onSettled);
    void uploads.setAccount(null);
  };
}

/** For a member who asked for their data to be deleted. */
export async function forgetClaimsOf(memberId: string): Promise<void> {
  await claimRows.removeAllOf(memberId);
  await Promise.all([uploads.reload(), loadDraft(), sweepPhotos(0)]);
}
