import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { DocumentEndpoint, Endpoint, Route } from '../../../domain/api/endpoint';
import { DEVICE_HEADER, isWaiting } from '../../../domain/api/schemas';
import { PERMISSIONS } from '../../../domain/members/permissions';
import type { Caller } from '../access/Caller';
import { type InMalls, Staff } from '../access/Staff';
import type { Context } from '../context/Context';
import { answerGivenTo, runIdempotently } from '../idempotency/runIdempotently';
import { refusal } from '../refusals/Refusal';
import { authorize, type Identify } from './authorize';
import type { Capacity } from './capacity';
import { csvOf, wantsCsv } from './csv';
import { acceptImageForms } from './forms';
import { setUpHolding } from './holding';
import { languageOf } from './language';
import { schemaOf } from './openApi';
import { withPulse } from './pulse';
import type { Call, Document, Router } from './Router';
import { spareBytes } from './sparing';

const send = (reply: FastifyReply, { status = 200, headers, content }: Document) => reply.status(status).headers(headers).send(content);

export function createRouter(app: FastifyInstance, ctx: Context, identify: Identify, capacity: Capacity): Router {
  const callers = new WeakMap<FastifyRequest, Caller | Staff | null>();
  const watchingFor = setUpHolding(app, ctx, capacity);

  function callerOf(route: Route, request: FastifyRequest): Caller | Staff | null {
    const caller = callers.get(request) ?? null;
    const isByMall = route.access === 'staff' && PERMISSIONS[route.needs].reach === 'mall';
    if (!isByMall || !(caller instanceof Staff)) return caller;
    return caller.within({ query: route.query && (request.query as InMalls), body: route.body && (request.body as InMalls) });
  }

  function callOf<E extends Route>(route: E, request: FastifyRequest): Call<E> {
    const { params, query, body, ip, protocol, host } = request;
    const image = route.hasImage && (body as { image: Buffer }).image;
    const caller = callerOf(route, request);
    const sender = { caller, ip, deviceId: request.headers[DEVICE_HEADER], language: languageOf(request) };
    return { ...sender, params, query, body, origin: { protocol, host }, image } as unknown as Call<E>;
  }

  function add(route: Endpoint | DocumentEndpoint, options: Pick<RouteOptions, 'handler' | 'attachValidation'>): void {
    const declared: RouteOptions = {
      ...options,
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: { isPage: 'produces' in route && route.produces === 'text/html' },
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const caller = await authorize(ctx, identify, route, request);
        callers.set(request, caller);
        if (caller) capacity.assign(request, caller.id, !!route.hasImage);
      },
      preHandler: async request => capacity.startHandling(request),
    };
    if (route.method === 'GET' && 'response' in route)
      declared.onSend = (request, reply, payload, done) => done(null, spareBytes(route, request, reply, payload));
    if (!route.hasImage && !route.isForm) return void app.route(declared);
    // A scope keeps the body parser to this route. Each one slows the start.
    void app.register(async scope => {
      await (route.hasImage ? acceptImageForms(scope) : scope.register(formbody));
      scope.route(declared);
    });
  }

  return {
    handle(endpoint, handler) {
      add(endpoint, {
        handler: async (request, reply) => {
          const { params, query, body, headers } = request;
          const keyed = {
            memberId: callers.get(request)?.id,
            key: headers['idempotency-key'],
            request: [endpoint.path, params, query, body],
          };
          const answering = handler({
            ...callOf(endpoint, request),
            transact: work => runIdempotently(ctx, keyed, work),
            async transactAfter(prepare, work) {
              const isRepeat = keyed.memberId && keyed.key && (await answerGivenTo(ctx.db, keyed.memberId, String(keyed.key)));
              if (isRepeat) return runIdempotently(ctx, keyed, () => Promise.reject(refusal(422, 'idempotency_key_reused')));
              const ready = await prepare();
              return runIdempotently(ctx, keyed, tx => work(tx, ready));
            },
            watching: watchingFor(request, () => authorize(ctx, identify, endpoint, request)),
          });
          if (endpoint.hasPulse) return withPulse(reply, answering);
          const answer = await answering;
          if (endpoint.mayWait && isWaiting(answer)) reply.status(202);
          return answer;
        },
      });
    },
    handleWithCsv(endpoint, { json, csv }) {
      add(endpoint, {
        handler: async (request, reply) => {
          const call = callOf(endpoint, request);
          return wantsCsv(request.headers.accept) ? send(reply, csvOf(await csv(call))) : json(call);
        },
      });
    },
    serve(endpoint, handler, whenInvalid) {
      add(endpoint, {
        attachValidation: whenInvalid !== undefined,
        handler: async (request, reply) =>
          send(reply, request.validationError && whenInvalid ? whenInvalid(languageOf(request)) : await handler(callOf(endpoint, request))),
      });
    },
    openApiDocument: () => ({ ...app.swagger() }),
  };
}
