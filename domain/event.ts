import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema, optionalText, text } from './api/schemas';
import { CATEGORIES, categorySchema } from './category';
import { endsAfterStart } from './promo';

/** An event stays in the schedule this long after its end. */
export const PAST_EVENT_DAYS = 90;

export const eventSchema = z.object({
  id: z.string(),
  mallId: z.string(),
  title: z.string(),
  description: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  locationText: z.string(),
  mapNodeId: z.string().nullable(),
  tags: z.array(categorySchema),
  /** Announced to every member of its mall, whatever their interests. */
  major: z.boolean(),
});
export type MallEvent = z.infer<typeof eventSchema>;

const eventInputFields = z.object({
  mallId: idSchema,
  title: text(120),
  description: optionalText(4_000),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  locationText: text(120),
  mapNodeId: text(200).nullish(),
  tags: z.array(categorySchema).max(CATEGORIES.length).optional(),
  major: z.boolean().optional(),
});

export const eventInputSchema = eventInputFields.refine(endsAfterStart, { path: ['endsAt'], message: 'endsBeforeStart' });
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventChangesSchema = eventInputFields.partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;
