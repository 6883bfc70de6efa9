import type { KnownTenant, Prefill } from '../../../domain/claims/reading';

export interface ReadRequest {
  id: number;
  photo: Blob;
  tenants: KnownTenant[];
}

export type WorkerMessage =
  { type: 'progress'; fraction: number } | { type: 'ready' } | { type: 'failed' } | { type: 'read'; id: number; prefill: Prefill | null };
