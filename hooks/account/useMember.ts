import { membersApi } from '../../domain/api/members';
import { setResource } from '../../services/cache/resources';
import { session } from '../../services/session/session';
import { useAction } from '../data/useAction';
import { useResource } from '../data/useResource';

export const useMemberResource = () => useResource(membersApi.me, {}, { freshForMs: 5_000 });

export const useUpdateMember = () =>
  useAction(membersApi.update, {
    onSuccess: member => member.id === session.getState().memberId && setResource(membersApi.me, {}, member),
  });
