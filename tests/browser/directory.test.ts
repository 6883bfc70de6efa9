import type { Page } from 'playwright-core';
import type { Tenant } from '../../domain/malls/tenant';
import type { FloorPlan } from '../../domain/plan/floorPlan';
import { boundsOf, centreOf } from '../../domain/plan/geometry';
import { goOfflineAfter } from './goOffline';
import { DEMO_MALL, expectText, setUpSite, shownText, tap } from './harness';

const site = setUpSite();

const planOf = (page: Page, label: string) => page.getByRole('img', { name: label, exact: true });
const tenantNamed = async (name: string): Promise<Tenant | undefined> =>
  (await site.guest.get(`/tenants?mallId=${DEMO_MALL}`)).body.items.find((tenant: Tenant) => tenant.name === name);

async function choose(page: Page, field: RegExp, option: string): Promise<void> {
  await tap(page, field);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

test('acceptance check 10: Floor plan', async () => {
  const page = await site.open('/app/directory');
  await tap(page, 'Floor 2', 'radio');
  await tap(page, /Bakmi Lentera Merah/);
  await expectText(page, 'Bakmi tarik');
  await tap(page, 'Show on map');

  await planOf(page, 'Plan of floor 2, with Bakmi Lentera Merah highlighted').waitFor();
  expect(await page.getByRole('radio', { name: 'Floor 2' }).isChecked()).toBe(true);
  expect(await page.getByTestId('highlighted-unit').textContent()).toMatch(/Bakmi ?Lentera ?Merah/);
});

test('search ignores case and accents, and combines with the filters', async () => {
  const page = await site.open('/app/directory');
  await page.getByRole('searchbox').fill('CAFE serambi');
  await shownText(page, 'Batik Larasvati').waitFor({ state: 'hidden' });
  await expectText(page, 'Café Serambi Biru');
  await tap(page, 'Kids', 'radio');
  await tap(page, 'Show all tenants');
  await expectText(page, 'Batik Larasvati');
});

test("the badge follows the mall's clock past midnight, whatever the phone's zone", async () => {
  const page = await site.open('/app/directory', { timezoneId: 'America/New_York' });
  async function setClocks(time: string) {
    await page.clock.setFixedTime(time);
    await page.route('**', async route => {
      if (route.request().resourceType() !== 'xhr') return route.continue();
      const response = await route.fetch();
      await route.fulfill({ response, headers: { ...response.headers(), date: new Date(time).toUTCString() } });
    });
  }
  // Saturday 01:30 in Makassar.
  await setClocks('2027-01-08T17:30:00Z');
  await page.goto('/app/tenants/kedai-malam-paotere');
  await expectText(page, 'until 02:00');
  await setClocks('2027-01-08T18:00:00Z');
  await page.reload();
  await expectText(page, 'opens 11:00');
});

test('a tapped unit opens its tenant, and "I am near" leads there across floors', async () => {
  const plan: FloorPlan = (await site.guest.get(`/malls/${DEMO_MALL}/plan`)).body;
  const [x, y] = centreOf(boundsOf(plan.nodes.find(node => node.label === '2-01')!.outline!));
  const page = await site.open('/app/floor-plan');
  await tap(page, 'Floor 2', 'radio');
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();
  const box = (await planOf(page, 'Plan of floor 2').boundingBox())!;
  const scale = box.width / plan.floors[0]!.width;
  await page.mouse.click(box.x + x * scale, box.y + y * scale);
  await expectText(page, 'Enam studio');
  await tap(page, 'Show on map');

  await choose(page, /^I am near/, 'Lobi Utama');
  await planOf(page, 'Plan of floor G').getByTestId('route-line').waitFor({ state: 'attached' });
  await expectText(page, 'Take the escalator up to floor 2');
  await tap(page, 'Follow the line to Sinema Layar Kejora');
  await planOf(page, 'Plan of floor 2, with Sinema Layar Kejora highlighted').getByTestId('route-line').waitFor({ state: 'attached' });
});

test('once a mall is chosen, screens that were never opened work offline', async () => {
  const page = await site.open('/', { mallId: null });
  await tap(page, /Griya Nusa/, 'radio');
  await tap(page, 'Continue');
  await goOfflineAfter(page, 'logo-batik-larasvati', `/events?mallId=${DEMO_MALL}`);

  await tap(page, 'Directory');
  await tap(page, /Batik Larasvati/);
  await expectText(page, 'Batik tulis');
  const logo = page.locator('img[src*=batik-larasvati]').filter({ visible: true }).first();
  expect(await logo.evaluate((image: HTMLImageElement) => image.decode().then(() => image.naturalWidth))).toBeGreaterThan(0);
  await tap(page, 'Show on map');
  await planOf(page, 'Plan of floor G, with Batik Larasvati highlighted').waitFor();
});

test('staff add a tenant, and archive it without undoing a change made meanwhile', async () => {
  const staff = await site.signIn('staff@example.com');
  const page = await site.open('/app/staff/tenants', { as: staff });
  await tap(page, 'Add tenant');
  await tap(page, 'Save');
  await expectText(page, 'Fill this in.');

  await page.getByLabel('Name', { exact: true }).fill('Aneka Layangan');
  await choose(page, /^Category:/, 'Kids');
  await choose(page, /^Floor:/, 'Floor G');
  await page.getByLabel('Unit', { exact: true }).fill('G-02');
  await expectText(page, 'Kopi Lereng Senja is in G-02.');
  await tap(page, 'Choose a free unit');
  await tap(page, 'G-15', 'checkbox');
  await tap(page, 'G-08', 'checkbox');
  expect(await page.getByRole('checkbox', { name: 'G-02' }).count()).toBe(0);
  await tap(page, 'Done');
  await expectText(page, 'On the floor plan: G-08, G-15.');
  await page.getByLabel('Saturday: closes').fill('01:00');
  await tap(page, 'Sunday', 'checkbox');
  await page.getByLabel('Other names on receipts').fill('PT Aneka\n\nAneka Kite');
  await tap(page, 'Save');
  await tap(page, /Aneka Layangan/);
  const added = (await tenantNamed('Aneka Layangan'))!;
  expect(added).toMatchObject({
    unit: 'G-08, G-15',
    mapNodeId: 'griya-nusa-g-08',
    aliases: ['PT Aneka', 'Aneka Kite'],
    hours: { 0: 'closed', 6: { close: '01:00' } },
  });

  await page.getByRole('switch', { name: 'Archived' }).check();
  await staff.patch(`/staff/tenants/${added.id}`, { aliases: ['Learned'] });
  await tap(page, 'Save');
  await expectText(page, 'Someone else has just changed');
  await tap(page, 'Save');
  await page.getByRole('button', { name: /Aneka Layangan.*Archived/ }).waitFor();
  expect(await tenantNamed('Aneka Layangan')).toBeUndefined();
  expect((await staff.get('/staff/tenants')).body.items).toContainEqual(expect.objectContaining({ id: added.id, aliases: ['Learned'] }));
});
