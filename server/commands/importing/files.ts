import { createHash } from 'node:crypto';
import { readFile, realpath, stat } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { Problem, quoted, refuse } from './problems';

export const MAX_FILE_BYTES = 4 * 1024 * 1024;

function unreadable(error: NodeJS.ErrnoException): never {
  throw new Problem(error.code === 'ENOENT' ? 'no such file' : `cannot be read (${error.code})`);
}

async function readBounded(path: string, maxBytes: number): Promise<Buffer> {
  const stats = await stat(path).catch(unreadable);
  if (!stats.isFile()) throw new Problem('not a file');
  if (stats.size > maxBytes) throw new Problem(`larger than ${maxBytes / 1024 / 1024} MB`);
  return readFile(path).catch(unreadable);
}

export const readImportFile = (path: string, maxBytes = MAX_FILE_BYTES) =>
  readBounded(path, maxBytes).catch((error: Error) => refuse([`${path}: ${error.message}`]));

/** Reads a logo or a drawing that an import file names. What it holds becomes public, so it must lie in that file's folder or below. */
export async function readAttachment(importFile: string, name: string, maxBytes: number): Promise<Buffer> {
  const folder = await realpath(dirname(importFile));
  const path = await realpath(resolve(folder, name.replaceAll('\\', '/'))).catch(unreadable);
  if (!path.startsWith(folder.endsWith(sep) ? folder : folder + sep)) throw new Problem(`must be inside ${quoted(folder)}`);
  return readBounded(path, maxBytes);
}

/** The same content always gets the same key, so importing again stores nothing twice, and a changed image escapes every cache. */
export const contentKey = (kind: string, content: Buffer, extension: string) =>
  `${kind}-${createHash('sha256').update(content).digest('hex').slice(0, 32)}.${extension}`;
