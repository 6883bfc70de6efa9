import { z } from 'zod';
import { categorySchema } from './category';

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');

/** A closing time earlier than the opening time falls after midnight. */
export const dayHoursSchema = z.union([z.object({ open: clockTimeSchema, close: clockTimeSchema }), z.literal('closed')]);
export type DayHours = z.infer<typeof dayHoursSchema>;

/** Day 0 is Sunday. A day that is left out is closed. */
export const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
export const hoursSchema = z.partialRecord(z.enum(WEEKDAYS), dayHoursSchema);
export type Hours = z.infer<typeof hoursSchema>;

export const tenantSchema = z.object({
  id: z.string(),
  mallId: z.string(),
  name: z.string(),
  category: categorySchema,
  description: z.string(),
  floor: z.string(),
  unit: z.string(),
  mapNodeId: z.string().nullable(),
  hours: hoursSchema,
  logoKey: z.string().nullable(),
  /** Other names that its receipts print, such as its legal name. */
  aliases: z.array(z.string()),
  /** For a chain store, text that only this outlet's receipts show. */
  outletText: z.string().nullable(),
});
export type Tenant = z.infer<typeof tenantSchema>;
