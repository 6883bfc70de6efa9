import type { Instant } from './time';

/** `endsAt` is the last open instant. */
export interface Period {
  startsAt: Instant;
  endsAt: Instant;
}

const msBetween = (from: Instant, to: Instant) => new Date(to).getTime() - new Date(from).getTime();

export const endsAfterStart = ({ startsAt, endsAt }: Period) => msBetween(startsAt, endsAt) > 0;

export const hasStarted = ({ startsAt }: Pick<Period, 'startsAt'>, now: Instant) => msBetween(startsAt, now) >= 0;

export const msLeft = ({ endsAt }: Pick<Period, 'endsAt'>, now: Instant) => msBetween(now, endsAt);

export const hasEnded = (period: Pick<Period, 'endsAt'>, now: Instant) => msLeft(period, now) < 0;
