import { and, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { duplicateKey } from '../../../domain/claims/claim';
import type { Reading } from '../../../domain/claims/reading';
import type { Database } from '../../platform/database/Database';
import { sha256 } from '../../platform/secrets';
import { receiptFingerprints } from './tables';

export interface Fingerprint {
  hash: string;
  seconds?: number;
}

export const photoFingerprint = (photo: Buffer): Fingerprint => ({ hash: sha256(photo) });

export function numberFingerprints(totalIdr: number, receiptNos: (string | null)[]): Fingerprint[] {
  return receiptNos.flatMap(receiptNo => duplicateKey(receiptNo) ?? []).map(key => ({ hash: sha256(`number:${totalIdr}:${key}`) }));
}

export function readingFingerprints({ totalIdr, receiptNos, purchaseDate, purchaseTime }: Reading): Fingerprint[] {
  if (totalIdr === null) return [];
  const byNumber = numberFingerprints(totalIdr, receiptNos);
  if (!purchaseDate || !purchaseTime) return byNumber;
  const [hours, minutes, seconds] = purchaseTime.split(':').map(Number);
  return [...byNumber, { hash: sha256(`moment:${totalIdr}:${purchaseDate}:${hours}:${minutes}`), seconds }];
}

/** Holds each hash until the transaction ends, so that of two copies recorded at once the second sees the first. */
export async function recordFingerprints(tx: Database, receiptId: string, fingerprints: Fingerprint[]): Promise<void> {
  if (fingerprints.length === 0) return;
  const hashes = fingerprints.map(({ hash }) => hash).sort();
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(hash, 0)) from unnest(${sql.param(hashes)}::text[]) as hash`);
  await tx
    .insert(receiptFingerprints)
    .values(fingerprints.map(fingerprint => ({ ...fingerprint, receiptId })))
    .onConflictDoNothing();
}

/** The ids of other claims that share a fingerprint with this one. Seconds tell two apart only when both show them. */
export function lookAlikeIds(db: Database, receiptId: string) {
  const [own, other] = [alias(receiptFingerprints, 'own'), alias(receiptFingerprints, 'other')];
  return db
    .select({ id: other.receiptId })
    .from(own)
    .innerJoin(other, and(eq(other.hash, own.hash), ne(other.receiptId, receiptId), sql`(${own.seconds} = ${other.seconds}) is not false`))
    .where(eq(own.receiptId, receiptId));
}
