import './queue/appInNode';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import type { Receipt } from '../../domain/claims/receipt';
import { DAY_MS, MINUTE_MS } from '../../domain/common/time';
import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { claimRows, type QueuedClaim } from '../../repositories/claimRows';
import { fakeApi, type Reply } from '../app/fakeApi';
import { anyPhoto, WIB_CAFE } from './fixtures';
import { type App, Phone } from './queue/Phone';
import { type MemberClient, setUpServer } from './testServer';

const RUNS = 200;
const STEPS = 10;
const MISHAPS = ['dropped', 'reply lost', 'login page', 'bad gateway', 'token lapsed'] as const;
type Mishap = (typeof MISHAPS)[number];

const server = setUpServer();
const accountOf = ({ id, token }: MemberClient) => ({ memberId: id, token });
const storedFor = async (member: MemberClient): Promise<Receipt[]> => (await member.get('/me/receipts')).body.items;

function seededRandom(seed: number): () => number {
  const [draws] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(999_999))), { seed, numRuns: 1 });
  return () => draws!.next().value / 1_000_000;
}

/** Carries the app's own requests to the real server, or fails to. */
function connect(nextMishap: () => Mishap | undefined): void {
  fakeApi(async ({ url, data, headers }): Promise<Reply> => {
    const mishap = nextMishap();
    if (mishap === 'dropped') return 'offline';
    if (mishap === 'login page') return { data: '<html>Log in to the Wi-Fi</html>' };
    const authorization = mishap === 'token lapsed' ? 'Bearer lapsed' : String(headers.Authorization);
    const { status, body } = await server.guest.send('POST', url, data, { authorization, 'idempotency-key': headers['Idempotency-Key'] });
    if (mishap === 'reply lost') return 'timeout';
    return mishap === 'bad gateway' ? { status: 502, data: 'Bad Gateway' } : { status, data: body };
  });
}

async function submit(phone: Phone, app: App, memberId: string, fields: { amountIdr: number; receiptNo?: string }) {
  const id = randomUUID();
  phone.photos.set(id, new Blob([new Uint8Array(await anyPhoto())], { type: 'image/jpeg' }));
  const body = { tenantId: WIB_CAFE, purchaseDate: '2027-01-06', ...fields };
  const claim: QueuedClaim = { id, memberId, photo: { id, width: 64, height: 64 }, body, tenantName: '', queuedAt: phone.now++ };
  await app.during(app.queue.add(claim));
  return claim;
}

async function simulate(seed: number, tally: Record<string, number>) {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const count = (event: string) => (tally[event] = (tally[event] ?? 0) + 1);
  const members = [await server.addMember(), await server.addMember()];
  let member = members[0]!;
  const phone = new Phone(random, accountOf(member));
  const stored = jest.mocked(claimRows.add).mockClear();

  phone.killRate = 0.02;
  connect(() => {
    const mishap = random() < 0.6 ? pick(MISHAPS) : undefined;
    count(mishap ?? 'answered');
    return mishap;
  });

  // Claims without a number, and refused ones, are the ones that the server's duplicate rule would not save from a second row.
  const claimOf = (step: number) =>
    pick([{ amountIdr: 60_000 + step }, { amountIdr: 40_000 + step }, { amountIdr: 90_000 + step, receiptNo: `S${seed}-${step}` }]);
  const claim = (app: App, step: number) => submit(phone, app, member.id, claimOf(step));
  const actions: Record<string, (app: App, step: number) => unknown> = {
    submit: claim,
    submitAgain: claim,
    wait: () => phone.rest(random() * MINUTE_MS),
    reconnect: () => phone.apps.forEach(app => app.queue.wake()),
    kill: app => app.kill(),
    secondTab: () => phone.apps.length < 2 && phone.open(),
    switchAccount: () => phone.signIn(accountOf((member = pick(members)))),
  };
  for (let step = 0; step < STEPS; step++) {
    const app = phone.apps.find(({ isDead }) => !isDead) ?? (await phone.open());
    const action = step === 0 ? 'submit' : pick(Object.keys(actions));
    count(action);
    await actions[action]!(app, step);
    // Otherwise the next step happens in the middle of an upload.
    if (random() < 0.6) await phone.rest();
  }

  await phone.rest();
  phone.apps.forEach(app => app.kill());
  phone.killRate = 0;
  connect(() => undefined);
  await phone.open();
  for (const owner of members) {
    await phone.signIn(accountOf(owner));
    await phone.rest();
    const claimed = stored.mock.calls.flatMap(([{ memberId, body }]) => (memberId === owner.id ? body.amountIdr : []));
    const onServer = (await storedFor(owner)).map(({ amountIdr }) => amountIdr);
    expect({ seed, onServer: onServer.sort(), left: await claimRows.list(owner.id) }).toEqual({ seed, onServer: claimed.sort(), left: [] });
  }
  for (const [{ body }, outcome] of phone.outcomes) {
    expect([seed, 'refusal' in outcome ? outcome.refusal.code : 'accepted']).toEqual([
      seed,
      body.amountIdr < 50_000 ? 'below_minimum' : 'accepted',
    ]);
  }
  expect(phone.faults).toEqual([]);
}

test(`over ${RUNS} seeded runs of drops, lost replies, kills, second tabs and account switches, each claim is stored exactly once`, async () => {
  jest.spyOn(claimRows, 'add');
  const tally: Record<string, number> = {};
  for (let seed = 1; seed <= RUNS; seed++) await simulate(seed, tally);
  for (const event of [...MISHAPS, 'kill', 'secondTab', 'switchAccount']) expect(tally[event]).toBeGreaterThan(RUNS / 4);
}, 300_000);

test('an upload whose reply is lost is one claim, and the retry shows it', async () => {
  const member = await server.addMember();
  const phone = new Phone(Math.random, accountOf(member));
  const mishaps: Mishap[] = ['reply lost'];
  connect(() => mishaps.pop());
  await submit(phone, await phone.open(), member.id, { amountIdr: 235_000, receiptNo: 'LOST-1' });
  await phone.rest();
  expect(phone.outcomes).toEqual([]);

  await phone.rest(MINUTE_MS);
  const stored = await storedFor(member);
  expect(stored).toHaveLength(1);
  expect(phone.outcomes).toMatchObject([[{}, { receipt: { id: stored[0]!.id } }]]);
});

test('the eleventh claim of a day is kept, and goes the next day', async () => {
  const member = await server.addMember();
  const phone = new Phone(Math.random, accountOf(member));
  connect(() => undefined);
  const app = await phone.open();
  for (let count = 0; count <= DEFAULT_LIMITS.claimsPerDay; count++) await submit(phone, app, member.id, { amountIdr: 70_000 + count });
  await phone.rest();
  expect(await storedFor(member)).toHaveLength(DEFAULT_LIMITS.claimsPerDay);
  expect(await claimRows.list(member.id)).toHaveLength(1);

  await server.travelDays(1);
  await phone.rest(DAY_MS);
  expect(await storedFor(member)).toHaveLength(DEFAULT_LIMITS.claimsPerDay + 1);
  expect(await claimRows.list(member.id)).toEqual([]);
});
