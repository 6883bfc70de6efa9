import { and, eq, isNull } from 'drizzle-orm';
import { claimDay } from '../../../domain/claims/claim';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/common/time';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Metric } from '../../platform/host/Feature';
import { networkOf } from '../../platform/http/network';
import { refusal } from '../../platform/refusals/Refusal';
import { type Contact, countryOfMobile } from '../members/contact';
import { members } from '../members/tables';
import { type RateLimit, roomIn } from './rateLimit';

/** Each kind is counted apart, so that a flood of codes to strangers leaves members signing in, also on the same Wi-Fi. */
type Recipient = 'member' | 'newcomer';

const CODES_PER_DAY = 20;
/** However small the budget is. */
const LEAST_UNUSED_TEXTS = 100;

/** From the narrowest to the widest. */
interface CodeLimits {
  ofAddress: RateLimit[];
  ofNetwork: RateLimit[];
  /** A code stops counting against these once it is used, as an honest crowd's are. */
  whileUnused: RateLimit[];
  budgets: RateLimit[];
}

/** Counted afresh once a code is used. */
export const limitsOfAddress = (address: string): RateLimit[] => [
  { key: `code burst ${address}`, max: 5, windowMs: 10 * MINUTE_MS },
  { key: `code day ${address}`, max: CODES_PER_DAY, windowMs: DAY_MS },
];

const crowdedNetwork = (waitMinutes: number) => refusal(429, 'too_many_requests.network', waitMinutes);

function unusedTextLimits({ programme: { sms } }: Context, sender: string): RateLimit[] {
  const share = (part: number) => ({ max: Math.max(LEAST_UNUSED_TEXTS, Math.floor(sms.perDay * part)), refuse: crowdedNetwork });
  return [
    { key: `unused sms hour ${sender}`, windowMs: HOUR_MS, ...share(1 / 10) },
    { key: `unused sms day ${sender}`, windowMs: DAY_MS, ...share(1 / 4) },
  ];
}

function textBudgets(ctx: Context, recipient: Recipient): RateLimit[] {
  const { timeZone, sms } = ctx.programme;
  const budget = (whose: string, max: number): RateLimit => ({
    key: `sms budget ${whose} ${todayOf(ctx)}`,
    max,
    windowMs: claimDay(ctx.now(), timeZone).endsAt.getTime() - ctx.now().getTime(),
    refuse() {
      ctx.log.warn({ whose, max }, "today's SMS budget is spent, see SMS_PER_DAY");
      return refusal(429, 'sms_budget_spent');
    },
  });
  const ofNewcomers = budget('newcomers', Math.floor((sms.perDay * (100 - sms.memberPercent)) / 100));
  return [...(recipient === 'newcomer' ? [ofNewcomers] : []), budget('everyone', sms.perDay)];
}

export async function smsMetrics(ctx: Context): Promise<Metric[]> {
  const recipients: Recipient[] = ctx.codes.senders.phone ? ['member', 'newcomer'] : [];
  const leftFor = async (recipient: Recipient) => ({ value: await roomIn(ctx, textBudgets(ctx, recipient)), recipient });
  return [{ name: 'sms_left', help: "What is left of today's SMS budget", samples: await Promise.all(recipients.map(leftFor)) }];
}

function requireAllowedMobile(ctx: Context, phone: string): void {
  const country = countryOfMobile(phone);
  if (!country) throw refusal(422, 'invalid_contact.mobile');
  if (!ctx.programme.sms.countries.includes(country)) throw refusal(422, 'channel_unavailable.country');
}

/** What a code for this contact counts against. Refuses a number that gets none. */
export async function limitsOfCode(ctx: Context, { channel, address }: Contact, ip: string, isSilent = false): Promise<CodeLimits> {
  const accounts = await ctx.db.$count(members, and(eq(members[channel], address), isNull(members.deletionRequestedAt)));
  const recipient = accounts > 0 ? 'member' : 'newcomer';
  const sender = `${recipient} ${networkOf(ip)}`;
  const ofAddress = limitsOfAddress(address);
  // A whole mall shares one Wi-Fi.
  const ofNetwork = [{ key: `code ${channel} ${sender}`, max: 1_000, windowMs: 10 * MINUTE_MS, refuse: crowdedNetwork }];
  if (channel === 'email' || isSilent) return { ofAddress, ofNetwork, whileUnused: [], budgets: [] };

  if (recipient === 'newcomer') requireAllowedMobile(ctx, address);
  // Used or not, or one member who signs in again and again would spend the budget. A demo's codes cost nothing.
  if (!ctx.programme.isDemo) ofAddress.push({ key: `sms day ${address}`, max: CODES_PER_DAY, windowMs: DAY_MS });
  return { ofAddress, ofNetwork, whileUnused: unusedTextLimits(ctx, sender), budgets: textBudgets(ctx, recipient) };
}
