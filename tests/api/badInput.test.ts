import { randomUUID } from 'node:crypto';
import { AUTHORIZE_PATH } from '../../domain/api/auth';
import { SIGNED_IN_PATH } from '../../domain/api/webApp';
import { MAX_IMAGE_BYTES } from '../../domain/api/media';
import { BRAND } from '../../domain/brand/brand';
import { MAX_BODY_BYTES } from '../../server/platform/http/errors';
import { addressOf, asText, type Fields, type Operation, operationsOf } from '../support/openApi';
import type { Client } from './client';
import { ODD_TEXTS, oddCursorsOf, oddValuesOf } from './oddValues';
import { type Call, Records } from './Records';
import { setUpServer } from './testServer';

// A request that hangs fails its test by this limit.
jest.setTimeout(240_000);

const server = setUpServer();
let records: Records;
let operations: Operation[];
let faults: string[];
/** Looking a token up would be a third of this file's time, and only an accepted write can change the answer. */
const callers = new Map<string, ReturnType<typeof server.identify>>();

beforeAll(async () => {
  records = await Records.add(server);
  const { identify } = server;
  server.identify = (ctx, token, isUnattended) => callers.get(token) ?? callers.set(token, identify(ctx, token, isUnattended)).get(token)!;
  operations = operationsOf((await server.guest.get('/openapi.json')).body);
});
beforeEach(() => {
  faults = [];
});

function note(name: string, input: unknown, { status }: { status: number }): void {
  if (status < 300 && !name.startsWith('GET')) callers.clear();
  if (status >= 500)
    faults.push(
      `${name} answered ${status} to ${JSON.stringify(input)
        .replace(/(.)\1{9,}/g, '$1…')
        .slice(0, 400)}`
    );
}

/** Sends each change of a valid call. After a write that was accepted it starts from a new record, which can be written again. */
async function sendEach(changesOf: (operation: Operation, valid: Call) => Partial<Call>[] | Promise<Partial<Call>[]>): Promise<void> {
  for (const operation of operations) {
    const start = async () => {
      const valid = await records.validCall(operation);
      const state = { valid, caller: await records.rightfulCaller(operation), changes: await changesOf(operation, valid) };
      callers.clear();
      return state;
    };
    let state = await start();
    for (let i = 0; i < state.changes.length; i++) {
      const call = { ...state.valid, headers: { 'idempotency-key': randomUUID() }, ...state.changes[i] };
      const answer = await records.send(state.caller, operation, call);
      note(operation.name, state.changes[i], answer);
      if (answer.status === 200 && ['POST', 'DELETE'].includes(operation.method)) state = await start();
    }
  }
}

test('odd values in any field of a body give no server error', async () => {
  await sendEach(({ body }, valid) => (body ? oddValuesOf(body, valid.body).map(odd => ({ body: odd })) : []));
  expect(faults).toEqual([]);
});

test('odd ids, queries and headers give no server error', async () => {
  await sendEach(({ path, method, query }, valid) => [
    ...(path.includes('{') ? [...ODD_TEXTS.filter(text => text !== '\ud800'), '../x.jpg', valid.id.toUpperCase()] : []).map(id => ({ id })),
    ...oddValuesOf(query, valid.query)
      .filter(odd => Object.keys(odd ?? {}).length > 0)
      .map(odd => ({ query: odd as Fields })),
    ...(method === 'GET' ? [] : ['', 'ÿ\\"', 'k'.repeat(5_000)]).map(odd => ({
      headers: { 'idempotency-key': odd, 'accept-language': odd },
    })),
  ]);
  expect(faults).toEqual([]);
});

test('cursors that were tampered with give no server error', async () => {
  await sendEach(async (operation, valid) => {
    if (!operation.query.properties?.cursor) return [];
    // A counter is named by either of two fields, so neither is required.
    const isNeeded = (name: string) =>
      operation.query.required?.includes(name) || (name === 'tenantId' && operation.name.endsWith('/uses'));
    const required = Object.fromEntries(Object.entries(valid.query).filter(([name]) => isNeeded(name)));
    const { body } = await records.send(await records.rightfulCaller(operation), operation, { ...valid, query: { ...required, limit: 1 } });
    if (!body.nextCursor) faults.push(`${operation.name} has no second page to try`);
    return body.nextCursor ? oddCursorsOf(body.nextCursor).map(cursor => ({ query: { ...required, cursor } })) : [];
  });
  expect(faults).toEqual([]);
});

const FORM = 'multipart/form-data; boundary=b';
const part = (name: string, content: string, more = '') =>
  `--b\r\ncontent-disposition: form-data; name="${name}"${more}\r\n\r\n${content}\r\n`;
const file = (content: string, name = 'image') => part(name, content, '; filename="a.jpg"\r\ncontent-type: image/jpeg');

const BROKEN_JSON = [
  '',
  '{',
  '{"a":1e999}',
  '{"__proto__":{"a":1}}',
  '\0',
  '['.repeat(50_000) + ']'.repeat(50_000),
  `"${'x'.repeat(MAX_BODY_BYTES)}"`,
];

function brokenForms(valid: Fields): string[] {
  const fields = Object.entries(valid)
    .flatMap(([name, value]) => (name === 'image' ? [] : part(name, asText(value))))
    .join('');
  const photo = records.photo.toString('latin1');
  const whole = [
    '',
    file(''),
    file('not a photo'),
    file(photo.slice(0, 700)),
    file('x'.repeat(MAX_IMAGE_BYTES + 1)),
    file(photo) + file(photo),
    file(photo, 'other'),
    part('image', 'text'),
    part('__proto__', 'x') + file(photo),
    part('', 'x') + file(photo),
    part('more', 'x').repeat(100) + file(photo),
    part('more', '{', '\r\ncontent-type: application/json') + file(photo),
    part('more', 'x', '\r\ncontent-type: text/plain; charset=unknown') + file(photo),
    fields + file(photo),
  ];
  return [
    '',
    '--b\r\n',
    'no boundary here',
    fields + '--b\r\nbroken',
    fields + file(photo).slice(0, 500),
    ...whole.map(rest => `${fields}${rest}--b--\r\n`),
  ];
}

test('broken JSON, broken forms and wrong content types give no server error', async () => {
  for (const operation of operations.filter(({ method }) => method !== 'GET')) {
    const { id, body } = await records.validCall(operation);
    const caller: Client = await records.rightfulCaller(operation);
    const payloads = [
      ...BROKEN_JSON.map(payload => ['application/json', payload]),
      ...['text/plain', 'application/xml', 'multipart/form-data', FORM, ';'].map(type => [type, 'a=1']),
      ...(operation.isMultipart ? brokenForms(body as Fields) : []).map(payload => [FORM, payload]),
    ] as [string, string][];
    for (const [type, payload] of payloads) {
      const answer = await caller.send(operation.method, addressOf(operation, id, {}), Buffer.from(payload, 'latin1'), {
        'content-type': type,
      });
      note(operation.name, [type, payload], answer);
    }
  }
  expect(faults).toEqual([]);
});

test('the sign-in page takes odd links and forms without a server error', async () => {
  const link = {
    redirect_uri: `${BRAND.linkScheme}://${SIGNED_IN_PATH}`,
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
    request: randomUUID(),
  };
  for (const odd of [...ODD_TEXTS, '語\r\n', 'a\0@example.org']) {
    for (const name of [...Object.keys(link), 'state', 'ui_locales', 'address', 'code']) {
      const address = `${AUTHORIZE_PATH}?${new URLSearchParams({ ...link, [name]: odd })}`;
      const form = new URLSearchParams(
        name === 'code' ? { code: odd } : { address: `${randomUUID()}@example.org`, [name]: odd }
      ).toString();
      note('the page', { [name]: odd }, await server.guest.get(address));
      note(
        'its form',
        { [name]: odd },
        await server.guest.send('POST', address, form, { 'content-type': 'application/x-www-form-urlencoded' })
      );
    }
  }
  expect(faults).toEqual([]);
});

test('the jobs and the nightly run get through whatever was accepted', async () => {
  await server.runJobs();
  await server.runNightly();
  expect((await server.guest.get('/health')).status).toBe(200);
});
