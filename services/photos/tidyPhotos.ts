import { loosePhotos } from '../../repositories/loosePhotos';
import { log } from '../../utils/log';
import { clearImageCache } from '../media/imageCache';
import { onSignOut } from '../session/session';

const warn = (error: unknown) => log.warn('Copies of photos could not be removed', error);
const removeLoosePhotos = async () => loosePhotos.removeAll();

/** Removes what an interrupted claim left of a photo: now, and at each sign-out or deletion until the returned function is called. */
export function tidyPhotos(): () => void {
  removeLoosePhotos().catch(warn);
  return onSignOut(() => void Promise.all([removeLoosePhotos(), clearImageCache()]).catch(warn));
}
