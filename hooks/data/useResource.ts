import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useIsShown } from '../../contexts/useIsShown';
import type { Topic } from '../../domain/api/changes';
import type { Endpoint, EndpointInput, EndpointResponse } from '../../domain/api/endpoint';
import type { List } from '../../domain/api/schemas';
import type { ApiError } from '../../services/api/ApiError';
import { EMPTY_ENTRY, entries, keyFor } from '../../services/cache/entries';
import { load, loadNextPage, reload, renew, requestFor, watch } from '../../services/cache/resources';
import { follow, USUAL_WITHIN_MS } from '../../services/changes/follow';
import { isInForeground, onForeground, onReconnect } from '../../services/device/connectivity';
import { session } from '../../services/session/session';

export interface Resource<Data> {
  data: Data | undefined;
  /** Why the last fetch failed. `data` may still hold the earlier answer. */
  error: ApiError | null;
  updatedAt: number | null;
  /** There is nothing to show yet. */
  isLoading: boolean;
  /** A `refresh` is under way. Fetches in the background don't count. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

export interface PagedResource<Item, Page = unknown> extends Resource<Page> {
  /** Of every page loaded. `data` is the first page. */
  items: Item[];
  hasMore: boolean;
  loadMore: () => Promise<void>;
}

type ByData<Data> = number | ((data: Data | undefined) => number | false);

export interface ResourceOptions<Data> {
  /** Fetches again whenever the server says that this has changed, while the screen is shown. */
  follows?: Topic;
  /** How late a change may show while the server can't say so, or after a fetch has failed. */
  withinMs?: ByData<Data>;
  /** Fetches this often while the screen is shown, for what no topic tells of. */
  pollMs?: ByData<Data>;
  /** An answer this young is not fetched again on focus. */
  freshForMs?: number;
  /** False keeps it off the disk, as for search results. */
  isStored?: boolean;
}

function useEntry<Data>(endpoint: Endpoint, input: object | null, options: ResourceOptions<Data>) {
  // What changed while the screen was not shown has gone unheard.
  const { follows, freshForMs = follows ? 0 : 1_000, isStored } = options;
  const memberId = useStore(session, state => state.memberId);
  const key = input && keyFor(endpoint, input, memberId);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the input, which is a new object in every render
  const request = useMemo(() => input && requestFor(endpoint, input, isStored), [endpoint, key, isStored]);
  const { pages, error, updatedAt } = useStore(entries, all => (key && all[key]) || EMPTY_ENTRY);
  const data = pages[0] as Data | undefined;
  const isShown = useIsShown();
  const msOf = (option?: ByData<Data>) => (typeof option === 'function' ? option(data) : option);
  const withinMs = msOf(options.withinMs) || USUAL_WITHIN_MS;
  const interval = follows && error && !error.isFinal ? withinMs : msOf(options.pollMs);

  useEffect(() => (request ? watch(request) : undefined), [request]);

  useEffect(() => {
    if (!request || !isShown) return;
    const update = () => void load(request, freshForMs);
    update();
    const stops = [onReconnect(() => void load(request)), onForeground(update)];
    return () => stops.forEach(stop => stop());
  }, [request, isShown, freshForMs]);

  useEffect(() => {
    if (request && isShown && follows) return follow({ topic: follows, withinMs, onChange: () => void renew(request) });
  }, [request, isShown, follows, withinMs]);

  useEffect(() => {
    if (!request || !isShown || !interval) return;
    const timer = setInterval(() => isInForeground() && void load({ ...request, isUnattended: true }, interval / 2), interval);
    return () => clearInterval(timer);
  }, [request, isShown, interval]);

  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    if (!request) return;
    setIsRefreshing(true);
    await reload(request);
    setIsRefreshing(false);
  }, [request]);

  const isLoading = request !== null && data === undefined && !error;
  const resource: Resource<Data> = { data, error, updatedAt, isLoading, isRefreshing, refresh };
  return { resource, request, pages };
}

/**
 * The answer of a GET endpoint: the stored copy at once, then a fresh one, and again on focus, reconnection and return to the app.
 * It does nothing while `input` is null, or while a guest asks for what needs a member.
 */
export function useResource<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  options: ResourceOptions<EndpointResponse<E>> = {}
): Resource<EndpointResponse<E>> {
  return useEntry(endpoint, input, options).resource;
}

type ItemOf<E extends Endpoint> = EndpointResponse<E> extends { items: (infer Item)[] } ? Item : never;

/** The same for an endpoint that answers with a list. */
export function usePagedResource<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  options: ResourceOptions<EndpointResponse<E>> = {}
): PagedResource<ItemOf<E>, EndpointResponse<E>> {
  const { resource, request, pages } = useEntry(endpoint, input, options);
  const lists = pages as List<ItemOf<E>>[];
  const items = useMemo(() => lists.flatMap(page => page.items), [lists]);
  const loadMore = useCallback(async () => (request ? loadNextPage(request) : undefined), [request]);
  return { ...resource, items, hasMore: Boolean(lists[lists.length - 1]?.nextCursor), loadMore };
}
