import { exampleOf, type Fields, formsOf, type JsonSchema } from '../support/openApi';

const WRONG_TYPES = [null, true, 1.5, [], {}];
export const ODD_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  `%_\\'"{,$&`,
  'constructor',
  '00000000-0000-4000-8000-00000000FFFF',
  'x'.repeat(5_000),
];
const ODD_NUMBERS = [0, -1, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const ODD_DATES = ['0000-01-01', '1900-01-01', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];
const ODD_INSTANTS = [
  ...ODD_DATES.flatMap(date => [`${date}T00:00:00.000Z`, `${date}T00:00:00.0000001+23:59`]),
  `2027-01-06T00:00:00.${'1'.repeat(110)}+14:00`,
];
const BY_FORMAT: Record<string, string[]> = { date: ODD_DATES, 'date-time': ODD_INSTANTS };

function oddFormsOf(form: JsonSchema, valid: unknown): unknown[] {
  if (form.enum) return [...form.enum, 'constructor'];
  switch (form.type) {
    case 'string':
      return BY_FORMAT[form.format ?? ''] ?? [...ODD_TEXTS, '語'.repeat(form.maxLength ?? 1), 'ﷺ'.repeat(form.maxLength ?? 1)];
    case 'integer':
    case 'number':
      return [...ODD_NUMBERS, form.minimum ?? 0, form.maximum ?? 0];
    case 'array': {
      const item: unknown = Array.isArray(valid) ? valid[0] : exampleOf(form.items ?? {}, {});
      return [[item, item], Array(5_000).fill(item), ...oddValuesOf(form.items ?? {}, item).map(odd => [odd])];
    }
    case 'object': {
      const fields = Object.entries(form.properties ?? { 0: form.additionalProperties ?? {} });
      const base = (valid ?? exampleOf(form, {})) as Fields;
      return fields.flatMap(([name, field]) => oddValuesOf(field, base[name]).map(odd => ({ ...base, [name]: odd })));
    }
    default:
      return [];
  }
}

/** Values that differ from a valid one in one place each, so that as many as possible get past validation. */
export const oddValuesOf = (schema: JsonSchema, valid: unknown): unknown[] => [
  ...WRONG_TYPES,
  ...formsOf(schema).flatMap(form => oddFormsOf(form, valid)),
];

/** A cursor that the server gave out, with one part of its position changed. */
export function oddCursorsOf(cursor: string): string[] {
  const odds = [...WRONG_TYPES, ...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_DATES, ...ODD_INSTANTS];
  const position: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const withOdd = (key: string, odd: unknown) => Object.assign(structuredClone(position as object), { [key]: odd });
  const changed = typeof position === 'object' ? Object.keys(position!).flatMap(key => odds.map(odd => withOdd(key, odd))) : odds;
  return changed.map(odd => Buffer.from(JSON.stringify(odd)).toString('base64url'));
}
