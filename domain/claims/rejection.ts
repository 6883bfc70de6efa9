import { REFUSAL_CODES } from './claim';

/** The reasons that staff can give with one tap. The member reads them in their own language. */
export const REJECT_PRESETS = ['photo_unclear', 'not_a_receipt', 'details_differ', 'other_shop', 'claimed_before', 'not_paid'] as const;
export const REVERSE_PRESETS = ['refunded', 'claimed_before', 'not_genuine'] as const;
export const PRESETS = [...REJECT_PRESETS, 'refunded', 'not_genuine'] as const;
export type Preset = (typeof PRESETS)[number];

export const REJECT_CODES = [...REFUSAL_CODES, ...PRESETS, 'account_deleted'] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

/** What staff said of a claim or of points. It is stored, and worded for whoever reads it. */
export interface StaffReason {
  preset: Preset | null;
  typed: string | null;
}
