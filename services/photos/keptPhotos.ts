import { randomUUID } from 'expo-crypto';
import { HOUR_MS } from '../../domain/common/time';
import { i18n } from '../../locales/i18n';
import { claimPhotos } from '../../repositories/claimPhotos';
import { claimRows, type KeptPhoto } from '../../repositories/claimRows';
import { log } from '../../utils/log';
import { HeicError } from './HeicError';
import { preparePhoto } from './preparePhoto';

/** Replaces a library's failure, which may not even be an Error, with words for the member. */
export const failAs = (problem: 'notAPicture' | 'notSaved' | 'noShot') => (cause: unknown) => {
  log.warn(`Claiming failed: ${problem}`, cause);
  throw cause instanceof HeicError ? cause : new Error(i18n.t(`claims.problem.${problem}`));
};

/** Prepares a picture and stores it. It rejects with a message that is ready to show. */
export async function keepPhoto(source: string): Promise<KeptPhoto> {
  const { uri, width, height } = await preparePhoto(source).catch(failAs('notAPicture'));
  // The id starts with the time, which the sweep reads.
  const id = `${Date.now()}_${randomUUID()}`;
  await claimPhotos.keep(id, uri).catch(failAs('notSaved'));
  return { id, width, height };
}

export const photoAddress = (id: string) => claimPhotos.address(id).catch(() => null);

export const photoFile = (id: string) => claimPhotos.open(id);

export const dropPhoto = ({ id }: KeptPhoto) => claimPhotos.remove(id).catch(error => log.warn('A photo could not be removed', error));

/** Removes the photos that no claim needs. Recent ones are spared: another tab may be about to store their claim. */
export async function sweepPhotos(sparedMs = HOUR_MS): Promise<void> {
  const old = (await claimPhotos.ids()).filter(id => parseInt(id, 10) <= Date.now() - sparedMs);
  const needed = await claimRows.photoIds();
  for (const id of old) if (!needed.includes(id)) await claimPhotos.remove(id);
}
