import { z } from 'zod';
import { instantSchema, text } from '../api/schemas';
import { mallIdsSchema } from '../malls/mall';
import type { NotifPrefs } from '../members/member';

const NOTIFICATION_KINDS = ['promo', 'event', 'voucher_expiry', 'news', 'receipt', 'support'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const NOTIFICATION_TARGETS = ['promo', 'voucher', 'event', 'receipt', 'ticket', 'points', 'news'] as const;
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

/** The preference that turns each kind off. Receipt decisions and support replies always arrive. */
export const PREFERENCE_FOR: Partial<Record<NotificationKind, keyof NotifPrefs>> = {
  promo: 'promos',
  event: 'events',
  voucher_expiry: 'voucherExpiry',
  news: 'news',
};

export const notificationSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  targetType: z.enum(NOTIFICATION_TARGETS),
  targetId: z.string(),
  readAt: instantSchema.nullable(),
  sentAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const inBothLanguages = (max: number) => z.object({ en: text(max), id: text(max) });

export const newsSchema = z.object({ mallIds: mallIdsSchema, title: inBothLanguages(120), body: inBothLanguages(1_000) });
export type News = z.infer<typeof newsSchema>;
