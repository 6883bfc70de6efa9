import { z } from 'zod';
import { endpoint } from '../../domain/api/endpoint';
import { doneSchema, idParams } from '../../domain/api/schemas';
import { systemApi } from '../../domain/api/system';
import { i18n } from '../../locales/i18n';
import { fakeApi, refusal, type Reply } from '../../tests/app/fakeApi';
import { endSession, onSignOut, session, startSession } from '../session/session';
import { callApi } from './callApi';
import { callOnce } from './callOnce';

const write = endpoint({
  method: 'POST',
  path: '/things/:id',
  access: 'member',
  summary: '',
  params: idParams,
  query: z.object({ search: z.string().optional(), page: z.string().optional() }),
  response: doneSchema,
});
const input = { params: { id: 'one' }, query: {} };
const DONE = { data: { ok: true } };

beforeEach(async () => {
  await i18n.changeLanguage('en');
  await endSession();
  await startSession('token', 'ani');
});

test('sends the token and language, and keeps typed text out of the path', async () => {
  const requests = fakeApi(() => DONE);
  await i18n.changeLanguage('id');
  await callApi(write, { params: { id: '../me' }, query: { search: 'a&b=c', page: undefined } });
  await callApi(systemApi.health, {});
  expect(requests[0]!.url).toBe('/things/..%2Fme?search=a%26b%3Dc');
  expect(requests[0]!.headers).toMatchObject({ Authorization: 'Bearer token', 'Accept-Language': 'id' });
  expect(requests[1]!.headers.Authorization).toBeUndefined();
});

test("a refusal carries the API's reason and its own fields", async () => {
  fakeApi(() => refusal(409, 'duplicate', { receiptId: 'r1' }));
  await expect(callApi(write, input)).rejects.toMatchObject({
    status: 409,
    code: 'duplicate',
    message: 'because duplicate',
    refusal: { receiptId: 'r1' },
    isFinal: true,
  });
});

test("Android's time-out, which comes as a network error when the time is up, is not taken for being offline", async () => {
  jest.useFakeTimers();
  fakeApi(({ timeout }) => {
    jest.advanceTimersByTime(timeout!);
    return 'offline';
  });
  const error = await callApi(write, input).catch(failure => failure);
  jest.useRealTimers();
  expect(error.kind).toBe('timeout');
});

test.each<[string, Reply, string]>([
  ['no network', 'offline', 'offline'],
  ['a time-out', 'timeout', 'timeout'],
  ['a Wi-Fi login page', { data: '<html>Log in</html>' }, 'unexpected'],
  ["a proxy's 401", { status: 401, data: '<html>Log in</html>' }, 'unexpected'],
  ['JSON of another shape', { data: { ok: 'maybe' } }, 'unexpected'],
  ['a 503', refusal(503), 'server'],
  ['a rate limit', refusal(429), 'refused'],
])('%s is no final answer, and keeps the session', async (_name, reply, kind) => {
  fakeApi(() => reply);
  await expect(callApi(write, input)).rejects.toMatchObject({ kind, isFinal: false });
  expect(session.getState().token).toBe('token');
});

test('a write that a full disk turned away is known not to be done, without asking', async () => {
  const sent = fakeApi(() => refusal(503, 'disk_full', { isUntouched: true }));
  await expect(callOnce(write, input)).rejects.toMatchObject({ kind: 'no_room', mayBeDone: false, isFinal: false });
  expect(sent).toHaveLength(1);
});

test('a 401 expires the session, which counts as a sign-out only when another member signs in', async () => {
  const signedOut = jest.fn();
  const stop = onSignOut(signedOut);
  fakeApi(() => refusal(401));
  await expect(callApi(write, input, { token: 'an earlier token' })).rejects.toThrow();
  expect(session.getState().token).toBe('token');

  await expect(callApi(write, input)).rejects.toThrow();
  expect(session.getState()).toEqual({ token: null, memberId: null, expiredMemberId: 'ani' });
  expect(signedOut).not.toHaveBeenCalled();

  await startSession('other', 'budi');
  expect(signedOut.mock.calls).toEqual([['ani']]);
  stop();
});
