import type { Transcript } from '../../domain/claims/till';
import { parseLayout, type Receipt } from '../fields/receipt';

/** A long receipt keeps this many rows of each end. Its middle is items. */
const ROWS_AT_AN_END = 45;

/** Nothing for a photo that shows no receipt. */
export function transcriptOf({ layout: { rows }, total, date, numbers }: Receipt): Transcript | undefined {
  if (!total && !date && numbers.length === 0) return undefined;
  return rows.filter((_, index) => index < ROWS_AT_AN_END || index >= rows.length - ROWS_AT_AN_END).map(({ text }) => text);
}

export const parseTranscript = (transcript: Transcript): Receipt =>
  parseLayout({ rows: transcript.map(text => ({ text, lines: [{ text, corners: null }], height: 0 })), asides: [] });
