import { sql } from 'drizzle-orm';
import { rowsOf } from '../../server/platform/database/Database';
import { type Operation, operationsOf } from '../support/openApi';
import { type Client, clientOf } from './client';
import { WIB_MALL, WITA_MALL } from './fixtures';
import { FOR_MEMBERS, PRIVATE, Records } from './Records';
import { setUpServer } from './testServer';

jest.setTimeout(240_000);

const NOT_PART_OF_THE_API = ['GET /openapi.json', 'GET /auth/authorize', 'POST /auth/authorize'];
/** Members belong to the whole group, so any mall's desk can look one up and adjust their points. */
const isOpenToAllStaff = ({ path }: Operation) => path.startsWith('/staff/members');
/** The record in the path is on show, to members at least. */
const namesContent = ({ path }: Operation) => /^\/(malls|promos|rewards|events|tenants)\//.test(path);
/** They need a one-time code, demo data or a floor plan, which their own tests give them. */
const cannotSucceedHere = ({ path }: Operation) => /^\/(auth\/(otp\/verify|token)|me\/contact\/verify|demo\/|malls\/)/.test(path);

const server = setUpServer();
let records: Records;
let operations: Operation[];
let tables: string[];

beforeAll(async () => {
  records = await Records.add(server);
  operations = operationsOf((await server.guest.get('/openapi.json')).body);
  const named = await rowsOf<{ name: string }>(server.ctx.db, sql`select tablename as name from pg_tables where schemaname = 'public'`);
  tables = named.map(({ name }) => name);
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

async function rowsMentioning(marks: string[]): Promise<string[]> {
  const everyRow = sql.raw(tables.map(table => `select '${table} ' || t::text as line from ${table} t`).join(' union all '));
  const rows = await rowsOf<{ line: string }>(server.ctx.db, sql`select line from (${everyRow}) lines where line ~ ${marks.join('|')}`);
  return rows.map(({ line }) => line);
}

interface Stranger {
  client(): Promise<Client>;
  /** The statuses that it may get, where it has to be refused. */
  refusal(operation: Operation): number[] | false;
  mayNotSee?: string[];
}

const needsSignIn = ({ access }: Operation) => access === 'member' || access === 'staff';
const namesPrivateRecord = (operation: Operation) => operation.path.includes('{') && !namesContent(operation);

const STRANGERS: Record<string, Stranger> = {
  'a guest': {
    client: async () => server.guest,
    refusal: operation => (needsSignIn(operation) ? [401] : namesPrivateRecord(operation) && [404]),
    mayNotSee: [FOR_MEMBERS],
  },
  'a made-up token': {
    client: async () => clientOf(server.app, 'made-up'),
    refusal: ({ access }) => access !== 'public' && [401],
    mayNotSee: [FOR_MEMBERS],
  },
  'another member': {
    client: () => server.addMember(),
    refusal: operation => (operation.access === 'staff' ? [403] : namesPrivateRecord(operation) && [404]),
  },
  "another mall's staff": {
    client: () => server.addStaff(WITA_MALL),
    refusal: operation => namesPrivateRecord(operation) && [403, 404],
  },
};

test('the document lists every route that is served', () => {
  expect(servedRoutes().sort()).toEqual([...operations.map(({ name }) => name), ...NOT_PART_OF_THE_API].sort());
});

test('every route declares an access rule that fits its address', () => {
  const fitting = (path: string) =>
    path.startsWith('/staff/') ? ['staff'] : /^\/me\b/.test(path) ? ['member'] : ['public', 'optional', 'member'];
  expect(operations.filter(({ path, access }) => !fitting(path).includes(String(access))).map(({ name }) => name)).toEqual([]);
});

test("no route shows or changes what isn't the caller's, while the same call works for the one whose it is", async () => {
  const problems: string[] = [];
  for (const operation of operations) {
    const call = await records.validCall(operation);
    const theirs = [records.owner.id, PRIVATE, ...(operation.access === 'staff' ? [WIB_MALL] : [])];
    const before = await rowsMentioning(theirs);

    for (const [who, { client, refusal, mayNotSee = [] }] of Object.entries(STRANGERS)) {
      if (who.endsWith('staff') && isOpenToAllStaff(operation)) continue;
      const { status, body } = await records.send(await client(), operation, call);
      const expected = refusal(operation);
      if (expected ? !expected.includes(status) : status >= 500) problems.push(`${operation.name} answers ${who} with ${status}`);
      const answer = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      const shown = new RegExp([records.owner.id, PRIVATE, ...mayNotSee].join('|'), 'i').exec(answer);
      if (shown) problems.push(`${operation.name} shows ${who} ${shown[0]}`);
    }

    const after = await rowsMentioning(theirs);
    const changed = after.find(row => !before.includes(row)) ?? before.find(row => !after.includes(row));
    if (changed) problems.push(`${operation.name} lets a stranger change ${changed}`);

    // A stranger has claimed that receipt number, as anyone may.
    const rightfulCall = operation.path === '/receipts' ? await records.validCall(operation) : call;
    const { status, body } = await records.send(await records.rightfulCaller(operation), operation, rightfulCall);
    if (status !== 200 && !cannotSucceedHere(operation)) problems.push(`${operation.name} refuses its rightful caller: ${body.reason}`);
  }
  expect(problems).toEqual([]);
});

test("another mall's staff who look a member up get no receipt photo", async () => {
  const staff = await server.addStaff(WITA_MALL);
  for (const operation of operations.filter(isOpenToAllStaff)) {
    const { status, body } = await records.send(staff, operation, await records.validCall(operation));
    expect(status).toBe(200);
    expect(JSON.stringify(body)).not.toContain(`receipt-${PRIVATE}`);
  }
});
