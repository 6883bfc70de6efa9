import type { Page } from '../lines';
import { findDate, type ParsedDate } from './date';
import { type Figure, figuresOf } from './figures';
import { findNumbers } from './numbers';
import type { ParsedField } from './parsedField';
import { layOut, type Layout } from './rows';
import { type Sections, sectionsOf } from './sections';
import { withSettledTotal } from './settledTotal';
import { type ShopText, shopTextsOf } from './shop';
import { findTotal, type ParsedTotal } from './total';

/** What a page's lines say, knowing nothing of any claim or tenant. */
export interface Receipt {
  layout: Layout;
  sections: Sections;
  figures: Figure[];
  shopTexts: ShopText[];
  total: ParsedTotal | null;
  date: ParsedDate | null;
  /** Best first. */
  numbers: ParsedField<string>[];
}

export const parseReceipt = (page: Page): Receipt => parseLayout(layOut(page));

export function parseLayout(layout: Layout): Receipt {
  const figures = figuresOf(layout.rows);
  const sections = sectionsOf(layout.rows, figures);
  const date = findDate(layout.rows);
  const numbers = findNumbers(layout.rows, figures, sections, date?.value ?? null);
  return {
    layout,
    sections,
    figures,
    shopTexts: shopTextsOf(layout, sections),
    total: findTotal(withSettledTotal({ layout, sections, figures })),
    date,
    numbers,
  };
}
