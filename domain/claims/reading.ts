import type { KnownTill, TillHint, Transcript } from './till';

/** The paper is not the original receipt of a paid sale. */
const NO_SALE_REASONS = [
  'unpaid',
  'void',
  'copy',
  'card_slip',
  'return',
  'quotation',
  'order',
  'kitchen_print',
  'test_print',
  'till_report',
  'payment_failed',
  'part_payment',
  'top_up',
  'bill_payment',
  'gift_card',
] as const;
export type Mark = (typeof NO_SALE_REASONS)[number];

/** Nothing is wrong with the claim itself. To the member, each of these is a routine check. */
const ROUTINE_REASONS = ['over_allowance', 'after_cheating', 'suspended', 'own_tenant'] as const;

/** Why a claim goes to staff instead of being approved automatically. */
export const REVIEW_REASONS = [
  'total_mismatch',
  'sums_differ',
  'number_mismatch',
  'tenant_mismatch',
  'outlet_missing',
  'unknown_till',
  'till_rows_missing',
  'date_mismatch',
  'repeat',
  ...NO_SALE_REASONS,
  'below_minimum',
  'above_ceiling',
  'no_number',
  'unreadable',
  'reader_failed',
  'time_unread',
  'own_promo',
  ...ROUTINE_REASONS,
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export const isNoSale = (reason: ReviewReason) => NO_SALE_REASONS.some(kind => kind === reason);
export const isRoutine = (reason: ReviewReason) => ROUTINE_REASONS.some(routine => routine === reason);

/** A rectangle on the photo as it was taken, in fractions (0 to 1) of its width and height. */
export interface PhotoBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ReadField<Value> {
  value: Value;
  /** From 0 to 1. Under SURE_CONFIDENCE the form asks the member to double-check. */
  confidence: number;
  box: PhotoBox | null;
}

export const SURE_CONFIDENCE = 0.8;

export interface KnownTenant {
  id: string;
  name: string;
  aliases: string[];
  tillHints?: TillHint[];
}

/** What is wrong with a photo that could not be read, so that the retake hint can be specific. */
export type PhotoProblem = 'no_text' | 'too_small' | 'blurry' | 'cut_off';

/** A row outside the body, where the shop may name itself. */
export interface ShopRowText {
  words: string[];
  joined: string;
  /** Its text run on into the next row's, for a name that takes two. */
  runOn: string;
  /** The parts of it that can only be the shop's name, whole: a heading, a web address, or where a greeting says that it is. */
  signs: string[];
  /** 1 at the top of the paper, and less further down. */
  prominence: number;
}

/** What the claim form is prefilled with. A field that was not read is null. */
export interface Prefill {
  tenantId: ReadField<string> | null;
  receiptNo: ReadField<string> | null;
  /** YYYY-MM-DD. */
  purchaseDate: ReadField<string> | null;
  totalIdr: ReadField<number> | null;
  problem: PhotoProblem | null;
  /** By which another mall's receipt is known without reading it again. A stored prefill may lack them. */
  shopTexts?: ShopRowText[];
}

/** A claim, as the photo is checked against it. */
export interface ClaimToCheck {
  /** The tenant's name, then its aliases. */
  tenantNames: string[];
  /** Text that a chain store's receipt must also show, such as the mall's name. */
  outletText?: string | null;
  /** Whether a top-up counts as a sale at this tenant. */
  earnsOnTopUps?: boolean;
  /** The tenant's known tills. With none, it is checked by name alone. */
  tills?: KnownTill[];
  /** The names and aliases of the mall's other tenants. */
  otherTenantNames?: string[];
  /** Null when the member ticked "no number printed". */
  receiptNo: string | null;
  purchaseDate: string;
  amountIdr: number;
}

/** What the server read on a photo, whatever was typed: shown to staff, and used to recognise the same receipt again. */
export interface Reading {
  totalIdr: number | null;
  /** What was paid, where the paper is for only part of a price. */
  paidIdr?: number;
  /** Every receipt number printed, best first. */
  receiptNos: string[];
  purchaseDate: string | null;
  /** HH:mm, or HH:mm:ss where seconds are printed. */
  purchaseTime: string | null;
  /** The shop's name as printed, which staff can keep as an alias. */
  heading: string | null;
  /** Each priced row's first letter and amount. A stored reading may lack them. */
  itemRows?: string[];
}

/** The fields that were read with confidence. */
export interface SureFields {
  /** One of the claim's `otherTenantNames`. */
  tenantName?: string;
  receiptNo?: string;
  purchaseDate?: string;
  amountIdr?: number;
}

/** The comparison of photo and claim, without the rules that need a database, a clock or the minimum. */
export interface Verdict {
  match: boolean;
  reasons: ReviewReason[];
  reading: Reading;
  /** What a claim that fails can be corrected to. */
  sure?: SureFields;
  /** What a till is learnt from, should a person vouch for the claim. The same whatever was typed. An unreadable photo has none. */
  transcript?: Transcript;
}
