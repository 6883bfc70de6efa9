import { session } from '../session/session';
import { pickFromGallery } from './gallery';

/** Null when nothing was chosen. */
export async function pickPhoto({ isForClaim }: { isForClaim: boolean }): Promise<string | null> {
  return (await pickFromGallery(isForClaim ? session.getState().memberId : null))?.uri ?? null;
}
