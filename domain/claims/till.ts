import { z } from 'zod';

/** This many examples that agree make a till known. */
export const EXAMPLES_TO_KNOW = 3;

/** A photo's rows of text, from the top down. It may name the shopper, so it is erased with the photo. */
export type Transcript = string[];

/** What a person confirmed that a receipt says. */
export interface Vouched {
  receiptNo: string | null;
  purchaseDate: string;
  /** The shopper's name, phone number and address, where known. A row that shows one is not learnt, even with no label. */
  shopper?: string[];
}

/** What some tills print on every receipt, with another value each time. */
export type Habit = 'time' | 'payment';

/** The orders in which a date's figures may be its day, month and year. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A row that is not about one sale, as hashes of its runs of letters and digits. */
export interface FixedRow {
  zone: 'letterhead' | 'labels' | 'footer';
  runs: number[];
}

const numberFormSchema = z.object({
  /** Hashes of the label before the number. */
  label: z.array(z.int()),
  /** The number with `9` for any digit, `a` for any letter and `?` for either. Null when its length varies. */
  shape: z.string().nullable(),
});
/** Where a till prints the receipt's number, and what it looks like. */
export type NumberForm = z.infer<typeof numberFormSchema>;

/** How a till prints. It holds nothing about a sale or a shopper. */
export interface TillProfile {
  rows: FixedRow[];
  habits: Habit[];
  number: NumberForm | null;
  dateOrders: DateOrder[];
}

/** How a till prints, going by one receipt that a person vouched for. */
export type TillExample = TillProfile;

/** Examples that agree with one another. */
export interface LearntTill {
  /** Their places in the list that was learnt from, in its order. */
  examples: number[];
  /** Null until there are enough of them. */
  profile: TillProfile | null;
}

/** A tenant's till, as a claim is checked against it. */
export interface KnownTill extends TillProfile {
  /** The runs that a neighbour's till prints too. */
  shared: number[];
}

export const tillHintSchema = z.object({
  /** A sample of the till's runs, too sparse to spell its text. */
  runs: z.array(z.int()),
  number: numberFormSchema.nullable(),
  dateOrders: z.array(z.enum(DATE_ORDERS)),
});
/** What a phone is told of a known till. */
export type TillHint = z.infer<typeof tillHintSchema>;
