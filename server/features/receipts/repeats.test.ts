import type { Reading, ReviewReason } from '../../../domain/claims/reading';
import { claimsOn, freshNumber } from '../../../tests/api/claims';
import { anyPhoto, WIB_MALL, WIB_SHOP } from '../../../tests/api/fixtures';
import { type MemberClient, setUpServer } from '../../../tests/api/testServer';

const server = setUpServer();
const { submit, readAs, showPaper, settled, inReview, corrected, withdraw } = claimsOn(server);
let member: MemberClient;
let other: MemberClient;
let staff: MemberClient;

beforeEach(async () => {
  [member, other, staff] = [await server.addMember(), await server.addMember(), await server.addStaff(WIB_MALL)];
});

describe('a paper that was claimed before', () => {
  let papers = 0;

  function newPaper(rows = 3): Partial<Reading> {
    const totalIdr = 100_000 + ++papers * 1_000;
    const itemRows = Array.from({ length: rows }, (_, row) => `K${totalIdr + row}`);
    return { totalIdr, receiptNos: [freshNumber()], purchaseDate: '2027-01-06', purchaseTime: '11:20:31', itemRows };
  }

  const PAINT = {
    number: () => ({ receiptNos: [freshNumber()] }),
    date: () => ({ purchaseDate: '2027-01-05' }),
    time: () => ({ purchaseTime: '10:05' }),
    total: () => ({ totalIdr: 900_000 + papers }),
  };
  type Field = keyof typeof PAINT;

  async function statusOf(by: MemberClient, paper: Partial<Reading>, painted: Field[] = [], fields = {}) {
    const reading: Partial<Reading> = Object.assign({}, paper, ...painted.map(field => PAINT[field]()));
    readAs(reading);
    const claimed = { receiptNo: reading.receiptNos![0]!, purchaseDate: reading.purchaseDate!, amountIdr: reading.totalIdr! };
    return (await settled(by, { ...claimed, ...fields })).status;
  }

  const FIELDS = Object.keys(PAINT) as Field[];
  const pairs = FIELDS.flatMap((one, index) => FIELDS.slice(index + 1).map((two): [Field, Field] => [one, two]));
  // With its number and date untouched it is a duplicate, and refused.
  const PAIRS = pairs.filter(pair => pair.join() !== 'time,total');

  test.each(PAIRS)('goes to review with its %s and %s painted over, also from an alias', async (...painted) => {
    const [first, alias] = await server.addPerson(2);
    const paper = newPaper();
    expect([await statusOf(first!, paper), await statusOf(alias!, paper, painted)]).toEqual(['auto_approved', 'in_review']);
  });

  test.each(PAIRS.filter(pair => pair.join() !== 'number,time'))(
    'goes to review with its %s and %s painted over by a stranger',
    async (...painted) => {
      const paper = newPaper();
      expect([await statusOf(member, paper), await statusOf(other, paper, painted)]).toEqual(['auto_approved', 'in_review']);
    }
  );

  test.each([
    ['its tenant, total and time, when no row was read', { itemRows: [] }],
    ['its rows, when no time is printed', { purchaseTime: null }],
  ])('is known by %s', async (_, lacking) => {
    const paper = { ...newPaper(), ...lacking };
    expect([await statusOf(member, paper), await statusOf(member, paper, ['number', 'date'])]).toEqual(['auto_approved', 'in_review']);
  });

  test("is not taken for a stranger's on another day, where the numbers start again each day", async () => {
    const paper = { ...newPaper(), receiptNos: ['A-0058'], purchaseTime: '12:14' };
    expect([await statusOf(member, paper), await statusOf(other, paper, ['date'])]).toEqual(['auto_approved', 'auto_approved']);
    expect(await statusOf(member, { ...paper, purchaseDate: '2027-01-04' })).toBe('in_review');
  });

  test("is not mistaken for a member's habit, a stranger's same order or another tenant's sale", async () => {
    const [coffee, lunch] = [newPaper(1), newPaper(3)];
    const statuses = [
      await statusOf(member, coffee),
      await statusOf(member, coffee, ['number', 'time']),
      await statusOf(other, coffee, ['number', 'date']),
      await statusOf(member, lunch),
      await statusOf(member, lunch, ['number', 'date', 'time']),
      await statusOf(member, { ...lunch, purchaseDate: '2027-01-04' }, ['number'], { tenantId: WIB_SHOP }),
    ];
    expect(new Set(statuses)).toEqual(new Set(['auto_approved']));
  });
});

describe('a paper whose earlier claim ended unpaid', () => {
  type Paper = ReturnType<typeof showPaper>;
  const end = (id: string, how: string, by = member) =>
    how === 'withdrawn'
      ? withdraw(by, id)
      : staff.post(`/staff/receipts/${id}/reject`, how === 'typed' ? { reason: 'No' } : { preset: how });
  const statusOf = async (paper: Paper, by = member) => (await settled(by, showPaper(paper))).status;

  async function slip(how: string, marks: ReviewReason[] = [], paper?: Paper) {
    const shown = showPaper(paper, marks);
    await end((await settled(member, { ...shown, amountIdr: 55_000 })).id, how);
    return shown;
  }

  test.each<[string, ReviewReason[], string]>([
    ['withdrawn', [], 'auto_approved'],
    ['withdrawn', ['card_slip'], 'auto_approved'],
    ['details_differ', [], 'auto_approved'],
    ['photo_unclear', ['unreadable'], 'auto_approved'],
    ['not_a_receipt', ['copy'], 'auto_approved'],
    ['not_a_receipt', [], 'in_review'],
    ['not_paid', [], 'in_review'],
    ['other_shop', [], 'in_review'],
    ['typed', [], 'in_review'],
    ['withdrawn', ['void'], 'in_review'],
    ['withdrawn', ['sums_differ'], 'in_review'],
    ['details_differ', ['return'], 'in_review'],
  ])('as %s, marked %j, is then %s', async (how, marks, status) => {
    expect(await statusOf(await slip(how, marks))).toBe(status);
  });

  test('is paid once for the very same photo, from an alias too, and is a repeat for a stranger', async () => {
    const [first, alias] = await server.addPerson(2);
    const [paper, photo] = [showPaper(), await anyPhoto()];
    await withdraw(first!, (await settled(first!, { ...paper, amountIdr: 55_000 }, photo)).id);
    expect((await settled(alias!, paper, photo)).status).toBe('auto_approved');
    expect(await statusOf({ ...paper, purchaseDate: '2027-01-05' }, first)).toBe('in_review');
    expect(await statusOf(await slip('withdrawn'), other)).toBe('in_review');
  });

  test('is not tried out more than twice', async () => {
    const twice = await slip('withdrawn', [], await slip('withdrawn'));
    const thrice = await slip('withdrawn', [], await slip('photo_unclear', [], await slip('withdrawn')));
    expect([await statusOf(twice), await statusOf(thrice)]).toEqual(['auto_approved', 'in_review']);
  });

  test('keeps a doubt about its sale that a correction hid', async () => {
    const paper = showPaper({}, ['sums_differ']);
    const { id } = await settled(member, paper);
    showPaper(paper);
    await corrected(member, id, { amountIdr: 55_000 });
    await withdraw(member, id);
    expect(await statusOf(paper)).toBe('in_review');
  });

  test('still repeats what the withdrawn claim repeated', async () => {
    const photo = await anyPhoto();
    const paid = showPaper();
    await settled(member, paid);
    await withdraw(member, (await settled(member, showPaper({ ...paid, purchaseDate: '2027-01-05' }), photo)).id);
    expect((await settled(member, showPaper(), photo)).doubts).toEqual(['repeat']);
  });

  test('stays a repeat when staff found fault with what the reader had passed, or took its points back', async () => {
    const large = showPaper({ amountIdr: 3_500_000 });
    await end((await settled(member, large)).id, 'details_differ');
    expect((await settled(member, large)).doubts).toEqual(['repeat']);

    const paper = showPaper();
    await staff.post(`/staff/receipts/${(await settled(member, paper)).id}/reverse`, { preset: 'details_differ' });
    expect(await statusOf({ ...paper, purchaseDate: '2027-01-05' })).toBe('in_review');
  });

  test('is paid as the wrong claim is withdrawn, if the right one was sent first', async () => {
    const paper = showPaper();
    const wrong = await settled(member, { ...paper, receiptNo: 'X-1' });
    const right = await settled(member, paper);
    await withdraw(member, wrong.id);
    await server.runJobs();
    expect([right.doubts, (await member.get(`/me/receipts/${right.id}`)).body.status]).toEqual([['repeat'], 'auto_approved']);
  });
});

describe('a claim that is refused as already submitted', () => {
  const own = async (id: string) => (await member.get(`/me/receipts/${id}`)).body;
  const takeUp = (id: string) => member.post(`/me/receipts/${id}/take-up`);
  const titles = async () => (await member.get('/me/notifications')).body.items.map(({ title }: { title: string }) => title);

  async function stolen(claim = settled) {
    const fields = { receiptNo: freshNumber(), purchaseDate: '2027-01-06' };
    const theft = await claim(other, fields);
    const { body } = await submit(member, fields);
    return { fields, theftId: theft.id, refused: await own(body.receiptId) };
  }

  test.each([
    ['reverse', 'someone_elses'],
    ['reverse', 'not_genuine'],
    ['reject', 'photo_unclear'],
  ])('is taken up with its photo and its first date once staff %s the other as %s', async (action, preset) => {
    const { theftId, refused } = await stolen(action === 'reject' ? inReview : settled);
    expect((await staff.get(`/staff/receipts/${refused.id}`)).body.duplicates).toMatchObject([{ id: theftId }]);
    expect((await staff.get(`/staff/receipts/${theftId}`)).body.duplicates).toMatchObject([{ imageKey: refused.imageKey }]);
    expect((await takeUp(refused.id)).body).toMatchObject({ code: 'already_submitted', receiptId: refused.id });

    await server.travelDays(20);
    await staff.post(`/staff/receipts/${theftId}/${action}`, { preset });
    expect([(await own(refused.id)).canTakeUp, await titles()]).toEqual([true, ['You can claim your receipt now']]);

    const answers = await Promise.all([takeUp(refused.id), takeUp(refused.id)]);
    expect(answers.map(({ body }) => body.code ?? body.imageKey).sort()).toEqual(['nothing_to_take_up', refused.imageKey]);
    const { id } = answers.find(({ status }) => status === 200)!.body;
    await server.runJobs();
    expect((await staff.post(`/staff/receipts/${id}/approve`, { amountIdr: 240_000 })).body).toMatchObject({ points: 24 });

    await server.travelDays(20);
    await server.runNightly();
    expect((await member.get(`/media/${refused.imageKey}`)).status).toBe(200);
    expect(await server.verify()).toEqual([]);
  });

  test("keeps its first date for its own member's new photo, and for nobody else", async () => {
    const { fields, theftId } = await stolen();
    await server.travelDays(20);
    await staff.post(`/staff/receipts/${theftId}/reverse`, { preset: 'not_genuine' });
    expect((await submit(await server.addMember(), fields)).body.code).toBe('too_old');
    expect((await submit(member, fields)).body.status).toBe('pending');
  });

  test.each([
    ['withdraws it', (id: string) => withdraw(other, id)],
    ['corrects its number', (id: string) => corrected(other, id, { receiptNo: freshNumber() })],
    ['is given another number by staff', (id: string) => staff.post(`/staff/receipts/${id}/approve`, { receiptNo: freshNumber() })],
  ])('can be taken up once the other member %s', async (_, free) => {
    const { theftId, refused } = await stolen(inReview);
    await free(theftId);
    expect([(await own(refused.id)).canTakeUp, await titles()]).toEqual([true, ['You can claim your receipt now']]);
  });

  test('lends its first date to no other receipt by a correction', async () => {
    const { fields, theftId } = await stolen(inReview);
    await server.travelDays(20);
    await withdraw(other, theftId);
    const { id } = await settled(member, fields);
    expect((await corrected(member, id, { receiptNo: freshNumber() })).code).toBe('too_old');
    expect((await corrected(member, id, { amountIdr: 240_000 })).version).toBe(2);
  });

  test("names the claim that holds its number only when that is the member's own", async () => {
    const { id, receiptNo } = await settled(member);
    const ownClaim = { id, status: 'auto_approved' };
    const { body } = await submit(member, { receiptNo });
    expect([body.ownClaim, (await own(body.receiptId)).ownClaim]).toEqual([ownClaim, ownClaim]);
    const refusal = (await submit(other, { receiptNo })).body;
    expect([refusal.ownClaim, (await other.get(`/me/receipts/${refusal.receiptId}`)).body.ownClaim]).toEqual([undefined, null]);
  });

  test('keeps its first date no longer than its photo', async () => {
    const { fields, theftId } = await stolen();
    await server.travelDays(31);
    await server.runNightly();
    await staff.post(`/staff/receipts/${theftId}/reverse`, { preset: 'not_genuine' });
    expect((await submit(member, fields)).body.code).toBe('too_old');
  });

  test.each([{ preset: 'refunded' }, { preset: 'claimed_before' }, { reason: 'Other' }])(
    'stays refused after a reversal for %j',
    async reason => {
      const { fields, theftId, refused } = await stolen();
      await staff.post(`/staff/receipts/${theftId}/reverse`, reason);
      expect([(await own(refused.id)).canTakeUp, await titles()]).toEqual([false, []]);
      expect((await submit(member, fields)).body.code).toBe('already_submitted');
    }
  );

  test('keeps its photo for 30 days, from everyone but its member and staff', async () => {
    const { refused } = await stolen();
    const statuses = () => Promise.all([member, staff, other].map(async by => (await by.get(`/media/${refused.imageKey}`)).status));
    await server.travelDays(29);
    await server.runNightly();
    expect(await statuses()).toEqual([200, 200, 404]);
    await server.travelDays(2);
    await server.runNightly();
    expect([(await own(refused.id)).imageKey, await server.ctx.media.get(refused.imageKey)]).toEqual([null, null]);
  });

  test("keeps no photo of the member's own receipt, no second one, and no more in a day than the daily limit", async () => {
    const photoKeptFor = async (fields: object) =>
      (await own((await submit(member, { ...fields }, await anyPhoto())).body.receiptId)).imageKey;
    const { receiptNo } = await settled(member);
    expect(await photoKeptFor({ receiptNo })).toBeNull();
    expect(await photoKeptFor((await stolen()).fields)).toBeNull();

    const second = await settled(other);
    await server.changeSettings({ CLAIMS_PER_DAY: '1' });
    expect(await photoKeptFor({ receiptNo: second.receiptNo })).toBeNull();
    await server.changeSettings({});
  });
});
