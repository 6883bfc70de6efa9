import { isDeepStrictEqual } from 'node:util';
import { refusal } from './Refusal';

type Fields = Record<string, unknown>;

/**
 * Refuses a save whose editor was opened before a colleague changed one of the `watched` fields. `current` is the locked record as
 * the API answers it, and goes back with the refusal. A field that already has the value being saved is no one else's change.
 */
export function refuseIfStale(current: Fields, watched: string[], { was, ...saved }: Fields & { was?: Fields }): void {
  if (!was) return;
  const differsIn = (values: Fields, field: string) => !isDeepStrictEqual(values[field] ?? null, current[field] ?? null);
  const isAlreadySaved = (field: string) => field in saved && !differsIn(saved, field);
  const fields = watched.filter(field => field in was && field in current && differsIn(was, field) && !isAlreadySaved(field));
  if (fields.length === 0) return;
  const contested = fields.filter(field => field in saved && !isDeepStrictEqual(saved[field] ?? null, was[field] ?? null));
  throw refusal(409, 'changed_meanwhile', fields, contested).with({ fields, current });
}
