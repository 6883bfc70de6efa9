import { z } from 'zod';
import { TIME_ZONE_NAMES } from '../common/time';
import { DEFAULT_LIMITS, limitsSchema } from '../programme/limits';
import { endpoint } from './endpoint';
import { doneSchema, idSchema } from './schemas';

/** The least time for which the answer to a write is kept under its Idempotency-Key. */
export const KEY_LIFE_DAYS = 30;

const fateSchema = z.object({ outcome: z.enum(['done', 'refused', 'dropped']), reason: z.string().optional() });
export type Fate = z.infer<typeof fateSchema>;

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the disk, the database, the clock, the jobs and the sending of codes are in order',
    response: doneSchema,
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This document',
    response: z.looseObject({}),
  }),
  settle: endpoint({
    method: 'POST',
    path: '/me/writes/:key/settle',
    access: 'member',
    summary: 'What became of the write with this Idempotency-Key. One that has not arrived is `dropped`, and is refused if it still does',
    params: z.object({ key: idSchema }),
    isRepeatable: true,
    response: fateSchema,
  }),
  programme: endpoint({
    method: 'GET',
    path: '/programme',
    access: 'public',
    summary: "The installation's settings that the app needs",
    response: z.object({
      isDemo: z.boolean(),
      timeZone: z.enum(TIME_ZONE_NAMES),
      // A stored answer that lacks them is from when they were fixed.
      limits: limitsSchema.default(DEFAULT_LIMITS),
    }),
  }),
};
