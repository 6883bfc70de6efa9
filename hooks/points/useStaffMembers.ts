import { useEffect, useState } from 'react';
import { MIN_SEARCH_LENGTH, pointsApi } from '../../domain/api/points';
import { reviewApi } from '../../domain/api/review';
import type { HistoryFilter } from '../../domain/points/history';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';
import { HISTORY_PAGE } from './usePoints';

const TYPING_PAUSE_MS = 300;

export function useMemberSearch(typed: string) {
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const isSearching = q.length >= MIN_SEARCH_LENGTH;
  return { ...usePagedResource(pointsApi.findMembers, isSearching ? { query: { q } } : null), isSearching };
}

export const useStaffMember = (id: string) => useResource(pointsApi.member, { params: { id } });

export const useMemberHistory = (id: string, filter: HistoryFilter) =>
  usePagedResource(pointsApi.memberHistory, { params: { id }, query: { ...filter, limit: HISTORY_PAGE } });

const invalidates = [pointsApi.member, pointsApi.memberHistory, pointsApi.findMembers];

export const useAdjustPoints = () => useAction(pointsApi.adjust, { isIdempotent: true, invalidates });

export const useReverseReceipt = () => useAction(reviewApi.reverse, { invalidates });
