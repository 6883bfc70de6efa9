import type { Habit, KnownTill } from '../../domain/claims/till';
import { PAYMENT_KINDS } from '../fields/figures';
import type { Receipt } from '../fields/receipt';
import { ownRuns } from './neighbours';
import { runsOf, shareIn } from './runs';

const LEAST_SHARE = 0.5;

export function habitsOf({ date, figures }: Receipt): Habit[] {
  return [
    ...(date?.time ? ['time' as const] : []),
    ...(figures.some(({ kind }) => PAYMENT_KINDS.includes(kind)) ? ['payment' as const] : []),
  ];
}

export const lacksHabit = (receipt: Receipt, till: KnownTill) => till.habits.some(habit => !habitsOf(receipt).includes(habit));

export const isFromTill = ({ layout }: Receipt, till: KnownTill) =>
  shareIn(ownRuns(till), new Set(layout.rows.flatMap(({ text }) => runsOf(text)))) >= LEAST_SHARE;
