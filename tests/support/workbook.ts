import writeWorkbook, { type Cell, type SheetData } from 'write-excel-file/universal';

/** An .xlsx file with these sheets, by name. */
export async function workbookOf(sheets: Record<string, SheetData>): Promise<Buffer> {
  const blob = await writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }))).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

const TIME = /^(\d\d):(\d\d)$/;

function typedCell(text: string): Cell {
  const [, hours, minutes] = TIME.exec(text) ?? [];
  if (hours) return { value: (Number(hours) + Number(minutes) / 60) / 24, format: 'hh:mm' };
  return /^\d+$/.test(text) ? Number(text) : text || null;
}

/** The workbook that Excel makes when these lines are typed in, cell by cell between the semicolons: with numbers and real times. */
export const workbookTypedFrom = (lines: string) => workbookOf({ Daftar: lines.split('\n').map(line => line.split(';').map(typedCell)) });
