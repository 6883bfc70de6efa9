import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Claim } from '../domain/claims/claim';
import type { ClaimField, ClaimValues } from '../domain/claims/claimForm';
import type { Prefill } from '../domain/claims/reading';
import { log } from '../utils/log';
import { jsonStorage } from './jsonStorage';
import { watchRows } from './watchRows';

export interface KeptPhoto {
  id: string;
  width: number;
  height: number;
}

interface KeptClaim {
  /** Also the Idempotency-Key of its upload. */
  id: string;
  memberId: string;
  photo: KeptPhoto;
}

/** A half-finished claim. A member has at most one. */
export interface ClaimDraft extends KeptClaim {
  values: ClaimValues;
  edited: ClaimField[];
  /** Those of them that were entered for an earlier photo, which may have been of another receipt. */
  carried?: ClaimField[];
  /** Null until the photo is read. `prefill` is null where reading is unavailable. */
  reading: { mallId: string; prefill: Prefill | null } | null;
  /** Why the API refused the claim that this one corrects. */
  refusedBecause?: string;
}

export interface QueuedClaim extends KeptClaim {
  body: Claim;
  tenantName: string;
  queuedAt: number;
}

// A row for each claim, so that two browser tabs never write over each other's.
const PREFIX = 'claims/';
const queuePrefix = (memberId: string) => `${PREFIX}${memberId}/queued/`;
const queuedKey = ({ memberId, id }: QueuedClaim) => queuePrefix(memberId) + id;
const draftKey = (memberId: string) => `${PREFIX}${memberId}/draft`;

/** Rejects when storage fails, so that a failure is never taken for an empty queue. One damaged row doesn't hold up the rest. */
async function rowsUnder<Row>(prefix: string): Promise<Row[]> {
  const keys = await jsonStorage.keysUnder(prefix);
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return rows.flatMap(([key, text]) => {
    try {
      return (JSON.parse(text ?? 'null') as Row | null) ?? [];
    } catch {
      log.warn('A stored claim is damaged', key);
      return [];
    }
  });
}

export const claimRows = {
  list: (memberId: string) => rowsUnder<QueuedClaim>(queuePrefix(memberId)),

  /** The same write ends the draft that it came from, so that a kill leaves one of the two and never both. */
  add: (claim: QueuedClaim) =>
    AsyncStorage.multiSet([
      [queuedKey(claim), JSON.stringify(claim)],
      [draftKey(claim.memberId), 'null'],
    ]),

  remove: (claim: QueuedClaim) => jsonStorage.remove(queuedKey(claim)),

  readDraft: (memberId: string) => jsonStorage.read<ClaimDraft>(draftKey(memberId)),
  writeDraft: (draft: ClaimDraft) => jsonStorage.write(draftKey(draft.memberId), draft),
  removeDraft: (memberId: string) => jsonStorage.remove(draftKey(memberId)),

  /** Of every account. */
  photoIds: async () => (await rowsUnder<KeptClaim>(PREFIX)).map(({ photo }) => photo.id),

  async removeAllOf(memberId: string): Promise<void> {
    for (const key of await jsonStorage.keysUnder(`${PREFIX}${memberId}/`)) await jsonStorage.remove(key);
  },

  watch: (onChange: () => void) => watchRows(PREFIX, onChange),
};
