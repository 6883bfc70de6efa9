import type { Page } from 'playwright-core';
import { en } from '../../locales/en';
import { id } from '../../locales/id';
import { watchForCode } from '../support/httpClient';
import { flawsOf } from './flaws';
import { expectText, setUpSite, tap, type Visit } from './harness';
import { driverOf, planTours, type Tour } from './tour';

const site = setUpSite();
let tours: Tour[];
beforeAll(async () => {
  tours = await planTours(site);
});

const LOOKS = [
  ['in English, light', { language: 'en', themeMode: 'light' }, en],
  ['in Indonesian, dark, at 320 points', { language: 'id', themeMode: 'dark', viewport: { width: 320, height: 640 } }, id],
] satisfies [string, Visit, unknown][];

describe.each(LOOKS)('%s', (_name, look, texts) => {
  let flaws: string[];
  const inspect = async (page: Page, name: string) => flaws.push(...(await flawsOf(page)).map(flaw => `${name}: ${flaw}`));
  beforeEach(() => {
    flaws = [];
  });

  test('every screen is accessible, translated and fits', async () => {
    await Promise.all(
      tours.map(async ({ role, as, stops }) => {
        const page = await site.open('/', { ...look, as });
        const driver = driverOf(page);
        await driver.untilLoaded();
        for (const { name, url } of stops) {
          await driver.follow(url);
          expect(new URL(page.url()).pathname).toBe(url.split('?')[0]);
          await inspect(page, `${name} as ${role}`);
        }
      })
    );
    expect(flaws).toEqual([]);
  });

  test('so are the claim form and its result', async () => {
    const page = await site.open('/app/scan', { ...look, as: await site.newMember() });
    await tap(page, texts.claims.camera.sample);
    await expectText(page, texts.claims.form.read);
    await inspect(page, 'Claim form');
    await tap(page, texts.claims.form.submit);
    await expectText(page, texts.claims.result.details);
    await inspect(page, 'Claim result');
    expect(flaws).toEqual([]);
  });

  test('so is the way in: mall picker, sign-in page and first profile', async () => {
    const page = await site.open('/', { ...look, mallId: null });
    await page.getByText('Griya Nusa').first().waitFor();
    await inspect(page, 'Mall picker');
    await page.getByText('Griya Nusa').first().click();
    await tap(page, texts.common.continue);
    await tap(page, texts.common.signIn);
    const address = `newcomer.${look.language}@example.org`;
    for (const [field, value] of Object.entries({ address: async () => address, code: watchForCode(site.server, address) })) {
      await page.locator(`input[name=${field}]`).fill(await value());
      await inspect(page, `Sign-in page, ${field}`);
      await page.keyboard.press('Enter');
    }
    await page.getByRole('checkbox').first().waitFor();
    await inspect(page, 'First profile');
    expect(flaws).toEqual([]);
  });
});

test('the check notices a raw key, a missing name and an overflow', async () => {
  const page = await site.open('/');
  await driverOf(page).untilLoaded();
  await page.evaluate(() => document.body.insertAdjacentHTML('beforeend', '<p style="width: 900px">promos.nothing</p><button></button>'));
  expect(await flawsOf(page)).toEqual(['shows "promos.nothing"', 'overflows: promos.nothing', expect.stringMatching(/^button-name/)]);
});
