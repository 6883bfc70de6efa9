import { teamApi } from '../../domain/api/team';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

export const useTeam = (mallId?: string) => usePagedResource(teamApi.list, { query: { mallId } }, { isStored: false });

export const useTeamChange = <Kind extends 'grant' | 'change' | 'revoke'>(kind: Kind) =>
  useAction(teamApi[kind], { invalidates: staleAfter('team') });
