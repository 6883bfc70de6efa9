import type { Tenant } from '../../domain/malls/tenant';
import type { HistoryEntry } from '../../domain/points/history';
import { TXN_TYPES } from '../../domain/points/points';
import { progressOf, promoPhase, type StaffPromo } from '../../domain/promos/promo';
import { recipeOf, RECIPES } from '../../domain/promos/recipes';
import { claimsOn } from '../../tests/api/claims';
import { setUpServer } from '../../tests/api/testServer';
import { verdictOn } from '../../tests/api/tillFixtures';
import { DEMO_MEMBER, DEMO_STAFF } from './accounts';
import { drawSampleReceipt, printedText } from './drawReceipt';
import { DEMO_MALLS } from './malls';
import { PLAIN_TILL, type TillPrint } from './receipt/demoTill';

const server = setUpServer({ isDemo: true });

test('the demo member has a Gold year with every kind of row, and the ledger is in order', async () => {
  const member = await server.clientFor(DEMO_MEMBER.id);
  expect((await member.get('/me/points')).body).toMatchObject({ tier: 'gold', expiringSoon: { points: 133 } });
  const entries: HistoryEntry[] = (await member.get('/me/history?limit=100')).body.items;
  expect(new Set(entries.map(entry => entry.type))).toEqual(new Set(TXN_TYPES));
  expect(new Set(entries.flatMap(entry => entry.mallId ?? [])).size).toBe(2);
  const vouchers = entries.filter(entry => entry.refType === 'voucher').map(entry => member.get(`/me/vouchers/${entry.refId}`));
  expect((await Promise.all(vouchers)).map(({ body }) => body.status)).toEqual(['active', 'used', 'used', 'used']);
  expect(await server.verify()).toEqual([]);
});

test("each recipe runs, the demo member has gained from two, and none adds to a new member's claim", async () => {
  const [staff, member, newcomer] = [
    await server.clientFor(DEMO_STAFF.id),
    await server.clientFor(DEMO_MEMBER.id),
    await server.addMember(),
  ];
  const running = (await staff.get('/staff/promos')).body.items.filter((promo: StaffPromo) => promoPhase(promo, server.now) === 'live');
  expect(new Set(running.map(recipeOf))).toEqual(new Set(Object.keys(RECIPES)));
  expect((await member.get('/me/history')).body.items).toContainEqual(expect.objectContaining({ title: 'Pekan sarapan poin ganda' }));
  expect(progressOf((await member.get('/promos/belanja-berhadiah')).body)?.spentIdr).toBe(926_600);
  expect((await newcomer.get('/me/prospects')).body.promos).toEqual([]);
});

test('one till is known, far down the directory, and its sample receipts are approved where a plain one is not', async () => {
  const member = await server.addMember();
  const hinted = await Promise.all(DEMO_MALLS.map(async ({ id }) => (await member.get(`/malls/${id}/till-hints`)).body.items));
  expect(hinted).toMatchObject([[{ tenantId: 'perkakas-cekatan' }], []]);
  const directory: Tenant[] = (await member.get('/tenants?mallId=griya-nusa')).body.items;
  const tenant = directory.slice(10).find(({ id }) => id === 'perkakas-cekatan')!;

  async function statusOfSample(till?: TillPrint) {
    const { photo, fields } = await drawSampleReceipt(tenant, DEMO_MALLS[0]!, server.now);
    server.read = async (_photo, claim) => verdictOn(printedText({ ...fields, till }), claim);
    return (await claimsOn(server).settled(member, { ...fields, amountIdr: fields.totalIdr }, photo)).status;
  }
  expect([await statusOfSample(), await statusOfSample(PLAIN_TILL)]).toEqual(['auto_approved', 'in_review']);
});
