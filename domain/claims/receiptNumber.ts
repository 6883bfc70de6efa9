/**
 * The form in which receipt numbers are compared: without case, spaces, punctuation or leading zeros,
 * and with the characters that print alike (O and 0, I and 1) as equal. Zeros also lead after a letter, so INV-007 is INV-7.
 */
export function receiptNumberKey(receiptNo: string): string {
  return receiptNo
    .normalize('NFKC')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/I/g, '1')
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+(?=.)/, '')
    .replace(/([A-Z])0+(?=\d)/g, '$1');
}

const LONGEST_DAILY_COUNT = 4;

/** Whether a key is short enough to be the day's running count, which other sales will share. */
export const isDailyCount = (key: string) => key.length <= LONGEST_DAILY_COUNT;
