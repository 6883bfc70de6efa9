import { profileSchema } from '../../../domain/members/member';
import { MAX_BALANCE } from '../../../domain/points/points';
import { normalizeEmail, normalizePhone } from '../../features/members/contact';
import { type DateRules, readDate } from './dateCells';
import type { MemberColumn, MemberSheetRow } from './memberSheet';
import { digitsOf, ROUNDED } from './numberCells';
import { causeOf, Causes, counted, Problem } from './problems';
import { cellsOf, firstTextOf } from './sheet';
import { NOTHING, plain, TOTAL } from './words';

/** These can't stand for points, whose number they leave open. */
const NOT_KNOWN = /^(0|n\/a|none|kosong|tidak ada)$/i;
/** `'0812…` and `="0812…"` keep Excel from dropping the zero. */
const KEPT_AS_TEXT = /^'|^="(.*)"$/;
/** `6,28126E+12` after Excel has opened it again: six digits, and then zeros. */
const ROUNDED_AND_SPELT_OUT = /^[1-9]\d{5}0{6,}$/;

export interface MemberRules {
  today: string;
  birthDates: DateRules;
  expiryDates: DateRules;
}

function readName(cell: string): string {
  if (cell.startsWith('#')) throw new Problem("is a formula's error");
  if (/[\p{Control}\ufffd]/u.test(cell)) throw new Problem('has damaged characters');
  const [issue] = profileSchema.shape.name.safeParse(cell).error?.issues ?? [];
  if (issue) throw new Problem(`is not valid (${causeOf(issue)})`);
  return cell;
}

function readEmail(cell: string): string {
  const email = normalizeEmail(cell);
  if (!email) throw new Problem('is not one e-mail address');
  return email;
}

function readPhone(cell: string): string {
  const typed = digitsOf(cell) ?? cell;
  if (ROUNDED_AND_SPELT_OUT.test(typed)) throw new Problem(`${ROUNDED}, starting with 0 or +`);
  // Only a mobile number is known again without its zero. Any other may as well have lost the + of another country.
  const phone = /^\(?([+08]|62)/.test(typed) ? normalizePhone(typed) : null;
  if (!phone) throw new Problem('is not one phone number such as 081255500011 or +6281255500011');
  return phone;
}

function readPoints(cell: string): number {
  const digits = digitsOf(cell.replace(/ ?(poin|points?|pts)$/i, ''));
  if (digits === null) throw new Problem('is not a whole number from 0 up, such as 8250 or 8.250');
  if (Number(digits) > MAX_BALANCE) throw new Problem(`is more than ${counted(MAX_BALANCE, 'point')}`);
  return Number(digits);
}

function readBirthDate(cell: string, { today, birthDates }: MemberRules): string {
  const date = readDate(cell, birthDates);
  if (date > today) throw new Problem('is in the future');
  return date;
}

/** A member's fields from one row, or null for a row of totals or of dashes. It throws every cause that it finds as one Problem. */
export function readMemberCells(row: MemberSheetRow, rules: MemberRules) {
  const cells = cellsOf(row);
  const causes = new Causes();
  function read<Value>(column: MemberColumn, readCell: (cell: string) => Value): Value | undefined {
    const cell = column === 'name' ? plain(cells.name) : plain(cells[column]).normalize('NFKC').replace(KEPT_AS_TEXT, '$1');
    if (NOTHING.test(cell) || (!column.endsWith('points') && NOT_KNOWN.test(cell))) return undefined;
    return causes.attempt(column, () => readCell(cell), cell);
  }
  const fields = {
    name: read('name', readName) ?? '',
    email: read('email', readEmail) ?? null,
    phone: read('phone', readPhone) ?? null,
    birthDate: read('birth date', cell => readBirthDate(cell, rules)) ?? null,
    points: read('points', readPoints) ?? 0,
    expiresAt: read('expires', cell => readDate(cell, rules.expiryDates)) ?? null,
    tierPoints: read('tier points', readPoints) ?? 0,
  };
  if (!fields.email && !fields.phone && TOTAL.test(firstTextOf(row))) return null;
  if (!causes.isEmpty) throw causes.asProblem();
  if (fields.email || fields.phone) return fields;
  if (Object.values(cells).every(cell => NOTHING.test(cell))) return null;
  throw new Problem('has no e-mail address or phone number to sign in with');
}
