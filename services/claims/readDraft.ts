import { withReading } from '../../domain/claims/claimForm';
import type { KnownTenant } from '../../domain/claims/reading';
import type { KeptPhoto } from '../../repositories/claimRows';
import { photoAddress } from '../photos/keptPhotos';
import { readReceipt } from '../reading/receiptReading';
import { drafts, saveDraft } from './draft';

let latest: string | undefined;

/** Reads the draft's photo among that mall's tenants, and fills in the fields that the member has not touched by then. */
export async function readDraft(photo: KeptPhoto, mallId: string, tenants: KnownTenant[]): Promise<void> {
  const job = `${photo.id} ${mallId}`;
  if (job === latest) return;
  latest = job;
  const uri = await photoAddress(photo.id);
  const known = tenants.map(({ id, name, aliases, tillHints }) => ({ id, name, aliases, tillHints }));
  const prefill = uri ? await readReceipt({ uri, width: photo.width, height: photo.height }, known) : null;
  if (job !== latest) return;
  latest = undefined;

  const { draft } = drafts.getState();
  // Another tab may have read it meanwhile, and have entries that this one has not heard of yet.
  if (draft?.photo.id !== photo.id || draft.reading?.mallId === mallId) return;
  saveDraft({ ...draft, values: prefill ? withReading(draft.values, draft.edited, prefill) : draft.values, reading: { mallId, prefill } });
}
