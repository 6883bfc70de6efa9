import { createHash } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { TillStanding } from '../../domain/claims/tillTeaching';
import { sum } from '../../domain/common/sum';
import { addMs, DAY_MS } from '../../domain/common/time';
import { restoreBackup } from '../../server/commands/backup/restore';
import { lastUses, sessions } from '../../server/features/auth/tables';
import { FEATURES } from '../../server/features/features';
import { members } from '../../server/features/members/tables';
import { receipts } from '../../server/features/receipts/tables';
import { knownMigrations } from '../../server/platform/database/migrations';
import type { Storage } from '../../server/platform/storage/storage';
import { clientOf } from '../api/client';
import { anyPhoto } from '../api/fixtures';
import { honestVerdict, TestServer } from '../api/testServer';
import { printedBy, TILLS } from '../api/tillFixtures';
import {
  type Answer,
  frozenServer as frozen,
  RELEASED_BACKUP,
  RELEASED_MIGRATION_COUNT,
  ROOMY_ALLOWANCE,
  unpackDataFolder,
} from './frozen';
import { describeOnPostgres, openPlace, type Place, setUpPlaces } from './places';

const places = setUpPlaces();

async function openDataFolder(): Promise<Storage> {
  const place = await places.embedded();
  unpackDataFolder(place.DATA_DIR);
  const storage = await openPlace(place);
  // The job queue goes by the database's own clock, so its jobs are brought up to the day on which the test runs.
  await storage.connection.executeSql(
    `update pgboss.job set start_after = now() - interval '1 second', keep_until = now() + interval '1 day' where state = 'created'`
  );
  return storage;
}

async function openRestored(place: Place, migrations = knownMigrations()): Promise<Storage> {
  const target = await openPlace(place, []);
  await restoreBackup(target, RELEASED_BACKUP, { migrations }).finally(() => target.connection.close());
  return openPlace(place);
}

/**
 * Leaves out what is answered otherwise on purpose: a reworded reason, whose code stands for it, the mall that every ledger row now has,
 * which of several vouchers a promo shows, the part of a month that now opens the dashboard's chart, and the words of a plain offer for a higher tier.
 */
const comparable = (body: object): object =>
  JSON.parse(JSON.stringify(body), (_key, value) => {
    if (value?.rejectCode === 'below_minimum') delete value.rejectReason;
    if (value?.balanceAfter !== undefined && value.mallId === null) delete value.mallId;
    if (value?.collected > 1) delete value.voucherId;
    if (value?.offer === null && value.minTier) delete value.body;
    if (value?.categories && value.months) value.months.unshift({});
    return value;
  });

/** The tests run in order: those that only read come first, and then the clock moves on. */
function opensWhole(open: () => Promise<Storage>, { hasQueuedJobs = false } = {}): void {
  const server = new TestServer();
  const as = (name: string) => clientOf(server.app, frozen.tokens[name]);
  const ledgerProblems = async () => (await Promise.all(FEATURES.map(feature => feature.verify?.(server.ctx) ?? []))).flat();

  async function expectAnswers(answers: Answer[]): Promise<void> {
    for (const { body, ...request } of answers) {
      const today = await as(request.as).get(request.url, { 'accept-language': request.language });
      expect({ request, body: today.body }).toMatchObject({ request, body: comparable(body) });
    }
  }

  beforeAll(async () => {
    server.now = new Date(frozen.now);
    server.read = async (_photo, claim) => ({ ...honestVerdict(claim), transcript: printedBy(TILLS.first, claim) });
    await server.start({ storage: await open() });
    await server.changeSettings(ROOMY_ALLOWANCE);
    // The upgrade renews staff's sessions by the database's own clock.
    await server.travelTo(frozen.now);
  });
  afterAll(() => server.stop());

  test('members and staff are still signed in, and every answer holds what the release answered', () => expectAnswers(frozen.answers));

  test('every photo, artwork, logo and drawing is the same to the byte', async () => {
    for (const { key, sha256 } of frozen.images) {
      const { body } = await as('Staff A').get(`/media/${key}`);
      expect({ key, sha256: createHash('sha256').update(body).digest('hex') }).toEqual({ key, sha256 });
    }
  });

  test('staff are managers of their malls', async () => {
    const managers = ['mall-a', 'mall-b'].map(mallId => ({ mallId, role: 'manager' }));
    expect((await as('Staff A').get('/me')).body.grants).toMatchObject(managers);
    expect((await as('Staff B').get('/staff/grants')).body.items).toMatchObject([{ name: 'Staff A' }, { name: 'Staff B', ...managers[1] }]);
  });

  test('an account that was signed in counts as lately used', async () => {
    const used = await server.ctx.db.select().from(lastUses);
    const signedIn = await server.ctx.db.select().from(sessions);
    expect(signedIn.length).toBeGreaterThan(0);
    expect(used.map(({ memberId }) => memberId)).toEqual(expect.arrayContaining(signedIn.map(({ memberId }) => memberId)));
  });

  test('the ledger is in order', async () => {
    expect(await ledgerProblems()).toEqual([]);
  });

  test("every row and audit entry has its mall, and the malls' books add up to the members' points", async () => {
    const report = async (name: string, query: string) => (await as('Staff A').get(`/staff/reports/${name}?from=2025-01-01&${query}`)).body;
    const balances = await server.ctx.db.select({ points: members.pointsBalance }).from(members);
    expect(await report('points', '')).toMatchObject({
      closing: sum(balances.map(({ points }) => points)),
      malls: [
        { mallId: 'mall-a', earned: 2_567, redeemed: -200, expired: -1_130, adjusted: -60 },
        { mallId: 'mall-b', earned: 453, adjusted: -7 },
      ],
    });
    const { items } = (await as('Member A').get('/me/history?mallId=mall-a&type=adjust')).body;
    expect(items).toMatchObject([{ points: 25 }, { points: -41 }]);
    expect((await report('audit', 'mallId=mall-b&q=reversed')).items).toMatchObject([{ memberName: 'Member D', facts: ['Points: −7'] }]);
    expect((await report('audit', 'mallId=mall-b&q=adjusted')).items).toEqual([]);
  });

  test('a repeated write gets its stored answer, and changes nothing', async () => {
    for (const { as: name, language, url, key, sent, photo, status, body } of frozen.repeats) {
      const headers = { 'idempotency-key': key, 'accept-language': language };
      const again = await (photo ? as(name).upload(url, sent, Buffer.from(photo, 'base64'), headers) : as(name).post(url, sent, headers));
      expect({ url, status: again.status, body: again.body }).toMatchObject({ url, status, body });
    }
    await expectAnswers(frozen.answers.filter(({ url }) => url.startsWith('/me/history') || url === '/me/vouchers'));
  });

  test('sign-ins that were under way can be finished', async () => {
    for (const { url, sent, memberId } of frozen.signIns) expect((await server.guest.post(url, sent)).body).toMatchObject({ memberId });
  });

  if (hasQueuedJobs) {
    test('the queued jobs are done', async () => {
      await server.runJobs();
      const { items } = (await as('Member A').get('/me/notifications')).body;
      expect(items).toEqual(expect.arrayContaining(frozen.owedNotifications.map(owed => expect.objectContaining(owed))));
      expect(await server.ctx.media.get(frozen.photoToErase)).toBeNull();
    });
  }

  test('pending claims earn their points, and the member who asked for it is erased', async () => {
    await server.travelTo(frozen.afterWork.now);
    await server.runJobs();
    await server.runNightly();
    await expectAnswers(frozen.afterWork.answers);
    expect(await server.ctx.media.get(frozen.photoToErase)).toBeNull();
  });

  test('a receipt that was paid is not paid again, at its own tenant or at another', async () => {
    const claim = async (tenantId: string) =>
      (await as('Staff B').upload('/receipts', { ...frozen.paidReceipt, tenantId }, await anyPhoto())).body;
    expect(await claim('tenant-c')).toMatchObject({ code: 'already_submitted' });
    const { id } = await claim('tenant-a');
    await server.runJobs();
    expect((await as('Staff A').get(`/staff/receipts/${id}`)).body).toMatchObject({ status: 'in_review', reviewReasons: ['repeat'] });
  });

  test('two accounts on one mailbox are now one person', async () => {
    const { id } = (await as('Member C').get('/me')).body;
    const isSuspended = async (name: string) => (await as(name).get('/me')).body.suspension !== null;
    await as('Staff A').post(`/staff/members/${id}/suspend`, { reason: 'Forgery' });
    expect(await Promise.all(['Member D', 'Member A'].map(isSuspended))).toEqual([true, false]);
    await as('Staff A').post(`/staff/members/${id}/reinstate`);
  });

  test('points expire on their day, and the ledger stays in order', async () => {
    await server.travelTo(frozen.afterExpiry.now);
    await server.runNightly();
    await expectAnswers(frozen.afterExpiry.answers);
    expect(await ledgerProblems()).toEqual([]);
  });

  test('tills are learnt from what staff had approved, a photo a sweep, and from claims that were still in review', async () => {
    async function examplesAfterSweep() {
      await server.runJobs();
      const standings: TillStanding[] = (await as('Staff A').get('/staff/tills')).body.items;
      return Object.fromEntries(standings.filter(({ examples }) => examples > 0).map(({ tenantId, examples }) => [tenantId, examples]));
    }
    expect(await examplesAfterSweep()).not.toMatchObject({ 'tenant-a': 2 });
    for (let sweep = 0; sweep < 4; sweep++) await examplesAfterSweep();
    expect(await examplesAfterSweep()).toEqual({ 'tenant-a': 2, 'tenant-c': 2 });

    const [waiting] = (await as('Staff A').get('/staff/receipts?tenantId=tenant-c')).body.items;
    await as('Staff A').post(`/staff/receipts/${waiting.id}/approve`);
    expect(await examplesAfterSweep()).toEqual({ 'tenant-a': 2, 'tenant-c': 3 });
    expect((await as('Staff A').get('/staff/tenants/tenant-c/tills')).body.tills).toMatchObject([{ isKnown: true }]);
  });

  test('photos count their life from the upgrade, however long ago their claims were rejected', async () => {
    const { db } = server.ctx;
    const isRejected = and(eq(receipts.status, 'rejected'), isNotNull(receipts.imageKey));
    await db
      .update(receipts)
      .set({ decidedAt: new Date('2020-01-01') })
      .where(isRejected);
    async function keptIn(days: number): Promise<number> {
      // The upgrade is dated by the database's own clock.
      await server.travelTo(addMs(new Date(), days * DAY_MS));
      await server.runNightly();
      return db.$count(receipts, isRejected);
    }
    expect([(await keptIn(89)) > 0, await keptIn(91)]).toEqual([true, 0]);
  });
}

describe('the released data folder', () => {
  opensWhole(openDataFolder, { hasQueuedJobs: true });
});

describe('the released backup, restored into the embedded database', () => {
  opensWhole(async () => openRestored(await places.embedded()));
});

describeOnPostgres('the released backup, restored into PostgreSQL', () => {
  opensWhole(async () => openRestored(await places.onPostgres()));
});

describeOnPostgres('a PostgreSQL database in the released schema, upgraded by a start', () => {
  opensWhole(async () => openRestored(await places.onPostgres(), knownMigrations().slice(0, RELEASED_MIGRATION_COUNT)));
});

describeOnPostgres('released records', () => {
  /** What the query gives once the released data, with these rows added, has been upgraded. */
  async function upgraded(added: string, query: string): Promise<unknown[]> {
    const place = await places.onPostgres();
    const released = await openPlace(place, []);
    await restoreBackup(released, RELEASED_BACKUP, { migrations: knownMigrations().slice(0, RELEASED_MIGRATION_COUNT) });
    await released.connection.executeSql(added).finally(() => released.connection.close());
    const { connection } = await openPlace(place);
    return (await connection.executeSql(query).finally(() => connection.close())).rows;
  }

  test("a tenant's promo binds its voucher to that tenant, unless the voucher is not valid in the tenant's mall", async () => {
    const added = `
      insert into voucher_templates (id, mall_ids, title, terms, per_member_limit, total_limit, valid_days, created_at)
      select id, array[id], id, '', 1, 1, 1, now() from malls;
      insert into promos (id, mall_ids, title, body, member_only, starts_at, ends_at, tenant_id, voucher_template_id, created_at)
      select id, '{mall-a,mall-b}', id, '', true, now(), now() + '1 day', 'tenant-a', id, now() from malls`;
    expect(await upgraded(added, `select id from promos where not binds_voucher`)).toEqual([{ id: 'mall-b' }]);
  });

  test('a template that was made for a reward takes its new title, and one that staff chose or changed keeps its own', async () => {
    const added = `
      insert into voucher_templates (id, mall_ids, title, terms, per_member_limit, total_limit, valid_days, created_at)
      select id, '{mall-a}', 'Old', '', most, 10000000, 30, now() from (values ('made', 10000), ('changed', 10000), ('chosen', 5)) t(id, most);
      insert into audit_log (action, target_id, at) values ('voucher_template.update', 'changed', now());
      insert into rewards (id, kind, mall_ids, title, cost_points, stock, supplied, starts_at, ends_at, voucher_template_id)
      select id, 'voucher', mall_ids, 'New', 1, 1, 1, now(), now() + '1 day', id from voucher_templates where title = 'Old'`;
    const following = await upgraded(added, `select id, reward_id from voucher_templates where title = 'New'`);
    expect(following).toEqual([{ id: 'made', reward_id: 'made' }]);
  });
});
