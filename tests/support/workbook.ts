import writeWorkbook, { type SheetData } from 'write-excel-file/universal';

/** An .xlsx file with these sheets, by name. */
export async function workbookOf(sheets: Record<string, SheetData>): Promise<Buffer> {
  const blob = await writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }))).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
