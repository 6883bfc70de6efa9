import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { DocumentEndpoint, Endpoint } from '../../../domain/api/endpoint';
import { refusalSchema, waitingSchema } from '../../../domain/api/schemas';
import { BRAND } from '../../../domain/brand/brand';
import { version } from '../../../package.json';

const imageSchema = z.custom<Buffer>(Buffer.isBuffer).meta({ type: 'string', format: 'binary' });
const BEARER = { bearer: [] };

export function schemaOf(route: Endpoint | DocumentEndpoint): FastifySchema {
  const { summary, access, path, params, query, body, hasImage, isForm } = route;
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    ...{ 'x-access': access },
    ...(route.access === 'staff' && { 'x-permission': route.needs }),
    security: { public: [], optional: [{}, BEARER], member: [BEARER], staff: [BEARER] }[access],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isForm && { consumes: ['application/x-www-form-urlencoded'] }),
    ...(hasImage && { consumes: ['multipart/form-data'], body: (body as z.ZodObject).safeExtend({ image: imageSchema }) }),
    ...('response' in route
      ? { response: { 200: route.response, ...(route.mayWait && { 202: waitingSchema }), default: refusalSchema } }
      : { 'x-produces': route.produces }),
    ...(route.isRepeatable && { 'x-repeatable': true }),
    ...(route.hasCsv && { 'x-also-produces': 'text/csv' }),
  };
}

/** Validation, answers and the OpenAPI document, all from the endpoints' schemas. */
export async function setUpSchemas(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      answer =>
        JSON.stringify(schema.parse(answer))
  );
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: `${BRAND.name} API`, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
