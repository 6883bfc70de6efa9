import { closeSync, openSync } from 'node:fs';
import { tryLock } from 'fs-native-extensions';

/** Returns the function that releases the lock, or nothing when another holds it. The system releases it after a crash. */
export function lockFile(path: string): (() => void) | undefined {
  const descriptor = openSync(path, 'a');
  const release = () => closeSync(descriptor);
  return tryLock(descriptor) ? release : void release();
}
