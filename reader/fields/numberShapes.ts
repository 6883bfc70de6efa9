import { anyOf, everywhere, regex } from './regex';
import { CENTS, CURRENCY, GROUPED_THOUSANDS, HOURS_AND_MINUTES, NO_DIGIT_BEFORE } from './vocabulary/patterns';

const CODE_PART = /[A-Z0-9]+/;
const PUNCTUATION = /[/._-]+/;
/** A time has fewer digits on both sides. */
const COLON_IN_CODE = /(?<=\d{5}):(?=\d{3})/;
const SPACE_THEN_PUNCTUATION = / [/-]/;
const PUNCTUATION_THEN_SPACE = /[/-] (?=\w*\d)/;
/** In a code that has dots, the next may have gained a space or be read as a comma. A date or a time is no part of it. */
const SPOILT_DOT = /(?<=\w\.\w+)(?: ?[.,] ?)(?=\d)(?!\d\d?[:/-]\d)/;
const COMMA_BEFORE_DOTS = /,(?=\w+\.\w)/;
const JOINT = anyOf(SPOILT_DOT, COMMA_BEFORE_DOTS, PUNCTUATION, COLON_IN_CODE, SPACE_THEN_PUNCTUATION, PUNCTUATION_THEN_SPACE);
/** Letters and digits with the punctuation between them, which may have gained a space on one side. */
export const CODE = everywhere(regex`${CODE_PART}(?:${JOINT}${CODE_PART})*`);

/** The `AB ` of `AB 1234`. */
const SPACED_PREFIX = /[A-Z]{1,3} (?=\d{4})|[A-Z] (?=\d{3})/;
export const LEADING_CODE = regex`^${SPACED_PREFIX}?${CODE}`;

const END_OF_TIME = /:\d\d/;
const SOFTWARE_VERSION = /[^/]{4,8}/;
const STORE_CODE = /\w{3,5}[ -]|\w{4}/;
const CASHIER_AND_TILL_AFTER_MISREAD_SLASH = /7[A-Z ]+\/\w\w$/;
const STAMP_START = /(?<![\w:./])/;
/** Either may be faded or blank. */
const CASHIER_AND_TILL = / ?\/(?:[A-Z .]+\/ ?\w\w?|(?:[A-Z .]+\/? ?\d{0,3}|\/ ?\d\d)?)$/;
/** `3.0.12` with the space after it lost. */
const AFTER_GLUED_VERSION = /(?<=\d\.\d\.\d\d)/;
/** Minimarkets end the date's row with number/cashier/till, some after the software's version and the store's code. A slash may read as 7. */
export const STAMPS = [
  regex`${END_OF_TIME}\/${SOFTWARE_VERSION}\/${STORE_CODE}(\d[\dILO]{2,7}(?=\/[A-Z])|\d{3,8}?)(?=${CASHIER_AND_TILL_AFTER_MISREAD_SLASH}|\D|$)`,
  regex`${anyOf(STAMP_START, AFTER_GLUED_VERSION)}(\d[\dILO]{2,7})(?=${CASHIER_AND_TILL})`,
];

// These three are for a text whose dates and times are barred out.

const MIXED_CODE = /(?=(?:[A-Z]*\d){2})[A-Z\d]{4,}/;
const AFTER_SLASHED_BAR = /(?<=\| ?\/ ?(?:[A-Z]+\/)?)/;
const BEFORE_SLASHED_BAR = /(?= ?\/ ?\|)/;
/** Captures the code in `date/time/code`, `date/code/time` or `code/date/time`. */
export const SLASHED_CODE = regex`(${AFTER_SLASHED_BAR}${MIXED_CODE}(?![\w.-])|(?<!\S)${MIXED_CODE}${BEFORE_SLASHED_BAR})`;

export const NOTHING_OR_NEXT_FIELD = /^$|^ \||^ [A-Z]+ ?:/;

/** The ` 0042 17` of `1010 0042 17`. */
export const FURTHER_GROUPS = /^(?: (?:[/-] )?[A-Z]{0,2}\d[\w/-]*(?![\w:#]))+/;

export const LETTER_CODE = /^[A-Z][A-Z01]{3,15}$/;

const AFTER_NO = /NO\W*\d/;
const AFTER_HASH = /#\W*\d/;
const FIVE_DIGITS = /\d{5}/;
export const HINT_OF_NUMBER = anyOf(AFTER_NO, AFTER_HASH, FIVE_DIGITS, regex`${HOURS_AND_MINUTES}\/`);

// The rest look like a receipt number, and are something else.

const COUNTRY_CODE_OR_ZERO = /62|0/;
export const PHONE = regex`(?:^|[A-Z])${COUNTRY_CODE_OR_ZERO}[2-9]\d{7,11}$`;
const BRACKETED_AREA_CODE = /\(\+?\d+\)/;
const AREA_CODE = /(?<!\S)(?:0|\+?62 ?)\d{1,3}/;
export const ENDS_IN_DIALLING_CODE = regex`${anyOf(BRACKETED_AREA_CODE, /\+/, AREA_CODE)} ?$`;

const DOT = /[.,]/;
/** A tax number, which opens as `01.234.567.8`. */
export const NPWP = regex`${NO_DIGIT_BEFORE}\d\d${DOT}\d{3}${DOT}\d{3}${DOT}?\d`;
const NPWP_LABEL = /^NP[WF]/;
const NPWP_ENDING = /\d[-.]\d{3}\.?000$/;
const NPWP_WITHOUT_DOTS = /^0\d{11,12}000$/;
const INDONESIAN_BARCODE = /^899\d{10}$/;
/** A code that many sales print. */
export const SHARED_CODE = anyOf(NPWP_LABEL, NPWP_ENDING, NPWP_WITHOUT_DOTS, INDONESIAN_BARCODE);

const LONG_WORD = /[A-Z]{6}/;
const VERSION = /^V\.?\d|^\d\.\d+\.\d/;
export const WORD_OR_VERSION = anyOf(LONG_WORD, VERSION);
export const MISREAD_WORD = /^[A-Z]{4,}[01]$/;

export const AMOUNT = regex`^${CURRENCY}?\.?${GROUPED_THOUSANDS}${CENTS}?(?:[A-Z]|$)`;
