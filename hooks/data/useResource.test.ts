import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { endpoint } from '../../domain/api/endpoint';
import { doneSchema, listOf } from '../../domain/api/schemas';
import { cacheRows } from '../../repositories/cacheRows';
import { dropEntries } from '../../services/cache/entries';
import { invalidate, prefetch } from '../../services/cache/resources';
import { endSession, startSession } from '../../services/session/session';
import { fakeApi, refusal, type Reply } from '../../tests/app/fakeApi';
import { useAction } from './useAction';
import { usePagedResource } from './useResource';

const list = endpoint({ method: 'GET', path: '/things', access: 'member', summary: '', response: listOf(z.string()) });
const add = endpoint({ method: 'POST', path: '/things', access: 'member', summary: '', response: doneSchema });

const page = (items: string[], nextCursor: string | null = null): Reply => ({ data: { items, nextCursor } });
const restart = () => dropEntries(() => true);
const renderList = () => renderHook(() => usePagedResource(list, {})).result;

async function storedText(): Promise<string> {
  await cacheRows.read('');
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function heldReply() {
  let release!: (reply: Reply) => void;
  return { reply: new Promise<Reply>(resolve => (release = resolve)), release };
}

beforeEach(async () => {
  await endSession();
  await startSession('token', 'ani');
});

test('two screens share one request', async () => {
  const requests = fakeApi(() => page(['a']));
  const [first, second] = [renderList(), renderList()];
  expect(first.current.isLoading).toBe(true);
  await waitFor(() => expect(second.current.items).toEqual(['a']));
  expect(requests).toHaveLength(1);
});

test('after a restart without a connection, shows the stored copy and why it is old', async () => {
  fakeApi(() => page(['a']));
  await prefetch(list, {});
  restart();
  fakeApi(() => 'offline');
  const things = renderList();
  await waitFor(() => expect(things.current).toMatchObject({ items: ['a'], error: { kind: 'offline' }, updatedAt: expect.any(Number) }));
});

test('loads further pages, and renews all of them after a write', async () => {
  let version = 1;
  const requests = fakeApi(({ method, url }) => {
    if (method === 'post') return { data: { ok: Boolean(version++) } };
    return url!.includes('cursor=next') ? page([`b${version}`]) : page([`a${version}`], 'next');
  });
  const things = renderList();
  const action = renderHook(() => useAction(add, { invalidates: [list] })).result;
  await waitFor(() => expect(things.current.hasMore).toBe(true));
  await act(() => Promise.all([things.current.loadMore(), things.current.loadMore()]));
  expect(things.current).toMatchObject({ items: ['a1', 'b1'], hasMore: false });

  await act(() => Promise.all([action.current.run({}), action.current.run({})]));
  await waitFor(() => expect(things.current.items).toEqual(['a2', 'b2']));
  expect(requests.filter(request => request.method === 'post')).toHaveLength(1);
});

test('a slow answer from before a write does not replace the newer one', async () => {
  const slow = heldReply();
  const replies = [slow.reply, page(['new'])];
  fakeApi(() => replies.shift()!);
  const things = renderList();
  await act(() => invalidate(list));
  await act(async () => slow.release(page(['old'])));
  expect(things.current.items).toEqual(['new']);
});

test('what the API withdraws leaves the screen and the disk', async () => {
  fakeApi(() => page(['withdrawn']));
  const things = renderList();
  await waitFor(() => expect(things.current.items).toHaveLength(1));
  fakeApi(() => refusal(404));
  await act(() => things.current.refresh());
  expect(things.current).toMatchObject({ data: undefined, error: { status: 404 } });
  expect(await storedText()).not.toContain('withdrawn');
});

test("the next member finds nothing of the last one's, not even an answer that was under way", async () => {
  fakeApi(() => page(['secret']));
  const things = renderList();
  await waitFor(() => expect(things.current.items).toEqual(['secret']));
  expect(await storedText()).toContain('secret');

  const slow = heldReply();
  fakeApi(({ headers }) => (headers.Authorization === 'Bearer token' ? slow.reply : 'offline'));
  await act(async () => void invalidate(list));
  await act(() => startSession('other', 'budi'));
  await act(async () => slow.release(page(['secret'])));
  expect(things.current.items).toEqual([]);
  expect(await storedText()).not.toContain('secret');
});

test("a guest's screen asks for nothing that needs a member", async () => {
  await endSession();
  const requests = fakeApi(() => page(['a']));
  const things = renderList();
  await act(() => things.current.refresh());
  expect([requests.length, things.current.isLoading]).toEqual([0, false]);
});

test('what staff see is not stored on the device', async () => {
  fakeApi(() => page(['a shopper']));
  expect(await prefetch({ ...list, access: 'staff', needs: 'claims.review' }, {})).toMatchObject({ items: ['a shopper'] });
  expect(await storedText()).not.toContain('a shopper');
});

test('an answer that has not changed is not sent again', async () => {
  const requests = fakeApi(({ headers }) =>
    headers['If-None-Match'] === 'first'
      ? { status: 304, data: '' }
      : { data: { items: ['a'], nextCursor: null }, headers: { etag: 'first' } }
  );
  const things = renderList();
  await waitFor(() => expect(things.current.items).toEqual(['a']));
  await act(() => things.current.refresh());
  expect([things.current.items, things.current.error, requests[1]!.headers['If-None-Match']]).toEqual([['a'], null, 'first']);
});

test('what is followed is fetched when it has changed, again if that fails, and otherwise never', async () => {
  jest.useFakeTimers();
  const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
  const changes = [heldReply(), heldReply()];
  const changeReplies = changes.map(({ reply }) => reply);
  const pages = [page(['a']), 'offline', page(['b'])] as Reply[];
  const requests = fakeApi(({ url }) => (url!.startsWith('/me/changes') ? changeReplies.shift()! : pages.shift()!));
  const { result, unmount } = renderHook(() => usePagedResource(list, {}, { follows: 'claims', withinMs: 1_000 }));
  await pass(5_000);
  changes[0]!.release({ data: { changed: ['claims'], cursor: 'next' } });
  await pass(0);
  expect(result.current).toMatchObject({ items: ['a'], error: { kind: 'offline' } });
  await pass(1_000);
  await pass(5_000);
  expect(result.current).toMatchObject({ items: ['b'], error: null });
  expect(requests.filter(({ url }) => url === '/things').map(({ headers }) => headers.unattended)).toEqual([undefined, '1', '1']);
  unmount();
  jest.useRealTimers();
});
