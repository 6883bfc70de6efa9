import { tillsApi } from '../../domain/api/tills';
import type { ReviewReason } from '../../domain/claims/reading';
import type { ClaimCase } from '../../domain/claims/review';
import { mallsWith } from '../../domain/members/grant';
import { staleAfter } from '../../services/cache/changes';
import { useMemberResource } from '../account/useMember';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';

const WHILE_READING_MS = 1_000;
const MISFITS: ReviewReason[] = ['tenant_mismatch', 'unknown_till', 'till_rows_missing'];

const write = { invalidates: staleAfter('tills') };

/** There are none for staff who don't review that mall's claims. */
export function useTillStandings(mallId: string | undefined) {
  const maySee = mallsWith(useMemberResource().data?.grants ?? [], 'claims.review').some(id => id === mallId);
  const { items } = usePagedResource(tillsApi.standings, maySee ? { query: { mallId } } : null);
  return (tenantId: string) => items.find(standing => standing.tenantId === tenantId);
}

export const useTenantTills = (id: string | null) =>
  useResource(tillsApi.ofTenant, id ? { params: { id } } : null, {
    pollMs: data => (data?.specimens.some(({ problem }) => problem === null) ? WHILE_READING_MS : false),
  });

export const useAddSpecimen = () => useAction(tillsApi.addSpecimen, write);
export const useForgetTill = () => useAction(tillsApi.forget, write);

/** For a claim whose photo doesn't fit its tenant, a photo from each of that tenant's known tills. */
export function useKnownExamples(claim: ClaimCase | undefined): string[] {
  const { data } = useTenantTills(claim?.reviewReasons.some(reason => MISFITS.includes(reason)) ? claim.tenantId : null);
  return data?.tills.flatMap(({ isKnown, imageKey }) => (isKnown && imageKey && imageKey !== claim?.imageKey ? [imageKey] : [])) ?? [];
}
