import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { formatRupiah } from '../../../domain/common/money';
import { checkScan, prefillFromPhoto, type Scan, scanPhoto } from '../../../reader/readPhoto';
import { UNREADABLE } from '../../../reader/verdict/verdict';
import { OperatorError } from '../../platform/OperatorError';
import { decodePhoto, loadEngine } from '../../platform/reading/localReader';

interface ReportOptions {
  json?: boolean;
  threads: number;
}

const claimLine = z.object({
  file: z.string(),
  tenantName: z.string(),
  outletText: z.string().nullish(),
  receiptNo: z.string().nullish(),
  purchaseDate: z.iso.date(),
  amountIdr: z.number(),
});

const print = (line: string) => process.stdout.write(`${line}\n`);

/** A bad file is named on stderr and still gets its line of output, so that one cannot spoil a batch. */
async function openPhoto(file: string) {
  const pixels = await readFile(file).then(decodePhoto, (error: Error) => error);
  if (pixels && !(pixels instanceof Error)) return pixels;
  process.stderr.write(`${file}: ${pixels?.message ?? 'not a whole JPEG, PNG or WebP image of up to 50 megapixels'}\n`);
  return null;
}

function parseClaim(line: string, place: string) {
  try {
    return claimLine.parse(JSON.parse(line));
  } catch (error) {
    throw new OperatorError(`${place}: ${error instanceof z.ZodError ? z.prettifyError(error) : 'not valid JSON'}`);
  }
}

async function readClaims(claimsFile: string) {
  const bytes = await readFile(claimsFile).catch((error: Error) => Promise.reject(new OperatorError(error.message)));
  const lines = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
  return lines.flatMap((line, index) => (line.trim() ? [parseClaim(line, `${claimsFile}, line ${index + 1}`)] : []));
}

export async function reportPrefills(files: string[], { json, threads }: ReportOptions): Promise<void> {
  const engine = await loadEngine(threads);
  for (const file of files) {
    const pixels = await openPhoto(file);
    const prefill = pixels && (await prefillFromPhoto(engine, pixels, []));
    const totalIdr = prefill?.totalIdr?.value ?? null;
    const receiptNo = prefill?.receiptNo?.value ?? null;
    const purchaseDate = prefill?.purchaseDate?.value ?? null;
    const shown = [
      `total ${totalIdr === null ? 'not read' : formatRupiah(totalIdr)}`,
      `number ${receiptNo ?? 'not read'}`,
      `date ${purchaseDate ?? 'not read'}`,
    ];
    print(json ? JSON.stringify({ file, totalIdr, receiptNo, purchaseDate }) : `${file}: ${shown.join(', ')}`);
  }
}

export async function reportVerdicts(claimsFile: string, { json, threads }: ReportOptions): Promise<void> {
  const claims = await readClaims(claimsFile);
  const engine = await loadEngine(threads);
  let latest: { file: string; scan: Scan | null } | undefined;
  for (const { file, tenantName, receiptNo, ...claim } of claims) {
    if (latest?.file !== file) {
      const pixels = await openPhoto(file);
      latest = { file, scan: pixels && (await scanPhoto(engine, pixels)) };
    }
    const { match, reasons } = latest.scan
      ? await checkScan(latest.scan, { ...claim, tenantNames: [tenantName], receiptNo: receiptNo || null })
      : UNREADABLE;
    print(json ? JSON.stringify({ match, reasons }) : `${file}: ${match ? 'matches' : `needs review (${reasons.join(', ')})`}`);
  }
}
