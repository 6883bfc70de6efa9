import { z } from 'zod';
import { endpoint } from './endpoint';

/** The caller's own records. */
export const MEMBER_TOPICS = ['inbox', 'vouchers', 'claims', 'tickets'] as const;
/** Those of the malls in which the caller may see them. */
const STAFF_TOPICS = ['reviews', 'support', 'today', 'results'] as const;
const TOPICS = [...MEMBER_TOPICS, ...STAFF_TOPICS] as const;
export type Topic = (typeof TOPICS)[number];

export const MAX_HOLD_SECONDS = 600;
/** A held answer is never silent for longer. */
export const PULSE_MS = 10_000;

const ANY_TOPIC = `(${TOPICS.join('|')})`;

export const changesApi = {
  since: endpoint({
    method: 'GET',
    path: '/me/changes',
    access: 'member',
    summary: 'Which topics may have changed since a cursor. With `wait`, the answer is held for up to that many seconds until one has',
    hasPulse: true,
    query: z.object({
      topics: z
        .string()
        .max(100)
        .regex(new RegExp(`^${ANY_TOPIC}(,${ANY_TOPIC})*$`))
        .default(MEMBER_TOPICS.join()),
      since: z.string().max(4_000).optional(),
      wait: z.coerce.number<number>().min(0).max(MAX_HOLD_SECONDS).default(0),
    }),
    response: z.object({ changed: z.array(z.enum(TOPICS)), cursor: z.string() }),
  }),
};
