import { z } from 'zod';
import { TIME_ZONE_NAMES } from '../common/time';
import { DEFAULT_LIMITS, limitsSchema } from '../programme/limits';
import { endpoint } from './endpoint';
import { doneSchema } from './schemas';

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
