import type { Page } from 'playwright-core';
import type { HttpMember } from '../support/httpClient';
import { DEMO_MALL, expectText, loseTouchAfter, setUpSite, shownText, tap } from './harness';

const site = setUpSite();
let staff: HttpMember;

beforeAll(async () => {
  staff = await site.signIn('staff@example.com');
});

const VOUCHER = 'Voucher belanja Rp50.000';

const catalog = async (): Promise<{ id: string; title: string; stock: number }[]> =>
  (await site.guest.get(`/rewards?mallId=${DEMO_MALL}`)).body.items;
const rewardNamed = async (title: string) => (await catalog()).find(reward => reward.title === title);

async function memberWith(points: number): Promise<HttpMember> {
  const member = await site.newMember();
  await staff.post(`/staff/members/${member.id}/adjustments`, { points, reason: 'Welcome' });
  return member;
}

async function openTab(tab: string, as: HttpMember): Promise<Page> {
  const page = await site.open('/app/rewards', { as });
  await tap(page, tab, 'tab');
  return page;
}

test('acceptance check 6: Redeeming a voucher reward', async () => {
  const member = await memberWith(500);
  const stock = (await rewardNamed(VOUCHER))?.stock ?? 0;
  const page = await openTab('Vouchers', member);
  await tap(page, `Redeem: ${VOUCHER}`);
  await tap(page, 'Redeem for 300 points');
  await expectText(page, 'It is now in My vouchers.');
  await tap(page, 'Done');
  await expectText(page, /^200 points$/);
  await expectText(page, `${stock - 1} left`);

  await page.goto('/app/vouchers');
  await expectText(page, VOUCHER);
  expect((await member.get('/me/vouchers')).body.items).toMatchObject([{ title: VOUCHER, status: 'active' }]);

  await page.goto('/app/points');
  await expectText(page, '−300');
  await shownText(page, VOUCHER).click();
  await page.getByRole('img', { name: 'QR code of the voucher' }).waitFor();
});

test('acceptance check 7: Insufficient points', async () => {
  const page = await openTab('Vouchers', await memberWith(100));
  await expectText(page, 'You need 200 more points');
  expect(await page.getByRole('button', { name: `Redeem: ${VOUCHER}` }).isDisabled()).toBe(true);
});

test('a member at the limit, or below the tier, is told why in place of the button', async () => {
  const page = await openTab('Gifts', await memberWith(1_000));
  await tap(page, 'Redeem: Payung');
  await tap(page, 'Redeem for 450 points');
  await tap(page, 'Done');
  await expectText(page, 'You have already redeemed this');
  await expectText(page, 'Earn 1,000 more points to reach Gold');
  for (const name of ['Redeem: Payung', 'Redeem: Set cangkir']) expect(await page.getByRole('button', { name }).isDisabled()).toBe(true);
});

test('a draw entry needs a connection, and is bought once though its first reply is lost', async () => {
  const member = await memberWith(100);
  const page = await openTab('Draw entries', member);
  await tap(page, 'Redeem: Kupon undian utama');
  await expectText(page, 'An entry cannot be undone.');
  await page.context().setOffline(true);
  await expectText(page, 'needs connection');
  await page.context().setOffline(false);

  const reconnect = await loseTouchAfter(page, '**/redeem*');
  await tap(page, 'Redeem for 50 points');
  await expectText(page, 'may have gone through');
  await reconnect();
  await expectText(page, /Your redemption .* went through/);
  await tap(page, 'Redeem for 50 points');
  await expectText(page, 'Your entry number is 000001');
  await page.getByRole('dialog').getByRole('button', { name: 'My draw entries' }).click();
  await expectText(page, 'No. 000001');
  expect((await member.get('/me')).body.pointsBalance).toBe(50);
});

test('staff add a reward, restock it while one is redeemed and the answer is lost, and archive it', async () => {
  const page = await site.open('/app/staff/rewards', { as: staff });
  await tap(page, 'New reward');
  await page.getByLabel('Title').fill('Picnic mat');
  await page.getByLabel('Cost in points').fill('40');
  await page.getByLabel('Stock').fill('5');
  await tap(page, 'Save');
  await tap(page, 'Picnic mat');

  await (await memberWith(40)).post(`/rewards/${(await rewardNamed('Picnic mat'))?.id}/redeem`);
  await page.getByLabel('Stock').fill('15');
  const reconnect = await loseTouchAfter(page, '**/staff/rewards/*');
  await tap(page, 'Save');
  await expectText(page, 'may have gone through');
  await reconnect();
  await expectText(page, 'This went through.');
  await page.getByLabel('Description').fill('For two');
  await tap(page, 'Save');
  await tap(page, /Picnic mat\s*14 left.*1 per member/);
  await tap(page, 'Archive');
  await page.getByRole('dialog', { name: 'Archive this?' }).getByRole('button', { name: 'Archive' }).click();
  await expectText(page, /^Archived$/);
  expect(await rewardNamed('Picnic mat')).toBeUndefined();
});

test("moving a draw reward's end in the editor moves the draw", async () => {
  const [startsAt, endsAt] = ['2020-01-01T00:00:00Z', '2150-01-01T05:00:59Z'];
  const entry = { kind: 'draw_entry', title: 'Bicycle', mallIds: [DEMO_MALL], costPoints: 1, stock: 1, startsAt, endsAt };
  await staff.post('/staff/rewards', entry);
  const page = await site.open('/app/staff/rewards', { as: staff });
  await tap(page, 'Bicycle');
  await page.getByLabel('Ends: date').fill('2150-02-01');
  await tap(page, 'Save');
  await expectText(page, /^Saved$/);
  expect(await rewardNamed('Bicycle')).toMatchObject({ draw: { closesAt: '2150-02-01T05:00:59.000Z' } });
});
