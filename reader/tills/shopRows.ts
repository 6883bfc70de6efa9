// Picks out the rows in which a shop speaks of itself. They outlive the shopper's erasure, so a row is kept only when
// its place or its words show that it is the shop's.
import type { ShopRow } from '../../domain/claims/till';
import { datesIn, timeIn } from '../fields/dateForms';
import { mentionsAddress } from '../fields/numberForms';
import { NPWP } from '../fields/numberShapes';
import type { Receipt } from '../fields/receipt';
import { anyOf, regex } from '../fields/regex';
import type { Row } from '../fields/rows';
import { compact, mentionOf, patternOf } from '../fields/spelling';
import { GROUPED_THOUSANDS, NO_LETTER_AFTER, NO_LETTER_BEFORE, WEB_ADDRESS } from '../fields/vocabulary/patterns';
import { SOCIAL_NETWORKS } from '../fields/vocabulary/shops';
import * as WORDS from '../fields/vocabulary/tills';
import { runsOfRows } from './runs';
import { isPriced, lastSumRow } from './saleRows';
import { type IsPersonal, mentionsHelpLine } from './shopper';

export interface PrintedShopRow extends ShopRow {
  row: Row;
}

const MOST_LETTERHEAD_ROWS = 12;
const MOST_FOOTER_ROWS = 10;
const [FEWEST_CHARACTERS, MOST_CHARACTERS] = [4, 60];
/** An address or a phone number this close below a shopper's row is theirs. */
const SHOPPER_BLOCK_ROWS = 6;
/** With a look-alike allowed, SARAN would be found in Sarah. */
const AS_SPELT = 0.2;

const mentionsBuilding = mentionOf(WORDS.BUILDING_WORDS, AS_SPELT);
const mentionsContact = mentionOf([...WORDS.CONTACT_LABELS, ...SOCIAL_NETWORKS]);
const mentionsMaker = mentionOf(WORDS.MAKER_WORDS);
const mentionsNotice = mentionOf(WORDS.NOTICE_WORDS, AS_SPELT);
const mentionsSalutation = mentionOf(WORDS.SALUTATIONS);
const mentionsTitle = mentionOf(WORDS.TITLES);

const SALE_DETAIL = regex`${NO_LETTER_BEFORE}${patternOf(WORDS.SALE_DETAIL_LABELS)}${NO_LETTER_AFTER}`;
/** `Jl.`, misread or run into the street's name. */
const OPENS_WITH_STREET = /^(?:JL|J[1I]?\.)/;
/** An item's `2 LT` is no floor. */
const ENDS_IN_THOUSANDS = regex` ${GROUPED_THOUSANDS}$`;
const PHONE_ALONE = /^\(?(?:0|\+\d)[\d ()./-]{8,}$/;
const UNLABELLED_CONTACT = anyOf(PHONE_ALONE, NPWP, WEB_ADDRESS);
const LONG_NUMBERS = /\d(?:[ ().-]{0,2}\d){5,}/g;
/** The part of an e-mail address that may be a person's name, and a provider that anyone may use. */
const MAILBOX = /[A-Z][\w.+]*(?=@[\w-]+\.)(?:@(?:GMAIL|HOTMAIL|YAHOO|OUTLOOK|ICLOUD)\S*)?/g;

function kindOf(text: string): 'address' | 'contact' | null {
  if (((mentionsContact(text) || mentionsHelpLine(text)) && /[\d:@]/.test(text)) || UNLABELLED_CONTACT.test(text)) return 'contact';
  return OPENS_WITH_STREET.test(text) || mentionsAddress(text) || mentionsBuilding(text) ? 'address' : null;
}

function shopRow(row: Row, kind: ShopRow['kind'], isLetterhead: boolean): PrintedShopRow {
  // A notice's digits may be a code made for one shopper.
  const text = compact(row.text.replace(MAILBOX, '').replace(/\d/g, digit => (kind === 'notice' ? '' : digit)));
  return { row, kind, isLetterhead, text: text.slice(0, MOST_CHARACTERS) };
}

/** The opening rows, down to the last that says where the shop is or how to reach it. Without one, the first alone. */
function letterheadOf({ layout, numbers }: Receipt, isPersonal: IsPersonal): PrintedShopRow[] {
  const numbered = numbers.slice(0, 1).flatMap(({ lines }) => lines);
  const opening: PrintedShopRow[] = [];
  for (const [index, row] of layout.rows.slice(0, MOST_LETTERHEAD_ROWS).entries()) {
    const above = layout.rows[index - 1];
    if (above?.text.endsWith(':') && isPersonal(above, 'heading')) continue;
    const { text, lines } = row;
    const kind = kindOf(text);
    if (isPriced(text) && (!kind || (kind === 'address' && ENDS_IN_THOUSANDS.test(text)))) break;
    if (isPersonal(row, opening.length > 0 ? 'letterhead' : 'heading')) {
      if (opening.length > 0) break;
      continue;
    }
    const isDetail = datesIn(text).length > 0 || timeIn(text) || SALE_DETAIL.test(text) || lines.some(line => numbered.includes(line));
    const isAboutSale = !kind && (isDetail || mentionsTitle(text));
    if (isAboutSale && opening.some(above => above.kind !== 'name')) break;
    const kept = shopRow(row, kind ?? 'name', true);
    const isWorded = kind ? kept.text.length >= FEWEST_CHARACTERS : /[A-Z]{3}/.test(kept.text);
    if (isWorded && !isAboutSale && !mentionsSalutation(text)) opening.push(kept);
  }
  return opening.slice(0, Math.max(1, ...opening.map(({ kind }, index) => (kind === 'name' ? 0 : index + 1))));
}

/** A help line's wording is any shop's, and changes. Its numbers and addresses are this one's, and each counts as a row. */
function contactsIn(row: Row): PrintedShopRow[] {
  const text = row.text.replace(MAILBOX, '');
  const contacts = [...(text.match(LONG_NUMBERS) ?? []), ...text.split(' ').filter(word => WEB_ADDRESS.test(word))];
  return (contacts.length > 0 ? contacts : [text]).map(contact => ({ ...shopRow({ ...row, text: contact }, 'contact', false), row }));
}

function footerOf({ layout: { rows } }: Receipt, isPersonal: IsPersonal): PrintedShopRow[] {
  const start = lastSumRow(rows) + 1;
  if (start === 0) return [];
  const footer = rows.flatMap((row, index) => {
    const { text } = row;
    if (index < start || isPersonal(row, 'footer') || mentionsSalutation(text) || datesIn(text).length > 0) return [];
    const above = rows.slice(Math.max(start, index - SHOPPER_BLOCK_ROWS), index);
    const kind = above.some(other => isPersonal(other, 'details')) && !mentionsHelpLine(text) ? null : kindOf(text);
    const isMakers = mentionsMaker(text) || (kind !== null && mentionsMaker(above.at(-1)?.text ?? ''));
    if (kind && !isMakers) return kind === 'contact' ? contactsIn(row) : [shopRow(row, kind, false)];
    return (isMakers || mentionsNotice(text)) && !isPriced(text) && !SALE_DETAIL.test(text) ? [shopRow(row, 'notice', false)] : [];
  });
  return footer.filter(({ text }) => text.length > FEWEST_CHARACTERS).slice(0, MOST_FOOTER_ROWS);
}

/** The letterhead and the footer, from the top down. Rows that are only compared, and not kept, need no `isPersonal`. */
export const shopRowsOf = (receipt: Receipt, isPersonal: IsPersonal = () => false) => [
  ...letterheadOf(receipt, isPersonal),
  ...footerOf(receipt, isPersonal),
];

/** The runs among which a till's are looked for. Items are left out, so that one named like a tenant does not pass for its print. */
export const printedRuns = ({ layout }: Receipt, shopRows: ShopRow[]) =>
  runsOfRows([...shopRows, ...layout.rows.filter(({ text }) => !isPriced(text))]);
