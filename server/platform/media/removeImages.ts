import type { Logger } from 'pino';
import type { MediaStore } from './MediaStore';

export interface ImageRemover {
  media: MediaStore;
  log: Logger;
}

/** Returns the keys of those that are gone. One that can't be removed is logged, and holds up no other. */
export async function removeImages({ media, log }: ImageRemover, keys: string[]): Promise<string[]> {
  const gone: string[] = [];
  for (const key of keys) {
    await media.remove(key).then(
      () => gone.push(key),
      (err: unknown) => log.error({ err, key }, 'an image could not be removed')
    );
  }
  return gone;
}
