import { act, render, renderHook, screen } from '@testing-library/react-native';
import { ToastHost } from '../../components/ToastHost';
import { ToastProvider } from '../../contexts/ToastContext';
import { endpoint } from '../../domain/api/endpoint';
import { requestReasonSchema } from '../../domain/api/memberDesk';
import { notificationsApi } from '../../domain/api/notifications';
import { doneSchema } from '../../domain/api/schemas';
import { DAY_MS } from '../../domain/common/time';
import { i18n } from '../../locales/i18n';
import { closeWrite, openWrites, restoreOpenWrites } from '../../services/api/openWrites';
import { connectivity } from '../../services/device/connectivity';
import { endSession, session, startSession } from '../../services/session/session';
import { fakeApi, refusal, type Reply } from '../../tests/app/fakeApi';
import { useRequestDeletion } from '../account/useProfile';
import { useAction } from './useAction';
import { useLateAnswers } from './useLateAnswers';

jest.mock('../../services/push/feed', () => ({}));
jest.mock('../malls/useMall', () => ({ useMall: () => ({ mall: { timeZone: 'Asia/Jakarta' } }) }));
jest.mock('../../services/claims/startClaims', () => ({ forgetClaimsOf: jest.fn() }));

const write = endpoint({ method: 'POST', path: '/things', access: 'member', summary: '', body: requestReasonSchema, response: doneSchema });
const DONE = { data: { ok: true } };
const PROXY_PAGE = { status: 504, data: '<html>Gateway Time-out</html>' };

/** What happens to the next requests, in turn: each is lost on its way there, or has this in place of its answer. */
let mishaps: ('never arrives' | 'fine' | Reply)[];
let carriedOut: string[];

/** Keeps answers by key as the server does, and refuses the reason "no". */
function serve() {
  const answers = new Map<string, Reply | null>();
  function answer(url: string, key: string, body: string): Reply {
    const asked = /writes\/(.+)\/settle/.exec(url)?.[1];
    if (carriedOut.includes('/me/deletion')) return refusal(401, 'sign_in_required');
    if (asked) {
      const first = answers.get(asked) ?? null;
      answers.set(asked, first);
      return { data: first === DONE ? { outcome: 'done' } : first ? { outcome: 'refused', reason: 'because no' } : { outcome: 'dropped' } };
    }
    if (!answers.has(key)) {
      const { reason = url } = JSON.parse(body) as { reason?: string };
      answers.set(key, reason === 'no' ? refusal(409, 'no') : DONE);
      if (reason !== 'no') carriedOut.push(reason);
    }
    return answers.get(key) ?? refusal(422, 'idempotency_key_reused');
  }
  return fakeApi(({ url = '', headers, data }) => {
    const mishap = mishaps.shift() ?? 'fine';
    if (mishap === 'never arrives') return 'offline';
    const reply = answer(url, String(headers['Idempotency-Key']), data);
    return mishap === 'fine' ? reply : mishap;
  });
}

/** A newly opened form. Sending gives "ok" or the kind of error. */
function openForm() {
  const { result } = renderHook(() => useAction(write));
  return async (reason = 'a', occasion?: string) => {
    const { error } = await act(() => result.current.run({ body: { reason } }, { occasion }));
    return error?.kind ?? 'ok';
  };
}

function Background() {
  useLateAnswers();
  return <ToastHost />;
}

/** Starts the app again from what it has stored. */
async function restart() {
  openWrites.setState({ writes: [] });
  await restoreOpenWrites();
  render(<Background />, { wrapper: ToastProvider });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(async () => {
  jest.useFakeTimers();
  [mishaps, carriedOut] = [[], []];
  connectivity.setState({ isOnline: true });
  serve();
  await i18n.changeLanguage('en');
  await endSession();
  await startSession('token', 'ani');
});

test.each<Reply>(['offline', 'timeout', PROXY_PAGE, { data: '<html>Log in</html>' }])(
  'an answer that is lost to %j is fetched, and a repeat is then a new write',
  async loss => {
    const send = openForm();
    mishaps = [loss];
    expect([await send(), carriedOut]).toEqual(['ok', ['a']]);
    expect([await send(), carriedOut]).toEqual(['ok', ['a', 'a']]);
    mishaps = [loss];
    expect(await send('no')).toBe('refused');
  }
);

test('a write that never arrived needs a connection, and can be sent again', async () => {
  const send = openForm();
  mishaps = ['never arrives'];
  expect([await send(), carriedOut]).toEqual(['offline', []]);
  expect([await send(), carriedOut]).toEqual(['ok', ['a']]);
});

test('with no network a write needs a connection, and is neither sent nor mentioned later', async () => {
  connectivity.setState({ isOnline: false });
  const send = openForm();
  mishaps = Array(4).fill('never arrives');
  expect([await send(), await send(), await send('b')]).toEqual(['offline', 'offline', 'offline']);
  await restart();
  expect([carriedOut, openWrites.getState().writes, screen.queryByText(/Your change/)]).toEqual([[], [], null]);
});

test.each<[string, typeof mishaps, string]>([
  ['was done', ['timeout', 'never arrives'], 'unknown'],
  ['never arrived', ['never arrives', 'never arrives'], 'unknown'],
  ['is known to be done, without its result', ['timeout', 'fine', 'never arrives'], 'done'],
])('the retry of an unanswered write that %s makes one write in all, from a form opened again too', async (_name, losses, kind) => {
  mishaps = [...losses, 'never arrives'];
  const send = openForm();
  expect([await send(), await send()]).toEqual([kind, 'unknown']);
  expect([await openForm()(), carriedOut]).toEqual(['ok', ['a']]);
});

test('a retry that was edited is held back once when the first went through, and is sent when it did not', async () => {
  const send = openForm();
  mishaps = ['timeout', 'never arrives'];
  expect([await send('a'), await send('b'), carriedOut]).toEqual(['unknown', 'doneEarlier', ['a']]);
  mishaps = ['never arrives', 'never arrives'];
  expect([await send('b'), await send('c'), carriedOut]).toEqual(['unknown', 'ok', ['a', 'c']]);
});

test.each<[string, (typeof mishaps)[number], RegExp]>([
  ['a', 'timeout', /^Your change \(.+\) went through\.$/],
  ['no', 'timeout', /was refused: because no$/],
  ['a', 'never arrives', /did not go through/],
])('after a restart the app finds out and says what became of "%s" (%s)', async (reason, mishap, news) => {
  mishaps = [mishap, 'never arrives', 'never arrives'];
  await openForm()(reason);
  await restart();
  expect(screen.queryByText(news)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText(news)).toBeOnTheScreen();
  expect(openWrites.getState().writes).toEqual([]);
});

test('once that is told, only the form that still shows the error retries', async () => {
  const send = openForm();
  mishaps = ['timeout', 'never arrives'];
  await send();
  await restart();
  expect([await send(), carriedOut]).toEqual(['ok', ['a']]);

  mishaps = ['timeout', 'never arrives'];
  await send('b', 'first scan');
  await restart();
  await send('b', 'second scan');
  await openForm()('b', 'first scan');
  expect(carriedOut).toEqual(['a', 'b', 'b', 'b']);
});

test('a form that is still open says that its write went through, and holds back an edited retry', async () => {
  const { result } = renderHook(() => useAction(write));
  const send = (reason: string) => act(() => result.current.run({ body: { reason } }));
  mishaps = ['timeout', 'never arrives'];
  await send('a');
  await restart();
  expect(result.current.error?.kind).toBe('done');
  expect([(await send('b')).error?.kind, (await send('b')).ok, carriedOut]).toEqual(['doneEarlier', true, ['a', 'b']]);
});

test.each([
  ['before the refusal arrives', null, true],
  ['by the refresh that follows the refusal', 0, true],
  ['after its refusal could be read', 2_000, false],
])('when a form is closed %s, it is a toast that tells or not', async (_when, afterMs, isToasted) => {
  let send: () => Promise<unknown>;
  function Form() {
    const { run } = useAction(write);
    send = () => run({ body: { reason: 'no' } });
    return null;
  }
  const app = (isOpen: boolean) => (
    <ToastProvider>
      {isOpen && <Form />}
      <ToastHost />
    </ToastProvider>
  );
  render(app(true));
  if (afterMs === null) screen.rerender(app(false));
  await act(() => send());
  await act(() => jest.advanceTimersByTimeAsync(afterMs ?? 0));
  screen.rerender(app(false));
  expect(screen.queryByText('Because no') !== null).toBe(isToasted);
});

test('nothing is said of a write that is older than the server remembers', async () => {
  mishaps = ['timeout', 'never arrives'];
  await openForm()();
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await restart();
  expect([openWrites.getState().writes, screen.queryByText(/Your change/)]).toEqual([[], null]);
});

test('a deletion whose answer is lost signs out as one that was answered does', async () => {
  const { result } = renderHook(useRequestDeletion);
  mishaps = ['timeout'];
  expect(await act(() => result.current.run())).toBe(true);
  expect(session.getState()).toEqual({ token: null, memberId: null, expiredMemberId: null });
});

test('a deletion that never left the phone is not taken for done when the session ends otherwise', async () => {
  connectivity.setState({ isOnline: false });
  const { result } = renderHook(useRequestDeletion);
  mishaps = ['never arrives', 'never arrives'];
  await act(() => result.current.run());
  connectivity.setState({ isOnline: true });
  fakeApi(() => refusal(401, 'sign_in_required'));
  await restart();
  expect(screen.queryByText(/erased/)).toBeNull();
  expect(session.getState().expiredMemberId).toBe('ani');
  await Promise.all(openWrites.getState().writes.map(closeWrite));
});

test("a tab that was opened earlier retries another's write, and does not repeat it", async () => {
  mishaps = ['timeout', 'never arrives'];
  expect(await openForm()()).toBe('unknown');
  openWrites.setState({ writes: [] });
  expect([await openForm()(), carriedOut]).toEqual(['ok', ['a']]);
});

test("the next customer's voucher is not held back for the one before", async () => {
  const send = openForm();
  mishaps = ['timeout', 'never arrives'];
  expect([await send('a', 'scan 1'), await send('b', 'scan 2'), carriedOut]).toEqual(['unknown', 'ok', ['a', 'b']]);
});

test('a harmless write is simply sent again', async () => {
  const requests = serve();
  const { result } = renderHook(() => useAction(notificationsApi.readAll));
  mishaps = ['timeout'];
  expect(await act(() => result.current.run({}))).toMatchObject({ ok: true });
  expect(requests.map(({ url }) => url)).toEqual(['/me/notifications/read', '/me/notifications/read']);
});
