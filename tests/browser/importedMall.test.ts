import { packagePath } from '../../server/platform/paths';
import { runProgram, scratchFolder } from '../support/program';
import { serveToGuests } from '../support/serveToGuests';
import { goOfflineAfter } from './goOffline';
import { expectText, Site, tap } from './harness';

const site = new Site();
const data = scratchFolder();
const mallId = 'taman-kenanga';

beforeAll(async () => {
  const load = (kind: string, file: string, ...options: string[]) =>
    runProgram(['import', kind, packagePath('docs/examples', file), '--data', data.path, ...options]);
  expect(await load('mall', 'mall.json')).toMatchObject({ status: 0 });
  expect(await load('tenants', 'tenants.csv', '--mall', mallId)).toMatchObject({ status: 0, stdout: expect.stringContaining('4 added') });
  site.server = await serveToGuests(data.path);
}, 180_000);

afterAll(async () => {
  await site.stop();
  data.remove();
});

test("an imported mall's plan and drawing are kept for offline use", async () => {
  const page = await site.open('/', { mallId });
  await goOfflineAfter(page, '/drawing?floor=1');

  await tap(page, 'Directory');
  await tap(page, /Mebel Kayu Manis/);
  await tap(page, 'Show on map');
  await page.getByRole('img', { name: 'Plan of floor 1' }).getByText('Taman', { exact: true }).waitFor();
  await tap(page, /^I am near/);
  await tap(page, 'Pintu Utama', 'radio');
  await expectText(page, 'Take the lift up to floor 1');
  expect(await site.closePages()).toEqual([]);
}, 120_000);
