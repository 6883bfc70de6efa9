import { confirmationsApi } from '../../domain/api/confirmations';
import { MAX_PAGE_SIZE } from '../../domain/api/schemas';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

export const useConfirmations = () => usePagedResource(confirmationsApi.list, { query: { limit: MAX_PAGE_SIZE } }, { isStored: false });

export const useConfirmationDecision = (decision: 'confirm' | 'decline') =>
  useAction(confirmationsApi[decision], { invalidates: staleAfter('confirmations', 'memberLedgers', 'reviews') });
