import { DEMO_MEMBER } from '../../server/demo/accounts';
import { setUpSite } from './harness';
import { firstLoadOf } from './transfer';

const site = setUpSite();

test.each(['guest', 'member'])("a %s's first load is under 1 MB gzipped, and fetches no reading model", async role => {
  const files = await firstLoadOf(site, role === 'member' ? await site.signIn(DEMO_MEMBER.email) : undefined);
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(files.filter(({ path }) => /^\/(models|reading)\//.test(path))).toEqual([]);
  expect(files.filter(({ path }) => path.endsWith('.js')).length).toBeGreaterThan(0);
  expect(total).toBeLessThan(1_000_000);
});
