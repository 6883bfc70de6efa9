import { z } from 'zod';
import { profileSchema } from '../members/member';
import { contactSchema } from './auth';
import { endpoint } from './endpoint';
import { doneSchema, MAX_REASON_LENGTH, STALE_GUARD, text, uuidParams, waitingSchema } from './schemas';

const onMember = { access: 'staff', needs: 'members.edit', params: uuidParams, response: doneSchema } as const;

export const memberDetailsSchema = profileSchema.pick({ name: true, birthDate: true });
/** For the colleague who confirms. */
export const requestReasonSchema = z.object({ reason: text(MAX_REASON_LENGTH) });

const request = { ...onMember, method: 'POST', response: waitingSchema, mayWait: true } as const;

export const memberDeskApi = {
  correct: endpoint({
    ...onMember,
    method: 'PATCH',
    path: '/staff/members/:id',
    summary: "Correct a member's name or birth date",
    body: memberDetailsSchema.partial().extend(STALE_GUARD),
  }),
  move: endpoint({
    ...request,
    path: '/staff/members/:id/move',
    summary: 'Ask to move an account to a new phone number or e-mail address. It always waits for a colleague',
    body: requestReasonSchema.extend(contactSchema.shape),
  }),
  recordDeletion: endpoint({
    ...request,
    path: '/staff/members/:id/deletion',
    summary: "Record a member's deletion request that came outside the app. It always waits for a colleague",
    body: requestReasonSchema,
  }),
};
