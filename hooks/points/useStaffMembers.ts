import { memberDeskApi } from '../../domain/api/memberDesk';
import { MIN_SEARCH_LENGTH, pointsApi } from '../../domain/api/points';
import type { HistoryFilter } from '../../domain/points/history';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { useDebouncedText } from '../data/useDebouncedText';
import { usePagedResource, useResource } from '../data/useResource';
import { HISTORY_PAGE } from './usePoints';

export function useMemberSearch(typed: string) {
  const q = useDebouncedText(typed.trim());
  const isSearching = q.length >= MIN_SEARCH_LENGTH;
  return { ...usePagedResource(pointsApi.findMembers, isSearching ? { query: { q } } : null), isSearching };
}

export const useStaffMember = (id: string) => useResource(pointsApi.member, { params: { id } });

export const useMemberHistory = (id: string, filter: HistoryFilter) =>
  usePagedResource(pointsApi.memberHistory, { params: { id }, query: { ...filter, limit: HISTORY_PAGE } });

export const useAdjustPoints = () => useAction(pointsApi.adjust, { invalidates: staleAfter('memberLedgers', 'confirmations') });

export const useMemberChange = <Kind extends keyof typeof memberDeskApi>(kind: Kind) =>
  useAction(memberDeskApi[kind], { invalidates: staleAfter('memberLedgers', 'confirmations') });
