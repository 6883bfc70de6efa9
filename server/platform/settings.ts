import { existsSync } from 'node:fs';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { DEFAULT_ALLOWANCE, DEFAULT_SPOT_CHECK_PERCENT } from '../../domain/claims/allowance';
import { DEFAULT_PHOTO_DAYS, DEFAULT_REVIEW_CEILING_IDR, MAX_TOTAL_IDR } from '../../domain/claims/claim';
import { DEFAULT_CORRECTIONS_PER_CLAIM } from '../../domain/claims/correction';
import { DEFAULT_PROGRAMME_ZONE, TIME_ZONE_NAMES } from '../../domain/common/time';
import { DEFAULT_SOLO_LIMITS } from '../../domain/members/confirmation';
import { MAX_BALANCE } from '../../domain/points/points';
import { DEFAULT_LIMITS } from '../../domain/programme/limits';
import { DEFAULT_POINT_VALUE_IDR } from '../../domain/reports/reports';
import { OperatorError } from './OperatorError';
import { packagePath } from './paths';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  // Digits alone: as a number, the `10.000` that an Indonesian writes would be ten.
  const digits = z
    .string()
    .trim()
    .regex(/^\d+$/, { error: `${error}, written without dots or commas`, abort: true });
  return digits.transform(Number).pipe(z.number().min(min, { error }).max(max, { error }));
};
const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address like ${example}` });
const oneOf = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values, { error: `must be one of ${values.join(', ')}` });

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(3000),
    DATA_DIR: z.string().default('data'),
    PHOTO_DIR: z.string().optional(),
    PAGES_DIR: z.string().default(packagePath('brand/pages')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().includes('@', { error: 'must be an e-mail address' }).optional(),
    SMS_GATEWAY_URL: address(/^https?$/, 'https://sms.example.com/send').optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_COUNTRIES: z
      .string()
      .transform(list => list.split(',').map(country => country.trim().toUpperCase()))
      .refine(countries => countries.every(country => isSupportedCountry(country)), 'must be two-letter country codes like ID,SG')
      .default(['ID']),
    SMS_PER_DAY: wholeNumber(1, 10_000_000).default(4_000),
    SMS_MEMBER_PERCENT: wholeNumber(0, 100).default(50),
    EXTRA_REDIRECT_URIS: z
      .string()
      .transform(list => list.split(',').map(uri => uri.trim()))
      .pipe(z.array(address(/./, 'https://app.example.com/signed-in')))
      .default([]),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    PROGRAMME_TIME_ZONE: oneOf(TIME_ZONE_NAMES).default(DEFAULT_PROGRAMME_ZONE),
    // At the finest rate the largest receipt earns as much as the largest adjustment.
    RUPIAH_PER_POINT: wholeNumber(1_000, 10_000_000).default(DEFAULT_LIMITS.rupiahPerPoint),
    MIN_TOTAL_IDR: wholeNumber(1_000, MAX_TOTAL_IDR).default(DEFAULT_LIMITS.minTotalIdr),
    CLAIM_WINDOW_DAYS: wholeNumber(1, 90).default(DEFAULT_LIMITS.claimWindowDays),
    CLAIMS_PER_DAY: wholeNumber(1, 100).default(DEFAULT_LIMITS.claimsPerDay),
    REVIEW_DAYS: wholeNumber(1, 30).default(DEFAULT_LIMITS.reviewDays),
    REVIEW_CEILING_IDR: wholeNumber(1_000, MAX_TOTAL_IDR).default(DEFAULT_REVIEW_CEILING_IDR),
    ALLOWANCE_FIRST_IDR: wholeNumber(0, MAX_TOTAL_IDR).default(DEFAULT_ALLOWANCE.firstIdr),
    ALLOWANCE_MAX_IDR: wholeNumber(0, MAX_TOTAL_IDR).default(DEFAULT_ALLOWANCE.maxIdr),
    ALLOWANCE_PER_RECEIPT_IDR: wholeNumber(0, MAX_TOTAL_IDR).default(DEFAULT_ALLOWANCE.perReceiptIdr),
    ALLOWANCE_DAYS: wholeNumber(1, 365).default(DEFAULT_ALLOWANCE.days),
    ALLOWANCE_VOUCHED_MONTHS: wholeNumber(1, 120).default(DEFAULT_ALLOWANCE.vouchedMonths),
    SPOT_CHECK_PERCENT: wholeNumber(0, 100).default(DEFAULT_SPOT_CHECK_PERCENT),
    REFUSED_PHOTO_DAYS: wholeNumber(1, 365).default(DEFAULT_PHOTO_DAYS.refused),
    REJECTED_PHOTO_DAYS: wholeNumber(7, 3_650).default(DEFAULT_PHOTO_DAYS.rejected),
    APPROVED_PHOTO_DAYS: wholeNumber(90, 3_650).default(DEFAULT_PHOTO_DAYS.approved),
    CORRECTIONS_PER_CLAIM: wholeNumber(0, 5).default(DEFAULT_CORRECTIONS_PER_CLAIM),
    SOLO_POINTS_PER_PERSON: wholeNumber(0, MAX_BALANCE).default(DEFAULT_SOLO_LIMITS.pointsPerPerson),
    SOLO_DAYS: wholeNumber(1, 365).default(DEFAULT_SOLO_LIMITS.days),
    SOLO_POINTS_PER_DAY: wholeNumber(0, MAX_BALANCE).default(DEFAULT_SOLO_LIMITS.pointsPerDay),
    // Longer than the notice that is given of their expiry.
    POINT_LIFE_MONTHS: wholeNumber(2, 120).default(DEFAULT_LIMITS.pointLifeMonths),
    POINT_VALUE_IDR: wholeNumber(0, 1_000_000).default(DEFAULT_POINT_VALUE_IDR),
    GOLD_POINTS: wholeNumber(1, MAX_BALANCE).default(DEFAULT_LIMITS.tierThresholds.gold),
    PLATINUM_POINTS: wholeNumber(1, MAX_BALANCE).default(DEFAULT_LIMITS.tierThresholds.platinum),
    READERS: wholeNumber(0, 64).default(1),
    DISK_RESERVE_MB: wholeNumber(0, 1_000_000).default(256),
    QUERY_TIMEOUT_SECONDS: wholeNumber(1, 3_600).default(20),
    METRICS_TOKEN: z
      .string()
      .regex(/^\S{16,}$/, 'must be at least 16 characters, without spaces')
      .optional(),
    LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, { path: ['MAIL_FROM'], error: 'must be set beside SMTP_URL' })
  .refine(({ READERS, DATABASE_URL }) => READERS > 0 || DATABASE_URL, {
    path: ['READERS'],
    error: 'can be 0 only with DATABASE_URL, where a separate worker reads the receipts',
  })
  .refine(({ MIN_TOTAL_IDR, RUPIAH_PER_POINT }) => MIN_TOTAL_IDR >= RUPIAH_PER_POINT, {
    path: ['MIN_TOTAL_IDR'],
    error: 'must be at least RUPIAH_PER_POINT, so that every approved receipt earns a point',
  })
  .refine(({ REVIEW_CEILING_IDR, MIN_TOTAL_IDR }) => REVIEW_CEILING_IDR >= MIN_TOTAL_IDR, {
    path: ['REVIEW_CEILING_IDR'],
    error: 'must be at least MIN_TOTAL_IDR',
  })
  .refine(({ ALLOWANCE_FIRST_IDR, ALLOWANCE_MAX_IDR }) => ALLOWANCE_MAX_IDR >= ALLOWANCE_FIRST_IDR, {
    path: ['ALLOWANCE_MAX_IDR'],
    error: 'must be at least ALLOWANCE_FIRST_IDR',
  })
  .refine(({ GOLD_POINTS, PLATINUM_POINTS }) => PLATINUM_POINTS > GOLD_POINTS, {
    path: ['PLATINUM_POINTS'],
    error: 'must be more than GOLD_POINTS',
  });

export type Settings = z.output<typeof settingsSchema>;

type Variables = Record<string, string | undefined>;

/** A variable that is empty counts as not set. */
export function parseSettings(...sources: Variables[]): Settings {
  const given = sources.flatMap(source => Object.entries(source)).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
  return data;
}

export interface SettingOptions {
  data?: string;
  host?: string;
  port?: string;
}

/** Options win over the environment, which wins over a `.env` file in the current folder. */
export function loadSettings({ data, host, port }: SettingOptions): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env, { DATA_DIR: data, HOST: host, PORT: port });
}
