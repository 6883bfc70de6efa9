import { createHash, randomUUID } from 'node:crypto';
import { mkdir, opendir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { mediaKeySchema } from '../../../domain/api/media';
import { refusal } from '../refusals/Refusal';
import { syncToDisk } from '../syncToDisk';
import type { MediaStore } from './MediaStore';

/** An image is held whole from when its reading starts, and counts against its request's place only once it is read. */
const READS_AT_ONCE = 8;

const cannotStore = (cause: unknown) => refusal(503, 'photo_storage_unavailable').with({ retryAfterSeconds: 30 }).causedBy(cause);

/** Images as private files, spread over 256 subfolders. */
export function folderMediaStore(root: string): MediaStore {
  const inTurn = pLimit(READS_AT_ONCE);
  const pathOf = (key: string) => join(root, createHash('sha1').update(key).digest('hex').slice(0, 2), mediaKeySchema.parse(key));

  async function write(path: string, image: Buffer): Promise<void> {
    if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncToDisk(root);
    const draft = `${path}.${randomUUID()}.part`;
    try {
      await writeFile(draft, image, { flush: true, mode: 0o600 });
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
    await syncToDisk(dirname(path));
  }

  return {
    put: (key, image) => write(pathOf(key), image).catch((error: unknown) => Promise.reject(cannotStore(error))),
    get: key =>
      inTurn(() => readFile(pathOf(key))).catch((error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
    remove: key => rm(pathOf(key), { force: true }),
    async *keys() {
      for await (const folder of await opendir(root)) {
        if (!folder.isDirectory() || folder.name.length !== 2) continue;
        for await (const { name } of await opendir(join(root, folder.name))) if (mediaKeySchema.safeParse(name).success) yield name;
      }
    },
  };
}
