import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { PUBLIC_PAGES } from '../../domain/api/policies';
import { BRAND } from '../../domain/brand/brand';
import { filesUnder } from '../../scripts/filesUnder';
import { packagePath } from '../../server/platform/paths';
import { Gateways } from '../support/Gateways';
import { LOGO_RGB, OTHER_BRAND, RebrandedProject } from '../support/otherBrand';
import { expectText, Site } from './harness';

jest.setTimeout(180_000);

const { name, appId } = OTHER_BRAND;
const OURS = [BRAND.name, BRAND.linkScheme, BRAND.company, BRAND.support.email].map(word => word.toLowerCase());
const APP_FOLDERS = ['components', 'contexts', 'domain', 'hooks', 'locales', 'navigation', 'repositories', 'screens', 'services', 'utils'];

const project = new RebrandedProject();
const gateways = new Gateways();
const site = new Site();
const readingScripts = () => filesUnder(packagePath('dist/reading')).filter(file => file.endsWith('.js'));
const runScript = (script: string) => project.runNode(['--import', 'tsx', `scripts/${script}.ts`]);

// All that `npm run build` does after a change of brand. Metro's output is no part of that, and is searched below like the rest.
beforeAll(async () => {
  await project.fill({
    copied: ['brand/pages', 'server', 'domain', 'reader', 'locales', 'scripts', 'services/offline', 'dist/web'],
    linked: ['dist/models', 'dist/reading'],
  });
  const webBuilt = runScript('buildBrand').then(() => runScript('buildOffline'));
  await Promise.all([webBuilt, project.runNode(['scripts/launch.mjs', 'build', 'server'])]);
  const settings = { ...(await gateways.start()), MAIL_FROM: 'no-reply@example.org' };
  await site.start(['serve', '--data', project.pathOf('data')], project.pathOf('dist/cli.cjs'), settings);
});

afterAll(async () => {
  await site.stop();
  gateways.mailServer.close();
  gateways.smsGateway.close();
  project.remove();
});

test("no file of the web app or the server, and no source of the phone's, holds anything of our brand", () => {
  const built = [
    ...['dist/web', 'brand/pages'].flatMap(folder => filesUnder(project.pathOf(folder))),
    ...readingScripts(),
    project.pathOf('dist/cli.cjs'),
  ];
  const sources = APP_FOLDERS.flatMap(folder => filesUnder(packagePath(folder))).filter(file => !file.includes('.test.'));
  expect(built.filter(file => file.endsWith('.js')).length).toBeGreaterThan(20);
  const found = [...built, ...sources].flatMap(file => {
    const content = (file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file)).toString('latin1').toLowerCase();
    return OURS.filter(word => content.includes(word)).map(word => `${file}: ${word}`);
  });
  expect(found).toEqual([]);
});

test("the app and the server's pages have its name, colours and logo", async () => {
  const page = await site.open('/', { mallId: null, language: 'id' });
  await expectText(page, `Selamat datang di ${name}`);
  expect(await page.title()).toContain(name);
  await page.locator('img[src$="/icon-192.png"]').waitFor();
  const colorsShown = () =>
    page.evaluate(() => [...document.querySelectorAll('body *')].map(part => getComputedStyle(part).backgroundColor));
  expect(await colorsShown()).toContain('rgb(179, 18, 79)');

  await page.goto(`/auth/authorize?redirect_uri=kenanga://signed-in&code_challenge=${'c'.repeat(43)}&code_challenge_method=S256`);
  expect(await page.locator('header').innerText()).toBe(name);
  expect(await colorsShown()).toContain('rgb(179, 18, 79)');
  for (const path of PUBLIC_PAGES) {
    await page.goto(`/${path}`);
    const text = await page.locator('article').innerText();
    for (const shown of [name, OTHER_BRAND.company, OTHER_BRAND.support.email]) expect(text).toContain(shown);
  }
  expect(await site.closePages()).toEqual([]);

  const manifest = (await site.guest.get('/manifest.webmanifest')).body;
  expect(manifest).toMatchObject({ name, short_name: name });
  for (const { src, sizes } of manifest.icons) {
    const { data, info } = await sharp((await site.guest.get(src)).body)
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([`${info.width}x${info.height}`, ...data.subarray(0, 3)]).toEqual([sizes, ...LOGO_RGB]);
  }
});

test.each(['en', 'id'])('mail and text messages in %s come in its name', async language => {
  for (const contact of [{ email: 'ani@example.org' }, { phone: '081234567890' }]) {
    await site.guest.post('/auth/otp/request', contact, { 'accept-language': language });
  }
  expect(gateways.texts.pop()?.message).toContain(name);
  const mail = gateways.mails.pop();
  expect(mail).toContain(`From: ${JSON.stringify(name)} <no-reply@example.org>`);
  expect(mail).toMatch(/^Subject: .*Kenanga/m);
  expect(mail).toMatch(/^\d{6} .*Kenanga/m);
});

test("the server vouches for its store builds, so that a poster's link opens them", async () => {
  expect((await site.guest.get('/.well-known/apple-app-site-association')).body).toEqual({
    applinks: { details: [{ appIDs: [`ABCDE12345.${appId}`], components: [{ '/': '/app/*' }] }] },
  });
  expect((await site.guest.get('/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: OTHER_BRAND.androidCertificates },
    },
  ]);
});

test('a brand whose text would be hard to read stops the build', async () => {
  const { light, dark } = OTHER_BRAND.colors;
  project.setBrand({ ...OTHER_BRAND, colors: { dark, light: { ...light, link: '#FFD600' } } });
  await expect(project.runNode(['scripts/launch.mjs', 'build', 'server'])).rejects.toThrow('colors.light.link has a contrast of');
});
