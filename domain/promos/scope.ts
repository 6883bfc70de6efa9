import type { Category } from '../common/category';
import type { Period } from '../common/period';
import { addDays, dateIn, type Instant, instantAt, MINUTE_MS, type TimeZone, weekdayOf } from '../common/time';
import type { Scope } from './terms';

/** Where and when a receipt was printed. */
export interface Sale {
  tenant: { id: string; mallId: string; category: Category };
  zone: TimeZone;
  purchaseDate: string;
  /** HH:mm, or null when it is not known. */
  purchaseTime: string | null;
}

interface Placed {
  tenantId?: string | null;
  category?: Category | null;
  scope?: Scope | null;
}

/** `zones` are those of its malls. */
type Zoned = Period & { zones: TimeZone[] };

export type Scoped = Placed & Zoned & { mallIds: string[] };

/** A promo's own tenant is always included. Its own category stands in only when nothing else is named. */
export function includedBy({ tenantId, category, scope }: Placed): { tenantIds: string[]; categories: Category[] } {
  const tenantIds = [...new Set([...(tenantId ? [tenantId] : []), ...(scope?.tenantIds ?? [])])];
  const categories = scope?.categories ?? [];
  return { tenantIds, categories: category && tenantIds.length + categories.length === 0 ? [category] : categories };
}

export function includesTenant(promo: Placed & { mallIds: string[] }, { id, mallId, category }: Sale['tenant']): boolean {
  if (!promo.mallIds.includes(mallId) || promo.scope?.excludedTenantIds?.includes(id)) return false;
  const { tenantIds, categories } = includedBy(promo);
  return tenantIds.length + categories.length === 0 || tenantIds.includes(id) || categories.includes(category);
}

/**
 * The days on which a promo runs in all its malls, so that the hour between two zones adds no day.
 * One that ends on the stroke of midnight does not run on the day that begins then.
 */
export function daysOf({ startsAt, endsAt, zones }: Zoned): { first: string; last: string } {
  const lastMinute = Math.max(new Date(endsAt).getTime() - MINUTE_MS, new Date(startsAt).getTime());
  const datesAt = (instant: Instant) => zones.map(zone => dateIn(instant, zone));
  return { first: datesAt(startsAt).reduce((a, b) => (a > b ? a : b)), last: datesAt(lastMinute).reduce((a, b) => (a < b ? a : b)) };
}

/** The day whose hours that time is in, or null. The small hours belong to the night before. */
function dayWithin({ from, to }: NonNullable<Scope['hours']>, { purchaseDate, purchaseTime: time }: Sale): string | null {
  if (time === null) return null;
  if (from < to) return time >= from && time <= to ? purchaseDate : null;
  return time >= from ? purchaseDate : time <= to ? addDays(purchaseDate, -1) : null;
}

/** Whether a receipt is from a place and a time that the promo covers. */
export function covers(promo: Scoped, sale: Sale): boolean {
  if (!includesTenant(promo, sale.tenant)) return false;
  const { weekdays, hours } = promo.scope ?? {};
  const day = hours ? dayWithin(hours, sale) : sale.purchaseDate;
  if (day === null || (weekdays?.length && !weekdays.includes(weekdayOf(day)))) return false;
  const { first, last } = daysOf(promo);
  return day >= first && day <= last && (!hours || instantAt(day, hours.from, sale.zone) <= new Date(promo.endsAt));
}

/** A time at which a receipt that shows none would be covered by a promo that has hours. */
export function timeThatFits(promo: Scoped, sale: Sale): string | undefined {
  const hours = promo.scope?.hours;
  return hours && sale.purchaseTime === null
    ? [hours.from, hours.to].find(purchaseTime => covers(promo, { ...sale, purchaseTime }))
    : undefined;
}
