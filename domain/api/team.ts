import { z } from 'zod';
import { roleChoiceSchema, teamMemberSchema } from '../members/grant';
import { contactSchema } from './auth';
import { endpoint } from './endpoint';
import { doneSchema, idSchema, listOf, mallQuery, STALE_GUARD, uuidParams } from './schemas';

const byManager = { access: 'staff', needs: 'team.manage' } as const;

export const teamApi = {
  list: endpoint({
    ...byManager,
    method: 'GET',
    path: '/staff/grants',
    summary: "The staff of the caller's malls, in one page",
    query: mallQuery,
    response: listOf(teamMemberSchema),
  }),
  grant: endpoint({
    ...byManager,
    method: 'POST',
    path: '/staff/grants',
    summary: 'Give an address a role in a mall, in place of any that it has there unless `onlyIfNew`. A new address is registered',
    body: z.object({ ...contactSchema.shape, ...roleChoiceSchema.shape, mallId: idSchema, onlyIfNew: z.boolean().optional() }),
    response: teamMemberSchema,
  }),
  change: endpoint({
    ...byManager,
    method: 'PATCH',
    path: '/staff/grants/:id',
    summary: "Change a grant's role or tenant",
    params: uuidParams,
    body: roleChoiceSchema.partial().extend(STALE_GUARD),
    response: teamMemberSchema,
  }),
  revoke: endpoint({
    ...byManager,
    method: 'DELETE',
    path: '/staff/grants/:id',
    summary: "Revoke a grant, from the next request on. A mall's last manager stays",
    params: uuidParams,
    response: doneSchema,
  }),
};
