import { mailboxOf } from '../../features/members/mailbox';
import { type Context, todayOf } from '../../platform/context/Context';
import { type DateOrder, ordersIn } from './dateCells';
import { readImportFile } from './files';
import { type MemberRules, readMemberCells } from './memberCells';
import { MEMBER_COLUMNS, type MemberColumn, type MemberSheetRow, readMemberSheet } from './memberSheet';
import { Problem, Problems, refuse, remarkOnRows } from './problems';
import type { SheetOptions } from './sheet';
import { inSteps, type OnProgress } from './steps';

const MAX_FILE_BYTES = 32 * 1024 * 1024;
/** How far ahead an expiry's year of two digits can lie. */
const YEARS_AHEAD = 80;

export type MemberLine = NonNullable<ReturnType<typeof readMemberCells>> & { row: number };

/** A column's dates show whether the day comes first, or else the other column's do. Where they disagree, nothing is assumed. */
function rulesFor(ctx: Context, rows: MemberSheetRow[], chosen?: DateOrder): MemberRules {
  const shownIn = (column: MemberColumn) => ordersIn(rows.map(({ cells }) => cells[column] ?? ''));
  const [births, expiries] = [shownIn('birth date'), shownIn('expires')];
  const today = todayOf(ctx);
  const dateRules = (own: DateOrder[], others: DateOrder[], yearsAhead: number) => {
    const [order, rival] = own.length > 0 ? own : others;
    return { order: chosen ?? (rival ? undefined : order), lastYear: parseInt(today, 10) + yearsAhead, timeZone: ctx.programme.timeZone };
  };
  return { today, birthDates: dateRules(births, expiries, 0), expiryDates: dateRules(expiries, births, YEARS_AHEAD) };
}

/** One line for each person, or a refusal that names every bad row. */
export async function readMemberFile(
  ctx: Context,
  path: string,
  { dateOrder, onProgress, ...options }: SheetOptions & { dateOrder?: DateOrder; onProgress?: OnProgress }
): Promise<{ lines: MemberLine[]; remarks: string[] }> {
  const { rows, remarks } = await readMemberSheet(await readImportFile(path, MAX_FILE_BYTES), options);
  const rules = rulesFor(ctx, rows, dateOrder);
  const problems = new Problems();
  const lines: MemberLine[] = [];
  const withoutPoints: number[] = [];
  const rowWith = new Map<string, number>();
  const takeAddress = (kind: string, address: string, row: number) => {
    if (rowWith.has(address)) throw new Problem(`has the same ${kind} as row ${rowWith.get(address)}; a person has one row`);
    rowWith.set(address, row);
  };
  for await (const step of inSteps(rows, 'Read', onProgress)) {
    for (const row of step) {
      try {
        const fields = readMemberCells(row, rules);
        if (!fields) continue;
        if (fields.email) takeAddress('mailbox', mailboxOf(fields.email), row.number);
        if (fields.phone) takeAddress('phone number', fields.phone, row.number);
        if (row.cells.points === '') withoutPoints.push(row.number);
        lines.push({ ...fields, row: row.number });
      } catch (error) {
        problems.note(`Row ${row.number}`, error);
      }
    }
  }
  problems.refuseIfAny();
  if (lines.length === 0) refuse(['The file has no members under its header.']);
  const absent = MEMBER_COLUMNS.filter(column => rows[0]?.cells[column] === undefined);
  if (absent.length > 0) remarks.push(`Columns not found: ${absent.join(', ')}`);
  return { lines, remarks: [...remarks, ...remarkOnRows('No points, since the cell is empty', withoutPoints)] };
}
