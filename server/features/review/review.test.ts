import { eq } from 'drizzle-orm';
import { balanceOf, claimsOn, freshNumber } from '../../../tests/api/claims';
import { anyPhoto, WIB_CAFE, WIB_MALL, WIB_SHOP, WITA_MALL, WITA_SHOP } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';
import { auditLog } from '../../platform/audit/tables';
import { notifications } from '../notifications/tables';
import { readClaim } from '../receipts/readClaim';
import { receipts } from '../receipts/tables';
import { shownVersions } from './tables';

const server = setUpServer();
const { submit, readAs, showPaper, settled, inReview, corrected, withdraw } = claimsOn(server);
let member: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  [member, staff] = [await server.addMember(), await server.addStaff(WIB_MALL)];
});

const act = (id: string, action: string, body?: object, by = staff) => by.post(`/staff/receipts/${id}/${action}`, body);
const idsOf = (list: { id: string }[]) => list.map(({ id }) => id);

it("lists a mall's claims oldest first with counts, never decides one by itself, and sums them up", async () => {
  const east = await server.addStaff(WITA_MALL);
  await server.travelTo('2027-06-01T05:00:00Z');
  const old = await inReview(member, { tenantId: WITA_SHOP });
  await server.travelDays(4);
  const young = await settled(member, { tenantId: WITA_SHOP, receiptNo: '' });
  await settled(member, { tenantId: WITA_SHOP });
  await inReview(member);

  const { body } = await east.get('/staff/receipts?limit=1');
  expect(body).toMatchObject({ items: [{ id: old.id, isOverdue: true }], counts: { waiting: 2, overdue: 1 } });
  for (const [query, { id }] of [
    [`cursor=${body.nextCursor}`, young],
    ['reason=no_number', young],
    ['isOverdue=true', old],
  ]) {
    expect(idsOf((await east.get(`/staff/receipts?${query}`)).body.items)).toEqual([id]);
  }
  expect((await east.get(`/staff/receipts?mallId=${WIB_MALL}`)).status).toBe(403);

  await act(old.id, 'approve', undefined, east);
  expect((await east.get('/staff/receipts/summary')).body).toMatchObject({
    claims: 3,
    autoApproved: 1,
    decidedLate: 1,
    medianDecisionMinutes: 4 * 24 * 60,
    tenants: [
      {
        tenantId: WITA_SHOP,
        reviewed: 2,
        reasons: [
          { reason: 'no_number', count: 1 },
          { reason: 'unreadable', count: 1 },
        ],
      },
    ],
  });
});

it.each(['approve', 'reject', 'reverse'])("lets no member, other mall's staff or claimant %s", async action => {
  const { id } = await inReview(staff);
  for (const by of [member, staff, await server.addStaff(WITA_MALL)])
    expect((await act(id, action, { reason: 'no' }, by)).status).toBe(403);
});

it('pays once when two staff approve at once', async () => {
  const { id } = await inReview(member);
  const colleague = await server.addStaff(WIB_MALL);
  const answers = await Promise.all([staff, colleague].map(by => act(id, 'approve', {}, by)));
  expect(answers.map(({ body }) => body.status ?? body.code).sort()).toEqual(['already_decided', 'approved']);
  expect(await balanceOf(member)).toBe(23);
  expect(await server.ctx.db.select().from(auditLog).where(eq(auditLog.targetId, id))).toMatchObject([{ action: 'receipt.approve' }]);
});

it('runs the rules again on corrections, counting the seven days from submission', async () => {
  const taken = await settled(member);
  const { id } = await inReview(member);
  await server.travelDays(9);
  for (const [changes, code] of [
    [{ amountIdr: 40_000 }, 'below_minimum'],
    [{ purchaseDate: '2026-12-29' }, 'too_old'],
    [{ purchaseDate: '2027-01-07' }, 'future_date'],
    [{ tenantId: WITA_SHOP }, 'tenant_not_in_mall'],
    [{ receiptNo: taken.receiptNo }, 'already_submitted'],
  ] as const) {
    expect((await act(id, 'approve', changes)).body.code).toBe(code);
  }
  const { body } = await act(id, 'approve', { amountIdr: '120.000', purchaseDate: '2026-12-30' });
  expect(body).toMatchObject({ status: 'approved', points: 12, decidedBy: staff.id });
  expect(body.timeline).toMatchObject(['submitted', 'in_review', 'corrected', 'approved'].map(step => ({ step })));
});

it("gives a kept alias to the reader with the tenant's next receipt", async () => {
  await act((await inReview(member, { tenantId: WIB_SHOP })).id, 'approve', { alias: 'PT KAYU JATI' });
  const read = (server.read = jest.fn(server.read));
  await settled(member, { tenantId: WIB_SHOP });
  expect(read.mock.calls[0]?.[1].tenantNames).toEqual(['Mebel Barat', 'PT KAYU JATI']);
});

it("frees a rejected junk photo's number for its owner, and tells the claimant why", async () => {
  readAs({ totalIdr: null, receiptNos: [] }, ['unreadable']);
  const { id } = await settled(member, { receiptNo: 'INV-7' });
  expect((await act(id, 'reject', { reason: ' ' })).status).toBe(422);
  await act(id, 'reject', { preset: 'photo_unclear' });
  expect((await member.get(`/me/receipts/${id}`, { 'accept-language': 'id' })).body.rejectReason).toMatch(/kurang jelas/);
  expect(await server.ctx.db.select().from(notifications).where(eq(notifications.targetId, id))).toMatchObject([{ kind: 'receipt' }]);
  readAs({});
  expect((await settled(await server.addMember(), { receiptNo: 'INV-7' })).points).toBe(23);
});

it('reverses an approved receipt once, which keeps its number', async () => {
  const { id, receiptNo } = await settled(member);
  expect((await act(id, 'reverse', { reason: 'Refunded' })).body).toMatchObject({
    status: 'rejected',
    rejectReason: 'Refunded',
    points: 0,
  });
  expect((await act(id, 'reverse', { reason: 'Again' })).status).toBe(409);
  expect(await balanceOf(member)).toBe(0);
  expect((await submit(member, { receiptNo })).status).toBe(409);
});

it('shows look-alikes, also rejected ones, and only counts those of other malls', async () => {
  const photo = await anyPhoto();
  await settled(member, { tenantId: WITA_SHOP }, photo);
  const first = await settled(member, {}, photo);
  await act(first.id, 'reject', { preset: 'claimed_before' });
  const { body } = await staff.get(`/staff/receipts/${(await settled(member, {}, photo)).id}`);
  expect(body).toMatchObject({ reviewReasons: ['repeat'], lookAlikes: [{ id: first.id }], lookAlikesElsewhere: 1 });
  expect(idsOf(body.recentClaims)).toEqual([first.id]);
});

it('does not pay for a clear photo of a receipt that staff approved unread', async () => {
  const receiptNo = freshNumber();
  readAs({ totalIdr: null, receiptNos: [] }, ['unreadable']);
  await act((await settled(member, { receiptNo })).id, 'approve');
  readAs({ receiptNos: ['SECOND-1', receiptNo] });
  expect((await settled(member, { receiptNo: 'SECOND-1' })).status).toBe('in_review');
});

it('searches decided claims by number, total, name and address', async () => {
  const { id } = await settled(await server.addMember({ name: 'Seeker 100%', email: 'seeker@example.org' }), {
    receiptNo: 'FND-01',
    amountIdr: 777_000,
  });
  for (const q of ['fnd 01', 'Rp777.000', 'seeker', '%', 'Seeker@example.org']) {
    expect(idsOf((await staff.get(`/staff/receipts/decided?q=${encodeURIComponent(q)}`)).body.items)).toEqual([id]);
  }
  expect((await staff.get('/staff/receipts/decided?q=99999999999999999999')).body.items).toEqual([]);
});

it("never keeps another tenant's name as an alias, and names that tenant", async () => {
  readAs({ heading: 'KEDAI  BARAT.' }, ['tenant_mismatch']);
  const { id } = await settled(member, { tenantId: WIB_SHOP });
  expect((await staff.get(`/staff/receipts/${id}`)).body.headingTenantName).toBe('Kedai Barat');

  const refusal = { status: 422, body: { reason: expect.stringContaining('the name of Kedai Barat') } };
  expect(await act(id, 'approve', { alias: 'KEDAI  BARAT.' })).toMatchObject(refusal);
  expect(await balanceOf(member)).toBe(0);
  expect(await staff.patch(`/staff/tenants/${WIB_SHOP}`, { aliases: ['kedai-barat'] })).toMatchObject(refusal);
  const outlet = { mallId: WIB_MALL, category: 'culinary', floor: '2', unit: '2-09', aliases: ['KEDAI BARAT'] };
  expect(await staff.post('/staff/tenants', { ...outlet, name: 'Warung Baru' })).toMatchObject(refusal);

  // A chain's second outlet has the same name, and another mall's tenant is no neighbour.
  expect((await staff.post('/staff/tenants', { ...outlet, name: 'Kedai Barat' })).status).toBe(200);
  expect((await act(id, 'approve', { alias: 'Butik Timur' })).status).toBe(200);
});

it("finds decided claims by their member's phone number, however it is typed", async () => {
  const { id } = await settled(await server.addMember({ phone: '+6281255500011' }));
  const lookAlike = await settled(member, { receiptNo: '081255500022' });
  const search = async (q: string) => idsOf((await staff.get(`/staff/receipts/decided?q=${encodeURIComponent(q)}`)).body.items);
  for (const typed of ['081255500011', '+62 812-5550-0011', '6281255500011']) expect(await search(typed)).toEqual([id]);
  expect(await search('081255500022')).toEqual([lookAlike.id]);
});

describe('a claim that its member puts right', () => {
  const own = async (id: string) => (await member.get(`/me/receipts/${id}`)).body;
  const correct = (id: string, fields: object, headers?: Record<string, string>) =>
    member.post(`/me/receipts/${id}/correct`, fields, headers);
  const stepsOf = ({ timeline }: { timeline: { step: string }[] }) => timeline.map(({ step }) => step);

  async function mistyped(slip: object = { amountIdr: 55_000 }, ...printed: Parameters<typeof showPaper>) {
    const paper = showPaper(...printed);
    return { paper, ...(await settled(member, { ...paper, ...slip })) };
  }

  it.each([
    ['total', 'amountIdr', 55_000],
    ['number', 'receiptNo', 'X-1'],
    ['date', 'purchaseDate', '2027-01-05'],
    ['tenant', 'tenantId', WIB_CAFE],
  ])('says that its %s differs, and is paid at once for what is offered', async (doubt, field, typed) => {
    const { id, paper, ...claim } = await mistyped({ [field]: typed }, { tenantId: WIB_SHOP });
    const offer = { [field]: paper[field], ...(doubt === 'tenant' && { tenantName: 'Mebel Barat' }) };
    expect([claim.status, claim.doubts, claim.offer, claim.correctionsLeft]).toEqual(['in_review', [doubt], offer, 2]);

    const receipt = await corrected(member, id, offer);
    expect(receipt).toMatchObject({ ...paper, status: 'auto_approved', points: 23, version: 2, doubts: [], offer: null });
    expect([stepsOf(receipt), await balanceOf(member)]).toEqual([['submitted', 'in_review', 'amended', 'auto_approved'], 23]);
    expect(await server.verify()).toEqual([]);
  });

  it('offers nothing that would be refused, and names no check that a forger could learn from', async () => {
    expect(await mistyped({ amountIdr: 90_000 }, { amountIdr: 40_000 })).toMatchObject({ doubts: ['total', 'minimum'], offer: null });
    expect(await mistyped({ purchaseDate: '2027-01-06' }, { purchaseDate: '2026-12-01' })).toMatchObject({ doubts: ['date'], offer: null });
    const forged = await mistyped({}, {}, ['sums_differ', 'unknown_till']);
    expect([forged.doubts, forged.reviewReasons, forged.earlierVersions]).toEqual([['other'], undefined, undefined]);
  });

  it('is corrected twice at most, keeps its place in the queue, and shows staff each version', async () => {
    const { id, answerDueAt } = await mistyped({ amountIdr: 55_000, tenantId: WIB_SHOP });
    await server.travelDays(1);
    await corrected(member, id, { tenantId: WIB_CAFE });
    expect(await corrected(member, id, { amountIdr: '60.000' })).toMatchObject({
      version: 3,
      correctionsLeft: 0,
      offer: null,
      answerDueAt,
    });
    expect((await corrected(member, id, { amountIdr: 235_000 })).code).toBe('no_corrections_left');
    expect((await staff.get(`/staff/receipts/${id}`)).body).toMatchObject({
      amountIdr: 60_000,
      earlierVersions: [
        { tenantName: 'Mebel Barat', amountIdr: 55_000, reviewReasons: ['total_mismatch', 'tenant_mismatch'] },
        { tenantName: 'Kedai Barat', amountIdr: 55_000, reviewReasons: ['total_mismatch'], replacedAt: server.now.toISOString() },
      ],
    });
    expect((await member.get('/me/claim-allowance')).body.claimsLeft).toBe(10);
  });

  it('is refused what a new claim would be, and loses nothing by it', async () => {
    const taken = await settled(await server.addMember());
    const { id, paper: _paper, ...before } = await mistyped();
    const refusals: [object, string][] = [
      [{ amountIdr: 49_999 }, 'below_minimum'],
      [{ purchaseDate: '2026-12-29' }, 'too_old'],
      [{ purchaseDate: '2027-01-07' }, 'future_date'],
      [{ tenantId: WITA_SHOP }, 'tenant_not_in_mall'],
      [{ tenantId: 'nobody' }, 'tenant_not_in_mall'],
      [{ receiptNo: taken.receiptNo.toLowerCase() }, 'already_submitted'],
      [{ amountIdr: 55_000, mallId: WITA_MALL }, 'nothing_changed'],
    ];
    // The photo was taken by the day that it was sent, whenever it is corrected.
    await server.travelDays(2);
    for (const [fields, code] of refusals) expect(await corrected(member, id, fields)).toEqual({ code, reason: expect.any(String) });
    expect(await own(id)).toEqual({ id, ...before });
  });

  it('counts its window from the day that it was sent', async () => {
    const { id, offer } = await mistyped(undefined, { purchaseDate: '2026-12-30' });
    await server.travelDays(2);
    expect((await corrected(member, id, offer)).status).toBe('auto_approved');
  });

  it('stays in review for whatever would send a new claim there', async () => {
    async function reasonsAfterCorrection(...printed: Parameters<typeof showPaper>) {
      const { id, offer } = await mistyped(undefined, ...printed);
      await corrected(member, id, offer);
      return (await staff.get(`/staff/receipts/${id}`)).body.reviewReasons;
    }
    expect(await reasonsAfterCorrection({ amountIdr: 3_010_000 })).toEqual(['over_allowance']);
    expect(await reasonsAfterCorrection({ amountIdr: 10_010_000 })).toEqual(['above_ceiling']);
    expect(await reasonsAfterCorrection({}, ['void'])).toEqual(['void']);
    const paid = await settled(await server.addMember(), { ...showPaper(), purchaseDate: '2027-01-06' });
    expect(await reasonsAfterCorrection({ receiptNo: paid.receiptNo, purchaseDate: '2027-01-05' })).toEqual(['repeat']);
    await act((await mistyped()).id, 'reject', { preset: 'not_genuine' });
    expect([await reasonsAfterCorrection(), await balanceOf(member)]).toEqual([['after_cheating'], 0]);

    member = await server.addStaffWith({ mallId: WIB_MALL, role: 'cashier', tenantId: WIB_SHOP });
    const { id, offer } = await mistyped({ tenantId: WIB_CAFE }, { tenantId: WIB_SHOP });
    expect(await corrected(member, id, offer)).toMatchObject({ status: 'in_review', isRoutineCheck: true, doubts: [] });
  });

  it('can be neither corrected nor withdrawn while it is read, once it is decided, or by a suspended person', async () => {
    const codesFor = async (id: string) => [(await correct(id, { amountIdr: 99_000 })).body.code, (await withdraw(member, id)).body.code];
    expect(await codesFor((await submit(member)).body.id)).toEqual(['still_pending', 'still_pending']);
    expect(await codesFor((await settled(member)).id)).toEqual(['already_decided', 'already_decided']);
    const { id } = await mistyped();
    await staff.post(`/staff/members/${member.id}/suspend`, { reason: 'Forgery' });
    expect(await codesFor(id)).toEqual(['suspended', 'suspended']);
  });

  it('is withdrawn as a rejection that tells nobody, holds no points and gives no claim back', async () => {
    const { id } = await mistyped();
    const { body } = await withdraw(member, id);
    expect(body).toMatchObject({ status: 'rejected', rejectCode: 'withdrawn', rejectReason: 'the claim was withdrawn', decidedBy: null });
    expect(stepsOf(body)).toEqual(['submitted', 'in_review', 'withdrawn']);
    expect((await act(id, 'approve')).body).toEqual({ code: 'already_decided', reason: 'this claim has been withdrawn' });
    expect((await member.get('/me/history')).body.items).toMatchObject([{ points: 0, receipt: { isWithdrawn: true } }]);
    expect([(await member.get('/me/notifications')).body.items, (await member.get('/me/claim-allowance')).body.claimsLeft]).toEqual([
      [],
      9,
    ]);
  });

  it('uses up one correction when the answer is lost and it is sent again', async () => {
    const { id } = await mistyped();
    const send = () => correct(id, { amountIdr: 60_000 }, { 'idempotency-key': 'again' });
    const first = await send();
    await server.runJobs();
    expect([(await send()).body, (await own(id)).version]).toEqual([first.body, 2]);
  });

  it.each(['approve', 'reject'])('is not open for staff to %s in a version that they have not seen', async action => {
    const { id } = await mistyped();
    const colleague = await server.addStaff(WIB_MALL);
    await staff.get(`/staff/receipts/${id}`);
    await colleague.get('/staff/receipts?limit=100');
    await corrected(member, id, { amountIdr: 2_000_000 });
    const decide = (by: MemberClient, version?: number) => act(id, action, { reason: 'Checked', version }, by);

    const answers = [await decide(staff, 1), await decide(staff), await decide(colleague)];
    expect(answers.map(({ status, body }) => [status, body.code])).toEqual(Array(3).fill([409, 'corrected_meanwhile']));
    await staff.get(`/staff/receipts/${id}`);
    expect([(await decide(staff, 1)).status, (await decide(staff)).status]).toEqual([409, 200]);
    await server.runNightly();
    expect(await server.ctx.db.$count(shownVersions, eq(shownVersions.receiptId, id))).toBe(0);
  });

  it('ends an approval that waits for a colleague, also when it is corrected back', async () => {
    const { id } = await mistyped({ amountIdr: 25_000_000 });
    const colleague = await server.addStaff(WIB_MALL);
    const asked = await act(id, 'approve');
    await corrected(member, id, { amountIdr: 30_000_000 });
    await corrected(member, id, { amountIdr: 25_000_000 });
    expect([asked.status, (await colleague.post(`/staff/confirmations/${asked.body.id}/confirm`)).status]).toEqual([202, 409]);

    const again = await act(id, 'approve', { version: 3 }, colleague);
    expect([again.status, await balanceOf(member)]).toEqual([202, 0]);
    await staff.post(`/staff/confirmations/${again.body.id}/confirm`);
    expect(await balanceOf(member)).toBe(2_500);
  });

  it('is not paid on the verdict about an earlier version, which a job that runs twice may bring', async () => {
    const { body } = await submit(member, showPaper({ amountIdr: 3_500_000 }));
    const { read } = server;
    server.read = async (photo, claim) => {
      server.read = read;
      await readClaim(server.ctx, body.id);
      await correct(body.id, { amountIdr: 2_900_000 });
      return read(photo, claim);
    };
    await readClaim(server.ctx, body.id);
    await server.runJobs();
    expect(await own(body.id)).toMatchObject({ status: 'in_review', doubts: ['total'], amountIdr: 2_900_000 });
  });

  it('is not taken for a stuck claim, however old it is', async () => {
    const { id, offer } = await mistyped();
    await server.ctx.db.update(receipts).set({ requeuedAt: server.now }).where(eq(receipts.id, id));
    await server.travelDays(1);
    expect((await corrected(member, id, offer)).status).toBe('auto_approved');
  });

  it('lets one of a correction, a second one, a withdrawal and a decision through at a time', async () => {
    const racers = [
      (id: string) => correct(id, { amountIdr: 235_000 }),
      (id: string) => correct(id, { amountIdr: 2_000_000 }),
      (id: string) => withdraw(member, id),
      (id: string) => act(id, 'approve', { version: 1 }),
      (id: string) => act(id, 'reject', { version: 1, preset: 'details_differ' }),
    ];
    const ends = [
      ['auto_approved', 23, 2],
      ['in_review', 0, 2],
      ['rejected', 0, 1],
      ['approved', 5, 1],
      ['rejected', 0, 1],
    ];
    for (const first of racers.keys()) {
      member = await server.addMember();
      const { id } = await mistyped();
      const order = racers.map((_, place) => (first + place) % racers.length);
      const answers = await Promise.all(order.map(racer => racers[racer]!(id)));
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
      await server.runJobs();
      const { status, version } = await own(id);
      expect([status, await balanceOf(member), version]).toEqual(ends[order[answers.findIndex(answer => answer.status === 200)]!]);
    }
    expect(await server.verify()).toEqual([]);
  });

  it('gives a number to one of the members who reach for it, and lets no two swap theirs', async () => {
    const claimants = [member, await server.addMember(), await server.addMember()];
    const claims = [];
    for (const by of claimants) claims.push({ by, ...(await inReview(by)) });
    const renumber = async ({ by, id }: { by: MemberClient; id: string }, receiptNo: string) =>
      (await by.post(`/me/receipts/${id}/correct`, { receiptNo })).status;

    expect(await Promise.all([renumber(claims[0], claims[1].receiptNo), renumber(claims[1], claims[0].receiptNo)])).toEqual([409, 409]);
    const receiptNo = freshNumber();
    const statuses = await Promise.all([
      ...claims.map(claim => renumber(claim, receiptNo)),
      submit(staff, { receiptNo }).then(({ status }) => status),
    ]);
    expect(statuses.sort()).toEqual([200, 409, 409, 409]);
  });

  it('keeps to the allowance when two are corrected at once', async () => {
    const claims = [await inReview(member), await inReview(member)];
    await Promise.all(claims.map(({ id }) => correct(id, { amountIdr: 2_000_000 })));
    await Promise.all(claims.map(({ id }) => readClaim(server.ctx, id)));
    expect(await balanceOf(member)).toBe(200);
  });

  it("is counted in the desk's summary, and makes its person worth a look when it is a habit", async () => {
    await server.travelTo('2028-03-01T05:00:00Z');
    const taken = await settled(await server.addMember());
    const fixed = await mistyped();
    await corrected(member, fixed.id, fixed.offer);
    for (let round = 0; round < 3; round++) {
      const { id } = await mistyped();
      for (const fields of [{ receiptNo: taken.receiptNo }, { amountIdr: 60_000 }, { amountIdr: 70_000 }])
        await corrected(member, id, fields);
      await withdraw(member, id);
    }
    expect((await staff.get('/staff/receipts/summary')).body).toMatchObject({
      claims: 2,
      autoApproved: 2,
      corrected: 1,
      withdrawn: 3,
      tenants: [],
    });
    const { items } = (await staff.get('/staff/worth-a-look')).body;
    const { signs } = items.find(({ id }: { id: string }) => id === member.id);
    expect(
      signs.filter(({ kind }: { kind: string }) => kind !== 'spot_check').map(({ sentence }: { sentence: string }) => sentence)
    ).toEqual([
      'Claims in review were corrected 7 times.',
      '3 claims were for receipts that had been sent before.',
      '3 claims were withdrawn before staff had decided them.',
    ]);
  });

  it('fails the check of the ledger if it was changed after a decision, and loses its versions with its member', async () => {
    const { id, offer } = await mistyped({ receiptNo: 'PRIVATE-1' });
    await corrected(member, id, offer);
    const decideAt = (decidedAt: Date) => server.ctx.db.update(receipts).set({ decidedAt }).where(eq(receipts.id, id));
    await decideAt(new Date(0));
    expect(await server.verify()).toEqual([`Receipt ${id}: its member corrected it, but not before it was decided.`]);
    await decideAt(server.now);

    const waiting = await mistyped({ receiptNo: 'PRIVATE-2' }, { receiptNo: 'PRIVATE-3' });
    await member.post('/me/deletion');
    await server.travelDays(1);
    await server.runNightly();
    const rows = await server.ctx.db.select().from(receipts).where(eq(receipts.memberId, member.id));
    expect([waiting.offer, rows.length, JSON.stringify(rows).includes('PRIVATE-')]).toEqual([{ receiptNo: 'PRIVATE-3' }, 2, false]);
  });
});
