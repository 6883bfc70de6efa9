import { readFile } from 'node:fs/promises';
import { formatRupiah } from '../../../domain/common/money';
import { prefillFromPhoto, scanPhoto } from '../../../reader/readPhoto';
import { decodePhoto, loadEngine } from '../../platform/reading/localReader';
import { ClaimBatch } from './ClaimBatch';
import { readClaims } from './claimsFile';

interface ReportOptions {
  json?: boolean;
  threads: number;
}

const print = (line: string) => process.stdout.write(`${line}\n`);

/** A bad file is named on stderr and still gets its line of output, so that one cannot spoil a batch. */
async function openPhoto(file: string) {
  const pixels = await readFile(file).then(decodePhoto, (error: Error) => error);
  if (pixels && !(pixels instanceof Error)) return pixels;
  process.stderr.write(`${file}: ${pixels?.message ?? 'not a whole JPEG, PNG or WebP image of up to 50 megapixels'}\n`);
  return null;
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
  const batch = new ClaimBatch(claims, async file => {
    const pixels = await openPhoto(file);
    return pixels && scanPhoto(engine, pixels);
  });
  for (const claim of claims) {
    const { match, reasons } = await batch.check(claim);
    print(json ? JSON.stringify({ match, reasons }) : `${claim.file}: ${match ? 'matches' : `needs review (${reasons.join(', ')})`}`);
  }
}
