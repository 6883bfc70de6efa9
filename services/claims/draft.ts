import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { type ClaimField, type ClaimValues, EMPTY_VALUES, type ReadFieldName, withReading } from '../../domain/claims/claimForm';
import { type ClaimDraft, claimRows } from '../../repositories/claimRows';
import { log } from '../../utils/log';
import { dropPhoto, keepPhoto } from '../photos/keptPhotos';
import { session } from '../session/session';

interface DraftState {
  draft: ClaimDraft | null;
  isLoaded: boolean;
  /** It is on its way into the queue, and must not be stored as a draft again. */
  isSealed: boolean;
}

export const drafts = createStore<DraftState>(() => ({ draft: null, isLoaded: false, isSealed: false }));

/** The form works on, from memory, when the draft can't be stored. */
export function saveDraft(draft: ClaimDraft): void {
  if (drafts.getState().isSealed || draft.memberId !== session.getState().memberId) return;
  drafts.setState({ draft });
  claimRows.writeDraft(draft).catch(error => log.warn('The draft could not be stored', error));
}

export async function loadDraft(): Promise<void> {
  const { memberId } = session.getState();
  if (drafts.getState().draft?.memberId !== memberId) drafts.setState({ draft: null });
  const draft = memberId ? await claimRows.readDraft(memberId) : null;
  if (memberId === session.getState().memberId) drafts.setState({ draft, isLoaded: true });
}

/** Starts a claim with this picture. A retake keeps what the member typed, and forgets what was read. */
export async function draftFromPicture(uri: string): Promise<void> {
  const { memberId } = session.getState();
  if (!memberId) return;
  const photo = await keepPhoto(uri);
  const before = drafts.getState().draft;
  const edited = before?.edited ?? [];
  saveDraft({
    id: randomUUID(),
    memberId,
    photo,
    edited,
    carried: edited,
    values: withReading(before?.values ?? EMPTY_VALUES, edited, null),
    reading: null,
  });
  if (before?.memberId === memberId) void dropPhoto(before.photo);
}

export function editDraft<Field extends ClaimField>(field: Field, value: ClaimValues[Field]): void {
  const { draft } = drafts.getState();
  if (!draft) return;
  const [edited, carried] = [[...new Set([...draft.edited, field])], draft.carried?.filter(other => other !== field)];
  saveDraft({ ...draft, values: { ...draft.values, [field]: value }, edited, carried });
}

/** Drops what the member entered in these fields for what was read. */
export function followReading(fields: ReadFieldName[]): void {
  const { draft } = drafts.getState();
  if (!draft) return;
  const isKept = (field: ClaimField) => !fields.includes(field === 'hasNoNumber' ? 'receiptNo' : field);
  const [edited, carried] = [draft.edited.filter(isKept), draft.carried?.filter(isKept)];
  const values = { ...draft.values, hasNoNumber: draft.values.hasNoNumber && isKept('hasNoNumber') };
  saveDraft({ ...draft, values: withReading(values, edited, draft.reading?.prefill ?? null), edited, carried });
}

export async function discardDraft(): Promise<void> {
  const { draft, isSealed } = drafts.getState();
  if (!draft || isSealed) return;
  drafts.setState({ draft: null });
  await claimRows.removeDraft(draft.memberId).then(
    () => dropPhoto(draft.photo),
    error => log.warn('The draft could not be removed', error)
  );
}
