import type { InternalAxiosRequestConfig } from 'axios';
import { CanceledError } from 'axios';
import { setAppState } from '../../tests/app/appState';
import { fakeApi, type Reply } from '../../tests/app/fakeApi';
import { endSession, startSession } from '../session/session';
import { follow, type Follower } from './follow';

/** The requests that the server is holding. */
let open: { request: InternalAxiosRequestConfig; reply(reply: Reply): void }[];
let requests: InternalAxiosRequestConfig[];
const heard: string[] = [];
const stops: (() => void)[] = [];

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const queries = () => open.map(({ request }) => Object.fromEntries(new URLSearchParams(request.url!.split('?')[1])));

async function start(topic: Follower['topic'], options: Partial<Follower> = {}): Promise<void> {
  stops.push(follow({ topic, withinMs: 15_000, onChange: () => heard.push(topic), ...options }));
  await pass();
}

async function answer(reply: Reply | string[]): Promise<void> {
  open.shift()!.reply(Array.isArray(reply) ? { data: { changed: reply, cursor: `after-${requests.length}` } } : reply);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  [open, heard.length] = [[], 0];
  requests = fakeApi(
    request =>
      new Promise((reply, reject) => {
        open.push({ request, reply });
        request.signal!.addEventListener!('abort', () => {
          open = open.filter(other => other.request !== request);
          reject(new CanceledError());
        });
      })
  );
  setAppState('active');
  await startSession('token', 'ani');
});

afterEach(async () => {
  stops.splice(0).forEach(stop => stop());
  await pass();
  expect([open, jest.getTimerCount()]).toEqual([[], 0]);
});

test('all followers share one request, which only a staff topic replaces, and each hears of its own topic', async () => {
  await start('inbox');
  await answer(['inbox', 'vouchers']);
  await start('vouchers');
  expect(queries()).toEqual([{ topics: 'inbox,vouchers,claims,tickets', since: 'after-1', wait: '600' }]);
  expect(requests[1]!.headers.unattended).toBe('1');
  await answer(['vouchers']);
  await start('reviews');
  expect([heard, queries()]).toEqual([['inbox', 'vouchers'], [{ topics: 'inbox,vouchers,claims,tickets,reviews', wait: '600' }]]);
});

test('after an announcement the next request waits a little, and continues from its cursor', async () => {
  await start('inbox');
  await answer(['inbox', 'vouchers']);
  await answer(['inbox']);
  expect([heard.length, open.length]).toEqual([2, 0]);
  await pass(13_500);
  expect(queries()).toMatchObject([{ since: 'after-2' }]);
});

test('a request lives while it has a pulse, and is replaced within 15 seconds of losing it', async () => {
  await start('inbox');
  await answer(['inbox']);
  for (let pulses = 0; pulses < 50; pulses++) {
    await pass(10_000);
    open[0]!.request.onDownloadProgress!({} as never);
  }
  expect(requests).toHaveLength(2);
  await pass(14_500);
  expect([requests.length, queries()]).toEqual([3, [expect.not.objectContaining({ since: expect.anything() })]]);
});

test.each<[string, Reply | string[]]>([
  ['cannot be reached', 'offline'],
  ['fails', { status: 503, data: {} }],
  ['has no room to hold a request', []],
])('a server that %s is asked again as soon as the most pressing follower needs', async (_state, reply) => {
  await start('inbox');
  await answer(reply);
  await pass(5_000);
  expect(open).toHaveLength(0);
  await start('vouchers', { withinMs: 1_500 });
  await answer(reply);
  expect(open).toHaveLength(0);
  await pass(1_500);
  expect(open).toHaveLength(1);
});

test('a hidden app asks nothing, unless it fills the tray, and hears of everything on its return', async () => {
  await start('vouchers');
  await answer(['vouchers']);
  setAppState('background');
  await pass(3_600_000);
  expect([open.length, requests.length]).toEqual([0, 2]);
  await start('inbox', { isKeptHidden: true });
  expect(queries()).toEqual([{ topics: 'inbox', wait: '600' }]);
  setAppState('active');
  await pass();
  expect(queries()).toEqual([{ topics: 'inbox,vouchers,claims,tickets', wait: '600' }]);
});

test('the request ends with its session, and the next member has their own', async () => {
  await start('inbox');
  await endSession();
  await pass();
  expect(open).toHaveLength(0);
  await startSession('other', 'budi');
  await pass();
  expect(open.map(({ request }) => request.headers.Authorization)).toEqual(['Bearer other']);
});
