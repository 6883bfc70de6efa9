import type { TillExample, Transcript, Vouched } from '../../domain/claims/till';
import { mentionOf } from '../fields/spelling';
import { habitsOf } from './recognise';
import { runsOf } from './runs';
import { parseTranscript } from './transcript';

/** What is kept of a receipt that a person vouched for, or null when it shows too little of a till. */
export function exampleOf(transcript: Transcript, { shopper = [] }: Vouched): TillExample | null {
  const receipt = parseTranscript(transcript);
  const isPersonal = mentionOf(['MEMBER', 'PELANGGAN', 'CUSTOMER', 'NAMA', 'KARTU', 'CARD', ...shopper]);
  const rows = transcript.flatMap((text, index) =>
    receipt.sections.isBody(index) || isPersonal(text)
      ? []
      : [{ zone: index < receipt.sections.start ? ('letterhead' as const) : ('footer' as const), runs: runsOf(text) }]
  );
  return rows.length > 0 ? { rows, habits: habitsOf(receipt), number: null, dateOrders: [] } : null;
}
