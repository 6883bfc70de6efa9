import { sql } from 'drizzle-orm';
import { anyPhoto, WIB_CAFE, WIB_MALL } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { rowsOf } from '../../platform/database/Database';
import { members } from '../members/tables';
import { systemFeature } from '../system/feature';

const server = setUpServer();
const code = '000000';

async function signIn(email: string): Promise<string> {
  const { requestId } = (await server.guest.post('/auth/otp/request', { email })).body;
  return (await server.guest.post('/auth/otp/verify', { requestId, code })).body.memberId;
}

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
