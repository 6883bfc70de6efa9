import { z } from 'zod';
import { idSchema, text } from '../api/schemas';
import { TIME_ZONE_NAMES } from '../common/time';

const MALL_FORMATS = ['home_living', 'retail_center'] as const;

export const mallIdsSchema = z.array(idSchema).min(1).max(100);

export const floorNameSchema = text(12);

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
  timeZone: z.enum(TIME_ZONE_NAMES),
});
export type Mall = z.infer<typeof mallSchema>;
