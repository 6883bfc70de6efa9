/** Dots between thousands, as Indonesians write them in either language. */
export const groupDigits = (value: number) => String(value).replace(/\B(?=(\d{3})+$)/g, '.');

export const formatRupiah = (amountIdr: number) => `Rp${groupDigits(amountIdr)}`;

/** Whole rupiah from an amount as people type it (`235.000`, `Rp 235.000,00`, `235,000.00`, `Rp235.000,-`), or null. */
export function parseRupiah(typed: string): number | null {
  const figure = typed
    .trim()
    .replace(/^(rp|idr)\.?\s*/i, '')
    .replace(/[.,](-+|\d{1,2})$/, '');
  return /^(\d+|\d{1,3}([.,\s]\s?\d{3})+)$/.test(figure) ? Number(figure.replace(/\D/g, '')) : null;
}
