import { takeInterruptedPick } from '../photos/gallery';
import { failAs } from '../photos/keptPhotos';
import { draftFromPicture, loadDraft } from './draft';

/** Starts the claim whose photo was picked after Android had ended the app. False when there is none. */
export async function resumePick(memberId: string): Promise<boolean> {
  const picked = await takeInterruptedPick(memberId).catch(failAs('notAPicture'));
  if (!picked) return false;
  // The pick may be a retake.
  await loadDraft();
  await draftFromPicture(picked.uri);
  return true;
}
