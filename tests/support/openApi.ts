import type { Access, Endpoint } from '../../domain/api/endpoint';
import type { Permission } from '../../domain/members/permissions';

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  required?: string[];
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema;
}

interface DocumentedOperation {
  'x-access'?: Access;
  'x-permission'?: Permission;
  'x-repeatable'?: true;
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export type Fields = Record<string, unknown>;

export function operationsOf({ paths }: { paths: Record<string, Record<string, DocumentedOperation>> }) {
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { 'x-access': access, 'x-permission': permission, parameters = [], requestBody, ...rest }]) => {
      const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      const inQuery = parameters.filter(parameter => parameter.in === 'query');
      const query: JsonSchema = {
        type: 'object',
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
      };
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase() as Endpoint['method'],
        path,
        access,
        permission,
        isRepeatable: 'x-repeatable' in rest,
        query,
        body: content?.schema,
        isMultipart: contentType === 'multipart/form-data',
      };
    })
  );
}

export type Operation = ReturnType<typeof operationsOf>[number];

/** The schema, or each of its alternatives. */
export const formsOf = (schema: JsonSchema): JsonSchema[] => (schema.anyOf ?? schema.oneOf)?.flatMap(formsOf) ?? [schema];

/** A value that the schema accepts. A field that `known` names takes its value from there, even when it is optional. */
export function exampleOf(schema: JsonSchema, known: Fields): unknown {
  const [form = schema] = formsOf(schema);
  if (form.enum || form.const !== undefined) return form.enum?.[0] ?? form.const;
  switch (form.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(form.properties ?? {})
          .filter(([name]) => name in known || form.required?.includes(name))
          .map(([name, field]) => [name, known[name] ?? exampleOf(field, known)])
      );
    case 'array':
      return [exampleOf(form.items ?? {}, known)];
    case 'integer':
    case 'number':
      return Math.max(form.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return form.format === 'uuid' ? '00000000-0000-4000-8000-00000000ffff' : 'example';
  }
}

/** Text as a query or a form carries it. */
export const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

/** The address of a call, with `id` as the path's parameter. */
export function addressOf({ path }: Operation, id: string, query: Fields): string {
  const pairs = Object.entries(query).flatMap(([name, value]) => [value].flat().map(one => [name, asText(one)]));
  return `${path.replace(/\{\w+\}/, () => encodeURIComponent(id))}?${new URLSearchParams(pairs)}`;
}
