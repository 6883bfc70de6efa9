import Fastify from 'fastify';
import { PULSE_MS } from '../../../domain/api/changes';
import { withPulse } from './pulse';

const app = Fastify({ forceCloseConnections: true });
let onRequest: (settle: (answer: Promise<object>) => void) => void;
let url: string;

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'Date', 'hrtime'] });
  app.get('/', (_request, reply) => withPulse(reply, new Promise<object>(settle => onRequest(settle))));
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close());

async function answeredAfter(ms: number, outcome: () => Promise<object>): Promise<Response> {
  const arrived = new Promise<Parameters<typeof onRequest>[0]>(resolve => (onRequest = resolve));
  const responding = fetch(url);
  const settle = await arrived;
  jest.advanceTimersByTime(ms);
  if (ms >= PULSE_MS) await responding;
  settle(outcome());
  return responding;
}

test('a slow answer is never silent for longer than a pulse, and is still JSON', async () => {
  const response = await answeredAfter(6 * PULSE_MS, async () => ({ ok: true }));
  expect(await response.text()).toMatch(/^\n{6,7}\{"ok":true\}$/);
  expect([response.headers.get('content-type'), response.headers.get('x-accel-buffering')]).toEqual([
    'application/json; charset=utf-8',
    'no',
  ]);
});

test('a failure has its status before the first pulse, and breaks the connection off after it', async () => {
  const fail = () => Promise.reject(new Error('down'));
  expect((await answeredAfter(0, fail)).status).toBe(500);
  await expect((await answeredAfter(PULSE_MS, fail)).text()).rejects.toThrow();
});
