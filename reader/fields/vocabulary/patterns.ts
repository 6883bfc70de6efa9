// Parts of patterns that several fields share. A row's text is in capitals.

export const NO_LETTER_BEFORE = /(?<![A-Z])/;
export const NO_LETTER_AFTER = /(?![A-Z])/;
export const NO_DIGIT_BEFORE = /(?<!\d)/;

export const CURRENCY = /RP|IDR/;
/** `1.250.000` or `1,250,000`. */
export const GROUPED_THOUSANDS = /\d{1,3}(?:[.,]\d{3})+/;
export const CENTS = /[.,]\d\d/;

/** `14:05`. */
export const HOURS_AND_MINUTES = /\d\d:\d\d/;

/** A part of `www.melati.co.id`, `halo@melati.com` or `@melati`. */
export const WEB_ADDRESS = /WWW|HTTP|[A-Z][.,] ?(?:COM|CO\.ID|NET)\b|[A-Z]{4}\.ID\b|@[A-Z]{3}/;
