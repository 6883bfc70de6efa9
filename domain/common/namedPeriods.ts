import { addDays, addMonths } from './time';

export const PERIOD_NAMES = ['thisMonth', 'lastMonth', 'threeMonths', 'thisYear', 'lastYear'] as const;
type PeriodName = (typeof PERIOD_NAMES)[number];

export function periodsOn(today: string): Record<PeriodName, { from: string; to: string }> {
  const month = `${today.slice(0, 7)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;
  // Each ends on its own last day, which tells this month from this year in January.
  const span = (from: string, months: number) => ({ from, to: addDays(addMonths(from, months), -1) });
  return {
    thisMonth: span(month, 1),
    lastMonth: span(addMonths(month, -1), 1),
    threeMonths: span(addMonths(month, -2), 3),
    thisYear: span(year, 12),
    lastYear: span(addMonths(year, -12), 12),
  };
}

export function nameOfPeriod(today: string, { from, to }: { from?: string; to?: string }): PeriodName | undefined {
  const periods = periodsOn(today);
  return PERIOD_NAMES.find(name => periods[name].from === from && periods[name].to === to);
}
