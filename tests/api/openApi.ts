import type { Client } from './client';

export interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  required?: string[];
  properties?: Record<string, JsonSchema>;
}

interface DocumentedOperation {
  'x-access'?: string;
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export async function operationsOf(client: Client) {
  const paths: Record<string, Record<string, DocumentedOperation>> = (await client.get('/openapi.json')).body.paths;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { 'x-access': access, parameters = [], requestBody }]) => {
      const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase() as 'GET',
        path,
        access,
        query: parameters.filter(parameter => parameter.in === 'query'),
        body: content?.schema,
        isMultipart: contentType === 'multipart/form-data',
      };
    })
  );
}

export type Operation = Awaited<ReturnType<typeof operationsOf>>[number];

/** A value that the schema accepts, taken from `known` by field name where it is there. */
export function exampleOf(schema: JsonSchema, known: Record<string, unknown>, name = ''): unknown {
  if (name in known) return known[name];
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return exampleOf(alternative, known, name);
  if (schema.enum || schema.const !== undefined) return schema.enum?.[0] ?? schema.const;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries((schema.required ?? []).map(field => [field, exampleOf(schema.properties?.[field] ?? {}, known, field)]));
    case 'array':
      return [exampleOf(schema.items ?? {}, known)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return (
        { date: '2027-01-06', 'date-time': '2027-01-06T05:00:00Z', uuid: '00000000-0000-4000-8000-00000000ffff' }[schema.format ?? ''] ??
        'example'
      );
  }
}
