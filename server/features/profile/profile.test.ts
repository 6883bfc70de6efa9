import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { and, eq, getTableColumns, getTableName, isNull, sql } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { PUBLIC_PAGES } from '../../../domain/api/policies';
import { anyPhoto, WIB_CAFE, WIB_MALL } from '../../../tests/api/fixtures';
import { PRIVATE, Records } from '../../../tests/api/Records';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { scratchFolder } from '../../../tests/support/program';
import { listTables } from '../../commands/backup/catalog';
import { APPLICATION } from '../../commands/serving/application';
import { rowsOf } from '../../platform/database/Database';
import { buildApp } from '../../platform/host/buildApp';
import { packagePath } from '../../platform/paths';
import { sha256 } from '../../platform/secrets';
import { issueAuthorizationCode } from '../auth/authorization';
import { members } from '../members/tables';
import { receipts } from '../receipts/tables';
import { systemFeature } from '../system/feature';
import { LEFT_OUT, SECTIONS } from './download/inventory';

const server = setUpServer();
const code = '000000';

async function signIn(email: string): Promise<string> {
  const { requestId } = (await server.guest.post('/auth/otp/request', { email })).body;
  return (await server.guest.post('/auth/otp/verify', { requestId, code })).body.memberId;
}

describe('a write whose answer was lost', () => {
  const rename = (member: MemberClient, key: string, fields = {}) =>
    member.send('PATCH', '/me', { name: key, ...fields }, { 'idempotency-key': key });
  const settle = async (member: MemberClient, key: string) => (await member.post(`/me/writes/${key}/settle`)).body;

  test('is reported as done or refused, to its sender alone', async () => {
    const [member, other] = [await server.addMember(), await server.addMember()];
    await rename(member, 'good');
    const { reason } = (await rename(member, 'bad', { birthDate: '2199-01-01' })).body;
    expect(await settle(other, 'good')).toEqual({ outcome: 'dropped' });
    expect(await settle(member, 'good')).toEqual({ outcome: 'done' });
    expect(await settle(member, 'bad')).toEqual({ outcome: 'refused', reason });
  });

  test('that is reported as dropped is never carried out, however the two requests race', async () => {
    const member = await server.addMember();
    expect([await settle(member, 'late'), await settle(member, 'late')]).toEqual([{ outcome: 'dropped' }, { outcome: 'dropped' }]);
    expect((await rename(member, 'late')).status).toBe(422);
    for (const key of ['a', 'b', 'c', 'd']) {
      const [, { outcome }] = await Promise.all([rename(member, key), settle(member, key)]);
      expect(outcome).toBe((await member.get('/me')).body.name === key ? 'done' : 'dropped');
    }
  });

  test('is not reported as dropped when its key cannot be used up', async () => {
    const member = await server.addMember();
    await server.ctx.db.execute(sql`
      insert into idempotency_keys select ${member.id}::uuid, n::text, '', '{"refusal": {}}', ${server.now.toISOString()}::timestamptz from generate_series(1, 200) n`);
    expect(await settle(member, 'late')).toMatchObject({ code: 'too_many_requests' });
  });
});

test("a member's save does not undo the desk's correction", async () => {
  const [member, staff] = [await server.addMember({ name: 'Ani' }), await server.addStaff(WIB_MALL)];
  const was = { name: 'Ani', birthDate: null, interests: [] };
  await staff.patch(`/staff/members/${member.id}`, { name: 'Ani Lestari' });
  const { body } = await member.patch('/me', { ...was, interests: ['kids'], was });
  expect(body).toMatchObject({ code: 'changed_meanwhile', fields: ['name'], current: { name: 'Ani Lestari' } });
  const saved = await member.patch('/me', { ...body.current, interests: ['kids'], was: body.current });
  expect(saved.body).toMatchObject({ name: 'Ani Lestari', interests: ['kids'] });
});

describe('a new address', () => {
  const request = async (member: MemberClient, contact: object) => (await member.post('/me/contact/request', contact)).body.requestId;

  test('counts only once its code is confirmed, by the member who asked', async () => {
    const [member, other] = [await server.addMember({ email: 'old@example.org' }), await server.addMember()];
    const requestId = await request(member, { email: ' New@Example.org' });
    expect((await member.get('/me')).body.email).toBe('old@example.org');
    expect((await other.post('/me/contact/verify', { requestId, code })).status).toBe(422);
    expect((await server.guest.post('/auth/otp/verify', { requestId, code })).status).toBe(422);
    expect((await member.post('/me/contact/verify', { requestId, code })).body.email).toBe('new@example.org');
    expect(await signIn('new@example.org')).toBe(member.id);
  });

  test('is also confirmed by the code that was asked for first', async () => {
    const member = await server.addMember();
    await request(member, { email: 'twice@example.org' });
    const { codes } = server.ctx;
    server.ctx.codes = { ...codes, fixedCode: '111111' };
    const requestId = await request(member, { email: 'twice@example.org' });
    server.ctx.codes = codes;
    expect((await member.post('/me/contact/verify', { requestId, code })).body.email).toBe('twice@example.org');
  });

  test('signs out every other device, with its push token and a sign-in that is under way', async () => {
    const member = await server.addMember();
    const lost = await server.clientFor(member.id);
    await lost.post('/me/push-token', { token: 'lost-phone' });
    const proof = { codeVerifier: 'v'.repeat(64), redirectUri: 'app://signed-in' };
    const underWay = await issueAuthorizationCode(server.ctx, { ...proof, memberId: member.id, codeChallenge: sha256(proof.codeVerifier) });
    const requestId = await request(member, { email: 'moved@example.org' });
    await member.post('/me/contact/verify', { requestId, code: '999999' });
    expect((await lost.get('/me')).status).toBe(200);

    await member.post('/me/contact/verify', { requestId, code });
    expect((await member.get('/me')).body).toMatchObject({ email: 'moved@example.org', pushTokens: [] });
    expect((await lost.get('/me')).status).toBe(401);
    expect((await server.guest.post('/auth/token', { ...proof, code: underWay })).status).toBe(422);
  });

  test("cannot be another member's", async () => {
    await server.addMember({ phone: '+6281200000001' });
    const member = await server.addMember();
    const requestId = await request(member, { phone: '0812 0000 0001' });
    expect((await member.post('/me/contact/verify', { requestId, code })).body.code).toBe('address_taken');
  });
});

describe('deletion', () => {
  const DETAILS = { name: 'Wulan Zetasari', email: 'zetasari@example.org', phone: '+6281277770001', birthDate: '1988-02-29' };
  const CLAIM = { tenantId: WIB_CAFE, receiptNo: 'DEL-1', purchaseDate: '2027-01-06', amountIdr: 900_000 };
  const key = (name: string) => ({ 'idempotency-key': name });

  async function everythingStored(): Promise<string> {
    const tables = await rowsOf<{ name: string }>(
      server.ctx.db,
      sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`
    );
    const rows = [];
    for (const { name } of tables) rows.push(name, await rowsOf(server.ctx.db, sql`select stored::text from ${sql.raw(name)} stored`));
    return JSON.stringify(rows);
  }

  test('signs out at once, erases every trace at night, and lets nothing be claimed again', async () => {
    const [member, staff] = [await server.addMember(DETAILS), await server.addStaff(WIB_MALL)];
    const photo = await anyPhoto();
    const approved = (await member.upload('/receipts', CLAIM, photo, key('a'))).body;
    const rejected = (await member.upload('/receipts', { ...CLAIM, receiptNo: '', amountIdr: 70_000 }, await anyPhoto(), key('b'))).body;
    await server.runJobs();
    const period = { startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-02-01T00:00:00Z' };
    for (const kind of ['gift', 'draw_entry']) {
      const reward = await staff.post('/staff/rewards', { mallIds: [WIB_MALL], kind, title: 'Prize', costPoints: 10, stock: 5, ...period });
      await member.post(`/rewards/${reward.body.id}/redeem`, undefined, key(kind));
    }
    const ticket = (await member.post('/tickets', { topic: 'receipt', message: 'Zetasari here', refId: rejected.id }, key('c'))).body;
    const written = [
      await staff.post(`/staff/receipts/${rejected.id}/reject`, { reason: 'Blurry, Ms Zetasari' }, key('d')),
      await staff.post(`/staff/members/${member.id}/adjustments`, { points: 5, reason: 'Sorry, Ms Zetasari' }, key('e')),
      await staff.post(`/staff/tickets/${ticket.id}/messages`, { message: 'Hello, Ms Zetasari' }, key('f')),
      await member.post('/me/push-token', { token: 'zetasari-phone' }),
      await server.guest.post('/auth/otp/request', { phone: DETAILS.phone }),
    ];
    expect(written.map(answer => answer.status)).toEqual([200, 200, 200, 200, 200]);
    expect((await member.get('/me/deletion')).body).toEqual({ points: 75, vouchers: 1, drawEntries: 1 });

    expect((await member.post('/me/deletion')).body).toMatchObject({ deletionRequestedAt: server.now.toISOString(), pushTokens: [] });
    expect((await member.get('/me')).status).toBe(401);
    await server.runNightly();
    expect((await staff.post(`/staff/receipts/${approved.id}/reverse`, { reason: 'Ms Zetasari has left' }, key('g'))).status).toBe(200);

    expect((await everythingStored()).match(/.{0,40}(zetasari|81277770001|1988-02-29).{0,40}/gi)).toBeNull();
    expect([await server.ctx.media.get(approved.imageKey), await server.ctx.media.get(rejected.imageKey)]).toEqual([null, null]);
    expect(await server.verify()).toEqual([]);

    const again = await server.clientFor(await signIn(DETAILS.email));
    expect((await again.upload('/receipts', CLAIM, photo)).body.reason).toBe('already submitted');
    const retyped = (await again.upload('/receipts', { ...CLAIM, receiptNo: 'DEL-2' }, photo)).body;
    await server.runJobs();
    expect((await again.get(`/me/receipts/${retyped.id}`)).body.status).toBe('in_review');
  });

  test('neither a photo that cannot be removed nor a member who cannot be erased holds up the others, and both are tried again', async () => {
    const keys: string[] = [];
    for (const receiptNo of ['STUCK-1', 'STUCK-2', 'STUCK-3']) {
      const member = await server.addMember({ name: `Leaver ${receiptNo}` });
      keys.push((await member.upload('/receipts', { ...CLAIM, receiptNo }, await anyPhoto())).body.imageKey);
      await member.post('/me/deletion');
    }
    const { media } = server.ctx;
    const photosLeft = () => Promise.all(keys.map(async photo => (await media.get(photo)) !== null));
    server.ctx.media = { ...media, remove: photo => (photo === keys[0] ? Promise.reject(new Error('EPERM')) : media.remove(photo)) };
    const erase = jest.spyOn(systemFeature, 'erase');
    erase.mockImplementation(async (tx, id) => {
      if (await tx.$count(members, sql`id = ${id} and name = 'Leaver STUCK-2'`)) throw new Error('Cannot erase');
      return [];
    });

    await expect(server.runNightly()).rejects.toThrow('Cannot erase');
    expect((await everythingStored()).match(/Leaver STUCK-\d/g)).toEqual(['Leaver STUCK-2']);
    expect(await photosLeft()).toEqual([true, true, false]);

    erase.mockRestore();
    server.ctx.media = media;
    await server.runNightly();
    expect(await everythingStored()).not.toContain('Leaver');
    expect(await photosLeft()).toEqual([false, false, false]);
  });

  test('a sign-in that was under way gets no access afterwards', async () => {
    const member = await server.addMember();
    await member.post('/me/deletion');
    expect((await (await server.clientFor(member.id)).get('/me')).status).toBe(401);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])('is taken with an empty body labelled %s', async type => {
    const member = await server.addMember();
    expect((await member.post('/me/deletion', undefined, { 'content-type': type })).status).toBe(200);
  });

  test('signing in before the night starts a new account', async () => {
    const member = await server.addMember({ email: 'early@example.org' });
    await member.post('/me/deletion');
    const newId = await signIn('early@example.org');
    await server.runNightly();
    expect(newId).not.toBe(member.id);
    expect(await signIn('early@example.org')).toBe(newId);
  });
});

describe('the public pages', () => {
  const textOf = async (path: string, headers?: Record<string, string>) => String((await server.guest.get(path, headers)).body);
  afterEach(() => server.changeSettings({}));

  test.each(PUBLIC_PAGES)('the draft of /%s is whole in both languages, and quotes the same settings in each', async page => {
    expect(await textOf(`/${page}`)).toMatch(/<html lang="en">.*mailto:/s);
    expect(await textOf(`/${page}`, { 'accept-language': 'id-ID' })).toMatch(/<html lang="id">.*mailto:/s);
    expect(await textOf(`/${page}?lang=en`, { 'accept-language': 'id-ID' })).toContain('<html lang="en">');
    const quoted = (language: string) =>
      readFileSync(packagePath(`brand/pages/${page}.${language}.md`), 'utf8')
        .match(/\{\{\w+\}\}|^#+|^- /gm)
        ?.sort();
    expect(quoted('id')).toEqual(quoted('en'));
  });

  test('the notice follows the settings', async () => {
    await server.changeSettings({ APPROVED_PHOTO_DAYS: '1000' });
    expect(await textOf('/privacy?lang=id')).toContain('disetujui: 1.000 hari');
  });

  test("carry the operator's text as text, and refuse one that is missing or names no setting", async () => {
    const folder = scratchFolder();
    cpSync(packagePath('brand/pages'), folder.path, { recursive: true });
    const use = (text: string) => {
      writeFileSync(join(folder.path, 'privacy.en.md'), text);
      return server.changeSettings({ PAGES_DIR: folder.path });
    };
    await use('## Ours\n\n<script>alert(1)</script> at {{ rate }}');
    expect(await textOf('/privacy')).toContain('<h2>Ours</h2>\n<p>&lt;script&gt;alert(1)&lt;/script&gt; at Rp10.000</p>');
    const start = () => buildApp(server.ctx, APPLICATION);
    await use('{{constructor}}');
    await expect(start()).rejects.toThrow('privacy.en.md has {{constructor}}');
    await use(' ');
    await expect(start()).rejects.toThrow('privacy.en.md is missing or empty');
    folder.remove();
  });
});

describe('the deletion page', () => {
  const stepFor = async (address: string) => String((await server.guest.submit('/deletion', { address })).headers.location);
  const answerTo = async (step: string, fields: Record<string, string>) => String((await server.guest.submit(step, fields)).body);

  test('deletes an account once its code is entered, and not before', async () => {
    const member = await server.addMember({ email: 'leaving@example.org' });
    const step = await stepFor('Leaving@example.org');
    expect(String((await server.guest.get(step)).body)).toMatch(/leaving@example.org.*cannot be undone/s);
    expect(await answerTo(step, { code: '999999' })).toContain('wrong code');
    expect((await member.get('/me')).status).toBe(200);
    expect(await answerTo(step, { code })).toContain('We have your request');
    expect((await member.get('/me')).status).toBe(401);
    expect(await answerTo(await stepFor('leaving@example.org'), { code })).toContain('If you have just asked');
    await server.runNightly();
    expect(await server.ctx.db.$count(members, eq(members.email, 'leaving@example.org'))).toBe(0);
  });

  test('registers nobody', async () => {
    expect(await answerTo(await stepFor('stranger@example.org'), { code })).toContain('No account uses this address');
    expect(await server.ctx.db.$count(members, eq(members.email, 'stranger@example.org'))).toBe(0);
  });

  test("is no way for a number's next owner to delete the account", async () => {
    const { id } = await server.addMember({ phone: '+6281266660001', birthDate: '1975-03-02' });
    server.now = new Date('2027-09-01');
    const step = await stepFor('0812 6666 0001');
    expect(await answerTo(step, { code })).toContain('name="birthDate"');
    expect(await server.ctx.db.$count(members, and(eq(members.id, id), isNull(members.deletionRequestedAt)))).toBe(1);
    expect(await answerTo(step, { code, birthDate: '1975-03-02' })).toContain('We have your request');
  });
});

describe("a member's download", () => {
  async function download(member: MemberClient) {
    const { 'data.json': json, ...photos } = unzipSync((await member.get('/me/data')).body);
    const text = Buffer.from(json!).toString();
    return { text, data: JSON.parse(text), photos };
  }

  test('has a place for every table and column, given or withheld', async () => {
    const tables = await listTables(server.ctx.db);
    const sections = Object.values(SECTIONS);
    const placed = [...sections.map(({ table }) => getTableName(table)), ...Object.values(LEFT_OUT).flat()];
    // Decide in download/inventory.ts, and see that the privacy notice and the feature's `erase` still hold.
    expect(placed.sort()).toEqual(tables.map(({ name }) => name).sort());
    for (const { table, placed } of sections) expect(placed.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
    const naming = tables.filter(({ columns, references }) => columns.includes('member_id') || references.includes('members'));
    expect(naming.filter(({ name }) => LEFT_OUT.aboutNobody.includes(name))).toEqual([]);
  });

  test("holds their records and photos, and nothing of anyone else's or of the checks", async () => {
    const { owner, staff } = await Records.add(server);
    const [alias, other] = await server.addPerson(2);
    const claim = { tenantId: WIB_CAFE, receiptNo: '', purchaseDate: '2027-01-06', amountIdr: 70_000 };
    const inReview = (await owner.upload('/receipts', claim, await anyPhoto(), { 'device-id': 'the-device-0123456789' })).body;
    const others = (await other!.upload('/receipts', { ...claim, receiptNo: 'THEIRS-1' }, await anyPhoto())).body;
    await server.runJobs();
    await owner.post(`/me/receipts/${inReview.id}/correct`, { amountIdr: 80_000 });
    await server.runJobs();
    await staff.post(`/staff/receipts/${inReview.id}/reject`, { reason: 'Torn' });

    const { text, data, photos } = await download(owner);
    const idsIn = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();
    const listed = async (path: string) => idsIn((await owner.get(`${path}?limit=100`)).body.items);
    expect(data.account).toMatchObject([{ id: owner.id, email: `${PRIVATE.toLowerCase()}@example.org` }]);
    expect(data.today.balance).toBe((await owner.get('/me')).body.pointsBalance);
    for (const [section, path] of Object.entries({
      receipts: '/me/receipts',
      pointTransactions: '/me/points',
      vouchers: '/me/vouchers',
      drawEntries: '/me/draw-entries',
      tickets: '/me/tickets',
    })) {
      expect([section, idsIn(data[section])]).toEqual([section, await listed(path)]);
    }
    expect(data.receipts).toContainEqual(
      expect.objectContaining({ rejectReason: 'Torn', earlierVersions: [expect.objectContaining({ amountIdr: 70_000 })] })
    );
    expect(data.notifications).toContainEqual(expect.objectContaining({ body: expect.stringContaining('Torn') }));
    expect(data.tenantNames[WIB_CAFE]).toEqual(expect.any(String));

    const stored = await server.ctx.db.select().from(receipts).where(eq(receipts.memberId, owner.id));
    const kept = await Promise.all(
      stored.map(async ({ imageKey }) => [`photos/${imageKey}`, imageKey && (await server.ctx.media.get(imageKey))] as const)
    );
    const hashed = (files: (readonly [string, Uint8Array | string | null])[]) =>
      files.flatMap(([name, photo]) => (photo ? `${name} ${sha256(Buffer.from(photo))}` : [])).sort();
    expect(hashed(Object.entries(photos))).toEqual(hashed(kept));
    expect(Object.keys(photos)).toContain(`photos/${inReview.imageKey}`);

    expect(stored).toContainEqual(expect.objectContaining({ deviceHash: sha256('the-device-0123456789'), decidedBy: staff.id }));
    const notTheirs = [staff.id, other!.id, others.id, 'THEIRS-1', sha256(owner.token), sha256('the-device-0123456789')];
    expect(notTheirs.filter(secret => text.includes(secret))).toEqual([]);
    expect(text).not.toMatch(/no_number|reviewReasons|spotCheck|allowance|hash|"reading"|transcript/i);
    expect(await download(alias!)).toMatchObject({ data: { receipts: [] }, photos: {} });
  });

  test('can be fetched ten times an hour', async () => {
    const member = await server.addMember();
    for (let count = 0; count < 10; count++) await download(member);
    expect((await member.get('/me/data')).status).toBe(429);
  });
});
