import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, STALE_GUARD, text } from '../api/schemas';
import { CATEGORIES, categorySchema } from '../common/category';
import { LANGUAGES } from '../common/language';
import { TIERS } from '../points/tiers';
import { grantSchema } from './grant';

/** For this long after a deletion, an account on the same mailbox or phone number still counts as that person's. */
export const PERSON_LINK_MONTHS = 12;

/** After this long unused, an account's phone number may have gone to a stranger. */
export const UNUSED_MONTHS = 6;

export const notifPrefsSchema = z.object({ promos: z.boolean(), events: z.boolean(), voucherExpiry: z.boolean(), news: z.boolean() });
export type NotifPrefs = z.infer<typeof notifPrefsSchema>;

export const memberSchema = z.object({
  id: z.string(),
  /** Empty until the first profile form is saved. */
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  birthDate: z.string().nullable(),
  interests: z.array(categorySchema),
  role: z.enum(['member', 'staff']),
  staffMallIds: z.array(z.string()),
  /** The two fields above follow from these. */
  grants: z.array(grantSchema).default([]),
  tier: z.enum(TIERS),
  pointsBalance: z.int(),
  pointsEarned12m: z.int(),
  notifPrefs: notifPrefsSchema,
  pushTokens: z.array(z.string()),
  language: z.enum(LANGUAGES),
  /** The mall chosen in the app, which decides whose promos and events are announced. */
  mallId: z.string().nullable(),
  /** While it is set, the member can't claim, redeem, collect or use a voucher. */
  suspension: z.object({ reason: z.string().nullable(), since: instantSchema }).nullable().default(null),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const profileSchema = z.object({
  name: text(80),
  birthDate: dateSchema.nullable(),
  interests: z.array(categorySchema).max(CATEGORIES.length),
});

export const profileOf = ({ name, birthDate, interests }: z.infer<typeof profileSchema>) => ({ name, birthDate, interests });

/** All that members may set about themselves. Any other field is ignored. */
export const memberChangesSchema = profileSchema
  .extend({ notifPrefs: notifPrefsSchema.partial(), language: z.enum(LANGUAGES), mallId: idSchema.nullable(), ...STALE_GUARD })
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

/** What staff call someone: their name, or until they have given one, their address. */
export const nameOf = ({ name, email, phone }: { name: string; email: string | null; phone: string | null }) =>
  name || (email ?? phone ?? '');
