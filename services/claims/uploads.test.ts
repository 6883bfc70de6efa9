import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { InternalAxiosRequestConfig } from 'axios';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { pointsApi } from '../../domain/api/points';
import { HOUR_MS } from '../../domain/common/time';
import { claimPhotos } from '../../repositories/claimPhotos';
import { cachedPicture, CLAIM, receiptOf } from '../../tests/app/claims';
import { fakeApi, refusal, type Reply } from '../../tests/app/fakeApi';
import { prefetch } from '../cache/resources';
import { connectivity } from '../device/connectivity';
import { endSession, session, startSession } from '../session/session';
import { FIRST_DELAY_MS, LONGEST_DELAY_MS } from './ClaimQueue';
import { draftFromPicture, drafts, editDraft } from './draft';
import { forgetClaimsOf, startClaims } from './startClaims';
import { stopWatching, submitDraft, watched } from './submission';
import { uploads } from './uploads';

jest.mock('../photos/preparePhoto', () => ({ preparePhoto: async (uri: string) => ({ uri, width: 1200, height: 1600 }) }));
jest.mock('../../utils/log');

const onNetwork = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0] as (state: { isConnected: boolean }) => void;
const onAppState = jest.mocked(AppState.addEventListener).mock.calls[0]![1];
const onNews = jest.fn();
const accepted = (): Reply => ({ data: receiptOf() });

let reply: () => Reply | Promise<Reply>;
let sent: InternalAxiosRequestConfig[];
let stop: () => void;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const waiting = () => uploads.store.getState().claims;
const keysSent = () => sent.map(({ headers }) => headers['Idempotency-Key']);

async function submit(bytes?: number) {
  await draftFromPicture(cachedPicture(bytes));
  await submitDraft(CLAIM, 'Kedai Barat');
  await pass();
}

async function restart() {
  stop();
  drafts.setState({ draft: null });
  stopWatching();
  Paths.cache.list().forEach(file => file.delete());
  stop = startClaims(onNews);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onNews.mockClear();
  reply = () => 'offline';
  sent = fakeApi(() => reply());
  await startSession('token-ani', 'ani');
  stop = startClaims(onNews);
  await pass();
});

afterEach(async () => {
  stop();
  await forgetClaimsOf('ani');
  expect(await claimPhotos.ids()).toEqual([]);
  jest.useRealTimers();
});

test('the key is stored before anything is sent, and an answer removes the claim and its photo', async () => {
  let storedWhenSent = '';
  reply = async () => {
    storedWhenSent = (await AsyncStorage.getAllKeys()).join();
    return accepted();
  };
  await submit();
  expect(storedWhenSent).toContain(keysSent()[0]);
  expect([waiting(), await claimPhotos.ids()]).toEqual([[], []]);
  expect(watched.getState().submission?.outcome).toMatchObject({ receipt: { points: 23 } });
  expect(onNews).not.toHaveBeenCalled();
});

test('a claim submitted offline outlives a kill and a cleared cache, and uploads on reconnection', async () => {
  onNetwork({ isConnected: false });
  await submit();
  await restart();
  expect(await claimPhotos.address(waiting()[0]!.photo.id)).toContain(Paths.document.uri);

  reply = accepted;
  onNetwork({ isConnected: true });
  await pass();
  expect(waiting()).toEqual([]);
  expect(new Set(keysSent()).size).toBe(1);
  expect(onNews).toHaveBeenCalledTimes(1);
});

test.each([
  ['the app starts', restart],
  ['the app returns to the foreground', async () => onAppState('active')],
  ['the member taps Retry while the phone says offline', async () => uploads.retry(waiting()[0]!.id)],
])('it is sent at once when %s', async (_moment, happen) => {
  connectivity.setState({ isOnline: false });
  await submit();
  reply = accepted;
  await happen();
  await pass();
  expect(waiting()).toEqual([]);
});

test('ten large photos wait as files, with small records, and all upload in order', async () => {
  for (let count = 0; count < 10; count++) await submit(1_500_000);
  const files = await Promise.all(waiting().map(async ({ photo }) => new File((await claimPhotos.address(photo.id))!).size));
  expect(files).toEqual(Array(10).fill(1_500_000));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).length).toBeLessThan(20_000);

  const ids = waiting().map(({ id }) => id);
  sent = fakeApi(accepted);
  await restart();
  expect([keysSent(), waiting()]).toEqual([ids, []]);
});

test.each<[string, Reply]>([
  ['a Wi-Fi login page', { data: '<html>Log in</html>' }],
  ['somebody else’s JSON', { data: { ok: true } }],
  ['a proxy’s 403', { status: 403, data: '<html>Forbidden</html>' }],
  ['a 429', refusal(429)],
  ['a 500', refusal(500)],
  ['a 503', { status: 503, data: '' }],
  ['a timeout', 'timeout'],
])('%s leaves the claim waiting, with backoff', async (_name, answer) => {
  reply = () => answer;
  await submit();
  await pass(FIRST_DELAY_MS / 2);
  expect(sent).toHaveLength(1);
  await pass(60_000);
  expect(sent.length).toBeGreaterThanOrEqual(5);
  expect(sent.length).toBeLessThanOrEqual(6);
  await pass(HOUR_MS);
  expect(waiting()).toHaveLength(1);

  reply = accepted;
  await pass(LONGEST_DELAY_MS);
  expect(waiting()).toEqual([]);
});

test('a refusal ends the claim, and is told even when nobody is watching', async () => {
  await submit();
  stopWatching();
  reply = () => refusal(409, 'already_submitted');
  await pass(FIRST_DELAY_MS);
  expect(waiting()).toEqual([]);
  expect(onNews.mock.calls[0][1].refusal.code).toBe('already_submitted');
});

test.each([409, 429])('the eleventh claim, refused with %i, waits for the next day', async status => {
  reply = () => refusal(status, 'daily_limit', { retryAfterSeconds: 3600 });
  await submit();
  reply = accepted;
  onAppState('active');
  await pass(HOUR_MS - 1000);
  expect([sent.length, uploads.store.getState().setbacks[waiting()[0]!.id]?.cause]).toEqual([1, 'daily_limit']);
  await pass(2000);
  expect(waiting()).toEqual([]);
});

test.each<[string, Reply]>([
  ['no_answer', 'offline'],
  ['server_failed', refusal(503, 'busy')],
  ['too_many_refused', refusal(422, 'daily_limit', { retryAfterSeconds: 3600, bound: 'refused' })],
  ['too_many_unapproved', refusal(422, 'daily_limit', { retryAfterSeconds: 3600, bound: 'unapproved' })],
])('a claim that waits says why: %s', async (cause, answer) => {
  reply = () => answer;
  await submit();
  expect(Object.values(uploads.store.getState().setbacks).at(-1)?.cause).toBe(cause);
});

test('an expired token asks for sign-in and keeps the claim', async () => {
  reply = () => refusal(401);
  await submit();
  await pass(HOUR_MS);
  expect([session.getState().expiredMemberId, waiting().length, sent.length]).toEqual(['ani', 1, 1]);

  reply = accepted;
  await startSession('token-new', 'ani');
  await pass();
  expect([waiting(), sent[1]!.headers.Authorization]).toEqual([[], 'Bearer token-new']);
});

test('another member sees and uploads nothing of the first, whose submitted claim alone outlives signing out', async () => {
  await submit();
  await draftFromPicture(cachedPicture());
  await endSession();
  sent = fakeApi(accepted);
  await startSession('token-budi', 'budi');
  await pass(2 * HOUR_MS);
  await restart();
  expect([waiting(), drafts.getState().draft, watched.getState().submission, sent]).toEqual([[], null, null, []]);
  expect(await claimPhotos.ids()).toHaveLength(1);

  await startSession('token-ani', 'ani');
  await pass();
  expect(sent.map(({ headers }) => headers.Authorization)).toEqual(['Bearer token-ani']);
  expect(drafts.getState().draft).toBeNull();
});

test('a claim that the server keeps failing on does not hold up the next', async () => {
  await submit();
  const [stuck] = waiting();
  fakeApi(({ headers }) => (headers['Idempotency-Key'] === stuck!.id ? refusal(500) : accepted()));
  await submit();
  expect(waiting()).toEqual([stuck]);
});

test('a discarded claim is never sent again, and one whose photo is gone says so', async () => {
  await submit();
  await submit();
  const [discarded, bare] = waiting();
  await uploads.discard(discarded!);
  await claimPhotos.remove(bare!.photo.id);
  sent = fakeApi(accepted);
  await pass(HOUR_MS);
  expect([sent, waiting(), uploads.store.getState().setbacks[bare!.id]?.cause]).toEqual([[], [bare], 'photo_lost']);
});

describe('a claim whose answer was lost', () => {
  /** Uploads go as `upload` says, and the question after one gets this answer. */
  const serve = (found: Reply, upload: () => Reply | Promise<Reply> = () => 'timeout') =>
    (sent = fakeApi(({ url }) => (url === '/receipts' ? upload() : url?.startsWith('/me/uploads/') ? found : { data: HISTORY })));
  const HISTORY = { items: [], nextCursor: null, months: [] };
  const fetchHistory = () => prefetch(pointsApi.history, { query: {} }).then(() => pass(1));

  test.each<[string, Reply, number]>([
    ['was accepted', accepted(), 0],
    ['was refused', refusal(422, 'too_old'), 0],
    ['never arrived', refusal(404, 'not_found'), 1],
    ['cannot be asked after', 'offline', 1],
  ])('and which %s is settled accordingly once the history is fetched', async (_, found, left) => {
    serve(found);
    await submit();
    const { id } = waiting()[0]!;
    stopWatching();
    await fetchHistory();
    expect(sent.filter(({ url }) => url === `/me/uploads/${id}`)).toHaveLength(1);
    expect([waiting().length, onNews.mock.calls.length]).toEqual([left, 1 - left]);
  });

  test('is announced once, though its upload is answered after all', async () => {
    let answerUpload!: (reply: Reply) => void;
    serve(accepted(), () => new Promise(resolve => (answerUpload = resolve)));
    await submit();
    stopWatching();
    await fetchHistory();
    expect(waiting()).toEqual([]);
    answerUpload(accepted());
    await pass();
    expect(onNews).toHaveBeenCalledTimes(1);
  });

  test('is not discarded in silence when it was paid', async () => {
    serve(accepted());
    await submit();
    stopWatching();
    await uploads.discard(waiting()[0]!);
    await pass();
    expect([waiting(), onNews.mock.calls[0][1].receipt.points]).toEqual([[], 23]);
  });
});

test('a claim that cannot be stored is not sent, and its draft stays', async () => {
  await draftFromPicture(cachedPicture());
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
  await expect(submitDraft(CLAIM, 'Kedai Barat')).rejects.toThrow('could not be saved');
  expect([sent, drafts.getState().draft?.memberId]).toEqual([[], 'ani']);
});

test('a half-finished claim outlives a kill, a retake keeps what was typed, and only unused photos are swept', async () => {
  await draftFromPicture(cachedPicture());
  editDraft('amountIdr', 99_000);
  await draftFromPicture(cachedPicture());
  await claimPhotos.keep(`${Date.now()}_orphan`, cachedPicture());
  await pass(2 * HOUR_MS);
  await restart();
  const { draft } = drafts.getState();
  expect(draft).toMatchObject({ values: { amountIdr: 99_000 }, edited: ['amountIdr'] });
  expect(await claimPhotos.ids()).toEqual([draft!.photo.id]);
});
