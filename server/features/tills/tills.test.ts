import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import type { TillProfile, Transcript } from '../../../domain/claims/till';
import { UNREADABLE } from '../../../reader/verdict/verdict';
import { claimsOn } from '../../../tests/api/claims';
import { anyPhoto, WIB_MALL, WITA_MALL } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { printedBy, profileFor, type Sale, TILLS, verdictOn } from '../../../tests/api/tillFixtures';
import type { TillPrint } from '../../demo/receipt/demoTill';
import { rowsOf } from '../../platform/database/Database';
import { removeDiscardedImages } from '../../platform/media/discard';
import { receiptTranscripts } from '../receipts/tables';
import { catchUpOnExamples } from '../receipts/teachTills';
import { lockTills, MAX_EXAMPLES_A_TILL, MAX_TILLS, withinBounds } from './relearn';
import { learnSpecimen } from './specimens';
import { tillExamples } from './tables';

const server = setUpServer();
const { submit, settled } = claimsOn(server);

const NAME = 'Kopi Seruni';
const NAMED = { ...TILLS.second, heading: NAME };

let staff: MemberClient;
let tenantId: string;
let opened: string[] = [];
let sales = 0;

async function addTenant(name: string): Promise<string> {
  const { body } = await staff.post('/staff/tenants', { mallId: WIB_MALL, name, category: 'culinary', floor: 'G', unit: 'Atrium' });
  opened.push(body.id);
  return body.id;
}

beforeEach(async () => {
  staff = await server.addStaff(WIB_MALL);
  // Every test uses the same tills, which an earlier test's tenants would share.
  for (const id of opened) await staff.patch(`/staff/tenants/${id}`, { isArchived: true });
  opened = [];
  tenantId = await addTenant(NAME);
});

type Printer = TillPrint | ((sale: Sale) => Transcript);

/** A new sale, whose paper is what the reader sees from now on. */
function ringUp(printer: Printer) {
  sales++;
  const sale = { receiptNo: `KS-${10_000 + ((sales * 7_919) % 90_000)}`, purchaseDate: '2027-01-06', amountIdr: 100_000 + 1_500 * sales };
  const transcript = typeof printer === 'function' ? printer(sale) : printedBy(printer, sale);
  server.read = async (_photo, claim) => verdictOn(transcript, claim);
  return { sale, transcript };
}

/** The claim as the desk sees it, once it has been read. */
async function claim(printer: Printer, fields: object = {}, member?: MemberClient) {
  const { id } = await settled(member ?? (await server.addMember()), { tenantId, ...ringUp(printer).sale, ...fields });
  return (await staff.get(`/staff/receipts/${id}`)).body;
}

const decide = async (action: string, { id }: { id: string }, body?: object) =>
  (await staff.post(`/staff/receipts/${id}/${action}`, body)).body;

async function thrice<Result>(step: () => Promise<Result>): Promise<[Result, Result, Result]> {
  return [await step(), await step(), await step()];
}

const teach = (printer: Printer, member?: MemberClient) => thrice(async () => decide('approve', await claim(printer, {}, member)));
const shown = async (id = tenantId) => (await staff.get(`/staff/tenants/${id}/tills`)).body;
const exampleCounts = async (id?: string) => (await shown(id)).tills.map(({ examples }: { examples: number }) => examples);
const rowIn = async (path: string) => (await staff.get(path)).body.items.find((item: { tenantId: string }) => item.tenantId === tenantId);
const hints = (mallId = WIB_MALL) => rowIn(`/malls/${mallId}/till-hints`);

const sendSpecimen = async (fields: Sale, photo?: Buffer, headers?: Record<string, string>) =>
  staff.upload(`/staff/tenants/${tenantId}/specimens`, { ...fields }, photo ?? (await anyPhoto()), headers);

async function addSpecimen(printer: Printer): Promise<void> {
  await sendSpecimen(ringUp(printer).sale);
  await server.runJobs();
}

async function specimenPhotos(): Promise<number> {
  await removeDiscardedImages(server.ctx);
  let photos = 0;
  for await (const key of server.ctx.media.keys()) if (key.startsWith('specimen-')) photos++;
  return photos;
}

const typedUp = ({ receiptNo, amountIdr }: Sale) => [NAME.toUpperCase(), `NO. STRUK: ${receiptNo}`, '06/01/2027', `TOTAL ${amountIdr}`];
const reprint = (sale: Sale) => ['*** REPRINT ***', ...printedBy(TILLS.first, sale)];

describe('decisions at the desk', () => {
  test('a till stays known once its photos have been removed for their age', async () => {
    await teach(TILLS.first);
    await server.travelDays(731);
    await server.runNightly();
    expect((await shown()).tills).toMatchObject([{ isKnown: true, examples: 3, imageKey: null }]);
  });

  test('three approvals make a till known, and its fourth receipt is approved by itself', async () => {
    const approvals = await teach(TILLS.first);
    expect(approvals.map(({ tillExamples }) => tillExamples)).toEqual([1, 2, 3]);
    expect(await claim(TILLS.first)).toMatchObject({ status: 'auto_approved' });
    expect(await claim(typedUp)).toMatchObject({ status: 'in_review', reviewReasons: ['unknown_till'] });

    expect((await shown()).tills).toMatchObject([{ isKnown: true, examples: 3, specimens: 0, imageKey: approvals[2].imageKey }]);
    expect(await rowIn('/staff/tills')).toEqual({ tenantId, knownTills: 1, examples: 3, claims: 5, autoApproved: 1 });
  });

  test('a tenant changes its till, and three approvals teach the new one beside the old', async () => {
    await teach(TILLS.first);
    const approvals = await teach(NAMED);
    expect(approvals).toMatchObject([1, 2, 3].map(tillExamples => ({ reviewReasons: ['unknown_till'], tillExamples })));
    expect([await claim(NAMED), await claim(TILLS.first)]).toMatchObject([{ status: 'auto_approved' }, { status: 'auto_approved' }]);
    expect(await rowIn('/staff/tills')).toMatchObject({ knownTills: 2, examples: 6 });
  });

  test("three accounts' automatic approvals teach nothing until staff confirm them", async () => {
    const claims = await thrice(() => claim(NAMED));
    await server.runJobs();
    expect(claims.map(({ status }) => status)).toEqual(['auto_approved', 'auto_approved', 'auto_approved']);
    expect([await exampleCounts(), await hints()]).toEqual([[], undefined]);

    for (const [index, unseen] of claims.entries()) expect(await decide('confirm', unseen)).toMatchObject({ tillExamples: index + 1 });
    expect(await claim(typedUp)).toMatchObject({ reviewReasons: ['unknown_till'] });
  });

  test('what is learnt is what staff corrected the claim to', async () => {
    const rightId = await addTenant('Bakso Kenari');
    await thrice(async () => {
      const wrong = await claim(TILLS.first, { receiptNo: randomUUID() });
      await decide('approve', wrong, { tenantId: rightId, receiptNo: wrong.reading.receiptNos[0] });
    });
    expect([await exampleCounts(), await exampleCounts(rightId)]).toEqual([[], [3]]);
    expect(await claim(TILLS.first)).toMatchObject({ status: 'in_review' });
    expect(await claim(TILLS.first, { tenantId: rightId })).toMatchObject({ status: 'auto_approved' });
  });

  test('a rejection teaches nothing, nor does the approval of a paper that is no sale', async () => {
    await decide('reject', await claim(TILLS.first), { reason: 'Not ours' });
    expect(await decide('approve', await claim(reprint))).toMatchObject({ status: 'approved', tillExamples: null });
    await server.runJobs();
    expect(await exampleCounts()).toEqual([]);
  });

  test('a reversed example is unlearnt, and one that is partly refunded is not', async () => {
    const [first, second] = await teach(TILLS.first);
    expect(await decide('reverse', first, { reason: 'One item came back', refundIdr: 20_000 })).toMatchObject({ status: 'approved' });
    expect(await claim(TILLS.first)).toMatchObject({ status: 'auto_approved' });

    await decide('reverse', second, { reason: 'Forged' });
    expect([await exampleCounts(), await hints()]).toEqual([[2], undefined]);
    expect(await claim(TILLS.first)).toMatchObject({ reviewReasons: ['tenant_mismatch'] });
  });

  test("colleagues' approvals that are made at once all count", async () => {
    const desks = await thrice(async () => ({ colleague: await server.addStaff(WIB_MALL), id: (await claim(TILLS.first)).id }));
    // Held up behind a fourth writer, none can finish before the others have begun.
    const approvals = await server.ctx.db.transaction(async tx => {
      await lockTills(tx, tenantId);
      const underWay = desks.map(({ colleague, id }) => colleague.post(`/staff/receipts/${id}/approve`));
      await sleep(400);
      return underWay;
    });
    expect((await Promise.all(approvals)).map(({ body }) => body.tillExamples).sort()).toEqual([1, 2, 3]);
    expect(await claim(TILLS.first)).toMatchObject({ status: 'auto_approved' });
  });

  test('a till outlives the erasure of the member who taught it, and nothing of theirs does', async () => {
    const member = await server.addMember({ name: 'Wulandari Prameswari' });
    // With no label, and where it could pass for a part of the shop's name.
    await teach({ ...TILLS.first, letterhead: [...TILLS.first.letterhead, 'Wulandari Prameswari', 'Lantai 2'] }, member);
    const tables = sql`select t::text from till_examples t union all select t::text from receipt_transcripts t`;
    const traces = () => rowsOf(server.ctx.db, sql`select t from (${tables}) stored where t ~* ${`wulandari|${member.id}`}`);
    expect(await traces()).toHaveLength(6);

    await member.post('/me/deletion');
    await server.runNightly();
    expect(await traces()).toEqual([]);
    expect((await shown()).tills).toMatchObject([{ isKnown: true, examples: 3, imageKey: null }]);
    expect(await claim(TILLS.first)).toMatchObject({ status: 'auto_approved' });
  });
});

describe('a claim that was read before transcripts were kept', () => {
  async function approveUntranscribed(member?: MemberClient) {
    const waiting = await claim(TILLS.first, {}, member);
    await server.ctx.db.delete(receiptTranscripts).where(eq(receiptTranscripts.receiptId, waiting.id));
    return decide('approve', waiting);
  }

  test("is read again, once no member's claim is waiting", async () => {
    expect(await approveUntranscribed()).toMatchObject({ tillExamples: null });
    await submit(await server.addMember());
    await server.runJobs();
    expect(await exampleCounts()).toEqual([]);
    await server.runJobs();
    expect(await exampleCounts()).toEqual([1]);
  });

  test('teaches nothing when it is reversed while its photo is being read', async () => {
    const approved = await approveUntranscribed();
    const { read } = server;
    server.read = jest.fn(async (photo, checked) => {
      await decide('reverse', approved, { reason: 'Forged' });
      return read(photo, checked);
    });
    await server.runJobs();
    expect(server.read).toHaveBeenCalledTimes(1);
    expect(await exampleCounts()).toEqual([]);
  });

  test('is taken up again when its job is lost', async () => {
    await approveUntranscribed();
    await catchUpOnExamples(server.ctx);
    await server.ctx.db.execute(sql`delete from pgboss.job where name = 'read-example'`);
    await server.runJobs();
    expect(await exampleCounts()).toEqual([]);
    await server.travelDays(1);
    await server.runJobs();
    expect(await exampleCounts()).toEqual([1]);
  });
});

describe('specimens', () => {
  test('three make a till known before any claim, to the server and to the phones of that mall', async () => {
    await thrice(() => addSpecimen(TILLS.first));
    expect(await shown()).toMatchObject({ tills: [{ isKnown: true, examples: 3, specimens: 3 }], specimens: [] });
    expect(await claim(TILLS.first)).toMatchObject({ status: 'auto_approved' });

    const { tillHints } = await hints();
    expect(tillHints).toHaveLength(1);
    expect(JSON.stringify(tillHints)).not.toMatch(/sentosa|kenanga|5550142/i);
    expect(await hints(WITA_MALL)).toBeUndefined();
  });

  test('one paper counts once, however often it is sent or claimed', async () => {
    const [{ sale }, photo, before] = [ringUp(TILLS.first), await anyPhoto(), await specimenPhotos()];
    const send = () => sendSpecimen(sale, photo, { 'idempotency-key': 'one' });
    const { body } = await send();
    expect((await send()).body).toEqual(body);
    expect((await shown()).specimens).toEqual([{ id: body.id, receiptNo: sale.receiptNo, problem: null }]);

    const again = await sendSpecimen({ ...sale, receiptNo: sale.receiptNo.toLowerCase() });
    expect([again.status, again.body.code]).toEqual([409, 'already_an_example']);
    const claimed = await settled(await server.addMember(), { tenantId, ...sale });
    expect(await decide('approve', claimed)).toMatchObject({ status: 'approved', tillExamples: null });
    expect([await exampleCounts(), await specimenPhotos()]).toEqual([[1], before + 1]);
  });

  test.each([
    [
      'no_sale',
      'a reprint',
      (sale: Sale): typeof server.read =>
        async (_photo, checked) =>
          verdictOn(reprint(sale), checked),
    ],
    ['unreadable', 'a blank photo', () => async () => UNREADABLE],
    ['unreadable', 'a photo that crashes the reader', () => () => Promise.reject(new Error('crashed'))],
  ])('staff are told "%s" of %s, whose photo is not kept, and can try the paper again', async (problem, _what, readerOf) => {
    const [{ sale }, before, { read }] = [ringUp(TILLS.first), await specimenPhotos(), server];
    server.read = readerOf(sale);
    await sendSpecimen(sale);
    await server.runJobs();
    expect([await shown(), await specimenPhotos()]).toMatchObject([{ tills: [], specimens: [{ problem }] }, before]);

    server.read = read;
    await sendSpecimen(sale);
    await server.runJobs();
    expect(await shown()).toMatchObject({ tills: [{ examples: 1 }], specimens: [] });
  });
});

test("a specimen's photo that cannot be removed holds up nobody, and goes later", async () => {
  const before = await specimenPhotos();
  await addSpecimen(TILLS.first);
  const failing = jest.spyOn(server.ctx.media, 'remove').mockRejectedValue(new Error('EPERM'));
  const { status } = await staff.send('DELETE', `/staff/tills/${(await shown()).tills[0].id}`);
  failing.mockRestore();
  expect([status, await specimenPhotos()]).toEqual([200, before]);
});

test("forgetting a till removes its specimens' photos, and leaves claims and other tills alone", async () => {
  const [approved] = await teach(TILLS.first);
  await addSpecimen(TILLS.second);
  const before = await specimenPhotos();
  const forget = (id: string) => staff.send('DELETE', `/staff/tills/${id}`);
  const { id } = (await shown()).tills[0];
  // A colleague adds to the till that is about to be forgotten.
  await addSpecimen(TILLS.first);

  expect([(await forget(id)).status, (await forget(id)).status]).toEqual([200, 404]);
  expect([await exampleCounts(), await specimenPhotos(), await hints()]).toEqual([[1], before, undefined]);
  expect((await staff.get(`/media/${approved.imageKey}`)).status).toBe(200);
  expect(await claim(TILLS.first)).toMatchObject({ reviewReasons: ['tenant_mismatch'] });
});

test('a till keeps only its latest examples, with their photos', async () => {
  const [photo, before] = [await anyPhoto(), await specimenPhotos()];
  const ids = [];
  for (let specimens = 0; specimens < MAX_EXAMPLES_A_TILL + 2; specimens++) {
    const { sale, transcript } = ringUp(TILLS.first);
    ids.push((await learnSpecimen(server.ctx, { ...sale, tenantId }, photo, transcript)).id);
  }
  const kept = await server.ctx.db.select().from(tillExamples).where(eq(tillExamples.tenantId, tenantId)).orderBy(tillExamples.position);
  expect(kept.map(({ id }) => id)).toEqual(ids.slice(2));
  expect([await exampleCounts(), await specimenPhotos()]).toEqual([[MAX_EXAMPLES_A_TILL], before + MAX_EXAMPLES_A_TILL]);
});

test('a tenant keeps only its latest tills: odd papers never push a known one out, and known ones leave room to learn', () => {
  const tills = (from: number, profile: TillProfile | null) =>
    Array.from({ length: MAX_TILLS + 1 }, (_, index) => ({ examples: [from + index], profile }));
  const [known, odd] = [tills(0, profileFor(TILLS.first)), tills(100, null)];
  expect(withinBounds([...known, ...odd])).toEqual([...known.slice(1).reverse(), ...odd.slice(1).reverse()]);
});

test("the reader is given the names of the mall's other current tenants", async () => {
  await staff.patch(`/staff/tenants/${await addTenant('Bakso Kenari')}`, { aliases: ['CV Kenari'] });
  const read = jest.fn(server.read);
  server.read = read;
  await settled(await server.addMember(), { tenantId });
  expect(read.mock.calls[0]![1].otherTenantNames?.sort()).toEqual(['Bakso Kenari', 'CV Kenari', 'Kedai Barat', 'Mebel Barat']);
});
