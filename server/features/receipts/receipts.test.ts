import { eq } from 'drizzle-orm';
import type { Reading } from '../../../domain/claims/reading';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import { balanceOf, claimsOn, freshNumber } from '../../../tests/api/claims';
import { anyPhoto, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { pointsDesk } from '../../../tests/api/pointsDesk';
import { honestVerdict, type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { single } from '../../platform/database/Database';
import { idempotencyKeys } from '../../platform/idempotency/tables';
import { eraseReceipts } from './erase';
import { newPhotoKey, removeOrphanPhotos } from './photos';
import { readClaim, readClaimJob, rescueStuckClaims } from './readClaim';
import { receipts, receiptTranscripts } from './tables';

const server = setUpServer();
const { submit, readAs, settled, inReview, withdraw } = claimsOn(server);
let member: MemberClient;
let other: MemberClient;

beforeEach(async () => {
  [member, other] = [await server.addMember(), await server.addMember()];
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.runJobs();
  const stored: string[] = [];
  for await (const key of server.ctx.media.keys()) stored.push(key);
  const claimed = (await server.ctx.db.select().from(receipts)).flatMap(({ imageKey }) => imageKey ?? []);
  expect(stored.sort()).toEqual(claimed.sort());
});

const rowOf = async (id: string) => single(await server.ctx.db.select().from(receipts).where(eq(receipts.id, id)));
const historyOf = async (client: MemberClient) => (await client.get('/me/receipts')).body.items;

describe('a claim', () => {
  it.each(['235000', '235.000', '235,000', 'Rp 235.000,00', '235,000.00', 'Rp235.000,-'])('of %s earns 23 points', async amountIdr => {
    expect(await settled(member, { amountIdr })).toMatchObject({ status: 'auto_approved', amountIdr: 235_000, points: 23, newBalance: 23 });
    expect(await balanceOf(member)).toBe(23);
  });

  it('names a tier that it gained, and a waiting request hears of it', async () => {
    await pointsDesk(server.ctx, member.id).earn(990);
    const { body } = await submit(member);
    const waiting = member.get(`/me/receipts/${body.id}?wait=20`);
    await server.runJobs();
    expect((await waiting).body).toMatchObject({ tierGained: 'gold', timeline: [{ step: 'submitted' }, { step: 'auto_approved' }] });
  });

  it.each([
    [{ amountIdr: 49_999 }, 'below_minimum'],
    [{ purchaseDate: '2027-01-07' }, 'future_date'],
    [{ purchaseDate: '2026-12-29' }, 'too_old'],
    [{ mallId: WITA_MALL }, 'tenant_not_in_mall'],
  ])('with %j is refused, and leaves a row without a photo', async (fields, code) => {
    const { status, body } = await submit(member, fields);
    expect([status, body.code]).toEqual([422, code]);
    expect(await historyOf(member)).toMatchObject([{ id: body.receiptId, status: 'rejected', rejectReason: body.reason, imageKey: null }]);
  });

  it("counts the seventh day to its end by the mall's clock", async () => {
    const fields = { tenantId: WITA_SHOP, purchaseDate: '2026-12-30' };
    await server.travelTo('2027-01-06T15:59:59Z');
    expect((await submit(member, fields)).status).toBe(200);
    await server.travelTo('2027-01-06T16:00:00Z');
    expect((await submit(member, fields)).body.code).toBe('too_old');
    expect((await submit(member, { purchaseDate: '2026-12-30' })).status).toBe(200);
  });

  it.each([
    { amountIdr: 'lots' },
    { amountIdr: 1_000_000_001 },
    { purchaseDate: '2027-02-30' },
    { receiptNo: 'x'.repeat(65) },
    { tenantId: 'none' },
  ])('with the bad field %j leaves nothing', async fields => {
    expect((await submit(member, fields)).status).toBe(422);
    expect(await historyOf(member)).toEqual([]);
  });

  it('is one of ten a day, and the eleventh can be sent again tomorrow', async () => {
    await submit(member, { amountIdr: 100 });
    const answers = await Promise.all(Array.from({ length: 12 }, () => submit(member)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(10);
    const [fields, photo] = [{ receiptNo: freshNumber(), purchaseDate: '2027-01-06' }, await anyPhoto()];
    const send = () => submit(member, fields, photo, { 'idempotency-key': 'eleventh' });
    expect(await send()).toMatchObject({ status: 422, body: { code: 'daily_limit', retryAfterSeconds: 12 * 3600 } });
    expect(await historyOf(member)).toHaveLength(11);
    expect((await member.get('/me/claim-allowance')).body.claimsLeft).toBe(0);
    await server.travelTo('2027-01-06T17:00:00Z');
    expect((await send()).status).toBe(200);
  });

  it.each([235_000, 40_000])('of %d that is retried gets its first answer', async amountIdr => {
    const [fields, photo] = [{ receiptNo: freshNumber(), amountIdr }, await anyPhoto()];
    const send = () => submit(member, fields, photo, { 'idempotency-key': 'retry' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect(await historyOf(member)).toHaveLength(1);
    const found = await member.get('/me/uploads/retry');
    expect([found.status, found.body, (await member.get('/me/uploads/never-sent')).status]).toEqual([first.status, first.body, 404]);
  });

  it('is not acknowledged when its photo or its job cannot be stored', async () => {
    jest.spyOn(server.ctx.media, 'put').mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(server.ctx.jobs, 'enqueue').mockRejectedValueOnce(new Error('connection lost'));
    expect([(await submit(member)).status, (await submit(member)).status]).toEqual([503, 503]);
    expect(await historyOf(member)).toEqual([]);
  });

  it("shows its photo to its owner and that mall's staff alone", async () => {
    const { id, imageKey } = await settled(member);
    const viewers = [member, await server.addStaff(WIB_MALL), await server.addStaff(WITA_MALL), other, server.guest];
    const answers = await Promise.all(viewers.map(viewer => viewer.get(`/media/${imageKey}`)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404]);
    expect((await other.get(`/me/receipts/${id}`)).status).toBe(404);
  });
});

describe('duplicates', () => {
  it('are found however the number is typed, while the first is still pending', async () => {
    await submit(member, { receiptNo: 'INV-007' });
    for (const receiptNo of [' inv 007 ', '1NV/OO7', '0INV007', 'INV-7']) {
      expect(await submit(other, { receiptNo })).toMatchObject({ status: 409, body: { reason: 'already submitted' } });
    }
  });

  it('sent at once leave one claim', async () => {
    const receiptNo = freshNumber();
    const answers = await Promise.all([member, other, member, other].map(client => submit(client, { receiptNo })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it.each([{ receiptNo: '' }, { receiptNo: '-' }, { receiptNo: '7', hasNoNumber: true }])('never arise from %j', async fields => {
    for (const client of [member, other]) expect(await settled(client, fields)).toMatchObject({ status: 'in_review', receiptNo: null });
  });
});

describe('review instead of approval', () => {
  it.each([
    ['below_minimum', 50_000, 49_500],
    ['above_ceiling', 10_000_500, 10_000_000],
  ])('is for %s', async (reason, amountIdr, totalIdr) => {
    readAs({ totalIdr });
    expect(await rowOf((await settled(member, { amountIdr })).id)).toMatchObject({ status: 'in_review', reviewReasons: [reason] });
  });

  it('follows a reader that crashed, a job that keeps dying, and one that is lost twice', async () => {
    server.read = () => Promise.reject(new Error('crashed'));
    const crashed = await settled(member);
    readAs({});
    const [dying, lost] = [(await submit(member)).body, (await submit(member)).body];
    await readClaimJob.run(server.ctx, { receiptId: dying.id }, 4);
    for (const status of ['pending', 'in_review']) {
      await server.travelTo(addMs(server.now, 11 * MINUTE_MS));
      await rescueStuckClaims(server.ctx);
      expect((await rowOf(lost.id)).status).toBe(status);
    }
    for (const { id } of [crashed, dying, lost]) expect((await rowOf(id)).reviewReasons).toEqual(['reader_failed']);
  });

  it('is for the same photo, whatever was typed and read', async () => {
    const photo = await anyPhoto();
    await settled(member, {}, photo);
    expect((await rowOf((await settled(other, { tenantId: WIB_SHOP, amountIdr: 90_000 }, photo)).id)).reviewReasons).toEqual(['repeat']);
  });

  it.each<[string, Partial<Reading>, Partial<Reading>, string]>([
    ['a second printed number', { receiptNos: ['A-1', 'B-1'] }, { receiptNos: ['b1'] }, 'in_review'],
    ['the same moment', { purchaseTime: '10:00:05' }, { purchaseTime: '10:00:05' }, 'in_review'],
    ['the same minute, with seconds unread', { purchaseTime: '10:01:05' }, { purchaseTime: '10:01' }, 'in_review'],
    ['other seconds', { purchaseTime: '10:02:05' }, { purchaseTime: '10:02:45' }, 'auto_approved'],
    ['the same number on another total', { receiptNos: ['C-1'] }, { receiptNos: ['C-1'], totalIdr: 235_500 }, 'auto_approved'],
    ['only the same total', {}, {}, 'auto_approved'],
  ])('depends on the readings: %s', async (_name, first, second, status) => {
    readAs(first);
    await settled(member);
    readAs(second);
    expect((await settled(other, { tenantId: WIB_SHOP })).status).toBe(status);
  });

  it('holds when workers read copies at once, and when one job runs twice', async () => {
    const claimants = [member, other, await server.addMember(), await server.addMember()];
    const ids = await Promise.all(claimants.map(async client => (await submit(client)).body.id));
    server.read = async (_photo, claim) => honestVerdict({ ...claim, receiptNo: 'RACE-1' });
    await Promise.all([...ids, ...ids].map(id => readClaim(server.ctx, id)));
    expect((await Promise.all(claimants.map(balanceOf))).sort()).toEqual([0, 0, 0, 23]);
  });
});

it('erases photos and read text, and still knows the receipt afterwards', async () => {
  const receiptNo = freshNumber();
  const [paid, waiting] = [await settled(member, { receiptNo }), (await submit(member)).body];
  for (const key of await server.ctx.db.transaction(tx => eraseReceipts(tx, member.id))) await server.ctx.media.remove(key);
  expect(await rowOf(paid.id)).toMatchObject({ imageKey: null, reading: null, receiptNo: null, points: 23 });
  expect((await submit(other, { receiptNo })).status).toBe(409);
  expect((await settled(other, { receiptNo, tenantId: WIB_SHOP })).status).toBe('in_review');
  expect(await rowOf(waiting.id)).toMatchObject({ status: 'rejected', reading: null });
});

it('leaves the photos of an earlier database alone', async () => {
  const key = 'receipt-2026-12-01-earlier.jpg';
  await server.ctx.media.put(key, await anyPhoto());
  await removeOrphanPhotos(server.ctx);
  expect(await server.ctx.media.get(key)).not.toBeNull();
  await server.ctx.media.remove(key);
});

it('removes a photo that a crash left behind, but not one that may be in flight', async () => {
  await submit(member);
  const key = newPhotoKey(server.ctx);
  await server.ctx.media.put(key, await anyPhoto());
  await removeOrphanPhotos(server.ctx);
  expect(await server.ctx.media.get(key)).not.toBeNull();
  await server.travelDays(2);
  await removeOrphanPhotos(server.ctx);
  expect(await server.ctx.media.get(key)).toBeNull();
});

it('offers no sample receipt outside the demo', async () => {
  expect((await member.get('/demo/sample-receipt')).status).toBe(404);
});

describe('a photo', () => {
  it('is decoded only for a claim that the rules would keep it for', async () => {
    const undecodable = (await anyPhoto()).subarray(0, 1_200);
    const codeFor = async (fields = {}) => (await submit(member, fields, undecodable)).body.code;
    expect([await codeFor(), await historyOf(member)]).toEqual(['not_an_image', []]);
    const { receiptNo } = await settled(member);
    await server.changeSettings({ CLAIMS_PER_DAY: '1' });
    const codes = [await codeFor({ amountIdr: 1_000 }), await codeFor({ receiptNo }), await codeFor()];
    await server.changeSettings({});
    expect(codes).toEqual(['below_minimum', 'already_submitted', 'daily_limit']);
  });

  async function keptAfter(days: number, claims: Record<string, { imageKey: string }>): Promise<string[]> {
    await server.travelDays(days);
    await server.runNightly();
    const kept = await Promise.all(
      Object.entries(claims).map(async ([name, { imageKey }]) => ((await server.ctx.media.get(imageKey)) ? [name] : []))
    );
    return kept.flat();
  }

  it('is kept for 90 days from a rejection, withdrawal or reversal, for 730 from an approval, and while its claim waits', async () => {
    const staff = await server.addStaff(WIB_MALL);
    const [rejected, withdrawn, waiting] = [await inReview(member), await inReview(member), await inReview(member)];
    const [approved, reversed] = [await settled(member), await settled(member)];
    const claims = { rejected, withdrawn, waiting, approved, reversed };
    await server.ctx.db.insert(receiptTranscripts).values({ receiptId: rejected.id }).onConflictDoNothing();
    await withdraw(member, withdrawn.id);
    await server.travelDays(10);
    await staff.post(`/staff/receipts/${rejected.id}/reject`, { reason: 'Torn' });
    await staff.post(`/staff/receipts/${reversed.id}/reverse`, { reason: 'Not theirs' });

    expect(await keptAfter(79, claims)).toEqual(Object.keys(claims));
    expect(await keptAfter(2, claims)).toEqual(['rejected', 'waiting', 'approved', 'reversed']);
    expect(await keptAfter(10, claims)).toEqual(['waiting', 'approved']);
    expect(await server.ctx.db.$count(receiptTranscripts, eq(receiptTranscripts.receiptId, rejected.id))).toBe(0);
    expect(await keptAfter(628, claims)).toEqual(['waiting', 'approved']);
    expect(await keptAfter(2, claims)).toEqual(['waiting']);
    expect(await historyOf(member)).toHaveLength(5);
  });

  it('stays while a ticket about it waits for staff, and for 30 days after their answer', async () => {
    const staff = await server.addStaff(WIB_MALL);
    const claims = { waiting: await inReview(member), answered: await inReview(member), closed: await inReview(member) };
    const ask = async ({ id }: { id: string }) => {
      await withdraw(member, id);
      return (await member.post('/tickets', { topic: 'receipt', message: 'Why?', refId: id })).body.id;
    };
    const [, answered, closed] = [await ask(claims.waiting), await ask(claims.answered), await ask(claims.closed)];
    expect(await keptAfter(91, claims)).toEqual(Object.keys(claims));
    await staff.post(`/staff/tickets/${answered}/messages`, { message: 'It was torn' });
    await staff.post(`/staff/tickets/${closed}/close`);
    expect(await keptAfter(29, claims)).toEqual(['waiting', 'answered']);
    expect(await keptAfter(2, claims)).toEqual(['waiting']);
  });

  it('that cannot be removed holds up no other, and goes on a later night', async () => {
    const claims = { stuck: await inReview(member), next: await inReview(member) };
    for (const { id } of Object.values(claims)) await withdraw(member, id);
    const { remove } = server.ctx.media;
    const failing = jest.spyOn(server.ctx.media, 'remove');
    failing.mockImplementation(key => (key === claims.stuck.imageKey ? Promise.reject(new Error('EIO')) : remove(key)));
    expect(await keptAfter(91, claims)).toEqual(['stuck']);
    failing.mockRestore();
    expect(await keptAfter(1, claims)).toEqual([]);
  });
});

describe('what one person stores', () => {
  it('stops at 30 refused claims a day, across their accounts and in a rush, while a good claim is still taken', async () => {
    const accounts = await server.addPerson(2);
    const tooSmall = (n: number) => submit(accounts[n % 2]!, { amountIdr: 1_000 }, undefined, { 'idempotency-key': `small-${n}` });
    const answers = await Promise.all(Array.from({ length: 34 }, (_, n) => tooSmall(n)));
    const over = answers.filter(({ body }) => body.code !== 'below_minimum');
    expect(over).toMatchObject(
      Array(4).fill({
        status: 422,
        body: { code: 'daily_limit', bound: 'refused', reason: expect.stringContaining('refused today'), retryAfterSeconds: 12 * 3_600 },
      })
    );
    expect((await Promise.all(accounts.map(historyOf))).flat()).toHaveLength(30);
    expect((await submit(accounts[0]!)).status).toBe(200);
    expect((await submit(other, { amountIdr: 1_000 })).body.code).toBe('below_minimum');

    await server.travelDays(1);
    expect((await tooSmall(answers.indexOf(over[0]!))).body.code).toBe('below_minimum');
  });

  it('stops at 200 photos that are not approved, until one is', async () => {
    const [first, second] = (await server.addPerson(2)) as [MemberClient, MemberClient];
    const { id, ...waiting } = await rowOf((await inReview(first)).id);
    const copies = Array.from({ length: 199 }, () => ({ ...waiting, numberKey: null, imageKey: newPhotoKey(server.ctx) }));
    for (const { imageKey } of copies) await server.ctx.media.put(imageKey, Buffer.alloc(1));
    await server.ctx.db.insert(receipts).values(copies);
    await server.travelDays(1);

    const { receiptNo } = await settled(other);
    for (const fields of [{ receiptNo: freshNumber() }, { receiptNo }])
      expect(await submit(second, fields)).toMatchObject({
        status: 422,
        body: { code: 'daily_limit', bound: 'unapproved', reason: expect.stringContaining('waiting or were rejected') },
      });
    await (await server.addStaff(WIB_MALL)).post(`/staff/receipts/${id}/approve`, {});
    expect((await submit(second)).status).toBe(200);
  });

  it('stops at 200 remembered refusals a day, and later ones are still answered', async () => {
    const { db } = server.ctx;
    const withdrawNothing = (key: string) => member.post(`/me/receipts/${member.id}/withdraw`, undefined, { 'idempotency-key': key });
    const isTheirs = eq(idempotencyKeys.memberId, member.id);
    await withdrawNothing('first');
    const first = single(await db.select().from(idempotencyKeys).where(isTheirs));
    await db.insert(idempotencyKeys).values(Array.from({ length: 198 }, (_, n) => ({ ...first, key: String(n) })));
    for (const key of ['last', 'over']) expect((await withdrawNothing(key)).status).toBe(404);
    expect(await db.$count(idempotencyKeys, isTheirs)).toBe(200);
  });
});
