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

/** A row in which the shop speaks of itself. */
export interface ShopRow {
  /** `name` is any other row of the letterhead. A `notice`, such as a returns policy, could be any shop's. */
  kind: 'name' | 'address' | 'contact' | 'notice';
  isLetterhead: boolean;
  /** Its capitals and digits. */
  text: string;
}

/** Hashes of the word before a value, too coarse to spell it. */
const labelSchema = z.array(z.int());

const numberFormSchema = z.object({
  label: labelSchema,
  rowsBelowDate: z.int().nullable(),
  /** Its letters and digits, with `#` for a digit, `@` for a letter that varies and `?` for either. */
  shape: z.string(),
});
/** Where a till prints the receipt's number, and what it looks like. */
export type NumberForm = z.infer<typeof numberFormSchema>;

const dateFormSchema = z.object({ label: labelSchema, orders: z.array(z.enum(['dmy', 'mdy', 'ymd'])) });
/** Where a till prints the date, and the orders in which its figures may be day, month and year. */
export type DateForm = z.infer<typeof dateFormSchema>;
export type DateOrder = DateForm['orders'][number];

/** How a till prints, going by one receipt that a person vouched for. It holds nothing about the sale or the shopper. */
export interface TillExample {
  rows: ShopRow[];
  /** Which of the words that the reader knows from receipts' columns and sums it uses. */
  captions: string[];
  habits: Habit[];
  numbers: NumberForm[];
  date: DateForm | null;
}

/** A row that most of a till's examples print. */
export interface TillRow extends ShopRow {
  /** A receipt with other text in the place of a constant row is from somewhere else. */
  isConstant: boolean;
  /** How many of its characters were misread on the worst example. */
  noise: number;
}

/** What a till's examples have in common. */
export interface TillProfile extends TillExample {
  rows: TillRow[];
  /** How many further rows its letterhead tends to have, which differ from receipt to receipt. */
  varyingRows: number;
}

/** Examples that agree with one another. */
export interface LearntTill {
  /** Their places in the list that was learnt from, in its order. */
  examples: number[];
  /** Null until there are enough of them. */
  profile: TillProfile | null;
}

/** A tenant's till, as a claim is checked against it. */
export interface KnownTill extends TillProfile {
  /** The runs of letters in its rows that a neighbour's till prints too. */
  shared: number[];
}

export const tillHintSchema = z.object({
  /** Hashes of a few runs of letters that this till alone prints, too sparse to spell its text. */
  runs: z.array(z.int()),
  numbers: z.array(numberFormSchema),
  date: dateFormSchema.nullable(),
});
/** What a phone is told of a known till. */
export type TillHint = z.infer<typeof tillHintSchema>;
