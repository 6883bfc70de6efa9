import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema, optionalText, STALE_GUARD, text } from '../api/schemas';
import { CATEGORIES, categorySchema } from '../common/category';
import { endsAfterStart } from '../common/period';
import { addDays, addMonths, dateIn, daysBetween, MINUTE_MS, type TimeZone } from '../common/time';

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
  /** Rises with each change of its time or place. */
  revision: z.int().default(0),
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

export const eventChangesSchema = eventInputFields.partial().extend(STALE_GUARD);
export type EventChanges = z.infer<typeof eventChangesSchema>;

/** How long before its start a calendar reminds of an event. */
export const REMINDER_MINUTES = 60;

/** By the mall's calendar. An event that ends at midnight does not count for the new day. */
export function takesPlaceBetween({ startsAt, endsAt }: Pick<MallEvent, 'startsAt' | 'endsAt'>, from: string, to: string, zone: TimeZone) {
  const lastMinute = Math.max(Date.parse(startsAt), Date.parse(endsAt) - MINUTE_MS);
  return dateIn(startsAt, zone) <= to && dateIn(lastMinute, zone) >= from;
}

export const lastOfMonth = (first: string) => addDays(addMonths(first, 1), -1);

/** The weeks of the month that starts on this date, from Sunday, with null for the days of other months. */
export function weeksOf(first: string): (string | null)[][] {
  const last = lastOfMonth(first);
  const lead = new Date(first).getUTCDay();
  return Array.from({ length: Math.ceil((lead + daysBetween(first, last) + 1) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => addDays(first, week * 7 + day - lead)).map(date => (date >= first && date <= last ? date : null))
  );
}
