import { and, eq, ne, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { duplicateKey } from '../../../domain/claims/claim';
import type { Reading } from '../../../domain/claims/reading';
import { isDailyCount } from '../../../domain/claims/receiptNumber';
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

const fingerprintOf = (parts: (string | number | null | undefined)[], more?: Omit<Fingerprint, 'hash'>): Fingerprint[] =>
  parts.some(part => part == null) ? [] : [{ hash: sha256(parts.join(':')), ...more }];

/** A short number may start again each day, so strangers share it, with a usual total, on other dates. */
export function numberFingerprints(totalIdr: number | null, purchaseDate: string | null, receiptNos: (string | null)[]): Fingerprint[] {
  return receiptNos
    .flatMap(receiptNo => duplicateKey(receiptNo) ?? [])
    .flatMap(key =>
      isDailyCount(key)
        ? [...fingerprintOf(['number', totalIdr, key], { isPersonal: true }), ...fingerprintOf(['number', totalIdr, key, purchaseDate])]
        : fingerprintOf(['number', totalIdr, key])
    );
}

/** With fewer rows than this, the same order is a habit and no repeat. */
const TELLING_ROWS = 3;

/** What is left to know a paper by when two of its number, date, time and total are painted over. */
export function readingFingerprints(tenantId: string, reading: Reading): Fingerprint[] {
  const { totalIdr, receiptNos, purchaseDate, purchaseTime, itemRows = [] } = reading;
  const [hours, minutes, seconds] = purchaseTime?.split(':').map(Number) ?? [];
  const minute = purchaseTime && `${hours}:${minutes}`;
  const number = duplicateKey(receiptNos[0] ?? null);
  const rows = itemRows.length > 0 ? itemRows.join() : null;
  const manyRows = itemRows.length >= TELLING_ROWS ? rows : null;

  const isPersonal = true;
  const byNumber = { isPersonal: isDailyCount(number ?? '') };
  return [
    ...numberFingerprints(totalIdr, purchaseDate, receiptNos),
    ...fingerprintOf(['moment', totalIdr, purchaseDate, minute], { seconds }),
    ...fingerprintOf(['number and time', tenantId, number, minute], { seconds, ...byNumber }),
    ...fingerprintOf(['number and rows', tenantId, number, rows], byNumber),
    ...fingerprintOf(['moment and rows', tenantId, purchaseDate, minute, rows], { seconds }),
    ...fingerprintOf(['second and rows', tenantId, minute, seconds, manyRows]),
    ...fingerprintOf(['time and total', tenantId, minute, totalIdr], { seconds, isPersonal }),
    // Where no time is printed, the date may be painted too.
    ...fingerprintOf(['rows', tenantId, minute ? purchaseDate : '', manyRows], { isPersonal }),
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
