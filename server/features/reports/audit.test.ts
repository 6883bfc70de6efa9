import { addMs } from '../../../domain/common/time';
import type { AuditEntry } from '../../../domain/reports/reports';
import { download } from '../../../tests/api/downloads';
import { WIB_CAFE, WIB_MALL, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { addPromo } from '../../../tests/api/promoFixtures';
import { type MemberClient, setUpServer, START } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { STEP } from './steps';

// A few rows then take many steps.
STEP.rows = 300;

const server = setUpServer();
const AUDIT = '/staff/reports/audit';
let manager: MemberClient;
let member: MemberClient;
let receiptId: string;

beforeAll(async () => {
  manager = await server.addStaff(WIB_MALL, WITA_MALL);
  await manager.patch('/me', { name: 'Dewi Lestari' });
  member = await server.addMember({ name: '=Budi', phone: '+6281255500011' });
  receiptId = await pointsDesk(server.ctx, member.id).claim({ receiptNo: '007' });
  // Only points of that mall can be taken off there.
  await pointsDesk(server.ctx, member.id).adjust(4, WITA_MALL);
  const steps = [
    () => manager.post(`/staff/receipts/${receiptId}/approve`, { amountIdr: 240_000 }),
    () => manager.post(`/staff/members/${member.id}/adjustments`, { points: -4, reason: 'Typed words', mallId: WITA_MALL }),
    () => addPromo(manager, { mallIds: [WIB_MALL, WITA_MALL] }),
    () => manager.post('/staff/grants', { phone: '081255500022', mallId: WITA_MALL, role: 'cashier', tenantId: WITA_SHOP }),
    () => manager.patch(`/staff/tenants/${WIB_CAFE}`, { name: 'Kedai Barat', description: 'Coffee' }),
  ];
  for (const [minute, step] of steps.entries()) {
    server.now = addMs(START, (minute - 9) * 60_000);
    await step();
  }
});

const entries = async (query = '', caller = manager, language = 'en'): Promise<AuditEntry[]> =>
  (await caller.get(`${AUDIT}?${query}`, { 'accept-language': language })).body.items;

test('it says who did what to whom, newest first, in either language', async () => {
  expect(await entries()).toMatchObject([
    { text: 'Changed a tenant', subject: 'Kedai Barat', memberName: null, facts: ['Changed: description'] },
    { text: 'Gave a staff role', memberName: '+6281255500022', facts: ['Role: Cashier', 'Tenant: Butik Timur'] },
    { text: 'Created a promo', subject: 'Coffee week', mallIds: [WIB_MALL, WITA_MALL] },
    { text: 'Adjusted points', staffName: 'Dewi Lestari', memberName: '=Budi', facts: ['Points: −4'], mallIds: [WITA_MALL] },
    { text: 'Approved a claim', subject: 'Kedai Barat · 007', memberId: member.id, at: '2027-01-06T04:51:00.000Z' },
  ]);
  expect((await entries('', manager, 'id')).at(-1)).toMatchObject({
    text: 'Menyetujui klaim',
    facts: ['Poin: +24', 'Dikoreksi: total belanja'],
  });
});

test('an auditor reads only what touched their mall, also in a search or a download', async () => {
  const auditor = await server.addStaffWith({ mallId: WITA_MALL, role: 'auditor', tenantId: null });
  const theirs = ['staff.grant', 'promo.create', 'points.adjust'];
  expect(await entries('', auditor)).toMatchObject(theirs.map(action => ({ action, mallIds: [WITA_MALL] })));
  expect(await entries('q=kedai', auditor)).toEqual([]);
  expect((await download(auditor, AUDIT)).map(row => row['Action code'])).toEqual(theirs);
});

test.each([
  ['budi', ['points.adjust', 'receipt.approve']],
  ['LESTARI adjusted', ['points.adjust']],
  ['menyetujui', ['receipt.approve']],
  ['points.adjust', ['points.adjust']],
  ['0812 5550 0022', ['staff.grant']],
  ['coffee', ['promo.create']],
  ['butik', ['staff.grant']],
  ['kedai', ['tenant.update', 'receipt.approve']],
  ['007', ['receipt.approve']],
  ['budi promo', []],
  ['%', []],
])('a search for %s', async (q, actions) => {
  expect((await entries(`q=${encodeURIComponent(q)}`)).map(({ action }) => action)).toEqual(actions);
});

test("a download opens in Indonesian Excel, with users' text kept as text", async () => {
  const { headers, body } = await manager.get(`${AUDIT}?mallId=${WITA_MALL}`, { accept: 'text/csv', 'accept-language': 'id' });
  expect(headers['content-disposition']).toBe('attachment; filename="audit_east_2027-01-01_2027-01-06.csv"');
  expect(body.toString()).toMatch(/^\ufeffWaktu;Zona;Staf;.*\r\n2027-01-06 11:54:00;WIB;Dewi Lestari;/);
  expect((await download(manager, AUDIT)).map(row => row.Member)).toEqual(['', "'+6281255500022", '', "'=Budi", "'=Budi"]);
});

test('pages and downloads give each entry once, however many share an instant and however few match', async () => {
  const at = (n: number) => addMs(new Date('2026-05-01T05:00:00Z'), Math.floor(n / 1_100));
  const mallIds = (n: number) => [n % 400 === 0 ? WITA_MALL : WIB_MALL];
  const uploads = Array.from({ length: 2_300 }, (_, n) => ({
    action: 'media.upload' as const,
    targetId: `image-${n}`,
    mallIds: mallIds(n),
    at: at(n),
  }));
  await server.ctx.db.insert(auditLog).values(uploads);

  const url = `${AUDIT}?from=2026-05-01&to=2026-05-01`;
  expect((await download(manager, url)).map(row => row['Record ID']).sort()).toEqual(uploads.map(({ targetId }) => targetId).sort());
  const first = (await manager.get(`${url}&mallId=${WITA_MALL}&limit=4`)).body;
  const second = (await manager.get(`${url}&mallId=${WITA_MALL}&limit=4&cursor=${first.nextCursor}`)).body;
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([4, 2, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(6);
});

test('a member who asks to be deleted leaves only their id', async () => {
  await member.post('/me/deletion');
  expect(await entries('q=budi')).toEqual([]);
  expect(await entries(`q=${receiptId}`)).toMatchObject([{ memberId: member.id, memberName: 'A deleted account' }]);
});
