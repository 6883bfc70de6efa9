import { vouchersApi } from '../../domain/api/vouchers';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

const invalidates = staleAfter('voucherTemplates');

export const useVoucherTemplates = () => usePagedResource(vouchersApi.templates, {});
export const useCreateTemplate = () => useAction(vouchersApi.createTemplate, { invalidates });
export const useUpdateTemplate = () => useAction(vouchersApi.updateTemplate, { invalidates });
