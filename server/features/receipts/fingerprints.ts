import { and, eq, ne, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { duplicateKey } from '../../../domain/claims/claim';
import type { Reading } from '../../../domain/claims/reading';
import type { Database } from '../../platform/database/Database';
import { sha256 } from '../../platform/secrets';
import { ofPerson } from '../members/person';
import { receiptFingerprints, type ReceiptRow } from './tables';

export interface Fingerprint {
  hash: string;
  seconds?: number;
  isPersonal?: boolean;
}

export const photoFingerprint = (photo: Buffer): Fingerprint => ({ hash: sha256(photo) });

export function numberFingerprints(totalIdr: number, receiptNos: (string | null)[]): Fingerprint[] {
  return receiptNos.flatMap(receiptNo => duplicateKey(receiptNo) ?? []).map(key => ({ hash: sha256(`number:${totalIdr}:${key}`) }));
}

/** With fewer rows than this, the same order is a habit and no repeat. */
const TELLING_ROWS = 3;

/** Whichever two of the number, date, time and total are painted over, what is left still makes one of these. */
export function readingFingerprints(tenantId: string, reading: Reading): Fingerprint[] {
  const { totalIdr, receiptNos, purchaseDate, purchaseTime, itemRows = [] } = reading;
  const [hours, minutes, seconds] = purchaseTime?.split(':').map(Number) ?? [];
  const minute = purchaseTime && `${hours}:${minutes}`;
  const number = duplicateKey(receiptNos[0] ?? null);
  const rows = itemRows.length > 0 ? itemRows.join() : null;
  const manyRows = itemRows.length >= TELLING_ROWS ? rows : null;

  const of = (parts: (string | number | null)[], more?: Omit<Fingerprint, 'hash'>): Fingerprint[] =>
    parts.includes(null) ? [] : [{ hash: sha256(parts.join(':')), ...more }];
  return [
    ...(totalIdr === null ? [] : numberFingerprints(totalIdr, receiptNos)),
    ...of(['moment', totalIdr, purchaseDate, minute], { seconds }),
    ...of(['number and time', tenantId, number, minute], { seconds }),
    ...of(['number and rows', tenantId, number, rows]),
    ...of(['moment and rows', tenantId, purchaseDate, minute, rows], { seconds }),
    ...of(['time and rows', tenantId, minute, manyRows], { seconds }),
    ...of(['time and total', tenantId, minute, totalIdr], { seconds, isPersonal: true }),
    // Where no time is printed, the date may be painted too.
    ...of(['rows', tenantId, minute ? purchaseDate : '', manyRows], { isPersonal: true }),
  ];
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
export function lookAlikeIds(db: Database, { id, memberId }: Pick<ReceiptRow, 'id' | 'memberId'>) {
  const [own, other] = [alias(receiptFingerprints, 'own_print'), alias(receiptFingerprints, 'other_print')];
  const isSamePerson = sql`exists (select from receipts r where r.id = ${other.receiptId} and ${ofPerson(sql`r.member_id`, memberId)})`;
  return db
    .select({ id: other.receiptId })
    .from(own)
    .innerJoin(other, and(eq(other.hash, own.hash), ne(other.receiptId, id), sql`(${own.seconds} = ${other.seconds}) is not false`))
    .where(and(eq(own.receiptId, id), or(not(own.isPersonal), isSamePerson)));
}
