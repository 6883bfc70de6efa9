import { monthOf } from '../../../domain/points/pointsOutlook';
import type { Days, ReportQuery } from '../../../domain/reports/reports';
import type { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import { invalidField } from '../../platform/refusals/Refusal';

export interface ReportCall {
  caller: Staff;
  query: ReportQuery;
}

/** The days and malls that a report covers. */
export interface Scope extends Days {
  mallIds: string[];
}

export const earlierOf = (one: string, other: string) => (one < other ? one : other);
export const laterOf = (one: string, other: string) => (one > other ? one : other);

/** By default a report ends today, and starts with the month in which it ends. */
export function scopeOf(ctx: Context, { caller, query }: ReportCall): Scope {
  const to = query.to ?? laterOf(todayOf(ctx), query.from ?? '');
  const from = query.from ?? `${monthOf(to)}-01`;
  if (to < from) throw invalidField('to', 'ends_before_start');
  return { from, to, mallIds: caller.mallIds };
}
