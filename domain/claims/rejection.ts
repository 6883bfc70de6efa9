import { REFUSAL_CODES } from './claim';

/** A receipt that is reversed for one of these was never this member's, so its number is free again. */
export const FREEING_PRESETS = ['not_genuine', 'someone_elses'] as const;
/** After a rejection or a reversal for one of these, nothing of that person's is automatic until staff next approve a claim. */
export const CHEATING_PRESETS = ['claimed_before', ...FREEING_PRESETS] as const;

/** The reasons that staff can give with one tap. The member reads them in their own language. */
export const REJECT_PRESETS = [
  'photo_unclear',
  'not_a_receipt',
  'details_differ',
  'other_shop',
  'not_paid',
  'not_a_purchase',
  ...CHEATING_PRESETS,
] as const;
export const REVERSE_PRESETS = ['refunded', ...CHEATING_PRESETS] as const;
export const PRESETS = [...REJECT_PRESETS, 'refunded'] as const;
export type Preset = (typeof PRESETS)[number];

export const REJECT_CODES = [...REFUSAL_CODES, ...PRESETS, 'withdrawn', 'account_deleted'] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

/** What a note in the history can say. A partly refunded receipt stands, so that is no reason for a rejection. */
export type NoteCode = Preset | 'partly_refunded' | 'brought_over' | 'expired_early';

/** What staff said of a claim or of points. It is stored, and worded for whoever reads it. */
export interface StaffReason<Code extends NoteCode = Preset> {
  preset: Code | null;
  typed: string | null;
}
