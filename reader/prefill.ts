import type { KnownTenant, PhotoBox, PhotoProblem, Prefill, ReadField } from '../domain/claims/reading';
import type { ParsedField } from './fields/parsedField';
import { parseReceipt, type Receipt } from './fields/receipt';
import { findTenant } from './fields/tenantNames';
import { legibilityOf, type Page, type TextLine } from './lines';
import { median } from './statistics';
import { findHintedTill } from './tills/hints';
import { readAtTill } from './tills/tillFields';

const FEWEST_ROWS = 3;
const SMALLEST_LETTER_PIXELS = 11;
const BLURRY_CONFIDENCE = 0.85;
const HEADING_CONFIDENCE = 0.9;

function boxAround(lines: TextLine[], { width, height }: Page): PhotoBox | null {
  const points = lines.flatMap(({ corners }) => corners ?? []);
  if (points.length === 0 || !(width > 0 && height > 0)) return null;
  const within = (share: number) => Math.max(0, Math.min(1, share));
  const xs = points.map(({ x }) => within(x / width));
  const ys = points.map(({ y }) => within(y / height));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function problemOf({ layout: { rows }, total, date, numbers }: Receipt, page: Page): PhotoProblem | null {
  if (total && (date || numbers.length > 0)) return null;
  if (rows.length < FEWEST_ROWS) return 'no_text';
  const letterHeight = median(rows.map(({ height }) => height));
  if (letterHeight > 0 && letterHeight < SMALLEST_LETTER_PIXELS) return 'too_small';
  return median(page.lines.map(({ confidence = 1 }) => confidence)) < BLURRY_CONFIDENCE ? 'blurry' : 'cut_off';
}

/** The tenant, by its name or its till, and the paper as that till prints it. A name in the heading outweighs another tenant's till. */
function identify(paper: Receipt, tenants: KnownTenant[]): { tenant: ParsedField<string> | null; receipt: Receipt } {
  const named = findTenant(paper.shopTexts, tenants);
  const till = findHintedTill(
    paper,
    named && named.confidence > HEADING_CONFIDENCE ? tenants.filter(({ id }) => id === named.value) : tenants
  );
  if (!till) {
    // The shapes of the tenant's numbers do no harm to a paper that is from none of its tills.
    const hints = tenants.find(({ id }) => id === named?.value)?.tillHints ?? [];
    return { tenant: named, receipt: readAtTill(paper, { numbers: hints.flatMap(({ numbers }) => numbers), date: null }) };
  }
  const isNamed = named?.value === till.tenantId;
  const tenant = { value: till.tenantId, confidence: isNamed ? 1 : (1 + till.share) / 2, lines: isNamed ? named.lines : [] };
  return { tenant, receipt: readAtTill(paper, till.hint) };
}

/** The claim form's values from a page's lines, whichever recogniser read them. */
export function prefillFromPage(page: Page, tenants: KnownTenant[]): Prefill {
  const { tenant, receipt } = identify(parseReceipt(page), tenants);
  const field = <Value>(parsed: ParsedField<Value> | null | undefined): ReadField<Value> | null => {
    if (!parsed) return null;
    return { value: parsed.value, confidence: parsed.confidence * legibilityOf(parsed.lines), box: boxAround(parsed.lines, page) };
  };
  return {
    tenantId: field(tenant),
    receiptNo: field(receipt.numbers[0]),
    purchaseDate: field(receipt.date),
    totalIdr: field(receipt.total),
    problem: problemOf(receipt, page),
    shopTexts: receipt.shopTexts.map(({ lines: _lines, ...text }) => text),
  };
}
