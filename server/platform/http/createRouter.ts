import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Endpoint } from '../../../domain/api/endpoint';
import { refusalSchema } from '../../../domain/api/schemas';
import { admit } from '../../features/auth/admit';
import type { Caller } from '../access/Caller';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import { runIdempotently } from '../idempotency/runIdempotently';
import { limitUnderWay, MAX_UPLOADS_UNDER_WAY } from './capacity';
import { acceptImageForms } from './forms';
import { languageOf } from './language';
import type { Call, Router } from './Router';

const imageSchema = z.custom<Buffer>(Buffer.isBuffer).meta({ type: 'string', format: 'binary' });

function schemaOf({ summary, access, path, params, query, body, hasImage, response }: Endpoint) {
  return {
    summary,
    tags: [path.split('/')[1]],
    'x-access': access,
    security: { public: [], optional: [{}, { bearer: [] }], member: [{ bearer: [] }], staff: [{ bearer: [] }] }[access],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(hasImage && { consumes: ['multipart/form-data'], body: (body as z.ZodObject).safeExtend({ image: imageSchema }) }),
    response: { 200: response, default: refusalSchema },
  };
}

export function createRouter(app: FastifyInstance, ctx: Context): Router {
  const callers = new WeakMap<FastifyRequest, Caller | null>();
  const limitUploads = limitUnderWay(MAX_UPLOADS_UNDER_WAY);

  function callOf<E extends Endpoint>(endpoint: E, request: FastifyRequest): Call<E> {
    const { params, query, body, ip, headers } = request;
    const caller = callers.get(request) ?? null;
    const transact = (work: (tx: Database) => Promise<unknown>) =>
      runIdempotently(ctx, { memberId: caller?.id, key: headers['idempotency-key'], request: [endpoint.path, params, query, body] }, work);
    const image = endpoint.hasImage && (body as { image: Buffer }).image;
    return { params, query, body, caller, ip, image, transact, language: languageOf(request) } as unknown as Call<E>;
  }

  return {
    handle(endpoint, handler) {
      const route: RouteOptions = {
        method: endpoint.method,
        url: endpoint.path,
        schema: schemaOf(endpoint) as RouteOptions['schema'],
        // Before the body is read, so that a stranger's upload costs nothing.
        onRequest: async (request, reply) => {
          reply.header('cache-control', 'no-store');
          callers.set(request, await admit(ctx, endpoint.access, request.headers.authorization));
          if (endpoint.hasImage) await limitUploads(request, reply);
        },
        handler: request => handler(callOf(endpoint, request)),
      };
      void app.register(async scope => {
        if (endpoint.hasImage) await acceptImageForms(scope);
        scope.route(route);
      });
    },
  };
}
