import { randomUUID } from 'node:crypto';
import { type Permission, PERMISSIONS, STAFF_ROLES, type StaffRole } from '../../domain/members/permissions';
import { type Operation, operationsOf } from '../support/openApi';
import { ACCESS_TABLE, type CallerKind, CALLERS, HELD_BY, type Rule } from './accessTable';
import { type Client, clientOf } from './client';
import { WIB_CAFE, WIB_MALL, WITA_MALL, WITA_SHOP } from './fixtures';
import { pointsDesk } from './pointsDesk';
import { addPromo } from './promoFixtures';
import { type Call, FOR_MEMBERS, PRIVATE, Records } from './Records';
import { type MemberClient, setUpServer } from './testServer';
import { watchRows } from './watchRows';

const server = setUpServer();
let records: Records;
let operations: Operation[];
let takeChangedRows: () => Promise<string[]>;
/** The malls in which a staff member holds a permission, where that is not all of theirs. */
const narrowed = new Map<string, string[]>();

beforeAll(async () => {
  records = await Records.add(server);
  server.ctx.programme.isDemo = true;
  const { identify } = server;
  server.identify = async (...asked) => {
    const caller = await identify(...asked);
    return caller && { ...caller, mallsWith: permission => narrowed.get(`${caller.id} ${permission}`) ?? caller.mallsWith(permission) };
  };
  operations = operationsOf((await server.guest.get('/openapi.json')).body);
  takeChangedRows = await watchRows(server.ctx.db);
});

/** Read from the router's printed tree, in which a line continues the path of its parent. */
function servedRoutes(): string[] {
  const parts: string[] = [];
  return [...server.app.printRoutes({ commonPrefix: false }).matchAll(/^(.*)── (\S+)(?: \((.+)\))?$/gm)].flatMap(
    ([, indent, part, methods]) => {
      parts.splice(Math.floor(indent!.length / 4), Infinity, part!);
      const path = parts.join('').replace(/:(\w+)/g, '{$1}');
      return (methods?.split(', ') ?? []).filter(method => method !== 'HEAD').map(method => `${method} ${path}`);
    }
  );
}

async function staffHolding(permission: Permission | undefined, mallIds: string[]): Promise<MemberClient> {
  const staff = await server.addStaff(WIB_MALL, WITA_MALL);
  narrowed.set(`${staff.id} ${permission}`, mallIds);
  return staff;
}

const NEW_CALLER: Record<CallerKind, (operation: Operation, rule: Rule) => Promise<Client & { id?: string }>> = {
  'a guest': async () => server.guest,
  'a made-up token': async () => clientOf(server.app, 'made-up'),
  'another member': () => server.addMember(),
  'its owner': operation => records.rightfulCaller({ ...operation, access: 'member' }),
  "the mall's staff": () => server.addStaff(WIB_MALL),
  "another mall's staff": () => server.addStaff(WITA_MALL),
  "the mall's staff, who hold the permission only in another mall": (_, { permission }) => staffHolding(permission, [WITA_MALL]),
  "the mall's staff, who hold the permission nowhere": (_, { permission }) => staffHolding(permission, []),
};

const upload = async (kind: string): Promise<string> => (await records.staff.upload('/staff/media', { kind }, records.photo)).body.key;
const artworkOf = async (fields: object) => (await addPromo(records.staff, { ...fields, imageKey: await upload('promo') })).imageKey!;
const DRAFT = { title: PRIVATE, status: 'draft' } as const;
const MEMBER_ONLY = { title: FOR_MEMBERS, memberOnly: true };

/** The kinds of record that the table names. */
const NEW_RECORD: Record<string, (call: Call) => Promise<string>> = {
  'a logo': () => upload('logo'),
  "a public promo's artwork": () => artworkOf({}),
  "a member-only promo's artwork": () => artworkOf(MEMBER_ONLY),
  "a draft's artwork": () => artworkOf(DRAFT),
  'artwork that no promo has yet': () => upload('promo'),
  'a receipt photo': async call => call.id,
  'a specimen': async () => (await records.till()).imageKey,
  'a public promo': async () => (await addPromo(records.staff)).id,
  'a member-only promo': async () => (await addPromo(records.staff, MEMBER_ONLY)).id,
  'a draft': async () => (await addPromo(records.staff, DRAFT)).id,
};

const routeOf = (row: string) => row.split(': ')[0]!;
const operationOf = (row: string) => operations.find(({ name }) => name === routeOf(row))!;

/** What a caller's answer must not hold. Staff who may look members up see who they are, but no photo of another mall. */
function secretsFrom(who: CallerKind, { permission }: Rule): string[] {
  if (who === 'its owner' || who === "the mall's staff") return [];
  if (who.includes('staff') && permission === 'members.view') return [`receipt-${PRIVATE}`];
  return [records.owner.id, PRIVATE, ...(who === 'a guest' || who === 'a made-up token' ? [FOR_MEMBERS] : [])];
}

test('the document and the table each list every route that is served', () => {
  const served = servedRoutes().sort();
  expect(operations.map(({ name }) => name).sort()).toEqual(served);
  expect([...new Set(Object.keys(ACCESS_TABLE).map(routeOf))].sort()).toEqual(served);
});

test('every route declares an access rule that fits its address', () => {
  const fitting = (path: string) =>
    path.startsWith('/staff/') ? ['staff'] : /^\/me\b/.test(path) ? ['member'] : ['public', 'optional', 'member'];
  expect(operations.filter(({ path, access }) => !fitting(path).includes(String(access))).map(({ name }) => name)).toEqual([]);
});

test('the watch sees a row before and after its change', async () => {
  const member = await server.addMember({ name: 'Before' });
  await takeChangedRows();
  await member.patch('/me', { name: 'After' });
  expect(await takeChangedRows()).toEqual([expect.stringMatching(/^members .*Before/), expect.stringMatching(/^members .*After/)]);
});

test('every write is done once under its Idempotency-Key, unless it says that a repeat is harmless', async () => {
  const writes = operations.filter(({ method, access, isRepeatable }) => method !== 'GET' && access !== 'public' && !isRepeatable);
  expect(writes.length).toBeGreaterThan(40);
  for (const operation of writes) {
    const { name } = operation;
    const caller = await (name.includes('confirmations') ? server.addStaff(WIB_MALL) : records.rightfulCaller(operation));
    if (name.endsWith('/redeem')) await pointsDesk(server.ctx, caller.id).adjust(1);
    const key = randomUUID();
    const call = { ...(await records.validCall(operation, caller)), headers: { 'idempotency-key': key } };
    const { status, body } = await records.send(caller, operation, call);
    if (name === 'POST /me/deletion') {
      expect(await caller.post(`/me/writes/${key}/settle`)).toMatchObject({ status: 401, body: { code: 'sign_in_required' } });
      continue;
    }
    await takeChangedRows();
    const repeat = await records.send(caller, operation, call);
    const fate = (await caller.post(`/me/writes/${key}/settle`)).body;
    expect([name, fate, repeat.status, repeat.body, await takeChangedRows()]).toEqual([name, { outcome: 'done' }, status, body, []]);
  }
});

test.each(Object.entries(ACCESS_TABLE))('%s answers each kind of caller as the table says', async (row, rule) => {
  const operation = operationOf(row);
  expect(operation).toMatchObject({ access: rule.access, permission: rule.access === 'staff' ? rule.permission : undefined });
  const newRecord = NEW_RECORD[row.split(': ')[1] ?? ''];
  const theirs = [records.owner.id, PRIVATE, ...(rule.access === 'staff' ? [WIB_MALL] : [])];

  const statuses: Record<string, number> = {};
  const problems: string[] = [];
  for (const [column, who] of CALLERS.entries()) {
    const caller = await NEW_CALLER[who](operation, rule);
    if (caller.id && operation.path.endsWith('/redeem')) await pointsDesk(server.ctx, caller.id).adjust(1);
    const call = await records.validCall(operation, caller);
    if (newRecord) call.id = await newRecord(call);

    const secrets = secretsFrom(who, rule);
    const isWatched = operation.method !== 'GET' && (rule.statuses[column]! >= 300 || secrets.includes(PRIVATE));
    await takeChangedRows();
    const { status, body } = await records.send(caller, operation, call);
    const changed = isWatched ? (await takeChangedRows()).filter(line => theirs.some(mark => line.includes(mark))) : [];
    statuses[who] = status;

    const answer = (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).toLowerCase();
    problems.push(...secrets.filter(secret => answer.includes(secret.toLowerCase())).map(secret => `shows ${who} ${secret}`));
    problems.push(...changed.map(line => `lets ${who} change ${line}`));
  }
  expect(statuses).toEqual(Object.fromEntries(CALLERS.map((who, column) => [who, rule.statuses[column]])));
  expect(problems).toEqual([]);
});

describe('each role', () => {
  const team: { role: StaffRole; mallId: string; staff: MemberClient }[] = [];
  beforeAll(async () => {
    for (const role of STAFF_ROLES) {
      for (const [mallId, tenantId] of [
        [WIB_MALL, WIB_CAFE],
        [WITA_MALL, WITA_SHOP],
      ] as const) {
        team.push({ role, mallId, staff: await server.addStaffWith({ mallId, role, tenantId: role === 'cashier' ? tenantId : null }) });
      }
    }
  });

  const forStaff = Object.entries(ACCESS_TABLE).filter(([, { permission }]) => permission);
  test.each(forStaff)(
    "is answered by %s as staff or as a stranger, in its own mall and another's",
    async (row, { permission, statuses }) => {
      const operation = operationOf(row);
      for (const { role, mallId, staff } of team) {
        const holdsIt = role === 'manager' || HELD_BY[role].includes(permission!);
        const kind = holdsIt ? (mallId === WIB_MALL ? "the mall's staff" : "another mall's staff") : 'another member';
        const call = await records.validCall(operation, staff);
        call.id = (await NEW_RECORD[row.split(': ')[1] ?? '']?.(call)) ?? call.id;
        const { status } = await records.send(staff, operation, call);
        expect({ role, mallId, status }).toEqual({ role, mallId, status: statuses[CALLERS.indexOf(kind)] });
      }
    }
  );
});

test("staff lists that name no mall hold nothing of another mall's", async () => {
  const lists = operations.filter(({ permission, query }) => permission && permission !== 'members.view' && query.properties?.mallId);
  expect(lists.length).toBeGreaterThan(3);
  for (const operation of lists) {
    const elsewhere = await staffHolding(operation.permission, [WITA_MALL]);
    const { status, body } = await elsewhere.get(operation.path);
    expect([operation.name, status, JSON.stringify(body).includes(`"${WIB_MALL}`)]).toEqual([operation.name, 200, false]);
  }
});

test("a record can't be pulled into the caller's mall by naming that mall in the change", async () => {
  const elsewhere = await server.addStaff(WITA_MALL);
  const changes = operations.filter(
    ({ method, permission }) => method === 'PATCH' && permission && PERMISSIONS[permission].reach === 'mall'
  );
  expect(changes.length).toBeGreaterThan(4);
  for (const operation of changes) {
    const call = { ...(await records.validCall(operation)), body: { mallId: WITA_MALL, mallIds: [WITA_MALL] } };
    expect([operation.name, (await records.send(elsewhere, operation, call)).status]).toEqual([operation.name, 403]);
  }
});
