import { eq } from 'drizzle-orm';
import { addMs, DAY_MS, MINUTE_MS } from '../../../domain/common/time';
import { formatCode } from '../../../domain/vouchers/voucher';
import { WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { notificationsSent } from '../../../tests/api/notificationsSent';
import { addOffer, addTemplate, collect, TEMPLATE } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { notifications } from '../notifications/tables';
import { vouchersFeature } from './feature';
import { issuePickUpVoucher } from './issue';
import { remindJob } from './reminders';
import { voucherTemplates } from './tables';
import { countActiveVouchers } from './wallet';

const server = setUpServer();
let staff: MemberClient;
let member: MemberClient;

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL);
  member = await server.addMember();
});

const voucherOf = async (holder: MemberClient, template: object = {}) => (await collect(holder, await addOffer(staff, template))).body;
const redeem = (code: string, tenantId = WIB_CAFE, till = staff, headers = {}) =>
  till.post('/staff/vouchers/redeem', { code, tenantId }, headers);
const wallet = async (query = '') => (await member.get(`/me/vouchers${query}`)).body;

describe('templates', () => {
  it("take their creator's malls, and no others", async () => {
    const template = await addTemplate(staff);
    expect(template).toMatchObject({ ...TEMPLATE, mallIds: [WIB_MALL], issued: 0 });
    const other = await server.addStaff(WITA_MALL);
    expect((await other.post('/staff/voucher-templates', { ...TEMPLATE, mallIds: [WIB_MALL] })).status).toBe(403);
    expect((await other.patch(`/staff/voucher-templates/${template.id}`, { mallIds: [WITA_MALL] })).status).toBe(403);
    expect((await other.get('/staff/voucher-templates')).body.items).toEqual([]);
  });

  it('change without touching issued vouchers, and never to fewer than were issued', async () => {
    const promo = await addOffer(staff, { perMemberLimit: 2 });
    await Promise.all([collect(member, promo), collect(member, promo)]);
    const path = `/staff/voucher-templates/${promo.voucherTemplateId}`;
    expect((await staff.patch(path, { totalLimit: 1 })).status).toBe(409);
    expect((await staff.patch(path, { title: 'Free tea', terms: '', totalLimit: 2 })).body).toMatchObject({ title: 'Free tea', issued: 2 });
    expect((await wallet()).items[0]).toMatchObject({ title: TEMPLATE.title, terms: TEMPLATE.terms });
  });

  it('are verified against their vouchers', async () => {
    const { templateId } = await voucherOf(member);
    expect(await vouchersFeature.verify!(server.ctx)).toEqual([]);
    await server.ctx.db.update(voucherTemplates).set({ issued: 2 }).where(eq(voucherTemplates.id, templateId));
    expect(await vouchersFeature.verify!(server.ctx)).toEqual([expect.stringContaining(templateId)]);
  });
});

describe('the wallet', () => {
  it('lists active vouchers first, expires them without a job, and is private', async () => {
    const [short, used, long] = [await voucherOf(member, { validDays: 1 }), await voucherOf(member), await voucherOf(member)];
    await redeem(used.code);
    await server.travelTo(addMs(new Date(short.validUntil), 1));
    const first = await wallet('?limit=2');
    expect([...first.items, ...(await wallet(`?cursor=${first.nextCursor}`)).items]).toMatchObject([
      { id: long.id, status: 'active' },
      { id: short.id, status: 'expired' },
      { id: used.id, status: 'used', usedAtTenantName: 'Kedai Barat' },
    ]);
    expect((await wallet('?status=expired')).items).toMatchObject([{ id: short.id }]);
    expect(await countActiveVouchers(server.ctx.db, server.ctx, member.id)).toBe(1);
    expect((await staff.get(`/me/vouchers/${long.id}`)).status).toBe(404);
  });

  it('of an erased member holds nothing that can be used', async () => {
    const { code } = await voucherOf(member);
    await server.travelDays(1);
    await vouchersFeature.erase!(server.ctx.db, member.id);
    expect((await redeem(code)).body.code).toBe('expired');
  });
});

describe('redeeming', () => {
  it.each([
    ['in groups', formatCode],
    ['in lower case with spaces', (code: string) => ` ${formatCode(code).replaceAll('-', ' ').toLowerCase()} `],
  ])('takes a code typed %s', async (_name, typed) => {
    const { id, code } = await voucherOf(member);
    expect((await redeem(typed(code))).body).toMatchObject({ id, status: 'used', usedAt: START.toISOString(), usedAtTenantId: WIB_CAFE });
  });

  it('lets one of two tills succeed, and tells the other where and when', async () => {
    const { code } = await voucherOf(member);
    const answers = await Promise.all([redeem(code, WIB_CAFE), redeem(code, WIB_SHOP, await server.addStaff(WIB_MALL))]);
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.body).toMatchObject({
      reason: `already used at ${won.body.usedAtTenantName} on 06/01/2027 12:00 WIB`,
      usedAt: won.body.usedAt,
      usedAtTenantId: won.body.usedAtTenantId,
    });
  });

  it('repeats the success when its reply was lost', async () => {
    const { code } = await voucherOf(member);
    const scan = () => redeem(code, WIB_CAFE, staff, { 'idempotency-key': 'scan' });
    expect([(await scan()).status, (await scan()).status]).toEqual([200, 200]);
  });

  it("refuses an unknown code, one's own, another mall's and an expired one, and uses none", async () => {
    const { code } = await voucherOf(member);
    const elsewhere = await server.addStaff(WITA_MALL);
    expect(await redeem('https://example.com/menu')).toMatchObject({ status: 404, body: { code: 'unknown_code' } });
    expect(await redeem((await voucherOf(staff)).code)).toMatchObject({ status: 403, body: { code: 'own_voucher' } });
    expect(await redeem(code, WITA_SHOP, elsewhere)).toMatchObject({ status: 409, body: { reason: 'not for this mall' } });
    expect((await redeem(code, WIB_CAFE, elsewhere)).status).toBe(403);
    expect((await redeem(code, 'none')).status).toBe(422);
    await server.travelDays(8);
    expect(await redeem(code)).toMatchObject({ status: 409, body: { code: 'expired' } });
    expect((await wallet()).items).toMatchObject([{ usedAt: null }]);
  });

  it("takes a gift's pick-up voucher", async () => {
    const gift = { memberId: member.id, title: 'Umbrella', terms: '', mallIds: [WIB_MALL], validDays: 30 };
    const { code } = await issuePickUpVoucher(server.ctx.db, server.ctx, gift);
    expect((await redeem(code)).body).toMatchObject({ title: 'Umbrella', templateId: null, status: 'used' });
  });
});

describe('reminders', () => {
  const remindersOf = (voucher: { id: string }) => notificationsSent(server, eq(notifications.targetId, voucher.id));

  it("go out three days ahead, once, in the member's language", async () => {
    const voucher = await voucherOf(await server.addMember({ language: 'id' }));
    await server.travelTo(addMs(START, 4 * DAY_MS - 1));
    await server.runJobs();
    expect(await remindersOf(voucher)).toEqual([]);
    await server.travelTo(addMs(START, 4 * DAY_MS));
    await Promise.all([server.runJobs(), server.runJobs()]);
    await remindJob.run(server.ctx, { voucherIds: [voucher.id] }, 2);
    expect(await remindersOf(voucher)).toMatchObject([
      { kind: 'voucher_expiry', targetType: 'voucher', body: 'Pakai “Free coffee” sebelum 13/01/2027 12:00 WIB.' },
    ]);
  });

  it('still go out after a wrong clock had the voucher expire', async () => {
    const voucher = await voucherOf(member);
    await server.travelDays(30);
    await server.runJobs();
    await server.travelTo(START);
    await vouchersFeature.rewind?.(server.ctx, addMs(START, 30 * DAY_MS));
    await server.runJobs();
    expect(await remindersOf(voucher)).toEqual([]);
    await server.travelDays(4);
    await server.runJobs();
    expect(await remindersOf(voucher)).toHaveLength(1);
  });

  it('skip a used voucher, one that expired while the server was down, and a member who turned them off', async () => {
    const quiet = await server.addMember({ notifPrefs: { promos: true, events: true, voucherExpiry: false, news: true } });
    const skipped = [await voucherOf(member), await voucherOf(member, { validDays: 4 }), await voucherOf(quiet)];
    await redeem(skipped[0].code);
    await server.travelDays(5);
    await server.runJobs();
    expect(await Promise.all(skipped.map(remindersOf))).toEqual([[], [], []]);
  });
});

describe('at the till', () => {
  const undo = (code: string, fields: object = {}) => staff.post('/staff/vouchers/undo', { code, tenantId: WIB_CAFE, ...fields });

  it.each([
    ['its template', { tenantIds: [WIB_CAFE] }, {}],
    ["a tenant's promo", {}, { tenantId: WIB_CAFE }],
  ])('a voucher that %s binds to one tenant is refused next door, by name, and stays active', async (_name, template, promo) => {
    const { code } = (await collect(member, await addOffer(staff, template, promo))).body;
    expect((await redeem(code, WIB_SHOP)).body).toMatchObject({ code: 'wrong_tenant', reason: expect.stringContaining('Kedai Barat') });
    expect((await wallet()).items).toMatchObject([{ status: 'active', tenantNames: ['Kedai Barat'] }]);
    expect((await redeem(code)).status).toBe(200);
  });

  it("a tenant's promo can leave its voucher open to all", async () => {
    const { code } = (await collect(member, await addOffer(staff, {}, { tenantId: WIB_CAFE, bindsVoucher: false }))).body;
    expect((await redeem(code, WIB_SHOP)).status).toBe(200);
  });

  it('the check shows what to give, by the terms that the voucher was issued with', async () => {
    const { code, templateId } = await voucherOf(member, { valueIdr: 25_000, minSpendIdr: 100_000, lastDay: '2027-01-08' });
    await staff.patch(`/staff/voucher-templates/${templateId}`, {
      valueIdr: 1,
      minSpendIdr: 1,
      lastDay: '2027-01-06',
      tenantIds: [WIB_SHOP],
    });
    expect((await staff.post('/staff/vouchers/check', { code, tenantId: WIB_CAFE })).body).toMatchObject({
      status: 'active',
      valueIdr: 25_000,
      minSpendIdr: 100_000,
      validUntil: '2027-01-08T16:59:59.000Z',
    });
  });

  it('a use can be undone there for ten minutes, once, and then leaves the settlement', async () => {
    await server.travelDays(1);
    const { code } = await voucherOf(member, { valueIdr: 25_000 });
    const settled = async () => (await staff.get('/staff/reports/vouchers?from=2027-01-07&to=2027-01-07')).body.tenants;
    const { usedAt } = (await redeem(code)).body;
    expect([await settled(), (await undo(code, { tenantId: WIB_SHOP })).body.code]).toMatchObject([
      [{ usedValueIdr: 25_000 }],
      'not_used_here',
    ]);
    await server.travelTo(addMs(server.now, 10 * MINUTE_MS));
    expect([(await undo(code, { usedAt })).body.status, (await undo(code)).status, await settled()]).toEqual(['active', 409, []]);

    await redeem(code);
    expect((await undo(code, { usedAt })).body.code).toBe('not_used_here');
    await server.travelTo(addMs(server.now, 10 * MINUTE_MS + 1));
    expect((await undo(code)).body.code).toBe('too_late_to_undo');
  });
});

describe('at customer service', () => {
  const atDesk = (step: string, code: string, desk = staff, mallId?: string) => desk.post(`/staff/vouchers/${step}`, { code, mallId });

  it('a voucher is checked, handed over once, listed and undone with no tenant', async () => {
    const { id, code } = await voucherOf(member);
    expect((await atDesk('check', code)).body.status).toBe('active');
    const used = { id, status: 'used', usedAtTenantId: null, usedAtTenantName: null, usedAtMallId: WIB_MALL };
    expect([(await atDesk('redeem', code)).body, ...(await wallet()).items]).toMatchObject([used, used]);
    expect((await redeem(code)).body.reason).toMatch(/^already used at customer service on .* WIB$/);

    const listed = async (query: string) => (await staff.get(`/staff/vouchers/uses?${query}`)).body.items;
    expect(await listed(`mallId=${WIB_MALL}`)).toContainEqual(expect.objectContaining({ id }));
    expect(await listed(`tenantId=${WIB_CAFE}`)).not.toContainEqual(expect.objectContaining({ id }));

    expect((await staff.post('/staff/vouchers/undo', { code, tenantId: WIB_CAFE })).body.code).toBe('not_used_here');
    expect((await atDesk('undo', code, await server.addStaff(WITA_MALL))).body.code).toBe('not_used_here');
    expect((await atDesk('undo', code)).body).toMatchObject({ status: 'active', usedAtMallId: null });
    await redeem(code);
    expect((await atDesk('undo', code)).body.code).toBe('not_used_here');
  });

  it("is closed to a cashier, to another mall's staff, and to a voucher of another mall or of one tenant", async () => {
    const [{ code }, bound] = [await voucherOf(member), await voucherOf(member, { tenantIds: [WIB_CAFE] })];
    const cashier = await server.addMember({ email: 'cashier@example.org' });
    await staff.post('/staff/grants', { email: 'cashier@example.org', mallId: WIB_MALL, role: 'cashier', tenantId: WIB_CAFE });
    const ofBoth = await server.addStaff(WIB_MALL, WITA_MALL);
    const answers = [
      await atDesk('redeem', code, cashier),
      await cashier.get(`/staff/vouchers/uses?mallId=${WIB_MALL}`),
      await atDesk('redeem', code, await server.addStaff(WITA_MALL), WIB_MALL),
      await atDesk('redeem', code, ofBoth, WITA_MALL),
      await atDesk('redeem', code, ofBoth),
      await atDesk('redeem', bound.code),
    ];
    expect(answers.map(({ body }) => body)).toMatchObject([
      { code: 'other_tenant' },
      { code: 'other_tenant' },
      { code: 'other_mall' },
      { code: 'wrong_mall' },
      { field: 'mallId' },
      { reason: 'not for customer service: valid at Kedai Barat' },
    ]);
    expect((await wallet('?status=active')).items).toHaveLength(2);
  });

  it('counts in the reports of its mall, and is owed to no tenant', async () => {
    await server.travelTo('2027-01-09T05:00:00Z');
    await atDesk('redeem', (await voucherOf(member, { title: 'Parking', valueIdr: 5_000 })).code);
    const report = async (name: string, reader = staff, headers = {}) =>
      (await reader.get(`/staff/reports/${name}?from=2027-01-09&to=2027-01-09`, headers)).body;
    expect(await report('vouchers')).toMatchObject({
      items: [{ title: 'Parking', used: 1 }],
      tenants: [],
      desks: [{ mallId: WIB_MALL, used: 1, usedValueIdr: 5_000 }],
    });
    expect(String(await report('vouchers', staff, { accept: 'text/csv' }))).toMatch(/At customer service.*West Mall.*Parking/);
    expect((await report('vouchers', await server.addStaff(WITA_MALL))).desks).toEqual([]);
    expect((await report('audit')).items).toContainEqual(expect.objectContaining({ facts: ['Place: Customer service'] }));
  });
});
