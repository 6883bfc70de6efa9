import { createStore } from 'zustand/vanilla';
import type { Endpoint } from '../../domain/api/endpoint';
import type { ApiError } from '../api/ApiError';
import { pathFor } from '../api/callApi';

/** What is known of one GET request. */
export interface Entry {
  endpoint?: Endpoint;
  /** One answer, or one for each page of a list. */
  pages: unknown[];
  updatedAt: number | null;
  error: ApiError | null;
  isFetching: boolean;
  isStale: boolean;
}

export const EMPTY_ENTRY: Entry = { pages: [], updatedAt: null, error: null, isFetching: false, isStale: true };

export const entries = createStore<Record<string, Entry>>(() => ({}));

export const entryAt = (key: string) => entries.getState()[key] ?? EMPTY_ENTRY;

export const changeEntry = (key: string, changes: Partial<Entry>) => entries.setState({ [key]: { ...entryAt(key), ...changes } });

export const dropEntries = (matches: (key: string) => boolean) =>
  entries.setState(all => Object.fromEntries(Object.entries(all).filter(([key]) => !matches(key))), true);

/** Calls back whenever one of these endpoints has answered anew. Returns the function that ends this. */
export const onAnswer = (endpoints: Endpoint[], listener: () => void) =>
  entries.subscribe((all, before) => {
    const isNew = ([key, { endpoint, updatedAt }]: [string, Entry]) =>
      endpoint && endpoints.includes(endpoint) && updatedAt !== (before[key]?.updatedAt ?? null);
    if (Object.entries(all).some(isNew)) listener();
  });

const PUBLIC = 'public';

/** Null when the endpoint needs a member and there is none. */
export function keyFor(endpoint: Endpoint, input: unknown, memberId: string | null): string | null {
  if (!memberId && (endpoint.access === 'member' || endpoint.access === 'staff')) return null;
  return `${endpoint.access === 'public' ? PUBLIC : (memberId ?? 'guest')} ${pathFor(endpoint, input)}`;
}

/** Whether an entry belongs to an account other than this one. */
export const isForeign = (key: string, memberId: string | null) => ![PUBLIC, memberId ?? 'guest'].includes(key.slice(0, key.indexOf(' ')));
