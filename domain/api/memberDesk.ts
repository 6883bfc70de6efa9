import { profileSchema } from '../members/member';
import { contactSchema } from './auth';
import { endpoint } from './endpoint';
import { doneSchema, MAX_REASON_LENGTH, text, uuidParams, waitingSchema } from './schemas';

const onMember = { access: 'staff', needs: 'members.edit', params: uuidParams, response: doneSchema } as const;

export const memberDetailsSchema = profileSchema.pick({ name: true, birthDate: true });
/** The reason is for the colleague who confirms. */
export const moveSchema = contactSchema.extend({ reason: text(MAX_REASON_LENGTH) });

export const memberDeskApi = {
  correct: endpoint({
    ...onMember,
    method: 'PATCH',
    path: '/staff/members/:id',
    summary: "Correct a member's name or birth date",
    body: memberDetailsSchema.partial(),
  }),
  move: endpoint({
    ...onMember,
    method: 'POST',
    path: '/staff/members/:id/move',
    summary: 'Ask to move an account to a new phone number or e-mail address. It always waits for a colleague',
    body: moveSchema,
    response: waitingSchema,
    mayWait: true,
  }),
  recordDeletion: endpoint({
    ...onMember,
    method: 'POST',
    path: '/staff/members/:id/deletion',
    summary: "Record a member's deletion request that came outside the app",
  }),
};
