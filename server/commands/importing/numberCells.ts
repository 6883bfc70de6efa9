import { Problem } from './problems';

/** `8250`, or thousands set apart by one kind of mark: `8.250`, `8,250`, `8 250`. */
const WHOLE = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*)$/;
/** `.0`, `,00` or the `,-` of a price. Three zeros are thousands. */
const EMPTY_FRACTION = /[.,](00?|0{4}|-)$/;
const EXPONENT = /^\d([.,](?<rest>\d+))?e\+?(?<power>\d+)$/i;

export const ROUNDED = 'has been rounded by Excel; format the column as text and enter the number again';

/** The digits of a whole number, or null for any other text. */
export function digitsOf(cell: string): string | null {
  const { rest = '', power } = EXPONENT.exec(cell)?.groups ?? {};
  if (power) {
    if (rest.length < Number(power)) throw new Problem(ROUNDED);
    const value = Number(cell.replace(',', '.'));
    return Number.isSafeInteger(value) ? String(value) : null;
  }
  const whole = cell.replace(EMPTY_FRACTION, '');
  return WHOLE.test(whole) ? whole.replace(/\D/g, '') : null;
}
