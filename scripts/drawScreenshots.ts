// Draws the README's picture from the built app: npm run build && npx tsx scripts/drawScreenshots.ts
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { claims } from '../locales/en/claims';
import { DEMO_MEMBER } from '../server/demo/accounts';
import { expectText, PHONE, Site, tap } from '../tests/browser/harness';
import { driverOf } from '../tests/browser/tour';

const SCALE = 1.5;
const GAP = 24;
const width = PHONE.width * SCALE;
const height = PHONE.height * SCALE;

const outline = (paint: string) => ({
  input: Buffer.from(
    `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="32" ${paint}/></svg>`
  ),
});
const framed = (screen: Buffer) =>
  sharp(screen)
    .ensureAlpha()
    .composite([{ ...outline(''), blend: 'dest-in' }, outline('fill="none" stroke="#BDBDBD" stroke-width="2"')])
    .toBuffer();

async function photograph(site: Site): Promise<Buffer[]> {
  const page = await site.open('/', { as: await site.signIn(DEMO_MEMBER.email), deviceScaleFactor: SCALE });
  const driver = driverOf(page);
  const screens: Buffer[] = [];
  for (const tab of ['Home', 'Scan', 'Points', 'Promos']) {
    await tap(page, tab, 'tab');
    if (tab === 'Scan') {
      await tap(page, claims.camera.sample);
      await expectText(page, claims.form.read);
    }
    await driver.untilLoaded();
    // Pictures fade in.
    await page.waitForTimeout(1000);
    screens.push(await framed(await page.screenshot()));
  }
  return screens;
}

async function main(): Promise<void> {
  const site = await new Site().start();
  const screens = await photograph(site).finally(() => site.stop());
  mkdirSync('docs/images', { recursive: true });
  await sharp({ create: { width: screens.length * (width + GAP) - GAP, height, channels: 4, background: 'transparent' } })
    .composite(screens.map((input, index) => ({ input, left: index * (width + GAP), top: 0 })))
    .png({ palette: true })
    .toFile('docs/images/screens.png');
}

void main();
