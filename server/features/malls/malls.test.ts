import { eq } from 'drizzle-orm';
import { CATEGORIES } from '../../../domain/common/category';
import type { Tenant } from '../../../domain/malls/tenant';
import { type MapNode, NODE_KINDS } from '../../../domain/plan/floorPlan';
import { createPlacer } from '../../../domain/plan/placement';
import { anyPhoto } from '../../../tests/api/fixtures';
import { setUpServer } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { tenants as tenantRows } from './tables';

const server = setUpServer({ isDemo: true });
const [MALL, OTHER_MALL] = ['griya-nusa', 'lontara-square'];
const NEW_TENANT = { mallId: MALL, name: 'Toko Baru', category: 'kids', floor: 'G', unit: 'Atrium' };

const directory = async (mallId = MALL): Promise<Tenant[]> => (await server.guest.get(`/tenants?mallId=${mallId}`)).body.items;

test.each([MALL, OTHER_MALL])('every tenant of %s has a logo and its own place on the plan, and units are left free', async mallId => {
  const tenants = await directory(mallId);
  const nodes: MapNode[] = (await server.guest.get(`/malls/${mallId}/plan`)).body.nodes;
  const place = createPlacer(nodes, tenants);
  expect(new Set(tenants.map(tenant => tenant.category))).toEqual(new Set(CATEGORIES));
  for (const tenant of tenants) {
    expect(place(tenant)).toMatchObject({ mapNodeId: tenant.mapNodeId, unknown: [], taken: [] });
    expect(
      place(tenant)
        .nodes.map(({ label }) => label)
        .join(', ')
    ).toBe(tenant.unit);
    expect((await server.guest.get(`/media/${tenant.logoKey}`)).status).toBe(200);
  }
  const held = tenants.flatMap(tenant => place(tenant).nodes);
  const free = nodes.filter(node => node.kind === 'unit' && !held.includes(node));
  expect(new Set(free.map(({ floor }) => floor)).size).toBe(3);
  expect(new Set(nodes.map(({ kind }) => kind))).toEqual(new Set(NODE_KINDS));
});

test('a drawing is served by floor, and an unknown floor or mall has none', async () => {
  expect((await server.guest.get(`/malls/${MALL}/drawing?floor=2`)).body.svg).toMatch(/^<svg/);
  expect((await server.guest.get(`/malls/${MALL}/drawing?floor=constructor`)).body).toEqual({ svg: null });
  expect((await server.guest.get('/malls/nowhere/plan')).status).toBe(404);
});

test('staff add a tenant, move it, archive it and restore it, and each step is audited', async () => {
  const staff = await server.addStaff(MALL);
  const logoKey = (await staff.upload('/staff/media', { kind: 'logo' }, await anyPhoto())).body.key;
  const kept = { logoKey, hours: { 1: { open: '10:00', close: '01:00' } }, aliases: ['PT Baru'], outletText: 'Griya', earnsOn: 'nothing' };
  const { body: added } = await staff.post('/staff/tenants', { ...NEW_TENANT, ...kept, unit: 'g 08' });
  const change = async (changes: object) => (await staff.patch(`/staff/tenants/${added.id}`, changes)).body;
  const listed = async () => (await directory()).find(tenant => tenant.id === added.id);
  expect(await listed()).toMatchObject({ ...kept, mapNodeId: 'griya-nusa-g-08' });

  expect(await change({ floor: '1', unit: '1-05' })).toMatchObject({ ...kept, mapNodeId: 'griya-nusa-1-05' });
  await change({ isArchived: true });
  expect(await listed()).toBeUndefined();
  expect((await staff.get('/staff/tenants')).body.items).toContainEqual(expect.objectContaining({ id: added.id, isArchived: true }));
  await change({ isArchived: false });
  expect(await listed()).toMatchObject(kept);
  expect(await server.ctx.db.$count(auditLog, eq(auditLog.targetId, added.id))).toBe(4);
});

test('a tenant earns on sales until staff say otherwise', async () => {
  const staff = await server.addStaff(MALL);
  const { body: added } = await staff.post('/staff/tenants', { ...NEW_TENANT, name: 'Arkade Baru' });
  const setTo = (earnsOn: string) => staff.patch(`/staff/tenants/${added.id}`, { earnsOn });
  expect(added.earnsOn).toBe('sales');
  expect((await setTo('sales_and_top_ups')).body.earnsOn).toBe('sales_and_top_ups');
  expect((await setTo('everything')).status).toBe(422);
});

test('only staff of the mall may list, add or change its tenants', async () => {
  const before = await directory();
  const outsiders = [
    [server.guest, 401],
    [await server.addMember(), 403],
    [await server.addStaff(OTHER_MALL), 403],
  ] as const;
  for (const [client, status] of outsiders) {
    const answers = [
      await client.get(`/staff/tenants?mallId=${MALL}`),
      await client.post('/staff/tenants', NEW_TENANT),
      await client.patch(`/staff/tenants/${before[0]!.id}`, { name: 'Taken', mallId: OTHER_MALL }),
    ];
    expect(answers.map(answer => answer.status)).toEqual([status, status, status]);
  }
  expect(await directory()).toEqual(before);
});

test.each([
  { floor: '9' },
  { mapNodeId: 'griya-nusa-2-06' },
  { mapNodeId: 'lontara-square-g-06' },
  { logoKey: 'logo-missing.jpg' },
  { logoKey: 'plan-griya-nusa-G.svg' },
  { hours: { 1: { open: '25:00', close: '10:00' } } },
  { name: ' ' },
  { aliases: Array(51).fill('a') },
])('%j is refused', async fields => {
  const staff = await server.addStaff(MALL);
  expect((await staff.post('/staff/tenants', { ...NEW_TENANT, ...fields })).status).toBe(422);
  expect((await staff.patch('/staff/tenants/kopi-lereng-senja', fields)).status).toBe(422);
});

test('a tenant keeps its id and its mall', async () => {
  const staff = await server.addStaff(MALL, OTHER_MALL);
  expect((await staff.post('/staff/tenants', { ...NEW_TENANT, id: 'kopi-dermaga-timur' })).status).toBe(409);
  expect((await staff.patch('/staff/tenants/kopi-lereng-senja', { mallId: OTHER_MALL })).status).toBe(422);
});

describe('a unit has one tenant', () => {
  let staff: Awaited<ReturnType<typeof server.addStaff>>;
  const add = (unit: string, more = {}) => staff.post('/staff/tenants', { ...NEW_TENANT, floor: unit.charAt(0), unit, ...more });
  const change = (id: string, changes: object) => staff.patch(`/staff/tenants/${id}`, changes);
  const takenBy = (name: string) => ({ status: 409, body: { code: 'unit_taken', field: 'unit', reason: expect.stringContaining(name) } });
  beforeAll(async () => void (staff = await server.addStaff(MALL)));

  test('adding or moving into an occupied one is refused, naming the occupant', async () => {
    const before = await directory();
    expect(await add('G 02')).toMatchObject(takenBy('Kopi Lereng Senja is in G-02'));
    expect(await add('G-15, G-02')).toMatchObject(takenBy('Kopi Lereng Senja'));
    expect(await add('G-99', { mapNodeId: 'griya-nusa-g-02' })).toMatchObject(takenBy('Kopi Lereng Senja'));
    expect(await change('batik-larasvati', { unit: 'G-02' })).toMatchObject(takenBy('Kopi Lereng Senja'));
    expect(await directory()).toEqual(before);
  });

  test('a shop takes both of its units, kiosks share a landmark, and a unit that the plan lacks is kept as typed', async () => {
    expect((await add('2-13, 2-16', { name: 'Toko Lebar' })).body).toMatchObject({ unit: '2-13, 2-16', mapNodeId: 'griya-nusa-2-13' });
    expect(await add('2-16')).toMatchObject(takenBy('Toko Lebar'));
    const kiosks = [await add('atrium', { floor: 'G' }), await add('Atrium', { floor: 'G' })];
    expect(kiosks.map(({ body }) => body.mapNodeId)).toEqual(['griya-nusa-g-atrium', 'griya-nusa-g-atrium']);
    expect((await add('G-99')).body).toMatchObject({ unit: 'G-99', mapNodeId: null });
  });

  test('of several saves at once, one gets it', async () => {
    const answers = await Promise.all([add('1-16'), add('1-16'), change('linen-sore', { unit: '1-16' })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('an archived tenant frees its unit, and comes back only to a free one', async () => {
    await change('tenun-arunika', { isArchived: true });
    expect((await add('G-11', { name: 'Penerus' })).status).toBe(200);
    expect((await change('tenun-arunika', { unit: 'G-11', description: 'Tutup', mapNodeId: null })).status).toBe(200);
    expect(await change('tenun-arunika', { isArchived: false })).toMatchObject(takenBy('Penerus'));
    expect((await change('tenun-arunika', { isArchived: false, unit: 'G-15' })).body.mapNodeId).toBe('griya-nusa-g-15');
  });

  test('two that were stored in one unit are both listed, and stay editable', async () => {
    const shared = { unit: 'G-12', mapNodeId: 'griya-nusa-g-12' };
    await server.ctx.db.update(tenantRows).set(shared).where(eq(tenantRows.id, 'wangi-cendani'));
    expect((await directory()).filter(({ unit }) => unit === 'G-12')).toHaveLength(2);
    for (const id of ['wangi-cendani', 'langkah-rimba']) expect((await change(id, { ...shared, description: 'Baru' })).status).toBe(200);
    expect((await change('wangi-cendani', { unit: 'G-13' })).body.mapNodeId).toBe('griya-nusa-g-13');
  });
});
