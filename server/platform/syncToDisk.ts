import { writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

type Write<Done> = (path: string, data: Buffer, options: { flag: string; flush: boolean }) => Done;

/** A flushed write of nothing, read-only, is Node's one call that opens, syncs and closes. */
function syncWith<Done>(write: Write<Done>, path: string): Done | undefined {
  // Windows can flush neither a folder nor a file that is open for reading; NTFS journals the names itself.
  return process.platform === 'win32' ? undefined : write(path, Buffer.alloc(0), { flag: 'r', flush: true });
}

/** Flushes a file or a folder. A new or renamed file survives a power cut only once its folder is flushed too. */
export const syncToDisk = async (path: string) => syncWith(writeFile, path);

/** For the embedded database, whose calls to the file system cannot wait. */
export const syncToDiskBlocking = (path: string) => syncWith(writeFileSync, path);
