import { statfs } from 'node:fs/promises';

export const MEGABYTE = 1024 * 1024;

/** The system's codes for a full disk and a full quota, and PostgreSQL's. */
const CODES: unknown[] = ['ENOSPC', 'EDQUOT', '53100'];

export const DISK_FULL = 'The disk is full. Nothing is damaged: free some space, and try again.';

export function isOutOfSpace(error: unknown): boolean {
  const { code, cause } = (error ?? {}) as { code?: unknown; cause?: unknown };
  return CODES.includes(code) || (cause !== undefined && isOutOfSpace(cause));
}

/** Nothing for a network file system that reports no size at all. */
export async function freeBytesIn(folder: string): Promise<number | undefined> {
  const { blocks, bavail, bsize } = await statfs(folder);
  return blocks > 0 ? bavail * bsize : undefined;
}
