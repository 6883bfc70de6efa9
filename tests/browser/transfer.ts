import type { HttpMember } from '../support/httpClient';
import { expectText, type Site } from './harness';
import { driverOf } from './tour';

/** All that a browser with an empty cache receives until Home is whole: code, fonts, data and pictures, with their headers. */
export async function firstLoadOf(site: Site, as?: HttpMember): Promise<{ path: string; bytes: number }[]> {
  const page = await site.open('/health', { as });
  // The app fetches ahead for offline use a moment after Home shows. On a busy machine that moment would fall inside the count.
  await page.addInitScript('const soon = setTimeout; window.setTimeout = (work, ms, ...rest) => (ms > 500 ? 0 : soon(work, ms, ...rest));');
  const driver = driverOf(page);
  const files: Promise<{ path: string; bytes: number }>[] = [];
  page.on('requestfinished', request => {
    const path = new URL(request.url()).pathname;
    files.push(request.sizes().then(sizes => ({ path, bytes: sizes.responseHeadersSize + sizes.responseBodySize })));
  });
  await page.goto('/');
  await expectText(page, 'Scan receipt');
  await driver.untilLoaded();
  return Promise.all(files);
}
