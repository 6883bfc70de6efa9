import type { PagedResource, Resource } from './useResource';

/** A record's resource, with its row from a stored list standing in until it has an answer that is at least as new. */
export function withListedCopy<Item extends { id: string }>(record: Resource<Item>, list: PagedResource<Item>, id: string): Resource<Item> {
  const listed = list.items.find(item => item.id === id);
  if (!listed || record.error?.isFinal || (record.updatedAt ?? 0) >= (list.updatedAt ?? 0)) return record;
  return { ...record, data: listed, updatedAt: list.updatedAt, isLoading: false };
}
