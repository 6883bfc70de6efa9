import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { Claim } from '../../domain/claims/claim';
import type { ClaimDraft, QueuedClaim } from '../../repositories/claimRows';
import { failAs } from '../photos/keptPhotos';
import { drafts, saveDraft } from './draft';
import type { Outcome } from './queueTypes';
import { uploads } from './uploads';

/** The claim whose fate the Scan tab is showing. */
export interface Submission {
  draft: ClaimDraft;
  claim: QueuedClaim;
  outcome: Outcome | null;
}

export const watched = createStore<{ submission: Submission | null }>(() => ({ submission: null }));

export const stopWatching = () => watched.setState({ submission: null });

/** Moves the draft into the queue. If it can't be stored, this rejects with a message to show, and the draft stays. */
export async function submitDraft(body: Claim, tenantName: string): Promise<void> {
  const { draft, isSealed } = drafts.getState();
  if (!draft || isSealed) return;
  const { id, memberId, photo } = draft;
  const claim = { id, memberId, photo, body, tenantName, queuedAt: Date.now() };
  drafts.setState({ isSealed: true });
  watched.setState({ submission: { draft, claim, outcome: null } });
  try {
    await uploads.add(claim);
    drafts.setState({ draft: null, isSealed: false });
  } catch (error) {
    stopWatching();
    drafts.setState({ isSealed: false });
    failAs('notSaved')(error);
  }
}

/** Reopens a refused claim, under a new key because it will be a different request. */
export function correctSubmission({ draft }: Submission, refusedBecause: string): void {
  saveDraft({ ...draft, id: randomUUID(), refusedBecause });
  stopWatching();
}
