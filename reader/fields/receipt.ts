import type { Page } from '../lines';
import { findDate, type FoundDate } from './date';
import { figuresOf, type Figure } from './figures';
import type { Found } from './found';
import { findNumbers } from './numbers';
import { layOut, type Layout } from './rows';
import { sectionsOf, type Sections } from './sections';
import { shopTextsOf, type ShopText } from './shop';
import { findTotal, type FoundTotal } from './total';

/** What a page's lines say, knowing nothing of any claim or tenant. */
export interface Receipt {
  layout: Layout;
  sections: Sections;
  figures: Figure[];
  shopTexts: ShopText[];
  total: FoundTotal | null;
  date: FoundDate | null;
  /** Best first. */
  numbers: Found<string>[];
}

export function parseReceipt(page: Page): Receipt {
  const layout = layOut(page);
  const figures = figuresOf(layout.rows);
  const sections = sectionsOf(layout.rows, figures);
  const date = findDate(layout.rows);
  const numbers = findNumbers(layout.rows, figures, sections, date?.value ?? null);
  return { layout, sections, figures, shopTexts: shopTextsOf(layout, sections), total: findTotal(figures), date, numbers };
}
