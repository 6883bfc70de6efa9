import type { Brand } from './brandSchema';

/** The page carries it, so the web app's scripts are the same under every brand. */
export const BRAND = JSON.parse(document.querySelector('[data-brand]')?.getAttribute('data-brand') ?? '') as Brand;
