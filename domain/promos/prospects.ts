import { z } from 'zod';
import { TIME_ZONE_NAMES } from '../common/time';
import { shopperSchema } from './audience';
import { promoFieldsSchema, standingSchema } from './promo';
import { earningRuleSchema } from './terms';

const payingPromoSchema = promoFieldsSchema
  .pick({ id: true, title: true, mallIds: true, startsAt: true, endsAt: true, tenantId: true, category: true })
  .extend({ ...promoFieldsSchema.pick({ minTier: true, scope: true, audience: true }).shape, ...standingSchema.shape })
  .extend({ earning: earningRuleSchema, zones: z.array(z.enum(TIME_ZONE_NAMES)).min(1) });
export type PayingPromo = z.infer<typeof payingPromoSchema>;

/** All that a member's bonuses depend on, besides the receipt. */
export const prospectsSchema = z.object({ shopper: shopperSchema, promos: z.array(payingPromoSchema) });
export type Prospects = z.infer<typeof prospectsSchema>;
