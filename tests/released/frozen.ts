import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import type { Language } from '../../domain/common/language';
import type { FormFields } from '../support/httpClient';

/** What the released server answered to a GET. `as` names one of `tokens`, or a guest. */
export interface Answer {
  as: string;
  language: Language;
  url: string;
  body: object;
}

/** A write whose answer is stored under its Idempotency-Key. */
interface KeyedWrite extends Answer {
  key: string;
  sent: FormFields;
  /** In base64. */
  photo?: string;
  status: number;
}

interface FrozenServer {
  now: string;
  tokens: Record<string, string>;
  answers: Answer[];
  images: { key: string; sha256: string }[];
  repeats: KeyedWrite[];
  signIns: { url: string; sent: object; memberId: string }[];
  /** A receipt of Member F's that has earned its points. */
  paidReceipt: FormFields;
  /** What the queued jobs bring Member A. */
  owedNotifications: object[];
  /** Of the member who awaits erasure. */
  photoToErase: string;
  /** Once the pending claims are read and the nightly run is done. */
  afterWork: { now: string; answers: Answer[] };
  /** Once the next lot has expired. */
  afterExpiry: { now: string; answers: Answer[] };
}

interface FrozenPhone {
  asyncStorage: Record<string, string>;
  secureStore: Record<string, string>;
  /** The files in the app's documents folder, in base64. */
  documents: Record<string, string>;
  /** The ids of the queued claims. An unheard one reached the server, whose answer was lost. */
  queued: Record<'unsent' | 'unsentUnreadable' | 'acceptedUnheard' | 'refusedUnheard' | 'photoLost' | 'overDailyLimit', string>;
  unansweredRedemption: { params: { id: string }; query: { costPoints: number } };
  signInReturnUrl: string;
}

const pathOf = (name: string) => join(__dirname, '0.1.0', name);

export const frozenServer: FrozenServer = JSON.parse(readFileSync(pathOf('server.json'), 'utf8'));
export const frozenPhone: FrozenPhone = JSON.parse(readFileSync(pathOf('phone.json'), 'utf8'));

export const RELEASED_BACKUP = pathOf('backup.tar.gz');
export const RELEASED_MIGRATION_COUNT = 2;

export function unpackDataFolder(folder: string): void {
  mkdirSync(folder);
  execFileSync('tar', ['-x', '-C', folder], { input: brotliDecompressSync(readFileSync(pathOf('data.tar.br'))) });
}

/** The release paid Member A more unseen than the default allows, which would send their next claims to staff. */
export const ROOMY_ALLOWANCE = { ALLOWANCE_FIRST_IDR: '30000000' };
