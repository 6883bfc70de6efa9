import { confirmationSchema } from '../members/confirmation';
import { endpoint } from './endpoint';
import { doneSchema, listOf, mallQuery, pageQuery, uuidParams } from './schemas';

const byColleague = { access: 'staff', needs: 'changes.confirm' } as const;
const decision = { ...byColleague, method: 'POST', params: uuidParams, response: doneSchema } as const;

export const confirmationsApi = {
  list: endpoint({
    ...byColleague,
    method: 'GET',
    path: '/staff/confirmations',
    summary: "The changes that wait for a colleague at the caller's malls, oldest first",
    query: pageQuery.extend(mallQuery.shape),
    response: listOf(confirmationSchema),
  }),
  confirm: endpoint({ ...decision, path: '/staff/confirmations/:id/confirm', summary: 'Carry out the change that a colleague asked for' }),
  decline: endpoint({ ...decision, path: '/staff/confirmations/:id/decline', summary: 'Drop a change, which its asker may do too' }),
};
