import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { en } from '../../locales/en';
import { id } from '../../locales/id';

const RAW_TEXT = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+[\\w.]*|\\{\\{|\\b(undefined|NaN)\\b|\\[object `, 'g');
const FAILURES = [en, id].flatMap(({ common }) => [common.crash.title, common.loadFailed]);

async function accessFlaws(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"], preload: false })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id: rule, nodes }) => `${rule}: ${nodes[0]!.failureSummary} at ${nodes[0]!.html.slice(0, 200)}`);
}

async function textFlaws(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].map(
      element => element.ariaLabel ?? element.getAttribute('placeholder')
    );
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
  const raw = text.replace(/\S+@\S+/g, '').match(RAW_TEXT) ?? [];
  return [...raw, ...FAILURES.filter(failure => text.includes(failure))].map(words => `shows "${words}"`);
}

/** Text and controls that run off the side, other than in a row that is meant to scroll. */
const overflowFlaws = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto], [role=button], button, input, textarea, h1, p')]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        if (!element.checkVisibility() || element.closest('[aria-hidden=true]') || (left > -1 && right < innerWidth + 1)) return false;
        for (let outer = element.parentElement; outer; outer = outer.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(outer);
          if (overflowX === 'auto' && overflowY === 'hidden') return false;
        }
        return true;
      })
      .map(element => `overflows: ${element.ariaLabel ?? element.innerText}`)
  );

/** An icon that the web app's font lacks is drawn as a question mark. */
const iconFlaws = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[style*="font-family: material"]')]
      .filter(icon => icon.textContent === '?')
      .map(icon => `lacks an icon beside: ${icon.parentElement!.innerText}`)
  );

/** What is wrong with the screen as it stands, in words. */
export async function flawsOf(page: Page): Promise<string[]> {
  return [...(await textFlaws(page)), ...(await iconFlaws(page)), ...(await overflowFlaws(page)), ...(await accessFlaws(page))];
}
