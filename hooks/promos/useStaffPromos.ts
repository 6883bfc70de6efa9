import { staffPromosApi } from '../../domain/api/promos';
import { MINUTE_MS } from '../../domain/common/time';
import { type EstimateInput, estimateInputSchema, type StaffPromo } from '../../domain/promos/promo';
import { staleAfter } from '../../services/cache/changes';
import { setResource } from '../../services/cache/resources';
import { useAction } from '../data/useAction';
import { useDebouncedText } from '../data/useDebouncedText';
import { usePagedResource, useResource } from '../data/useResource';

const RESULTS_WITHIN_MS = 5_000;
const ESTIMATE_PAUSE_MS = 600;

const invalidates = staleAfter('promos');
const promoWrite = { invalidates, onSuccess: (promo: StaffPromo) => setResource(staffPromosApi.get, { params: { id: promo.id } }, promo) };

export const useStaffPromos = () => usePagedResource(staffPromosApi.list, { query: {} });
export const useStaffPromo = (id: string | undefined) => useResource(staffPromosApi.get, id ? { params: { id } } : null);
export const usePromoResults = (id: string) =>
  useResource(staffPromosApi.results, { params: { id } }, { follows: 'results', withinMs: RESULTS_WITHIN_MS });

export function useEstimate(promo: EstimateInput) {
  const body = JSON.parse(useDebouncedText(JSON.stringify(estimateInputSchema.parse(promo)), ESTIMATE_PAUSE_MS)) as EstimateInput;
  return useResource(staffPromosApi.estimate, { body }, { freshForMs: MINUTE_MS });
}

export const useCreatePromo = () => useAction(staffPromosApi.create, promoWrite);
export const useUpdatePromo = () => useAction(staffPromosApi.update, promoWrite);
export const useEndPromo = () => useAction(staffPromosApi.end, promoWrite);
export const useArchivePromo = () => useAction(staffPromosApi.archive, { invalidates });
