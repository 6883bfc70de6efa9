import './phoneInNode';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync } from 'node:fs';
import type { Endpoint, EndpointInput } from '../../domain/api/endpoint';
import { rewardsApi } from '../../domain/api/rewards';
import { claimRows } from '../../repositories/claimRows';
import { restoreBackup } from '../../server/commands/backup/restore';
import { packagePath } from '../../server/platform/paths';
import { openMemoryStorage } from '../../server/platform/storage/storage';
import { callOnce } from '../../services/api/callOnce';
import { prefetch } from '../../services/cache/resources';
import { drafts, loadDraft } from '../../services/claims/draft';
import type { Outcome } from '../../services/claims/queueTypes';
import { uploads } from '../../services/claims/uploads';
import { photoAddress, sweepPhotos } from '../../services/photos/keptPhotos';
import { preferences } from '../../services/preferences';
import { checkInbox } from '../../services/push/feed';
import { localGateway } from '../../services/push/localGateway';
import { restore } from '../../services/restore';
import { session } from '../../services/session/session';
import { resumeSignIn } from '../../services/session/signIn';
import { readCounterId } from '../../services/vouchers/counter';
import { clientOf } from '../api/client';
import { TestServer } from '../api/testServer';
import { fakeApi } from '../app/fakeApi';
import { frozenPhone, frozenServer, RELEASED_BACKUP, ROOMY_ALLOWANCE } from './frozen';
import { files } from './phoneInNode';

const { queued } = frozenPhone;
const server = new TestServer();
const outcomes = new Map<string, Outcome>();

const get = async (name: string, url: string) => (await clientOf(server.app, frozenServer.tokens[name]).get(url)).body;
const rowsMatching = (pattern: RegExp) =>
  Object.entries(frozenPhone.asyncStorage).flatMap(([key, text]) => (pattern.test(key) ? [{ key, row: JSON.parse(text) }] : []));

const goOnline = () =>
  fakeApi(async ({ method, url, data, headers }) => {
    const sent = data instanceof FormData ? headers.concat().setContentType(false) : headers;
    const { status, body } = await server.guest.send(method as 'get', url!, data, sent.toJSON(true) as Record<string, string>);
    return { status, data: body };
  });

async function uploadAs(name: string): Promise<void> {
  await uploads.setAccount({ memberId: (await get(name, '/me')).id, token: frozenServer.tokens[name]! });
  await uploads.idle();
}

/** The endpoint and input with which the app asks for this address. */
function requestAt(address: string): [Endpoint, EndpointInput<Endpoint>] {
  const { pathname, searchParams } = new URL(address, 'https://example.com');
  const endpoints = readdirSync(packagePath('domain/api'))
    .filter(file => !file.includes('.test.'))
    .flatMap(file => Object.entries<object>(require(`../../domain/api/${file}`)))
    .flatMap(([name, group]): Endpoint[] => (name.endsWith('Api') ? Object.values(group) : []));
  for (const endpoint of endpoints.filter(({ method }) => method === 'GET')) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (match) return [endpoint, { params: match.groups, query: Object.fromEntries(searchParams), body: undefined }];
  }
  throw new Error(`No endpoint answers ${address}`);
}

beforeAll(async () => {
  const storage = await openMemoryStorage();
  await restoreBackup(storage, RELEASED_BACKUP);
  server.now = new Date(frozenServer.now);
  await server.start({ storage });
  await server.changeSettings(ROOMY_ALLOWANCE);
  await AsyncStorage.multiSet(Object.entries(frozenPhone.asyncStorage));
  await restore();
  uploads.on('settled', ({ id }, outcome) => outcomes.set(id, outcome));
});
beforeEach(goOnline);
afterAll(async () => {
  await uploads.setAccount(null);
  await server.stop();
});

// The tests follow one phone through its first start after the update.

test('the member is still signed in, with their settings', async () => {
  const member = await get('Member A', '/me');
  expect(session.getState()).toMatchObject({ token: frozenServer.tokens['Member A'], memberId: member.id });
  expect(preferences.getState()).toMatchObject({ themeMode: 'dark', language: 'id', mallId: 'mall-a' });
  expect(await readCounterId()).toBe('tenant-a');
  expect([await localGateway.register()]).toEqual(member.pushTokens);
});

test('without a connection, every cached answer is shown', async () => {
  fakeApi(() => 'offline');
  const cached = rowsMatching(/^cache\//);
  expect(cached).toHaveLength(JSON.parse(frozenPhone.asyncStorage['cache-index']!).length);
  for (const { key, row } of cached) {
    expect({ key, data: await prefetch(...requestAt(key.split(' ')[1]!)) }).toMatchObject({ key, data: row.data });
  }
});

test('only a notification that the phone has not seen is raised', async () => {
  const raised = jest.fn();
  localGateway.onReceive(raised);
  await checkInbox();
  expect(raised).not.toHaveBeenCalled();

  const [ticket] = (await get('Member A', '/me/tickets')).items;
  await clientOf(server.app, frozenServer.tokens['Staff A']).post(`/staff/tickets/${ticket.id}/messages`, { message: 'Answer B' });
  await checkInbox();
  expect(raised.mock.calls).toMatchObject([[{ targetId: ticket.id }]]);
});

test("every account's draft comes back, and the sweep spares every photo that a claim needs", async () => {
  // No photo is spared for being recent, whatever today's date is.
  await sweepPhotos(-Infinity);
  await loadDraft();
  const stored = rowsMatching(/\/draft$/).map(({ row }) => row);
  expect(drafts.getState().draft).toMatchObject(stored.find(({ memberId }) => memberId === session.getState().memberId));
  for (const draft of stored) {
    expect(await claimRows.readDraft(draft.memberId)).toMatchObject(draft);
    expect(files.has((await photoAddress(draft.photo.id))!)).toBe(true);
  }
  expect(files.size).toBe(rowsMatching(/^claims\//).length - [queued.photoLost].length);
});

test('a redemption whose answer was lost is not paid twice', async () => {
  const { balance } = await get('Member A', '/me/points');
  expect(await callOnce(rewardsApi.redeem, frozenPhone.unansweredRedemption)).toMatchObject({ kind: 'gift' });
  expect(await get('Member A', '/me/points')).toMatchObject({ balance });
});

test('the queue uploads each claim once, and they earn their points', async () => {
  const before = await get('Member A', '/me/points');
  const receiptCount = async () => (await get('Member A', '/me/receipts?limit=50')).items.length;
  const countBefore = await receiptCount();
  await uploadAs('Member A');
  await server.travelTo(frozenServer.afterWork.now);
  await server.runJobs();

  const receiptOf = (id: string) => get('Member A', `/me/receipts/${(outcomes.get(id) as { receipt: { id: string } }).receipt.id}`);
  expect(await receiptOf(queued.unsent)).toMatchObject({ status: 'auto_approved', points: 32 });
  expect(await receiptOf(queued.acceptedUnheard)).toMatchObject({ status: 'auto_approved', points: 18 });
  expect(await receiptOf(queued.unsentUnreadable)).toMatchObject({ status: 'in_review', receiptNo: null });
  expect(outcomes.get(queued.refusedUnheard)).toMatchObject({ refusal: { code: 'too_old' } });
  expect(uploads.store.getState()).toMatchObject({
    claims: [{ id: queued.photoLost }],
    setbacks: { [queued.photoLost]: { cause: 'photo_lost' } },
  });
  expect(await receiptCount()).toBe(countBefore + 2);
  expect(await get('Member A', '/me/points')).toMatchObject({ balance: before.balance + 32 + 18 });
});

test('a claim of an account that signed out waits for it, and for the end of the day that it had filled', async () => {
  await uploadAs('Member F');
  expect(uploads.store.getState().setbacks).toMatchObject({ [queued.overDailyLimit]: { cause: 'daily_limit' } });

  await server.travelDays(1);
  await uploadAs('Member F');
  await server.runJobs();
  expect((await get('Member F', '/me/receipts')).items[0]).toMatchObject({ status: 'auto_approved', points: 14 });
});

test('a sign-in that the update interrupted is finished', async () => {
  server.now = new Date(frozenServer.now);
  await resumeSignIn();
  expect(session.getState().memberId).toBe((await get('Member C', '/me')).id);
});
