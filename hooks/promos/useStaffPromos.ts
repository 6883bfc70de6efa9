import { promosApi, staffPromosApi } from '../../domain/api/promos';
import { vouchersApi } from '../../domain/api/vouchers';
import type { StaffPromo } from '../../domain/promos/promo';
import { setResource } from '../../services/cache/resources';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';

const RESULTS_POLL_MS = 5_000;

const invalidates = [staffPromosApi.list, promosApi.list, promosApi.get];
const promoWrite = { invalidates, onSuccess: (promo: StaffPromo) => setResource(staffPromosApi.get, { params: { id: promo.id } }, promo) };

export const useStaffPromos = () => usePagedResource(staffPromosApi.list, { query: {} });
export const useStaffPromo = (id: string | undefined) => useResource(staffPromosApi.get, id ? { params: { id } } : null);
export const usePromoResults = (id: string) => useResource(staffPromosApi.results, { params: { id } }, { pollMs: RESULTS_POLL_MS });

export const useCreatePromo = () => useAction(staffPromosApi.create, { ...promoWrite, isIdempotent: true });
export const useUpdatePromo = () => useAction(staffPromosApi.update, promoWrite);
export const useEndPromo = () => useAction(staffPromosApi.end, promoWrite);
export const useArchivePromo = () => useAction(staffPromosApi.archive, { invalidates });

export const useVoucherTemplates = () => usePagedResource(vouchersApi.templates, {});
export const useCreateTemplate = () => useAction(vouchersApi.createTemplate, { invalidates: [vouchersApi.templates], isIdempotent: true });
export const useUpdateTemplate = () => useAction(vouchersApi.updateTemplate, { invalidates: [vouchersApi.templates, ...invalidates] });
