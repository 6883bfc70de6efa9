import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { lockFile } from '../../platform/storage/folder/lockFile';
import { syncToDisk } from '../../platform/syncToDisk';

const DRAFT_NAME = /^mall-loyalty-[\da-f-]{36}\.part$/;
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Returns the function that removes a draft, or nothing while another process is writing it. */
function claimDraft(draft: string): (() => void) | undefined {
  const lock = `${draft}.lock`;
  const release = lockFile(lock);
  const remove = () => [draft, lock].forEach(path => rmSync(path, { force: true }));
  return release && (() => (release(), remove()));
}

/** Has a draft written beside the file, and moves it in only when whole. A draft that a kill or a power cut left goes the next time. */
export async function writeWhole(file: string, write: (draft: string) => Promise<void>): Promise<void> {
  const folder = dirname(file);
  const abandoned = (await readdir(folder)).filter(name => DRAFT_NAME.test(name));
  // Another user's draft may be out of reach.
  await Promise.allSettled(abandoned.map(async name => claimDraft(join(folder, name))?.()));

  const draft = join(folder, `mall-loyalty-${randomUUID()}.part`);
  const removeDraft = claimDraft(draft);
  const interrupt = (signal: NodeJS.Signals) => {
    removeDraft?.();
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.once(signal, interrupt);
  try {
    await write(draft);
    await rename(draft, file);
    await syncToDisk(folder);
  } finally {
    for (const signal of SIGNALS) process.off(signal, interrupt);
    removeDraft?.();
  }
}
