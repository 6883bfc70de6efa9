import { BRAND } from '../../../domain/brand/brand';
import { paletteOf, type Scheme } from '../../../domain/brand/palette';

function variables(scheme: Scheme): string {
  const { page, surface, text, textSecondary, outline, primary, onPrimary, info, infoSoft, error } = paletteOf(BRAND.colors, scheme);
  return `--page: ${page}; --card: ${surface}; --text: ${text}; --soft: ${textSecondary}; --line: ${outline};
  --primary: ${primary}; --link: ${info}; --on-primary: ${onPrimary}; --error: ${error}; --note: ${infoSoft};`;
}

/** The app's look (LOOK.md), in the system's font so that the page is one small request. */
export const STYLE = `
:root { color-scheme: light dark; ${variables('light')} }
@media (prefers-color-scheme: dark) { :root { ${variables('dark')} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 26rem; margin: 0 auto; padding: 32px 16px; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 1.125rem; font-weight: 700; }
header img { flex: none; border-radius: 10px; }
section { padding: 24px; border-radius: 16px; background: var(--card); box-shadow: 0 1px 3px rgb(0 0 0 / 0.16); }
h1 { margin: 0 0 8px; font-size: 1.5rem; line-height: 1.25; }
p { margin: 0 0 24px; color: var(--soft); }
strong { color: var(--text); }
label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 8px 12px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--line); background: none; color: inherit; }
input[aria-invalid] { border-color: var(--error); }
input[name='code'] { font-size: 1.5rem; letter-spacing: 0.3em; text-align: center; }
button { margin-top: 16px; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button.quiet { margin-top: 8px; background: none; color: var(--link); }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.error { margin: 8px 0 0; color: var(--error); font-size: 0.875rem; }
.error::first-letter { text-transform: uppercase; }
.note { margin: 16px 0 0; padding: 12px 16px; border-radius: 8px; background: var(--note); color: var(--text); font-size: 0.875rem; }
.resent { margin-bottom: 16px; }
nav { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; margin-top: 8px; }
a { color: var(--link); }
nav a { padding: 12px 8px; font-weight: 600; text-decoration: none; }
.small { margin: 16px 0 0; font-size: 0.875rem; }
button.danger { background: var(--error); color: var(--card); }
main:has(article) { max-width: 44rem; }
article p, article ul, article ol { margin: 0 0 16px; color: var(--text); }
article ul, article ol { padding-left: 20px; }
article li { margin-bottom: 8px; }
article h2 { margin: 24px 0 8px; font-size: 1.125rem; }
.note + article { margin-top: 16px; }
`;
