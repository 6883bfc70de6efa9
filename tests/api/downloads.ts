import { parse } from 'csv-parse/sync';
import type { Client } from './client';

export const rowsOfCsv = (file: Buffer): Record<string, string>[] => parse(file, { bom: true, delimiter: ';', columns: true });

export async function download(staff: Client, url: string, language = 'en') {
  const { status, body } = await staff.get(url, { accept: 'text/csv', 'accept-language': language });
  expect(status).toBe(200);
  return rowsOfCsv(body);
}
