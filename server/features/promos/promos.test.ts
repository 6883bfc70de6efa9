import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { addMs, DAY_MS, HOUR_MS } from '../../../domain/common/time';
import { collectState } from '../../../domain/promos/promo';
import type { Client } from '../../../tests/api/client';
import { anyPhoto, WIB_CAFE, WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { notificationsSent } from '../../../tests/api/notificationsSent';
import { addOffer, addPromo, addTemplate, collect, PROMO } from '../../../tests/api/promoFixtures';
import { addReward } from '../../../tests/api/rewardFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { members } from '../members/tables';
import { notifications } from '../notifications/tables';
import { postEarning } from '../points/ledger';
import { announceJob, enqueueAnnouncements } from './announce';
import { promosFeature } from './feature';

const server = setUpServer();
let staff: MemberClient;
let member: MemberClient;

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL, WITA_MALL);
  member = await server.addMember();
});

const inHours = (hours: number) => addMs(START, hours * HOUR_MS).toISOString();
const idsAt = async (client: Client, path: string): Promise<string[]> =>
  (await client.get(path)).body.items.map(({ id }: { id: string }) => id);
const upload = async () => (await staff.upload('/staff/media', { kind: 'promo' }, await anyPhoto())).body.key;
const earn = (memberId: string, points: number, at = START) =>
  server.ctx.db.transaction(tx =>
    postEarning(tx, { ...server.ctx, now: () => at }, { memberId, mallId: WIB_MALL, points, tierPoints: points, receiptId: randomUUID() })
  );
const noticesOf = (promo: { id: string }) => notificationsSent(server, eq(notifications.targetId, promo.id));
const heardBy = async (promo: { id: string }) => (await noticesOf(promo)).map(notice => notice.memberId);

describe('visibility', () => {
  const SEEN = { listed: true, detail: 200, image: 200 };
  const HIDDEN = { listed: false, detail: 404, image: 404 };
  const traceOf = async (client: Client, promo: { id: string; imageKey: string }) => ({
    listed: (await idsAt(client, '/promos')).includes(promo.id),
    detail: (await client.get(`/promos/${promo.id}`)).status,
    image: (await client.get(`/media/${promo.imageKey}`)).status,
  });

  it.each([
    ['public', {}, SEEN, SEEN, 200],
    ['member-only', { memberOnly: true }, HIDDEN, SEEN, 200],
    ['draft', { status: 'draft' }, HIDDEN, HIDDEN, 404],
    ['scheduled', { startsAt: inHours(1) }, HIDDEN, HIDDEN, 404],
    ['ended member-only', { memberOnly: true, endsAt: inHours(-1) }, HIDDEN, { ...SEEN, listed: false }, 409],
  ])('of a %s promo is the same for lists, details, images and collecting', async (_name, fields, byGuest, byMember, collecting) => {
    const promo = await addOffer(staff, {}, { ...fields, imageKey: await upload() });
    expect(await traceOf(server.guest, promo)).toEqual(byGuest);
    expect(await traceOf(member, promo)).toEqual(byMember);
    expect((await collect(server.guest, promo)).status).toBe(401);
    expect((await collect(member, promo)).status).toBe(collecting);
    expect((await staff.get(`/media/${promo.imageKey}`)).status).toBe(200);
  });

  it('tells a guest the same of a member-only promo as of none, and keeps it out of shared caches', async () => {
    const promo = await addPromo(staff, { memberOnly: true, imageKey: await upload() });
    expect((await server.guest.get(`/promos/${promo.id}`)).body).toEqual((await server.guest.get('/promos/none')).body);
    expect(await idsAt(server.guest, '/promos?memberOnly=true')).toEqual([]);
    for (const path of ['/promos', `/promos/${promo.id}`, `/media/${promo.imageKey}`]) {
      expect((await member.get(path)).headers['cache-control']).toContain('no-store');
    }
  });

  it("keeps a public promo's image out of shared caches too, as it may become member-only", async () => {
    const promo = await addPromo(staff, { memberOnly: false, imageKey: await upload() });
    expect((await server.guest.get(`/media/${promo.imageKey}`)).headers['cache-control']).toMatch(/^private, max-age/);
  });

  it("shows a fresh upload to staff alone, and a draft's image only to its own staff", async () => {
    const imageKey = await upload();
    const statuses = (clients: Client[]) => Promise.all(clients.map(async client => (await client.get(`/media/${imageKey}`)).status));
    expect(await statuses([staff, member, server.guest])).toEqual([200, 404, 404]);
    await addPromo(staff, { imageKey, status: 'draft' });
    expect(await statuses([staff, await server.addStaff(WITA_MALL)])).toEqual([200, 404]);
  });

  it("filters by mall, category and audience, and puts a member's interests first", async () => {
    const kids = await addPromo(staff, { mallIds: [WITA_MALL], category: 'kids', memberOnly: true });
    const featured = await addPromo(staff, { mallIds: [WIB_MALL, WITA_MALL], category: 'fashion', featured: true });
    const parent = await server.addMember({ interests: ['kids'] });
    expect(await idsAt(member, `/promos?mallId=${WITA_MALL}`)).toEqual([featured.id, kids.id]);
    expect(await idsAt(parent, `/promos?mallId=${WITA_MALL}`)).toEqual([kids.id, featured.id]);
    expect(await idsAt(member, '/promos?category=kids')).toEqual([kids.id]);
    expect(await idsAt(member, `/promos?mallId=${WITA_MALL}&memberOnly=true`)).toEqual([kids.id]);
  });
});

describe('collecting', () => {
  it('stops at the limit per member, over all promos of one template', async () => {
    const promo = await addOffer(staff, { perMemberLimit: 2 });
    const twin = await addPromo(staff, { voucherTemplateId: promo.voucherTemplateId });
    const { body: voucher } = await collect(member, promo);
    expect(voucher).toMatchObject({ status: 'active', source: 'collected', validUntil: addMs(START, 7 * DAY_MS).toISOString() });
    expect((await member.get(`/promos/${twin.id}`)).body.offer).toMatchObject({ collected: 1, remaining: 99, voucherId: voucher.id });
    const answers = await Promise.all([promo, twin, promo, twin].map(each => collect(member, each)));
    expect(answers.filter(answer => answer.status === 200)).toHaveLength(1);
    expect(await collect(member, promo)).toMatchObject({ status: 409, body: { reason: 'already collected' } });
    expect((await collect(member, promo, { 'accept-language': 'id' })).body.reason).toBe('sudah diambil');
  });

  it('gives one voucher to twenty members who rush the last one', async () => {
    const promo = await addOffer(staff, { totalLimit: 1 });
    const crowd = await Promise.all(Array.from({ length: 20 }, () => server.addMember()));
    const answers = await Promise.all(crowd.map(each => collect(each, promo)));
    expect(answers.filter(answer => answer.status === 200)).toHaveLength(1);
    expect(answers.filter(answer => answer.body.code === 'all_gone')).toHaveLength(19);
    expect((await staff.get(`/staff/promos/${promo.id}`)).body.collected).toBe(1);
  });

  it('answers a retry with the first voucher', async () => {
    const promo = await addOffer(staff);
    const [first, retry] = await Promise.all([1, 2].map(() => collect(member, promo, { 'idempotency-key': 'tap' })));
    expect(retry).toMatchObject({ status: 200, body: first!.body });
  });

  it('is locked below the tier, with the points still needed, and again once earnings lapse', async () => {
    const promo = await addOffer(staff, { perMemberLimit: 5 }, { minTier: 'gold' });
    await earn(member.id, 999, addMs(START, -364 * DAY_MS));
    expect((await member.get(`/promos/${promo.id}`)).body.pointsNeeded).toBe(1);
    expect(await collect(member, promo)).toMatchObject({ status: 409, body: { code: 'tier_locked', pointsNeeded: 1 } });
    await earn(member.id, 1);
    expect((await collect(member, promo)).status).toBe(200);
    await server.travelDays(3);
    expect((await collect(member, promo)).body).toMatchObject({ code: 'tier_locked', pointsNeeded: 999 });
  });

  it("closes at midnight on a WITA mall's clock", async () => {
    const promo = await addOffer(staff, { perMemberLimit: 5 }, { mallIds: [WITA_MALL], endsAt: '2027-01-31T23:59:59+08:00' });
    await server.travelTo('2027-01-31T15:59:59Z');
    expect((await collect(member, promo)).status).toBe(200);
    await server.travelTo('2027-01-31T16:00:00Z');
    expect((await collect(member, promo)).body.code).toBe('ended');
    expect(await idsAt(member, '/promos')).not.toContain(promo.id);
  });

  it('refuses a promo without a voucher', async () => {
    expect(await collect(member, await addPromo(staff))).toMatchObject({ status: 409, body: { code: 'no_voucher' } });
  });
});

describe('what is promised', () => {
  const BOTH = [WIB_MALL, WITA_MALL];
  const offerOf = async ({ id }: { id: string }) => (await member.get(`/promos/${id}`)).body.offer;
  const moveTemplate = (id: string, mallIds: string[]) => staff.patch(`/staff/voucher-templates/${id}`, { mallIds });

  it('is a voucher that is valid in every mall of the promo', async () => {
    const promo = await addOffer(staff, { mallIds: [WIB_MALL] });
    const widened = await staff.patch(`/staff/promos/${promo.id}`, { mallIds: BOTH });
    expect(widened.body).toMatchObject({ field: 'voucherTemplateId', reason: expect.stringContaining('not valid at East Mall') });
    await moveTemplate(promo.voucherTemplateId, BOTH);
    expect((await staff.patch(`/staff/promos/${promo.id}`, { mallIds: BOTH })).status).toBe(200);
  });

  it('keeps the template of a running promo or reward in its malls, and is checked again when one returns', async () => {
    const [promo, { id: voucherTemplateId }] = [await addOffer(staff), await addTemplate(staff)];
    await addReward(staff, { kind: 'voucher', voucherTemplateId });
    for (const id of [promo.voucherTemplateId, voucherTemplateId]) expect((await moveTemplate(id, [WITA_MALL])).body.field).toBe('mallIds');
    await staff.post(`/staff/promos/${promo.id}/end`);
    expect((await moveTemplate(promo.voucherTemplateId, [WITA_MALL])).status).toBe(200);
    expect((await staff.patch(`/staff/promos/${promo.id}`, { endsAt: inHours(5) })).body.field).toBe('voucherTemplateId');
  });

  it("ends with its tenant, with the last of its voucher's tenants, and on its voucher's last day", async () => {
    const { id: tenantId } = (
      await staff.post('/staff/tenants', { mallId: WIB_MALL, name: 'Pop-up', category: 'kids', floor: 'G', unit: '9' })
    ).body;
    const [own, named] = [await addOffer(staff, {}, { tenantId }), await addOffer(staff, { tenantIds: [tenantId] })];
    const [shared, dated] = [await addOffer(staff, { tenantIds: [tenantId, WIB_CAFE] }), await addOffer(staff, { lastDay: '2027-01-05' })];
    const reward = await addReward(staff, { kind: 'voucher', voucherTemplateId: named.voucherTemplateId });
    await staff.patch(`/staff/tenants/${tenantId}`, { isArchived: true });

    const codes = await Promise.all([own, named, dated].map(async promo => (await collect(member, promo)).body.code));
    expect([codes, (await offerOf(named)).isClosed]).toEqual([['not_found', 'ended', 'ended'], true]);
    expect((await staff.get(`/staff/promos/${own.id}`)).body.hasLostTenant).toBe(true);
    expect((await member.get('/rewards')).body.items).toContainEqual(expect.objectContaining({ id: reward.id, available: 0 }));
    expect([await offerOf(shared), (await collect(member, shared)).body]).toMatchObject(
      [0, 1].map(() => ({ tenantNames: ['Kedai Barat'] }))
    );
  });

  it('opens an active voucher before a later one that is used', async () => {
    const promo = await addOffer(staff, { perMemberLimit: 2 });
    const { id } = (await collect(member, promo)).body;
    await server.travelDays(1);
    await staff.post('/staff/vouchers/redeem', { code: (await collect(member, promo)).body.code, tenantId: WIB_CAFE });
    expect((await offerOf(promo)).voucherId).toBe(id);
  });

  it('tells a voucher that came from another promo of its template apart', async () => {
    const first = await addOffer(staff);
    await collect(member, first);
    const second = await addPromo(staff, { voucherTemplateId: first.voucherTemplateId });
    const stateOf = async ({ id }: { id: string }) =>
      collectState((await member.get(`/promos/${id}`)).body, { isSignedIn: true, isOnline: true, now: START });
    expect([await stateOf(first), await stateOf(second)]).toEqual(['alreadyCollected', 'collectedElsewhere']);
  });

  it('is withheld below its tier when only its words make the offer', async () => {
    const { id } = await addPromo(staff, { minTier: 'gold', body: 'Show this page for 30% off' });
    const gold = await server.addMember();
    await earn(gold.id, 1_000);
    for (const path of ['/promos', `/promos/${id}`]) {
      const answers = await Promise.all([server.guest, member, gold].map(client => client.get(path)));
      expect(answers.map(({ body }) => JSON.stringify(body).includes('30% off'))).toEqual([false, false, true]);
    }
  });
});

describe("a save from before a colleague's change", () => {
  const create = async (path: string, fields: object) => (await staff.post(path, fields)).body;
  const { title, startsAt, endsAt } = PROMO;
  const event = { mallId: WIB_MALL, title, description: '', locationText: 'Atrium', tags: [], startsAt, endsAt };
  const tenant = { mallId: WIB_MALL, name: 'Kiosk', category: 'kids', floor: 'G', unit: '8' };
  const grant = { email: 'stale@example.org', mallId: WIB_MALL, role: 'desk' };

  it.each<[string, () => Promise<{ id: string }>, object, object]>([
    ['promos', () => addPromo(staff), { memberOnly: true }, { body: 'New words' }],
    ['promos', () => addPromo(staff), { endsAt: inHours(-1) }, { body: 'New words' }],
    ['voucher-templates', () => addTemplate(staff), { totalLimit: 5 }, { title: 'Tea' }],
    ['rewards', () => addReward(staff), { costPoints: 999 }, { title: 'Mug' }],
    ['events', () => create('/staff/events', event), { locationText: 'Roof' }, { title: 'Fair' }],
    ['tenants', () => create('/staff/tenants', tenant), { isArchived: true }, { name: 'Stall' }],
    ['grants', () => create('/staff/grants', grant), { role: 'auditor' }, { role: 'marketing' }],
    ['members', async () => (await member.get('/me')).body, { birthDate: '1990-01-01' }, { name: 'Sari' }],
  ])('is refused for %s (%#), with what changed, and goes through once that is taken in', async (kind, add, theirs, typed) => {
    const was = await add();
    const save = (fields: object) => staff.patch(`/staff/${kind}/${was.id}`, fields);
    await save(theirs);
    const { status, body } = await save({ ...typed, was });
    expect([status, body]).toMatchObject([409, { code: 'changed_meanwhile', fields: Object.keys(theirs), current: theirs }]);
    expect(body.reason).not.toContain('details of this request');
    // Twice, as after a lost reply.
    const again = async () => (await save({ ...typed, was: body.current })).status;
    expect([await again(), await again()]).toEqual([200, 200]);
  });
});

describe('editing', () => {
  it('does not archive a draft that a colleague has published meanwhile', async () => {
    const { id } = await addPromo(staff);
    const archive = () => staff.send('DELETE', `/staff/promos/${id}?unlessRunning=true`);
    expect((await archive()).body.code).toBe('changed_meanwhile');
    await staff.patch(`/staff/promos/${id}`, { status: 'draft' });
    expect((await archive()).status).toBe(200);
  });

  it('runs a promo from draft to archive, with each step in the audit log', async () => {
    const { id } = await addOffer(staff, {}, { status: 'draft', featured: true, startsAt: START.toISOString() });
    const path = `/staff/promos/${id}`;
    expect((await staff.post(`${path}/end`)).status).toBe(409);
    expect((await staff.patch(path, { status: 'published' })).body).toMatchObject({ status: 'published', featured: true });
    const { body: voucher } = await collect(member, { id });
    await staff.post(`${path}/end`);
    expect((await collect(await server.addMember(), { id })).body.code).toBe('ended');
    await staff.send('DELETE', path);
    expect((await member.get(`/promos/${id}`)).status).toBe(404);
    expect(await idsAt(staff, '/staff/promos?limit=100')).not.toContain(id);
    expect((await member.get(`/me/vouchers/${voucher.id}`)).body.status).toBe('active');
    const log = await server.ctx.db.select().from(auditLog).where(eq(auditLog.targetId, id));
    expect(log.map(entry => entry.action).sort()).toEqual(['promo.archive', 'promo.create', 'promo.end', 'promo.publish']);
  });

  it('needs rights to every mall of the promo and of its template', async () => {
    const local = await server.addStaff(WIB_MALL);
    const shared = await addOffer(staff, {}, { mallIds: [WIB_MALL, WITA_MALL] });
    const own = await addPromo(local);
    const path = `/staff/promos/${shared.id}`;
    const answers = await Promise.all([
      local.get(path),
      local.get(`${path}/results`),
      local.patch(path, { mallIds: [WIB_MALL] }),
      local.post(`${path}/end`),
      local.send('DELETE', path),
      local.post('/staff/promos', { ...PROMO, mallIds: [WITA_MALL] }),
      local.patch(`/staff/promos/${own.id}`, { mallIds: [WIB_MALL, WITA_MALL] }),
      local.patch(`/staff/promos/${own.id}`, { voucherTemplateId: shared.voucherTemplateId }),
    ]);
    expect(answers.map(answer => answer.status)).toEqual(answers.map(() => 403));
    expect(await idsAt(local, '/staff/promos?limit=100')).not.toContain(shared.id);
  });

  it('names the field that points nowhere', async () => {
    const { id } = await addPromo(staff);
    const elsewhere = await addTemplate(staff, { mallIds: [WITA_MALL] });
    const mistakes = [
      { endsAt: inHours(-48) },
      { tenantId: WITA_SHOP },
      { voucherTemplateId: 'none' },
      { voucherTemplateId: elsewhere.id },
      { imageKey: 'promo-none.jpg' },
      { scope: { weekdays: [2] } },
    ];
    for (const mistake of mistakes) {
      const refusal = { status: 422, body: { field: Object.keys(mistake).join() } };
      expect(await staff.post('/staff/promos', { ...PROMO, ...mistake })).toMatchObject(refusal);
      expect(await staff.patch(`/staff/promos/${id}`, mistake)).toMatchObject(refusal);
    }
  });

  it('pages the staff list without gaps', async () => {
    await Promise.all([addPromo(staff), addPromo(staff), addPromo(staff)]);
    const { nextCursor } = (await staff.get('/staff/promos?limit=2')).body;
    expect(await idsAt(staff, `/staff/promos?limit=100&cursor=${nextCursor}`)).toEqual(
      (await idsAt(staff, '/staff/promos?limit=100')).slice(2)
    );
  });
});

describe('announcements', () => {
  it("go out at the start, once, in each member's language", async () => {
    const indonesian = await server.addMember({ language: 'id' });
    const promo = await addPromo(staff, { startsAt: inHours(1) });
    await server.runJobs();
    expect(await heardBy(promo)).toEqual([]);
    await server.travelTo(inHours(1));
    await Promise.all([enqueueAnnouncements(server.ctx), enqueueAnnouncements(server.ctx)]);
    await server.runJobs();
    await announceJob.run(server.ctx, { promoId: promo.id }, 2);
    const notices = await noticesOf(promo);
    const titlesOf = ({ id }: MemberClient) => notices.filter(notice => notice.memberId === id).map(notice => notice.title);
    expect([titlesOf(member), titlesOf(indonesian)]).toEqual([['New promo: Coffee week'], ['Promo baru: Coffee week']]);
  });

  it('reach only members of its malls and tier who want them, while the list shows it to all', async () => {
    const notifPrefs = { promos: false, events: true, voucherExpiry: true, news: true };
    const gold = await Promise.all(
      [{}, { mallId: WIB_MALL }, { mallId: WITA_MALL }, { notifPrefs }].map(fields => server.addMember(fields))
    );
    for (const { id } of gold) await earn(id, 5_000);
    await earn(member.id, 5_000, addMs(START, -367 * DAY_MS));
    const promo = await addPromo(staff, { minTier: 'platinum' });
    await server.runJobs();
    expect((await heardBy(promo)).sort()).toEqual([gold[0]!.id, gold[1]!.id].sort());
    expect(await idsAt(gold[3]!, '/promos')).toContain(promo.id);
  });

  it('skip members who can neither collect nor use its voucher', async () => {
    const first = await addOffer(staff, { totalLimit: 3 });
    const [holder, newcomer] = [await server.addMember(), await server.addMember()];
    await collect(holder, first);
    await staff.post('/staff/vouchers/redeem', { code: (await collect(member, first)).body.code, tenantId: WIB_CAFE });
    await server.runJobs();
    expect(await heardBy(first)).toEqual(expect.arrayContaining([holder.id, newcomer.id]));
    expect(await heardBy(first)).not.toContain(member.id);
    await collect(newcomer, first);
    const soldOut = await addPromo(staff, { voucherTemplateId: first.voucherTemplateId });
    await server.runJobs();
    expect((await heardBy(soldOut)).sort()).toEqual([holder.id, newcomer.id].sort());
  });

  it('reach the members of a mall that is added later, and nobody twice', async () => {
    const eastern = await server.addMember({ mallId: WITA_MALL });
    const promo = await addPromo(staff);
    await server.runJobs();
    await staff.patch(`/staff/promos/${promo.id}`, { mallIds: [WIB_MALL, WITA_MALL] });
    await server.runJobs();
    expect((await heardBy(promo)).filter(id => id === eastern.id || id === member.id).sort()).toEqual([eastern.id, member.id].sort());
  });

  it('wait while a promo is withdrawn, and go out when it is published again', async () => {
    const promo = await addPromo(staff);
    await enqueueAnnouncements(server.ctx);
    await staff.patch(`/staff/promos/${promo.id}`, { status: 'draft' });
    await server.runJobs();
    expect(await heardBy(promo)).toEqual([]);
    await staff.patch(`/staff/promos/${promo.id}`, { status: 'published' });
    await server.runJobs();
    expect(await heardBy(promo)).toContain(member.id);
  });

  it("are counted with openings, collections and uses, by the mall's day", async () => {
    const promo = await addOffer(staff, {}, { mallIds: [WITA_MALL] });
    await server.runJobs();
    const notified = (await heardBy(promo)).length;
    await Promise.all([1, 2].map(() => member.post(`/promos/${promo.id}/opened`)));
    const { code } = (await collect(member, promo)).body;
    await server.travelTo('2027-01-06T16:30:00Z');
    await staff.post('/staff/vouchers/redeem', { code, tenantId: WITA_SHOP });
    const results = async () => (await staff.get(`/staff/promos/${promo.id}/results`)).body;
    expect(await results()).toMatchObject({
      totals: { notified, opened: 1, collected: 1, used: 1 },
      days: [
        { date: '2027-01-07', counts: { notified: 0, opened: 0, collected: 0, used: 1 } },
        { date: '2027-01-06', counts: { notified, opened: 1, collected: 1, used: 0 } },
      ],
    });
    await promosFeature.erase!(server.ctx.db, member.id);
    expect((await results()).totals.opened).toBe(0);
  });

  it('miss nobody in a membership that takes several steps', async () => {
    await server.runJobs();
    await server.ctx.db.execute(
      sql`insert into ${members} (created_at) select ${START.toISOString()}::timestamptz from generate_series(1, 4100)`
    );
    const promo = await addOffer(staff, {}, { mallIds: [WIB_MALL, WITA_MALL] });
    await server.runJobs();
    expect(await heardBy(promo)).toHaveLength(await server.ctx.db.$count(members, sql`notif_prefs ->> 'promos' = 'true'`));
  });
});
