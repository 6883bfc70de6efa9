import type { Endpoint, EndpointInput, EndpointResponse } from '../../domain/api/endpoint';
import type { List } from '../../domain/api/schemas';
import { i18n } from '../../locales/i18n';
import { cacheRows } from '../../repositories/cacheRows';
import { asApiError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { session } from '../session/session';
import { changeEntry, dropEntries, entries, entryAt, isForeign, keyFor } from './entries';

export interface Request {
  key: string;
  endpoint: Endpoint;
  input: object;
  isStored: boolean;
  isUnattended?: boolean;
}

/** Past this many entries, one that no screen shows any more leaves memory. */
const MAX_ENTRIES = 200;

const watched = new Set<Request>();
const running = new Map<string, Promise<void>>();

session.subscribe(({ memberId }, before) => {
  if (memberId === before.memberId) return;
  const isGone = (key: string) => isForeign(key, memberId);
  for (const key of running.keys()) if (isGone(key)) running.delete(key);
  dropEntries(isGone);
  void cacheRows.remove(isGone);
});

// The server words a member's notifications, notes and reasons in the language of the request.
i18n.on('languageChanged', () => {
  const personal = Object.values(entries.getState()).flatMap(({ endpoint }) => (endpoint && endpoint.access !== 'public' ? endpoint : []));
  void invalidate(...personal);
});

/** What staff see of other people stays off the disk. */
export function requestFor(endpoint: Endpoint, input: object, isStored = true): Request | null {
  const key = keyFor(endpoint, input, session.getState().memberId);
  return key ? { key, endpoint, input, isStored: isStored && endpoint.access !== 'staff' } : null;
}

const cursorAfter = (pages: unknown[]) => (pages[pages.length - 1] as Partial<List<unknown>> | undefined)?.nextCursor ?? null;

function fetchPage({ endpoint, input, isUnattended }: Request, cursor: string | null, known?: unknown): Promise<unknown> {
  const first = input as EndpointInput<Endpoint>;
  return callApi(endpoint, cursor ? { ...first, query: { ...(first.query as object), cursor } } : first, { isUnattended, known });
}

function accept({ key, endpoint, isStored }: Request, pages: unknown[]): void {
  const updatedAt = Date.now();
  changeEntry(key, { endpoint, pages, updatedAt, error: null, isFetching: false, isStale: false });
  if (isStored) void cacheRows.write(key, { data: pages[0], updatedAt });
}

function fail({ key }: Request, failure: unknown): void {
  const error = asApiError(failure);
  // What was withdrawn or forbidden must not live on in the cache.
  const isGone = error.isRefusal && (error.status === 403 || error.status === 404);
  changeEntry(key, { error, isFetching: false, isStale: true, ...(isGone && { pages: [], updatedAt: null }) });
  if (isGone) void cacheRows.remove(other => other === key);
}

/** Replaces any fetch under way for the same request, whose answer is then ignored. */
function run(request: Request, fetchPages: () => Promise<unknown[]>): Promise<void> {
  const { key, endpoint } = request;
  const applyUnlessReplaced = (apply: () => void) => {
    if (running.get(key) !== task) return running.get(key);
    running.delete(key);
    return apply();
  };
  const task: Promise<void> = fetchPages().then(
    pages => applyUnlessReplaced(() => accept(request, pages)),
    error => applyUnlessReplaced(() => fail(request, error))
  );
  running.set(key, task);
  changeEntry(key, { endpoint, isFetching: true });
  return task;
}

/** Fetches anew, by default as many pages as are shown, so that a list keeps its place. */
export function reload(request: Request, pageCount = entryAt(request.key).pages.length): Promise<void> {
  return run(request, async () => {
    const known = entryAt(request.key).pages;
    const pages = [await fetchPage(request, null, known[0])];
    while (pages.length < pageCount && cursorAfter(pages)) pages.push(await fetchPage(request, cursorAfter(pages), known[pages.length]));
    return pages;
  });
}

export async function loadNextPage(request: Request): Promise<void> {
  const shownCursor = cursorAfter(entryAt(request.key).pages);
  await running.get(request.key);
  const { pages } = entryAt(request.key);
  const cursor = cursorAfter(pages);
  if (cursor && shownCursor && !running.has(request.key)) await run(request, async () => [...pages, await fetchPage(request, cursor)]);
}

async function readStored({ key, endpoint, isStored }: Request): Promise<void> {
  if (!isStored || entryAt(key).pages.length > 0) return;
  const row = await cacheRows.read(key);
  const stored = endpoint.response.safeParse(row?.data);
  const { pages, error } = entryAt(key);
  const isWanted = pages.length === 0 && !error?.isFinal && !isForeign(key, session.getState().memberId);
  if (row && stored.success && isWanted) changeEntry(key, { endpoint, pages: [stored.data], updatedAt: row.updatedAt });
}

/** Shows the stored copy, and fetches unless a fetch is under way or the last answer is fresh enough. */
export async function load(request: Request, freshForMs = 0): Promise<void> {
  const { isStale, updatedAt } = entryAt(request.key);
  const isFresh = !isStale && Math.abs(Date.now() - (updatedAt ?? 0)) < freshForMs;
  await Promise.all([readStored(request), running.get(request.key) ?? (isFresh || reload(request))]);
}

/** After a change on the server, which a fetch that is under way may have missed. */
export async function renew(request: Request): Promise<void> {
  await running.get(request.key);
  if (!isForeign(request.key, session.getState().memberId)) await load({ ...request, isUnattended: true });
}

/** Marks a request as on screen, so that `invalidate` fetches it again. Returns the function that ends this. */
export function watch(request: Request): () => void {
  watched.add(request);
  return () => {
    watched.delete(request);
    if ([...watched].some(other => other.key === request.key)) return;
    const { pages } = entryAt(request.key);
    if (Object.keys(entries.getState()).length > MAX_ENTRIES) dropEntries(key => key === request.key);
    else if (pages.length > 1) changeEntry(request.key, { pages: pages.slice(0, 1) });
  };
}

/** After a write: fetches what is on screen from these endpoints now, and the rest when it is next shown. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  for (const [key, { endpoint }] of Object.entries(entries.getState())) {
    if (endpoint && endpoints.includes(endpoint)) changeEntry(key, { isStale: true });
  }
  const { memberId } = session.getState();
  const shown = [...watched].filter(({ key, endpoint }) => endpoints.includes(endpoint) && !isForeign(key, memberId));
  await Promise.all([...new Map(shown.map(request => [request.key, request])).values()].map(request => reload(request)));
}

/** Fetches and stores for offline use. It never rejects: with no answer it gives the stored copy, if there is one. */
export async function prefetch<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, freshForMs = 0) {
  const request = requestFor(endpoint, input);
  if (!request) return undefined;
  await load(request, freshForMs);
  return entryAt(request.key).pages[0] as EndpointResponse<E> | undefined;
}

/** Puts a record that a write returned, or a list held, where its own endpoint would. */
export function setResource<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, data: EndpointResponse<E>): void {
  const request = requestFor(endpoint, input);
  if (!request) return;
  running.delete(request.key);
  accept(request, [data]);
}

export const invalidateWatched = () => invalidate(...[...watched].map(request => request.endpoint));
