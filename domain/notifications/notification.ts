import { z } from 'zod';
import { instantSchema, optionalText } from '../api/schemas';
import { type Language, LANGUAGES } from '../common/language';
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

const inAnyLanguage = (max: number) => z.object({ en: optionalText(max).optional(), id: optionalText(max).optional() });
const newsFields = z.object({ mallIds: mallIdsSchema, title: inAnyLanguage(120), body: inAnyLanguage(1_000) });
export type News = z.infer<typeof newsFields>;

export const languagesOf = ({ title, body }: News): Language[] => LANGUAGES.filter(language => title[language] || body[language]);

/** One language is enough, and each that is begun needs its title and its message. */
export const newsSchema = newsFields.superRefine((news, { addIssue }) => {
  const begun = languagesOf(news);
  for (const language of begun.length > 0 ? begun : (['id'] as const))
    for (const part of ['title', 'body'] as const)
      if (!news[part][language]) addIssue({ code: 'too_small', origin: 'string', minimum: 1, input: '', path: [part, language] });
});
