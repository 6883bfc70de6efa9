import { closeSync, fsyncSync, openSync } from 'node:fs';

/** Flushes a file or a folder. A new or renamed file survives a power cut only once its folder is flushed too. */
export function syncToDisk(path: string): void {
  // Windows can flush neither a folder nor a file that is open for reading; NTFS journals the names itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
