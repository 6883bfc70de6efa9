import { memberChangesSchema, memberSchema } from '../members/member';
import { endpoint } from './endpoint';

export const membersApi = {
  me: endpoint({
    method: 'GET',
    path: '/me',
    access: 'member',
    summary: 'The signed-in member',
    holdsSecrets: true,
    response: memberSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    access: 'member',
    summary: 'Change the profile or preferences',
    body: memberChangesSchema,
    response: memberSchema,
  }),
};
