import { z } from 'zod';
import { mediaKeySchema } from '../api/media';
import { clockTimeSchema, idSchema, optionalText, STALE_GUARD, text } from '../api/schemas';
import { categorySchema } from '../common/category';
import { floorNameSchema } from '../plan/floorPlan';

/** A closing time earlier than the opening time falls after midnight. */
const dayHoursSchema = z.union([z.object({ open: clockTimeSchema, close: clockTimeSchema }), z.literal('closed')]);
export type DayHours = z.infer<typeof dayHoursSchema>;

/** Day 0 is Sunday. A day that is left out is closed. */
export const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
export const hoursSchema = z.partialRecord(z.enum(WEEKDAYS), dayHoursSchema);
export type Hours = z.infer<typeof hoursSchema>;

/** An arcade or a food court earns on top-ups too. A bank is listed, and earns on nothing. */
export const EARNS_ON = ['sales', 'sales_and_top_ups', 'nothing'] as const;
export type EarnsOn = (typeof EARNS_ON)[number];

export const isEarning = ({ earnsOn }: { earnsOn: EarnsOn }) => earnsOn !== 'nothing';
export const earnsOnTopUps = ({ earnsOn }: { earnsOn: EarnsOn }) => earnsOn === 'sales_and_top_ups';

export const tenantSchema = z.object({
  id: z.string(),
  mallId: z.string(),
  name: z.string(),
  category: categorySchema,
  description: z.string(),
  floor: z.string(),
  /** One unit's number, several (`GF-03, GF-04`), or the landmark where a kiosk stands. */
  unit: z.string(),
  mapNodeId: z.string().nullable(),
  hours: hoursSchema,
  logoKey: z.string().nullable(),
  /** Other names that its receipts print, such as its legal name. */
  aliases: z.array(z.string()),
  /** For a chain store, text that only this outlet's receipts show. */
  outletText: z.string().nullable(),
  earnsOn: z.enum(EARNS_ON).default('sales'),
});
export type Tenant = z.infer<typeof tenantSchema>;

export const staffTenantSchema = tenantSchema.extend({ isArchived: z.boolean() });
export type StaffTenant = z.infer<typeof staffTenantSchema>;

export const MAX_TENANTS_PER_MALL = 2_000;
export const MAX_ALIASES = 50;

/** What staff and the importer may write. */
export const tenantFieldsSchema = z.object({
  name: text(120),
  category: categorySchema,
  description: optionalText(1_000),
  floor: floorNameSchema,
  unit: text(120),
  mapNodeId: idSchema.nullable(),
  hours: hoursSchema,
  logoKey: mediaKeySchema.startsWith('logo-').nullable(),
  aliases: z.array(text(120)).max(MAX_ALIASES),
  outletText: text(120).nullable(),
});
export type TenantFields = z.infer<typeof tenantFieldsSchema>;

/** With what only staff set, and an import leaves as it is. */
export const staffTenantFieldsSchema = tenantFieldsSchema.extend({ earnsOn: z.enum(EARNS_ON) });

/** Without a `mapNodeId`, a tenant is put in the units, or at the landmark, that its `unit` names. */
export const newTenantSchema = staffTenantFieldsSchema
  .partial({ description: true, mapNodeId: true, hours: true, logoKey: true, aliases: true, outletText: true, earnsOn: true })
  .extend({ id: idSchema.optional(), mallId: idSchema });
export type NewTenant = z.infer<typeof newTenantSchema>;

export const tenantChangesSchema = staffTenantFieldsSchema.extend({ mallId: idSchema, isArchived: z.boolean(), ...STALE_GUARD }).partial();
export type TenantChanges = z.infer<typeof tenantChangesSchema>;
