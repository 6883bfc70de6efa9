import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS, HOUR_MS } from '../../../domain/common/time';
import { claimsOn } from '../../../tests/api/claims';
import { WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { addOffer, collect } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { grants } from '../members/tables';
import { describeStaff, grantStaff, revokeStaff } from './asOperator';

const server = setUpServer();
let manager: MemberClient;

beforeEach(async () => {
  await server.ctx.db.delete(grants);
  manager = await server.addStaff(WIB_MALL);
});

const CASHIER = { mallId: WIB_MALL, role: 'cashier', tenantId: WIB_CAFE } as const;
const hire = (fields: object) => manager.post('/staff/grants', { email: `${randomUUID()}@example.org`, mallId: WIB_MALL, ...fields });
const team = async (): Promise<{ id: string; memberId: string }[]> => (await manager.get('/staff/grants')).body.items;

test('a manager hires, changes and revokes, and each takes effect on the next request', async () => {
  const { id, memberId } = (await hire({ email: undefined, phone: '0812 5550 0011', role: 'desk' })).body;
  const hired = await server.clientFor(memberId);
  const statuses = () => Promise.all(['/staff/receipts', '/staff/promos'].map(async path => (await hired.get(path)).status));
  expect((await hired.get('/me')).body).toMatchObject({ role: 'staff', staffMallIds: [WIB_MALL], phone: '+6281255500011' });
  expect(await statuses()).toEqual([200, 403]);

  await manager.patch(`/staff/grants/${id}`, { role: 'marketing' });
  expect(await statuses()).toEqual([403, 200]);

  await manager.send('DELETE', `/staff/grants/${id}`);
  expect(await statuses()).toEqual([403, 403]);
  expect((await hired.get('/me')).body).toMatchObject({ role: 'member', staffMallIds: [] });
  expect((await manager.patch(`/staff/grants/${id}`, { role: 'desk' })).status).toBe(404);
});

test('hiring an address again replaces its role, unless it was meant to be new', async () => {
  await hire({ ...CASHIER, email: 'twice@example.org' });
  await hire({ email: 'Twice@Example.org', role: 'auditor', tenantId: WIB_CAFE });
  expect((await hire({ email: 'twice@example.org', role: 'desk', onlyIfNew: true })).body.code).toBe('already_staff');
  expect((await team()).filter(({ memberId }) => memberId !== manager.id)).toMatchObject([{ role: 'auditor', tenantId: null }]);
});

test.each([undefined, WITA_SHOP])('a cashier with the tenant %s is refused', async tenantId => {
  expect((await hire({ role: 'cashier', tenantId })).body).toMatchObject({ code: 'invalid_request', field: 'tenantId' });
});

test("a mall's last manager stays, also when two remove each other at once", async () => {
  const [own] = await team();
  expect((await manager.send('DELETE', `/staff/grants/${own!.id}`)).body.code).toBe('last_manager');
  expect((await manager.patch(`/staff/grants/${own!.id}`, { role: 'desk' })).body.code).toBe('last_manager');

  const second = (await hire({ role: 'manager' })).body;
  const rival = await server.clientFor(second.memberId);
  await Promise.all([manager.send('DELETE', `/staff/grants/${second.id}`), rival.send('DELETE', `/staff/grants/${own!.id}`)]);
  expect(await server.ctx.db.$count(grants)).toBe(1);
});

test('a suspension pauses a role and what its holder has asked for, and takes a manager of all their malls', async () => {
  const [desk, deskOfBoth] = [{ mallId: WIB_MALL, role: 'desk' } as const, { mallId: WITA_MALL, role: 'desk' } as const];
  const [hired, shared, member] = [await server.addStaffWith(desk), await server.addStaffWith(desk, deskOfBoth), await server.addMember()];
  const suspend = (by: MemberClient, { id }: MemberClient) => by.post(`/staff/members/${id}/suspend`, { reason: 'Under inquiry' });
  const standing = async () => [(await hired.get('/staff/receipts')).status, (await manager.get('/staff/confirmations')).body.items.length];
  await hired.post(`/staff/members/${member.id}/adjustments`, { points: 9_000, reason: 'Prize' });
  expect([(await suspend(hired, manager)).body.code, (await suspend(manager, shared)).body.code]).toEqual(['is_staff', 'is_staff']);

  await suspend(manager, hired);
  expect(await standing()).toEqual([403, 0]);
  expect(await team()).toContainEqual(expect.objectContaining({ memberId: hired.id, isSuspended: true }));
  await manager.post(`/staff/members/${hired.id}/reinstate`);
  expect(await standing()).toEqual([200, 1]);
});

test("a cashier checks and uses vouchers at their own tenant alone, and sees only that tenant's uses", async () => {
  const [cashier, member] = [await server.addStaffWith(CASHIER), await server.addMember()];
  const newCode = async (): Promise<string> => (await collect(member, await addOffer(manager))).body.code;
  const code = await newCode();
  await manager.post('/staff/vouchers/redeem', { code: await newCode(), tenantId: WIB_SHOP });
  const scan = async (action: string, tenantId: string) => (await cashier.post(`/staff/vouchers/${action}`, { code, tenantId })).body;

  expect([(await scan('check', WIB_SHOP)).code, (await scan('redeem', WIB_SHOP)).code]).toEqual(['other_tenant', 'other_tenant']);
  expect([(await scan('check', WIB_CAFE)).status, (await scan('redeem', WIB_CAFE)).status]).toEqual(['active', 'used']);
  expect((await scan('check', WIB_CAFE)).code).toBe('already_used');
  const { items } = (await cashier.get(`/staff/vouchers/uses?tenantId=${WIB_CAFE}`)).body;
  expect(items).toEqual([{ id: expect.any(String), title: expect.any(String), code, valueIdr: null, usedAt: server.now.toISOString() }]);
  expect((await cashier.get(`/staff/vouchers/uses?tenantId=${WIB_SHOP}`)).status).toBe(403);
});

test("a cashier's own claim at their tenant goes to review, also from an alias", async () => {
  const [cashier, alias] = await server.addPerson(2);
  await hire({ ...CASHIER, email: (await cashier!.get('/me')).body.email });
  const statusOf = async (by: MemberClient, tenantId: string) => (await claimsOn(server).settled(by, { tenantId })).status;
  expect([await statusOf(cashier!, WIB_CAFE), await statusOf(alias!, WIB_CAFE)]).toEqual(['in_review', 'in_review']);
  expect(await statusOf(cashier!, WIB_SHOP)).toBe('auto_approved');
});

describe('a session', () => {
  async function statusAfter(ms: number, staff: MemberClient, headers?: Record<string, string>) {
    server.now = addMs(server.now, ms);
    return (await staff.get('/me', headers)).status;
  }

  test('lapses after 12 hours unused for staff, and after 30 days for one who is only a cashier', async () => {
    const cashier = await server.addStaffWith(CASHIER);
    const both = await server.addStaffWith(CASHIER, { mallId: WITA_MALL, role: 'auditor' });
    expect([await statusAfter(11 * HOUR_MS, manager), await statusAfter(11 * HOUR_MS, manager), await statusAfter(0, both)]).toEqual([
      200, 200, 401,
    ]);
    expect([await statusAfter(13 * HOUR_MS, manager), await statusAfter(28 * DAY_MS, cashier)]).toEqual([401, 200]);
    expect(await statusAfter(31 * DAY_MS, cashier)).toBe(401);
  });

  test('that has lapsed stays so once its role is revoked', async () => {
    const { id, memberId } = (await hire({ role: 'desk' })).body;
    const hired = await server.clientFor(memberId);
    await statusAfter(7 * HOUR_MS, manager);
    await statusAfter(7 * HOUR_MS, manager);
    expect([(await manager.send('DELETE', `/staff/grants/${id}`)).status, await statusAfter(0, hired)]).toEqual([200, 401]);
  });

  test("is not kept alive by the app's own polling", async () => {
    const poll = () => statusAfter(7 * HOUR_MS, manager, { unattended: '1' });
    expect([await poll(), await poll()]).toEqual([200, 401]);
  });
});

test("the operator grants roles, lists them and revokes by mall, a mall's last manager too", async () => {
  const { ctx } = server;
  const address = 'office@example.org';
  await grantStaff(ctx, address, [WITA_MALL]);
  expect(await grantStaff(ctx, address, [WIB_MALL], CASHIER)).toBe(`${address} is staff of east (manager), west (cashier at west-cafe).`);
  await expect(grantStaff(ctx, address, [WIB_MALL], { role: 'manager', tenantId: WIB_CAFE })).rejects.toThrow('--role cashier');
  expect(await describeStaff(ctx)).toContain(`${address}\twest\tcashier at west-cafe`);
  expect(await revokeStaff(ctx, address, [WITA_MALL])).toBe(`${address} is staff of west (cashier at west-cafe).`);
  expect(await revokeStaff(ctx, address)).toBe(`${address} is no longer staff.`);
});
