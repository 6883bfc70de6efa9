import { z } from 'zod';
import { idSchema } from '../api/schemas';
import { TIME_ZONE_NAMES } from '../common/time';
import { hoursSchema } from './tenant';

const MALL_FORMATS = ['home_living', 'retail_center'] as const;

export const mallIdsSchema = z.array(idSchema).min(1).max(100);

export const mallSchema = z.object({
  id: z.string(),
  name: z.string(),
  format: z.enum(MALL_FORMATS),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** From the lowest up. */
  floors: z.array(z.string()),
  planImageKeys: z.record(z.string(), z.string()),
  hasPlan: z.boolean().default(true),
  timeZone: z.enum(TIME_ZONE_NAMES),
  address: z.string().nullable().default(null),
  phone: z.string().nullable().default(null),
  /** Empty when they are not known. */
  hours: hoursSchema.default({}),
});
export type Mall = z.infer<typeof mallSchema>;
