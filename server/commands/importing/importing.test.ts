import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '../../../domain/common/time';
import type { Tenant } from '../../../domain/malls/tenant';
import { anyPhoto } from '../../../tests/api/fixtures';
import { setUpServer } from '../../../tests/api/testServer';
import { workbookTypedFrom } from '../../../tests/support/workbook';
import { packagePath } from '../../platform/paths';
import { importMall } from './importMall';
import { importTenants, type TenantImport } from './importTenants';
import type { MallFile } from './mallFile';

const server = setUpServer();
let [root, folder, mallId, malls] = ['', '', '', 0];

/** With no drawing unless `edit` names one, since each takes a process. */
async function loadMall(edit: (file: MallFile) => unknown = () => undefined) {
  const file: MallFile = { ...JSON.parse(await readFile(join(folder, 'mall.json'), 'utf8')), id: mallId };
  for (const floor of file.floors) delete floor.drawing;
  edit(file);
  await writeFile(join(folder, 'edited.json'), JSON.stringify(file));
  return importMall(server.ctx, join(folder, 'edited.json'));
}

const drawnAs = (name: string) => (file: MallFile) => (file.floors[0]!.drawing = name);

async function loadTenants(csv?: string | Buffer, options?: Partial<TenantImport>) {
  if (csv) await writeFile(join(folder, 'edited.csv'), csv);
  return importTenants(server.ctx, join(folder, csv ? 'edited.csv' : 'tenants.csv'), { mallId, ...options });
}

const directory = async (): Promise<Tenant[]> => (await server.guest.get(`/tenants?mallId=${mallId}`)).body.items;
async function addEvent(mapNodeId: string | null) {
  const [startsAt, endsAt] = [1, 2].map(days => new Date(server.now.getTime() + days * DAY_MS));
  const event = { mallId, title: 'Bazar', description: '', locationText: 'Lobi', tags: [], startsAt, endsAt, mapNodeId };
  return (await server.addStaff(mallId)).post('/staff/events', event);
}
const HEADER = 'name,category,floor,unit';

beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'import-'));
  folder = join(root, 'files');
  await cp(packagePath('docs/examples'), folder, { recursive: true });
});
beforeEach(() => {
  mallId = `imported-${++malls}`;
  return loadMall();
});
afterAll(() => rm(root, { recursive: true }));

test('the examples open a mall, and importing them again changes nothing', async () => {
  await loadMall(drawnAs('floor.svg'));
  expect(await loadTenants()).toEqual([
    'Taman Kenanga Mall: 4 added, 0 updated, 0 unchanged.',
    'Added Kafé Daun Jatuh: G-01 on floor G',
    'Added Sepatu Lima Langkah: G-02 on floor G',
    'Added Mebel Kayu Manis: 1-01 on floor 1',
    'Added Kebun Main Pelangi: 1-02 on floor 1',
  ]);
  const tenants = await directory();
  expect(tenants[0]).toMatchObject({
    name: 'Kafé Daun Jatuh',
    mapNodeId: 'g-01',
    hours: { 0: { open: '08:00', close: '22:00' }, 6: { open: '08:00', close: '01:00' } },
    aliases: ['PT Daun Jatuh Rasa', 'Daun Jatuh Coffee'],
  });
  expect((await server.guest.get(`/media/${tenants[0]!.logoKey}`)).status).toBe(200);
  expect((await server.guest.get(`/malls/${mallId}/drawing?floor=G`)).body.svg).toContain('stroke="#757575"');

  await loadMall(drawnAs('floor.svg'));
  expect(await loadTenants()).toEqual(['Taman Kenanga Mall: 0 added, 0 updated, 4 unchanged.']);
  expect(await directory()).toEqual(tenants);
});

test('a drawing that an import replaced goes after a week, and its successor and the logos stay', async () => {
  const drawingKey = async (): Promise<string> =>
    (await server.guest.get('/malls')).body.items.find(({ id }: { id: string }) => id === mallId).planImageKeys.G;
  await writeFile(join(folder, 'draft.svg'), '<svg><circle r="1"/></svg>');
  await loadMall(drawnAs('draft.svg'));
  const draft = await drawingKey();
  await Promise.all([loadMall(drawnAs('floor.svg')), loadTenants()]);
  await server.travelDays(8);
  await server.runNightly();
  const images = await Promise.all(
    [draft, await drawingKey(), (await directory())[0]!.logoKey].map(key => server.guest.get(`/media/${key}`))
  );
  expect(images.map(({ status }) => status)).toEqual([404, 200, 200]);
});

test('a file as an Indonesian spreadsheet saves it reads like a clean one', async () => {
  await loadTenants(`${HEADER},open,close,monday\n"Kopi; Teh",home_living,1,1-01,09:00,00:00,closed`);
  const saved =
    '\uFEFFDaftar tenant, 2027;;\r\n;;\r\nNAMA;Kategori;Lantai;Unit;Jam Buka;Jam Tutup;Senin;PIC\r\n\r\n"Kopi; Teh";HOME LIVING;Lt. 1;1-01;9.00;24.00;Tutup;A\r\n;;;\r\n';
  expect(await loadTenants(saved)).toEqual([
    'Taman Kenanga Mall: 0 added, 0 updated, 1 unchanged.',
    'Ignored columns: "PIC"',
    'Read as floor 1: "Lt. 1"',
  ]);
});

test('a bad file names every row and cause, and changes nothing', async () => {
  await cp(join(folder, 'logo.png'), join(root, 'outside.png'));
  const rows = [
    'Baik,kids,G,G-01',
    '',
    'Salah,pets,-1,G-02',
    ',kids,G,G-03,10.5,22',
    'BAIK,kids,G,g01',
    'Luar,kids,G,G-04,,,../outside.png',
    'A,kids,G,1,,,,x',
  ];
  const failure = await loadTenants([`${HEADER},open,close,logo`, ...rows].join('\n')).catch((error: Error) => error.message.split('\n'));
  expect(failure).toEqual([
    expect.stringMatching(/^Row 4: unknown category "pets"/),
    expect.stringMatching(/^Row 4: unknown floor "-1"/),
    expect.stringMatching(/^Row 5: unknown hours "10.5 - 22"/),
    'Row 5: name is empty',
    'Row 6: repeats the name and unit of row 2',
    expect.stringMatching(/^Row 7: logo .* must be inside/),
    expect.stringMatching(/^Row 8: has more cells/),
    'Nothing was imported.',
  ]);
  expect(await directory()).toEqual([]);
});

test.each([
  ['name,floor,unit\nA,G,1', 'the column "category" is missing'],
  [`${HEADER}\n"A,kids,G,1`, 'Row 2: Quote Not Closed'],
  [HEADER + '\nA,kids,G,1'.repeat(2001), 'more than 2,000 rows'],
])('unreadable file %# is refused with its cause', (csv, cause) => expect(loadTenants(csv)).rejects.toThrow(cause));

test('a dry run reports and saves nothing', async () => {
  expect((await loadTenants(undefined, { isDryRun: true }))[0]).toContain('would have 4 added');
  expect(await directory()).toEqual([]);
});

test('a tenant that moved keeps its id, and what the file leaves out', async () => {
  await loadTenants();
  const [before] = await directory();
  const list = `${HEADER},aliases,description\nKafé Daun Jatuh,culinary,1,1-03,KDJ|pt daun jatuh rasa,`;
  expect(await loadTenants(list, { sameName: 'moved' })).toEqual([
    'Taman Kenanga Mall: 0 added, 1 updated, 0 unchanged.',
    'Moved Kafé Daun Jatuh: from G-01 on floor G to 1-03 on floor 1',
    'Updated Kafé Daun Jatuh, 1-03 on floor 1: aliases',
  ]);
  expect((await directory())[0]).toEqual({ ...before, floor: '1', unit: '1-03', mapNodeId: '1-03', aliases: [...before!.aliases, 'KDJ'] });
});

test('an import keeps what staff set a tenant to earn on', async () => {
  await loadTenants(`${HEADER}\nBank,lifestyle,G,G-01`);
  const staff = await server.addStaff(mallId);
  await staff.patch(`/staff/tenants/${(await directory())[0]!.id}`, { earnsOn: 'nothing' });
  await loadTenants(`${HEADER}\nBank,lifestyle,1,1-01\nRoti,culinary,G,G-01`);
  expect(await directory()).toMatchObject([{ unit: '1-01', earnsOn: 'nothing' }, { earnsOn: 'sales' }]);
});

test("a chain's outlets stay apart, and an unclear move is refused", async () => {
  await loadTenants(`${HEADER}\nRoti,culinary,G,G-01\nRoti,culinary,1,1-01`);
  await expect(loadTenants(`${HEADER}\nRoti,culinary,G,G-03`, { sameName: 'moved' })).rejects.toThrow('If one has moved, change its unit');
  await loadTenants(`${HEADER}\nRoti,culinary,G,G-03\nRoti,culinary,1,1-01`);
  expect((await directory()).map(tenant => tenant.unit).sort()).toEqual(['1-01', 'G-03']);
});

const unitsByName = async () => (await directory()).map(({ name, unit }) => `${name} ${unit}`).sort();
const listOf = (...shops: string[]) => ['name;unit;category', ...shops.map(shop => `${shop};kids`)].join('\n');

test("a row for a chain's second outlet never moves the first", async () => {
  await loadTenants(listOf('Roti;G-01', 'Teh;G-02'));
  await expect(loadTenants(listOf('Roti;1-01'))).rejects.toThrow(
    'Row 2: "Roti" is already in G-01 on floor G. If it has moved, add --same-name'
  );
  expect(await loadTenants(listOf('Roti;1-01'), { sameName: 'outlet' })).toContain('Added Roti: 1-01 on floor 1');
  expect((await loadTenants(listOf('Roti;1-01')))[0]).toContain('0 added, 0 updated, 1 unchanged');
  await loadTenants(listOf('Teh;1-02', 'Teh;G-02'));
  expect(await unitsByName()).toEqual(['Roti 1-01', 'Roti G-01', 'Teh 1-02', 'Teh G-02']);
});

test("a shop moves in the mall's whole list, by a swap, and by taking one more unit", async () => {
  await loadTenants(listOf('Roti;G-01', 'Soto;G-03', 'Teh;G-02'));
  const ids = (await directory()).map(({ id }) => id);
  expect(await loadTenants(listOf('Roti;1-01', 'Soto;G-03', 'Teh;G-02'))).toContain('Moved Roti: from G-01 on floor G to 1-01 on floor 1');
  await loadTenants(listOf('Roti;G-02', 'Teh;1-01'));
  await loadTenants(listOf('Soto;G-01, G-03'));
  expect(await unitsByName()).toEqual(['Roti G-02', 'Soto G-01, G-03', 'Teh 1-01']);
  expect(await directory()).toMatchObject(['g-02', 'g-01', '1-01'].map((mapNodeId, index) => ({ id: ids[index], mapNodeId })));
});

test('a unit takes one tenant, stored or in the file, until that one is archived', async () => {
  await loadTenants(listOf('Roti;G-01 & 02'));
  await expect(loadTenants(listOf('Teh;g 02', 'Soto;1-01', 'Mi;1-01'))).rejects.toThrow(
    /^Row 2: unit G-02 is taken by "Roti"\. .*\nRow 3: unit 1-01 is taken by "Mi", in row 4\nRow 4: .*"Soto", in row 3\nNothing/
  );
  await (await server.addStaff(mallId)).patch(`/staff/tenants/${(await directory())[0]!.id}`, { isArchived: true });
  expect(await loadTenants(listOf('Teh;G-02', 'Roti;G-01 & 02'))).toContain('Row 3: Roti stays archived');
  await loadTenants(listOf('Roti;1-01'));
  expect(await unitsByName()).toEqual(['Roti 1-01', 'Teh G-02']);
});

test('kiosks share a landmark, and the report names what the plan lacks and the days without hours', async () => {
  const report = await loadTenants(`${HEADER},Jam\nJus,kids,G,atrium,Senin-Jumat 10-22\nGulali,kids,G,Atrium,\nTeh,kids,G,G-77,`);
  expect(report.slice(4)).toEqual([
    'Row 2: closed on Sunday, Saturday, for which the file has no hours',
    'Rows 3, 4: no opening hours',
    'Row 4: unit "G-77" is not on the plan of floor G',
  ]);
  expect((await directory()).map(({ mapNodeId }) => mapNodeId)).toEqual(['g-south', 'g-south', null]);
});

test("a mall with no plan takes an office's list, the same in either format, and one tenant a unit", async () => {
  mallId += '-planless';
  await loadMall(file => Object.assign(file, { floors: ['LG', 'GF', '1', '2', '3'] }));
  const office = await readFile(packagePath('tests/support/tenantLists/office.csv'), 'utf8');
  const options = { map: ['Jasa=lifestyle'] };
  const report = await loadTenants(await workbookTypedFrom(office), options);
  expect(report[0]).toContain('54 added');
  expect(report.join()).not.toContain('not on the plan');
  expect((await loadTenants(office, options))[0]).toContain('0 added, 0 updated, 54 unchanged');
  await expect(loadTenants(listOf('Teh;GF-04'))).rejects.toThrow('unit GF-04 is taken by "Mebel Jati Lestari"');
});

test('tenants follow their unit numbers onto a new plan, which may not drop their floor', async () => {
  await loadTenants();
  await loadMall(file => (file.floors[0]!.nodes[2]!.id = 'renamed'));
  expect((await directory())[0]!.mapNodeId).toBe('renamed');
  await expect(loadMall(file => (file.floors = [{ ...file.floors[0]!, nodes: [] }]))).rejects.toThrow(
    'is on floor 1, which the file lacks'
  );
  expect((await server.guest.get(`/malls/${mallId}/plan`)).body.floors).toHaveLength(2);
});

describe('a mall with only floor names', () => {
  const namesOnly = (more = {}) => loadMall(file => Object.assign(file, { floors: ['G', { name: '1' }, 2], ...more }));
  const withPlan = () => loadMall(file => file.floors.push({ name: '2', nodes: [] }));
  const listed = async () => (await server.guest.get('/malls')).body.items.find(({ id }: { id: string }) => id === mallId);
  beforeEach(() => void (mallId += '-new'));

  test('takes tenants, events and claims, and places the tenants once its plan arrives', async () => {
    expect(await namesOnly()).toEqual([expect.stringMatching(/^Added .* Floors: G, 1, 2\. No plan yet\.$/)]);
    expect(await listed()).toMatchObject({ floors: ['G', '1', '2'], hasPlan: false });
    expect((await server.guest.get(`/malls/${mallId}/plan`)).body).toEqual({ floors: [], nodes: [] });

    await loadTenants(`${HEADER}\nA,kids,G,"G-01, G-02"\nB,kids,G,Pintu Utama\nC,kids,1,1-03 & 04\nD,kids,1,1-09\nE,kids,2,2-01`);
    const staff = await server.addStaff(mallId);
    const add = (name: string, unit: string) => staff.post('/staff/tenants', { mallId, name, category: 'kids', floor: 'G', unit });
    expect((await add('F', 'g 02')).body.reason).toContain('A is in g 02');
    const { id: tenantId } = (await add('F', 'G-03')).body;
    expect((await addEvent(null)).status).toBe(200);
    const claim = { tenantId, receiptNo: 'A-1', purchaseDate: server.now.toISOString().slice(0, 10), amountIdr: 235_000 };
    expect((await (await server.addMember()).upload('/receipts', claim, await anyPhoto())).body.status).toBe('pending');

    expect(await withPlan()).toEqual([
      expect.stringMatching(/Units: 6\. Floors with no plan yet: 2\.$/),
      'Tenants on the plan: 4 of 6.',
      'Partly on the plan: C. Floor 1 has no "1-04".',
      'Not on the plan: D. Floor 1 has no "1-09".',
    ]);
    expect((await directory()).map(({ mapNodeId }) => mapNodeId)).toEqual(['g-01', 'main-entrance', '1-03', null, null, 'g-03']);
    expect(await listed()).toMatchObject({ hasPlan: true });
  });

  test('keeps a plan that it has meanwhile, and the details that a file leaves out', async () => {
    await loadMall(drawnAs('floor.svg'));
    const before = await listed();
    expect(before).toMatchObject({ address: expect.stringContaining('Bandung'), phone: '022-5550100', hours: { 6: { close: '23:00' } } });
    expect(await namesOnly({ address: undefined, hours: undefined, phone: null })).toContain(
      'The file has no plan, so the stored one stays.'
    );
    expect(await listed()).toEqual({ ...before, floors: ['G', '1', '2'], phone: null });
    await expect(namesOnly({ floors: ['G'] })).rejects.toThrow('Floor 1: is on the stored plan');
  });

  test.each<[object, string]>([
    [{ floors: ['G', 'g'] }, 'Floor g: is listed twice'],
    [{ floors: [{ name: 'G', drawing: 'floor.svg' }] }, 'needs a width and a height'],
    [{ hours: 'Senin-Sabtu 10.00-22.00' }, 'add the hours of Sunday'],
    [{ hours: '10.00-22.00 WITA' }, "the mall's time zone is WIB"],
    [{ hours: 'sampai malam' }, 'expected hours such as'],
    [{ phone: '021-5550100 / 5550101' }, 'phone: expected one phone number'],
  ])('is refused with %j', (fields, cause) => expect(namesOnly(fields)).rejects.toThrow(cause));
});

test('a new plan hands no unit to two tenants, and leaves no event at a place that is gone', async () => {
  await loadTenants(`${HEADER}\nA,kids,G,G-01\nB,kids,G,G-02\nC,kids,G,G-03`);
  const [gone, kept] = [await addEvent('main-entrance'), await addEvent('g-north')];
  const report = await loadMall(({ floors: [ground] }) => {
    const change = (id: string, fields: object) =>
      Object.assign(
        ground!.nodes.find(node => node.id === id)!,
        fields
      );
    change('g-01', { label: 'G-02' });
    change('g-02', { label: 'G-12' });
    change('g-03', { label: 'G-13' });
    change('main-entrance', { id: 'lobby' });
  });
  expect((await directory()).map(({ mapNodeId }) => mapNodeId)).toEqual([null, 'g-01', 'g-03']);
  expect(report.slice(2)).toEqual([expect.stringMatching(/^Not on the plan: A\./), expect.stringContaining('the event "Bazar"')]);
  const places = await Promise.all([gone, kept].map(async ({ body }) => (await server.guest.get(`/events/${body.id}`)).body.mapNodeId));
  expect(places).toEqual([null, 'g-north']);
});

test.each<[object, string]>([
  [{ edges: [] }, 'node g-01: no walkway leads here'],
  [{ edges: ['g-02'] }, 'node g-01: no walkway leads here'],
  [{ edges: ['nowhere'] }, '"nowhere", which is not a node'],
  [{ edges: ['1-north'] }, 'changes floor'],
  [{ id: 'g-02' }, 'another node has this id'],
  [{ label: 'g 02' }, 'another unit of this floor'],
  [{ x: 401 }, 'lies outside'],
  [{ outline: undefined }, 'needs a label and an outline'],
  [{ kind: 'ladder' }, 'floors[0].nodes[2].kind'],
])('a unit with %j is refused', (fields, cause) =>
  expect(loadMall(file => Object.assign(file.floors[0]!.nodes[2]!, fields))).rejects.toThrow(cause)
);

test("an alias that is another tenant's name, stored or in the file, is refused by its row", async () => {
  await loadTenants();
  const rows = 'Toko Satu,fashion,G,G-08,kafe daun jatuh\nToko Dua,fashion,G,G-09,TOKO SATU|Toko-Dua';
  await expect(loadTenants(`${HEADER},aliases\n${rows}`)).rejects.toThrow(/^Row 2: .*Kafé Daun Jatuh.*\nRow 3: .*Toko Satu.*\nNothing was/);
});
