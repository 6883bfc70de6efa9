import type { KnownTenant, Prefill } from '../../domain/claims/reading';

export interface ReceiptPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Gets the reader ready, reporting from 0 to 1. It never rejects, and after a failure the next call tries again. */
export type PrepareReading = (onProgress: (fraction: number) => void) => Promise<void>;

/** Null where reading is unavailable: the member then fills in the form by hand. It never rejects. */
export type ReadReceipt = (photo: ReceiptPhoto, tenants: KnownTenant[]) => Promise<Prefill | null>;
