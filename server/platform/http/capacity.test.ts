import { once } from 'node:events';
import type { Socket } from 'node:net';
import Fastify, { type FastifyInstance } from 'fastify';
import { httpClient } from '../../../tests/support/httpClient';
import { until } from '../../../tests/support/program';
import { FORM_TYPE, IMAGE_PART, requestHead, stall } from '../../../tests/support/rawRequests';
import { limitCapacity, type Rooms } from './capacity';
import { setUpErrors } from './errors';
import { acceptImageForms } from './forms';
import { type Occupant, Places } from './Places';

describe('places', () => {
  let now = 0;
  let evicted: string[];
  let places: Places;
  beforeEach(() => {
    evicted = [];
    places = new Places({ capacity: 4, leastWeight: 1, patienceMs: 10 }, () => now);
  });

  /** The first letter of its name is its holder's. */
  function enter(name: string, { isStalled = true, weight = 1, share = 1 } = {}): boolean {
    const occupant: Occupant = { isStalled: () => isStalled, evict: () => evicted.push(name) };
    const hasRoom = places.hold(occupant, { name: name.charAt(0), share }, weight);
    if (!hasRoom) places.release(occupant);
    return hasRoom;
  }

  test('a newcomer takes the oldest stalled place of whoever holds the most, even their own', () => {
    enter('a1');
    enter('b1', { isStalled: false });
    expect(['b2', 'b3', 'b4', 'c1'].map(name => enter(name))).toEqual([true, true, true, true]);
    expect(evicted).toEqual(['b2', 'b3']);
  });

  test('one large place gives way to a small one', () => {
    enter('a1', { weight: 4 });
    expect([enter('b1'), evicted]).toEqual([true, ['a1']]);
  });

  test('equals keep their places until the patience runs out', () => {
    expect(['a1', 'b1', 'c1', 'd1', 'e1'].map(name => enter(name))).toEqual([true, true, true, true, false]);
    now += 10;
    expect([enter('e1'), evicted]).toEqual([true, ['a1']]);
  });

  test('past their share a holder makes room among their own alone, and work is never evicted', () => {
    enter('a1');
    now += 10;
    const entered = [true, false, false, false].map((isStalled, n) => enter(`b${n}`, { isStalled, share: 0.5 }));
    expect([entered, evicted]).toEqual([[true, true, true, false], ['b0']]);
  });
});

describe('a node', () => {
  const LEAST = 100_000;
  const ROOMS: Rooms = {
    connections: { capacity: 40, leastWeight: 1, patienceMs: 0 },
    requests: { capacity: 20 * LEAST, leastWeight: LEAST, patienceMs: 0 },
    uploads: { capacity: 8 * LEAST, leastWeight: LEAST, patienceMs: 0 },
    held: { capacity: 50 * LEAST, leastWeight: LEAST, patienceMs: Infinity },
  };
  const sockets: Socket[] = [];
  const atWork: (() => void)[] = [];
  let app: FastifyInstance;
  let url: string;
  let arrived: number;

  beforeEach(async () => {
    arrived = 0;
    app = Fastify({ forceCloseConnections: true });
    setUpErrors(app);
    const capacity = limitCapacity(app, ROOMS);
    await acceptImageForms(app);
    app.addHook('onRequest', async request => {
      arrived++;
      if (request.headers.authorization) capacity.assign(request, request.headers.authorization, request.method === 'POST');
    });
    app.addHook('preHandler', async request => capacity.startHandling(request));
    app.all('/quick', async () => 'done');
    app.all('/slow', () => new Promise(resolve => atWork.push(() => resolve('done'))));
    app.get(
      '/held',
      request =>
        new Promise(resolve => (capacity.hold(request, () => resolve('ended')) ? atWork.push(() => resolve('done')) : resolve('no room')))
    );
    app.get('/large', async () => Buffer.alloc(32_000_000));
    url = await app.listen({ host: '127.0.0.1', port: 0 });
  });
  afterEach(async () => {
    for (const socket of sockets.splice(0)) socket.destroy();
    finishWork();
    await app.close();
  });

  const finishWork = () => atWork.splice(0).forEach(finish => finish());
  async function open(count: number, bytes: string): Promise<Socket> {
    for (let n = 0; n < count; n++) sockets.push(await stall(url, bytes));
    return sockets.at(-count)!;
  }
  async function hangUp(): Promise<void> {
    for (const socket of sockets.splice(0)) socket.resetAndDestroy();
    await until(() => new Promise(resolve => app.server.getConnections((_error, count) => resolve(count === 0))), 'the hang-up');
  }
  const answerOn = async (socket: Socket) => String((await once(socket.resume(), 'data'))[0]);
  const closed = (socket: Socket) => new Promise(resolve => socket.resume().on('close', resolve));
  const BUSY = /^HTTP\/1.1 503 .*retry-after: 5.*"busy"/s;
  const upload = (member: string, bytes: number, path = '/quick') => httpClient(url, member).upload(path, {}, Buffer.alloc(bytes));
  const uploadHead = (headers: object) => requestHead('POST /quick', { authorization: 'Bearer a', 'content-type': FORM_TYPE, ...headers });

  test.each([
    ['body', 19, requestHead('POST /quick', { 'content-type': 'application/json', 'content-length': 9 })],
    ['upload', 3, `${uploadHead({ 'content-length': 999 })}${IMAGE_PART}begun`],
  ])('tells the oldest stalled %s to try again when its place is needed', async (_kind, count, bytes) => {
    expect(await answerOn(await open(count, bytes))).toMatch(BUSY);
    expect((await upload('a', 10)).status).toBe(200);
  });

  test('closes the oldest connection without a request when there are too many', async () => {
    await closed(await open(41, 'GET /qui'));
    expect((await httpClient(url).get('/quick')).status).toBe(200);
  });

  test('drops an answer that is not read when its place is needed', async () => {
    await open(1, requestHead('GET /large'));
    await until(() => arrived === 1, 'the request');
    expect((await httpClient(url).get('/quick')).status).toBe(200);
    await closed(sockets[0]!);
    expect(sockets[0]!.bytesRead).toBeLessThan(32_000_000);
  });

  test('weighs a body that comes a byte at a time by its pieces', async () => {
    const chunks = [IMAGE_PART, ...'a'.repeat(1_000)].map(chunk => `${chunk.length.toString(16)}\r\n${chunk}\r\n`);
    expect(await answerOn(await open(1, uploadHead({ 'transfer-encoding': 'chunked' }) + chunks.join('')))).toMatch(BUSY);
  });

  test("refuses an upload past its member's share clearly, and takes another member's", async () => {
    const first = upload('a', 1.2 * LEAST, '/slow');
    await until(() => atWork.length === 1, 'the first upload');
    expect(await upload('a', 10 * LEAST)).toMatchObject({ status: 503, body: { code: 'busy' } });
    expect([(await upload('b', 10 * LEAST)).status, (await upload('b', 1.2 * LEAST)).status]).toEqual([503, 200]);
    finishWork();
    expect((await first).status).toBe(200);
  });

  test('counts work whose client has left until it is done, also work that waited on one connection', async () => {
    await open(1, requestHead('GET /slow', { authorization: 'Bearer a' }).repeat(5));
    await until(() => atWork.length === 5, 'the work');
    await hangUp();
    const statusFor = async (member: string) => (await httpClient(url, member).get('/quick')).status;
    expect([await statusFor('a'), await statusFor('b')]).toEqual([503, 200]);
    finishWork();
    const again = Array.from({ length: 5 }, () => httpClient(url, 'a').get('/slow'));
    await until(() => atWork.length === 5, 'every place to be free again');
    finishWork();
    await Promise.all(again);
  });

  test('holds requests in places of their own, which members share out, and which stalled connections cannot take', async () => {
    const holdAs = (member: string) =>
      httpClient(url, member)
        .get('/held')
        .then(({ body }) => String(body));
    const answers = [];
    for (const member of ['a', 'a', ...Array.from({ length: 49 }, (_, n) => `member${n}`)]) {
      answers.push(holdAs(member));
      await until(() => atWork.length === answers.length, 'the request to be held');
    }
    expect([await answers[0], await holdAs('late')]).toEqual(['ended', 'no room']);
    await closed(await open(45, 'GET /qui'));
    expect((await httpClient(url).get('/quick')).status).toBe(200);
    finishWork();
    expect(await Promise.all(answers.slice(1))).toEqual(Array(50).fill('done'));
  });

  test('closes a connection that sends more than ten requests ahead of their answers', async () => {
    await closed(await open(1, requestHead('GET /slow').repeat(500)));
    expect(arrived).toBe(10);
  });
});
