import { vouchersApi } from '../../domain/api/vouchers';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

const invalidates = staleAfter('voucherTemplates');

/** Without those that a reward made for itself, which staff never chose. */
export function useVoucherTemplates() {
  const templates = usePagedResource(vouchersApi.templates, {});
  return { ...templates, items: templates.items.filter(({ rewardId }) => rewardId === null) };
}

export const useCreateTemplate = () => useAction(vouchersApi.createTemplate, { invalidates });
export const useUpdateTemplate = () => useAction(vouchersApi.updateTemplate, { invalidates });
