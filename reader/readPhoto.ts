import type { ClaimToCheck, KnownTenant, Prefill, ReviewReason, Verdict } from '../domain/claims/reading';
import { dateLines, headingLines, linesLike, markLines, numberLines, totalLines } from './fields/doubts';
import { parseReceipt, type Receipt } from './fields/receipt';
import type { Page, TextLine } from './lines';
import { settledByBarcodes } from './pixels/barcodes';
import type { Engine } from './pixels/engine';
import { withMonthSettled } from './pixels/months';
import { Photo, type Pixels } from './pixels/photo';
import { isClearAtAGlance, reread, supportFor } from './pixels/reread';
import { scanLines, type ScannedLine } from './pixels/scan';
import { prefillFromPage } from './prefill';
import { best } from './statistics';
import type { TillMatch } from './tills/recognise';
import { transcriptOf } from './tills/transcript';
import { type ClaimedLine, linesAsClaimed } from './verdict/misreadNumber';
import { originOf, readingOf, reasonsAgainst, sureFieldsOf } from './verdict/verdict';

interface ScannedPage extends Page {
  lines: ScannedLine[];
}

/** A photo as read with no claim in mind. Any number of claims can be checked against it. */
export interface Scan {
  engine: Engine;
  photo: Photo;
  page: ScannedPage;
}

const SMALLEST_SIDE = 32;
/** A claimed character is believed when it is at least this likely, beside the one that was read. */
const PLAUSIBLE = { likely: Math.log(1 / 1000), other: Math.log(1 / 30) };

/** Where to look again when a claim fails for each reason. The total is left out: a claim never sways it. */
const LINES_TO_DOUBT: Partial<Record<ReviewReason, (receipt: Receipt, claim: ClaimToCheck, till?: TillMatch) => TextLine[]>> = {
  number_mismatch: (receipt, { receiptNo }) => [...numberLines(receipt), ...linesLike(receipt, receiptNo ?? '')],
  date_mismatch: (receipt, { purchaseDate }) => [...dateLines(receipt), ...linesLike(receipt, purchaseDate.split('-').reverse().join(''))],
  tenant_mismatch: (receipt, _, till) => [...headingLines(receipt), ...(till?.strangeLines ?? [])],
  outlet_missing: headingLines,
  unknown_till: (receipt, _, till) => till?.strangeLines ?? headingLines(receipt),
  till_rows_missing: dateLines,
};

/** A thorough look does not depend on the claim, so claims that are checked against one scan share it. */
const thoroughLooks = new WeakMap<ScannedLine, ScannedLine>();

async function lookAgain(scan: Scan, doubted: TextLine[], depth: 'quick' | 'thorough'): Promise<Scan> {
  async function lookAt(line: ScannedLine) {
    const closer = thoroughLooks.get(line) ?? (await reread(scan.engine, scan.photo, line, depth));
    if (depth === 'thorough') thoroughLooks.set(line, closer);
    return closer;
  }
  const lines = [];
  for (const line of scan.page.lines) lines.push(doubted.includes(line) ? await lookAt(line) : line);
  return { ...scan, page: { ...scan.page, lines } };
}

/** Glances at every line, then looks closer at the few that hold an unclear field, sums that do not add up or a possible mark. */
export async function scanPhoto(engine: Engine, pixels: Pixels): Promise<Scan> {
  const { width, height } = pixels;
  const photo = new Photo(pixels);
  const page = { width, height, lines: Math.min(width, height) < SMALLEST_SIDE ? [] : await scanLines(engine, photo) };
  const receipt = parseReceipt(page);
  const withFields = [...dateLines(receipt), ...numberLines(receipt), ...(receipt.total?.lines ?? [])];
  const unclear = page.lines.filter(line => withFields.includes(line) && !isClearAtAGlance(line));
  // Nothing else on the paper would give away a misread number, so it never rests on a glance alone.
  const doubted = [...unclear, ...receipt.numbers.slice(0, 2).flatMap(({ lines }) => lines), ...totalLines(receipt), ...markLines(receipt)];
  const closer = await lookAgain({ engine, photo, page }, doubted, 'quick');
  const read = doubted.length > 0 ? parseReceipt(closer.page) : receipt;
  const lines = [];
  for (const line of await settledByBarcodes(engine, photo, closer.page.lines, read)) {
    lines.push(read.date ? line : await withMonthSettled(engine, photo, line));
  }
  return { ...closer, page: { ...page, lines } };
}

/** The page with the claimed number in place of one that was misread, where the print bears that out. */
function withClaimedNumber({ engine, page }: Scan, claimedNumber: string): Page {
  const lines = page.lines.map(line => {
    const margin = ({ text, isLikely }: ClaimedLine) =>
      supportFor(engine, line, text) - supportFor(engine, line, line.text) - (isLikely ? PLAUSIBLE.likely : PLAUSIBLE.other);
    const claimed = line.reads.length > 1 && !line.isSettled && best(linesAsClaimed(line.text, claimedNumber), margin);
    return claimed && margin(claimed) > 0 ? { ...line, text: claimed.text } : line;
  });
  return { ...page, lines };
}

async function reasonsOnCloserLook(scan: Scan, receipt: Receipt, claim: ClaimToCheck, reasons: ReviewReason[]): Promise<ReviewReason[]> {
  const { till } = originOf(receipt, claim);
  const doubted = reasons.flatMap(reason => LINES_TO_DOUBT[reason]?.(till?.receipt ?? receipt, claim, till) ?? []);
  const closer = await lookAgain(scan, doubted, 'thorough');
  const page = reasons.includes('number_mismatch') ? withClaimedNumber(closer, claim.receiptNo ?? '') : closer.page;
  // The number and the date often share a line, and a second look for one may lose the other.
  const wasBorneOut = (reason: ReviewReason) => (reason === 'number_mismatch' || reason === 'date_mismatch') && !reasons.includes(reason);
  const remaining = reasonsAgainst(parseReceipt(page), claim).filter(reason => !wasBorneOut(reason));
  return [...new Set([...remaining, ...reasons.filter(reason => !(reason in LINES_TO_DOUBT))])];
}

/** Compares a claim with the scan. A mismatch earns the lines concerned a closer look, which changes nothing in the reading. */
export async function checkScan(scan: Scan, claim: ClaimToCheck): Promise<Verdict> {
  const receipt = parseReceipt(scan.page);
  const atFirst = reasonsAgainst(receipt, claim);
  // A claim with no number goes to review whatever a closer look shows.
  const isWorthLooking = claim.receiptNo !== null && atFirst.some(reason => reason in LINES_TO_DOUBT);
  const reasons = isWorthLooking ? await reasonsOnCloserLook(scan, receipt, claim, atFirst) : atFirst;
  const match = reasons.length === 0;
  return {
    match,
    reasons,
    reading: readingOf(receipt),
    sure: match ? undefined : sureFieldsOf(receipt, claim),
    transcript: transcriptOf(receipt),
  };
}

export const checkPhoto = async (engine: Engine, pixels: Pixels, claim: ClaimToCheck) => checkScan(await scanPhoto(engine, pixels), claim);

export async function readPage(engine: Engine, pixels: Pixels): Promise<Page> {
  const { page } = await scanPhoto(engine, pixels);
  return { ...page, lines: page.lines.map(({ text, corners, confidence }) => ({ text, corners, confidence })) };
}

export async function prefillFromPhoto(engine: Engine, pixels: Pixels, tenants: KnownTenant[]): Promise<Prefill> {
  return prefillFromPage(await readPage(engine, pixels), tenants);
}
