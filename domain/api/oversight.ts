import { z } from 'zod';
import { personToCheckSchema } from '../claims/oversight';
import { rejectionSchema, staffReceiptSchema } from '../claims/review';
import { endpoint } from './endpoint';
import { doneSchema, listOf, mallQuery, MAX_REASON_LENGTH, optionalText, pageQuery, text, uuidParams } from './schemas';

export const MAX_PEOPLE_TO_CHECK = 100;

/** The member reads the reason. */
export const suspensionSchema = z.object({ reason: text(MAX_REASON_LENGTH) });

const onMember = { method: 'POST', access: 'staff', params: uuidParams } as const;

export const oversightApi = {
  worthALook: endpoint({
    method: 'GET',
    path: '/staff/worth-a-look',
    access: 'staff',
    needs: 'claims.review',
    summary: `Up to ${MAX_PEOPLE_TO_CHECK} people whose recent claims at the caller's malls are worth a look, those with most signs first`,
    query: mallQuery,
    response: listOf(personToCheckSchema),
  }),
  unseen: endpoint({
    ...onMember,
    method: 'GET',
    path: '/staff/members/:id/unseen',
    needs: 'claims.review',
    summary: "The automatic approvals of all this person's accounts that nobody has confirmed, at the caller's malls, newest first",
    query: pageQuery,
    response: listOf(staffReceiptSchema).extend({ totals: z.object({ claims: z.int(), amountIdr: z.int(), points: z.int() }) }),
  }),
  reverseUnseen: endpoint({
    ...onMember,
    path: '/staff/members/:id/unseen/reverse',
    needs: 'claims.reverse',
    summary: 'Reverse all of those at once. Given `knownClaims`, it refuses unless there are just that many',
    body: rejectionSchema.safeExtend({ knownClaims: z.int().optional() }),
    response: z.object({ claims: z.int(), points: z.int() }),
  }),
  dismiss: endpoint({
    ...onMember,
    path: '/staff/members/:id/looked-at',
    needs: 'claims.review',
    summary: 'Take this person off the list of those worth a look, until their later claims put them on it again',
    response: doneSchema,
  }),
  suspend: endpoint({
    ...onMember,
    path: '/staff/members/:id/suspend',
    needs: 'members.suspend',
    summary: "Stop all this person's accounts from claiming, redeeming, collecting and using vouchers",
    body: suspensionSchema,
    response: doneSchema,
  }),
  reinstate: endpoint({
    ...onMember,
    path: '/staff/members/:id/reinstate',
    needs: 'members.suspend',
    summary: "End this person's suspension",
    body: z.object({ reason: optionalText(MAX_REASON_LENGTH).optional() }).nullish(),
    response: doneSchema,
  }),
};
